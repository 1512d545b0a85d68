//! The amounts that payments and deductions applied to dues, summed by group and round.

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::SqliteExecutor;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::Santim;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerLine {
    /// The id of the payment, or of the round whose pot was deducted from.
    #[serde(skip)]
    pub item_id: Uuid,
    pub group_id: Uuid,
    pub group_name: String,
    pub round_number: u32,
    pub due_date: NaiveDate,
    /// How many of the member's shares the amount went to.
    pub share_count: u32,
    pub amount: Santim,
    /// What the member still owed for the round after the payment. Null for a deduction.
    #[schema(required)]
    pub round_balance: Option<Santim>,
}

/// Each payment's lines are ordered by due date.
pub async fn list_payment_lines(
    executor: impl SqliteExecutor<'_>,
    payment_ids: &[Uuid],
) -> sqlx::Result<Vec<LedgerLine>> {
    let payment_ids = Json(payment_ids);
    sqlx::query_as!(
        LedgerLine,
        r#"SELECT allocations.payment_id AS "item_id!", dues.group_id AS "group_id!",
                  groups.name AS "group_name!", dues.round_number AS "round_number!",
                  dues.due_date AS "due_date!", count(*) AS "share_count!: u32",
                  sum(allocations.amount) AS "amount!: Santim",
                  min(allocations.round_balance) AS "round_balance?: Santim"
           FROM allocations
           JOIN dues ON dues.id = allocations.due_id
           JOIN groups ON groups.id = dues.group_id
           WHERE allocations.payment_id IN (SELECT unhex(value, '-') FROM json_each(?))
           GROUP BY allocations.payment_id, dues.due_date, dues.group_id
           ORDER BY allocations.payment_id, dues.due_date, dues.group_id"#,
        payment_ids
    )
    .fetch_all(executor)
    .await
}

/// The deductions from the pots of `round_ids`. Each pot's lines are ordered by due date.
pub async fn list_deduction_lines(
    executor: impl SqliteExecutor<'_>,
    round_ids: &[Uuid],
) -> sqlx::Result<Vec<LedgerLine>> {
    let round_ids = Json(round_ids);
    sqlx::query_as!(
        LedgerLine,
        r#"SELECT payouts.round_id AS "item_id!", dues.group_id AS "group_id!",
                  groups.name AS "group_name!", dues.round_number AS "round_number!",
                  dues.due_date AS "due_date!", count(*) AS "share_count!: u32",
                  sum(deductions.amount) AS "amount!: Santim", NULL AS "round_balance?: Santim"
           FROM payouts
           JOIN deductions ON deductions.payout_id = payouts.id
           JOIN dues ON dues.id = deductions.due_id
           JOIN groups ON groups.id = dues.group_id
           WHERE payouts.round_id IN (SELECT unhex(value, '-') FROM json_each(?))
           GROUP BY payouts.round_id, dues.due_date
           ORDER BY payouts.round_id, dues.due_date"#,
        round_ids
    )
    .fetch_all(executor)
    .await
}
