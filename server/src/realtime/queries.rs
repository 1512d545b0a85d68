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
