CREATE TABLE users (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and in lower case. Null if Apple shared no verified address.
    email                 text UNIQUE,
    -- Null until chosen. Uniqueness is decided by display_name_key (names.ComputeKey).
    display_name          text,
    display_name_key      text UNIQUE,
    timezone              text NOT NULL DEFAULT 'UTC',
    reminder_time         text CHECK (reminder_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    push_token            text,
    photo_id              uuid,
    member_number         integer UNIQUE CHECK (member_number > 0),
    -- The latest expiry among the user's entitlements. The user is a member until then.
    membership_expires_at timestamptz,
    created_at            timestamptz NOT NULL,
    CHECK ((display_name IS NULL) = (display_name_key IS NULL))
);

-- A hash index, because a push token can exceed the size limit of a B-tree entry.
CREATE INDEX users_push_token_idx ON users USING hash (push_token);

CREATE TABLE email_codes (
    email       text PRIMARY KEY,
    code_hash   bytea NOT NULL,
    guess_count integer NOT NULL DEFAULT 0,
    expires_at  timestamptz NOT NULL
);

-- One row per sign-in. A refresh token is valid if it is the last one used, or its successor.
CREATE TABLE sessions (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_token_id uuid NOT NULL,
    created_at         timestamptz NOT NULL,
    expires_at         timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE apple_identities (
    subject       text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Apple's token, kept only to revoke it when the account is deleted.
    refresh_token text
);

CREATE INDEX apple_identities_user_id_idx ON apple_identities (user_id);

-- Apple tokens of deleted accounts. A row is deleted once Apple confirms the revocation.
CREATE TABLE apple_revocations (
    refresh_token text PRIMARY KEY
);
