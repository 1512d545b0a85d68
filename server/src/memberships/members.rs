//! The member list, and what each member may see of the others.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, MemberRow, Membership, ShareSummary};
use crate::domain::{PhoneNumber, Santim};
use crate::errors::Result;
use crate::groups::access::{GroupRole, get_group, require_member};
use crate::groups::queries::GroupRecord;
use crate::http::{Page, PageQuery};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    #[serde(flatten)]
    pub membership: Membership,
    /// Empty if the account is erased.
    pub display_name: String,
    /// Only with the member's `showPhone`: for the organizer, and for all members after the start.
    #[schema(required)]
    pub phone: Option<PhoneNumber>,
    pub is_organizer: bool,
    pub is_me: bool,
    pub has_accepted_terms: bool,
    /// Empty before the start.
    pub share_indexes: Vec<u32>,
    pub won_round_numbers: Vec<u32>,
    /// The member's arrears in this group. Only for the organizer and for that member.
    #[schema(required)]
    pub overdue_amount: Option<Santim>,
}

pub async fn list_members(
    state: &AppState,
    user_id: Uuid,
    group_id: Uuid,
    page_query: &PageQuery,
) -> Result<Page<Member>> {
    let (after, row_limit) = (page_query.decode_cursor()?, page_query.get_row_limit()?);
    let mut snapshot = state.database.readers.begin().await?;
    let role = require_member(&mut *snapshot, group_id, user_id).await?;
    let group = get_group(&mut snapshot, group_id).await?;
    let includes_pending = role == GroupRole::Organizer;
    let rows =
        queries::list_member_rows(&mut snapshot, group_id, includes_pending, after, row_limit)
            .await?;
    let shares = queries::list_share_summaries(&mut snapshot, group_id, state.now()).await?;
    Ok(page_query
        .build_page(rows, |row| (row.status, row.joined_at, row.row_id))
        .map_items(|row| build_member(row, &group, &shares, user_id)))
}

fn build_member(
    row: MemberRow,
    group: &GroupRecord,
    group_shares: &[ShareSummary],
    viewer_id: Uuid,
) -> Member {
    let is_organizer_viewing = viewer_id == group.organizer_id;
    let is_me = row.user_id == viewer_id;
    let shares = (group_shares.iter()).filter(|share| share.user_id == row.user_id);
    let mut won_round_numbers: Vec<u32> =
        (shares.clone().filter_map(|share| share.won_round_number)).collect();
    won_round_numbers.sort_unstable();
    Member {
        membership: Membership {
            id: row.id,
            group_id: group.id,
            user_id: row.user_id,
            shares: row.shares,
            requested_shares: row.requested_shares,
            status: row.status,
            was_removed: row.was_removed,
            accepted_terms_version: row.accepted_terms_version,
            joined_at: row.joined_at,
        },
        display_name: row.display_name,
        phone: (row.shared_phone).filter(|_| is_organizer_viewing || group.has_started()),
        is_organizer: row.user_id == group.organizer_id,
        is_me,
        has_accepted_terms: row.accepted_terms_version == group.state.terms_version,
        share_indexes: shares.clone().map(|share| share.share_index).collect(),
        won_round_numbers,
        overdue_amount: (is_organizer_viewing || is_me)
            .then(|| shares.map(|share| share.overdue_amount).sum()),
    }
}
