use std::fmt;
use std::ops::{Add, Sub};

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Timezone;

/// An instant in UTC.
//
// RFC 3339 in JSON, and Unix milliseconds in the database.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    sqlx::Type,
    ToSchema,
)]
#[serde(from = "DateTime<Utc>", into = "DateTime<Utc>")]
#[sqlx(transparent)]
#[schema(value_type = String, format = DateTime)]
pub struct Timestamp(i64);

impl Timestamp {
    pub const fn from_unix_milliseconds(milliseconds: i64) -> Self {
        Self(milliseconds)
    }

    pub const fn to_unix_milliseconds(self) -> i64 {
        self.0
    }

    pub fn to_date_time(self) -> DateTime<Utc> {
        DateTime::from_timestamp_millis(self.0).expect("timestamp is outside chrono's range")
    }

    /// Rounds up. `deadline` must not be earlier.
    pub fn count_seconds_until(self, deadline: Self) -> u64 {
        (deadline - self)
            .num_milliseconds()
            .unsigned_abs()
            .div_ceil(1000)
    }

    pub fn to_local_date(self, timezone: Timezone) -> NaiveDate {
        self.to_date_time().with_timezone(&timezone.0).date_naive()
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(date_time: DateTime<Utc>) -> Self {
        // A leap second at the end of chrono's range would have no `DateTime` to convert back to.
        Self(date_time.min(DateTime::<Utc>::MAX_UTC).timestamp_millis())
    }
}

impl From<Timestamp> for DateTime<Utc> {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.to_date_time()
    }
}

impl Add<TimeDelta> for Timestamp {
    type Output = Self;

    fn add(self, duration: TimeDelta) -> Self {
        Self(self.0.strict_add(duration.num_milliseconds()))
    }
}

impl Sub<TimeDelta> for Timestamp {
    type Output = Self;

    fn sub(self, duration: TimeDelta) -> Self {
        self + -duration
    }
}

impl Sub for Timestamp {
    type Output = TimeDelta;

    fn sub(self, earlier: Self) -> TimeDelta {
        TimeDelta::milliseconds(self.0.strict_sub(earlier.0))
    }
}

impl fmt::Display for Timestamp {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        // The Debug form of `DateTime<Utc>` is RFC 3339, as in JSON.
        write!(formatter, "{:?}", self.to_date_time())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn leap_second_at_the_end_of_the_range_stays_representable() {
        let timestamp: Timestamp = serde_json::from_str(r#""+262142-12-31T23:59:60Z""#).unwrap();
        assert_eq!(timestamp.to_string(), "+262142-12-31T23:59:59.999Z");
    }
}
