//! Sending and checking one-time codes.

use rand::RngExt;

use super::queries;
use crate::domain::one_time_code::{
    CODE_LENGTH, CODE_LIFETIME, CodeState, OneTimeCodeError, parse_code,
};
use crate::domain::{Language, PhoneNumber, Timestamp};
use crate::errors::{Result, ServerError};
use crate::state::AppState;

/// Sends a new code to `phone` and returns when it expires. Nothing here depends on whether the
/// number has an account.
pub async fn send_code(
    state: &AppState,
    phone: &PhoneNumber,
    language: Language,
) -> Result<Timestamp> {
    let mut context = state.create_write_context();
    let now = context.now;
    let code: String = (0..CODE_LENGTH)
        .map(|_| context.random.random_range('0'..='9'))
        .collect();
    let salt = context.random.random();
    let code_hash = state.code_hasher.hash_code(code.clone(), salt).await?;
    update_code_state(state, phone, move |code_state| {
        code_state.record_request(code_hash, now)
    })
    .await?;

    let text = format_code_message(&code, language);
    let delivery = state.gateways.sms_sender.send(phone, &text).await;
    delivery.map_err(|cause| ServerError::SmsUnavailable { cause })?;
    Ok(now + CODE_LIFETIME)
}

/// Succeeds, once, if `typed_code` is the current code of `phone`.
pub async fn consume_code(state: &AppState, phone: &PhoneNumber, typed_code: &str) -> Result<()> {
    let code = parse_code(typed_code)?;
    let now = state.now();
    let (code_hash, incorrect_code_error) = update_code_state(state, phone, move |code_state| {
        let code_hash = code_state.record_attempt(now)?;
        Ok((code_hash, code_state.get_incorrect_code_error(now)))
    })
    .await?;

    if !state
        .code_hasher
        .verify_code(code, code_hash.clone())
        .await?
    {
        return Err(incorrect_code_error.into());
    }
    update_code_state(state, phone, move |code_state| {
        code_state.record_success(&code_hash)
    })
    .await
}

async fn update_code_state<T: Send + 'static>(
    state: &AppState,
    phone: &PhoneNumber,
    update: impl FnOnce(&mut CodeState) -> Result<T, OneTimeCodeError> + Send + 'static,
) -> Result<T> {
    let phone = phone.clone();
    let now = state.now();
    state
        .database
        .run_write_transaction(async move |connection| {
            let stored_state = queries::find_code_state(connection, &phone).await?;
            let mut code_state = stored_state.unwrap_or(CodeState::new(now));
            let output = update(&mut code_state)?;
            queries::save_code_state(connection, &phone, &code_state).await?;
            Ok(output)
        })
        .await
}

/// The Amharic text fits the 70 characters of one SMS.
fn format_code_message(code: &str, language: Language) -> String {
    match language {
        Language::En => format!("{code} is your Zur code. It works for 5 minutes. Never share it."),
        Language::Am => format!("የዙር ኮድዎ {code} ነው። ለ5 ደቂቃ ያገለግላል። ለማንም አይስጡ።"),
    }
}
