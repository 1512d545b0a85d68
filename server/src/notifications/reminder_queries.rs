use std::collections::HashMap;

use chrono::NaiveDate;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::domain::reminder::{ReminderProgress, UnpaidRound};
use crate::domain::{ReminderLead, Santim, Timestamp};

pub struct ReminderState {
    pub user_id: Uuid,
    pub lead: ReminderLead,
    pub check_at: Option<Timestamp>,
    pub progress: ReminderProgress,
    /// The member's balances up to the requested date.
    pub unpaid_rounds: Vec<UnpaidRound>,
    pub has_later_dues: bool,
}

pub async fn list_user_ids_to_check(
    connection: &mut SqliteConnection,
    now: Timestamp,
    limit: u32,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM reminder_states WHERE check_at <= ? ORDER BY check_at LIMIT ?",
        now,
        limit
    )
    .fetch_all(connection)
    .await
}

/// Omits a user who has never been in a started group. An erased account's lead is `off`.
pub async fn list_reminder_states(
    connection: &mut SqliteConnection,
    user_ids: &[Uuid],
    last_date: NaiveDate,
) -> sqlx::Result<Vec<ReminderState>> {
    let mut rounds_by_user = list_unpaid_rounds(connection, user_ids, last_date).await?;
    let rows = sqlx::query!(
        r#"SELECT user_id, iif(phone IS NULL, 'off', reminder_lead) AS "lead!: ReminderLead",
                  check_at, last_due_date, last_overdue_at,
                  EXISTS (SELECT 1 FROM dues WHERE dues.user_id = users.id AND due_date > ?)
                      AS "has_later_dues!: bool"
           FROM reminder_states JOIN users ON users.id = user_id
           WHERE user_id IN (SELECT unhex(value, '-') FROM json_each(?))"#,
        last_date,
        Json(user_ids)
    )
    .fetch_all(connection)
    .await?;
    let states = rows.into_iter().map(|row| ReminderState {
        user_id: row.user_id,
        lead: row.lead,
        check_at: row.check_at,
        progress: ReminderProgress {
            last_due_date: row.last_due_date,
            last_overdue_at: row.last_overdue_at,
        },
        unpaid_rounds: rounds_by_user.remove(&row.user_id).unwrap_or_default(),
        has_later_dues: row.has_later_dues,
    });
    Ok(states.collect())
}

async fn list_unpaid_rounds(
    connection: &mut SqliteConnection,
    user_ids: &[Uuid],
    last_date: NaiveDate,
) -> sqlx::Result<HashMap<Uuid, Vec<UnpaidRound>>> {
    let rows = sqlx::query!(
        r#"SELECT user_id AS "user_id!", dues.group_id AS "group_id!", timezone AS "timezone!",
                  dues.due_date AS "due_date!", draw_at AS "draw_at!", overdue_at AS "overdue_at!",
                  sum(amount - paid_amount) AS "balance!: Santim"
           FROM dues
           CROSS JOIN rounds ON rounds.group_id = dues.group_id AND number = round_number
           CROSS JOIN groups ON groups.id = dues.group_id
           WHERE user_id IN (SELECT unhex(value, '-') FROM json_each(?))
             AND dues.due_date <= ? AND paid_amount < amount
           GROUP BY user_id, dues.due_date, dues.group_id"#,
        Json(user_ids),
        last_date
    )
    .fetch_all(connection)
    .await?;

    let mut rounds_by_user: HashMap<Uuid, Vec<UnpaidRound>> = HashMap::new();
    for row in rows {
        rounds_by_user
            .entry(row.user_id)
            .or_default()
            .push(UnpaidRound {
                group_id: row.group_id,
                timezone: row.timezone,
                due_date: row.due_date,
                draw_at: row.draw_at,
                overdue_at: row.overdue_at,
                balance: row.balance,
            });
    }
    Ok(rounds_by_user)
}

pub async fn update_reminder_states(
    connection: &mut SqliteConnection,
    states: &[ReminderState],
) -> sqlx::Result<()> {
    let rows: Vec<_> = states
        .iter()
        .map(|state| {
            (
                state.user_id,
                state.check_at.map(Timestamp::to_unix_milliseconds),
                state.progress.last_due_date,
                state
                    .progress
                    .last_overdue_at
                    .map(Timestamp::to_unix_milliseconds),
            )
        })
        .collect();
    sqlx::query!(
        "UPDATE reminder_states
         SET check_at = value ->> 1, last_due_date = value ->> 2, last_overdue_at = value ->> 3
         FROM json_each(?) WHERE user_id = unhex(value ->> 0, '-')",
        Json(rows)
    )
    .execute(connection)
    .await?;
    Ok(())
}
