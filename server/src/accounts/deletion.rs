//! Requesting, cancelling and carrying out the deletion of an account.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::deletion_queries as queries;
use super::queries::get_user;
use crate::domain::Timestamp;
use crate::domain::deletion::{CANCELLATION_PERIOD, DeletionBlocker};
use crate::errors::{AccountError, Result};
use crate::payouts::account_queries::delete_payout_accounts;
use crate::receipts::storage::delete_user_documents;
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionStatus {
    /// Null without a request.
    #[schema(required)]
    pub requested_at: Option<Timestamp>,
    /// When the account is erased, or would be if its deletion were requested now.
    pub erasure_at: Timestamp,
    /// These refuse a request, and delay the erasure of an accepted one.
    pub blockers: Vec<DeletionBlocker>,
}

pub async fn get_deletion_status(state: &AppState, user_id: Uuid) -> Result<DeletionStatus> {
    let mut snapshot = state.database.readers.begin().await?;
    load_status(&mut snapshot, user_id, state.now()).await
}

pub async fn request_deletion(state: &AppState, user_id: Uuid) -> Result<DeletionStatus> {
    let now = state.now();
    state
        .database
        .run_write_transaction(async move |connection| {
            let blockers = queries::list_blockers(connection, user_id).await?;
            if !blockers.is_empty() {
                return Err(AccountError::DeletionBlocked { blockers }.into());
            }
            queries::withdraw_join_requests(connection, user_id).await?;
            queries::save_deletion_request(connection, user_id, now).await?;
            load_status(connection, user_id, now).await
        })
        .await
}

pub async fn cancel_deletion(state: &AppState, user_id: Uuid) -> Result<DeletionStatus> {
    let now = state.now();
    state
        .database
        .run_write_transaction(async move |connection| {
            queries::clear_deletion_request(connection, user_id).await?;
            load_status(connection, user_id, now).await
        })
        .await
}

/// Erases each account whose cancellation period has ended and that nothing blocks. A failure is
/// logged and left for the next run, and delays no other account.
pub async fn erase_requested_accounts(state: &AppState) -> Result<()> {
    let requested_by = state.now() - CANCELLATION_PERIOD;
    for user_id in queries::list_erasure_candidates(&state.database.readers, requested_by).await? {
        if let Err(error) = erase_account(state, user_id, requested_by).await {
            tracing::error!(%user_id, %error, "account erasure failed");
        }
    }
    erase_files(state).await
}

async fn erase_account(state: &AppState, user_id: Uuid, requested_by: Timestamp) -> Result<()> {
    let is_erased = state
        .database
        .run_write_transaction(async move |connection| {
            let is_erasable = queries::is_ready_for_erasure(connection, user_id, requested_by)
                .await?
                && queries::list_blockers(connection, user_id)
                    .await?
                    .is_empty();
            if is_erasable {
                delete_payout_accounts(connection, user_id).await?;
                queries::anonymize_user(connection, user_id).await?;
            }
            Ok(is_erasable)
        })
        .await?;
    if is_erased {
        state.hub.close_user_sockets(user_id);
    }
    Ok(())
}

/// Removes erased users' documents, and the earlier versions of their rows that the WAL holds.
async fn erase_files(state: &AppState) -> Result<()> {
    let user_ids = queries::list_pending_file_erasures(&state.database.readers).await?;
    if user_ids.is_empty() {
        return Ok(());
    }
    let mut finished_user_ids = Vec::new();
    for user_id in user_ids {
        match delete_user_documents(state, user_id).await {
            Ok(()) => finished_user_ids.push(user_id),
            Err(error) => tracing::error!("{error:#}"),
        }
    }
    state.database.truncate_wal().await?;
    state
        .database
        .run_write_transaction(async move |connection| {
            Ok(queries::delete_pending_file_erasures(connection, &finished_user_ids).await?)
        })
        .await
}

async fn load_status(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<DeletionStatus> {
    let requested_at = get_user(&mut *connection, user_id)
        .await?
        .deletion_requested_at;
    Ok(DeletionStatus {
        requested_at,
        erasure_at: requested_at.unwrap_or(now) + CANCELLATION_PERIOD,
        blockers: queries::list_blockers(connection, user_id).await?,
    })
}
