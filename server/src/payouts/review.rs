//! A reviewer's actions on a payout or refund. The transfer itself happens outside the app.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::account::load_current_account;
use super::queries::Payout;
use super::queue::{PayoutReview, check_claim, get_payout_review, load_funding};
use super::review_queries::{is_transfer_reference_used, update_review_fields};
use super::service::load_payout;
use crate::audit_log::queries::{AuditSubject, insert_audit_entry};
use crate::domain::notification::{NotificationBody, PayoutEvent};
use crate::domain::text::parse_line;
use crate::domain::{AuditAction, PayoutStatus, ReceiptKind, Santim};
use crate::errors::{PayoutError, Result};
use crate::notifications::queries::insert_notifications;
use crate::receipts::queries::insert_receipt;
use crate::state::{AppState, WriteContext};

/// What an action tells the audit log and the member.
struct Outcome {
    action: AuditAction,
    note: Option<String>,
    event: PayoutEvent,
}

/// Moves a pending payout to `sent` for this reviewer only, and fixes its destination.
pub async fn claim_payout(
    state: &AppState,
    reviewer_id: Uuid,
    payout_id: Uuid,
    acknowledge_shortfall: bool,
) -> Result<PayoutReview> {
    apply_action(
        state,
        reviewer_id,
        payout_id,
        async move |connection, context, payout| {
            check_pending_and_not_held(payout)?;
            let account = load_current_account(connection, payout.user_id, context.now).await?;
            if let Some(unblock_at) = account.unblock_at {
                return Err(PayoutError::PayoutAccountRecentlyChanged { unblock_at }.into());
            }
            let funding = load_funding(connection, payout).await?;
            let action = match funding.map(|funding| funding.shortfall_amount) {
                None | Some(Santim::ZERO) => AuditAction::PayoutClaimed,
                Some(_) if acknowledge_shortfall => AuditAction::PayoutClaimedWithShortfall,
                Some(shortfall_amount) => {
                    return Err(PayoutError::ShortfallNotAcknowledged { shortfall_amount }.into());
                }
            };

            payout.status = PayoutStatus::Sent;
            payout.claimant_id = Some(reviewer_id);
            payout.account_sequence_number = account.sequence_number;
            payout.sent_at = Some(context.now);
            payout.failure_reason = None;
            Ok(Outcome {
                action,
                note: None,
                event: PayoutEvent::Sent,
            })
        },
    )
    .await
}

/// Confirms a sent payout and issues its receipt. A payout of 0 needs no claim and no reference.
pub async fn confirm_payout(
    state: &AppState,
    reviewer_id: Uuid,
    payout_id: Uuid,
    transfer_reference: Option<&str>,
) -> Result<PayoutReview> {
    let reference = parse_line(
        "transferReference",
        transfer_reference.unwrap_or(""),
        0..=64,
    )?;
    let reference = Some(reference).filter(|reference| !reference.is_empty());
    apply_action(
        state,
        reviewer_id,
        payout_id,
        async move |connection, context, payout| {
            if payout.amount == Santim::ZERO && payout.status == PayoutStatus::Pending {
                check_pending_and_not_held(payout)?;
            } else {
                check_claim(payout, reviewer_id, context.now)?;
            }
            match &reference {
                None if payout.amount > Santim::ZERO => {
                    return Err(PayoutError::TransferReferenceRequired.into());
                }
                Some(reference) if is_transfer_reference_used(connection, reference).await? => {
                    return Err(PayoutError::TransferReferenceReused.into());
                }
                _ => {}
            }

            payout.status = PayoutStatus::Confirmed;
            payout.transfer_reference = reference.clone();
            payout.confirmed_at = Some(context.now);
            insert_receipt(
                connection,
                context.generate_id(),
                payout.user_id,
                ReceiptKind::Payout,
                payout.id,
                context.now,
            )
            .await?;
            Ok(Outcome {
                action: AuditAction::PayoutConfirmed,
                note: reference,
                event: PayoutEvent::Confirmed,
            })
        },
    )
    .await
}

/// Returns a sent payout to `pending`.
pub async fn fail_transfer(
    state: &AppState,
    reviewer_id: Uuid,
    payout_id: Uuid,
    reason: &str,
) -> Result<PayoutReview> {
    let reason = parse_reason(reason)?;
    apply_action(
        state,
        reviewer_id,
        payout_id,
        async move |_, context, payout| {
            check_claim(payout, reviewer_id, context.now)?;
            payout.status = PayoutStatus::Pending;
            payout.claimant_id = None;
            payout.account_sequence_number = None;
            payout.sent_at = None;
            payout.failure_reason = Some(reason.clone());
            Ok(Outcome {
                action: AuditAction::PayoutFailed,
                note: Some(reason),
                event: PayoutEvent::TransferFailed,
            })
        },
    )
    .await
}

pub async fn hold_payout(
    state: &AppState,
    reviewer_id: Uuid,
    payout_id: Uuid,
    reason: &str,
) -> Result<PayoutReview> {
    let reason = parse_reason(reason)?;
    apply_action(state, reviewer_id, payout_id, async move |_, _, payout| {
        check_pending_and_not_held(payout)?;
        payout.hold_reason = Some(reason.clone());
        Ok(Outcome {
            action: AuditAction::PayoutHeld,
            note: Some(reason),
            event: PayoutEvent::Held,
        })
    })
    .await
}

pub async fn release_payout(
    state: &AppState,
    reviewer_id: Uuid,
    payout_id: Uuid,
) -> Result<PayoutReview> {
    apply_action(state, reviewer_id, payout_id, async |_, _, payout| {
        payout
            .hold_reason
            .take()
            .ok_or(PayoutError::PayoutNotHeld)?;
        Ok(Outcome {
            action: AuditAction::PayoutReleased,
            note: None,
            event: PayoutEvent::Released,
        })
    })
    .await
}

/// Runs `update_payout`, stores the result, logs it and notifies the member, in one transaction.
async fn apply_action(
    state: &AppState,
    reviewer_id: Uuid,
    payout_id: Uuid,
    update_payout: impl AsyncFnOnce(
        &mut SqliteConnection,
        &mut WriteContext,
        &mut Payout,
    ) -> Result<Outcome>
    + Send
    + 'static,
) -> Result<PayoutReview> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let mut payout = load_payout(connection, payout_id).await?;
            if payout.user_id == reviewer_id {
                return Err(PayoutError::OwnPayout.into());
            }
            let outcome = update_payout(connection, &mut context, &mut payout).await?;
            update_review_fields(connection, &payout).await?;
            insert_audit_entry(
                connection,
                reviewer_id,
                outcome.action,
                AuditSubject::Payout(payout_id),
                outcome.note.as_deref(),
                context.now,
            )
            .await?;
            let body = NotificationBody::PayoutUpdated {
                event: outcome.event,
                payout_id,
                payout_kind: payout.kind,
                amount: payout.amount,
            };
            Ok(insert_notifications(connection, &mut context, &[payout.user_id], &body).await?)
        })
        .await?;
    get_payout_review(state, reviewer_id, payout_id).await
}

fn check_pending_and_not_held(payout: &Payout) -> Result<(), PayoutError> {
    if payout.status != PayoutStatus::Pending {
        return Err(PayoutError::PayoutNotPending);
    }
    if payout.hold_reason.is_some() {
        return Err(PayoutError::PayoutHeld);
    }
    Ok(())
}

fn parse_reason(input: &str) -> Result<String> {
    Ok(parse_line("reason", input, 3..=300)?)
}
