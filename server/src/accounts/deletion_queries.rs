use sqlx::{SqliteConnection, SqliteExecutor};
use uuid::Uuid;

use crate::domain::Timestamp;
use crate::domain::deletion::DeletionBlocker;

pub async fn list_blockers(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<DeletionBlocker>> {
    let mut blockers = sqlx::query!(
        "SELECT group_id, name, groups.status, organizer_id
         FROM memberships JOIN groups ON groups.id = group_id
         WHERE user_id = ? AND memberships.status = 'active'
           AND groups.status NOT IN ('completed', 'cancelled')
         ORDER BY group_id",
        user_id
    )
    .map(|row| DeletionBlocker::ActiveMembership {
        group_id: row.group_id,
        group_name: row.name,
        group_status: row.status,
        is_organizer: row.organizer_id == user_id,
    })
    .fetch_all(&mut *connection)
    .await?;

    let payouts = sqlx::query!(
        r#"SELECT payouts.id, kind, amount, name AS "group_name?"
           FROM payouts LEFT JOIN groups ON groups.id = group_id
           WHERE user_id = ? AND payouts.status IN ('pending', 'sent') ORDER BY payouts.id"#,
        user_id
    )
    .map(|row| DeletionBlocker::UnconfirmedPayout {
        payout_id: row.id,
        payout_kind: row.kind,
        amount: row.amount,
        group_name: row.group_name,
    });
    blockers.extend(payouts.fetch_all(connection).await?);
    Ok(blockers)
}

/// A repeated request keeps the first one's time.
pub async fn save_deletion_request(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, ?) WHERE id = ?",
        now,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn clear_deletion_request(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET deletion_requested_at = NULL WHERE id = ? AND phone IS NOT NULL",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn withdraw_join_requests(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE memberships SET status = 'left' WHERE user_id = ? AND status = 'pending'",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_erasure_candidates(
    executor: impl SqliteExecutor<'_>,
    requested_by: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE deletion_requested_at <= ? AND phone IS NOT NULL",
        requested_by
    )
    .fetch_all(executor)
    .await
}

/// True if the request still stands and no payment of the user is being checked.
pub async fn is_ready_for_erasure(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    requested_by: Timestamp,
) -> sqlx::Result<bool> {
    let row = sqlx::query_scalar!(
        "SELECT id FROM users
         WHERE id = ?1 AND deletion_requested_at <= ?2 AND phone IS NOT NULL
           AND NOT EXISTS (SELECT 1 FROM payments WHERE user_id = ?1 AND next_check_at IS NOT NULL)",
        user_id,
        requested_by
    );
    Ok(row.fetch_optional(connection).await?.is_some())
}

/// Removes the name, number, sessions and inbox, and queues the erasure of the files.
pub async fn anonymize_user(connection: &mut SqliteConnection, user_id: Uuid) -> sqlx::Result<()> {
    let statements = [
        sqlx::query!(
            "DELETE FROM one_time_codes WHERE phone = (SELECT phone FROM users WHERE id = ?)",
            user_id
        ),
        sqlx::query!("DELETE FROM sessions WHERE user_id = ?", user_id),
        sqlx::query!("DELETE FROM notifications WHERE user_id = ?", user_id),
        sqlx::query!(
            "UPDATE users
             SET phone = NULL, display_name = '', language = 'en', biometric_enabled = FALSE,
                 reminder_lead = 'off', show_phone = FALSE, role = 'member'
             WHERE id = ?",
            user_id
        ),
        sqlx::query!(
            "INSERT INTO pending_file_erasures (user_id) VALUES (?)",
            user_id
        ),
    ];
    for statement in statements {
        statement.execute(&mut *connection).await?;
    }
    Ok(())
}

pub async fn list_pending_file_erasures(
    executor: impl SqliteExecutor<'_>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT user_id FROM pending_file_erasures")
        .fetch_all(executor)
        .await
}

pub async fn delete_pending_file_erasures(
    connection: &mut SqliteConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pending_file_erasures
         WHERE user_id IN (SELECT unhex(value, '-') FROM json_each(?))",
        sqlx::types::Json(user_ids)
    )
    .execute(connection)
    .await?;
    Ok(())
}
