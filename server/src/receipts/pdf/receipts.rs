//! The layouts of payment, payout and refund receipts.

use super::document::Document;
use super::labels::Labels;
use super::letterhead::Headline;
use super::table::{Column, Table};
use crate::domain::Santim;
use crate::ledger::lines::LedgerLine;
use crate::receipts::schemas::{
    PaymentReceiptDetails, PayoutReceiptDetails, ReceiptSummary, RefundReceiptDetails,
};

type LineTable<'document> = Table<'document, 5>;

pub fn lay_out_payment(
    receipt: &ReceiptSummary,
    payment: &PaymentReceiptDetails,
    labels: &'static Labels,
) -> Document {
    let headline = create_headline(labels.amount_paid, payment.amount, labels);
    let mut document = Document::new(receipt, labels.payment_receipt, &headline, labels);
    let reference = (labels.provider_reference, &payment.provider_ref);
    document.add_fields(&list_fields(receipt, Vec::new(), reference, labels));

    let mut table = start_line_table(&mut document, labels.split_heading, labels.group, labels);
    for line in &payment.lines {
        let description = match line.round_balance {
            Some(balance) if balance > Santim::ZERO => {
                format!("{} ({balance} {})", line.group_name, labels.left_to_pay)
            }
            _ => line.group_name.clone(),
        };
        add_line(&mut table, &description, line, line.amount, labels);
    }
    let has_refund = payment.refund_amount > Santim::ZERO;
    if has_refund {
        let amount = payment.refund_amount.to_string();
        table.add_row([labels.overpayment, "", "", "", &amount]);
    }
    table.end_with_total([labels.total, "", "", "", &payment.amount.to_string()]);
    if has_refund {
        document.add_note(labels.overpayment_note);
    }
    document
}

pub fn lay_out_payout(
    receipt: &ReceiptSummary,
    payout: &PayoutReceiptDetails,
    labels: &'static Labels,
) -> Document {
    let headline = create_headline(labels.amount_received, payout.amount, labels);
    let mut document = Document::new(receipt, labels.payout_receipt, &headline, labels);
    let draw_fields = vec![
        (labels.group, payout.group_name.clone()),
        (labels.draw, labels.format_date_time(payout.draw_at)),
        (labels.winning_share, payout.share_index.to_string()),
    ];
    let reference = (labels.transfer_reference, &payout.transfer_reference);
    document.add_fields(&list_fields(receipt, draw_fields, reference, labels));

    let mut table = start_line_table(&mut document, labels.pot_heading, labels.item, labels);
    let (round_number, pot_amount) = (payout.round_number, payout.pot_amount.to_string());
    table.add_row([labels.pot, &round_number.to_string(), "", "", &pot_amount]);
    for line in &payout.deductions {
        let amount = Santim::ZERO - line.amount;
        add_line(&mut table, labels.overdue_dues, line, amount, labels);
    }
    table.end_with_total([
        labels.amount_received,
        "",
        "",
        "",
        &payout.amount.to_string(),
    ]);
    if !payout.deductions.is_empty() {
        document.add_note(labels.deduction_note);
    }
    document
}

pub fn lay_out_refund(
    receipt: &ReceiptSummary,
    refund: &RefundReceiptDetails,
    labels: &'static Labels,
) -> Document {
    let headline = create_headline(labels.amount_refunded, refund.amount, labels);
    let mut document = Document::new(receipt, labels.refund_receipt, &headline, labels);
    let payment_field = (
        labels.payment_receipt,
        refund.payment_receipt_number.to_string(),
    );
    let reference = (labels.transfer_reference, &refund.transfer_reference);
    document.add_fields(&list_fields(
        receipt,
        vec![payment_field],
        reference,
        labels,
    ));
    document.add_note(labels.refund_note);
    document
}

fn create_headline(label: &'static str, amount: Santim, labels: &Labels) -> Headline {
    Headline {
        label,
        text: labels.format_money(amount),
        size: 30.0,
    }
}

fn list_fields(
    receipt: &ReceiptSummary,
    specific_fields: Vec<(&'static str, String)>,
    (reference_label, reference): (&'static str, &Option<String>),
    labels: &Labels,
) -> Vec<(&'static str, String)> {
    let mut fields = vec![
        (labels.member, receipt.member_name.clone()),
        (labels.date, labels.format_date_time(receipt.issued_at)),
    ];
    fields.extend(specific_fields);
    fields.extend(reference.clone().map(|value| (reference_label, value)));
    fields
}

fn start_line_table<'document>(
    document: &'document mut Document,
    heading: &str,
    description_title: &'static str,
    labels: &Labels,
) -> LineTable<'document> {
    let columns = [
        Column::for_text(description_title, 215.0),
        Column::for_text(labels.round, 50.0),
        Column::for_text(labels.due_date, 92.0),
        Column::for_text(labels.shares, 50.0),
        Column::for_number(labels.amount_in_birr, 100.0),
    ];
    Table::start(document, heading, columns)
}

fn add_line(
    table: &mut LineTable,
    description: &str,
    line: &LedgerLine,
    amount: Santim,
    labels: &Labels,
) {
    table.add_row([
        description,
        &line.round_number.to_string(),
        &labels.format_date(line.due_date),
        &line.share_count.to_string(),
        &amount.to_string(),
    ]);
}
