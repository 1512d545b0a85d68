use sqlx::SqliteConnection;
use uuid::Uuid;

/// Erases every payout account of `user_id`, past destinations included.
pub async fn delete_payout_accounts(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM payout_accounts WHERE user_id = ?", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
