//! A member's list of notifications.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::domain::Timestamp;
use crate::domain::notification::{NotificationBody, NotificationType};
use crate::errors::{RequestError, Result};
use crate::http::{Page, PageQuery};
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub user_id: Uuid,
    pub r#type: NotificationType,
    pub body: NotificationBody,
    pub created_at: Timestamp,
    #[schema(required)]
    pub read_at: Option<Timestamp>,
}

impl From<queries::NotificationRow> for Notification {
    fn from(row: queries::NotificationRow) -> Self {
        Self {
            id: row.id,
            user_id: row.user_id,
            r#type: row.body.get_type(),
            body: row.body.0,
            created_at: row.created_at,
            read_at: row.read_at,
        }
    }
}

pub async fn list_notifications(
    state: &AppState,
    user_id: Uuid,
    page_query: &PageQuery,
) -> Result<Page<Notification>> {
    let before_sequence_number = page_query.decode_cursor()?.unwrap_or(i64::MAX);
    let limit = page_query.get_row_limit()?;
    let readers = &state.database.readers;
    let rows = queries::list_notifications(readers, user_id, before_sequence_number, limit).await?;
    let page = page_query.build_page(rows, |row| row.sequence_number);
    Ok(page.map_items(Notification::from))
}

pub async fn mark_read(state: &AppState, user_id: Uuid, notification_id: Uuid) -> Result<()> {
    let now = state.now();
    state
        .database
        .run_write_transaction(async move |connection| {
            if !queries::mark_notification_read(connection, user_id, notification_id, now).await? {
                return Err(RequestError::NotFound.into());
            }
            Ok(())
        })
        .await
}

pub async fn mark_all_read(state: &AppState, user_id: Uuid) -> Result<()> {
    let now = state.now();
    state
        .database
        .run_write_transaction(async move |connection| {
            Ok(queries::mark_all_notifications_read(connection, user_id, now).await?)
        })
        .await
}
