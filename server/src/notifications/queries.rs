use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use uuid::Uuid;

use crate::domain::Timestamp;
use crate::domain::notification::NotificationBody;
use crate::state::WriteContext;

/// Adds `body` to the inbox of each of `user_ids`. Call it in the transaction that causes it.
/// The trigger `enqueue_pushes` adds the matching pushes to the outbox.
pub async fn insert_notifications(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    user_ids: &[Uuid],
    body: &NotificationBody,
) -> sqlx::Result<()> {
    let notifications = user_ids.iter().map(|user_id| (*user_id, body));
    insert_individual_notifications(connection, context, notifications).await
}

/// Like [`insert_notifications`], with a body for each user id.
pub async fn insert_individual_notifications(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    notifications: impl IntoIterator<Item = (Uuid, &NotificationBody)>,
) -> sqlx::Result<()> {
    let rows: Vec<_> = notifications
        .into_iter()
        .map(|(user_id, body)| (context.generate_id(), user_id, body))
        .collect();
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, body, created_at)
         SELECT unhex(value ->> 0, '-'), unhex(value ->> 1, '-'), value -> 2, ? FROM json_each(?)",
        context.now,
        Json(rows)
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct NotificationRow {
    pub sequence_number: i64,
    pub id: Uuid,
    pub user_id: Uuid,
    pub body: Json<NotificationBody>,
    pub created_at: Timestamp,
    pub read_at: Option<Timestamp>,
}

pub async fn list_notifications(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    before_sequence_number: i64,
    limit: u32,
) -> sqlx::Result<Vec<NotificationRow>> {
    sqlx::query_as!(
        NotificationRow,
        r#"SELECT sequence_number, id, user_id, body AS "body: Json<NotificationBody>", created_at,
                  read_at
           FROM notifications WHERE user_id = ? AND sequence_number < ?
           ORDER BY sequence_number DESC LIMIT ?"#,
        user_id,
        before_sequence_number,
        limit
    )
    .fetch_all(executor)
    .await
}

pub async fn count_unread_notifications(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<u32> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "unread_count!: u32" FROM notifications
           WHERE user_id = ? AND read_at IS NULL"#,
        user_id
    )
    .fetch_one(executor)
    .await
}

/// Returns false if the user has no such notification.
pub async fn mark_notification_read(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    notification_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE notifications SET read_at = coalesce(read_at, ?) WHERE id = ? AND user_id = ?",
        now,
        notification_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn mark_all_notifications_read(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = ? WHERE user_id = ? AND read_at IS NULL",
        now,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
