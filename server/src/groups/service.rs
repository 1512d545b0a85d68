//! Creating, submitting and cancelling a group, and its join code.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::require_organizer;
use super::events::notify_members;
use super::queries::{self, GroupRecord, GroupState};
use crate::domain::idempotency::{IdempotencyError, RequestFingerprint};
use crate::domain::notification::GroupEvent;
use crate::domain::terms::{GroupTerms, check_start_date};
use crate::domain::{
    Cycle, DrawTime, GroupStatus, JoinCode, MembershipStatus, Santim, Timezone, Visibility,
};
use crate::errors::{GroupError, Result};
use crate::memberships::queries::{Membership, decline_requests, save_membership};
use crate::memberships::rules::{check_can_take_membership, check_not_started};
use crate::state::{AppState, WriteContext};

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewGroup {
    #[schema(min_length = 3, max_length = 60)]
    pub name: String,
    #[serde(default)]
    #[schema(max_length = 500)]
    pub description: String,
    pub cycle: Cycle,
    pub share_amount: Santim,
    #[schema(minimum = 2, maximum = 100)]
    pub total_shares: u32,
    #[schema(minimum = 1, maximum = 100)]
    pub max_shares_per_member: u32,
    pub visibility: Visibility,
    pub start_date: NaiveDate,
    pub draw_time: DrawTime,
    #[serde(default)]
    pub timezone: Timezone,
    #[schema(minimum = 1, maximum = 100)]
    pub organizer_share_count: u32,
    /// Saves the group without opening or submitting it.
    #[serde(default)]
    pub is_draft: bool,
}

/// Returns the id of the new group, or on a replay of `idempotency_key` that of the first request.
pub async fn create_group(
    state: &AppState,
    organizer_id: Uuid,
    idempotency_key: Option<&str>,
    group: NewGroup,
) -> Result<Uuid> {
    let fingerprint = idempotency_key.map(|key| RequestFingerprint::new(key, &group));
    let outcome = record_group(state, organizer_id, fingerprint.clone(), group).await;
    match (outcome, fingerprint) {
        // A replay can be refused before its key is: the start date may have passed, or the first
        // request may have reached the organizer's group limit.
        (Err(error), Some(fingerprint)) => {
            let (readers, key) = (&state.database.readers, &fingerprint.idempotency_key);
            let recorded = queries::find_request_by_key(readers, organizer_id, key).await?;
            Ok(fingerprint.resolve_replay(recorded.ok_or(error)?)?)
        }
        (outcome, _) => outcome,
    }
}

async fn record_group(
    state: &AppState,
    organizer_id: Uuid,
    fingerprint: Option<RequestFingerprint>,
    group: NewGroup,
) -> Result<Uuid> {
    let mut context = state.create_write_context();
    let terms = GroupTerms {
        name: group.name,
        description: group.description,
        cycle: group.cycle,
        share_amount: group.share_amount,
        total_shares: group.total_shares,
        max_shares_per_member: group.max_shares_per_member,
        visibility: group.visibility,
        start_date: group.start_date,
        draw_time: group.draw_time,
        timezone: group.timezone,
    }
    .normalize_text()?;
    terms.check_limits()?;
    terms.check_share_count(group.organizer_share_count)?;
    check_start_date(&terms.get_schedule(), context.now)?;

    let group_id = context.generate_id();
    let mut group_state = GroupState {
        terms,
        terms_version: 1,
        status: GroupStatus::Draft,
        verified: false,
        join_code: None,
        reject_reason: None,
        submitted_at: None,
    };
    let membership = Membership {
        id: context.generate_id(),
        group_id,
        user_id: organizer_id,
        shares: group.organizer_share_count,
        requested_shares: None,
        status: MembershipStatus::Active,
        was_removed: false,
        accepted_terms_version: group_state.terms_version,
        joined_at: context.now,
    };
    state
        .database
        .run_write_transaction(async move |connection| {
            check_can_take_membership(connection, organizer_id).await?;
            if !group.is_draft {
                publish_group(connection, &mut context, &mut group_state).await?;
            }
            let is_inserted = queries::insert_group(
                connection,
                group_id,
                organizer_id,
                &group_state,
                fingerprint.as_ref(),
                context.now,
            )
            .await?;
            if !is_inserted {
                return Err(IdempotencyError::IdempotencyKeyReused.into());
            }
            save_membership(connection, &membership).await?;
            Ok(group_id)
        })
        .await
}

/// Opens a private draft, or sends a public one to review.
pub async fn submit_group(state: &AppState, user_id: Uuid, group_id: Uuid) -> Result<()> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let mut group = require_organizer(connection, group_id, user_id).await?;
            submit_draft(connection, &mut context, &mut group.state).await?;
            Ok(queries::update_group(connection, &group).await?)
        })
        .await
}

pub async fn cancel_group(state: &AppState, user_id: Uuid, group_id: Uuid) -> Result<()> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let mut group = require_organizer(connection, group_id, user_id).await?;
            check_not_started(&group)?;
            notify_members(connection, &mut context, &group, GroupEvent::Cancelled).await?;
            close_group(connection, &mut group, GroupStatus::Cancelled).await?;
            Ok(())
        })
        .await
}

/// Replaces the join code. Requests that were made with the old one stay pending.
pub async fn regenerate_join_code(state: &AppState, user_id: Uuid, group_id: Uuid) -> Result<()> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let mut group = require_organizer(connection, group_id, user_id).await?;
            if group.state.status != GroupStatus::Open {
                return Err(GroupError::GroupNotOpen.into());
            }
            if group.state.terms.visibility != Visibility::Private {
                return Err(GroupError::GroupNotPrivate.into());
            }
            group.state.join_code = Some(generate_join_code(connection, &mut context).await?);
            Ok(queries::update_group(connection, &group).await?)
        })
        .await
}

pub(super) async fn submit_draft(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &mut GroupState,
) -> Result<()> {
    if group.status != GroupStatus::Draft {
        return Err(GroupError::GroupNotDraft.into());
    }
    if group.terms.get_first_draw_at() <= context.now {
        return Err(GroupError::StartDatePassed.into());
    }
    publish_group(connection, context, group).await
}

/// Opens `group` with a join code if it is private, and puts it in the review queue if it is public.
pub(super) async fn publish_group(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &mut GroupState,
) -> Result<()> {
    group.verified = false;
    group.reject_reason = None;
    match group.terms.visibility {
        Visibility::Private => {
            group.status = GroupStatus::Open;
            group.join_code = Some(generate_join_code(connection, context).await?);
        }
        Visibility::Public => {
            group.status = GroupStatus::PendingReview;
            group.join_code = None;
            group.submitted_at = Some(context.now);
        }
    }
    Ok(())
}

/// Saves `group` with a `status` that takes no more members. Returns the users whose pending
/// requests this declined.
pub(super) async fn close_group(
    connection: &mut SqliteConnection,
    group: &mut GroupRecord,
    status: GroupStatus,
) -> Result<Vec<Uuid>> {
    group.state.status = status;
    group.state.join_code = None;
    queries::update_group(connection, group).await?;
    Ok(decline_requests(connection, group.id).await?)
}

async fn generate_join_code(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
) -> Result<JoinCode> {
    loop {
        let join_code = JoinCode::generate(&mut context.random);
        let group_id = queries::find_group_id_by_join_code(connection, &join_code).await?;
        if group_id.is_none() {
            return Ok(join_code);
        }
    }
}
