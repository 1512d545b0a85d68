use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{Language, PhoneNumber, ReminderLead, Role, Timestamp};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub phone: PhoneNumber,
    /// Empty until the member chooses a name.
    pub display_name: String,
    pub language: Language,
    pub biometric_enabled: bool,
    pub reminder_lead: ReminderLead,
    pub show_phone: bool,
    pub role: Role,
    #[schema(required)]
    pub deletion_requested_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

/// Fails with `RowNotFound` for an erased account.
pub async fn get_user(executor: impl SqliteExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, phone AS "phone!", display_name, language, biometric_enabled, reminder_lead,
                  show_phone, role, deletion_requested_at, created_at
           FROM users WHERE id = ? AND phone IS NOT NULL"#,
        user_id
    )
    .fetch_one(executor)
    .await
}
