use chrono::{Datelike, Days, NaiveDate};
use uuid::Uuid;

use crate::domain::{Timestamp, Timezone};
use crate::errors::RecordError;

/// A range of the ledger's sort key `(occurred_at, id)`: from the instant `start_at`, up to and
/// excluding `(end_at, end_id)`.
#[derive(Debug, Clone, Copy)]
pub struct Window {
    pub(super) start_at: Timestamp,
    pub(super) end_at: Timestamp,
    pub(super) end_id: Uuid,
}

impl Window {
    pub const ALL: Self = Self {
        start_at: Timestamp::from_unix_milliseconds(i64::MIN),
        end_at: Timestamp::from_unix_milliseconds(i64::MAX),
        end_id: Uuid::nil(),
    };

    /// Covers the days `from` to `to` in Addis Ababa time, both included. `None` is unbounded.
    pub fn from_dates(from: Option<NaiveDate>, to: Option<NaiveDate>) -> Result<Self, RecordError> {
        let dates: Vec<NaiveDate> = from.into_iter().chain(to).collect();
        if !dates.is_sorted() || !dates.iter().all(|date| (1..=9999).contains(&date.year())) {
            return Err(RecordError::DateRangeInvalid);
        }
        let get_start_of_day = |date| Timezone::ADDIS_ABABA.get_start_of_day(date);
        Ok(Self {
            start_at: from.map_or(Self::ALL.start_at, get_start_of_day),
            end_at: to.map_or(Self::ALL.end_at, |to| get_start_of_day(to + Days::new(1))),
            ..Self::ALL
        })
    }

    /// Excludes the item with `sort_key` and every later one.
    pub fn end_before(self, sort_key: (Timestamp, Uuid)) -> Self {
        let (end_at, end_id) = sort_key.min((self.end_at, self.end_id));
        Self {
            end_at,
            end_id,
            ..self
        }
    }
}
