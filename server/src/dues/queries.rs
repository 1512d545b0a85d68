use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::allocation::{Allocation, OpenDue};
use crate::domain::{Santim, Timestamp};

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
