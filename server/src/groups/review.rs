//! The review of public groups.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::get_group;
use super::events::notify_organizer;
use super::list_queries;
use super::queries::{self, GroupRecord};
use super::views::{Group, load_groups};
use crate::audit_log::queries::{AuditSubject, insert_audit_entry};
use crate::domain::notification::GroupEvent;
use crate::domain::text::parse_paragraphs;
use crate::domain::{AuditAction, GroupStatus, Timestamp};
use crate::errors::{GroupError, Result};
use crate::http::{Page, PageQuery};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupInReview {
    #[serde(flatten)]
    pub group: Group,
    pub submitted_at: Timestamp,
    pub organizer_created_at: Timestamp,
    /// The groups that the organizer has been a member of until their last round.
    pub organizer_completed_group_count: u32,
}

pub async fn list_groups_in_review(
    state: &AppState,
    reviewer_id: Uuid,
    page_query: &PageQuery,
) -> Result<Page<GroupInReview>> {
    let (after, row_limit) = (page_query.decode_cursor()?, page_query.get_row_limit()?);
    let mut snapshot = state.database.readers.begin().await?;
    let entries = list_queries::list_review_queue(&mut snapshot, after, row_limit).await?;
    let group_ids: Vec<Uuid> = entries.iter().map(|entry| entry.id).collect();
    let groups = load_groups(state, &mut snapshot, reviewer_id, &group_ids).await?;
    let items = std::iter::zip(groups, entries).map(|(group, entry)| GroupInReview {
        group,
        submitted_at: entry.submitted_at,
        organizer_created_at: entry.organizer_created_at,
        organizer_completed_group_count: entry.organizer_completed_group_count,
    });
    Ok(page_query.build_page(items.collect(), |item| (item.submitted_at, item.group.id)))
}

/// Opens the group and marks it verified.
pub async fn approve_group(state: &AppState, reviewer_id: Uuid, group_id: Uuid) -> Result<()> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let mut group = get_reviewable_group(connection, reviewer_id, group_id).await?;
            group.state.status = GroupStatus::Open;
            group.state.verified = true;
            queries::update_group(connection, &group).await?;
            let (action, subject) = (AuditAction::GroupApproved, AuditSubject::Group(group_id));
            insert_audit_entry(connection, reviewer_id, action, subject, None, context.now).await?;
            Ok(notify_organizer(connection, &mut context, &group, GroupEvent::Approved).await?)
        })
        .await
}

/// Returns the group to its organizer as a draft.
pub async fn reject_group(
    state: &AppState,
    reviewer_id: Uuid,
    group_id: Uuid,
    reason: &str,
) -> Result<()> {
    let reason = parse_paragraphs("reason", reason, 1..=500)?;
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let mut group = get_reviewable_group(connection, reviewer_id, group_id).await?;
            group.state.status = GroupStatus::Draft;
            group.state.reject_reason = Some(reason);
            queries::update_group(connection, &group).await?;
            let (action, subject) = (AuditAction::GroupRejected, AuditSubject::Group(group_id));
            let reason = group.state.reject_reason.as_deref();
            insert_audit_entry(
                connection,
                reviewer_id,
                action,
                subject,
                reason,
                context.now,
            )
            .await?;
            Ok(notify_organizer(connection, &mut context, &group, GroupEvent::Rejected).await?)
        })
        .await
}

async fn get_reviewable_group(
    connection: &mut SqliteConnection,
    reviewer_id: Uuid,
    group_id: Uuid,
) -> Result<GroupRecord> {
    let group = get_group(connection, group_id).await?;
    if group.organizer_id == reviewer_id {
        return Err(GroupError::OwnGroupReview.into());
    }
    if group.state.status != GroupStatus::PendingReview {
        return Err(GroupError::GroupNotInReview.into());
    }
    Ok(group)
}
