//! Changing the terms of a draft or an open group.

use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::require_organizer;
use super::events::notify_members;
use super::queries::{self, GroupRecord};
use super::service::{publish_group, submit_draft};
use crate::domain::notification::GroupEvent;
use crate::domain::terms::{GroupTerms, check_start_date};
use crate::domain::{Cycle, DrawTime, GroupStatus, Santim, Timestamp, Timezone, Visibility};
use crate::errors::{GroupError, Result};
use crate::memberships::queries::{list_active_memberships, save_membership};
use crate::state::AppState;

/// An absent field keeps its value.
#[derive(Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupChanges {
    pub name: Option<String>,
    pub description: Option<String>,
    pub cycle: Option<Cycle>,
    pub share_amount: Option<Santim>,
    pub total_shares: Option<u32>,
    pub max_shares_per_member: Option<u32>,
    pub visibility: Option<Visibility>,
    pub start_date: Option<NaiveDate>,
    pub draw_time: Option<DrawTime>,
    pub timezone: Option<Timezone>,
    pub organizer_share_count: Option<u32>,
    /// `false` also submits a draft. An open group cannot become one.
    pub is_draft: Option<bool>,
}

pub async fn update_group(
    state: &AppState,
    user_id: Uuid,
    group_id: Uuid,
    changes: GroupChanges,
) -> Result<()> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let mut group = require_organizer(connection, group_id, user_id).await?;
            let is_open = match group.state.status {
                GroupStatus::Draft => false,
                GroupStatus::Open if changes.is_draft != Some(true) => true,
                GroupStatus::Open => return Err(GroupError::GroupNotDraft.into()),
                _ => return Err(GroupError::GroupNotEditable.into()),
            };

            let previous = group.state.terms.clone();
            let terms = apply_changes(&previous, &changes, context.now)?;
            let event = if terms.requires_acceptance(&previous) {
                group.state.terms_version += 1;
                Some(GroupEvent::TermsChanged)
            } else {
                (terms.get_first_draw_at() > previous.get_first_draw_at())
                    .then_some(GroupEvent::StartPostponed)
            };
            let must_republish =
                terms.visibility != previous.visibility || terms.requires_review(&previous);
            group.state.terms = terms;
            update_holdings(connection, &group, changes.organizer_share_count).await?;

            if is_open && must_republish {
                publish_group(connection, &mut context, &mut group.state).await?;
            } else if !is_open && changes.is_draft == Some(false) {
                submit_draft(connection, &mut context, &mut group.state).await?;
            }
            queries::update_group(connection, &group).await?;
            if let Some(event) = event {
                notify_members(connection, &mut context, &group, event).await?;
            }
            Ok(())
        })
        .await
}

fn apply_changes(terms: &GroupTerms, changes: &GroupChanges, now: Timestamp) -> Result<GroupTerms> {
    let changed = GroupTerms {
        name: changes.name.as_ref().unwrap_or(&terms.name).clone(),
        description: (changes.description.as_ref())
            .unwrap_or(&terms.description)
            .clone(),
        cycle: changes.cycle.unwrap_or(terms.cycle),
        share_amount: changes.share_amount.unwrap_or(terms.share_amount),
        total_shares: changes.total_shares.unwrap_or(terms.total_shares),
        max_shares_per_member: (changes.max_shares_per_member)
            .unwrap_or(terms.max_shares_per_member),
        visibility: changes.visibility.unwrap_or(terms.visibility),
        start_date: changes.start_date.unwrap_or(terms.start_date),
        draw_time: changes.draw_time.unwrap_or(terms.draw_time),
        timezone: changes.timezone.unwrap_or(terms.timezone),
    }
    .normalize_text()?;
    changed.check_limits()?;
    // A date that has passed does not block an edit that leaves the schedule alone.
    if changed.get_schedule() != terms.get_schedule() {
        check_start_date(&changed.get_schedule(), now)?;
    }
    Ok(changed)
}

/// Checks that the group's new terms fit the shares that are held, and records the organizer's
/// share count and acceptance of those terms.
async fn update_holdings(
    connection: &mut SqliteConnection,
    group: &GroupRecord,
    organizer_share_count: Option<u32>,
) -> Result<()> {
    let terms = &group.state.terms;
    let mut memberships = list_active_memberships(connection, group.id).await?;
    for membership in &mut memberships {
        if membership.user_id != group.organizer_id {
            continue;
        }
        if let Some(share_count) = organizer_share_count {
            terms.check_share_count(share_count)?;
            membership.shares = share_count;
        }
        membership.accepted_terms_version = group.state.terms_version;
        save_membership(connection, membership).await?;
    }

    let share_counts = memberships.iter().map(|membership| membership.shares);
    let held_share_count = share_counts.clone().sum();
    if terms.total_shares < held_share_count {
        let minimum = held_share_count;
        return Err(GroupError::TotalSharesBelowHeld { minimum }.into());
    }
    match share_counts.max() {
        Some(minimum) if terms.max_shares_per_member < minimum => {
            Err(GroupError::MaxSharesBelowHeld { minimum }.into())
        }
        _ => Ok(()),
    }
}
