use serde::Serialize;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{PayoutKind, PayoutStatus, Santim, Timestamp};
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

/// The pot of a round, or a refund. A refund has a `paymentId` and no group, round or pot.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payout {
    pub id: Uuid,
    pub kind: PayoutKind,
    pub user_id: Uuid,
    pub display_name: String,
    #[schema(required)]
    pub group_id: Option<Uuid>,
    #[schema(required)]
    pub group_name: Option<String>,
    #[schema(required)]
    pub round_id: Option<Uuid>,
    #[schema(required)]
    pub round_number: Option<u32>,
    #[schema(required)]
    pub pot_amount: Option<Santim>,
    #[schema(required)]
    pub payment_id: Option<Uuid>,
    /// Net of deductions.
    pub amount: Santim,
    pub status: PayoutStatus,
    /// Set while a reviewer holds the pending payout.
    #[schema(required)]
    pub hold_reason: Option<String>,
    /// Why the last transfer failed, until the next one is claimed.
    #[schema(required)]
    pub failure_reason: Option<String>,
    #[schema(required)]
    pub transfer_reference: Option<String>,
    #[schema(required)]
    pub receipt_id: Option<Uuid>,
    pub created_at: Timestamp,
    #[schema(required)]
    pub sent_at: Option<Timestamp>,
    #[schema(required)]
    pub confirmed_at: Option<Timestamp>,
    #[serde(skip)]
    pub claimant_id: Option<Uuid>,
    #[serde(skip)]
    pub account_sequence_number: Option<i64>,
}

/// Returns the payouts that exist, in the order of `payout_ids`.
pub async fn list_payouts_by_id(
    connection: &mut SqliteConnection,
    payout_ids: &[Uuid],
) -> sqlx::Result<Vec<Payout>> {
    sqlx::query_as!(
        Payout,
        r#"SELECT payouts.id, payouts.kind, payouts.user_id, display_name, payouts.group_id,
                  groups.name AS "group_name?", round_id, rounds.number AS "round_number?",
                  pot_amount AS "pot_amount?", payment_id, amount, payouts.status, hold_reason,
                  failure_reason, transfer_reference, receipts.id AS "receipt_id?",
                  payouts.created_at, sent_at, confirmed_at, claimant_id, account_sequence_number
           FROM json_each(?) AS requested
           CROSS JOIN payouts ON payouts.id = unhex(requested.value, '-')
           JOIN users ON users.id = payouts.user_id
           LEFT JOIN groups ON groups.id = payouts.group_id
           LEFT JOIN rounds ON rounds.id = round_id
           LEFT JOIN receipts ON ref_id = payouts.id
           ORDER BY requested.key"#,
        Json(payout_ids)
    )
    .fetch_all(connection)
    .await
}

/// Newest first: ids begin with their creation time.
pub async fn list_member_payout_ids(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    before_id: Uuid,
    limit: u32,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM payouts INDEXED BY payouts_by_user
         WHERE user_id = ? AND id < ? ORDER BY id DESC LIMIT ?",
        user_id,
        before_id,
        limit
    )
    .fetch_all(connection)
    .await
}
