use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::{PayoutKind, Santim};
use crate::state::WriteContext;

#[derive(Clone, Copy)]
pub enum PayoutSource {
    Pot { group_id: Uuid, round_id: Uuid },
    Refund { payment_id: Uuid },
}

/// Adds a pending payout to the review queue and returns its id. `amount` is net of deductions.
pub async fn insert_payout(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    user_id: Uuid,
    source: PayoutSource,
    amount: Santim,
) -> sqlx::Result<Uuid> {
    let payout_id = context.generate_id();
    let (kind, group_id, round_id, payment_id) = match source {
        PayoutSource::Pot { group_id, round_id } => {
            (PayoutKind::Pot, Some(group_id), Some(round_id), None)
        }
        PayoutSource::Refund { payment_id } => (PayoutKind::Refund, None, None, Some(payment_id)),
    };
    sqlx::query!(
        "INSERT INTO payouts (id, user_id, kind, group_id, round_id, payment_id, amount, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        payout_id,
        user_id,
        kind,
        group_id,
        round_id,
        payment_id,
        amount,
        context.now
    )
    .execute(connection)
    .await?;
    Ok(payout_id)
}

/// Records `(due_id, amount)` pairs as deductions. The caller adds the amounts to the dues.
pub async fn insert_deductions(
    connection: &mut SqliteConnection,
    payout_id: Uuid,
    deductions: &[(Uuid, Santim)],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO deductions (payout_id, due_id, amount)
         SELECT ?, unhex(value ->> 0, '-'), value ->> 1 FROM json_each(?)",
        payout_id,
        Json(deductions)
    )
    .execute(connection)
    .await?;
    Ok(())
}
