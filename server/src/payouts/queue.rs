//! What a reviewer sees of the payouts and refunds that await confirmation.

use chrono::TimeDelta;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::account_queries::PayoutAccount;
use super::queries::{self, Payout};
use super::queue_queries::{self, QueueFilter};
use super::service::{load_destination, load_payout};
use crate::domain::{PayoutStatus, Santim, Timestamp};
use crate::errors::{PayoutError, Result};
use crate::http::{Page, PageQuery};
use crate::state::AppState;

/// After this, any reviewer can record the transfer's outcome, so an absent one strands no payout.
const EXCLUSIVE_CLAIM_DURATION: TimeDelta = TimeDelta::hours(24);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueuedPayout {
    #[serde(flatten)]
    pub payout: Payout,
    pub is_claimed_by_me: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutReview {
    #[serde(flatten)]
    pub queued: QueuedPayout,
    /// Revealed only while the payout is sent, to a reviewer who can record its outcome.
    #[schema(required)]
    pub destination: Option<PayoutAccount>,
    /// Set while a recent change of account blocks the pending payout.
    #[schema(required)]
    pub unblock_at: Option<Timestamp>,
    /// Null for a refund.
    #[schema(required)]
    pub funding: Option<PayoutFunding>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutFunding {
    /// The group's applied payments less its sent and confirmed payouts. It can be negative.
    pub cash_amount: Santim,
    /// The part of a pending payout that the cash does not cover.
    pub shortfall_amount: Santim,
    /// The winner's own balance in the group's drawn rounds.
    pub unpaid_dues_amount: Santim,
}

impl QueuedPayout {
    fn new(payout: Payout, reviewer_id: Uuid) -> Self {
        Self {
            is_claimed_by_me: payout.claimant_id == Some(reviewer_id),
            payout,
        }
    }
}

pub async fn list_queue(
    state: &AppState,
    reviewer_id: Uuid,
    filter: &QueueFilter,
    page_query: &PageQuery,
) -> Result<Page<QueuedPayout>> {
    let first_key = (Timestamp::from_unix_milliseconds(0), Uuid::nil());
    let after_key = page_query.decode_cursor()?.unwrap_or(first_key);
    let limit = page_query.get_row_limit()?;
    let mut snapshot = state.database.readers.begin().await?;
    let ids =
        queue_queries::list_queued_payout_ids(&mut snapshot, filter, after_key, limit).await?;
    let payouts = queries::list_payouts_by_id(&mut snapshot, &ids).await?;
    let page = page_query.build_page(payouts, |payout| (payout.created_at, payout.id));
    Ok(page.map_items(|payout| QueuedPayout::new(payout, reviewer_id)))
}

pub async fn get_payout_review(
    state: &AppState,
    reviewer_id: Uuid,
    payout_id: Uuid,
) -> Result<PayoutReview> {
    let now = state.now();
    let mut snapshot = state.database.readers.begin().await?;
    let payout = load_payout(&mut snapshot, payout_id).await?;
    let (destination, unblock_at) = load_destination(&mut snapshot, &payout, now).await?;
    let is_revealed =
        payout.user_id != reviewer_id && check_claim(&payout, reviewer_id, now).is_ok();
    Ok(PayoutReview {
        destination: is_revealed.then_some(destination),
        unblock_at,
        funding: load_funding(&mut snapshot, &payout).await?,
        queued: QueuedPayout::new(payout, reviewer_id),
    })
}

/// Succeeds if the payout is sent and no other reviewer has an exclusive claim on it.
pub(super) fn check_claim(
    payout: &Payout,
    reviewer_id: Uuid,
    now: Timestamp,
) -> Result<(), PayoutError> {
    let (PayoutStatus::Sent, Some(sent_at)) = (payout.status, payout.sent_at) else {
        return Err(PayoutError::PayoutNotSent);
    };
    let takeover_at = sent_at + EXCLUSIVE_CLAIM_DURATION;
    if payout.claimant_id != Some(reviewer_id) && now < takeover_at {
        return Err(PayoutError::PayoutClaimedByOther { takeover_at });
    }
    Ok(())
}

pub(super) async fn load_funding(
    connection: &mut SqliteConnection,
    payout: &Payout,
) -> Result<Option<PayoutFunding>> {
    let Some(group_id) = payout.group_id else {
        return Ok(None);
    };
    let cash_amount = queue_queries::get_group_cash(connection, group_id).await?;
    let shortfall_amount = match payout.status {
        PayoutStatus::Pending => payout.amount - cash_amount.clamp(Santim::ZERO, payout.amount),
        PayoutStatus::Sent | PayoutStatus::Confirmed => Santim::ZERO,
    };
    Ok(Some(PayoutFunding {
        cash_amount,
        shortfall_amount,
        unpaid_dues_amount: queue_queries::sum_unpaid_dues(connection, payout.user_id, group_id)
            .await?,
    }))
}
