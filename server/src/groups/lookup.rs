//! Finding groups: by id, by join code, the user's own, and in Discover.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::get_group_role;
use super::list_queries::{self, DiscoverFilter};
use super::queries;
use super::views::{Group, load_groups};
use crate::domain::schedule::ScheduledRound;
use crate::domain::{JoinCode, Timestamp};
use crate::errors::{ApiError, GroupError, RequestError, Result};
use crate::http::{Page, PageQuery};
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupDetail {
    #[serde(flatten)]
    pub group: Group,
    /// The dates of every round, before the start too.
    pub schedule: Vec<ScheduledRound>,
    pub server_time: Timestamp,
}

pub async fn get_group_detail(
    state: &AppState,
    user_id: Uuid,
    group_id: Uuid,
) -> Result<GroupDetail> {
    let mut snapshot = state.database.readers.begin().await?;
    get_group_role(&mut *snapshot, group_id, user_id).await?;
    load_group_detail(state, &mut snapshot, user_id, group_id).await
}

/// Like [`get_group_detail`], but also admits the holder of the group's join code.
pub async fn get_invited_group_detail(
    state: &AppState,
    user_id: Uuid,
    group_id: Uuid,
    join_code: &str,
) -> Result<GroupDetail> {
    match get_group_by_join_code(state, user_id, join_code).await {
        Ok(detail) if detail.group.id == group_id => Ok(detail),
        Ok(_) | Err(ApiError::Group(GroupError::JoinCodeNotFound)) => {
            get_group_detail(state, user_id, group_id).await
        }
        Err(error) => Err(error),
    }
}

pub async fn get_group_by_join_code(
    state: &AppState,
    user_id: Uuid,
    input: &str,
) -> Result<GroupDetail> {
    let join_code = JoinCode::parse(input).ok_or(GroupError::JoinCodeNotFound)?;
    let mut snapshot = state.database.readers.begin().await?;
    let group_id = queries::find_group_id_by_join_code(&mut snapshot, &join_code)
        .await?
        .ok_or(GroupError::JoinCodeNotFound)?;
    load_group_detail(state, &mut snapshot, user_id, group_id).await
}

pub async fn list_user_groups(
    state: &AppState,
    user_id: Uuid,
    page_query: &PageQuery,
) -> Result<Page<Group>> {
    let (after, row_limit) = (page_query.decode_cursor()?, page_query.get_row_limit()?);
    let mut snapshot = state.database.readers.begin().await?;
    let keys = list_queries::list_user_group_keys(&mut snapshot, user_id, after, row_limit).await?;
    let ids = page_query
        .build_page(keys, |key| *key)
        .map_items(|key| key.id);
    load_group_page(state, &mut snapshot, user_id, ids).await
}

pub async fn discover_groups(
    state: &AppState,
    user_id: Uuid,
    filter: &DiscoverFilter,
    page_query: &PageQuery,
) -> Result<Page<Group>> {
    let (after_id, row_limit) = (page_query.decode_cursor()?, page_query.get_row_limit()?);
    let mut snapshot = state.database.readers.begin().await?;
    let ids = list_queries::list_discoverable_group_ids(&mut snapshot, filter, after_id, row_limit)
        .await?;
    let ids = page_query.build_page(ids, |id| *id);
    load_group_page(state, &mut snapshot, user_id, ids).await
}

async fn load_group_page(
    state: &AppState,
    connection: &mut SqliteConnection,
    user_id: Uuid,
    ids: Page<Uuid>,
) -> Result<Page<Group>> {
    Ok(Page {
        items: load_groups(state, connection, user_id, &ids.items).await?,
        next_cursor: ids.next_cursor,
    })
}

async fn load_group_detail(
    state: &AppState,
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_id: Uuid,
) -> Result<GroupDetail> {
    let mut groups = load_groups(state, connection, user_id, &[group_id]).await?;
    let group = groups.pop().ok_or(RequestError::NotFound)?;
    let terms = &group.terms;
    Ok(GroupDetail {
        schedule: terms.get_schedule().compute_rounds(terms.total_shares),
        group,
        server_time: state.now(),
    })
}
