use sqlx::SqliteConnection;
use uuid::Uuid;

use super::schemas::{
    PaymentReceiptDetails, PayoutReceiptDetails, ReceiptSummary, RefundReceiptDetails,
    StatementPeriod,
};
use crate::domain::{ReceiptKind, Timestamp};
use crate::ledger::lines::{list_deduction_lines, list_payment_lines};

/// Issues the next receipt number for the payment, payout or statement `ref_id`.
pub async fn insert_receipt(
    connection: &mut SqliteConnection,
    receipt_id: Uuid,
    user_id: Uuid,
    kind: ReceiptKind,
    ref_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO receipts (id, user_id, kind, ref_id, issued_at) VALUES (?, ?, ?, ?, ?)",
        receipt_id,
        user_id,
        kind,
        ref_id,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns `None` for another user's receipt.
pub(super) async fn find_receipt(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    receipt_id: Uuid,
) -> sqlx::Result<Option<ReceiptSummary>> {
    sqlx::query_as!(
        ReceiptSummary,
        "SELECT receipts.id, number, kind, ref_id, issued_at, display_name AS member_name
         FROM receipts JOIN users ON users.id = receipts.user_id
         WHERE receipts.id = ? AND user_id = ?",
        receipt_id,
        user_id
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn get_payment_details(
    connection: &mut SqliteConnection,
    payment_id: Uuid,
) -> sqlx::Result<PaymentReceiptDetails> {
    let payment = sqlx::query!(
        r#"SELECT captured_amount AS "amount!", refund_amount, provider_ref
           FROM payments WHERE id = ?"#,
        payment_id
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(PaymentReceiptDetails {
        amount: payment.amount,
        refund_amount: payment.refund_amount,
        provider_ref: payment.provider_ref,
        lines: list_payment_lines(connection, &[payment_id]).await?,
    })
}

/// Returns `None` if `payout_id` is a refund.
pub(super) async fn find_payout_details(
    connection: &mut SqliteConnection,
    payout_id: Uuid,
) -> sqlx::Result<Option<PayoutReceiptDetails>> {
    let payout = sqlx::query!(
        r#"SELECT payouts.amount, transfer_reference, groups.name AS group_name,
                  rounds.id AS round_id, rounds.number AS "round_number!", pot_amount, draw_at,
                  share_index AS "share_index!"
           FROM payouts
           JOIN rounds ON rounds.id = payouts.round_id
           JOIN groups ON groups.id = rounds.group_id
           JOIN shares ON shares.id = rounds.winner_share_id
           WHERE payouts.id = ?"#,
        payout_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(payout) = payout else {
        return Ok(None);
    };
    Ok(Some(PayoutReceiptDetails {
        amount: payout.amount,
        pot_amount: payout.pot_amount,
        group_name: payout.group_name,
        round_number: payout.round_number,
        share_index: payout.share_index,
        draw_at: payout.draw_at,
        transfer_reference: payout.transfer_reference,
        deductions: list_deduction_lines(connection, &[payout.round_id]).await?,
    }))
}

pub(super) async fn get_refund_details(
    connection: &mut SqliteConnection,
    payout_id: Uuid,
) -> sqlx::Result<RefundReceiptDetails> {
    sqlx::query_as!(
        RefundReceiptDetails,
        r#"SELECT amount, receipts.number AS "payment_receipt_number!", transfer_reference
           FROM payouts JOIN receipts ON receipts.ref_id = payouts.payment_id
           WHERE payouts.id = ?"#,
        payout_id
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn get_statement_period(
    connection: &mut SqliteConnection,
    statement_id: Uuid,
) -> sqlx::Result<StatementPeriod> {
    sqlx::query_as!(
        StatementPeriod,
        r#"SELECT from_date AS "from: chrono::NaiveDate", to_date AS "to: chrono::NaiveDate"
           FROM statements WHERE id = ?"#,
        statement_id
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn insert_statement(
    connection: &mut SqliteConnection,
    statement_id: Uuid,
    user_id: Uuid,
    period: StatementPeriod,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO statements (id, user_id, from_date, to_date) VALUES (?, ?, ?, ?)",
        statement_id,
        user_id,
        period.from,
        period.to
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Newest first.
pub(super) async fn list_statement_times_since(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    since: Timestamp,
) -> sqlx::Result<Vec<Timestamp>> {
    sqlx::query_scalar!(
        "SELECT issued_at FROM receipts
         WHERE user_id = ? AND kind = 'statement' AND issued_at > ? ORDER BY issued_at DESC",
        user_id,
        since
    )
    .fetch_all(connection)
    .await
}
