-- Each user's latest export.
CREATE TABLE data_exports (
    user_id      uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    id           uuid NOT NULL,
    status       text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    requested_at timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL
);

-- Objects to delete from the object store. A row is written in the transaction that stops
-- referring to the object, so an outage of the store delays the deletion and cannot lose it.
CREATE TABLE object_deletions (
    object_key text PRIMARY KEY,
    due_at     timestamptz NOT NULL
);
