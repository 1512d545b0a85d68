use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, SqliteExecutor};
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

/// An absent field keeps its value.
#[derive(Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileChanges {
    #[schema(min_length = 1, max_length = 60)]
    pub display_name: Option<String>,
    pub language: Option<Language>,
    pub reminder_lead: Option<ReminderLead>,
    pub show_phone: Option<bool>,
    pub biometric_enabled: Option<bool>,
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

pub async fn update_user(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    changes: &ProfileChanges,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET display_name = coalesce(?, display_name), language = coalesce(?, language),
             reminder_lead = coalesce(?, reminder_lead), show_phone = coalesce(?, show_phone),
             biometric_enabled = coalesce(?, biometric_enabled)
         WHERE id = ? AND phone IS NOT NULL",
        changes.display_name,
        changes.language,
        changes.reminder_lead,
        changes.show_phone,
        changes.biometric_enabled,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns false if `phone` has no account.
pub async fn update_role(
    connection: &mut SqliteConnection,
    phone: &PhoneNumber,
    role: Role,
) -> sqlx::Result<bool> {
    let result = sqlx::query!("UPDATE users SET role = ? WHERE phone = ?", role, phone)
        .execute(connection)
        .await?;
    Ok(result.rows_affected() > 0)
}
