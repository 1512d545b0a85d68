use std::fmt;
use std::iter::Sum;
use std::ops::{Add, AddAssign, Mul, Sub, SubAssign};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const SANTIM_PER_BIRR: i64 = 100;

/// An amount in santim, the hundredth part of a birr.
//
// Arithmetic panics on overflow in every build profile. Amounts from requests are checked against
// their limits first, and those keep every sum far below `i64::MAX`.
#[derive(
    Debug,
    Default,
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
#[sqlx(transparent)]
pub struct Santim(pub i64);

impl Santim {
    pub const ZERO: Self = Self(0);

    pub const fn from_birr(birr: i64) -> Self {
        Self(birr.strict_mul(SANTIM_PER_BIRR))
    }
}

impl Add for Santim {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self(self.0.strict_add(other.0))
    }
}

impl Sub for Santim {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self(self.0.strict_sub(other.0))
    }
}

impl Mul<u32> for Santim {
    type Output = Self;

    fn mul(self, count: u32) -> Self {
        Self(self.0.strict_mul(i64::from(count)))
    }
}

impl AddAssign for Santim {
    fn add_assign(&mut self, other: Self) {
        *self = *self + other;
    }
}

impl SubAssign for Santim {
    fn sub_assign(&mut self, other: Self) {
        *self = *self - other;
    }
}

impl Sum for Santim {
    fn sum<I: Iterator<Item = Self>>(amounts: I) -> Self {
        amounts.fold(Self::ZERO, Add::add)
    }
}

/// Formats the amount in birr: `5,000` or `5,000.50`.
impl fmt::Display for Santim {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let mut text = (self.0 / SANTIM_PER_BIRR).unsigned_abs().to_string();
        for index in (1..text.len().saturating_sub(2)).rev().step_by(3) {
            text.insert(index, ',');
        }
        let sign = if self.0 < 0 { "-" } else { "" };
        match (self.0 % SANTIM_PER_BIRR).unsigned_abs() {
            0 => write!(formatter, "{sign}{text}"),
            fraction => write!(formatter, "{sign}{text}.{fraction:02}"),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_inputs::read_vectors;

    #[derive(Deserialize)]
    struct Vector {
        input: Santim,
        expected: String,
    }

    #[test]
    fn formatted_amounts_match_the_vectors() {
        for vector in read_vectors::<Vector>("inputs.json", "/formattedAmounts") {
            assert_eq!(vector.input.to_string(), vector.expected);
        }
    }

    #[test]
    fn every_group_of_thousands_is_separated() {
        assert_eq!(Santim::from_birr(100_000_000).to_string(), "100,000,000");
    }

    #[test]
    fn negative_amount_below_one_birr_keeps_its_sign() {
        assert_eq!(Santim(-5).to_string(), "-0.05");
    }

    #[test]
    #[should_panic(expected = "overflow")]
    fn overflow_panics() {
        let _ = Santim(i64::MAX) + Santim(1);
    }
}
