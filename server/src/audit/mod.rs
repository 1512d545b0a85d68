//! The ledger invariants, which `docs/payments.md` lists by number.

mod draws;
mod queries;

use std::fmt;

use serde::Serialize;
use sqlx::SqlitePool;
use uuid::Uuid;

#[derive(Debug, PartialEq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Violation {
    pub invariant: u8,
    pub description: &'static str,
    /// The id of the row that `description` is about.
    pub row_id: Uuid,
}

impl fmt::Display for Violation {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let Self {
            invariant,
            description,
            row_id,
        } = self;
        write!(formatter, "invariant {invariant}: {description} ({row_id})")
    }
}

/// Checks every invariant against one snapshot of the database. It reads every money record.
pub async fn audit_ledger(readers: &SqlitePool) -> sqlx::Result<Vec<Violation>> {
    let mut snapshot = readers.begin().await?;
    let checks = [
        (
            1,
            "the payment's allocations and refund do not match its status and amount",
            queries::list_unbalanced_payments(&mut snapshot).await?,
        ),
        (
            2,
            "the due's paid_amount differs from its applied allocations and deductions",
            queries::list_unbalanced_dues(&mut snapshot).await?,
        ),
        (
            3,
            "the round's payout and deductions do not match its winner and pot",
            queries::list_unbalanced_rounds(&mut snapshot).await?,
        ),
        (
            3,
            "the payout has a deduction for a due of another group or member",
            queries::list_payouts_with_foreign_deductions(&mut snapshot).await?,
        ),
        (
            4,
            "the round is drawn out of order, or its result does not recompute from its seed",
            draws::list_irreproducible_rounds(&mut snapshot).await?,
        ),
        (
            4,
            "the share's won_round_id differs from the round that names it as the winner",
            queries::list_shares_with_mismatched_wins(&mut snapshot).await?,
        ),
        (
            5,
            "the group's shares, rounds or dues do not match its total_shares",
            queries::list_miscounted_groups(&mut snapshot).await?,
        ),
        (
            6,
            "the payment or payout must have a receipt exactly when it is confirmed",
            queries::list_mismatched_receipt_subjects(&mut snapshot).await?,
        ),
        (
            6,
            "the number before the receipt's is missing",
            queries::list_receipts_after_gaps(&mut snapshot).await?,
        ),
    ];
    let violations = checks
        .into_iter()
        .flat_map(|(invariant, description, row_ids)| {
            row_ids.into_iter().map(move |row_id| Violation {
                invariant,
                description,
                row_id,
            })
        });
    Ok(violations.collect())
}
