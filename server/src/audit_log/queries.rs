use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::domain::{AuditAction, Timestamp};

#[derive(Clone, Copy)]
pub enum AuditSubject {
    Group(Uuid),
    Payout(Uuid),
}

/// Records a reviewer's action. Call it in the transaction that performs the action.
pub async fn insert_audit_entry(
    connection: &mut SqliteConnection,
    reviewer_id: Uuid,
    action: AuditAction,
    subject: AuditSubject,
    note: Option<&str>,
    now: Timestamp,
) -> sqlx::Result<()> {
    let (group_id, payout_id) = match subject {
        AuditSubject::Group(group_id) => (Some(group_id), None),
        AuditSubject::Payout(payout_id) => (None, Some(payout_id)),
    };
    sqlx::query!(
        "INSERT INTO audit_log (reviewer_id, action, group_id, payout_id, note, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        reviewer_id,
        action,
        group_id,
        payout_id,
        note,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
