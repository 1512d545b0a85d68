use std::fmt;

use serde::Serialize;
use utoipa::ToSchema;

use super::text::remove_separators;

const COUNTRY_CODE: &str = "251";
const NATIONAL_DIGIT_COUNT: usize = 9;

/// An Ethiopian mobile number in E.164 form, such as `+251911234567`.
#[derive(Clone, PartialEq, Eq, Hash, Serialize, sqlx::Type, ToSchema)]
#[sqlx(transparent)]
pub struct PhoneNumber(String);

#[derive(Debug, PartialEq, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code")]
pub enum PhoneError {
    #[error("phone contains a character that is neither a digit nor a separator")]
    #[serde(rename = "phone_invalid")]
    InvalidCharacter,
    #[error("phone must have 9 digits after the country code or the leading 0")]
    #[serde(rename = "phone_invalid_length")]
    InvalidLength,
    #[error("phone must be a mobile number, which starts with 7, 8 or 9")]
    #[serde(rename = "phone_not_mobile")]
    NotMobile,
    #[error("phone must have the country code +251")]
    #[serde(rename = "phone_country_unsupported")]
    CountryUnsupported,
}

impl PhoneNumber {
    /// Reads a number as people type or paste it: national or international, with any separators.
    pub fn parse(input: &str) -> Result<Self, PhoneError> {
        let compact = remove_separators(input).replace(['.', '(', ')'], "");
        let international = compact.strip_prefix('+').or(compact.strip_prefix("00"));
        let digits = international.unwrap_or(&compact);
        if !digits.bytes().all(|byte| byte.is_ascii_digit()) {
            return Err(PhoneError::InvalidCharacter);
        }

        let national = match digits.strip_prefix(COUNTRY_CODE) {
            Some(national) => national,
            None if international.is_some() => return Err(PhoneError::CountryUnsupported),
            None => digits,
        };
        let national = national.strip_prefix('0').unwrap_or(national);
        if national.len() != NATIONAL_DIGIT_COUNT {
            return Err(PhoneError::InvalidLength);
        }
        if !national.starts_with(['7', '8', '9']) {
            return Err(PhoneError::NotMobile);
        }
        Ok(Self(format!("+{COUNTRY_CODE}{national}")))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// Omits the digits, so that a number cannot reach a log by accident.
impl fmt::Debug for PhoneNumber {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str("PhoneNumber(..)")
    }
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;
    use crate::domain::test_inputs::read_vectors;

    #[test]
    fn typed_numbers_match_the_vectors() {
        for vector in read_vectors::<Value>("inputs.json", "/phoneNumbers") {
            let input = vector["input"].as_str().unwrap();

            let outcome = match PhoneNumber::parse(input) {
                Ok(phone) => json!({ "input": input, "expected": phone }),
                Err(error) => json!({ "input": input, "expectedError": json!(error)["code"] }),
            };

            assert_eq!(outcome, vector);
        }
    }

    #[test]
    fn letters_are_refused() {
        assert_eq!(
            PhoneNumber::parse("09112345o7"),
            Err(PhoneError::InvalidCharacter)
        );
    }

    #[test]
    fn debug_output_has_no_digits() {
        let phone = PhoneNumber::parse("0911234567").unwrap();

        assert_eq!(format!("{phone:?}"), "PhoneNumber(..)");
    }
}
