CREATE TABLE receipts (
    -- SQLite assigns the largest number plus one, so numbers have no gaps.
    number INTEGER NOT NULL PRIMARY KEY,
    id BLOB NOT NULL UNIQUE,
    user_id BLOB NOT NULL REFERENCES users (id),
    kind TEXT NOT NULL CHECK (kind IN ('payment', 'payout', 'statement')),
    ref_id BLOB NOT NULL UNIQUE,
    issued_at INTEGER NOT NULL
) STRICT;
