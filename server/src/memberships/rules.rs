//! The guards that changes to groups and memberships share.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::queries::{self, Membership};
use crate::domain::{GroupStatus, Visibility};
use crate::errors::{AccountError, GroupError, Result};
use crate::groups::queries::GroupRecord;

const MAX_UNFINISHED_GROUP_COUNT: u32 = 50;

/// Checks that the user may create or join one more group. A pending request counts as a group,
/// so its approval cannot exceed the limit.
pub async fn check_can_take_membership(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> Result<()> {
    let user = queries::get_user_eligibility(connection, user_id).await?;
    if user.has_deletion_request {
        return Err(AccountError::DeletionPending.into());
    }
    if user.unfinished_group_count >= MAX_UNFINISHED_GROUP_COUNT {
        let maximum = MAX_UNFINISHED_GROUP_COUNT;
        return Err(GroupError::TooManyGroups { maximum }.into());
    }
    Ok(())
}

pub fn check_not_started(group: &GroupRecord) -> Result<(), GroupError> {
    match group.state.status {
        GroupStatus::Draft | GroupStatus::PendingReview | GroupStatus::Open => Ok(()),
        GroupStatus::Active | GroupStatus::Completed => Err(GroupError::GroupAlreadyStarted),
        GroupStatus::Cancelled => Err(GroupError::GroupCancelled),
    }
}

pub fn check_terms_version(group: &GroupRecord, shown_version: u32) -> Result<(), GroupError> {
    let terms_version = group.state.terms_version;
    if shown_version != terms_version {
        return Err(GroupError::TermsOutdated { terms_version });
    }
    Ok(())
}

/// The most shares that the owner of `membership`, or a new member, can hold now.
pub fn get_share_limit(group: &GroupRecord, membership: Option<Membership>) -> u32 {
    let held_share_count = membership.map_or(0, |membership| membership.get_held_share_count());
    (group.get_available_share_count() + held_share_count)
        .min(group.state.terms.max_shares_per_member)
}

/// Checks that the owner of `membership`, or a new member, can hold `share_count` shares.
pub fn check_share_count(
    group: &GroupRecord,
    membership: Option<Membership>,
    share_count: u32,
) -> Result<()> {
    group.state.terms.check_share_count(share_count)?;
    if share_count > get_share_limit(group, membership) {
        let available_share_count = group.get_available_share_count();
        return Err(GroupError::NotEnoughShares {
            available_share_count,
        }
        .into());
    }
    Ok(())
}

/// Whether joining or taking more shares is a request to the organizer.
pub fn requires_approval(group: &GroupRecord, membership: Option<Membership>) -> bool {
    group.state.terms.visibility == Visibility::Private
        || membership.is_some_and(|membership| membership.was_removed)
}
