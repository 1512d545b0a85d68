//! Which groups each list holds, and the progress of the user's started groups.

use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::domain::search::fold_search_text;
use crate::domain::{Cycle, Santim, Timestamp};

/// A group's position in a list that is ordered by `rank`, then by id.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub struct GroupSortKey {
    pub rank: i64,
    pub id: Uuid,
}

/// The user's groups and requests: running groups first and ended ones last, newest first within
/// each status.
pub async fn list_user_group_keys(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    after: Option<GroupSortKey>,
    row_limit: u32,
) -> sqlx::Result<Vec<GroupSortKey>> {
    sqlx::query_as!(
        GroupSortKey,
        r#"SELECT rank AS "rank!: i64", id AS "id!: Uuid"
           FROM (SELECT groups.id,
                        CASE groups.status WHEN 'active' THEN 5 WHEN 'open' THEN 4
                            WHEN 'pendingReview' THEN 3 WHEN 'draft' THEN 2
                            WHEN 'completed' THEN 1 ELSE 0 END AS rank
                 FROM memberships JOIN groups ON groups.id = group_id
                 WHERE user_id = ?1 AND memberships.status IN ('active', 'pending'))
           WHERE ?2 IS NULL OR (rank, id) < (?2, ?3)
           ORDER BY rank DESC, id DESC LIMIT ?4"#,
        user_id,
        after.map(|key| key.rank),
        after.map(|key| key.id),
        row_limit
    )
    .fetch_all(connection)
    .await
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DiscoverFilter {
    /// Any part of the name. Case and Amharic homophones are ignored.
    pub query: Option<String>,
    #[param(inline)]
    pub cycle: Option<Cycle>,
    /// The lowest `shareAmount`, in santim.
    #[param(value_type = Option<i64>)]
    pub min_amount: Option<Santim>,
    /// The highest `shareAmount`, in santim.
    #[param(value_type = Option<i64>)]
    pub max_amount: Option<Santim>,
    pub min_available_share_count: Option<u32>,
}

/// Open, verified groups, newest first.
pub async fn list_discoverable_group_ids(
    connection: &mut SqliteConnection,
    filter: &DiscoverFilter,
    after_id: Option<Uuid>,
    row_limit: u32,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM groups INDEXED BY discoverable_groups
         WHERE status = 'open' AND verified AND id < ?1
           AND (?2 IS NULL OR instr(search_name, ?2))
           AND (?3 IS NULL OR cycle = ?3)
           AND (?4 IS NULL OR share_amount >= ?4)
           AND (?5 IS NULL OR share_amount <= ?5)
           AND (?6 IS NULL OR total_shares - ?6 >= (SELECT sum(shares) FROM memberships
                                                    WHERE group_id = groups.id AND status = 'active'))
         ORDER BY id DESC LIMIT ?7",
        after_id.unwrap_or(Uuid::max()),
        filter.query.as_deref().map(fold_search_text),
        filter.cycle,
        filter.min_amount,
        filter.max_amount,
        filter.min_available_share_count,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub struct ReviewQueueEntry {
    pub id: Uuid,
    pub submitted_at: Timestamp,
    pub organizer_created_at: Timestamp,
    pub organizer_completed_group_count: u32,
}

/// Groups that await review, the longest waiting first.
pub async fn list_review_queue(
    connection: &mut SqliteConnection,
    after: Option<(Timestamp, Uuid)>,
    row_limit: u32,
) -> sqlx::Result<Vec<ReviewQueueEntry>> {
    let (after_submitted_at, after_id) =
        after.unwrap_or((Timestamp::from_unix_milliseconds(0), Uuid::nil()));
    sqlx::query_as!(
        ReviewQueueEntry,
        r#"SELECT groups.id, submitted_at AS "submitted_at!: Timestamp",
                  users.created_at AS organizer_created_at,
                  (SELECT count(*) FROM memberships JOIN groups AS joined ON joined.id = group_id
                   WHERE user_id = users.id AND memberships.status = 'active'
                     AND joined.status = 'completed') AS "organizer_completed_group_count!: u32"
           FROM groups JOIN users ON users.id = organizer_id
           WHERE status = 'pendingReview' AND (submitted_at, groups.id) > (?, ?)
           ORDER BY submitted_at, groups.id LIMIT ?"#,
        after_submitted_at,
        after_id,
        row_limit
    )
    .fetch_all(connection)
    .await
}

#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupNextDraw {
    #[serde(skip)]
    pub group_id: Uuid,
    pub round_id: Uuid,
    pub round_number: u32,
    pub draw_at: Timestamp,
}

/// The first undrawn round of each of `group_ids` that has one.
pub async fn list_next_draws(
    connection: &mut SqliteConnection,
    group_ids: &[Uuid],
) -> sqlx::Result<Vec<GroupNextDraw>> {
    // The unary plus keeps the planner off the platform-wide index of undrawn rounds.
    sqlx::query_as!(
        GroupNextDraw,
        r#"SELECT group_id, rounds.id AS round_id, number AS "round_number!", draw_at
           FROM json_each(?) AS ids
           CROSS JOIN rounds ON group_id = unhex(ids.value, '-')
               AND number = (SELECT number FROM rounds
                             WHERE group_id = unhex(ids.value, '-') AND +winner_share_id IS NULL
                             ORDER BY number LIMIT 1)"#,
        Json(group_ids)
    )
    .fetch_all(connection)
    .await
}
