//! The dates and instants of a group's rounds.

mod local_time;

use chrono::{Days, Months, NaiveDate, TimeDelta};

pub use self::local_time::{DrawTime, Timezone};
use super::{Timestamp, define_text_enum};

/// How long after its due date begins a due turns overdue.
pub const OVERDUE_DELAY: TimeDelta = TimeDelta::hours(24);

define_text_enum! { Cycle { Daily, Weekly, Monthly } }

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Schedule {
    pub cycle: Cycle,
    pub start_date: NaiveDate,
    pub draw_time: DrawTime,
    pub timezone: Timezone,
}

#[derive(Debug, Clone, Copy, PartialEq, serde::Serialize, serde::Deserialize, utoipa::ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduledRound {
    pub number: u32,
    pub due_date: NaiveDate,
    pub draw_at: Timestamp,
    pub overdue_at: Timestamp,
}

impl Schedule {
    pub fn compute_rounds(&self, round_count: u32) -> Vec<ScheduledRound> {
        (1..=round_count)
            .map(|number| self.compute_round(number))
            .collect()
    }

    /// Computes round `number`, counted from 1.
    ///
    /// Each round is offset from `start_date`, not from the previous round, so a clamped month end
    /// does not drift: 31 January is followed by 28 February and then by 31 March.
    pub fn compute_round(&self, number: u32) -> ScheduledRound {
        let cycle_count = number - 1;
        let due_date = match self.cycle {
            Cycle::Daily => self.start_date + Days::new(cycle_count.into()),
            Cycle::Weekly => self.start_date + Days::new(7 * u64::from(cycle_count)),
            Cycle::Monthly => self.start_date + Months::new(cycle_count),
        };
        ScheduledRound {
            number,
            due_date,
            draw_at: self.timezone.resolve_local_time(due_date, self.draw_time.0),
            overdue_at: self.timezone.get_start_of_day(due_date) + OVERDUE_DELAY,
        }
    }
}

#[cfg(test)]
mod tests;
