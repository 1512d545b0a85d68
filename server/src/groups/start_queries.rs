use chrono::NaiveDate;
use serde::Serialize;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::Santim;

#[derive(Serialize)]
pub struct NewShare {
    pub id: Uuid,
    pub membership_id: Uuid,
    pub user_id: Uuid,
}

/// Instants are Unix milliseconds, as they are stored.
#[derive(Serialize)]
pub struct NewRound {
    pub id: Uuid,
    pub number: u32,
    pub due_date: NaiveDate,
    pub draw_at: i64,
    pub overdue_at: i64,
    pub seed: String,
    pub seed_hash: String,
    /// One id for each share, in the order of the share indexes.
    pub due_ids: Vec<Uuid>,
}

/// Numbers `shares` from 1, in order.
pub async fn insert_shares(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    shares: &[NewShare],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO shares (group_id, share_index, id, membership_id, user_id)
         SELECT ?, key + 1, unhex(value ->> 'id', '-'), unhex(value ->> 'membership_id', '-'),
                unhex(value ->> 'user_id', '-')
         FROM json_each(?)",
        group_id,
        Json(shares)
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_rounds(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    pot_amount: Santim,
    rounds: &[NewRound],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO rounds (group_id, pot_amount, id, number, due_date, draw_at, seed, seed_hash)
         SELECT ?, ?, unhex(value ->> 'id', '-'), value ->> 'number', value ->> 'due_date',
                value ->> 'draw_at', value ->> 'seed', value ->> 'seed_hash'
         FROM json_each(?)",
        group_id,
        pot_amount,
        Json(rounds)
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Inserts one due for each share in each of `rounds`.
pub async fn insert_dues(
    connection: &mut SqliteConnection,
    group_id: Uuid,
    amount: Santim,
    rounds: &[NewRound],
) -> sqlx::Result<()> {
    // Materialized, so that a round's JSON is read once and not once for each of its dues.
    sqlx::query!(
        "WITH new_rounds AS MATERIALIZED (
             SELECT value ->> 'number' AS number, value ->> 'due_date' AS due_date,
                    value ->> 'overdue_at' AS overdue_at, value -> 'due_ids' AS due_ids
             FROM json_each(?3))
         INSERT INTO dues
             (user_id, due_date, group_id, share_index, id, round_number, amount, overdue_at)
         SELECT user_id, due_date, group_id, share_index, unhex(ids.value, '-'), number, ?2,
                overdue_at
         FROM new_rounds
         CROSS JOIN json_each(due_ids) AS ids
         CROSS JOIN shares ON group_id = ?1 AND share_index = ids.key + 1",
        group_id,
        amount,
        Json(rounds)
    )
    .execute(connection)
    .await?;
    Ok(())
}
