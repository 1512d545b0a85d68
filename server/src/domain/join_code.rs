use std::fmt;

use rand::{CryptoRng, RngExt};
use serde::Serialize;
use utoipa::ToSchema;

use super::text::remove_separators;

/// Digits and capital letters without the look-alikes 0, O, 1, I and L.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH: usize = 6;

/// The six characters that admit a request to join a private group.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[sqlx(transparent)]
pub struct JoinCode(String);

impl JoinCode {
    pub fn generate(random: &mut impl CryptoRng) -> Self {
        let characters =
            (0..CODE_LENGTH).map(|_| char::from(ALPHABET[random.random_range(..ALPHABET.len())]));
        Self(characters.collect())
    }

    /// Ignores case, spaces and hyphens.
    pub fn parse(input: &str) -> Option<Self> {
        let code = remove_separators(input).to_ascii_uppercase();
        let is_valid =
            code.len() == CODE_LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte));
        is_valid.then_some(Self(code))
    }
}

impl fmt::Display for JoinCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

#[cfg(test)]
mod tests {
    use rand::SeedableRng;
    use rand::rngs::StdRng;

    use super::*;

    #[test]
    fn generated_codes_have_no_look_alike_characters() {
        let mut random = StdRng::seed_from_u64(1);

        for _ in 0..1_000 {
            let code = JoinCode::generate(&mut random).to_string();
            assert!(!code.contains(['0', 'O', '1', 'I', 'L']), "{code}");
        }
    }

    #[test]
    fn pasted_code_loses_its_direction_marks_and_dashes() {
        let code = JoinCode::parse("\u{202A}k7q \u{2013} 2mx\u{202C}\n");

        assert_eq!(code, Some(JoinCode("K7Q2MX".to_owned())));
    }
}
