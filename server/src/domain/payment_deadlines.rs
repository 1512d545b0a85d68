//! When an unconfirmed payment expires, and when the provider is asked about it.

use chrono::TimeDelta;

use super::Timestamp;

const PAYMENT_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const CHECK_PERIOD_AFTER_EXPIRY: TimeDelta = TimeDelta::hours(72);
const MIN_CHECK_DELAY: TimeDelta = TimeDelta::seconds(10);
const MAX_CHECK_DELAY: TimeDelta = TimeDelta::hours(6);

pub fn get_expiry_time(created_at: Timestamp) -> Timestamp {
    created_at + PAYMENT_LIFETIME
}

/// The delay equals the payment's age, so it doubles with each check. One check falls on the
/// expiry and the last one on the end of the check period.
pub fn get_next_check_time(created_at: Timestamp, now: Timestamp) -> Option<Timestamp> {
    let expires_at = get_expiry_time(created_at);
    let next_deadline = [expires_at, expires_at + CHECK_PERIOD_AFTER_EXPIRY]
        .into_iter()
        .find(|deadline| now < *deadline)?;
    let delay = (now - created_at).clamp(MIN_CHECK_DELAY, MAX_CHECK_DELAY);
    Some(next_deadline.min(now + delay))
}

#[cfg(test)]
mod tests {
    use std::iter::successors;

    use super::*;

    fn list_check_ages_in_seconds() -> Vec<i64> {
        let created_at = Timestamp::from_unix_milliseconds(1_800_000_000_000);
        successors(Some(created_at), |now| {
            get_next_check_time(created_at, *now)
        })
        .skip(1)
        .map(|check_time| (check_time - created_at).num_seconds())
        .collect()
    }

    #[test]
    fn checks_back_off_and_include_the_expiry() {
        let expected_ages = [10, 20, 40, 80, 160, 320, 640, 1280, 1800, 3600];
        assert_eq!(list_check_ages_in_seconds()[..10], expected_ages);
    }

    #[test]
    fn last_check_is_72_hours_after_the_expiry() {
        assert_eq!(list_check_ages_in_seconds().pop(), Some(1800 + 72 * 3600));
    }
}
