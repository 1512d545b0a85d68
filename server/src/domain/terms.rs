//! A group's terms, their limits, and what a change of them requires.

use std::ops::RangeInclusive;

use chrono::{Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::schedule::Schedule;
use super::text::{TextError, parse_line, parse_paragraphs};
use super::{Cycle, DrawTime, Santim, Timestamp, Timezone, Visibility};

const NAME_LENGTH_RANGE: RangeInclusive<usize> = 3..=60;
const DESCRIPTION_LENGTH_RANGE: RangeInclusive<usize> = 0..=500;
const SHARE_AMOUNT_RANGE: RangeInclusive<Santim> =
    Santim::from_birr(1)..=Santim::from_birr(1_000_000);
const TOTAL_SHARES_RANGE: RangeInclusive<u32> = 2..=100;
const MAX_START_DELAY: Months = Months::new(12);

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupTerms {
    #[schema(min_length = 3, max_length = 60)]
    pub name: String,
    #[schema(max_length = 500)]
    pub description: String,
    pub cycle: Cycle,
    pub share_amount: Santim,
    #[schema(minimum = 2, maximum = 100)]
    pub total_shares: u32,
    #[schema(minimum = 1, maximum = 100)]
    pub max_shares_per_member: u32,
    pub visibility: Visibility,
    pub start_date: NaiveDate,
    pub draw_time: DrawTime,
    pub timezone: Timezone,
}

#[derive(Debug, PartialEq, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum TermsError {
    #[error("shareAmount must be between {} and {} santim", minimum_amount.0, maximum_amount.0)]
    #[serde(rename_all = "camelCase")]
    ShareAmountOutOfRange {
        minimum_amount: Santim,
        maximum_amount: Santim,
    },
    #[error("totalShares must be between {minimum} and {maximum}")]
    TotalSharesOutOfRange { minimum: u32, maximum: u32 },
    #[error("maxSharesPerMember must be between 1 and {maximum}")]
    MaxSharesOutOfRange { maximum: u32 },
    #[error("the share count must be between 1 and {maximum}")]
    ShareCountOutOfRange { maximum: u32 },
    #[error("startDate at drawTime must be in the future")]
    StartDateInPast,
    #[error("startDate must not be after {latest_date}")]
    #[serde(rename_all = "camelCase")]
    StartDateTooLate { latest_date: NaiveDate },
}

impl GroupTerms {
    /// Normalizes `name` and `description`, and checks their lengths.
    pub fn normalize_text(self) -> Result<Self, TextError> {
        Ok(Self {
            name: parse_line("name", &self.name, NAME_LENGTH_RANGE)?,
            description: parse_paragraphs(
                "description",
                &self.description,
                DESCRIPTION_LENGTH_RANGE,
            )?,
            ..self
        })
    }

    pub fn check_limits(&self) -> Result<(), TermsError> {
        compute_pot_amount(self.share_amount, self.total_shares)?;
        if !(1..=self.total_shares).contains(&self.max_shares_per_member) {
            return Err(TermsError::MaxSharesOutOfRange {
                maximum: self.total_shares,
            });
        }
        Ok(())
    }

    /// Checks that one member may hold `share_count` shares.
    pub fn check_share_count(&self, share_count: u32) -> Result<(), TermsError> {
        let maximum = self.max_shares_per_member;
        if !(1..=maximum).contains(&share_count) {
            return Err(TermsError::ShareCountOutOfRange { maximum });
        }
        Ok(())
    }

    pub fn get_pot_amount(&self) -> Santim {
        self.share_amount * self.total_shares
    }

    pub fn get_schedule(&self) -> Schedule {
        Schedule {
            cycle: self.cycle,
            start_date: self.start_date,
            draw_time: self.draw_time,
            timezone: self.timezone,
        }
    }

    pub fn get_first_draw_at(&self) -> Timestamp {
        self.get_schedule().compute_round(1).draw_at
    }

    /// Whether members who accepted `previous` must accept these terms.
    pub fn requires_acceptance(&self, previous: &Self) -> bool {
        self.changes_contribution(previous)
            || self.get_first_draw_at() < previous.get_first_draw_at()
    }

    /// Whether a group that was open with `previous` needs a review to be open with these terms.
    pub fn requires_review(&self, previous: &Self) -> bool {
        self.visibility == Visibility::Public
            && (previous.visibility == Visibility::Private
                || self.name != previous.name
                || self.description != previous.description
                || self.changes_contribution(previous))
    }

    fn changes_contribution(&self, previous: &Self) -> bool {
        self.share_amount != previous.share_amount
            || self.cycle != previous.cycle
            || self.total_shares != previous.total_shares
    }
}

/// Computes the pot of unchecked values, refusing those outside their limits.
pub fn compute_pot_amount(share_amount: Santim, total_shares: u32) -> Result<Santim, TermsError> {
    if !SHARE_AMOUNT_RANGE.contains(&share_amount) {
        return Err(TermsError::ShareAmountOutOfRange {
            minimum_amount: *SHARE_AMOUNT_RANGE.start(),
            maximum_amount: *SHARE_AMOUNT_RANGE.end(),
        });
    }
    if !TOTAL_SHARES_RANGE.contains(&total_shares) {
        return Err(TermsError::TotalSharesOutOfRange {
            minimum: *TOTAL_SHARES_RANGE.start(),
            maximum: *TOTAL_SHARES_RANGE.end(),
        });
    }
    Ok(share_amount * total_shares)
}

/// Checks that the first draw is after `now`, and `start_date` at most a year ahead.
pub fn check_start_date(schedule: &Schedule, now: Timestamp) -> Result<(), TermsError> {
    let today = now.to_local_date(schedule.timezone);
    let latest_date = today + MAX_START_DELAY;
    if schedule.start_date > latest_date {
        return Err(TermsError::StartDateTooLate { latest_date });
    }
    // The date is compared first, because `compute_round` overflows near `NaiveDate::MIN`.
    if schedule.start_date < today || schedule.compute_round(1).draw_at <= now {
        return Err(TermsError::StartDateInPast);
    }
    Ok(())
}
