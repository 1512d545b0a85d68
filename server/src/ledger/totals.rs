use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Window;
use crate::domain::Santim;

/// Sums over the confirmed items that match the filter, on every page.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerTotals {
    /// Payments, less the parts that no due needed.
    pub paid_amount: Santim,
    /// Dues that were settled from the member's pots.
    pub deducted_amount: Santim,
    /// Payouts, net of deductions.
    pub received_amount: Santim,
    pub refunded_amount: Santim,
}

pub(super) async fn get_totals(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_id: Option<Uuid>,
    window: Window,
) -> sqlx::Result<LedgerTotals> {
    sqlx::query_as!(
        LedgerTotals,
        r#"SELECT
               coalesce(CASE WHEN ?2 IS NULL
                   THEN (SELECT sum(captured_amount - refund_amount) FROM payments
                         WHERE user_id = ?1 AND status = 'confirmed'
                           AND confirmed_at >= ?3 AND confirmed_at < ?4)
                   ELSE (SELECT sum(amount) FROM group_payments
                         WHERE user_id = ?1 AND group_id = ?2
                           AND confirmed_at >= ?3 AND confirmed_at < ?4)
               END, 0) AS "paid_amount!: Santim",
               coalesce(sum(amount) FILTER (WHERE kind = 'deduction'), 0) AS "deducted_amount!: Santim",
               coalesce(sum(amount) FILTER (WHERE kind = 'payout'), 0) AS "received_amount!: Santim",
               coalesce(sum(amount) FILTER (WHERE kind = 'refund'), 0) AS "refunded_amount!: Santim"
           FROM payout_ledger_items
           WHERE user_id = ?1 AND (?2 IS NULL OR group_id = ?2) AND status = 'confirmed'
             AND occurred_at >= ?3 AND occurred_at < ?4"#,
        user_id,
        group_id,
        window.start_at,
        window.end_at
    )
    .fetch_one(connection)
    .await
}
