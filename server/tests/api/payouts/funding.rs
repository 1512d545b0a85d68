use serde_json::{Value, json};

use super::{DrawnRound, get_review, list_payouts, post_action};
use crate::helpers::{TestApp, get_string};

#[tokio::test]
async fn reviewer_sees_cash_shortfall_and_unpaid_dues() {
    let round = DrawnRound::create(0).await;
    round.app.pay_first_due(&round.other_member).await;

    let review = get_review(&round.reviewer, &round.payout_id).await;

    assert_eq!(
        review["funding"],
        json!({ "cashAmount": 50_000, "shortfallAmount": 50_000, "unpaidDuesAmount": 50_000 })
    );
}

#[tokio::test]
async fn payout_above_cash_needs_an_acknowledgement() {
    let round = DrawnRound::create(1).await;

    let unacknowledged = round.claim_payout().await;
    let body = json!({ "acknowledgeShortfall": true });
    let acknowledged = round.post_action("send", body).await;

    let problem = unacknowledged.expect_problem(409, "shortfall_not_acknowledged");
    assert_eq!(problem["shortfallAmount"], 50_000);
    assert_eq!(acknowledged.expect_success()["status"], "sent");
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn deduction_brings_no_cash() {
    let round = DrawnRound::create(0).await;
    let payout_id = round.draw_second_round().await;

    let review = get_review(&round.reviewer, &payout_id).await;
    let claim = post_action(&round.reviewer, &payout_id, "send", json!({})).await;

    assert_eq!(review["amount"], 50_000);
    assert_eq!(review["funding"]["cashAmount"], 0);
    claim.expect_problem(409, "shortfall_not_acknowledged");
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn claim_takes_cash_and_a_failed_transfer_returns_it() {
    let round = DrawnRound::create_funded().await;

    let claimed = round.claim_payout().await.expect_success();
    let failed = round.fail_transfer().await.expect_success();

    assert_eq!(claimed["funding"]["cashAmount"], 0);
    assert_eq!(failed["funding"]["cashAmount"], 100_000);
}

#[tokio::test]
async fn negative_cash_makes_the_whole_payout_a_shortfall() {
    let round = DrawnRound::create(0).await;
    let body = json!({ "acknowledgeShortfall": true });
    round.post_action("send", body).await.expect_success();
    let payout_id = round.draw_second_round().await;

    let review = get_review(&round.reviewer, &payout_id).await;

    assert_eq!(review["funding"]["cashAmount"], -100_000);
    assert_eq!(review["funding"]["shortfallAmount"], review["amount"]);
}

#[tokio::test]
async fn payout_of_zero_is_confirmed_without_a_claim_or_reference() {
    let app = TestApp::spawn().await;
    let reviewer = app.create_reviewer("Hanna").await;
    let selam = app.create_member("Selam").await;
    // With every share, a member who never pays owes a whole pot at the second draw.
    app.create_started_group(&[(&selam, 2)], json!({})).await;
    app.set_time_and_run_jobs("2027-03-08T15:00:00Z").await;
    let payouts = list_payouts(&selam).await;
    let zero_payout = payouts.iter().find(|payout| payout["amount"] == 0).unwrap();

    let payout_id = get_string(zero_payout, "id");
    let response = post_action(&reviewer, &payout_id, "confirm", json!({})).await;

    let confirmed = response.expect_success();
    assert_eq!(confirmed["transferReference"], Value::Null);
    assert!(confirmed["receiptId"].is_string());
    app.assert_ledger_is_clean().await;
}
