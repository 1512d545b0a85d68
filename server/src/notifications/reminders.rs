//! The reminder job, and the same reminders as a schedule for a phone that receives no push.

use chrono::{Days, NaiveDate, TimeDelta};
use sqlx::SqliteConnection;
use uuid::Uuid;

use super::queries::insert_individual_notifications;
use super::reminder_queries::{self, ReminderState};
use crate::domain::Timestamp;
use crate::domain::reminder::{Reminder, plan_reminders};
use crate::errors::Result;
use crate::state::{AppState, WriteContext};

const BATCH_SIZE: u32 = 100;
const MAX_CHECK_INTERVAL: TimeDelta = TimeDelta::days(1);
/// Covers every due whose reminder can fall within `MAX_CHECK_INTERVAL`, in any timezone.
const JOB_HORIZON: Days = Days::new(3);
const SCHEDULE_HORIZON: Days = Days::new(92);
/// iOS keeps at most 64 scheduled notifications.
const MAX_SCHEDULED_REMINDER_COUNT: usize = 60;

/// Sends the reminders whose time has come. It reads only the members whose `check_at` has passed.
pub async fn send_reminders(state: &AppState) -> Result<()> {
    loop {
        let mut context = state.create_write_context();
        let user_count = state
            .database
            .run_write_transaction(async move |connection| {
                send_reminder_batch(connection, &mut context).await
            })
            .await?;
        if user_count < BATCH_SIZE as usize {
            return Ok(());
        }
    }
}

/// Returns how many members it checked.
async fn send_reminder_batch(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
) -> Result<usize> {
    let now = context.now;
    let user_ids = reminder_queries::list_user_ids_to_check(connection, now, BATCH_SIZE).await?;
    let last_date = get_horizon_date(now, JOB_HORIZON);
    let mut states =
        reminder_queries::list_reminder_states(connection, &user_ids, last_date).await?;

    let mut due_reminders = Vec::new();
    for state in &mut states {
        let reminders = take_due_reminders(state, now).into_iter();
        due_reminders.extend(reminders.map(|reminder| (state.user_id, reminder.body)));
    }
    let notifications = due_reminders.iter().map(|(user_id, body)| (*user_id, body));
    insert_individual_notifications(connection, context, notifications).await?;
    reminder_queries::update_reminder_states(connection, &states).await?;
    Ok(user_ids.len())
}

/// Records the returned reminders in `state`, and sets its next `check_at`.
fn take_due_reminders(state: &mut ReminderState, now: Timestamp) -> Vec<Reminder> {
    let (due_reminders, later_reminders): (Vec<_>, Vec<_>) =
        plan_reminders(state.lead, &state.unpaid_rounds, state.progress, now)
            .into_iter()
            .partition(|reminder| reminder.remind_at <= now);
    for reminder in &due_reminders {
        state.progress.record_reminder(reminder);
    }
    let later_times = later_reminders.iter().map(|reminder| reminder.remind_at);
    let horizon_check_at = state.has_later_dues.then(|| now + MAX_CHECK_INTERVAL);
    state.check_at = later_times.chain(horizon_check_at).min();
    due_reminders
}

/// Returns the member's future reminders, as they stand if nothing more is paid.
pub async fn list_scheduled_reminders(state: &AppState, user_id: Uuid) -> Result<Vec<Reminder>> {
    let now = state.now();
    let last_date = get_horizon_date(now, SCHEDULE_HORIZON);
    let mut snapshot = state.database.readers.begin().await?;
    let states =
        reminder_queries::list_reminder_states(&mut snapshot, &[user_id], last_date).await?;
    Ok(states
        .iter()
        .flat_map(|state| plan_reminders(state.lead, &state.unpaid_rounds, state.progress, now))
        .filter(|reminder| reminder.remind_at > now)
        .take(MAX_SCHEDULED_REMINDER_COUNT)
        .collect())
}

fn get_horizon_date(now: Timestamp, horizon: Days) -> NaiveDate {
    now.to_date_time().date_naive() + horizon
}
