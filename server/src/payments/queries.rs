use std::collections::BTreeSet;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::idempotency::{RecordedRequest, RequestFingerprint};
use crate::domain::{PaymentStatus, ReceiptNumber, Santim, Timestamp};

pub struct NewPayment {
    pub id: Uuid,
    pub user_id: Uuid,
    pub fingerprint: RequestFingerprint,
    pub amount: Santim,
    pub due_ids: Vec<Uuid>,
    pub created_at: Timestamp,
    pub next_check_at: Option<Timestamp>,
}

/// Returns false if the user already has a payment with this `idempotency_key`.
pub async fn insert_payment(
    connection: &mut SqliteConnection,
    payment: &NewPayment,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO payments (id, user_id, idempotency_key, request_hash, amount, due_ids, status,
                               created_at, next_check_at)
         VALUES (?, ?, ?, ?, ?, ?, 'initiated', ?, ?)
         ON CONFLICT (user_id, idempotency_key) DO NOTHING",
        payment.id,
        payment.user_id,
        payment.fingerprint.idempotency_key,
        payment.fingerprint.request_hash,
        payment.amount,
        Json(&payment.due_ids),
        payment.created_at,
        payment.next_check_at
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn find_request_by_key(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    idempotency_key: &str,
) -> sqlx::Result<Option<RecordedRequest>> {
    sqlx::query_as!(
        RecordedRequest,
        "SELECT id AS resource_id, request_hash FROM payments
         WHERE user_id = ? AND idempotency_key = ?",
        user_id,
        idempotency_key
    )
    .fetch_optional(executor)
    .await
}

pub async fn save_checkout(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
    provider_ref: &str,
    checkout_url: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET provider_ref = ?, checkout_url = ? WHERE id = ?",
        provider_ref,
        checkout_url,
        payment_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentRecord {
    pub id: Uuid,
    pub user_id: Uuid,
    /// What the provider was asked to collect.
    pub amount: Santim,
    pub status: PaymentStatus,
    /// Null, like `checkoutUrl`, unless the provider opened a checkout.
    #[schema(required)]
    pub provider_ref: Option<String>,
    #[schema(required)]
    pub checkout_url: Option<String>,
    /// What the provider collected: the sum of the allocations and `refundAmount`.
    #[schema(required)]
    pub captured_amount: Option<Santim>,
    pub refund_amount: Santim,
    /// The payout that returns `refundAmount`.
    #[schema(required)]
    pub refund_payout_id: Option<Uuid>,
    #[schema(required)]
    pub receipt_id: Option<Uuid>,
    #[schema(required)]
    pub receipt_number: Option<ReceiptNumber>,
    pub created_at: Timestamp,
    #[schema(required)]
    pub confirmed_at: Option<Timestamp>,
}

pub async fn find_payment(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    payment_id: Uuid,
) -> sqlx::Result<Option<PaymentRecord>> {
    sqlx::query_as!(
        PaymentRecord,
        r#"SELECT payments.id, payments.user_id, payments.amount, payments.status, provider_ref,
                  checkout_url, captured_amount, refund_amount, refunds.id AS "refund_payout_id?",
                  receipts.id AS "receipt_id?", receipts.number AS "receipt_number?",
                  payments.created_at, payments.confirmed_at
           FROM payments
           LEFT JOIN receipts ON receipts.ref_id = payments.id
           LEFT JOIN payouts AS refunds ON refunds.payment_id = payments.id
           WHERE payments.id = ? AND payments.user_id = ?"#,
        payment_id,
        user_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_payment_id(
    executor: impl SqliteExecutor<'_>,
    provider_ref: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM payments WHERE provider_ref = ?",
        provider_ref
    )
    .fetch_optional(executor)
    .await
}

/// A payment that has a checkout and no outcome yet.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct PendingPayment {
    pub id: Uuid,
    pub amount: Santim,
}

pub async fn find_overlapping_payment(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    due_ids: &[Uuid],
) -> sqlx::Result<Option<PendingPayment>> {
    sqlx::query_as!(
        PendingPayment,
        "SELECT id, amount FROM payments
         WHERE user_id = ? AND status = 'initiated' AND provider_ref IS NOT NULL
           AND EXISTS (SELECT 1 FROM allocations
                       WHERE payment_id = payments.id
                         AND due_id IN (SELECT unhex(value, '-') FROM json_each(?)))
         ORDER BY created_at DESC LIMIT 1",
        user_id,
        Json(due_ids)
    )
    .fetch_optional(executor)
    .await
}

pub struct AllocatedDue {
    pub due_id: Uuid,
    pub group_id: Uuid,
    pub group_name: String,
    pub round_number: u32,
    pub due_date: NaiveDate,
    pub overdue_at: Timestamp,
    pub amount: Santim,
    pub round_balance: Santim,
}

/// In the priority order as of `paid_at`.
pub async fn list_allocated_dues(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
    paid_at: Timestamp,
) -> sqlx::Result<Vec<AllocatedDue>> {
    sqlx::query_as!(
        AllocatedDue,
        "SELECT due_id, group_id, groups.name AS group_name, round_number, due_date, overdue_at,
                allocations.amount, round_balance
         FROM allocations
         JOIN dues ON dues.id = due_id
         JOIN groups ON groups.id = group_id
         WHERE payment_id = ?
         ORDER BY overdue_at > ?, due_date, group_id, share_index",
        payment_id,
        paid_at
    )
    .fetch_all(connection)
    .await
}

/// The `due_id`, `amount` and `round_balance` of each of a payment's allocations.
pub type AllocationRows = BTreeSet<(Uuid, Santim, Santim)>;

pub fn build_allocation_rows(allocated_dues: &[AllocatedDue]) -> AllocationRows {
    allocated_dues
        .iter()
        .map(|due| (due.due_id, due.amount, due.round_balance))
        .collect()
}

pub async fn insert_allocations(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
    rows: &AllocationRows,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO allocations (payment_id, due_id, amount, round_balance)
         SELECT ?, unhex(value ->> 0, '-'), value ->> 1, value ->> 2 FROM json_each(?)",
        payment_id,
        Json(rows)
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_allocations(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM allocations WHERE payment_id = ?", payment_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub struct ConfirmedPayment {
    pub id: Uuid,
    pub user_id: Uuid,
    pub captured_amount: Santim,
    /// The dues that the payment covered when it was created.
    pub due_ids: Json<Vec<Uuid>>,
    /// Empty if the payment had failed or expired.
    pub planned_allocations: Json<AllocationRows>,
}

/// Returns `None` if the payment was already confirmed.
pub async fn mark_confirmed(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
    captured_amount: Santim,
    now: Timestamp,
) -> sqlx::Result<Option<ConfirmedPayment>> {
    sqlx::query_as!(
        ConfirmedPayment,
        r#"UPDATE payments
           SET status = 'confirmed', captured_amount = ?, confirmed_at = ?, next_check_at = NULL
           WHERE id = ? AND status != 'confirmed'
           RETURNING id, user_id, captured_amount AS "captured_amount!: Santim",
                     due_ids AS "due_ids: Json<Vec<Uuid>>",
                     (SELECT json_group_array(json_array(hex(due_id), amount, round_balance))
                      FROM allocations WHERE payment_id = payments.id)
                         AS "planned_allocations!: Json<AllocationRows>""#,
        captured_amount,
        now,
        payment_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn save_refund_amount(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
    refund_amount: Santim,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET refund_amount = ? WHERE id = ?",
        refund_amount,
        payment_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct ClosedPayment {
    pub user_id: Uuid,
    pub amount: Santim,
}

/// Returns `None` unless the payment was initiated.
pub async fn mark_closed(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
    status: PaymentStatus,
) -> sqlx::Result<Option<ClosedPayment>> {
    sqlx::query_as!(
        ClosedPayment,
        r#"UPDATE payments SET status = ? WHERE id = ? AND status = 'initiated'
           RETURNING user_id, amount AS "amount: Santim""#,
        status,
        payment_id
    )
    .fetch_optional(connection)
    .await
}

pub struct UnconfirmedPayment {
    pub id: Uuid,
    pub status: PaymentStatus,
    pub provider_ref: Option<String>,
    pub created_at: Timestamp,
}

pub async fn list_payments_to_check(
    executor: impl SqliteExecutor<'_>,
    now: Timestamp,
    row_limit: u32,
) -> sqlx::Result<Vec<UnconfirmedPayment>> {
    sqlx::query_as!(
        UnconfirmedPayment,
        "SELECT id, status, provider_ref, created_at FROM payments
         WHERE next_check_at <= ? ORDER BY next_check_at LIMIT ?",
        now,
        row_limit
    )
    .fetch_all(executor)
    .await
}

/// Leaves a confirmed payment unscheduled.
pub async fn schedule_check(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
    next_check_at: Option<Timestamp>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET next_check_at = ? WHERE id = ? AND status != 'confirmed'",
        next_check_at,
        payment_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
