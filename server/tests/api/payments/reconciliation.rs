use chrono::TimeDelta;
use serde_json::{Value, json};
use zur_test_support::{ProviderBehavior, ProviderOutcome};

use super::scenario::{INITIAL_BALANCES, Scenario};
use crate::helpers::get_string;

const PAYMENT_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const CHECK_PERIOD: TimeDelta = TimeDelta::hours(72);
const SECOND: TimeDelta = TimeDelta::seconds(1);

async fn create_initiated_payment() -> (Scenario, Value) {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;
    (scenario, payment)
}

/// The provider has captured the payment, and its webhook is lost.
async fn create_captured_payment() -> (Scenario, Value) {
    let (scenario, payment) = create_initiated_payment().await;
    scenario.capture_payment(&payment, 50_000);
    (scenario, payment)
}

#[tokio::test]
async fn payment_stays_initiated_until_30_minutes_have_passed() {
    let (scenario, payment) = create_initiated_payment().await;

    scenario.run_jobs_after(PAYMENT_LIFETIME - SECOND).await;
    assert_eq!(scenario.get_status(&payment).await, "initiated");
    scenario.run_jobs_after(SECOND).await;
    assert_eq!(scenario.get_status(&payment).await, "expired");
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn expiry_removes_the_allocations_and_notifies_once() {
    let (scenario, payment) = create_initiated_payment().await;
    for _ in 0..2 {
        scenario.run_jobs_after(PAYMENT_LIFETIME).await;
    }

    assert_eq!(
        scenario.reload_payment(&payment).await["allocations"],
        json!([])
    );
    assert_eq!(scenario.list_balances().await, INITIAL_BALANCES);
    assert_eq!(
        scenario.list_payment_notification_kinds().await,
        ["paymentExpired"]
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn confirmation_after_expiry_is_credited_to_the_chosen_dues() {
    let scenario = Scenario::create().await;
    let body = json!({ "dueIds": [scenario.due_ids[2]] });
    let payment = scenario.payer.create_payment(body).await;
    scenario.run_jobs_after(PAYMENT_LIFETIME).await;

    assert_eq!(
        scenario.confirm_payment(&payment).await["status"],
        "confirmed"
    );
    assert_eq!(scenario.list_balances().await, [50_000, 30_000, 0, 30_000]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn status_query_before_expiry_recovers_a_lost_confirmation() {
    let (scenario, _) = create_captured_payment().await;
    scenario.run_jobs_after(PAYMENT_LIFETIME).await;

    assert_eq!(
        scenario.list_payment_notification_kinds().await,
        ["paymentConfirmed"]
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn status_query_recovers_a_lost_failure() {
    let (scenario, payment) = create_initiated_payment().await;
    let provider_ref = get_string(&payment, "providerRef");
    let provider = &scenario.app.provider;
    provider
        .set_outcome(&provider_ref, ProviderOutcome::Failed)
        .unwrap();
    scenario.run_jobs_after(SECOND * 10).await;

    assert_eq!(scenario.get_status(&payment).await, "failed");
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn capture_during_a_provider_outage_is_credited_after_expiry() {
    let (scenario, _) = create_captured_payment().await;
    scenario.app.provider.set_behavior(ProviderBehavior::Fail);
    scenario.run_jobs_after(PAYMENT_LIFETIME).await;
    scenario.app.provider.set_behavior(ProviderBehavior::Accept);
    scenario.run_jobs_after(CHECK_PERIOD).await;

    let kinds = scenario.list_payment_notification_kinds().await;
    assert_eq!(kinds, ["paymentExpired", "paymentConfirmed"]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn failed_payment_is_still_checked() {
    let (scenario, payment) = create_initiated_payment().await;
    scenario.fail_payment(&payment).await;
    scenario.capture_payment(&payment, 50_000);
    scenario.run_jobs_after(PAYMENT_LIFETIME).await;

    assert_eq!(scenario.get_status(&payment).await, "confirmed");
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn status_queries_back_off() {
    let (scenario, _) = create_initiated_payment().await;
    for _ in 0..8 {
        scenario.run_jobs_after(SECOND * 10).await;
    }

    // At 10, 20, 40 and 80 seconds.
    assert_eq!(scenario.app.provider.get_status_query_count(), 4);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn status_queries_end_72_hours_after_expiry() {
    let (scenario, _) = create_initiated_payment().await;
    scenario
        .run_jobs_after(PAYMENT_LIFETIME + CHECK_PERIOD)
        .await;
    scenario.run_jobs_after(TimeDelta::days(1)).await;

    assert_eq!(scenario.app.provider.get_status_query_count(), 1);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn confirmed_payment_is_not_checked() {
    let scenario = Scenario::create().await;
    scenario.pay_amount(50_000).await;
    scenario.run_jobs_after(PAYMENT_LIFETIME).await;

    assert_eq!(scenario.app.provider.get_status_query_count(), 0);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn payment_without_a_checkout_expires_without_a_status_query() {
    let scenario = Scenario::create().await;
    scenario.app.provider.set_behavior(ProviderBehavior::Fail);
    let payment = scenario.create_overdue_payment().await;
    scenario.run_jobs_after(PAYMENT_LIFETIME).await;

    assert_eq!(scenario.get_status(&payment).await, "expired");
    assert_eq!(scenario.app.provider.get_status_query_count(), 0);
    scenario.app.assert_ledger_is_clean().await;
}

const FAIL_RECEIPTS: &str = "
    CREATE TRIGGER fail_receipt BEFORE INSERT ON receipts
    BEGIN SELECT RAISE(ABORT, 'injected failure'); END";

#[tokio::test]
async fn payment_whose_settlement_fails_is_not_queried_on_every_run() {
    let (scenario, _) = create_captured_payment().await;
    scenario.app.execute_sql(FAIL_RECEIPTS).await.unwrap();

    for _ in 0..3 {
        scenario.run_jobs_after(SECOND * 10).await;
    }

    assert_eq!(scenario.app.provider.get_status_query_count(), 1);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn settlement_that_fails_at_the_last_check_is_retried() {
    let (scenario, payment) = create_captured_payment().await;
    let app = &scenario.app;
    app.execute_sql(FAIL_RECEIPTS).await.unwrap();
    scenario
        .run_jobs_after(PAYMENT_LIFETIME + CHECK_PERIOD)
        .await;

    app.execute_sql("DROP TRIGGER fail_receipt").await.unwrap();
    scenario.run_jobs_after(TimeDelta::minutes(1)).await;

    assert_eq!(scenario.get_status(&payment).await, "confirmed");
    app.assert_ledger_is_clean().await;
}
