use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use uuid::Uuid;

use crate::domain::idempotency::{RecordedRequest, RequestFingerprint};
use crate::domain::search::fold_search_text;
use crate::domain::terms::GroupTerms;
use crate::domain::{GroupStatus, JoinCode, Timestamp};

/// The columns of a group that change over its lifetime.
#[derive(Debug, Clone)]
pub struct GroupState {
    pub terms: GroupTerms,
    pub terms_version: u32,
    pub status: GroupStatus,
    pub verified: bool,
    pub join_code: Option<JoinCode>,
    pub reject_reason: Option<String>,
    pub submitted_at: Option<Timestamp>,
}

/// A group with the totals of its memberships.
#[derive(Debug)]
pub struct GroupRecord {
    pub id: Uuid,
    pub organizer_id: Uuid,
    pub organizer_name: String,
    pub created_at: Timestamp,
    pub state: GroupState,
    pub filled_share_count: u32,
    pub member_count: u32,
    /// Active members who have not accepted the current terms.
    pub unconfirmed_member_count: u32,
    pub pending_request_count: u32,
}

impl GroupRecord {
    pub fn get_available_share_count(&self) -> u32 {
        self.state.terms.total_shares - self.filled_share_count
    }

    pub fn has_started(&self) -> bool {
        matches!(
            self.state.status,
            GroupStatus::Active | GroupStatus::Completed
        )
    }
}

/// Returns the groups in the order of `group_ids`.
pub async fn list_groups(
    connection: &mut SqliteConnection,
    group_ids: &[Uuid],
) -> sqlx::Result<Vec<GroupRecord>> {
    sqlx::query!(
        r#"SELECT groups.id, organizer_id, users.display_name, groups.created_at, name, description,
                  cycle, share_amount, total_shares, max_shares_per_member, visibility, start_date,
                  draw_time, timezone, terms_version, groups.status, verified, reject_reason,
                  join_code AS "join_code: JoinCode", submitted_at AS "submitted_at: Timestamp",
                  sum(shares) AS "filled_share_count!: u32", count(*) AS "member_count!: u32",
                  sum(accepted_terms_version < terms_version) AS "unconfirmed_member_count!: u32",
                  (SELECT count(*) FROM memberships AS requests
                   WHERE requests.group_id = groups.id
                     AND (requests.status = 'pending' OR requests.requested_shares IS NOT NULL)
                  ) AS "pending_request_count!: u32"
           FROM json_each(?) AS ids
           CROSS JOIN groups ON groups.id = unhex(ids.value, '-')
           CROSS JOIN users ON users.id = organizer_id
           CROSS JOIN memberships ON memberships.group_id = groups.id AND memberships.status = 'active'
           GROUP BY ids.key ORDER BY ids.key"#,
        Json(group_ids)
    )
    .map(|row| GroupRecord {
        id: row.id,
        organizer_id: row.organizer_id,
        organizer_name: row.display_name,
        created_at: row.created_at,
        state: GroupState {
            terms: GroupTerms {
                name: row.name,
                description: row.description,
                cycle: row.cycle,
                share_amount: row.share_amount,
                total_shares: row.total_shares,
                max_shares_per_member: row.max_shares_per_member,
                visibility: row.visibility,
                start_date: row.start_date,
                draw_time: row.draw_time,
                timezone: row.timezone,
            },
            terms_version: row.terms_version,
            status: row.status,
            verified: row.verified,
            join_code: row.join_code,
            reject_reason: row.reject_reason,
            submitted_at: row.submitted_at,
        },
        filled_share_count: row.filled_share_count,
        member_count: row.member_count,
        unconfirmed_member_count: row.unconfirmed_member_count,
        pending_request_count: row.pending_request_count,
    })
    .fetch_all(connection)
    .await
}

pub struct GroupRelation {
    pub is_organizer: bool,
    pub is_member: bool,
    pub is_visitor: bool,
}

pub async fn find_group_relation(
    executor: impl SqliteExecutor<'_>,
    group_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<GroupRelation>> {
    sqlx::query_as!(
        GroupRelation,
        r#"SELECT organizer_id = users.id AS "is_organizer!: bool",
                  memberships.status IS 'active' AS "is_member!: bool",
                  memberships.status IS 'pending' OR users.role = 'reviewer'
                      OR (groups.status = 'open' AND verified) AS "is_visitor!: bool"
           FROM groups
           JOIN users ON users.id = ?
           LEFT JOIN memberships ON memberships.group_id = groups.id AND user_id = users.id
           WHERE groups.id = ?"#,
        user_id,
        group_id
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_group_id_by_join_code(
    connection: &mut SqliteConnection,
    join_code: &JoinCode,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM groups WHERE join_code = ?", join_code)
        .fetch_optional(connection)
        .await
}

pub async fn find_request_by_key(
    executor: impl SqliteExecutor<'_>,
    organizer_id: Uuid,
    idempotency_key: &str,
) -> sqlx::Result<Option<RecordedRequest>> {
    sqlx::query_as!(
        RecordedRequest,
        r#"SELECT id AS resource_id, request_hash AS "request_hash!" FROM groups
           WHERE organizer_id = ? AND idempotency_key = ?"#,
        organizer_id,
        idempotency_key
    )
    .fetch_optional(executor)
    .await
}

/// Returns false if the organizer already has a group with the key of `fingerprint`.
pub async fn insert_group(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    organizer_id: Uuid,
    state: &GroupState,
    fingerprint: Option<&RequestFingerprint>,
    now: Timestamp,
) -> sqlx::Result<bool> {
    let terms = &state.terms;
    let result = sqlx::query!(
        "INSERT INTO groups
             (id, organizer_id, created_at, name, search_name, description, cycle, share_amount,
              total_shares, max_shares_per_member, visibility, start_date, draw_time, timezone,
              terms_version, status, join_code, submitted_at, idempotency_key, request_hash)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (organizer_id, idempotency_key) WHERE idempotency_key IS NOT NULL DO NOTHING",
        group_id,
        organizer_id,
        now,
        terms.name,
        fold_search_text(&terms.name),
        terms.description,
        terms.cycle,
        terms.share_amount,
        terms.total_shares,
        terms.max_shares_per_member,
        terms.visibility,
        terms.start_date,
        terms.draw_time,
        terms.timezone,
        state.terms_version,
        state.status,
        state.join_code,
        state.submitted_at,
        fingerprint.map(|fingerprint| &fingerprint.idempotency_key),
        fingerprint.map(|fingerprint| &fingerprint.request_hash)
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_group(
    connection: &mut SqliteConnection,
    group: &GroupRecord,
) -> sqlx::Result<()> {
    let (state, terms) = (&group.state, &group.state.terms);
    sqlx::query!(
        "UPDATE groups
         SET name = ?, search_name = ?, description = ?, cycle = ?, share_amount = ?,
             total_shares = ?, max_shares_per_member = ?, visibility = ?, start_date = ?,
             draw_time = ?, timezone = ?, terms_version = ?, status = ?, verified = ?,
             join_code = ?, reject_reason = ?, submitted_at = ?
         WHERE id = ?",
        terms.name,
        fold_search_text(&terms.name),
        terms.description,
        terms.cycle,
        terms.share_amount,
        terms.total_shares,
        terms.max_shares_per_member,
        terms.visibility,
        terms.start_date,
        terms.draw_time,
        terms.timezone,
        state.terms_version,
        state.status,
        state.verified,
        state.join_code,
        state.reject_reason,
        state.submitted_at,
        group.id
    )
    .execute(connection)
    .await?;
    Ok(())
}
