//! What members read about rounds. No statement here returns the seed of an undrawn round.

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{PayoutStatus, Santim, Timestamp, define_text_enum};

define_text_enum! { RoundStatus { Scheduled, Drawing, Drawn } }

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Round {
    pub id: Uuid,
    pub group_id: Uuid,
    pub number: u32,
    pub due_date: NaiveDate,
    pub draw_at: Timestamp,
    pub status: RoundStatus,
    /// SHA-256 of `seed`, in lowercase hexadecimal.
    pub seed_hash: String,
    /// Null until the round is drawn.
    #[schema(required)]
    pub seed: Option<String>,
    #[schema(required)]
    pub winner_share_id: Option<Uuid>,
    pub pot_amount: Santim,
    /// What payments and deductions have applied to the round's dues.
    pub collected_amount: Santim,
    /// How many shares have paid the round in full.
    pub paid_share_count: u32,
}

pub async fn list_rounds(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    after_number: u32,
    limit: u32,
    now: Timestamp,
) -> sqlx::Result<Vec<Round>> {
    // CROSS JOIN fixes the join order, in which a member's dues of a round are one key range.
    sqlx::query_as!(
        Round,
        r#"SELECT rounds.id AS "id!", rounds.group_id AS "group_id!", number AS "number!",
                  rounds.due_date AS "due_date!", draw_at AS "draw_at!",
                  CASE WHEN winner_share_id IS NOT NULL THEN 'drawn'
                       WHEN draw_at <= ?4 THEN 'drawing'
                       ELSE 'scheduled' END AS "status!: RoundStatus",
                  seed_hash AS "seed_hash!",
                  iif(winner_share_id IS NULL, NULL, seed) AS "seed?: String",
                  winner_share_id AS "winner_share_id?", pot_amount AS "pot_amount!",
                  sum(paid_amount) AS "collected_amount!: Santim",
                  sum(paid_amount = amount) AS "paid_share_count!: u32"
           FROM rounds
           CROSS JOIN memberships ON memberships.group_id = rounds.group_id
           CROSS JOIN dues ON dues.user_id = memberships.user_id
               AND dues.due_date = rounds.due_date AND dues.group_id = rounds.group_id
           WHERE rounds.group_id = ?1 AND number > ?2
           GROUP BY number ORDER BY number LIMIT ?3"#,
        group_id,
        after_number,
        limit,
        now
    )
    .fetch_all(connection)
    .await
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Share {
    pub id: Uuid,
    /// From 1 to the group's `totalShares`.
    pub index: u32,
    pub membership_id: Uuid,
    pub user_id: Uuid,
    /// Empty for an erased account.
    pub display_name: String,
    #[schema(required)]
    pub won_round_id: Option<Uuid>,
    #[schema(required)]
    pub won_round_number: Option<u32>,
}

/// Ordered by index.
pub async fn list_shares(
    connection: &mut SqliteConnection,
    group_id: Uuid,
) -> sqlx::Result<Vec<Share>> {
    sqlx::query_as!(
        Share,
        r#"SELECT shares.id, share_index AS "index", membership_id, user_id, display_name,
                  won_round_id AS "won_round_id: Uuid", number AS "won_round_number?"
           FROM shares
           JOIN users ON users.id = user_id
           LEFT JOIN rounds ON rounds.id = won_round_id
           WHERE shares.group_id = ? ORDER BY share_index"#,
        group_id
    )
    .fetch_all(connection)
    .await
}

/// What each share has paid of the round that is due on `due_date`, ordered by share index.
pub async fn list_paid_amounts(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    due_date: NaiveDate,
) -> sqlx::Result<Vec<Santim>> {
    sqlx::query_scalar!(
        "SELECT paid_amount FROM shares
         CROSS JOIN dues ON dues.user_id = shares.user_id AND due_date = ?
             AND dues.group_id = shares.group_id AND dues.share_index = shares.share_index
         WHERE shares.group_id = ? ORDER BY shares.share_index",
        due_date,
        group_id
    )
    .fetch_all(connection)
    .await
}

pub struct RoundContext {
    pub group_id: Uuid,
    pub number: u32,
    pub group_name: String,
    pub share_amount: Santim,
}

pub async fn find_round_context(
    connection: &mut SqliteConnection,
    round_id: Uuid,
) -> sqlx::Result<Option<RoundContext>> {
    sqlx::query_as!(
        RoundContext,
        r#"SELECT group_id, number AS "number!", name AS group_name, share_amount
         FROM rounds JOIN groups ON groups.id = group_id WHERE rounds.id = ?"#,
        round_id
    )
    .fetch_optional(connection)
    .await
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoundPayout {
    pub id: Uuid,
    /// Net of deductions.
    pub amount: Santim,
    pub deduction_amount: Santim,
    pub status: PayoutStatus,
}

pub async fn find_own_payout(
    connection: &mut SqliteConnection,
    round_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<RoundPayout>> {
    sqlx::query_as!(
        RoundPayout,
        r#"SELECT payouts.id, amount, pot_amount - amount AS "deduction_amount!: Santim", status
           FROM payouts JOIN rounds ON rounds.id = round_id
           WHERE round_id = ? AND user_id = ?"#,
        round_id,
        user_id
    )
    .fetch_optional(connection)
    .await
}

pub struct NextDraw {
    pub round_id: Uuid,
    pub draw_at: Timestamp,
}

pub async fn find_next_draw(
    executor: impl SqliteExecutor<'_>,
    group_id: Uuid,
) -> sqlx::Result<Option<NextDraw>> {
    sqlx::query_as!(
        NextDraw,
        "SELECT id AS round_id, draw_at FROM rounds
         WHERE group_id = ? AND winner_share_id IS NULL ORDER BY number LIMIT 1",
        group_id
    )
    .fetch_optional(executor)
    .await
}
