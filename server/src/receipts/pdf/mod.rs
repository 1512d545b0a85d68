//! Lays out receipts and statements as A4 documents. Lengths are in points, from the top left.

mod canvas;
mod colors;
mod document;
mod fonts;
mod labels;
mod letterhead;
mod receipts;
mod statement;
mod table;

use self::labels::Labels;
use super::schemas::{Receipt, ReceiptDetails};
use super::statements::StatementRow;
use crate::domain::Language;

/// CPU-bound. Only a statement uses `statement_rows`.
pub(super) fn render_receipt(
    Receipt {
        summary, details, ..
    }: &Receipt,
    statement_rows: &[StatementRow],
    language: Language,
) -> anyhow::Result<Vec<u8>> {
    let labels = Labels::get_for_language(language);
    let document = match details {
        ReceiptDetails::Payment(payment) => receipts::lay_out_payment(summary, payment, labels),
        ReceiptDetails::Payout(payout) => receipts::lay_out_payout(summary, payout, labels),
        ReceiptDetails::Refund(refund) => receipts::lay_out_refund(summary, refund, labels),
        ReceiptDetails::Statement(period) => {
            statement::lay_out_statement(summary, *period, statement_rows, labels)
        }
    };
    document.into_pdf()
}
