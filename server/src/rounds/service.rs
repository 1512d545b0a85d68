use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, Round, RoundPayout, Share};
use crate::domain::{Santim, Timestamp};
use crate::errors::{RequestError, Result};
use crate::groups::access::require_member;
use crate::http::{Page, PageQuery};
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoundList {
    pub items: Vec<Round>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// Every share of the group, ordered by index.
    pub shares: Vec<Share>,
    pub server_time: Timestamp,
}

/// Both lists are empty until the group starts.
pub async fn list_rounds(
    state: &AppState,
    user_id: Uuid,
    group_id: Uuid,
    page_query: &PageQuery,
) -> Result<RoundList> {
    let after_number = page_query.decode_cursor()?.unwrap_or(0);
    let limit = page_query.get_row_limit()?;
    let now = state.now();

    let mut snapshot = state.database.readers.begin().await?;
    require_member(&mut *snapshot, group_id, user_id).await?;
    let rounds = queries::list_rounds(&mut snapshot, group_id, after_number, limit, now).await?;
    let Page { items, next_cursor } = page_query.build_page(rounds, |round| round.number);
    Ok(RoundList {
        items,
        next_cursor,
        shares: queries::list_shares(&mut snapshot, group_id).await?,
        server_time: now,
    })
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoundShare {
    #[serde(flatten)]
    pub share: Share,
    /// What the share has paid of this round.
    pub paid_amount: Santim,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoundDetail {
    #[serde(flatten)]
    pub round: Round,
    pub group_name: String,
    pub share_amount: Santim,
    /// Every share of the group, ordered by index.
    pub shares: Vec<RoundShare>,
    /// The shares that have won no earlier round, ordered by index.
    pub eligible_shares: Vec<RoundShare>,
    /// Null unless the signed-in user won the round.
    #[schema(required)]
    pub payout: Option<RoundPayout>,
    pub server_time: Timestamp,
}

pub async fn get_round(state: &AppState, user_id: Uuid, round_id: Uuid) -> Result<RoundDetail> {
    let now = state.now();
    let mut snapshot = state.database.readers.begin().await?;
    let context = queries::find_round_context(&mut snapshot, round_id).await?;
    let context = context.ok_or(RequestError::NotFound)?;
    let group_id = context.group_id;
    require_member(&mut *snapshot, group_id, user_id).await?;

    let mut rounds =
        queries::list_rounds(&mut snapshot, group_id, context.number - 1, 1, now).await?;
    let round = rounds.pop().ok_or(RequestError::NotFound)?;
    let paid_amounts = queries::list_paid_amounts(&mut snapshot, group_id, round.due_date).await?;
    let shares: Vec<RoundShare> = queries::list_shares(&mut snapshot, group_id)
        .await?
        .into_iter()
        .zip(paid_amounts)
        .map(|(share, paid_amount)| RoundShare { share, paid_amount })
        .collect();

    let mut eligible_shares = shares.clone();
    eligible_shares.retain(|RoundShare { share, .. }| {
        share
            .won_round_number
            .is_none_or(|number| number >= round.number)
    });
    Ok(RoundDetail {
        round,
        group_name: context.group_name,
        share_amount: context.share_amount,
        shares,
        eligible_shares,
        payout: queries::find_own_payout(&mut snapshot, round_id, user_id).await?,
        server_time: now,
    })
}
