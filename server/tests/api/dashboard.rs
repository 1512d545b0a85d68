use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use crate::helpers::{ApiResponse, Member, TestApp, get_string, parse_time, select_fields};
use crate::payments::scenario::Scenario;

async fn get_dashboard(member: &Member) -> Value {
    member.get("/dashboard").await.expect_success()
}

/// Saved, paid, received and outstanding.
async fn get_totals(member: &Member) -> [i64; 4] {
    let dashboard = get_dashboard(member).await;
    [
        "totalSaved",
        "totalPaid",
        "totalReceived",
        "totalOutstanding",
    ]
    .map(|key| dashboard[key].as_i64().unwrap())
}

async fn confirm_all_payouts(app: &TestApp) {
    let reviewer = app.create_reviewer("Hanna").await;
    for payout in reviewer.get("/review/payouts").await.expect_items() {
        let payout_id = get_string(&payout, "id");
        let steps = [
            ("send", json!({ "acknowledgeShortfall": true })),
            ("confirm", json!({ "transferReference": payout_id })),
        ];
        for (action, body) in steps {
            let path = format!("/review/payouts/{payout_id}/{action}");
            reviewer.post(&path, body).await.expect_success();
        }
    }
}

#[tokio::test]
async fn new_member_has_no_groups_and_totals_of_zero() {
    let (_app, member) = TestApp::spawn_with_member("Selam").await;

    let dashboard = get_dashboard(&member).await;
    assert_eq!(dashboard["displayName"], "Selam");
    assert_eq!(
        dashboard["groupCounts"],
        json!({ "active": 0, "waiting": 0 })
    );
    assert_eq!(dashboard["nextDues"], json!([]));
    assert_eq!(get_totals(&member).await, [0; 4]);
}

#[tokio::test]
async fn group_counts_separate_started_groups_from_waiting_ones() {
    let scenario = Scenario::create().await;
    scenario
        .payer
        .create_group(json!({ "startDate": "2027-04-01" }))
        .await;

    let group_counts = &get_dashboard(&scenario.payer).await["groupCounts"];
    assert_eq!(*group_counts, json!({ "active": 2, "waiting": 1 }));
}

#[tokio::test]
async fn only_confirmed_payments_count_toward_the_totals() {
    let scenario = Scenario::create().await;
    scenario.pay_amount(60_000).await;
    scenario
        .payer
        .create_payment(json!({ "amount": 20_000 }))
        .await;

    assert_eq!(
        get_totals(&scenario.payer).await,
        [60_000, 60_000, 0, 100_000]
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn refund_counts_as_neither_paid_nor_received() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;
    scenario.capture_payment(&payment, 100_000);
    scenario.send_webhook(&payment).await;
    confirm_all_payouts(&scenario.app).await;

    assert_eq!(
        get_totals(&scenario.payer).await,
        [80_000, 80_000, 0, 80_000]
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn paid_equals_received_and_saved_is_zero_once_all_groups_are_settled() {
    let scenario = Scenario::create().await;
    scenario.pay_amount(160_000).await;
    scenario.run_jobs_after(TimeDelta::days(8)).await;
    confirm_all_payouts(&scenario.app).await;

    assert_eq!(get_totals(&scenario.payer).await, [0, 160_000, 160_000, 0]);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn unconfirmed_pot_is_pending_and_not_yet_received() {
    let scenario = Scenario::create().await;
    scenario.pay_amount(160_000).await;
    scenario.run_jobs_after(TimeDelta::days(8)).await;

    let dashboard = get_dashboard(&scenario.payer).await;
    assert_eq!(dashboard["pendingPayout"]["kind"], "pot");
    assert_eq!(dashboard["totalReceived"], 0);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn due_now_holds_overdue_dues_and_todays_by_group() {
    let scenario = Scenario::create().await;

    let due_now = &get_dashboard(&scenario.payer).await["dueNow"];
    assert_eq!(due_now["amount"], 80_000);
    assert_eq!(due_now["overdueRoundCount"], 1);
    let groups = select_fields(&due_now["groups"], &["amount", "overdueAmount"]);
    assert_eq!(groups, json!([[50_000, 50_000], [30_000, 0]]));
}

#[tokio::test]
async fn next_dues_are_five_rounds_with_their_shares_summed() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let other_member = app.create_member("Abebe").await;
    app.create_started_group(&[(&member, 2), (&other_member, 5)], json!({}))
        .await;
    app.create_confirmed_payment(&member, json!({ "amount": 120_000 }))
        .await;

    let next_dues = &get_dashboard(&member).await["nextDues"];
    let keys = ["roundNumber", "daysUntilDue", "shareCount", "balance"];
    let expected = json!([
        [2, 7, 2, 80_000],
        [3, 14, 2, 100_000],
        [4, 21, 2, 100_000],
        [5, 28, 2, 100_000],
        [6, 35, 2, 100_000],
    ]);
    assert_eq!(select_fields(next_dues, &keys), expected);
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn upcoming_draws_are_the_undrawn_rounds_of_the_next_24_hours() {
    let scenario = Scenario::create().await;
    scenario.app.run_jobs().await;

    let draws = &get_dashboard(&scenario.payer).await["upcomingDraws"];
    let fields = select_fields(draws, &["groupId", "drawAt", "potAmount"]);
    assert_eq!(
        fields,
        json!([[scenario.group_b_id, "2027-03-03T15:00:00Z", 60_000]])
    );
}

#[tokio::test]
async fn chart_months_change_at_midnight_in_addis_ababa() {
    let scenario = Scenario::create().await;
    for (now, amount) in [
        ("2027-03-31T20:59:59Z", 50_000),
        ("2027-03-31T21:00:00Z", 30_000),
    ] {
        scenario.app.clock.set_time(parse_time(now));
        scenario.pay_amount(amount).await;
    }

    let months = &get_dashboard(&scenario.payer).await["paidAmountsByMonth"];
    let expected = json!([
        ["2026-11-01", 0],
        ["2026-12-01", 0],
        ["2027-01-01", 0],
        ["2027-02-01", 0],
        ["2027-03-01", 50_000],
        ["2027-04-01", 30_000],
    ]);
    assert_eq!(select_fields(months, &["month", "amount"]), expected);
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn payment_is_pending_until_its_outcome() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;

    let expected = json!({ "id": payment["id"], "amount": 50_000 });
    assert_eq!(
        get_dashboard(&scenario.payer).await["pendingPayment"],
        expected
    );
    scenario.confirm_payment(&payment).await;
    assert_eq!(
        get_dashboard(&scenario.payer).await["pendingPayment"],
        Value::Null
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn confirmation_raises_the_unread_notification_count() {
    let scenario = Scenario::create().await;
    let get_unread_count = async || {
        get_dashboard(&scenario.payer).await["unreadNotificationCount"]
            .as_u64()
            .unwrap()
    };
    let initial_count = get_unread_count().await;
    scenario.pay_amount(50_000).await;

    assert_eq!(get_unread_count().await, initial_count + 1);
}

#[tokio::test]
async fn only_a_reviewer_gets_the_queue_counts() {
    let scenario = Scenario::create().await;
    let reviewer = scenario.app.create_reviewer("Hanna").await;
    let terms = json!({ "visibility": "public", "startDate": "2027-04-01" });
    scenario.payer.create_group(terms).await;
    scenario.run_jobs_after(TimeDelta::days(1)).await;

    let expected = json!({ "groupCount": 1, "payoutCount": 2 });
    assert_eq!(get_dashboard(&reviewer).await["reviewQueue"], expected);
    assert_eq!(
        get_dashboard(&scenario.payer).await["reviewQueue"],
        Value::Null
    );
}

#[tokio::test]
async fn dashboard_of_50_groups_is_under_5_kb_compressed() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let other_member = app.create_member("Abebe").await;
    for group_index in 0..50 {
        // 60 Ethiopic letters, in an order that differs for each group.
        let letters = (1..=60).map(|index| 0x1200 + (index * (group_index + 1)) % 71);
        let name: String = letters.filter_map(char::from_u32).collect();
        let terms = json!({ "name": name, "shareAmount": 100_000_000 - group_index });
        app.create_started_group(&[(&member, 1), (&other_member, 1)], terms)
            .await;
    }

    let request = member.build_request(Method::GET, "/dashboard").await;
    let response = ApiResponse::fetch(request.header("Accept-Encoding", "gzip")).await;
    assert_eq!(response.headers["Content-Encoding"], "gzip");
    assert!(
        response.bytes.len() < 5000,
        "{} bytes",
        response.bytes.len()
    );
}
