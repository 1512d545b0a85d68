//! Changes to a user's settings and role.

use uuid::Uuid;

use super::queries::{self, ProfileChanges, User};
use crate::database::Database;
use crate::domain::text::parse_line;
use crate::domain::{PhoneNumber, Role};
use crate::errors::Result;
use crate::state::AppState;

pub async fn update_profile(
    state: &AppState,
    user_id: Uuid,
    mut changes: ProfileChanges,
) -> Result<User> {
    if let Some(display_name) = &mut changes.display_name {
        *display_name = parse_line("displayName", display_name, 1..=60)?;
    }
    state
        .database
        .run_write_transaction(async move |connection| {
            queries::update_user(connection, user_id, &changes).await?;
            Ok(queries::get_user(connection, user_id).await?)
        })
        .await
}

/// Returns false if `phone` has no account. No route calls this: an operator grants the role.
pub async fn set_role(database: &Database, phone: PhoneNumber, role: Role) -> Result<bool> {
    database
        .run_write_transaction(async move |connection| {
            Ok(queries::update_role(connection, &phone, role).await?)
        })
        .await
}
