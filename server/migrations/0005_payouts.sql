-- Each change adds a row, so that a sent payout keeps its destination. A member's latest row is
-- current. With no row, payouts go to the wallet on the member's own number.
CREATE TABLE payout_accounts (
    sequence_number INTEGER NOT NULL PRIMARY KEY,
    user_id BLOB NOT NULL REFERENCES users (id),
    kind TEXT NOT NULL CHECK (kind IN ('wallet', 'bank')),
    provider_name TEXT NOT NULL,
    account_number TEXT NOT NULL,
    holder_name TEXT NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX payout_accounts_by_user ON payout_accounts (user_id);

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
    -- Set while a reviewer holds the payout.
    hold_reason TEXT CHECK (hold_reason IS NULL OR status = 'pending'),
    -- Why the last transfer failed. The next claim clears it.
    failure_reason TEXT,
    -- The reviewer who claimed the transfer.
    claimant_id BLOB REFERENCES users (id),
    -- The destination, fixed by the claim. NULL is the wallet on the member's own number.
    account_sequence_number INTEGER
        REFERENCES payout_accounts (sequence_number) ON DELETE SET NULL,
    transfer_reference TEXT,
    created_at INTEGER NOT NULL,
    sent_at INTEGER,
    confirmed_at INTEGER,
    CHECK ((kind = 'pot') = (group_id IS NOT NULL AND round_id IS NOT NULL)),
    CHECK ((kind = 'refund') = (payment_id IS NOT NULL))
) STRICT;

CREATE INDEX payouts_by_user ON payouts (user_id, status, kind, amount);
CREATE INDEX payouts_by_group ON payouts (group_id);
CREATE INDEX payouts_awaiting_review ON payouts (created_at, id, kind, status, hold_reason, amount)
    WHERE status <> 'confirmed';
CREATE INDEX payouts_by_account ON payouts (account_sequence_number)
    WHERE account_sequence_number IS NOT NULL;
CREATE UNIQUE INDEX payouts_by_transfer_reference
    ON payouts (upper(replace(replace(transfer_reference, ' ', ''), '-', '')))
    WHERE transfer_reference IS NOT NULL;

CREATE TABLE deductions (
    payout_id BLOB NOT NULL REFERENCES payouts (id),
    due_id BLOB NOT NULL REFERENCES dues (id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    PRIMARY KEY (payout_id, due_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE audit_log (
    sequence_number INTEGER NOT NULL PRIMARY KEY,
    reviewer_id BLOB NOT NULL REFERENCES users (id),
    action TEXT NOT NULL CHECK (action IN (
        'groupApproved', 'groupRejected', 'payoutClaimed', 'payoutClaimedWithShortfall',
        'payoutConfirmed', 'payoutFailed', 'payoutHeld', 'payoutReleased'
    )),
    group_id BLOB REFERENCES groups (id),
    payout_id BLOB REFERENCES payouts (id),
    -- The reviewer's reason, or the transfer reference.
    note TEXT,
    created_at INTEGER NOT NULL,
    CHECK ((group_id IS NULL) <> (payout_id IS NULL))
) STRICT;

CREATE TRIGGER refuse_audit_log_update BEFORE UPDATE ON audit_log
BEGIN
    SELECT RAISE(ABORT, 'audit_log is append-only');
END;

CREATE TRIGGER refuse_audit_log_delete BEFORE DELETE ON audit_log
BEGIN
    SELECT RAISE(ABORT, 'audit_log is append-only');
END;
