//! Push tokens, and the delivery of the outbox.

use std::slice;

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use super::push_queries::{self, QueuedPush};
use super::push_text::format_push_text;
use crate::errors::Result;
use crate::gateways::push::{PushError, PushToken};
use crate::state::AppState;

/// The pushes of a batch are sent concurrently.
const BATCH_SIZE: u32 = 64;
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(30);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);
/// An older push would mislead. Its inbox item remains.
const MAX_PUSH_AGE: TimeDelta = TimeDelta::hours(24);

/// Moves `token` to this session. Without a relay it stores nothing and returns false.
pub async fn set_push_token(state: &AppState, session_id: Uuid, token: PushToken) -> Result<bool> {
    if state.gateways.push_sender.is_none() {
        return Ok(false);
    }
    state
        .database
        .run_write_transaction(async move |connection| {
            push_queries::delete_push_tokens(connection, slice::from_ref(&token.value)).await?;
            push_queries::update_push_token(connection, session_id, &token.value, token.platform)
                .await?;
            Ok(true)
        })
        .await
}

/// Sends the pushes that are due. A batch that fails entirely ends the run, which spares a relay
/// that is down.
pub async fn deliver_pushes(state: &AppState) -> Result<()> {
    while push_queries::has_due_pushes(&state.database.readers, state.now()).await? {
        let pushes = claim_batch(state).await?;
        let results = join_all(pushes.iter().map(|push| send_push(state, push))).await;

        let mut finished_keys = Vec::new();
        let mut unregistered_tokens = Vec::new();
        for (push, result) in pushes.into_iter().zip(results) {
            match result {
                Ok(()) => {}
                Err(PushError::TokenUnregistered) => unregistered_tokens.extend(push.push_token),
                Err(error @ PushError::Unavailable(_)) => {
                    tracing::warn!(%error, push.attempt_count, "cannot deliver a push");
                    continue;
                }
            }
            finished_keys.push((push.notification_sequence_number, push.session_id));
        }
        if finished_keys.is_empty() {
            break;
        }
        state
            .database
            .run_write_transaction(async move |connection| {
                push_queries::delete_pushes(connection, &finished_keys).await?;
                Ok(push_queries::delete_push_tokens(connection, &unregistered_tokens).await?)
            })
            .await?;
    }
    Ok(())
}

/// Schedules the retries before anything is sent, so that a crash loses no push and an overlapping
/// run repeats none.
async fn claim_batch(state: &AppState) -> Result<Vec<QueuedPush>> {
    let now = state.now();
    state
        .database
        .run_write_transaction(async move |connection| {
            let pushes = push_queries::list_due_pushes(connection, now, BATCH_SIZE).await?;
            let attempts: Vec<_> = pushes
                .iter()
                .map(|push| {
                    let retry_at = now + compute_retry_delay(push.attempt_count);
                    let retry_at = retry_at.to_unix_milliseconds();
                    (push.notification_sequence_number, push.session_id, retry_at)
                })
                .collect();
            push_queries::record_attempts(connection, &attempts).await?;
            Ok(pushes)
        })
        .await
}

fn compute_retry_delay(attempt_count: u32) -> TimeDelta {
    (FIRST_RETRY_DELAY * 2_i32.saturating_pow(attempt_count)).min(MAX_RETRY_DELAY)
}

/// Succeeds without sending if the push is too old, or if its token or the relay has been removed.
async fn send_push(state: &AppState, push: &QueuedPush) -> Result<(), PushError> {
    let (Some(sender), Some(value), Some(platform)) = (
        &state.gateways.push_sender,
        push.push_token.clone(),
        push.push_platform,
    ) else {
        return Ok(());
    };
    if state.now() - push.created_at > MAX_PUSH_AGE {
        return Ok(());
    }
    let text = format_push_text(&push.body, push.language);
    let token = PushToken { value, platform };
    sender
        .send(&token, &text.title, &text.body, &build_push_data(push))
        .await
}

/// Android's transport carries only string values, so the body travels as JSON text.
fn build_push_data(push: &QueuedPush) -> Value {
    json!({
        "notificationId": push.notification_id,
        "notificationBody": json!(push.body).to_string(),
    })
}
