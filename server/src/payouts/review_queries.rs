use sqlx::SqliteConnection;

use super::queries::Payout;

/// Stores the fields that a review changes. The amount is not among them.
pub async fn update_review_fields(
    connection: &mut SqliteConnection,
    payout: &Payout,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payouts
         SET status = ?, hold_reason = ?, failure_reason = ?, claimant_id = ?,
             account_sequence_number = ?, transfer_reference = ?, sent_at = ?, confirmed_at = ?
         WHERE id = ?",
        payout.status,
        payout.hold_reason,
        payout.failure_reason,
        payout.claimant_id,
        payout.account_sequence_number,
        payout.transfer_reference,
        payout.sent_at,
        payout.confirmed_at,
        payout.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ignores case and spaces.
pub async fn is_transfer_reference_used(
    connection: &mut SqliteConnection,
    transfer_reference: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT 1 FROM payouts
               WHERE transfer_reference IS NOT NULL
                 AND upper(replace(replace(transfer_reference, ' ', ''), '-', ''))
                   = upper(replace(replace(?, ' ', ''), '-', ''))
           ) AS "is_used!: bool""#,
        transfer_reference
    )
    .fetch_one(connection)
    .await
}
