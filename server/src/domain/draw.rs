//! The commit-and-reveal draw.

use rand::CryptoRng;
use rand::distr::{Alphanumeric, SampleString};
use sha2::{Digest, Sha256};
use uuid::Uuid;

const SEED_LENGTH: usize = 32;

/// The seed is ASCII, so its 32 bytes are also its text and any SHA-256 tool can check it.
pub fn generate_seed(random: &mut impl CryptoRng) -> String {
    Alphanumeric.sample_string(random, SEED_LENGTH)
}

/// The commitment that is published when the round is scheduled, in lowercase hexadecimal.
pub fn hash_seed(seed: &str) -> String {
    hex::encode(Sha256::digest(seed))
}

/// Returns `eligible_shares[SHA-256(seed + round_id) mod count]`, with the whole digest read as a
/// big-endian integer. `eligible_shares` must be ordered by share index.
pub fn select_winner<'shares, Share>(
    seed: &str,
    round_id: Uuid,
    eligible_shares: &'shares [Share],
) -> Option<&'shares Share> {
    let digest = Sha256::digest(format!("{seed}{round_id}"));
    let winner_index = digest.iter().try_fold(0, |remainder: usize, byte| {
        (remainder * 256 + usize::from(*byte)).checked_rem(eligible_shares.len())
    })?;
    eligible_shares.get(winner_index)
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;
    use crate::domain::test_inputs::read_vectors;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct Vector {
        seed: String,
        round_id: Uuid,
        eligible_share_indexes: Vec<u32>,
        expected_seed_hash: String,
        expected_winner_share_index: u32,
    }

    #[test]
    fn seed_hashes_match_the_vectors() {
        for vector in read_vectors::<Vector>("draw.json", "") {
            assert_eq!(hash_seed(&vector.seed), vector.expected_seed_hash);
        }
    }

    #[test]
    fn winners_match_the_vectors() {
        for vector in read_vectors::<Vector>("draw.json", "") {
            let winner = select_winner(
                &vector.seed,
                vector.round_id,
                &vector.eligible_share_indexes,
            );

            assert_eq!(winner, Some(&vector.expected_winner_share_index));
        }
    }

    #[test]
    fn draw_without_eligible_shares_has_no_winner() {
        assert_eq!(select_winner::<u32>("seed", Uuid::nil(), &[]), None);
    }

    #[test]
    fn seed_is_32_ascii_letters_and_digits() {
        let seed = generate_seed(&mut rand::rng());

        assert_eq!(
            seed.matches(|c: char| c.is_ascii_alphanumeric()).count(),
            32
        );
    }
}
