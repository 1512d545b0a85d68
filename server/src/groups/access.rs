//! Who may see and change a group. A group that the user may not see is `not_found`; one that they
//! see without the required role is `forbidden`.

use sqlx::{SqliteConnection, SqliteExecutor};
use uuid::Uuid;

use super::queries::{self, GroupRecord};
use crate::errors::{RequestError, Result};

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum GroupRole {
    Organizer,
    Member,
    /// Sees the terms only: a user with a pending request, a reviewer, or anyone while the group
    /// is open and verified.
    Visitor,
}

pub async fn get_group_role(
    executor: impl SqliteExecutor<'_>,
    group_id: Uuid,
    user_id: Uuid,
) -> Result<GroupRole> {
    match queries::find_group_relation(executor, group_id, user_id).await? {
        Some(relation) if relation.is_organizer => Ok(GroupRole::Organizer),
        Some(relation) if relation.is_member => Ok(GroupRole::Member),
        Some(relation) if relation.is_visitor => Ok(GroupRole::Visitor),
        _ => Err(RequestError::NotFound.into()),
    }
}

/// Admits the group's active members, of whom the organizer is one.
pub async fn require_member(
    executor: impl SqliteExecutor<'_>,
    group_id: Uuid,
    user_id: Uuid,
) -> Result<GroupRole> {
    match get_group_role(executor, group_id, user_id).await? {
        GroupRole::Visitor => Err(RequestError::Forbidden.into()),
        role => Ok(role),
    }
}

/// Admits the organizer, and loads the group.
pub async fn require_organizer(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    user_id: Uuid,
) -> Result<GroupRecord> {
    match get_group_role(&mut *connection, group_id, user_id).await? {
        GroupRole::Organizer => get_group(connection, group_id).await,
        _ => Err(RequestError::Forbidden.into()),
    }
}

/// Loads the group without an access check.
pub async fn get_group(connection: &mut SqliteConnection, group_id: Uuid) -> Result<GroupRecord> {
    let group = queries::list_groups(connection, &[group_id]).await?.pop();
    Ok(group.ok_or(RequestError::NotFound)?)
}
