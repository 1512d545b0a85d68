use serde_json::{Value, json};
use uuid::Uuid;

use super::scenario::Scenario;
use crate::helpers::{ApiResponse, TestApp, select_fields};

async fn post_preview(scenario: &Scenario, body: Value) -> ApiResponse {
    scenario.payer.post("/payments/preview", body).await
}

async fn list_previewed_lines(scenario: &Scenario, body: Value) -> Value {
    let preview = post_preview(scenario, body).await.expect_success();
    select_fields(&preview["lines"], &["groupName", "roundNumber", "amount"])
}

#[tokio::test]
async fn typed_amount_fills_the_overdue_due_first() {
    let scenario = Scenario::create().await;
    let preview = post_preview(&scenario, json!({ "amount": 60_000 })).await;

    let allocations = &preview.expect_success()["allocations"];
    let expected = json!([
        [scenario.due_ids[0], scenario.group_a_id, 50_000],
        [scenario.due_ids[1], scenario.group_b_id, 10_000],
    ]);
    assert_eq!(
        select_fields(allocations, &["dueId", "groupId", "amount"]),
        expected
    );
}

#[tokio::test]
async fn due_ids_are_paid_in_full_in_priority_order() {
    let scenario = Scenario::create().await;
    let due_ids = [3, 0, 3].map(|index| &scenario.due_ids[index]);

    let lines = list_previewed_lines(&scenario, json!({ "dueIds": due_ids })).await;
    assert_eq!(
        lines,
        json!([["Group A", 1, 50_000], ["Group B", 2, 30_000]])
    );
}

#[tokio::test]
async fn is_due_now_selects_overdue_dues_and_todays() {
    let scenario = Scenario::create().await;

    let lines = list_previewed_lines(&scenario, json!({ "isDueNow": true })).await;
    assert_eq!(
        lines,
        json!([["Group A", 1, 50_000], ["Group B", 1, 30_000]])
    );
}

#[tokio::test]
async fn group_ids_limit_the_split_of_a_typed_amount() {
    let scenario = Scenario::create().await;
    let body = json!({ "amount": 40_000, "groupIds": [scenario.group_b_id] });

    let lines = list_previewed_lines(&scenario, body).await;
    assert_eq!(
        lines,
        json!([["Group B", 1, 30_000], ["Group B", 2, 10_000]])
    );
}

#[tokio::test]
async fn due_ids_limit_the_split_of_a_typed_amount() {
    let scenario = Scenario::create().await;
    let body = json!({ "amount": 60_000, "dueIds": scenario.due_ids[2..] });

    let lines = list_previewed_lines(&scenario, body).await;
    assert_eq!(
        lines,
        json!([["Group A", 2, 50_000], ["Group B", 2, 10_000]])
    );
}

#[tokio::test]
async fn future_rounds_are_marked_as_paid_ahead() {
    let scenario = Scenario::create().await;
    let preview = post_preview(&scenario, json!({ "amount": 90_000 })).await;

    let flags = select_fields(&preview.expect_success()["allocations"], &["isPaidAhead"]);
    assert_eq!(flags, json!([[false], [false], [true]]));
}

#[tokio::test]
async fn line_sums_a_rounds_shares_and_counts_unpaid_ones_in_its_balance() {
    let (app, payer) = TestApp::spawn_with_member("Selam").await;
    let other_member = app.create_member("Abebe").await;
    let holdings = [(&payer, 3), (&other_member, 1)];
    app.create_started_group(&holdings, json!({})).await;

    let preview = payer.post("/payments/preview", json!({ "amount": 70_000 }));
    let lines = &preview.await.expect_success()["lines"];
    let fields = select_fields(lines, &["shareCount", "amount", "roundBalance"]);
    assert_eq!(fields, json!([[2, 70_000, 80_000]]));
}

#[tokio::test]
async fn amount_below_the_smallest_balance_is_refused_with_the_bound() {
    let scenario = Scenario::create().await;
    for amount in [29_999, 0, i64::MIN] {
        let response = post_preview(&scenario, json!({ "amount": amount })).await;
        let problem = response.expect_problem(422, "amount_below_minimum");
        assert_eq!(problem["minimumAmount"], 30_000);
    }
}

#[tokio::test]
async fn amount_above_all_balances_is_refused_with_the_bound() {
    let scenario = Scenario::create().await;
    for amount in [160_001, i64::MAX] {
        let response = post_preview(&scenario, json!({ "amount": amount })).await;
        let problem = response.expect_problem(422, "amount_exceeds_dues");
        assert_eq!(problem["maximumAmount"], 160_000);
    }
}

#[tokio::test]
async fn remainder_of_a_partial_due_can_be_typed() {
    let scenario = Scenario::create().await;
    scenario.pay_amount(49_999).await;

    let lines = list_previewed_lines(&scenario, json!({ "amount": 1 })).await;
    assert_eq!(lines, json!([["Group A", 1, 1]]));
    scenario.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn empty_scope_is_refused() {
    let scenario = Scenario::create().await;
    let foreign_due_id = &scenario.other_member.list_dues().await[0]["id"];
    for body in [
        json!({ "dueIds": [] }),
        json!({ "dueIds": [foreign_due_id] }),
        json!({ "amount": 50_000, "groupIds": [Uuid::nil()] }),
    ] {
        let response = post_preview(&scenario, body).await;
        response.expect_problem(422, "no_open_dues");
    }
}

#[tokio::test]
async fn malformed_scope_is_refused() {
    let scenario = Scenario::create().await;
    for body in [
        json!({}),
        json!({ "amount": 500.5 }),
        json!({ "amount": "500" }),
        json!({ "dueIds": ["first"] }),
        json!({ "groupIds": [scenario.group_a_id] }),
    ] {
        let response = post_preview(&scenario, body).await;
        response.expect_problem(422, "request_invalid");
    }
}

#[tokio::test]
async fn preview_names_a_pending_payment_only_if_it_shares_a_due() {
    let scenario = Scenario::create().await;
    let payment = scenario.create_overdue_payment().await;

    let overlapping = post_preview(&scenario, json!({ "isDueNow": true })).await;
    let disjoint = post_preview(&scenario, json!({ "dueIds": [scenario.due_ids[1]] })).await;
    let expected = json!({ "id": payment["id"], "amount": 50_000 });
    assert_eq!(overlapping.expect_success()["overlappingPayment"], expected);
    assert_eq!(disjoint.expect_success()["overlappingPayment"], Value::Null);
    scenario.app.assert_ledger_is_clean().await;
}
