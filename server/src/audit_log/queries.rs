use serde::Serialize;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{AuditAction, PayoutKind, Santim, Timestamp};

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

/// The payout's fields are null in an entry about a group.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub sequence_number: i64,
    pub action: AuditAction,
    pub reviewer_name: String,
    /// Null for a refund.
    #[schema(required)]
    pub group_name: Option<String>,
    #[schema(required)]
    pub payout_id: Option<Uuid>,
    #[schema(required)]
    pub payout_kind: Option<PayoutKind>,
    #[schema(required)]
    pub recipient_name: Option<String>,
    #[schema(required)]
    pub amount: Option<Santim>,
    /// The reviewer's reason, or the transfer reference.
    #[schema(required)]
    pub note: Option<String>,
    pub created_at: Timestamp,
}

pub async fn list_audit_entries(
    executor: impl SqliteExecutor<'_>,
    before_sequence_number: i64,
    limit: u32,
) -> sqlx::Result<Vec<AuditEntry>> {
    sqlx::query_as!(
        AuditEntry,
        r#"SELECT sequence_number, action, reviewers.display_name AS reviewer_name,
                  groups.name AS "group_name?", payout_id, kind AS "payout_kind?",
                  recipients.display_name AS "recipient_name?", amount AS "amount?", note,
                  audit_log.created_at
           FROM audit_log
           JOIN users AS reviewers ON reviewers.id = reviewer_id
           LEFT JOIN payouts ON payouts.id = payout_id
           LEFT JOIN users AS recipients ON recipients.id = payouts.user_id
           LEFT JOIN groups ON groups.id = coalesce(audit_log.group_id, payouts.group_id)
           WHERE sequence_number < ? ORDER BY sequence_number DESC LIMIT ?"#,
        before_sequence_number,
        limit
    )
    .fetch_all(executor)
    .await
}
