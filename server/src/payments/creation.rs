//! Records a payment, once per idempotency key, and opens its checkout.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::details::{Payment, get_payment};
use super::preview::{PaymentScope, plan_payment};
use super::queries::{self, NewPayment};
use super::settlement::{UnpaidOutcome, close_payment};
use crate::domain::Santim;
use crate::domain::idempotency::{IdempotencyError, RequestFingerprint};
use crate::domain::payment_deadlines::get_next_check_time;
use crate::errors::{PaymentError, Result};
use crate::gateways::payment::InitiateError;
use crate::state::AppState;

#[derive(Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentRequest {
    #[serde(flatten)]
    pub scope: PaymentScope,
    /// From the preview that the member saw.
    pub preview_hash: Option<String>,
}

/// A replay returns the first request's payment in its current state, and never calls the provider.
pub async fn create_payment(
    state: &AppState,
    user_id: Uuid,
    idempotency_key: &str,
    request: PaymentRequest,
) -> Result<Payment> {
    let fingerprint = RequestFingerprint::new(idempotency_key, &request);
    let payment_id = match record_payment(state, user_id, fingerprint.clone(), request).await {
        Ok((payment_id, amount)) => {
            open_checkout(state, payment_id, user_id, amount).await?;
            payment_id
        }
        // A replay always fails to record: either its key is taken, or the first request has
        // changed the dues. Looking it up only now leaves no gap for a concurrent request.
        Err(error) => {
            let readers = &state.database.readers;
            let recorded = queries::find_request_by_key(readers, user_id, idempotency_key).await?;
            fingerprint.resolve_replay(recorded.ok_or(error)?)?
        }
    };
    get_payment(state, user_id, payment_id).await
}

/// The split is computed outside the write transaction, since it changes no due and is computed
/// again on confirmation.
async fn record_payment(
    state: &AppState,
    user_id: Uuid,
    fingerprint: RequestFingerprint,
    request: PaymentRequest,
) -> Result<(Uuid, Santim)> {
    let mut context = state.create_write_context();
    let plan = plan_payment(state, user_id, &request.scope, context.now).await?;
    if let Some(preview_hash) = request.preview_hash
        && preview_hash != plan.compute_hash()
    {
        return Err(PaymentError::PreviewOutdated.into());
    }

    let payment = NewPayment {
        id: context.generate_id(),
        user_id,
        fingerprint,
        amount: plan.amount,
        due_ids: plan.list_due_ids(),
        created_at: context.now,
        next_check_at: get_next_check_time(context.now, context.now),
    };
    state
        .database
        .run_write_transaction(async move |connection| {
            if !queries::insert_payment(connection, &payment).await? {
                return Err(IdempotencyError::IdempotencyKeyReused.into());
            }
            let allocation_rows = queries::build_allocation_rows(&plan.allocated_dues);
            queries::insert_allocations(connection, payment.id, &allocation_rows).await?;
            Ok((payment.id, payment.amount))
        })
        .await
}

async fn open_checkout(
    state: &AppState,
    payment_id: Uuid,
    user_id: Uuid,
    amount: Santim,
) -> Result<()> {
    match state
        .gateways
        .payment_gateway
        .initiate(amount, user_id)
        .await
    {
        Ok(checkout) => {
            state
                .database
                .run_write_transaction(async move |connection| {
                    let (provider_ref, url) = (&checkout.provider_ref, &checkout.checkout_url);
                    Ok(queries::save_checkout(connection, payment_id, provider_ref, url).await?)
                })
                .await
        }
        Err(InitiateError::Refused) => {
            close_payment(state, payment_id, UnpaidOutcome::Failed).await
        }
        // The member never gets a checkout, so no money can move. The payment is left to expire.
        Err(error @ InitiateError::Unavailable(_)) => {
            tracing::warn!(%payment_id, %error, "cannot open the checkout");
            Ok(())
        }
    }
}
