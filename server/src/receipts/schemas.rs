use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{ReceiptKind, ReceiptNumber, Santim, Timestamp};
use crate::ledger::lines::LedgerLine;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    #[serde(flatten)]
    pub summary: ReceiptSummary,
    /// The API path of the PDF, relative to the server's address.
    pub pdf_path: String,
    pub details: ReceiptDetails,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceiptSummary {
    pub id: Uuid,
    pub number: ReceiptNumber,
    /// A refund's receipt has the kind `payout`.
    pub kind: ReceiptKind,
    /// The id of the payment, payout or statement.
    pub ref_id: Uuid,
    pub issued_at: Timestamp,
    pub member_name: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ReceiptDetails {
    Payment(PaymentReceiptDetails),
    Payout(PayoutReceiptDetails),
    Refund(RefundReceiptDetails),
    Statement(StatementPeriod),
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentReceiptDetails {
    /// What the provider captured: the lines plus `refundAmount`.
    pub amount: Santim,
    pub refund_amount: Santim,
    #[schema(required)]
    pub provider_ref: Option<String>,
    pub lines: Vec<LedgerLine>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutReceiptDetails {
    /// `potAmount` less the deductions.
    pub amount: Santim,
    pub pot_amount: Santim,
    pub group_name: String,
    pub round_number: u32,
    pub share_index: u32,
    pub draw_at: Timestamp,
    /// Null for a payout of 0.
    #[schema(required)]
    pub transfer_reference: Option<String>,
    pub deductions: Vec<LedgerLine>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefundReceiptDetails {
    pub amount: Santim,
    /// The receipt of the payment that exceeded the dues.
    pub payment_receipt_number: ReceiptNumber,
    #[schema(required)]
    pub transfer_reference: Option<String>,
}

/// Days in Addis Ababa time, both included.
#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct StatementPeriod {
    pub from: NaiveDate,
    pub to: NaiveDate,
}
