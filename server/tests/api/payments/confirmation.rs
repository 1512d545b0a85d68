use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use zur::gateways::http_payment::SIGNATURE_HEADER;
use zur_test_support::sign_webhook;

use super::scenario::{INITIAL_BALANCES, Scenario};
use crate::helpers::{ApiResponse, select_fields};

fn build_confirmation_body(provider_ref: &Value) -> Vec<u8> {
    let event =
        json!({ "providerRef": provider_ref, "status": "confirmed", "capturedAmount": 50_000 });
    event.to_string().into_bytes()
}

#[tokio::test]
async fn typed_total_is_split_over_both_groups_under_one_receipt() {
    let scenario = Scenario::create().await;
    let payment = scenario.pay_amount(60_000).await;

    assert_eq!(scenario.list_balances().await, [0, 20_000, 50_000, 30_000]);
    assert_eq!(scenario.payer.list_dues().await[0]["status"], "partial");
    assert_eq!(payment["receiptNumber"], "ZUR-000001");
    assert_eq!(
        select_fields(&payment["lines"], &["groupName", "amount", "roundBalance"]),
        json!([["Group A", 50_000, 0], ["Group B", 10_000, 20_000]])
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn later_payment_does_not_change_an_earlier_payments_lines() {
    let scenario = Scenario::create().await;
    let first_payment = scenario.pay_amount(60_000).await;
    scenario.pay_amount(20_000).await;

    assert_eq!(scenario.reload_payment(&first_payment).await, first_payment);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn reported_failure_leaves_dues_unchanged_and_notifies_once() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;
    scenario.fail_payment(&payment).await;

    assert_eq!(scenario.fail_payment(&payment).await["status"], "failed");
    assert_eq!(scenario.list_balances().await, INITIAL_BALANCES);
    assert_eq!(
        scenario.list_payment_notification_kinds().await,
        ["paymentFailed"]
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn duplicate_confirmation_leaves_balances_unchanged() {
    let scenario = Scenario::create().await;
    let payment = scenario.pay_amount(50_000).await;

    assert_eq!(scenario.confirm_payment(&payment).await, payment);
    assert_eq!(scenario.list_balances().await, [0, 30_000, 50_000, 30_000]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn twenty_concurrent_identical_webhooks_apply_once() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;
    scenario.capture_payment(&payment, 50_000);
    join_all((0..20).map(|_| scenario.send_webhook(&payment))).await;

    assert_eq!(scenario.list_balances().await, [0, 30_000, 50_000, 30_000]);
    assert_eq!(
        scenario.list_payment_notification_kinds().await,
        ["paymentConfirmed"]
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn two_payments_for_one_due_lose_no_santim() {
    let scenario = Scenario::create().await;
    let payments = [
        scenario.create_overdue_payment().await,
        scenario.create_overdue_payment().await,
    ];
    let payments = join_all(
        payments
            .iter()
            .map(|payment| scenario.confirm_payment(payment)),
    )
    .await;

    // The second 500 birr pays today's 300. The other 200 are refunded, not paid ahead.
    let refund_amounts = payments
        .iter()
        .map(|payment| payment["refundAmount"].as_i64());
    assert_eq!(refund_amounts.sum::<Option<i64>>(), Some(20_000));
    assert_eq!(scenario.list_balances().await, [0, 0, 50_000, 30_000]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn payment_with_nothing_left_to_pay_is_refunded_in_full() {
    let scenario = Scenario::create().await;
    let late_payment = scenario.create_overdue_payment().await;
    scenario.pay_amount(80_000).await;

    let late_payment = scenario.confirm_payment(&late_payment).await;
    assert_eq!(late_payment["allocations"], json!([]));
    assert_eq!(late_payment["refundAmount"], 50_000);
    assert!(late_payment["refundPayoutId"].is_string());
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn chosen_future_due_is_paid_before_an_overdue_one() {
    let scenario = Scenario::create().await;
    let body = json!({ "dueIds": [scenario.due_ids[3]] });
    scenario
        .app
        .create_confirmed_payment(&scenario.payer, body)
        .await;

    assert_eq!(scenario.list_balances().await, [50_000, 30_000, 50_000, 0]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn smaller_captured_amount_is_what_counts() {
    let scenario = Scenario::create().await;
    let payment = scenario
        .payer
        .create_payment(json!({ "isDueNow": true }))
        .await;
    scenario.capture_payment(&payment, 12_345);
    scenario.send_webhook(&payment).await;

    assert_eq!(
        scenario.list_balances().await,
        [37_655, 30_000, 50_000, 30_000]
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn larger_captured_amount_overflows_to_other_dues_that_are_due_now() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;
    scenario.capture_payment(&payment, 60_000);
    scenario.send_webhook(&payment).await;

    assert_eq!(scenario.list_balances().await, [0, 20_000, 50_000, 30_000]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn confirmation_after_a_failure_is_credited() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;
    scenario.fail_payment(&payment).await;

    assert_eq!(
        scenario.confirm_payment(&payment).await["status"],
        "confirmed"
    );
    assert_eq!(scenario.list_balances().await, [0, 30_000, 50_000, 30_000]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn failure_after_a_confirmation_is_ignored() {
    let scenario = Scenario::create().await;
    let payment = scenario.pay_amount(50_000).await;

    assert_eq!(scenario.fail_payment(&payment).await, payment);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn forged_webhook_changes_nothing() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;
    let body = build_confirmation_body(&payment["providerRef"]);

    let client = &scenario.app.anonymous;
    for signature in [sign_webhook("another-secret", &body), String::new()] {
        let request = client
            .build_request(Method::POST, "/webhooks/payments")
            .await;
        let request = request
            .header(SIGNATURE_HEADER, signature)
            .body(body.clone());
        let response = ApiResponse::fetch(request).await;
        response.expect_problem(401, "unauthenticated");
    }
    assert_eq!(scenario.reload_payment(&payment).await, payment);
    assert_eq!(scenario.list_balances().await, INITIAL_BALANCES);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn webhook_with_an_unknown_provider_ref_is_not_found() {
    let scenario = Scenario::create().await;
    let body = build_confirmation_body(&json!("UNKNOWN1"));

    let status = scenario.app.provider.send_signed_webhook(body).await;
    assert_eq!(status.unwrap(), 404);
}

#[tokio::test]
async fn signed_webhook_with_a_malformed_body_is_refused() {
    let scenario = Scenario::create().await;

    let status = scenario
        .app
        .provider
        .send_signed_webhook(b"{}".to_vec())
        .await;
    assert_eq!(status.unwrap(), 422);
}
