CREATE TABLE receipts (
    -- SQLite assigns the largest number plus one, so numbers have no gaps.
    number INTEGER NOT NULL PRIMARY KEY,
    id BLOB NOT NULL UNIQUE,
    user_id BLOB NOT NULL REFERENCES users (id),
    kind TEXT NOT NULL CHECK (kind IN ('payment', 'payout', 'statement')),
    ref_id BLOB NOT NULL UNIQUE,
    issued_at INTEGER NOT NULL
) STRICT;

-- A statement covers from_date to to_date in Addis Ababa time, as of its receipt's issued_at.
CREATE TABLE statements (
    id BLOB NOT NULL PRIMARY KEY,
    user_id BLOB NOT NULL REFERENCES users (id),
    from_date TEXT NOT NULL,
    to_date TEXT NOT NULL CHECK (to_date >= from_date)
) STRICT, WITHOUT ROWID;

CREATE INDEX statement_receipts_by_user ON receipts (user_id, issued_at) WHERE kind = 'statement';

-- For the ledger.
CREATE INDEX unsuccessful_payments_by_user ON payments (user_id, created_at)
    WHERE status IN ('failed', 'expired');
CREATE INDEX allocations_by_due ON allocations (due_id, amount);

-- Filter it by user_id and group_id. CROSS JOIN fixes the join order, so that the work is bounded by
-- the member's dues in that group and not by all of the member's payments.
CREATE VIEW applied_allocations AS
SELECT dues.user_id, dues.group_id, allocations.payment_id, payments.confirmed_at, allocations.amount
FROM dues
CROSS JOIN allocations ON allocations.due_id = dues.id
CROSS JOIN payments ON payments.id = allocations.payment_id
WHERE payments.status = 'confirmed';

-- Payouts and refunds, and one item for the deductions from each pot, dated at its draw.
CREATE VIEW payout_ledger_items AS
SELECT id, user_id, iif(kind = 'pot', 'payout', 'refund') AS kind,
       iif(status = 'confirmed', 'confirmed', 'pending') AS status,
       coalesce(confirmed_at, created_at) AS occurred_at, amount, id AS payout_id, group_id, round_id
FROM payouts
UNION ALL
SELECT round_id, user_id, 'deduction', 'confirmed', created_at,
       (SELECT sum(amount) FROM deductions WHERE payout_id = payouts.id), id, group_id, round_id
FROM payouts
WHERE EXISTS (SELECT 1 FROM deductions WHERE payout_id = payouts.id);
