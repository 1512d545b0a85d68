//! The sources of ledger items. Each query returns its newest `limit` rows in the window.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Window;
use crate::domain::{ReceiptNumber, Santim, Timestamp, define_text_enum};

define_text_enum! { LedgerItemKind { Payment, Deduction, Payout, Refund } }
define_text_enum! { LedgerItemStatus { Pending, Confirmed, Failed, Expired } }

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerItemSummary {
    /// The id of the payment, payout or refund. A deduction has the id of its round.
    pub id: Uuid,
    pub kind: LedgerItemKind,
    pub status: LedgerItemStatus,
    /// The time of confirmation, or of creation for an item that is not confirmed.
    pub occurred_at: Timestamp,
    /// With a group filter, a payment's amount is only that group's part.
    pub amount: Santim,
    /// The part of a payment's `amount` that no due needed.
    pub refund_amount: Santim,
    /// Set for a deduction, a payout and a refund.
    #[schema(required)]
    pub payout_id: Option<Uuid>,
    /// Set for a deduction and a payout, like `groupName` and `roundNumber`.
    #[schema(required)]
    pub group_id: Option<Uuid>,
    #[schema(required)]
    pub group_name: Option<String>,
    #[schema(required)]
    pub round_number: Option<u32>,
    /// A deduction is itemized on the receipt of its payout.
    #[schema(required)]
    pub receipt_id: Option<Uuid>,
    #[schema(required)]
    pub receipt_number: Option<ReceiptNumber>,
}

impl LedgerItemSummary {
    pub fn get_sort_key(&self) -> (Timestamp, Uuid) {
        (self.occurred_at, self.id)
    }
}

struct PaymentRow {
    id: Uuid,
    status: LedgerItemStatus,
    occurred_at: Timestamp,
    amount: Santim,
    refund_amount: Santim,
    receipt_id: Option<Uuid>,
    receipt_number: Option<ReceiptNumber>,
}

impl From<PaymentRow> for LedgerItemSummary {
    fn from(payment: PaymentRow) -> Self {
        Self {
            id: payment.id,
            kind: LedgerItemKind::Payment,
            status: payment.status,
            occurred_at: payment.occurred_at,
            amount: payment.amount,
            refund_amount: payment.refund_amount,
            payout_id: None,
            group_id: None,
            group_name: None,
            round_number: None,
            receipt_id: payment.receipt_id,
            receipt_number: payment.receipt_number,
        }
    }
}

/// Confirmed, failed and expired payments.
pub(super) async fn list_payments(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    window: Window,
    limit: u32,
) -> sqlx::Result<Vec<LedgerItemSummary>> {
    sqlx::query_as!(
        PaymentRow,
        r#"SELECT page.id AS "id!: Uuid", page.status AS "status!: LedgerItemStatus",
                  page.occurred_at AS "occurred_at!: Timestamp", page.amount AS "amount!: Santim",
                  page.refund_amount AS "refund_amount!: Santim",
                  receipts.id AS "receipt_id?", receipts.number AS "receipt_number?"
           FROM (
               SELECT id, status, confirmed_at AS occurred_at, captured_amount AS amount,
                      refund_amount
               FROM payments
               WHERE user_id = ?1 AND status = 'confirmed'
                 AND confirmed_at BETWEEN ?2 AND ?3 AND (confirmed_at, id) < (?3, ?4)
               UNION ALL
               SELECT id, status, created_at, amount, 0
               FROM payments
               WHERE user_id = ?1 AND status IN ('failed', 'expired')
                 AND created_at BETWEEN ?2 AND ?3 AND (created_at, id) < (?3, ?4)
               ORDER BY occurred_at DESC, id DESC LIMIT ?5
           ) AS page
           LEFT JOIN receipts ON receipts.ref_id = page.id"#,
        user_id,
        window.start_at,
        window.end_at,
        window.end_id,
        limit
    )
    .map(LedgerItemSummary::from)
    .fetch_all(connection)
    .await
}

/// Confirmed payments that went to `group_id`, each with that group's part as its amount.
pub(super) async fn list_group_payments(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_id: Uuid,
    window: Window,
    limit: u32,
) -> sqlx::Result<Vec<LedgerItemSummary>> {
    sqlx::query_as!(
        PaymentRow,
        r#"SELECT page.id AS "id!: Uuid", 'confirmed' AS "status!: LedgerItemStatus",
                  page.confirmed_at AS "occurred_at!: Timestamp", page.amount AS "amount!: Santim",
                  0 AS "refund_amount!: Santim",
                  receipts.id AS "receipt_id?", receipts.number AS "receipt_number?"
           FROM (
               SELECT payment_id AS id, confirmed_at, amount
               FROM group_payments
               WHERE user_id = ?1 AND group_id = ?2
                 AND confirmed_at >= ?3 AND (confirmed_at, payment_id) < (?4, ?5)
               ORDER BY confirmed_at DESC, payment_id DESC LIMIT ?6
           ) AS page
           LEFT JOIN receipts ON receipts.ref_id = page.id"#,
        user_id,
        group_id,
        window.start_at,
        window.end_at,
        window.end_id,
        limit
    )
    .map(LedgerItemSummary::from)
    .fetch_all(connection)
    .await
}

/// Payouts, refunds and deductions.
pub(super) async fn list_payout_items(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_id: Option<Uuid>,
    window: Window,
    limit: u32,
) -> sqlx::Result<Vec<LedgerItemSummary>> {
    sqlx::query_as!(
        LedgerItemSummary,
        r#"SELECT page.id AS "id!: Uuid", page.kind AS "kind!: LedgerItemKind",
                  page.status AS "status!: LedgerItemStatus",
                  page.occurred_at AS "occurred_at!: Timestamp", page.amount AS "amount!: Santim",
                  0 AS "refund_amount!: Santim", page.payout_id AS "payout_id?: Uuid",
                  groups.id AS "group_id?", groups.name AS "group_name?",
                  rounds.number AS "round_number?",
                  receipts.id AS "receipt_id?", receipts.number AS "receipt_number?"
           FROM (
               SELECT id, kind, status, occurred_at, amount, payout_id, round_id
               FROM payout_ledger_items
               WHERE user_id = ?1 AND (?2 IS NULL OR group_id = ?2)
                 AND occurred_at >= ?3 AND (occurred_at, id) < (?4, ?5)
               ORDER BY occurred_at DESC, id DESC LIMIT ?6
           ) AS page
           LEFT JOIN rounds ON rounds.id = page.round_id
           LEFT JOIN groups ON groups.id = rounds.group_id
           LEFT JOIN receipts ON receipts.ref_id = page.payout_id"#,
        user_id,
        group_id,
        window.start_at,
        window.end_at,
        window.end_id,
        limit
    )
    .fetch_all(connection)
    .await
}
