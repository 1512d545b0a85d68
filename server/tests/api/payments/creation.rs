use std::collections::HashSet;

use futures_util::future::join_all;
use serde_json::{Value, json};
use zur::domain::Santim;
use zur_test_support::ProviderBehavior;

use super::scenario::{INITIAL_BALANCES, Scenario};
use crate::helpers::{ApiResponse, get_string};

async fn post_amount(scenario: &Scenario, idempotency_key: &str, amount: i64) -> ApiResponse {
    let body = json!({ "amount": amount });
    scenario.payer.post_payment(idempotency_key, body).await
}

/// Returns a request for what is due now, with the hash of its current preview.
async fn build_previewed_request(scenario: &Scenario) -> Value {
    let mut request = json!({ "isDueNow": true });
    let preview = scenario.payer.post("/payments/preview", request.clone());
    request["previewHash"] = preview.await.expect_success()["previewHash"].take();
    request
}

#[tokio::test]
async fn provider_is_asked_for_the_sum_of_the_split() {
    let scenario = Scenario::create().await;
    let request = build_previewed_request(&scenario).await;
    let payment = scenario.payer.create_payment(request).await;

    let provider_ref = get_string(&payment, "providerRef");
    let requested_amount = scenario.app.provider.find_amount(&provider_ref);
    assert_eq!(requested_amount, Some(Santim(80_000)));
    assert!(get_string(&payment, "checkoutUrl").contains(&provider_ref));
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn initiated_payment_changes_no_due() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;

    assert_eq!(payment["status"], "initiated");
    assert_eq!(payment["receiptId"], Value::Null);
    assert_eq!(scenario.list_balances().await, INITIAL_BALANCES);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn twenty_concurrent_identical_requests_make_one_payment() {
    let scenario = Scenario::create().await;
    let responses = join_all((0..20).map(|_| post_amount(&scenario, "key", 60_000))).await;

    let payment_ids: HashSet<String> = responses
        .into_iter()
        .map(|response| get_string(&response.expect_success(), "id"))
        .collect();
    assert_eq!(payment_ids.len(), 1);
    assert_eq!(scenario.app.provider.get_initiate_count(), 1);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn replay_after_confirmation_returns_the_confirmed_payment() {
    let scenario = Scenario::create().await;
    let request = build_previewed_request(&scenario).await;
    let response = scenario.payer.post_payment("key", request.clone()).await;
    let confirmed_payment = scenario.confirm_payment(&response.expect_success()).await;

    let replay = scenario.payer.post_payment("key", request).await;
    assert_eq!(replay.expect_success(), confirmed_payment);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn same_key_with_another_body_is_refused() {
    let scenario = Scenario::create().await;
    post_amount(&scenario, "key", 60_000).await.expect_success();

    let response = post_amount(&scenario, "key", 70_000).await;
    response.expect_problem(409, "idempotency_key_reused");
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn members_do_not_share_idempotency_keys() {
    let scenario = Scenario::create().await;
    post_amount(&scenario, "key", 60_000).await.expect_success();

    let body = json!({ "amount": 60_000 });
    let response = scenario.other_member.post_payment("key", body).await;
    assert_eq!(
        response.expect_success()["userId"],
        json!(scenario.other_member.id)
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn missing_or_oversized_idempotency_key_is_refused() {
    let scenario = Scenario::create().await;
    let responses = [
        scenario
            .payer
            .post("/payments", json!({ "amount": 60_000 }))
            .await,
        post_amount(&scenario, "", 60_000).await,
        post_amount(&scenario, &"k".repeat(129), 60_000).await,
    ];
    for response in responses {
        response.expect_problem(422, "request_invalid");
    }
}

#[tokio::test]
async fn split_that_changed_since_the_preview_is_refused() {
    let scenario = Scenario::create().await;
    let request = build_previewed_request(&scenario).await;
    scenario.pay_amount(30_000).await;

    let response = scenario.payer.post_payment("key", request).await;
    response.expect_problem(409, "preview_outdated");
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn provider_refusal_fails_the_payment() {
    let scenario = Scenario::create().await;
    scenario.app.provider.set_behavior(ProviderBehavior::Refuse);

    assert_eq!(scenario.create_overdue_payment().await["status"], "failed");
    assert_eq!(scenario.list_balances().await, INITIAL_BALANCES);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn replay_after_a_provider_outage_does_not_call_the_provider_again() {
    let scenario = Scenario::create().await;
    scenario.app.provider.set_behavior(ProviderBehavior::Fail);
    post_amount(&scenario, "key", 60_000).await.expect_success();
    scenario.app.provider.set_behavior(ProviderBehavior::Accept);

    let payment = post_amount(&scenario, "key", 60_000).await.expect_success();
    assert_eq!(payment["status"], "initiated");
    assert_eq!(payment["checkoutUrl"], Value::Null);
    assert_eq!(scenario.app.provider.get_initiate_count(), 1);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn another_members_payment_is_not_found() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;

    let path = format!("/payments/{}", get_string(&payment, "id"));
    let response = scenario.other_member.get(&path).await;
    response.expect_problem(404, "not_found");
}
