//! The organizer's decisions about other users' memberships.

use uuid::Uuid;

use super::queries::{self, Membership};
use super::rules::{check_not_started, check_share_count};
use crate::domain::MembershipStatus;
use crate::domain::notification::GroupEvent;
use crate::errors::{GroupError, RequestError, Result};
use crate::groups::access::require_organizer;
use crate::groups::events::notify_users;
use crate::groups::queries::GroupRecord;
use crate::state::AppState;

/// Checks the shares again, since a request holds none. `shown_share_count` is the requested count
/// that the organizer saw.
pub async fn approve_request(
    state: &AppState,
    user_id: Uuid,
    membership_id: Uuid,
    shown_share_count: Option<u32>,
) -> Result<Membership> {
    let approve = move |group: &GroupRecord, membership: Membership| {
        let share_count = get_requested_share_count(&membership)?;
        if shown_share_count.is_some_and(|shown_count| shown_count != share_count) {
            return Err(GroupError::RequestChanged { share_count }.into());
        }
        check_share_count(group, Some(membership), share_count)?;
        Ok(Membership {
            status: MembershipStatus::Active,
            shares: share_count,
            was_removed: false,
            ..membership
        })
    };
    let event = GroupEvent::RequestApproved;
    apply_decision(state, user_id, membership_id, event, approve).await
}

/// A member who asked for more shares keeps those that they hold.
pub async fn decline_request(
    state: &AppState,
    user_id: Uuid,
    membership_id: Uuid,
) -> Result<Membership> {
    let event = GroupEvent::RequestDeclined;
    apply_decision(state, user_id, membership_id, event, |_, mut membership| {
        get_requested_share_count(&membership)?;
        if membership.status == MembershipStatus::Pending {
            membership.status = MembershipStatus::Removed;
        }
        Ok(membership)
    })
    .await
}

pub async fn remove_member(
    state: &AppState,
    user_id: Uuid,
    membership_id: Uuid,
) -> Result<Membership> {
    let event = GroupEvent::MemberRemoved;
    apply_decision(state, user_id, membership_id, event, |group, membership| {
        if membership.user_id == group.organizer_id {
            return Err(GroupError::OrganizerCannotLeave.into());
        }
        if membership.status != MembershipStatus::Active {
            return Err(GroupError::MembershipNotActive.into());
        }
        Ok(Membership {
            status: MembershipStatus::Removed,
            was_removed: true,
            ..membership
        })
    })
    .await
}

fn get_requested_share_count(membership: &Membership) -> Result<u32, GroupError> {
    match membership.status {
        MembershipStatus::Pending => Ok(membership.shares),
        _ => membership
            .requested_shares
            .ok_or(GroupError::RequestNotPending),
    }
}

/// Saves the membership that `decide` returns, which settles any request for more shares, and
/// notifies its owner of `event`.
async fn apply_decision(
    state: &AppState,
    user_id: Uuid,
    membership_id: Uuid,
    event: GroupEvent,
    decide: impl FnOnce(&GroupRecord, Membership) -> Result<Membership> + Send + 'static,
) -> Result<Membership> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let previous = queries::find_membership(connection, membership_id)
                .await?
                .ok_or(RequestError::NotFound)?;
            let group = require_organizer(connection, previous.group_id, user_id).await?;
            check_not_started(&group)?;
            let membership = Membership {
                requested_shares: None,
                ..decide(&group, previous)?
            };
            queries::save_membership(connection, &membership).await?;
            notify_users(
                connection,
                &mut context,
                &group,
                event,
                &[membership.user_id],
            )
            .await?;
            Ok(membership)
        })
        .await
}
