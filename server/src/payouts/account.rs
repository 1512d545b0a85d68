//! The account that a member's payouts and refunds go to.

use std::ops::RangeInclusive;

use chrono::TimeDelta;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::account_queries::{self, PayoutAccount};
use crate::accounts::queries::get_user;
use crate::auth::codes::consume_code;
use crate::domain::notification::NotificationBody;
use crate::domain::text::{parse_line, remove_separators};
use crate::domain::{PayoutAccountKind, PhoneNumber, Timestamp};
use crate::errors::{PayoutError, Result};
use crate::notifications::queries::insert_notifications;
use crate::state::AppState;

/// Gives a member time to notice a change that someone else made.
const SEND_BLOCK_DURATION: TimeDelta = TimeDelta::hours(24);
const BANK_ACCOUNT_DIGIT_COUNT: RangeInclusive<usize> = 5..=20;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrentPayoutAccount {
    #[serde(flatten)]
    pub account: PayoutAccount,
    /// Set while a recent change blocks transfers.
    #[schema(required)]
    pub unblock_at: Option<Timestamp>,
    #[serde(skip)]
    pub sequence_number: Option<i64>,
}

pub fn parse_payout_account(
    kind: PayoutAccountKind,
    provider_name: &str,
    account_number: &str,
    holder_name: &str,
) -> Result<PayoutAccount> {
    Ok(PayoutAccount {
        kind,
        provider_name: Some(parse_line("providerName", provider_name, 2..=60)?),
        account_number: match kind {
            PayoutAccountKind::Wallet => PhoneNumber::parse(account_number)?.as_str().to_owned(),
            PayoutAccountKind::Bank => parse_bank_account_number(account_number)?,
        },
        holder_name: parse_line("holderName", holder_name, 2..=60)?,
    })
}

fn parse_bank_account_number(input: &str) -> Result<String, PayoutError> {
    let digits = remove_separators(input);
    if !digits.bytes().all(|byte| byte.is_ascii_digit())
        || !BANK_ACCOUNT_DIGIT_COUNT.contains(&digits.len())
    {
        return Err(PayoutError::BankAccountNumberInvalid {
            minimum_digit_count: *BANK_ACCOUNT_DIGIT_COUNT.start(),
            maximum_digit_count: *BANK_ACCOUNT_DIGIT_COUNT.end(),
        });
    }
    Ok(digits)
}

pub async fn load_current_account(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<CurrentPayoutAccount> {
    let change = account_queries::find_latest_account_change(connection, user_id).await?;
    let sequence_number = change.as_ref().map(|change| change.sequence_number);
    Ok(CurrentPayoutAccount {
        account: account_queries::get_payout_account(connection, user_id, sequence_number).await?,
        unblock_at: change
            .map(|change| change.created_at + SEND_BLOCK_DURATION)
            .filter(|unblock_at| *unblock_at > now),
        sequence_number,
    })
}

pub async fn get_current_account(state: &AppState, user_id: Uuid) -> Result<CurrentPayoutAccount> {
    let mut snapshot = state.database.readers.begin().await?;
    load_current_account(&mut snapshot, user_id, state.now()).await
}

/// `code` is a fresh one-time code for the member's own number.
pub async fn change_account(
    state: &AppState,
    user_id: Uuid,
    account: PayoutAccount,
    code: &str,
) -> Result<CurrentPayoutAccount> {
    let user = get_user(&state.database.readers, user_id).await?;
    consume_code(state, &user.phone, code).await?;

    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            account_queries::insert_payout_account(connection, user_id, &account, context.now)
                .await?;
            let body = NotificationBody::PayoutAccountChanged;
            insert_notifications(connection, &mut context, &[user_id], &body).await?;
            load_current_account(connection, user_id, context.now).await
        })
        .await
}
