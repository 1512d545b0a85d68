//! The layout of a statement: totals by group, then every row.

use std::collections::BTreeMap;

use uuid::Uuid;

use super::document::Document;
use super::labels::Labels;
use super::letterhead::Headline;
use super::table::{Column, Table};
use crate::domain::{Santim, Timezone};
use crate::ledger::items::LedgerItemKind::{self, Deduction, Payment, Payout, Refund};
use crate::receipts::schemas::{ReceiptSummary, StatementPeriod};
use crate::receipts::statements::StatementRow;

pub fn lay_out_statement(
    receipt: &ReceiptSummary,
    period: StatementPeriod,
    rows: &[StatementRow],
    labels: &'static Labels,
) -> Document {
    let [from, to] = [period.from, period.to].map(|date| labels.format_date(date));
    let headline = Headline {
        label: labels.period,
        text: format!("{from} – {to}"),
        size: 22.0,
    };
    let mut document = Document::new(receipt, labels.statement, &headline, labels);
    document.add_fields(&[
        (labels.member, receipt.member_name.clone()),
        (labels.issued, labels.format_date_time(receipt.issued_at)),
    ]);

    if rows.is_empty() {
        document.add_note(labels.empty_statement_note);
    } else {
        add_group_totals(&mut document, rows, labels);
        add_rows(&mut document, rows, labels);
        document.add_note(labels.statement_note);
    }
    document
}

fn sum_amounts(rows: &[&StatementRow], kind: LedgerItemKind) -> Santim {
    let matching_rows = rows.iter().filter(|row| row.kind == kind);
    matching_rows.map(|row| row.amount).sum()
}

/// Like the ledger's totals, these keep overpayments and refunds out of paid and received.
fn add_group_totals(document: &mut Document, rows: &[StatementRow], labels: &Labels) {
    // Two groups can have the same name.
    let mut rows_by_group: BTreeMap<(&str, Uuid), Vec<&StatementRow>> = BTreeMap::new();
    let mut rows_without_group = Vec::new();
    for row in rows {
        match &row.round {
            Some(round) => {
                let key = (round.group_name.as_str(), round.group_id);
                rows_by_group.entry(key).or_default().push(row);
            }
            None => rows_without_group.push(row),
        }
    }

    let columns = [
        Column::for_text(labels.group, 207.0),
        Column::for_number(labels.paid, 100.0),
        Column::for_number(labels.deducted, 100.0),
        Column::for_number(labels.received, 100.0),
    ];
    let mut table = Table::start(document, labels.totals_heading, columns);
    let sum_columns = |rows: &[&StatementRow]| {
        [Payment, Deduction, Payout].map(|kind| sum_amounts(rows, kind).to_string())
    };
    for ((name, _), rows) in &rows_by_group {
        let [paid, deducted, received] = sum_columns(rows);
        table.add_row([name, &paid, &deducted, &received]);
    }
    let group_rows: Vec<&StatementRow> = rows_by_group.into_values().flatten().collect();
    let [paid, deducted, received] = sum_columns(&group_rows);
    table.end_with_total([labels.total, &paid, &deducted, &received]);

    if !rows_without_group.is_empty() {
        let fields = [
            (labels.overpayment, Payment),
            (labels.amount_refunded, Refund),
        ];
        document.add_fields(&fields.map(|(label, kind)| {
            (
                label,
                labels.format_money(sum_amounts(&rows_without_group, kind)),
            )
        }));
    }
}

fn add_rows(document: &mut Document, rows: &[StatementRow], labels: &Labels) {
    let columns = [
        Column::for_text(labels.date, 74.0),
        Column::for_text(labels.receipt, 70.0),
        Column::for_text(labels.item, 72.0),
        Column::for_text(labels.group, 169.0),
        Column::for_text(labels.round, 40.0),
        Column::for_number(labels.amount_in_birr, 82.0),
    ];
    let mut table = Table::start(document, labels.rows_heading, columns);
    for row in rows {
        let (group_name, round_number) = match &row.round {
            Some(round) => (round.group_name.as_str(), round.number.to_string()),
            None => (labels.overpayment, String::new()),
        };
        let (kind_label, sign) = match row.kind {
            Payment => (labels.payment, "-"),
            Deduction => (labels.deduction, ""),
            Payout => (labels.payout, "+"),
            Refund => (labels.refund, "+"),
        };
        let receipt_number = row.receipt_number.map(|number| number.to_string());
        table.add_row([
            &labels.format_date(row.occurred_at.to_local_date(Timezone::ADDIS_ABABA)),
            &receipt_number.unwrap_or_default(),
            kind_label,
            group_name,
            &round_number,
            &format!("{sign}{}", row.amount),
        ]);
    }
    table.end();
}
