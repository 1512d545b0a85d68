//! The statements of the draw and announcement jobs.

use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use uuid::Uuid;

use crate::domain::{Santim, Timestamp};

/// Identifies a round, and orders the rounds of all groups by time.
#[derive(Debug, Clone, Copy)]
pub struct RoundKey {
    pub draw_at: Timestamp,
    pub group_id: Uuid,
    pub number: u32,
}

impl RoundKey {
    /// Sorts before every round.
    pub const MIN: Self = Self {
        draw_at: Timestamp::from_unix_milliseconds(i64::MIN),
        group_id: Uuid::nil(),
        number: 0,
    };
}

pub async fn list_rounds_awaiting_draw(
    executor: impl SqliteExecutor<'_>,
    now: Timestamp,
    cursor: RoundKey,
    limit: u32,
) -> sqlx::Result<Vec<RoundKey>> {
    sqlx::query_as!(
        RoundKey,
        r#"SELECT draw_at, group_id, number AS "number!" FROM rounds
         WHERE winner_share_id IS NULL AND (draw_at, group_id, number) > (?, ?, ?) AND draw_at <= ?
         ORDER BY draw_at, group_id, number LIMIT ?"#,
        cursor.draw_at,
        cursor.group_id,
        cursor.number,
        now,
        limit
    )
    .fetch_all(executor)
    .await
}

pub struct DrawableRound {
    pub id: Uuid,
    pub seed: String,
    pub pot_amount: Santim,
    pub group_name: String,
    pub eligible_share_indexes: Json<Vec<u32>>,
    pub next_round_id: Option<Uuid>,
    pub next_draw_at: Option<Timestamp>,
}

/// Returns `None` if the round is already drawn, or if the round before it is not.
pub async fn find_drawable_round(
    connection: &mut SqliteConnection,
    key: RoundKey,
) -> sqlx::Result<Option<DrawableRound>> {
    sqlx::query_as!(
        DrawableRound,
        r#"SELECT rounds.id, rounds.seed, rounds.pot_amount, name AS group_name,
                  (SELECT json_group_array(share_index ORDER BY share_index) FROM shares
                   WHERE shares.group_id = ?1 AND won_round_id IS NULL)
                      AS "eligible_share_indexes!: Json<Vec<u32>>",
                  next.id AS "next_round_id?", next.draw_at AS "next_draw_at?"
           FROM rounds
           JOIN groups ON groups.id = rounds.group_id
           LEFT JOIN rounds AS previous ON previous.group_id = ?1 AND previous.number = ?2 - 1
           LEFT JOIN rounds AS next ON next.group_id = ?1 AND next.number = ?2 + 1
           WHERE rounds.group_id = ?1 AND rounds.number = ?2 AND rounds.winner_share_id IS NULL
             AND (?2 = 1 OR previous.winner_share_id IS NOT NULL)"#,
        key.group_id,
        key.number
    )
    .fetch_optional(connection)
    .await
}

pub struct Winner {
    pub share_id: Uuid,
    pub user_id: Uuid,
}

pub async fn record_winner(
    connection: &mut SqliteConnection,
    key: RoundKey,
    round_id: Uuid,
    share_index: u32,
) -> sqlx::Result<Winner> {
    let winner = sqlx::query_as!(
        Winner,
        r#"UPDATE shares SET won_round_id = ? WHERE group_id = ? AND share_index = ?
           RETURNING id AS "share_id!: Uuid", user_id AS "user_id!: Uuid""#,
        round_id,
        key.group_id,
        share_index
    )
    .fetch_one(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE rounds SET winner_share_id = ?, is_announcement_pending = TRUE
         WHERE group_id = ? AND number = ?",
        winner.share_id,
        key.group_id,
        key.number
    )
    .execute(connection)
    .await?;
    Ok(winner)
}

pub async fn complete_group(connection: &mut SqliteConnection, group_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE groups SET status = 'completed' WHERE id = ?",
        group_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_rounds_awaiting_announcement(
    executor: impl SqliteExecutor<'_>,
    cursor: RoundKey,
    limit: u32,
) -> sqlx::Result<Vec<RoundKey>> {
    sqlx::query_as!(
        RoundKey,
        r#"SELECT draw_at, group_id, number AS "number!" FROM rounds
         WHERE is_announcement_pending AND (draw_at, group_id, number) > (?, ?, ?)
         ORDER BY draw_at, group_id, number LIMIT ?"#,
        cursor.draw_at,
        cursor.group_id,
        cursor.number,
        limit
    )
    .fetch_all(executor)
    .await
}

pub struct Announcement {
    pub round_id: Uuid,
    pub group_name: String,
    pub round_count: u32,
    pub winner_user_id: Uuid,
    pub winner_share_index: u32,
    /// Without erased accounts.
    pub member_ids: Json<Vec<Uuid>>,
}

/// Clears the round's pending announcement and returns it, or `None` if there is none.
pub async fn take_announcement(
    connection: &mut SqliteConnection,
    key: RoundKey,
) -> sqlx::Result<Option<Announcement>> {
    let update = sqlx::query!(
        "UPDATE rounds SET is_announcement_pending = FALSE
         WHERE group_id = ? AND number = ? AND is_announcement_pending",
        key.group_id,
        key.number
    )
    .execute(&mut *connection)
    .await?;
    if update.rows_affected() == 0 {
        return Ok(None);
    }
    sqlx::query_as!(
        Announcement,
        r#"SELECT rounds.id AS round_id, name AS group_name, total_shares AS round_count,
                  winner.user_id AS winner_user_id, winner.share_index AS "winner_share_index!",
                  (SELECT json_group_array(DISTINCT hex(users.id))
                   FROM shares JOIN users ON users.id = shares.user_id
                   WHERE shares.group_id = ?1 AND phone IS NOT NULL)
                      AS "member_ids!: Json<Vec<Uuid>>"
           FROM rounds
           JOIN groups ON groups.id = rounds.group_id
           JOIN shares AS winner ON winner.id = winner_share_id
           WHERE rounds.group_id = ?1 AND number = ?2"#,
        key.group_id,
        key.number
    )
    .fetch_optional(connection)
    .await
}
