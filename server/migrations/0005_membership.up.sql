-- One row per store subscription. The primary key binds a subscription to one account.
CREATE TABLE entitlements (
    original_transaction_id text PRIMARY KEY,
    user_id                 uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    product_id              text NOT NULL,
    receipt_issued_at       timestamptz NOT NULL,
    expires_at              timestamptz NOT NULL
);

CREATE INDEX entitlements_user_id_idx ON entitlements (user_id);

-- A single row instead of a sequence, because a sequence skips a number on rollback.
CREATE TABLE member_number_counter (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    last_number integer NOT NULL
);

INSERT INTO member_number_counter (last_number) VALUES (0);
