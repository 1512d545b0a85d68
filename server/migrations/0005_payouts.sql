-- Money owed to a member: the pot of a round, or the refund of a payment's unallocated remainder.
CREATE TABLE payouts (
    id BLOB NOT NULL PRIMARY KEY,
    user_id BLOB NOT NULL REFERENCES users (id),
    kind TEXT NOT NULL CHECK (kind IN ('pot', 'refund')),
    group_id BLOB REFERENCES groups (id),
    round_id BLOB UNIQUE REFERENCES rounds (id),
    payment_id BLOB UNIQUE REFERENCES payments (id),
    -- Net of deductions.
    amount INTEGER NOT NULL CHECK (amount >= 0),
    status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'confirmed')),
    transfer_reference TEXT UNIQUE,
    created_at INTEGER NOT NULL,
    sent_at INTEGER,
    confirmed_at INTEGER,
    CHECK ((kind = 'pot') = (group_id IS NOT NULL AND round_id IS NOT NULL)),
    CHECK ((kind = 'refund') = (payment_id IS NOT NULL))
) STRICT;

CREATE INDEX payouts_by_user ON payouts (user_id, status, kind, amount);

CREATE TABLE deductions (
    payout_id BLOB NOT NULL REFERENCES payouts (id),
    due_id BLOB NOT NULL REFERENCES dues (id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    PRIMARY KEY (payout_id, due_id)
) STRICT, WITHOUT ROWID;
