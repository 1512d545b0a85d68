//! The job that draws each round at its time.

use anyhow::Context;
use futures_util::{StreamExt, stream};
use sqlx::SqliteConnection;
use uuid::Uuid;

use super::draw_queries::{self, DrawableRound, RoundKey};
use crate::domain::Santim;
use crate::domain::allocation::allocate_payment;
use crate::domain::draw::select_winner;
use crate::domain::notification::NotificationBody;
use crate::dues::queries::{apply_allocations, list_overdue_dues};
use crate::errors::Result;
use crate::notifications::queries::insert_notifications;
use crate::payouts::queries::{PayoutSource, insert_deductions, insert_payout};
use crate::realtime::events::SocketEvent;
use crate::state::{AppState, WriteContext};

const BATCH_SIZE: u32 = 1000;
/// Bounds how many draws a payment can find ahead of it in the writer's queue.
const MAX_QUEUED_DRAW_COUNT: usize = 40;

/// Draws every round whose `draw_at` has passed, oldest first. A round that fails is logged and
/// left for the next run, and it holds back only the later rounds of its own group.
pub async fn draw_scheduled_rounds(state: &AppState) -> Result<()> {
    let now = state.now();
    let mut cursor = RoundKey::MIN;
    loop {
        let readers = &state.database.readers;
        let keys =
            draw_queries::list_rounds_awaiting_draw(readers, now, cursor, BATCH_SIZE).await?;
        let Some(last_key) = keys.last() else {
            return Ok(());
        };
        cursor = *last_key;

        let mut outcomes = stream::iter(keys)
            .map(|key| async move { (key, draw_round(state, key).await) })
            .buffered(MAX_QUEUED_DRAW_COUNT);
        while let Some((key, outcome)) = outcomes.next().await {
            match outcome {
                Ok(Some(draw)) => publish_draw(state, key.group_id, draw),
                Ok(None) => {}
                Err(error) => {
                    tracing::error!(%error, group_id = %key.group_id, key.number, "draw failed");
                }
            }
        }
    }
}

struct Draw {
    round: DrawableRound,
    winner_share_id: Uuid,
}

/// Returns `None` if the round is already drawn, or if the round before it is not.
async fn draw_round(state: &AppState, key: RoundKey) -> Result<Option<Draw>> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let Some(round) = draw_queries::find_drawable_round(connection, key).await? else {
                return Ok(None);
            };
            let share_index = select_winner(&round.seed, round.id, &round.eligible_share_indexes)
                .context("the round has no eligible share")?;
            let winner =
                draw_queries::record_winner(connection, key, round.id, *share_index).await?;
            award_pot(connection, &mut context, key, &round, winner.user_id).await?;
            if round.next_round_id.is_none() {
                draw_queries::complete_group(connection, key.group_id).await?;
            }
            Ok(Some(Draw {
                round,
                winner_share_id: winner.share_id,
            }))
        })
        .await
}

/// Settles the winner's overdue dues in the group from the pot, and owes them the remainder.
async fn award_pot(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    key: RoundKey,
    round: &DrawableRound,
    winner_id: Uuid,
) -> Result<()> {
    let overdue_dues = list_overdue_dues(connection, winner_id, key.group_id, key.draw_at).await?;
    let split = allocate_payment(&overdue_dues, round.pot_amount);
    let source = PayoutSource::Pot {
        group_id: key.group_id,
        round_id: round.id,
    };
    let payout_id = insert_payout(connection, context, winner_id, source, split.remainder).await?;

    let deductions: Vec<(Uuid, Santim)> = split
        .allocations
        .iter()
        .map(|allocation| (allocation.due.id, allocation.amount))
        .collect();
    if !deductions.is_empty() {
        insert_deductions(connection, payout_id, &deductions).await?;
        apply_allocations(connection, &split.allocations).await?;
    }

    let body = NotificationBody::DrawWon {
        group_id: key.group_id,
        group_name: round.group_name.clone(),
        round_id: round.id,
        round_number: key.number,
        payout_id,
        amount: split.remainder,
    };
    Ok(insert_notifications(connection, context, &[winner_id], &body).await?)
}

fn publish_draw(state: &AppState, group_id: Uuid, draw: Draw) {
    let result = SocketEvent::DrawResult {
        group_id,
        round_id: draw.round.id,
        winner_share_id: draw.winner_share_id,
        seed: draw.round.seed,
    };
    state.hub.publish_to_group(group_id, &result);

    if let Some((round_id, draw_at)) = draw.round.next_round_id.zip(draw.round.next_draw_at) {
        let countdown = SocketEvent::DrawCountdown {
            group_id,
            round_id,
            draw_at,
            server_time: state.now(),
        };
        state.hub.publish_to_group(group_id, &countdown);
    }
}
