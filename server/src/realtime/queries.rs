use sqlx::SqliteExecutor;
use uuid::Uuid;

pub async fn list_active_group_ids(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT group_id FROM memberships CROSS JOIN groups ON groups.id = group_id
         WHERE user_id = ? AND memberships.status = 'active' AND groups.status = 'active'",
        user_id
    )
    .fetch_all(executor)
    .await
}

/// Shares exist from the start of a group and never change owner, so the answer cannot turn false.
pub async fn is_share_holder(
    executor: impl SqliteExecutor<'_>,
    group_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM shares WHERE group_id = ? AND user_id = ?)
               AS "is_share_holder!: bool""#,
        group_id,
        user_id
    )
    .fetch_one(executor)
    .await
}
