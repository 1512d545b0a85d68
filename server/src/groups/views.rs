//! A group as one user sees it.

use std::collections::HashMap;

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::SqliteConnection;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use super::list_queries::{self, GroupNextDraw};
use super::queries::{self, GroupRecord};
use super::start::{StartBlocker, list_start_blockers};
use crate::domain::terms::GroupTerms;
use crate::domain::{GroupStatus, JoinCode, MembershipStatus, Santim, Timestamp};
use crate::dues::queries::{GroupBalance, list_group_balances};
use crate::errors::Result;
use crate::memberships::queries::{Membership, list_user_memberships};
use crate::memberships::rules::{get_share_limit, requires_approval};
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Group {
    pub id: Uuid,
    pub organizer_id: Uuid,
    /// Empty if the organizer's account is erased.
    pub organizer_name: String,
    #[serde(flatten)]
    pub terms: GroupTerms,
    pub terms_version: u32,
    pub status: GroupStatus,
    pub verified: bool,
    pub pot_amount: Santim,
    pub first_draw_at: Timestamp,
    /// The due date of the last round.
    pub end_date: NaiveDate,
    pub filled_share_count: u32,
    pub available_share_count: u32,
    pub member_count: u32,
    pub drawn_round_count: u32,
    /// Present while the group is active.
    #[schema(required)]
    pub next_draw: Option<GroupNextDraw>,
    pub created_at: Timestamp,
    #[serde(flatten)]
    pub participation: GroupParticipation,
    #[serde(flatten)]
    pub management: GroupManagement,
}

/// The signed-in user's part in a group.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupParticipation {
    /// The user's active or pending membership.
    #[schema(required)]
    pub my_membership: Option<Membership>,
    /// Null when the user has no open due in the group.
    #[schema(required)]
    pub my_dues: Option<GroupBalance>,
    /// The most shares that the user can hold now: the group's limit, capped by the available
    /// shares plus those that the user holds.
    pub my_share_limit: u32,
    /// The group is open, has an available share, and the user is not in it.
    pub can_join: bool,
    /// The organizer must approve the user's request to join or to hold more shares.
    pub requires_approval: bool,
    /// The terms have changed since the user accepted them.
    pub must_accept_terms: bool,
}

/// What only the organizer sees. Anyone else gets the empty values.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupManagement {
    pub is_organizer: bool,
    /// Present while the group is private and open.
    #[schema(required)]
    pub join_code: Option<JoinCode>,
    /// The public page of `joinCode`, for links and QR codes.
    #[schema(required)]
    pub invitation_url: Option<String>,
    #[schema(required)]
    pub reject_reason: Option<String>,
    /// Requests to join or to hold more shares.
    pub pending_request_count: u32,
    /// Members who have not accepted the current terms.
    pub unconfirmed_member_count: u32,
    pub start_blockers: Vec<StartBlocker>,
}

/// Loads `group_ids`, in order, as `user_id` sees them. The caller has checked access.
pub(super) async fn load_groups(
    state: &AppState,
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_ids: &[Uuid],
) -> Result<Vec<Group>> {
    let now = state.now();
    let records = queries::list_groups(connection, group_ids).await?;
    let memberships = list_user_memberships(connection, user_id, group_ids).await?;
    let mut memberships = index_by_group(memberships, |membership| membership.group_id);
    let (mut next_draws, mut balances) = (HashMap::new(), HashMap::new());
    if records.iter().any(GroupRecord::has_started) {
        let draws = list_queries::list_next_draws(connection, group_ids).await?;
        next_draws = index_by_group(draws, |draw| draw.group_id);
        let group_balances = list_group_balances(&mut *connection, user_id, now).await?;
        balances = index_by_group(group_balances, |balance| balance.group_id);
    }

    let groups = records.into_iter().map(|group| {
        let membership = memberships.remove(&group.id);
        let participation = build_participation(&group, membership, balances.remove(&group.id));
        let management = if group.organizer_id == user_id {
            build_management(&group, &state.settings.public_url, now)
        } else {
            GroupManagement::default()
        };
        let next_draw = next_draws.remove(&group.id);
        build_group(group, next_draw, participation, management)
    });
    Ok(groups.collect())
}

fn index_by_group<Row>(rows: Vec<Row>, get_group_id: fn(&Row) -> Uuid) -> HashMap<Uuid, Row> {
    let entries = rows.into_iter().map(|row| (get_group_id(&row), row));
    entries.collect()
}

fn build_group(
    group: GroupRecord,
    next_draw: Option<GroupNextDraw>,
    participation: GroupParticipation,
    management: GroupManagement,
) -> Group {
    let terms = &group.state.terms;
    let last_round = terms.get_schedule().compute_round(terms.total_shares);
    Group {
        id: group.id,
        organizer_id: group.organizer_id,
        terms_version: group.state.terms_version,
        status: group.state.status,
        verified: group.state.verified,
        pot_amount: terms.get_pot_amount(),
        first_draw_at: terms.get_first_draw_at(),
        end_date: last_round.due_date,
        filled_share_count: group.filled_share_count,
        available_share_count: group.get_available_share_count(),
        member_count: group.member_count,
        drawn_round_count: match next_draw {
            Some(draw) => draw.round_number - 1,
            None if group.has_started() => terms.total_shares,
            None => 0,
        },
        next_draw,
        created_at: group.created_at,
        organizer_name: group.organizer_name,
        terms: group.state.terms,
        participation,
        management,
    }
}

fn build_participation(
    group: &GroupRecord,
    membership: Option<Membership>,
    my_dues: Option<GroupBalance>,
) -> GroupParticipation {
    let my_membership = membership.filter(Membership::is_current);
    let is_organizer = my_membership.is_some_and(|mine| mine.user_id == group.organizer_id);
    let is_pending = my_membership.is_some_and(|mine| mine.status == MembershipStatus::Pending);
    GroupParticipation {
        my_membership,
        my_dues,
        my_share_limit: get_share_limit(group, my_membership),
        can_join: group.state.status == GroupStatus::Open
            && group.get_available_share_count() > 0
            && my_membership.is_none(),
        requires_approval: !is_organizer && (is_pending || requires_approval(group, membership)),
        must_accept_terms: group.state.status != GroupStatus::Cancelled
            && my_membership
                .is_some_and(|mine| mine.accepted_terms_version < group.state.terms_version),
    }
}

fn build_management(group: &GroupRecord, public_url: &Url, now: Timestamp) -> GroupManagement {
    let base_url = public_url.as_str().trim_end_matches('/');
    let join_code = group.state.join_code.as_ref();
    GroupManagement {
        is_organizer: true,
        join_code: join_code.cloned(),
        invitation_url: join_code.map(|join_code| format!("{base_url}/join/{join_code}")),
        reject_reason: group.state.reject_reason.clone(),
        pending_request_count: group.pending_request_count,
        unconfirmed_member_count: group.unconfirmed_member_count,
        start_blockers: list_start_blockers(group, now),
    }
}
