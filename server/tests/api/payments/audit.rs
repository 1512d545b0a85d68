//! The audit must be able to fail: each test corrupts a consistent ledger.

use std::collections::BTreeSet;

use chrono::TimeDelta;
use zur::audit::audit_ledger;

use super::scenario::Scenario;

/// Runs `corrupting_sql` after one payment and every draw, and returns the violated invariants.
async fn list_violated_invariants(corrupting_sql: &'static str) -> Vec<u8> {
    let scenario = Scenario::create().await;
    scenario.pay_amount(60_000).await;
    scenario.run_jobs_after(TimeDelta::days(8)).await;
    scenario.app.assert_ledger_is_clean().await;

    scenario.app.execute_sql(corrupting_sql).await.unwrap();
    let violations = audit_ledger(&scenario.app.state.database.readers)
        .await
        .unwrap();
    let invariants = violations.iter().map(|violation| violation.invariant);
    BTreeSet::from_iter(invariants).into_iter().collect()
}

#[tokio::test]
async fn audit_finds_a_captured_amount_that_is_not_allocated() {
    let sql = "UPDATE payments SET captured_amount = captured_amount + 1";
    assert_eq!(list_violated_invariants(sql).await, [1]);
}

#[tokio::test]
async fn audit_finds_a_refund_without_its_payout() {
    let sql = "UPDATE payments SET captured_amount = captured_amount + 1, refund_amount = 1";
    assert_eq!(list_violated_invariants(sql).await, [1]);
}

#[tokio::test]
async fn audit_finds_a_paid_amount_without_an_allocation() {
    let sql = "UPDATE dues SET paid_amount = 1 WHERE paid_amount = 0";
    assert_eq!(list_violated_invariants(sql).await, [2]);
}

#[tokio::test]
async fn audit_finds_a_payout_that_differs_from_the_pot() {
    let sql = "UPDATE payouts SET amount = amount + 1";
    assert_eq!(list_violated_invariants(sql).await, [3]);
}

#[tokio::test]
async fn audit_finds_a_drawn_round_without_a_payout() {
    let sql = "DELETE FROM payouts WHERE id NOT IN (SELECT payout_id FROM deductions)";
    assert_eq!(list_violated_invariants(sql).await, [3]);
}

#[tokio::test]
async fn audit_finds_a_replaced_seed() {
    let sql = "UPDATE rounds SET seed = 'replaced'";
    assert_eq!(list_violated_invariants(sql).await, [4]);
}

#[tokio::test]
async fn audit_finds_a_winning_share_that_could_win_again() {
    let sql = "UPDATE shares SET won_round_id = NULL";
    assert_eq!(list_violated_invariants(sql).await, [4]);
}

#[tokio::test]
async fn audit_finds_oversold_shares() {
    let sql = "UPDATE memberships SET shares = 2";
    assert_eq!(list_violated_invariants(sql).await, [5]);
}

#[tokio::test]
async fn audit_finds_a_missing_due() {
    let sql = "DELETE FROM dues WHERE paid_amount = 0";
    assert_eq!(list_violated_invariants(sql).await, [5]);
}

#[tokio::test]
async fn audit_finds_a_missing_receipt() {
    assert_eq!(list_violated_invariants("DELETE FROM receipts").await, [6]);
}

#[tokio::test]
async fn audit_finds_a_gap_in_receipt_numbers() {
    let sql = "UPDATE receipts SET number = number + 1";
    assert_eq!(list_violated_invariants(sql).await, [6]);
}
