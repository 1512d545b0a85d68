use sqlx::SqliteConnection;
use uuid::Uuid;

/// An initiated payment's allocations are a plan for its amount. A failed or expired one has none.
pub async fn list_unbalanced_payments(
    connection: &mut SqliteConnection,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT payments.id FROM payments
         LEFT JOIN payouts AS refunds ON refunds.payment_id = payments.id
         WHERE refund_amount != coalesce(refunds.amount, 0)
            OR (refund_amount > 0 AND payments.status != 'confirmed')
            OR refund_amount + (SELECT coalesce(sum(amount), 0) FROM allocations
                                WHERE payment_id = payments.id)
               != CASE payments.status
                      WHEN 'confirmed' THEN captured_amount
                      WHEN 'initiated' THEN payments.amount
                      ELSE 0
                  END"
    )
    .fetch_all(connection)
    .await
}

pub async fn list_unbalanced_dues(connection: &mut SqliteConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT due_id AS "due_id!: Uuid" FROM (
               SELECT id AS due_id, -paid_amount AS amount FROM dues WHERE paid_amount != 0
               UNION ALL
               SELECT due_id, allocations.amount FROM allocations
               JOIN payments ON payments.id = payment_id WHERE status = 'confirmed'
               UNION ALL
               SELECT due_id, amount FROM deductions
           )
           GROUP BY due_id HAVING sum(amount) != 0
           UNION
           SELECT id FROM dues WHERE paid_amount > amount"#
    )
    .fetch_all(connection)
    .await
}

pub async fn list_unbalanced_rounds(connection: &mut SqliteConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT rounds.id FROM rounds
         LEFT JOIN shares AS winners ON winners.id = rounds.winner_share_id
         LEFT JOIN payouts ON payouts.round_id = rounds.id
         WHERE payouts.user_id IS NOT winners.user_id
            OR payouts.group_id != rounds.group_id
            OR pot_amount != payouts.amount + (SELECT coalesce(sum(amount), 0) FROM deductions
                                               WHERE payout_id = payouts.id)"
    )
    .fetch_all(connection)
    .await
}

pub async fn list_payouts_with_foreign_deductions(
    connection: &mut SqliteConnection,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT payout_id FROM deductions
         JOIN payouts ON payouts.id = payout_id
         JOIN dues ON dues.id = due_id
         WHERE dues.group_id IS NOT payouts.group_id OR dues.user_id != payouts.user_id"
    )
    .fetch_all(connection)
    .await
}

pub async fn list_groups_with_draws(connection: &mut SqliteConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT DISTINCT group_id FROM rounds WHERE winner_share_id IS NOT NULL")
        .fetch_all(connection)
        .await
}

pub async fn list_share_ids(
    connection: &mut SqliteConnection,
    group_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM shares WHERE group_id = ? ORDER BY share_index",
        group_id
    )
    .fetch_all(connection)
    .await
}

pub struct DrawnRound {
    pub id: Uuid,
    pub number: u32,
    pub seed: String,
    pub seed_hash: String,
    pub winner_share_id: Uuid,
}

pub async fn list_drawn_rounds(
    connection: &mut SqliteConnection,
    group_id: Uuid,
) -> sqlx::Result<Vec<DrawnRound>> {
    sqlx::query_as!(
        DrawnRound,
        r#"SELECT id, number, seed, seed_hash, winner_share_id AS "winner_share_id!" FROM rounds
           WHERE group_id = ? AND winner_share_id IS NOT NULL ORDER BY number"#,
        group_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_shares_with_mismatched_wins(
    connection: &mut SqliteConnection,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT shares.id FROM shares
         LEFT JOIN rounds ON rounds.winner_share_id = shares.id
         WHERE shares.won_round_id IS NOT rounds.id"
    )
    .fetch_all(connection)
    .await
}

pub async fn list_miscounted_groups(connection: &mut SqliteConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM (
             SELECT id, total_shares,
                    iif(status IN ('active', 'completed'), total_shares, 0) AS expected_count
             FROM groups
         ) AS groups
         LEFT JOIN (SELECT group_id, count(*) AS due_count FROM dues GROUP BY group_id) AS due_counts
             ON due_counts.group_id = groups.id
         WHERE total_shares < (SELECT sum(shares) FROM memberships
                               WHERE group_id = groups.id AND status = 'active')
            OR expected_count != (SELECT count(*) FROM shares WHERE group_id = groups.id)
            OR expected_count != (SELECT count(*) FROM rounds WHERE group_id = groups.id)
            OR expected_count * expected_count != coalesce(due_count, 0)"
    )
    .fetch_all(connection)
    .await
}

/// `receipts.ref_id` is unique, so no subject can have two receipts.
pub async fn list_mismatched_receipt_subjects(
    connection: &mut SqliteConnection,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT subjects.id AS "id!: Uuid" FROM (
               SELECT id, user_id, status, 'payment' AS receipt_kind FROM payments
               UNION ALL
               SELECT id, user_id, status, 'payout' FROM payouts
           ) AS subjects
           WHERE (status = 'confirmed') != EXISTS (
               SELECT 1 FROM receipts
               WHERE ref_id = subjects.id AND user_id = subjects.user_id AND kind = receipt_kind
           )"#
    )
    .fetch_all(connection)
    .await
}

pub async fn list_receipts_after_gaps(
    connection: &mut SqliteConnection,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM receipts
         WHERE number != 1
           AND NOT EXISTS (SELECT 1 FROM receipts AS previous
                           WHERE previous.number = receipts.number - 1)"
    )
    .fetch_all(connection)
    .await
}
