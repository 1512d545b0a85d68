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

CREATE INDEX unsuccessful_payments_by_user ON payments (user_id, created_at)
    WHERE status IN ('failed', 'expired');

-- Each group's part of each confirmed payment, so that the ledger of one group is one range. It is
-- derived from allocations, which are final once the payment's receipt is issued.
CREATE TABLE group_payments (
    user_id BLOB NOT NULL,
    group_id BLOB NOT NULL,
    confirmed_at INTEGER NOT NULL,
    payment_id BLOB NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    PRIMARY KEY (user_id, group_id, confirmed_at, payment_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER insert_group_payments AFTER INSERT ON receipts WHEN NEW.kind = 'payment'
BEGIN
    INSERT INTO group_payments (user_id, group_id, confirmed_at, payment_id, amount)
    SELECT payments.user_id, dues.group_id, payments.confirmed_at, payments.id,
           sum(allocations.amount)
    FROM payments
    JOIN allocations ON allocations.payment_id = payments.id
    JOIN dues ON dues.id = allocations.due_id
    WHERE payments.id = NEW.ref_id
    GROUP BY dues.group_id;
END;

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
