//! Wall-clock times and timezones, and their conversion to instants.

use chrono::{NaiveDate, NaiveTime, Offset, TimeDelta, TimeZone, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::encode::IsNull;
use sqlx::error::BoxDynError;
use sqlx::sqlite::{SqliteArgumentsBuffer, SqliteTypeInfo, SqliteValueRef};
use sqlx::{Decode, Encode, Sqlite, Type};
use utoipa::ToSchema;

use crate::domain::Timestamp;

const TIME_FORMAT: &str = "%H:%M";

/// A time of day, `HH:MM`, in the group's timezone.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, Type, ToSchema,
)]
#[serde(try_from = "String", into = "String")]
#[sqlx(transparent)]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$", example = "18:00")]
pub struct DrawTime(pub NaiveTime);

impl TryFrom<String> for DrawTime {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        NaiveTime::parse_from_str(&text, TIME_FORMAT)
            .map(Self)
            .map_err(|_| "drawTime must be HH:MM, from 00:00 to 23:59")
    }
}

impl From<DrawTime> for String {
    fn from(draw_time: DrawTime) -> Self {
        draw_time.0.format(TIME_FORMAT).to_string()
    }
}

/// An IANA timezone name.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[schema(value_type = String, example = "Africa/Addis_Ababa")]
pub struct Timezone(pub Tz);

impl Timezone {
    pub const ADDIS_ABABA: Self = Self(chrono_tz::Africa::Addis_Ababa);

    pub fn get_start_of_day(self, date: NaiveDate) -> Timestamp {
        self.resolve_local_time(date, NaiveTime::MIN)
    }

    /// A local time that occurs twice takes the earlier instant. One that does not exist moves
    /// forward by the gap.
    pub fn resolve_local_time(self, date: NaiveDate, time: NaiveTime) -> Timestamp {
        let local = date.and_time(time);
        if let Some(instant) = self.0.from_local_datetime(&local).earliest() {
            return instant.with_timezone(&Utc).into();
        }
        // Reading the time with the offset from before the gap moves it forward by the gap.
        let previous_day = local - TimeDelta::days(1);
        let offset_before_gap = self.0.offset_from_utc_datetime(&previous_day).fix();
        (local - offset_before_gap).and_utc().into()
    }
}

impl Default for Timezone {
    fn default() -> Self {
        Self::ADDIS_ABABA
    }
}

impl Type<Sqlite> for Timezone {
    fn type_info() -> SqliteTypeInfo {
        <str as Type<Sqlite>>::type_info()
    }
}

impl Encode<'_, Sqlite> for Timezone {
    fn encode_by_ref(&self, buffer: &mut SqliteArgumentsBuffer) -> Result<IsNull, BoxDynError> {
        <&str as Encode<Sqlite>>::encode(self.0.name(), buffer)
    }
}

impl<'row> Decode<'row, Sqlite> for Timezone {
    fn decode(value: SqliteValueRef<'row>) -> Result<Self, BoxDynError> {
        Ok(Self(<&str as Decode<Sqlite>>::decode(value)?.parse()?))
    }
}
