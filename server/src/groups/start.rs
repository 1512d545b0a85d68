//! Starting a group, which fixes its shares, rounds, seeds and dues.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::require_organizer;
use super::events::{notify_members, notify_users};
use super::queries::GroupRecord;
use super::service::close_group;
use super::start_queries::{self, NewRound, NewShare};
use crate::domain::draw::{generate_seed, hash_seed};
use crate::domain::notification::GroupEvent;
use crate::domain::{GroupStatus, Timestamp};
use crate::errors::{GroupError, Result};
use crate::memberships::queries::{list_active_memberships, list_participant_ids};
use crate::memberships::rules::check_not_started;
use crate::realtime::events::SocketEvent;
use crate::state::{AppState, WriteContext};

/// A reason why the organizer cannot start the group now.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum StartBlocker {
    NotOpen,
    NotFull,
    TermsNotAccepted,
    StartDatePassed,
}

pub fn list_start_blockers(group: &GroupRecord, now: Timestamp) -> Vec<StartBlocker> {
    if group.state.status != GroupStatus::Open {
        return vec![StartBlocker::NotOpen];
    }
    let has_date_passed = group.state.terms.get_first_draw_at() <= now;
    [
        (group.get_available_share_count() > 0).then_some(StartBlocker::NotFull),
        (group.unconfirmed_member_count > 0).then_some(StartBlocker::TermsNotAccepted),
        has_date_passed.then_some(StartBlocker::StartDatePassed),
    ]
    .into_iter()
    .flatten()
    .collect()
}

pub async fn start_group(state: &AppState, user_id: Uuid, group_id: Uuid) -> Result<()> {
    let mut context = state.create_write_context();
    let member_ids = state
        .database
        .run_write_transaction(async move |connection| {
            let mut group = require_organizer(connection, group_id, user_id).await?;
            check_not_started(&group)?;
            check_can_start(&group, context.now)?;

            let declined_ids = close_group(connection, &mut group, GroupStatus::Active).await?;
            create_shares(connection, &mut context, &group).await?;
            create_rounds_and_dues(connection, &mut context, &group).await?;

            let event = GroupEvent::RequestDeclined;
            notify_users(connection, &mut context, &group, event, &declined_ids).await?;
            notify_members(connection, &mut context, &group, GroupEvent::Started).await?;
            Ok(list_participant_ids(connection, group_id).await?)
        })
        .await?;
    state
        .hub
        .publish_to_users(&member_ids, &SocketEvent::GroupStarted { group_id });
    Ok(())
}

fn check_can_start(group: &GroupRecord, now: Timestamp) -> Result<(), GroupError> {
    match list_start_blockers(group, now).first() {
        None => Ok(()),
        Some(StartBlocker::NotOpen) => Err(GroupError::GroupNotOpen),
        Some(StartBlocker::NotFull) => Err(GroupError::GroupNotFull {
            available_share_count: group.get_available_share_count(),
        }),
        Some(StartBlocker::TermsNotAccepted) => Err(GroupError::TermsNotAccepted {
            member_count: group.unconfirmed_member_count,
        }),
        Some(StartBlocker::StartDatePassed) => Err(GroupError::StartDatePassed),
    }
}

async fn create_shares(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &GroupRecord,
) -> sqlx::Result<()> {
    let memberships = list_active_memberships(connection, group.id).await?;
    let shares: Vec<NewShare> = memberships
        .iter()
        .flat_map(|membership| (0..membership.shares).map(move |_| membership))
        .map(|membership| NewShare {
            id: context.generate_id(),
            membership_id: membership.id,
            user_id: membership.user_id,
        })
        .collect();
    start_queries::insert_shares(connection, group.id, &shares).await
}

async fn create_rounds_and_dues(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    group: &GroupRecord,
) -> sqlx::Result<()> {
    let terms = &group.state.terms;
    let rounds: Vec<NewRound> = terms
        .get_schedule()
        .compute_rounds(terms.total_shares)
        .into_iter()
        .map(|round| {
            let seed = generate_seed(&mut context.random);
            NewRound {
                id: context.generate_id(),
                number: round.number,
                due_date: round.due_date,
                draw_at: round.draw_at.to_unix_milliseconds(),
                overdue_at: round.overdue_at.to_unix_milliseconds(),
                seed_hash: hash_seed(&seed),
                seed,
                due_ids: (0..terms.total_shares)
                    .map(|_| context.generate_id())
                    .collect(),
            }
        })
        .collect();
    start_queries::insert_rounds(connection, group.id, terms.get_pot_amount(), &rounds).await?;
    start_queries::insert_dues(connection, group.id, terms.share_amount, &rounds).await
}
