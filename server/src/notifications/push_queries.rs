use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use uuid::Uuid;

use crate::domain::notification::NotificationBody;
use crate::domain::{Language, PushPlatform, Timestamp};

pub struct QueuedPush {
    pub notification_sequence_number: i64,
    pub session_id: Uuid,
    pub attempt_count: u32,
    pub notification_id: Uuid,
    pub body: Json<NotificationBody>,
    pub created_at: Timestamp,
    pub language: Language,
    pub push_token: Option<String>,
    pub push_platform: Option<PushPlatform>,
}

pub async fn has_due_pushes(
    executor: impl SqliteExecutor<'_>,
    now: Timestamp,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM push_outbox WHERE next_attempt_at <= ?) AS "exists!: bool""#,
        now
    )
    .fetch_one(executor)
    .await
}

pub async fn list_due_pushes(
    connection: &mut SqliteConnection,
    now: Timestamp,
    limit: u32,
) -> sqlx::Result<Vec<QueuedPush>> {
    sqlx::query_as!(
        QueuedPush,
        r#"SELECT notification_sequence_number AS "notification_sequence_number!", session_id,
                  attempt_count, notifications.id AS notification_id,
                  body AS "body: Json<NotificationBody>", notifications.created_at, language,
                  push_token, push_platform
           FROM push_outbox
           CROSS JOIN notifications ON sequence_number = notification_sequence_number
           CROSS JOIN sessions ON sessions.id = session_id
           CROSS JOIN users ON users.id = notifications.user_id
           WHERE next_attempt_at <= ? ORDER BY next_attempt_at LIMIT ?"#,
        now,
        limit
    )
    .fetch_all(connection)
    .await
}

/// Counts an attempt for each `(notification_sequence_number, session_id, next_attempt_at)`.
pub async fn record_attempts(
    connection: &mut SqliteConnection,
    attempts: &[(i64, Uuid, i64)],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE push_outbox SET attempt_count = attempt_count + 1, next_attempt_at = value ->> 2
         FROM json_each(?)
         WHERE notification_sequence_number = value ->> 0 AND session_id = unhex(value ->> 1, '-')",
        Json(attempts)
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes each `(notification_sequence_number, session_id)` from the outbox.
pub async fn delete_pushes(
    connection: &mut SqliteConnection,
    keys: &[(i64, Uuid)],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_outbox WHERE (notification_sequence_number, session_id)
             IN (SELECT value ->> 0, unhex(value ->> 1, '-') FROM json_each(?))",
        Json(keys)
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes each of `tokens` from the session that has it.
pub async fn delete_push_tokens(
    connection: &mut SqliteConnection,
    tokens: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET push_token = NULL, push_platform = NULL
         WHERE push_token IN (SELECT value FROM json_each(?))",
        Json(tokens)
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_push_token(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    token: &str,
    platform: PushPlatform,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET push_token = ?, push_platform = ? WHERE id = ?",
        token,
        platform,
        session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
