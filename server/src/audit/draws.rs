//! Replays every group's draws from their seeds.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::queries::{self, DrawnRound};
use crate::domain::draw::{hash_seed, select_winner};

pub async fn list_irreproducible_rounds(
    connection: &mut SqliteConnection,
) -> sqlx::Result<Vec<Uuid>> {
    let mut round_ids = Vec::new();
    for group_id in queries::list_groups_with_draws(connection).await? {
        let share_ids = queries::list_share_ids(connection, group_id).await?;
        let rounds = queries::list_drawn_rounds(connection, group_id).await?;
        round_ids.extend(find_irreproducible_round(&rounds, share_ids));
    }
    Ok(round_ids)
}

/// Stops at the first mismatch, because it changes the eligible shares of every later round.
fn find_irreproducible_round(
    rounds: &[DrawnRound],
    mut eligible_share_ids: Vec<Uuid>,
) -> Option<Uuid> {
    for (expected_number, round) in (1..).zip(rounds) {
        let expected_winner_id = select_winner(&round.seed, round.id, &eligible_share_ids);
        if round.number != expected_number
            || round.seed_hash != hash_seed(&round.seed)
            || expected_winner_id != Some(&round.winner_share_id)
        {
            return Some(round.id);
        }
        eligible_share_ids.retain(|share_id| *share_id != round.winner_share_id);
    }
    None
}
