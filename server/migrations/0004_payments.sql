-- Keyed in payment priority order, so that a member's dues are one range. A round's dues are
-- reached through the group's shares, which supply the rest of the key.
CREATE TABLE dues (
    user_id BLOB NOT NULL REFERENCES users (id),
    due_date TEXT NOT NULL,
    group_id BLOB NOT NULL,
    share_index INTEGER NOT NULL,
    id BLOB NOT NULL UNIQUE,
    round_number INTEGER NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    paid_amount INTEGER NOT NULL DEFAULT 0 CHECK (paid_amount BETWEEN 0 AND amount),
    -- The instant at which due_date begins in the group's timezone is 24 hours earlier.
    overdue_at INTEGER NOT NULL,
    PRIMARY KEY (user_id, due_date, group_id, share_index),
    FOREIGN KEY (group_id, share_index) REFERENCES shares (group_id, share_index),
    FOREIGN KEY (group_id, round_number) REFERENCES rounds (group_id, number)
) STRICT, WITHOUT ROWID;

CREATE TABLE payments (
    id BLOB NOT NULL PRIMARY KEY,
    user_id BLOB NOT NULL REFERENCES users (id),
    idempotency_key TEXT NOT NULL,
    request_hash TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    -- A JSON array of the dues that the payment covered when it was created.
    due_ids TEXT NOT NULL,
    provider_ref TEXT UNIQUE,
    checkout_url TEXT,
    status TEXT NOT NULL CHECK (status IN ('initiated', 'confirmed', 'failed', 'expired')),
    captured_amount INTEGER CHECK (captured_amount > 0),
    refund_amount INTEGER NOT NULL DEFAULT 0 CHECK (refund_amount >= 0),
    created_at INTEGER NOT NULL,
    confirmed_at INTEGER,
    -- When to ask the provider for the status. NULL once there is nothing left to learn.
    next_check_at INTEGER,
    UNIQUE (user_id, idempotency_key),
    CHECK ((status = 'confirmed') = (captured_amount IS NOT NULL AND confirmed_at IS NOT NULL))
) STRICT;

CREATE INDEX confirmed_payments_by_user
    ON payments (user_id, confirmed_at, id, captured_amount, refund_amount)
    WHERE status = 'confirmed';
CREATE INDEX initiated_payments_by_user ON payments (user_id, created_at)
    WHERE status = 'initiated';
CREATE INDEX payments_awaiting_check ON payments (next_check_at) WHERE next_check_at IS NOT NULL;

-- An allocation is applied to its due exactly when its payment is confirmed.
CREATE TABLE allocations (
    payment_id BLOB NOT NULL REFERENCES payments (id),
    due_id BLOB NOT NULL REFERENCES dues (id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    -- What the member still owes for the due's round, over all their shares, after this payment.
    round_balance INTEGER NOT NULL CHECK (round_balance >= 0),
    PRIMARY KEY (payment_id, due_id)
) STRICT, WITHOUT ROWID;
