//! Moves a payment to its outcome. Money that the provider took always counts, once.

use std::collections::HashSet;

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::breakdown::describe_allocations;
use super::queries::{self, ConfirmedPayment};
use crate::domain::allocation::{Split, allocate_payment};
use crate::domain::notification::NotificationBody;
use crate::domain::{PaymentStatus, ReceiptKind, Santim, Timestamp};
use crate::dues::queries::{PayableDue, apply_allocations, list_payable_dues};
use crate::errors::{RequestError, Result};
use crate::gateways::payment::{ProviderEvent, ProviderStatus};
use crate::notifications::queries::insert_notifications;
use crate::payouts::queries::{PayoutSource, insert_payout};
use crate::receipts::queries::insert_receipt;
use crate::state::{AppState, WriteContext};

/// Applies what the provider reports. A repeated report changes nothing.
pub async fn apply_provider_event(state: &AppState, event: ProviderEvent) -> Result<()> {
    let payment_id = queries::find_payment_id(&state.database.readers, &event.provider_ref)
        .await?
        .ok_or(RequestError::NotFound)?;
    apply_provider_status(state, payment_id, event.status).await
}

pub(super) async fn apply_provider_status(
    state: &AppState,
    payment_id: Uuid,
    status: ProviderStatus,
) -> Result<()> {
    match status {
        ProviderStatus::Pending => Ok(()),
        ProviderStatus::Failed => close_payment(state, payment_id, UnpaidOutcome::Failed).await,
        ProviderStatus::Confirmed { captured_amount } => {
            confirm_payment(state, payment_id, captured_amount).await
        }
    }
}

/// Confirms an initiated, failed or expired payment.
async fn confirm_payment(
    state: &AppState,
    payment_id: Uuid,
    captured_amount: Santim,
) -> Result<()> {
    let mut context = state.create_write_context();
    let update = state
        .database
        .run_write_transaction(async move |connection| {
            let Some(payment) =
                queries::mark_confirmed(connection, payment_id, captured_amount, context.now)
                    .await?
            else {
                return Ok(None);
            };
            let group_ids = credit_payment(connection, &mut context, &payment).await?;
            Ok(Some((payment.user_id, group_ids)))
        })
        .await?;

    if let Some((user_id, group_ids)) = update {
        let hub = &state.hub;
        hub.publish_payment_update(user_id, payment_id, PaymentStatus::Confirmed, &group_ids);
    }
    Ok(())
}

/// Applies the captured amount to dues, refunds the remainder and issues the receipt. Returns the
/// ids of the groups that were paid.
async fn credit_payment(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    payment: &ConfirmedPayment,
) -> Result<Vec<Uuid>> {
    let (payment_id, user_id, now) = (payment.id, payment.user_id, context.now);
    let dues = list_payable_dues(&mut *connection, user_id, Some(&payment.due_ids), now).await?;
    let Split {
        allocations,
        remainder: refund_amount,
    } = split_captured_amount(payment, &dues, now);

    let allocated_dues = describe_allocations(&allocations, &dues);
    let allocation_rows = queries::build_allocation_rows(&allocated_dues);
    if allocation_rows != *payment.planned_allocations {
        queries::delete_allocations(connection, payment_id).await?;
        queries::insert_allocations(connection, payment_id, &allocation_rows).await?;
    }
    apply_allocations(connection, &allocations).await?;
    if refund_amount > Santim::ZERO {
        queries::save_refund_amount(connection, payment_id, refund_amount).await?;
        let source = PayoutSource::Refund { payment_id };
        insert_payout(connection, context, user_id, source, refund_amount).await?;
    }

    let (receipt_id, kind) = (context.generate_id(), ReceiptKind::Payment);
    insert_receipt(connection, receipt_id, user_id, kind, payment_id, now).await?;
    let body = NotificationBody::PaymentConfirmed {
        payment_id,
        receipt_id,
        amount: payment.captured_amount,
        refund_amount,
    };
    insert_notifications(connection, context, &[user_id], &body).await?;

    let mut group_ids: Vec<Uuid> = allocated_dues.iter().map(|due| due.group_id).collect();
    group_ids.sort_unstable();
    group_ids.dedup();
    Ok(group_ids)
}

/// Fills the dues that the payment was created for, then the member's other dues that are due now.
fn split_captured_amount<'dues>(
    payment: &ConfirmedPayment,
    dues: &'dues [PayableDue],
    now: Timestamp,
) -> Split<'dues, PayableDue> {
    let covered_due_ids: HashSet<&Uuid> = payment.due_ids.iter().collect();
    let (covered_dues, other_dues): (Vec<_>, Vec<_>) = dues
        .iter()
        .partition(|due| covered_due_ids.contains(&due.open_due.id));
    let other_dues_now = other_dues.into_iter().filter(|due| due.is_due_now(now));

    let mut split = allocate_payment(covered_dues, payment.captured_amount);
    let overflow = allocate_payment(other_dues_now, split.remainder);
    split.allocations.extend(overflow.allocations);
    split.remainder = overflow.remainder;
    split
}

#[derive(Clone, Copy)]
pub(super) enum UnpaidOutcome {
    Failed,
    Expired,
}

/// Ends an initiated payment without changing any due. A payment in another status is left alone.
pub(super) async fn close_payment(
    state: &AppState,
    payment_id: Uuid,
    outcome: UnpaidOutcome,
) -> Result<()> {
    let status = match outcome {
        UnpaidOutcome::Failed => PaymentStatus::Failed,
        UnpaidOutcome::Expired => PaymentStatus::Expired,
    };
    let mut context = state.create_write_context();
    let payer_id = state
        .database
        .run_write_transaction(async move |connection| {
            let Some(payment) = queries::mark_closed(connection, payment_id, status).await? else {
                return Ok(None);
            };
            queries::delete_allocations(connection, payment_id).await?;
            let amount = payment.amount;
            let body = match outcome {
                UnpaidOutcome::Failed => NotificationBody::PaymentFailed { payment_id, amount },
                UnpaidOutcome::Expired => NotificationBody::PaymentExpired { payment_id, amount },
            };
            insert_notifications(connection, &mut context, &[payment.user_id], &body).await?;
            Ok(Some(payment.user_id))
        })
        .await?;

    if let Some(payer_id) = payer_id {
        let hub = &state.hub;
        hub.publish_payment_update(payer_id, payment_id, status, &[]);
    }
    Ok(())
}
