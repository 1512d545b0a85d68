use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{DrawnRound, get_review};
use crate::helpers::{ApiResponse, Member, TestApp};

async fn request_code(app: &TestApp, member: &Member) -> String {
    let body = json!({ "phone": member.phone });
    let response = member.post("/auth/request-code", body).await;
    response.expect_success();
    app.sms.get_last_code(&member.phone).unwrap()
}

async fn put_account(member: &Member, kind: &str, account_number: &str, code: &str) -> ApiResponse {
    let body = json!({
        "kind": kind,
        "providerName": "Awash",
        "accountNumber": account_number,
        "holderName": "Selam Tesfaye",
        "code": code,
    });
    member.put("/me/payout-account", body).await
}

async fn change_to_bank_account(app: &TestApp, member: &Member) -> Value {
    let code = request_code(app, member).await;
    let response = put_account(member, "bank", "1000 2345-6789", &code).await;
    response.expect_success()
}

#[tokio::test]
async fn default_account_is_the_wallet_on_the_members_number() {
    let (_app, member) = TestApp::spawn_with_member("Selam").await;

    let account = member.get("/me/payout-account").await.expect_success();

    assert_eq!(
        account,
        json!({
            "kind": "wallet",
            "providerName": null,
            "accountNumber": member.phone,
            "holderName": "Selam",
            "unblockAt": null,
        })
    );
}

#[tokio::test]
async fn bank_account_number_is_stored_without_separators() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;

    change_to_bank_account(&app, &member).await;

    let account = member.get("/me/payout-account").await.expect_success();
    assert_eq!(account["accountNumber"], "100023456789");
}

#[tokio::test]
async fn wallet_number_is_normalized() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let code = request_code(&app, &member).await;

    let response = put_account(&member, "wallet", "092 233 4455", &code).await;

    assert_eq!(response.expect_success()["accountNumber"], "+251922334455");
}

#[tokio::test]
async fn invalid_account_number_does_not_consume_the_code() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let code = request_code(&app, &member).await;

    let invalid = put_account(&member, "bank", "12x456", &code).await;
    let valid = put_account(&member, "bank", "123456", &code).await;

    invalid.expect_problem(422, "bank_account_number_invalid");
    valid.expect_success();
}

#[tokio::test]
async fn used_code_cannot_change_the_account_again() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let code = request_code(&app, &member).await;
    let first = put_account(&member, "bank", "111111", &code).await;
    first.expect_success();

    let second = put_account(&member, "bank", "222222", &code).await;

    assert_eq!(second.status, 422);
    let account = member.get("/me/payout-account").await.expect_success();
    assert_eq!(account["accountNumber"], "111111");
}

#[tokio::test]
async fn change_notifies_the_member() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;

    change_to_bank_account(&app, &member).await;

    let notifications = member.get("/notifications").await.expect_items();
    assert_eq!(notifications[0]["body"]["kind"], "payoutAccountChanged");
}

#[tokio::test]
async fn change_blocks_claims_for_24_hours() {
    let round = DrawnRound::create_funded().await;
    change_to_bank_account(&round.app, &round.winner).await;

    round.app.clock.advance_time(TimeDelta::seconds(86_399));
    let early = round.claim_payout().await;
    round.app.clock.advance_time(TimeDelta::seconds(1));
    let late = round.claim_payout().await;

    let problem = early.expect_problem(409, "payout_account_recently_changed");
    assert_eq!(problem["unblockAt"], "2027-03-02T15:00:00Z");
    let destination = &late.expect_success()["destination"];
    assert_eq!(destination["accountNumber"], "100023456789");
}

#[tokio::test]
async fn change_leaves_the_destination_of_a_sent_payout() {
    let round = DrawnRound::create_funded().await;
    round.claim_payout().await.expect_success();

    change_to_bank_account(&round.app, &round.winner).await;

    let review = get_review(&round.reviewer, &round.payout_id).await;
    assert_eq!(review["destination"]["accountNumber"], round.winner.phone);
}
