use chrono::TimeDelta;
use serde_json::{Value, json};
use zur::accounts::profile::set_role;
use zur::domain::{PhoneNumber, Role};

use super::{DrawnRound, create_refund, get_review, post_action};
use crate::helpers::get_string;

#[tokio::test]
async fn concurrent_claims_give_one_success() {
    let round = DrawnRound::create_funded().await;
    let other_reviewer = round.app.create_reviewer("Yonas").await;

    let (first, second) = tokio::join!(
        round.claim_payout(),
        post_action(&other_reviewer, &round.payout_id, "send", json!({}))
    );

    let mut responses = [first, second];
    responses.sort_by_key(|response| response.status);
    let [success, refusal] = responses;
    assert_eq!(success.expect_success()["status"], "sent");
    refusal.expect_problem(409, "payout_not_pending");
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn destination_is_revealed_only_to_the_claimant() {
    let round = DrawnRound::create_funded().await;
    let other_reviewer = round.app.create_reviewer("Yonas").await;
    let pending = get_review(&round.reviewer, &round.payout_id).await;

    let claimed = round.claim_payout().await.expect_success();

    assert_eq!(pending["destination"], Value::Null);
    assert_eq!(claimed["destination"]["accountNumber"], round.winner.phone);
    let other_view = get_review(&other_reviewer, &round.payout_id).await;
    assert_eq!(other_view["destination"], Value::Null);
}

#[tokio::test]
async fn confirmation_issues_the_receipt_and_notifies_the_winner() {
    let round = DrawnRound::create_funded().await;
    let claimed = round.claim_payout().await.expect_success();

    let confirmed = round.confirm_payout(" FT2706 ").await.expect_success();

    assert_eq!(claimed["receiptId"], Value::Null);
    let payout = round.get_winner_payout().await;
    assert_eq!(payout["status"], "confirmed");
    assert_eq!(payout["transferReference"], "FT2706");
    assert_eq!(payout["receiptId"], get_string(&confirmed, "receiptId"));
    let notification = round.get_latest_winner_notification().await;
    assert_eq!(notification["event"], "confirmed");
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn unclaimed_payout_cannot_be_confirmed() {
    let round = DrawnRound::create_funded().await;

    let response = round.confirm_payout("FT1").await;

    response.expect_problem(409, "payout_not_sent");
}

#[tokio::test]
async fn confirmed_payout_accepts_no_further_action() {
    let round = DrawnRound::create_funded().await;
    round.claim_payout().await.expect_success();
    round.confirm_payout("FT1").await.expect_success();

    for action in ["send", "confirm", "fail", "hold", "release"] {
        let body = json!({ "reason": "Mistake", "transferReference": "FT2" });
        assert_eq!(
            round.post_action(action, body).await.status,
            409,
            "{action}"
        );
    }
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn confirmation_requires_a_reference() {
    let round = DrawnRound::create_funded().await;
    round.claim_payout().await.expect_success();

    let response = round.confirm_payout("  ").await;

    response.expect_problem(422, "transfer_reference_required");
}

#[tokio::test]
async fn reference_of_the_wrong_type_is_an_invalid_request() {
    let round = DrawnRound::create_funded().await;
    let body = json!({ "transferReference": 2706 });

    let response = post_action(&round.reviewer, &round.payout_id, "confirm", body).await;

    response.expect_problem(422, "request_invalid");
}

#[tokio::test]
async fn reference_is_unique_regardless_of_case_and_separators() {
    let round = DrawnRound::create_funded().await;
    round.claim_payout().await.expect_success();
    round.confirm_payout("FT2706A").await.expect_success();
    let refund_id = get_string(&create_refund(&round.app, &round.winner).await, "id");
    let claim = post_action(&round.reviewer, &refund_id, "send", json!({}));
    claim.await.expect_success();

    let body = json!({ "transferReference": "ft 2706-a" });
    let response = post_action(&round.reviewer, &refund_id, "confirm", body).await;

    response.expect_problem(409, "transfer_reference_reused");
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn refund_is_claimed_and_confirmed_like_a_payout() {
    let round = DrawnRound::create_funded().await;
    let refund_id = get_string(&create_refund(&round.app, &round.winner).await, "id");
    let claim = post_action(&round.reviewer, &refund_id, "send", Value::Null);
    claim.await.expect_success();

    let body = json!({ "transferReference": "FT1" });
    let response = post_action(&round.reviewer, &refund_id, "confirm", body).await;

    let refund = response.expect_success();
    assert_eq!(refund["amount"], 50_000);
    assert!(refund["receiptId"].is_string());
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn claim_is_exclusive_for_24_hours() {
    let round = DrawnRound::create_funded().await;
    let other_reviewer = round.app.create_reviewer("Yonas").await;
    round.claim_payout().await.expect_success();
    let body = json!({ "transferReference": "FT1" });

    let early = post_action(&other_reviewer, &round.payout_id, "confirm", body.clone()).await;
    round.app.clock.advance_time(TimeDelta::hours(24));
    let late = post_action(&other_reviewer, &round.payout_id, "confirm", body).await;

    let problem = early.expect_problem(409, "payout_claimed_by_other");
    assert_eq!(problem["takeoverAt"], "2027-03-02T15:00:00Z");
    assert_eq!(late.expect_success()["status"], "confirmed");
}

#[tokio::test]
async fn failed_transfer_returns_the_payout_to_pending_and_notifies_the_winner() {
    let round = DrawnRound::create_funded().await;
    round.claim_payout().await.expect_success();

    round.fail_transfer().await.expect_success();

    let payout = round.get_winner_payout().await;
    assert_eq!(payout["status"], "pending");
    assert_eq!(payout["sentAt"], Value::Null);
    assert_eq!(payout["failureReason"], "Wallet closed");
    let notification = round.get_latest_winner_notification().await;
    assert_eq!(notification["event"], "transferFailed");
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn new_claim_clears_the_failure_reason() {
    let round = DrawnRound::create_funded().await;
    round.claim_payout().await.expect_success();
    round.fail_transfer().await.expect_success();

    let payout = round.claim_payout().await.expect_success();

    assert_eq!(payout["failureReason"], Value::Null);
}

#[tokio::test]
async fn winner_sees_the_hold_reason() {
    let round = DrawnRound::create_funded().await;

    round.hold_payout().await.expect_success();

    let payout = round.get_winner_payout().await;
    assert_eq!(payout["holdReason"], "Identity check");
    let notification = round.get_latest_winner_notification().await;
    assert_eq!(notification["event"], "held");
}

#[tokio::test]
async fn hold_blocks_claims_until_its_release() {
    let round = DrawnRound::create_funded().await;
    round.hold_payout().await.expect_success();

    let held_claim = round.claim_payout().await;
    let release = round.post_action("release", Value::Null).await;
    let released_claim = round.claim_payout().await;

    held_claim.expect_problem(409, "payout_held");
    assert_eq!(release.expect_success()["holdReason"], Value::Null);
    released_claim.expect_success();
}

#[tokio::test]
async fn release_requires_a_hold() {
    let round = DrawnRound::create_funded().await;

    let response = round.post_action("release", Value::Null).await;

    response.expect_problem(409, "payout_not_held");
}

#[tokio::test]
async fn hold_requires_a_reason() {
    let round = DrawnRound::create_funded().await;

    let response = round.post_action("hold", json!({ "reason": " " })).await;

    response.expect_problem(422, "text_too_short");
}

#[tokio::test]
async fn reviewer_cannot_handle_their_own_payout() {
    let round = DrawnRound::create_funded().await;
    let phone = PhoneNumber::parse(&round.winner.phone).unwrap();
    let role_change = set_role(&round.app.state.database, phone, Role::Reviewer);
    role_change.await.unwrap();

    for action in ["send", "confirm", "fail", "hold", "release"] {
        let body = json!({ "reason": "My own", "transferReference": "FT1" });
        let response = post_action(&round.winner, &round.payout_id, action, body).await;
        response.expect_problem(403, "own_payout");
    }
}

#[tokio::test]
async fn member_cannot_use_the_review_routes() {
    let round = DrawnRound::create_funded().await;
    let member = &round.other_member;

    for action in ["send", "confirm", "fail", "hold", "release"] {
        let body = json!({ "reason": "Not mine" });
        let response = post_action(member, &round.payout_id, action, body).await;
        response.expect_problem(403, "forbidden");
    }
    let detail_path = format!("payouts/{}", round.payout_id);
    for path in ["payouts", "payouts/totals", &detail_path, "audit-log"] {
        let response = member.get(&format!("/review/{path}")).await;
        response.expect_problem(403, "forbidden");
    }
}
