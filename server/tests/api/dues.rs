use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::helpers::{Member, TestApp, get_string, select_fields};
use crate::payments::scenario::Scenario;

async fn list_due_fields(member: &Member, keys: &[&str]) -> Value {
    select_fields(member.list_dues().await, keys)
}

/// At 09:00 on 2 March in Addis Ababa, dues of 1 March are overdue there but not in Los Angeles.
async fn create_member_in_two_timezones(app: &TestApp) -> Member {
    let member = app.create_member("Selam").await;
    let other_member = app.create_member("Abebe").await;
    for timezone in ["America/Los_Angeles", "Africa/Addis_Ababa"] {
        let terms = json!({ "name": timezone, "timezone": timezone });
        app.create_started_group(&[(&member, 1), (&other_member, 1)], terms)
            .await;
        app.clock.advance_time(TimeDelta::seconds(1));
    }
    app.clock.advance_time(TimeDelta::days(1));
    member
}

#[tokio::test]
async fn dues_are_listed_in_priority_order_with_their_status() {
    let scenario = Scenario::create().await;

    let keys = ["groupName", "dueDate", "status", "daysUntilDue"];
    let expected = json!([
        ["Group A", "2027-03-01", "overdue", -2],
        ["Group B", "2027-03-03", "unpaid", 0],
        ["Group A", "2027-03-08", "unpaid", 5],
        ["Group B", "2027-03-10", "unpaid", 7],
    ]);
    assert_eq!(list_due_fields(&scenario.payer, &keys).await, expected);
}

#[tokio::test]
async fn partly_paid_overdue_due_stays_overdue_and_shows_its_balance() {
    let scenario = Scenario::create().await;
    scenario.pay_amount(30_000).await;

    let dues = list_due_fields(&scenario.payer, &["status", "paidAmount", "balance"]).await;
    assert_eq!(dues[0], json!(["overdue", 30_000, 20_000]));
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn overdue_due_precedes_one_of_the_same_date_and_a_lower_group_id() {
    let app = TestApp::spawn().await;
    let member = create_member_in_two_timezones(&app).await;

    let dues = list_due_fields(&member, &["groupName", "status"]).await;
    assert_eq!(dues[0], json!(["Africa/Addis_Ababa", "overdue"]));
    assert_eq!(dues[1], json!(["America/Los_Angeles", "unpaid"]));
}

#[tokio::test]
async fn pages_skip_nothing_when_a_due_turns_overdue_between_them() {
    let app = TestApp::spawn().await;
    let member = create_member_in_two_timezones(&app).await;
    let expected_ids = list_due_fields(&member, &["id"]).await;

    let mut page = member.get("/dues?limit=1").await.expect_success();
    app.clock.advance_time(TimeDelta::hours(12));
    let mut dues = vec![page["items"][0].take()];
    while page["nextCursor"].is_string() {
        let path = format!("/dues?limit=1&cursor={}", get_string(&page, "nextCursor"));
        page = member.get(&path).await.expect_success();
        dues.push(page["items"][0].take());
    }
    assert_eq!(select_fields(&dues, &["id"]), expected_ids);
}

#[tokio::test]
async fn group_ids_limit_the_list() {
    let scenario = Scenario::create().await;

    let path = format!("/dues?groupIds={},{}", scenario.group_b_id, Uuid::nil());
    let page = scenario.payer.get(&path).await.expect_success();
    let fields = select_fields(&page["items"], &["groupName", "roundNumber"]);
    assert_eq!(fields, json!([["Group B", 1], ["Group B", 2]]));
}

#[tokio::test]
async fn malformed_group_ids_are_refused() {
    let (_app, member) = TestApp::spawn_with_member("Selam").await;

    let response = member.get("/dues?groupIds=first,second").await;
    response.expect_problem(422, "request_invalid");
}

#[tokio::test]
async fn due_names_its_pending_payment_until_the_outcome() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;

    let pending_ids = list_due_fields(&scenario.payer, &["pendingPaymentId"]).await;
    assert_eq!(
        pending_ids,
        json!([[payment["id"]], [null], [null], [null]])
    );
    scenario.fail_payment(&payment).await;
    assert_eq!(
        scenario.payer.list_dues().await[0]["pendingPaymentId"],
        Value::Null
    );
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn summary_sums_the_balances_of_each_group() {
    let scenario = Scenario::create().await;

    let summary = scenario.payer.get("/dues/summary").await.expect_success();
    let keys = [
        "groupName",
        "overdueAmount",
        "dueNowAmount",
        "outstandingAmount",
    ];
    let expected = json!([
        ["Group A", 50_000, 50_000, 100_000],
        ["Group B", 0, 30_000, 60_000]
    ]);
    assert_eq!(select_fields(&summary["groups"], &keys), expected);
}
