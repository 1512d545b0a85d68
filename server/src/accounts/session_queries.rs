//! The list of a user's signed-in devices.

use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::Timestamp;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
    pub device: String,
    /// When the session last got tokens, which an open app does every 15 minutes.
    pub last_seen: Timestamp,
    pub is_current: bool,
}

pub type SessionSortKey = (bool, Timestamp, Uuid);

impl Session {
    pub fn get_sort_key(&self) -> SessionSortKey {
        (self.is_current, self.last_seen, self.id)
    }
}

/// The current session first, then the most recently seen.
pub async fn list_sessions(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    current_session_id: Uuid,
    after: Option<SessionSortKey>,
    row_limit: u32,
) -> sqlx::Result<Vec<Session>> {
    sqlx::query_as!(
        Session,
        r#"SELECT id, user_id, device, last_seen_at AS last_seen, id = ?2 AS "is_current!: bool"
           FROM sessions
           WHERE user_id = ?1 AND (?3 IS NULL OR (id = ?2, last_seen_at, id) < (?3, ?4, ?5))
           ORDER BY id = ?2 DESC, last_seen_at DESC, id DESC LIMIT ?6"#,
        user_id,
        current_session_id,
        after.map(|key| key.0),
        after.map(|key| key.1),
        after.map(|key| key.2),
        row_limit
    )
    .fetch_all(executor)
    .await
}
