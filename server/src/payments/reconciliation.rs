//! Asks the provider about unconfirmed payments, in case a webhook was lost, and expires them.

use chrono::TimeDelta;
use futures_util::{StreamExt, stream};

use super::queries::{self, UnconfirmedPayment};
use super::settlement::{UnpaidOutcome, apply_provider_status, close_payment};
use crate::domain::payment_deadlines::{get_expiry_time, get_next_check_time};
use crate::domain::{PaymentStatus, Timestamp};
use crate::errors::Result;
use crate::gateways::payment::ProviderStatus;
use crate::state::AppState;

const BATCH_SIZE: u32 = 200;
const MAX_CONCURRENT_CHECKS: usize = 16;
const FAILED_CHECK_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);

/// Checks every payment whose `next_check_at` has passed.
pub async fn reconcile_payments(state: &AppState) -> Result<()> {
    let now = state.now();
    loop {
        let payments =
            queries::list_payments_to_check(&state.database.readers, now, BATCH_SIZE).await?;
        if payments.is_empty() {
            return Ok(());
        }
        // The whole batch runs before an error ends the job, so one payment cannot block the rest.
        let results: Vec<Result<()>> = stream::iter(payments)
            .map(|payment| reconcile_payment(state, payment, now))
            .buffer_unordered(MAX_CONCURRENT_CHECKS)
            .collect()
            .await;
        results.into_iter().collect::<Result<()>>()?;
    }
}

/// A check that fails is retried later, also past the check period. Left as it is, the payment would
/// stay at the head of every batch.
async fn reconcile_payment(
    state: &AppState,
    payment: UnconfirmedPayment,
    now: Timestamp,
) -> Result<()> {
    let next_check_at = check_payment(state, &payment, now)
        .await
        .unwrap_or_else(|error| {
            tracing::error!(payment_id = %payment.id, %error, "payment check failed");
            Some(now + FAILED_CHECK_RETRY_DELAY)
        });
    state
        .database
        .run_write_transaction(async move |connection| {
            Ok(queries::schedule_check(connection, payment.id, next_check_at).await?)
        })
        .await
}

/// Applies the provider's status and the expiry, and returns when to check again.
async fn check_payment(
    state: &AppState,
    payment: &UnconfirmedPayment,
    now: Timestamp,
) -> Result<Option<Timestamp>> {
    let provider_status = fetch_provider_status(state, payment).await;
    apply_provider_status(state, payment.id, provider_status).await?;

    let is_past_expiry = now >= get_expiry_time(payment.created_at);
    if is_past_expiry && payment.status == PaymentStatus::Initiated {
        close_payment(state, payment.id, UnpaidOutcome::Expired).await?;
    }

    // Without a checkout no money can have moved, so there is nothing to learn after the expiry.
    Ok(match payment.provider_ref {
        None if is_past_expiry => None,
        _ => get_next_check_time(payment.created_at, now),
    })
}

/// An unusable answer counts as pending: the payment still expires, and a later check can confirm it.
async fn fetch_provider_status(state: &AppState, payment: &UnconfirmedPayment) -> ProviderStatus {
    let Some(provider_ref) = &payment.provider_ref else {
        return ProviderStatus::Pending;
    };
    let payment_gateway = &state.gateways.payment_gateway;
    payment_gateway
        .fetch_status(provider_ref)
        .await
        .unwrap_or_else(|error| {
            tracing::warn!(payment_id = %payment.id, "cannot fetch the status: {error:#}");
            ProviderStatus::Pending
        })
}
