use serde::Serialize;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{MembershipStatus, PhoneNumber, Santim, Timestamp};

#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub id: Uuid,
    pub group_id: Uuid,
    pub user_id: Uuid,
    /// The shares that an active member holds, or that a pending one asks for.
    pub shares: u32,
    /// An active member's larger share count that awaits the organizer's approval.
    #[schema(required)]
    pub requested_shares: Option<u32>,
    /// `removed` also covers a declined request, and `left` a withdrawn one.
    pub status: MembershipStatus,
    #[serde(skip)]
    pub was_removed: bool,
    pub accepted_terms_version: u32,
    pub joined_at: Timestamp,
}

impl Membership {
    pub fn is_current(&self) -> bool {
        matches!(
            self.status,
            MembershipStatus::Active | MembershipStatus::Pending
        )
    }

    /// A pending request holds no shares.
    pub fn get_held_share_count(&self) -> u32 {
        match self.status {
            MembershipStatus::Active => self.shares,
            _ => 0,
        }
    }
}

pub async fn find_membership(
    connection: &mut SqliteConnection,
    membership_id: Uuid,
) -> sqlx::Result<Option<Membership>> {
    sqlx::query_as!(
        Membership,
        r#"SELECT id, group_id, user_id, shares, requested_shares, status,
                  was_removed AS "was_removed: bool", accepted_terms_version, joined_at
           FROM memberships WHERE id = ?"#,
        membership_id
    )
    .fetch_optional(connection)
    .await
}

/// The user's memberships of `group_ids`, in any status.
pub async fn list_user_memberships(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_ids: &[Uuid],
) -> sqlx::Result<Vec<Membership>> {
    sqlx::query_as!(
        Membership,
        r#"SELECT memberships.id, group_id, user_id, shares, requested_shares, status,
                  was_removed AS "was_removed: bool", accepted_terms_version, joined_at
           FROM json_each(?) AS ids
           CROSS JOIN memberships ON group_id = unhex(ids.value, '-') AND user_id = ?"#,
        Json(group_ids),
        user_id
    )
    .fetch_all(connection)
    .await
}

/// In join order.
pub async fn list_active_memberships(
    connection: &mut SqliteConnection,
    group_id: Uuid,
) -> sqlx::Result<Vec<Membership>> {
    sqlx::query_as!(
        Membership,
        r#"SELECT id, group_id, user_id, shares, requested_shares, status,
                  was_removed AS "was_removed: bool", accepted_terms_version, joined_at
           FROM memberships WHERE group_id = ? AND status = 'active' ORDER BY joined_at, rowid"#,
        group_id
    )
    .fetch_all(connection)
    .await
}

/// The users with an active or pending membership.
pub async fn list_participant_ids(
    connection: &mut SqliteConnection,
    group_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM memberships WHERE group_id = ? AND status IN ('active', 'pending')",
        group_id
    )
    .fetch_all(connection)
    .await
}

pub struct UserEligibility {
    pub has_deletion_request: bool,
    /// Active and pending memberships of groups that are neither completed nor cancelled.
    pub unfinished_group_count: u32,
}

pub async fn get_user_eligibility(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<UserEligibility> {
    sqlx::query_as!(
        UserEligibility,
        r#"SELECT deletion_requested_at IS NOT NULL AS "has_deletion_request!: bool",
                  (SELECT count(*) FROM memberships JOIN groups ON groups.id = group_id
                   WHERE user_id = users.id AND memberships.status IN ('active', 'pending')
                     AND groups.status NOT IN ('completed', 'cancelled')
                  ) AS "unfinished_group_count!: u32"
           FROM users WHERE id = ?"#,
        user_id
    )
    .fetch_one(connection)
    .await
}

pub async fn save_membership(
    connection: &mut SqliteConnection,
    membership: &Membership,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO memberships (id, group_id, user_id, shares, requested_shares, status,
                                  was_removed, accepted_terms_version, joined_at)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
         ON CONFLICT (id) DO UPDATE
         SET shares = ?4, requested_shares = ?5, status = ?6, was_removed = ?7,
             accepted_terms_version = ?8, joined_at = ?9",
        membership.id,
        membership.group_id,
        membership.user_id,
        membership.shares,
        membership.requested_shares,
        membership.status,
        membership.was_removed,
        membership.accepted_terms_version,
        membership.joined_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Declines every request to join or to hold more shares, and returns the users who made them.
pub async fn decline_requests(
    connection: &mut SqliteConnection,
    group_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"UPDATE memberships
           SET status = iif(status = 'pending', 'removed', status), requested_shares = NULL
           WHERE group_id = ? AND (status = 'pending' OR requested_shares IS NOT NULL)
           RETURNING user_id AS "user_id!: Uuid""#,
        group_id
    )
    .fetch_all(connection)
    .await
}

pub type MemberSortKey = (MembershipStatus, Timestamp, i64);

pub struct MemberRow {
    pub row_id: i64,
    pub id: Uuid,
    pub user_id: Uuid,
    pub shares: u32,
    pub requested_shares: Option<u32>,
    pub status: MembershipStatus,
    pub was_removed: bool,
    pub accepted_terms_version: u32,
    pub joined_at: Timestamp,
    pub display_name: String,
    /// Null unless the member has chosen to show it.
    pub shared_phone: Option<PhoneNumber>,
}

/// Active members in join order, followed by pending ones if `includes_pending`.
pub async fn list_member_rows(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    includes_pending: bool,
    after: Option<MemberSortKey>,
    row_limit: u32,
) -> sqlx::Result<Vec<MemberRow>> {
    sqlx::query_as!(
        MemberRow,
        r#"SELECT memberships.rowid AS "row_id!: i64", memberships.id, user_id, shares,
                  requested_shares, status, was_removed AS "was_removed: bool",
                  accepted_terms_version, joined_at, display_name,
                  iif(show_phone, phone, NULL) AS "shared_phone?: PhoneNumber"
           FROM memberships JOIN users ON users.id = user_id
           WHERE group_id = ?1 AND (status = 'active' OR (?2 AND status = 'pending'))
             AND (?3 IS NULL OR (status, joined_at, memberships.rowid) > (?3, ?4, ?5))
           ORDER BY status, joined_at, memberships.rowid LIMIT ?6"#,
        group_id,
        includes_pending,
        after.map(|key| key.0),
        after.map(|key| key.1),
        after.map(|key| key.2),
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub struct ShareSummary {
    pub user_id: Uuid,
    pub share_index: u32,
    pub won_round_number: Option<u32>,
    pub overdue_amount: Santim,
}

/// Each share of a started group, in order.
pub async fn list_share_summaries(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Vec<ShareSummary>> {
    sqlx::query_as!(
        ShareSummary,
        r#"SELECT user_id, share_index,
                  (SELECT number FROM rounds WHERE id = won_round_id) AS "won_round_number?: u32",
                  (SELECT coalesce(sum(amount - paid_amount), 0)
                   FROM rounds CROSS JOIN dues
                       ON dues.user_id = shares.user_id AND dues.due_date = rounds.due_date
                      AND dues.group_id = shares.group_id AND dues.share_index = shares.share_index
                   WHERE rounds.group_id = shares.group_id AND overdue_at <= ?2
                     -- True of every overdue round, in any timezone. It spares the later look-ups.
                     AND rounds.due_date <= date(?2 / 1000, 'unixepoch')
                  ) AS "overdue_amount!: Santim"
           FROM shares WHERE group_id = ?1 ORDER BY share_index"#,
        group_id,
        now
    )
    .fetch_all(connection)
    .await
}
