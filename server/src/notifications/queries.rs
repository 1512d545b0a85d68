use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::notification::NotificationBody;
use crate::state::WriteContext;

/// Adds `body` to the inbox of each of `user_ids`. Call it in the transaction that causes it.
pub async fn insert_notifications(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    user_ids: &[Uuid],
    body: &NotificationBody,
) -> sqlx::Result<()> {
    let id_pairs: Vec<(Uuid, Uuid)> = user_ids
        .iter()
        .map(|user_id| (context.generate_id(), *user_id))
        .collect();
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, body, created_at)
         SELECT unhex(value ->> 0, '-'), unhex(value ->> 1, '-'), ?, ? FROM json_each(?)",
        Json(body),
        context.now,
        Json(id_pairs)
    )
    .execute(connection)
    .await?;
    Ok(())
}
