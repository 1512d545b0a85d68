//! A member's own data. Of other members it holds no name, number or id.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::export_queries::{
    self as queries, ExportedDue, ExportedMembership, ExportedPayoutAccount,
};
use super::queries::{User, get_user};
use super::session_queries::{Session, list_sessions};
use crate::domain::Timestamp;
use crate::errors::Result;
use crate::ledger::Window;
use crate::ledger::service::{LedgerItem, list_items};
use crate::notifications::inbox::Notification;
use crate::notifications::queries::list_notifications;
use crate::state::AppState;

const NO_ROW_LIMIT: u32 = u32::MAX;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DataExport {
    exported_at: Timestamp,
    profile: User,
    sessions: Vec<Session>,
    /// Oldest first.
    payout_accounts: Vec<ExportedPayoutAccount>,
    memberships: Vec<ExportedMembership>,
    dues: Vec<ExportedDue>,
    ledger: Vec<LedgerItem>,
    notifications: Vec<Notification>,
}

pub async fn build_export(state: &AppState, user_id: Uuid, session_id: Uuid) -> Result<DataExport> {
    let snapshot = &mut *state.database.readers.begin().await?;
    let inbox_rows = list_notifications(&mut *snapshot, user_id, i64::MAX, NO_ROW_LIMIT).await?;
    Ok(DataExport {
        exported_at: state.now(),
        profile: get_user(&mut *snapshot, user_id).await?,
        sessions: list_sessions(&mut *snapshot, user_id, session_id, None, NO_ROW_LIMIT).await?,
        payout_accounts: queries::list_payout_accounts(snapshot, user_id).await?,
        memberships: queries::list_memberships(snapshot, user_id).await?,
        dues: queries::list_dues(snapshot, user_id).await?,
        ledger: list_items(snapshot, user_id, None, Window::ALL, NO_ROW_LIMIT).await?,
        notifications: inbox_rows.into_iter().map(Notification::from).collect(),
    })
}
