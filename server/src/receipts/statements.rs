//! A statement lists the confirmed ledger items of a period, one row per group and round.

use chrono::TimeDelta;
use sqlx::SqliteConnection;
use uuid::Uuid;

use super::queries;
use super::schemas::StatementPeriod;
use crate::domain::{ReceiptKind, ReceiptNumber, Santim, Timestamp};
use crate::errors::{RecordError, Result};
use crate::ledger::Window;
use crate::ledger::items::{LedgerItemKind, LedgerItemStatus};
use crate::ledger::service::{LedgerItem, list_items};
use crate::state::AppState;

const MAX_ROW_COUNT: u32 = 10_000;
const RATE_WINDOW: TimeDelta = TimeDelta::hours(24);
const MAX_STATEMENTS_PER_WINDOW: u32 = 50;

#[derive(Debug, Clone)]
pub(super) struct StatementRow {
    pub occurred_at: Timestamp,
    pub receipt_number: Option<ReceiptNumber>,
    pub kind: LedgerItemKind,
    /// `None` for a refund, and for the part of a payment that no due needed.
    pub round: Option<GroupRound>,
    pub amount: Santim,
}

#[derive(Debug, Clone)]
pub(super) struct GroupRound {
    pub group_id: Uuid,
    pub group_name: String,
    pub number: u32,
}

/// Records a statement as of now, and returns the id of its receipt.
pub async fn issue_statement(
    state: &AppState,
    user_id: Uuid,
    period: StatementPeriod,
) -> Result<Uuid> {
    let mut context = state.create_write_context();
    // Refuses an invalid or oversized period before it takes a receipt number.
    list_rows(state, user_id, period, context.now).await?;

    state
        .database
        .run_write_transaction(async move |connection| {
            check_statement_rate(connection, user_id, context.now).await?;
            let (statement_id, receipt_id) = (context.generate_id(), context.generate_id());
            let kind = ReceiptKind::Statement;
            queries::insert_statement(connection, statement_id, user_id, period).await?;
            queries::insert_receipt(
                connection,
                receipt_id,
                user_id,
                kind,
                statement_id,
                context.now,
            )
            .await?;
            Ok(receipt_id)
        })
        .await
}

async fn check_statement_rate(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let issue_times =
        queries::list_statement_times_since(connection, user_id, now - RATE_WINDOW).await?;
    match issue_times.get(MAX_STATEMENTS_PER_WINDOW as usize - 1) {
        Some(oldest_issued_at) => Err(RecordError::TooManyStatements {
            maximum_count: MAX_STATEMENTS_PER_WINDOW,
            retry_after_seconds: now.count_seconds_until(*oldest_issued_at + RATE_WINDOW),
        }
        .into()),
        None => Ok(()),
    }
}

/// The rows of `period` up to and including `issued_at`, oldest first.
pub(super) async fn list_rows(
    state: &AppState,
    user_id: Uuid,
    period: StatementPeriod,
    issued_at: Timestamp,
) -> Result<Vec<StatementRow>> {
    let window = Window::from_dates(Some(period.from), Some(period.to))?
        .end_before((issued_at, Uuid::max()));
    let mut snapshot = state.database.readers.begin().await?;
    let items = list_items(&mut snapshot, user_id, None, window, MAX_ROW_COUNT + 1).await?;

    let item_count = items.len();
    let rows: Vec<StatementRow> = items
        .into_iter()
        .rev()
        .filter(|item| item.summary.status == LedgerItemStatus::Confirmed)
        .flat_map(split_into_rows)
        .collect();
    if item_count.max(rows.len()) > MAX_ROW_COUNT as usize {
        let maximum_row_count = MAX_ROW_COUNT;
        return Err(RecordError::StatementTooLarge { maximum_row_count }.into());
    }
    Ok(rows)
}

fn split_into_rows(LedgerItem { summary, lines }: LedgerItem) -> Vec<StatementRow> {
    let create_row = |round, amount| StatementRow {
        occurred_at: summary.occurred_at,
        receipt_number: summary.receipt_number,
        kind: summary.kind,
        round,
        amount,
    };
    let create_round = |group_id, group_name, number| GroupRound {
        group_id,
        group_name,
        number,
    };

    if matches!(
        summary.kind,
        LedgerItemKind::Payout | LedgerItemKind::Refund
    ) {
        let round = match (summary.group_id, summary.group_name, summary.round_number) {
            (Some(id), Some(name), Some(number)) => Some(create_round(id, name, number)),
            _ => None,
        };
        return vec![create_row(round, summary.amount)];
    }

    let line_rows = lines.into_iter().map(|line| {
        let round = create_round(line.group_id, line.group_name, line.round_number);
        create_row(Some(round), line.amount)
    });
    let overpayment_row =
        (summary.refund_amount > Santim::ZERO).then(|| create_row(None, summary.refund_amount));
    line_rows.chain(overpayment_row).collect()
}
