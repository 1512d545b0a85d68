//! What a due's amounts and the clock say about it. None of this is stored.

use chrono::TimeDelta;

use super::schedule::OVERDUE_DELAY;
use super::{Santim, Timestamp, define_text_enum};

define_text_enum! { DueStatus { Unpaid, Partial, Paid, Overdue } }

pub fn derive_due_status(
    amount: Santim,
    paid_amount: Santim,
    overdue_at: Timestamp,
    now: Timestamp,
) -> DueStatus {
    if paid_amount == amount {
        DueStatus::Paid
    } else if overdue_at <= now {
        DueStatus::Overdue
    } else if paid_amount > Santim::ZERO {
        DueStatus::Partial
    } else {
        DueStatus::Unpaid
    }
}

/// A due is "due now", that is overdue or today's, when its `overdue_at` is at most this instant.
pub fn get_due_now_cutoff(now: Timestamp) -> Timestamp {
    now + OVERDUE_DELAY
}

/// Zero on the due date in the group's timezone, and negative once the due is overdue.
pub fn count_days_until_due(overdue_at: Timestamp, now: Timestamp) -> i64 {
    let elapsed_since_due = get_due_now_cutoff(now) - overdue_at;
    let day_milliseconds = TimeDelta::days(1).num_milliseconds();
    -elapsed_since_due
        .num_milliseconds()
        .div_euclid(day_milliseconds)
}

#[cfg(test)]
mod tests {
    use super::*;

    const OVERDUE_AT: Timestamp = Timestamp::from_unix_milliseconds(1_800_000_000_000);
    const MILLISECOND: TimeDelta = TimeDelta::milliseconds(1);

    #[test]
    fn day_count_changes_at_each_day_boundary() {
        let due_date_start = OVERDUE_AT - OVERDUE_DELAY;
        let instants = [
            due_date_start - MILLISECOND,
            due_date_start,
            OVERDUE_AT - MILLISECOND,
            OVERDUE_AT,
            OVERDUE_AT + TimeDelta::days(2),
        ];
        let day_counts = instants.map(|now| count_days_until_due(OVERDUE_AT, now));
        assert_eq!(day_counts, [1, 0, 0, -1, -3]);
    }

    #[test]
    fn partly_paid_due_turns_overdue_at_overdue_at() {
        let statuses = [OVERDUE_AT - MILLISECOND, OVERDUE_AT]
            .map(|now| derive_due_status(Santim(500), Santim(100), OVERDUE_AT, now));
        assert_eq!(statuses, [DueStatus::Partial, DueStatus::Overdue]);
    }

    #[test]
    fn paid_due_is_never_overdue() {
        let status = derive_due_status(Santim(500), Santim(500), OVERDUE_AT, OVERDUE_AT);
        assert_eq!(status, DueStatus::Paid);
    }
}
