use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::allocation::{Allocation, OpenDue};
use crate::domain::due::get_due_now_cutoff;
use crate::domain::{Santim, Timestamp};

/// An open due with what a payment's breakdown shows of it.
pub struct PayableDue {
    pub open_due: OpenDue,
    pub group_name: String,
    pub round_number: u32,
    pub overdue_at: Timestamp,
}

impl PayableDue {
    pub fn is_due_now(&self, now: Timestamp) -> bool {
        self.overdue_at <= get_due_now_cutoff(now)
    }
}

impl AsRef<OpenDue> for PayableDue {
    fn as_ref(&self) -> &OpenDue {
        &self.open_due
    }
}

/// The member's open dues. With `upcoming_due_ids`, a due that is not yet due is read only if it
/// shares its date with one of those, which keeps each round's shares together.
pub async fn list_payable_dues(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    upcoming_due_ids: Option<&[Uuid]>,
    now: Timestamp,
) -> sqlx::Result<Vec<PayableDue>> {
    sqlx::query!(
        r#"SELECT dues.id, group_id, share_index, due_date, round_number, overdue_at,
                  amount - paid_amount AS "balance!: Santim", groups.name AS group_name
           FROM dues CROSS JOIN groups ON groups.id = group_id
           WHERE user_id = ?1 AND paid_amount < amount
             AND (?2 IS NULL OR overdue_at <= ?3 OR due_date IN (
                 SELECT due_date FROM json_each(?2) CROSS JOIN dues ON dues.id = unhex(value, '-')
             ))"#,
        user_id,
        upcoming_due_ids.map(Json),
        get_due_now_cutoff(now)
    )
    .map(|row| PayableDue {
        open_due: OpenDue {
            id: row.id,
            group_id: row.group_id,
            share_index: row.share_index,
            due_date: row.due_date,
            is_overdue: row.overdue_at <= now,
            balance: row.balance,
        },
        group_name: row.group_name,
        round_number: row.round_number,
        overdue_at: row.overdue_at,
    })
    .fetch_all(executor)
    .await
}

/// The member's open dues in one group that were overdue at `as_of`.
pub async fn list_overdue_dues(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_id: Uuid,
    as_of: Timestamp,
) -> sqlx::Result<Vec<OpenDue>> {
    sqlx::query_as!(
        OpenDue,
        r#"SELECT id, group_id, share_index, due_date, TRUE AS "is_overdue!: bool",
                  amount - paid_amount AS "balance!: Santim"
           FROM dues
           WHERE user_id = ? AND group_id = ? AND overdue_at <= ? AND paid_amount < amount"#,
        user_id,
        group_id,
        as_of
    )
    .fetch_all(connection)
    .await
}

/// Adds each allocation's amount to the `paid_amount` of its due.
pub async fn apply_allocations<Due: AsRef<OpenDue>>(
    connection: &mut SqliteConnection,
    allocations: &[Allocation<'_, Due>],
) -> sqlx::Result<()> {
    let amounts_by_due: Vec<(Uuid, Santim)> = allocations
        .iter()
        .map(|allocation| (allocation.due.as_ref().id, allocation.amount))
        .collect();
    sqlx::query!(
        "UPDATE dues SET paid_amount = paid_amount + (allocation.value ->> 1)
         FROM json_each(?) AS allocation
         WHERE dues.id = unhex(allocation.value ->> 0, '-')",
        Json(amounts_by_due)
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A position in the priority order.
#[derive(Serialize, Deserialize)]
pub struct DuePosition {
    pub is_on_time: bool,
    pub due_date: NaiveDate,
    pub group_id: Uuid,
    pub share_index: u32,
}

pub struct DueRow {
    pub id: Uuid,
    pub group_id: Uuid,
    pub group_name: String,
    pub round_id: Uuid,
    pub round_number: u32,
    pub share_id: Uuid,
    pub share_index: u32,
    pub due_date: NaiveDate,
    pub overdue_at: Timestamp,
    pub amount: Santim,
    pub paid_amount: Santim,
    pub pending_payment_id: Option<Uuid>,
}

/// The member's open dues that follow `after` in the priority order as of `as_of`.
pub async fn list_due_rows(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    group_ids: Option<&[Uuid]>,
    as_of: Timestamp,
    after: Option<&DuePosition>,
    row_limit: u32,
) -> sqlx::Result<Vec<DueRow>> {
    sqlx::query_as!(
        DueRow,
        r#"SELECT page.id, page.group_id, groups.name AS group_name, rounds.id AS "round_id!",
                  round_number AS "round_number!", shares.id AS "share_id!",
                  page.share_index AS "share_index!", page.due_date, overdue_at, page.amount,
                  paid_amount,
                  (SELECT payments.id FROM payments
                   CROSS JOIN allocations ON payment_id = payments.id AND due_id = page.id
                   WHERE payments.user_id = ?1 AND payments.status = 'initiated'
                     AND provider_ref IS NOT NULL
                   ORDER BY payments.created_at DESC) AS "pending_payment_id?: Uuid"
           FROM (
               SELECT * FROM dues
               WHERE user_id = ?1 AND paid_amount < amount
                 AND (?2 IS NULL OR group_id IN (SELECT unhex(value, '-') FROM json_each(?2)))
                 AND (?4 IS NULL
                      OR (overdue_at > ?3, due_date, group_id, share_index) > (?4, ?5, ?6, ?7))
               ORDER BY overdue_at > ?3, due_date, group_id, share_index
               LIMIT ?8
           ) AS page
           CROSS JOIN groups ON groups.id = page.group_id
           CROSS JOIN rounds ON rounds.group_id = page.group_id
                            AND rounds.number = page.round_number
           CROSS JOIN shares ON shares.group_id = page.group_id
                            AND shares.share_index = page.share_index
           ORDER BY overdue_at > ?3, page.due_date, page.group_id, page.share_index"#,
        user_id,
        group_ids.map(Json),
        as_of,
        after.map(|position| position.is_on_time),
        after.map(|position| position.due_date),
        after.map(|position| position.group_id),
        after.map(|position| position.share_index),
        row_limit
    )
    .fetch_all(executor)
    .await
}

/// What a member owes one group.
#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupBalance {
    pub group_id: Uuid,
    pub group_name: String,
    /// The date of the earliest round with a balance, which can be overdue.
    pub next_due_date: NaiveDate,
    /// The balance of that round, over all of the member's shares.
    pub next_due_amount: Santim,
    pub overdue_amount: Santim,
    /// Overdue and today's.
    pub due_now_amount: Santim,
    /// Every open balance, future rounds included.
    pub outstanding_amount: Santim,
}

/// Ordered by each group's oldest open due.
pub async fn list_group_balances(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Vec<GroupBalance>> {
    // SQLite takes the bare column `balance` from the row that has the `min`.
    sqlx::query_as!(
        GroupBalance,
        r#"SELECT group_id AS "group_id!: Uuid",
                  (SELECT name FROM groups WHERE id = group_id) AS "group_name!: String",
                  min(due_date) AS "next_due_date!: NaiveDate",
                  balance AS "next_due_amount!: Santim",
                  sum(iif(overdue_at <= ?2, balance, 0)) AS "overdue_amount!: Santim",
                  sum(iif(overdue_at <= ?3, balance, 0)) AS "due_now_amount!: Santim",
                  sum(balance) AS "outstanding_amount!: Santim"
           FROM (SELECT group_id, due_date, overdue_at, sum(amount - paid_amount) AS balance
                 FROM dues WHERE user_id = ?1 AND paid_amount < amount
                 GROUP BY due_date, group_id)
           GROUP BY group_id ORDER BY min(due_date), group_id"#,
        user_id,
        now,
        get_due_now_cutoff(now)
    )
    .fetch_all(executor)
    .await
}
