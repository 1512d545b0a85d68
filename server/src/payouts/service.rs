//! A member's own payouts and refunds.

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::account::load_current_account;
use super::account_queries::{PayoutAccount, get_payout_account};
use super::queries::{self, Payout};
use crate::domain::{PayoutStatus, Santim, Timestamp};
use crate::errors::{RequestError, Result};
use crate::http::{Page, PageQuery};
use crate::ledger::lines::list_deduction_lines;
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutDetail {
    #[serde(flatten)]
    pub payout: Payout,
    pub deductions: Vec<PayoutDeduction>,
    /// The current account while the payout is pending, and then the one that the claim fixed.
    pub destination: PayoutAccount,
    /// Set while a recent change of account blocks the pending payout.
    #[schema(required)]
    pub unblock_at: Option<Timestamp>,
}

/// What a payout settled of the winner's overdue dues for one round.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutDeduction {
    pub round_number: u32,
    pub due_date: NaiveDate,
    pub amount: Santim,
}

pub async fn list_payouts(
    state: &AppState,
    user_id: Uuid,
    page_query: &PageQuery,
) -> Result<Page<Payout>> {
    let before_id = page_query.decode_cursor()?.unwrap_or(Uuid::max());
    let limit = page_query.get_row_limit()?;
    let mut snapshot = state.database.readers.begin().await?;
    let ids = queries::list_member_payout_ids(&mut snapshot, user_id, before_id, limit).await?;
    let payouts = queries::list_payouts_by_id(&mut snapshot, &ids).await?;
    Ok(page_query.build_page(payouts, |payout| payout.id))
}

pub async fn get_payout(state: &AppState, user_id: Uuid, payout_id: Uuid) -> Result<PayoutDetail> {
    let mut snapshot = state.database.readers.begin().await?;
    let payout = load_payout(&mut snapshot, payout_id).await?;
    if payout.user_id != user_id {
        return Err(RequestError::NotFound.into());
    }
    let (destination, unblock_at) = load_destination(&mut snapshot, &payout, state.now()).await?;
    let lines = list_deduction_lines(&mut *snapshot, payout.round_id.as_slice()).await?;
    let deductions = lines.into_iter().map(|line| PayoutDeduction {
        round_number: line.round_number,
        due_date: line.due_date,
        amount: line.amount,
    });
    Ok(PayoutDetail {
        deductions: deductions.collect(),
        payout,
        destination,
        unblock_at,
    })
}

pub(super) async fn load_payout(
    connection: &mut SqliteConnection,
    payout_id: Uuid,
) -> Result<Payout> {
    let mut payouts = queries::list_payouts_by_id(connection, &[payout_id]).await?;
    Ok(payouts.pop().ok_or(RequestError::NotFound)?)
}

/// Returns the payout's destination, and when a block on it ends.
pub(super) async fn load_destination(
    connection: &mut SqliteConnection,
    payout: &Payout,
    now: Timestamp,
) -> Result<(PayoutAccount, Option<Timestamp>)> {
    if payout.status == PayoutStatus::Pending {
        let current = load_current_account(connection, payout.user_id, now).await?;
        return Ok((current.account, current.unblock_at));
    }
    let account = get_payout_account(connection, payout.user_id, payout.account_sequence_number);
    Ok((account.await?, None))
}
