//! When a member is reminded of unpaid dues, and of what.

use std::collections::{BTreeSet, HashSet};

use chrono::{Days, NaiveDate, NaiveTime, TimeDelta};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::notification::NotificationBody;
use super::{ReminderLead, Santim, Timestamp, Timezone};

const REMINDER_TIME: NaiveTime = NaiveTime::from_hms_opt(8, 0, 0).unwrap();
const MIN_TIME_BEFORE_DRAW: TimeDelta = TimeDelta::hours(2);

/// A member's balance in one round of one group.
#[derive(Debug, Clone)]
pub struct UnpaidRound {
    pub group_id: Uuid,
    pub timezone: Timezone,
    pub due_date: NaiveDate,
    pub draw_at: Timestamp,
    pub overdue_at: Timestamp,
    pub balance: Santim,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    pub remind_at: Timestamp,
    pub body: NotificationBody,
}

/// How far a member's reminders have been sent.
#[derive(Debug, Default, Clone, Copy, PartialEq)]
pub struct ReminderProgress {
    pub last_due_date: Option<NaiveDate>,
    /// Every due that was overdue at this instant has had its notice.
    pub last_overdue_at: Option<Timestamp>,
}

impl ReminderProgress {
    pub fn record_reminder(&mut self, reminder: &Reminder) {
        match reminder.body {
            NotificationBody::DuesUpcoming { due_date, .. } => {
                self.last_due_date = self.last_due_date.max(Some(due_date));
            }
            _ => self.last_overdue_at = Some(reminder.remind_at),
        }
    }
}

/// Returns the reminders that remain if nothing more is paid, in order of time.
///
/// One whose time has passed is late, not lost. Late overdue notices merge into one, which also
/// replaces the late reminders for the same dues.
pub fn plan_reminders(
    lead: ReminderLead,
    rounds: &[UnpaidRound],
    progress: ReminderProgress,
    now: Timestamp,
) -> Vec<Reminder> {
    let lead_days = match lead {
        ReminderLead::SameDay => Days::new(0),
        ReminderLead::DayBefore => Days::new(1),
        ReminderLead::Off => return Vec::new(),
    };

    let mut upcoming_rounds: Vec<&UnpaidRound> = rounds
        .iter()
        .filter(|round| round.overdue_at > now && Some(round.due_date) > progress.last_due_date)
        .collect();
    upcoming_rounds.sort_by_key(|round| round.due_date);
    let upcoming_reminders = upcoming_rounds
        .chunk_by(|first, second| first.due_date == second.due_date)
        .filter_map(|same_day_rounds| build_upcoming_reminder(same_day_rounds, lead_days));

    let overdue_instants: BTreeSet<Timestamp> = rounds
        .iter()
        .filter(|round| Some(round.overdue_at) > progress.last_overdue_at)
        .map(|round| round.overdue_at.max(now))
        .collect();
    let overdue_notices = overdue_instants
        .into_iter()
        .map(|remind_at| build_overdue_notice(rounds, remind_at));

    let mut reminders: Vec<Reminder> = overdue_notices.chain(upcoming_reminders).collect();
    reminders.sort_by_key(|reminder| reminder.remind_at);
    reminders
}

/// `rounds` share one due date. Their one reminder comes at the earliest of their times.
fn build_upcoming_reminder(rounds: &[&UnpaidRound], lead_days: Days) -> Option<Reminder> {
    let due_date = rounds.first()?.due_date;
    let reminder_times = rounds.iter().map(|round| {
        let timezone = round.timezone;
        let morning = timezone.resolve_local_time(due_date - lead_days, REMINDER_TIME);
        morning.min(round.draw_at - MIN_TIME_BEFORE_DRAW)
    });
    Some(Reminder {
        remind_at: reminder_times.min()?,
        body: NotificationBody::DuesUpcoming {
            amount: rounds.iter().map(|round| round.balance).sum(),
            group_count: rounds.len() as u32,
            due_date,
        },
    })
}

/// States everything that is overdue at `remind_at`, older dues included.
fn build_overdue_notice(rounds: &[UnpaidRound], remind_at: Timestamp) -> Reminder {
    let overdue_rounds = rounds.iter().filter(|round| round.overdue_at <= remind_at);
    let group_ids: HashSet<Uuid> = overdue_rounds.clone().map(|round| round.group_id).collect();
    Reminder {
        remind_at,
        body: NotificationBody::DuesOverdue {
            amount: overdue_rounds.map(|round| round.balance).sum(),
            group_count: group_ids.len() as u32,
        },
    }
}
