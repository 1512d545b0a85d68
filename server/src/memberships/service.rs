//! What a user does with their own membership.

use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, Membership};
use super::rules::{
    check_can_take_membership, check_not_started, check_share_count, check_terms_version,
    requires_approval,
};
use crate::domain::notification::GroupEvent;
use crate::domain::{GroupStatus, JoinCode, MembershipStatus};
use crate::errors::{GroupError, RequestError, Result};
use crate::groups::access::{get_group, get_group_role};
use crate::groups::events::notify_organizer;
use crate::groups::queries::GroupRecord;
use crate::state::{AppState, WriteContext};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JoinRequest {
    #[schema(minimum = 1, maximum = 100)]
    pub shares: u32,
    /// The version of the terms that the user was shown, and accepts.
    pub terms_version: u32,
    /// Required for a private group.
    pub join_code: Option<String>,
}

pub async fn join_group(
    state: &AppState,
    user_id: Uuid,
    group_id: Uuid,
    request: JoinRequest,
) -> Result<Membership> {
    let join_code = request.join_code.as_deref().and_then(JoinCode::parse);
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let group = get_group(connection, group_id).await?;
            let previous = queries::list_user_memberships(connection, user_id, &[group_id])
                .await?
                .pop();
            if previous.is_some_and(|membership| membership.is_current()) {
                return Err(GroupError::AlreadyMember.into());
            }
            check_admission(connection, &group, user_id, join_code).await?;
            check_terms_version(&group, request.terms_version)?;
            check_share_count(&group, None, request.shares)?;
            check_can_take_membership(connection, user_id).await?;

            let (status, event) = if requires_approval(&group, previous) {
                (MembershipStatus::Pending, GroupEvent::JoinRequested)
            } else {
                (MembershipStatus::Active, GroupEvent::MemberJoined)
            };
            let membership = Membership {
                id: previous.map_or_else(|| context.generate_id(), |previous| previous.id),
                group_id,
                user_id,
                shares: request.shares,
                requested_shares: None,
                status,
                was_removed: previous.is_some_and(|previous| previous.was_removed),
                accepted_terms_version: request.terms_version,
                joined_at: context.now,
            };
            queries::save_membership(connection, &membership).await?;
            let added_share_count = membership.get_held_share_count();
            report_change(connection, &mut context, &group, event, added_share_count).await?;
            Ok(membership)
        })
        .await
}

/// Fewer shares apply at once. So do more, unless the organizer must approve them.
pub async fn change_share_count(
    state: &AppState,
    user_id: Uuid,
    membership_id: Uuid,
    share_count: u32,
    terms_version: u32,
) -> Result<Membership> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let (group, previous) = get_own_membership(connection, user_id, membership_id).await?;
            check_terms_version(&group, terms_version)?;
            check_share_count(&group, Some(previous), share_count)?;

            let is_organizer = user_id == group.organizer_id;
            let is_active = previous.status == MembershipStatus::Active;
            let is_request = is_active
                && !is_organizer
                && share_count > previous.shares
                && requires_approval(&group, Some(previous));
            let membership = Membership {
                shares: if is_request {
                    previous.shares
                } else {
                    share_count
                },
                requested_shares: is_request.then_some(share_count),
                accepted_terms_version: terms_version,
                ..previous
            };
            queries::save_membership(connection, &membership).await?;

            let has_new_request = if is_active {
                is_request && membership.requested_shares != previous.requested_shares
            } else {
                share_count > previous.shares
            };
            if has_new_request {
                let event = GroupEvent::JoinRequested;
                notify_organizer(connection, &mut context, &group, event).await?;
            } else if is_active && !is_organizer && membership.shares != previous.shares {
                let added_share_count = membership.shares.saturating_sub(previous.shares);
                let event = GroupEvent::SharesChanged;
                report_change(connection, &mut context, &group, event, added_share_count).await?;
            }
            Ok(membership)
        })
        .await
}

pub async fn accept_terms(
    state: &AppState,
    user_id: Uuid,
    membership_id: Uuid,
    terms_version: u32,
) -> Result<Membership> {
    state
        .database
        .run_write_transaction(async move |connection| {
            let (group, mut membership) =
                get_own_membership(connection, user_id, membership_id).await?;
            check_terms_version(&group, terms_version)?;
            membership.accepted_terms_version = terms_version;
            queries::save_membership(connection, &membership).await?;
            Ok(membership)
        })
        .await
}

/// Releases the member's shares, or withdraws their request to join.
pub async fn leave_group(
    state: &AppState,
    user_id: Uuid,
    membership_id: Uuid,
) -> Result<Membership> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let (group, mut membership) =
                get_own_membership(connection, user_id, membership_id).await?;
            if user_id == group.organizer_id {
                return Err(GroupError::OrganizerCannotLeave.into());
            }
            if membership.status == MembershipStatus::Active {
                notify_organizer(connection, &mut context, &group, GroupEvent::MemberLeft).await?;
            }
            membership.status = MembershipStatus::Left;
            membership.requested_shares = None;
            queries::save_membership(connection, &membership).await?;
            Ok(membership)
        })
        .await
}

/// Admits anyone to an open, verified group, and the holder of its code to a private one.
async fn check_admission(
    connection: &mut SqliteConnection,
    group: &GroupRecord,
    user_id: Uuid,
    join_code: Option<JoinCode>,
) -> Result<()> {
    let is_open = group.state.status == GroupStatus::Open;
    let has_join_code = join_code.is_some() && join_code == group.state.join_code;
    if is_open && (group.state.verified || has_join_code) {
        return Ok(());
    }
    // The reason is given only to those who can see the group.
    get_group_role(connection, group.id, user_id).await?;
    Err(if is_open {
        GroupError::JoinCodeNotFound.into()
    } else {
        GroupError::GroupNotOpen.into()
    })
}

/// Loads the user's active or pending membership of a group that has not started.
async fn get_own_membership(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    membership_id: Uuid,
) -> Result<(GroupRecord, Membership)> {
    let membership = queries::find_membership(connection, membership_id)
        .await?
        .ok_or(RequestError::NotFound)?;
    if membership.user_id != user_id {
        get_group_role(&mut *connection, membership.group_id, user_id).await?;
        return Err(RequestError::Forbidden.into());
    }
    if !membership.is_current() {
        return Err(GroupError::MembershipNotActive.into());
    }
    let group = get_group(connection, membership.group_id).await?;
    check_not_started(&group)?;
    Ok((group, membership))
}

/// Notifies the organizer of `event`, and also if `added_share_count` has filled the group.
async fn report_change(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &GroupRecord,
    event: GroupEvent,
    added_share_count: u32,
) -> sqlx::Result<()> {
    notify_organizer(connection, context, group, event).await?;
    if added_share_count > 0 && added_share_count == group.get_available_share_count() {
        notify_organizer(connection, context, group, GroupEvent::Filled).await?;
    }
    Ok(())
}
