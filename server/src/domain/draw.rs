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
