//! The `groupUpdate` notifications.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::queries::GroupRecord;
use crate::domain::notification::{GroupEvent, NotificationBody};
use crate::memberships::queries::list_participant_ids;
use crate::notifications::queries::insert_notifications;
use crate::state::WriteContext;

pub async fn notify_users(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &GroupRecord,
    event: GroupEvent,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    let body = NotificationBody::GroupUpdated {
        event,
        group_id: group.id,
        group_name: group.state.terms.name.clone(),
    };
    insert_notifications(connection, context, user_ids, &body).await
}

pub async fn notify_organizer(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &GroupRecord,
    event: GroupEvent,
) -> sqlx::Result<()> {
    notify_users(connection, context, group, event, &[group.organizer_id]).await
}

/// Notifies everyone with an active or pending membership, except the organizer.
pub async fn notify_members(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &GroupRecord,
    event: GroupEvent,
) -> sqlx::Result<()> {
    let mut user_ids = list_participant_ids(connection, group.id).await?;
    user_ids.retain(|user_id| *user_id != group.organizer_id);
    notify_users(connection, context, group, event, &user_ids).await
}
