use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::{PayoutKind, Santim, Timestamp, define_text_enum};

// An unconfirmed payout's status, with held payouts apart from the other pending ones.
define_text_enum! { QueueStage { Pending, Held, Sent } }

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct QueueFilter {
    pub kind: Option<PayoutKind>,
    pub stage: Option<QueueStage>,
}

/// Oldest first, after the `(created_at, id)` of `after_key`.
pub async fn list_queued_payout_ids(
    connection: &mut SqliteConnection,
    filter: &QueueFilter,
    after_key: (Timestamp, Uuid),
    limit: u32,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM payouts
         WHERE status <> 'confirmed' AND (created_at, id) > (?1, ?2)
           AND (?3 IS NULL OR kind = ?3)
           AND (?4 IS NULL OR iif(hold_reason IS NULL, status, 'held') = ?4)
         ORDER BY created_at, id LIMIT ?5",
        after_key.0,
        after_key.1,
        filter.kind,
        filter.stage,
        limit
    )
    .fetch_all(connection)
    .await
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueTotal {
    pub kind: PayoutKind,
    pub stage: QueueStage,
    pub payout_count: u32,
    pub amount: Santim,
}

/// One total for each kind and stage that has a payout.
pub async fn list_queue_totals(executor: impl SqliteExecutor<'_>) -> sqlx::Result<Vec<QueueTotal>> {
    sqlx::query_as!(
        QueueTotal,
        r#"SELECT kind AS "kind!", iif(hold_reason IS NULL, status, 'held') AS "stage!: QueueStage",
                  count(*) AS "payout_count!: u32", sum(amount) AS "amount!: Santim"
           FROM payouts WHERE status <> 'confirmed' GROUP BY 1, 2"#
    )
    .fetch_all(executor)
    .await
}

/// The group's applied payment allocations, less its sent and confirmed payouts. A due's
/// `paid_amount` includes deductions, which bring no cash.
pub async fn get_group_cash(
    connection: &mut SqliteConnection,
    group_id: Uuid,
) -> sqlx::Result<Santim> {
    sqlx::query_scalar!(
        r#"SELECT (SELECT coalesce(sum(paid_amount), 0)
                   FROM shares CROSS JOIN rounds USING (group_id)
                   CROSS JOIN dues USING (user_id, due_date, group_id, share_index)
                   WHERE shares.group_id = ?1)
                - (SELECT coalesce(sum(deductions.amount), 0)
                   FROM payouts JOIN deductions ON payout_id = payouts.id WHERE group_id = ?1)
                - (SELECT coalesce(sum(amount), 0)
                   FROM payouts WHERE group_id = ?1 AND status <> 'pending')
                  AS "cash!: Santim""#,
        group_id
    )
    .fetch_one(connection)
    .await
}

/// The member's balance in the group's drawn rounds.
pub async fn sum_unpaid_dues(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_id: Uuid,
) -> sqlx::Result<Santim> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(amount - paid_amount), 0) AS "balance!: Santim"
           FROM rounds CROSS JOIN dues USING (due_date, group_id)
           WHERE user_id = ? AND rounds.group_id = ? AND winner_share_id IS NOT NULL"#,
        user_id,
        group_id
    )
    .fetch_one(connection)
    .await
}
