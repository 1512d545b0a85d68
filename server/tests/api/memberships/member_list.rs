use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::groups::scenario::{GroupScenario, fetch_all_pages};
use crate::helpers::{Member, select_field};

async fn show_phone(user: &Member) {
    user.patch("/me", json!({ "showPhone": true }))
        .await
        .expect_success();
}

async fn list_field(scenario: &GroupScenario, viewer: &Member, key: &str) -> Value {
    select_field(&scenario.list_members(viewer).await, key)
}

#[tokio::test]
async fn only_the_organizer_sees_pending_requests() {
    let scenario = GroupScenario::create_private().await;
    scenario.add_user(1).await;
    let (member, _) = scenario.add_member(1).await;

    let organizer_statuses = list_field(&scenario, &scenario.organizer, "status").await;
    let member_statuses = list_field(&scenario, &member, "status").await;

    assert_eq!(organizer_statuses, json!(["active", "active", "pending"]));
    assert_eq!(member_statuses, json!(["active", "active"]));
}

#[tokio::test]
async fn pages_hold_each_membership_once() {
    let scenario = GroupScenario::create_private().await;
    scenario.add_user(3).await;
    scenario.add_member(2).await;
    scenario.add_user(1).await;
    let path = format!("{}/memberships?limit=1", scenario.path);

    let members = fetch_all_pages(&scenario.organizer, &path).await;

    assert_eq!(select_field(&members, "shares"), json!([1, 2, 3, 1]));
}

#[tokio::test]
async fn organizer_sees_a_shown_phone_number_from_the_request_on() {
    let scenario = GroupScenario::create_private().await;
    let (requester, _) = scenario.add_user(1).await;
    scenario.add_user(1).await;

    show_phone(&requester).await;

    let phones = list_field(&scenario, &scenario.organizer, "phone").await;
    assert_eq!(phones, json!([null, requester.phone, null]));
}

#[tokio::test]
async fn members_see_a_shown_phone_number_only_after_the_start() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.fill_group().await;
    show_phone(&scenario.organizer).await;

    let phones_before = list_field(&scenario, &member, "phone").await;
    scenario.post_action("start").await.expect_success();
    let phones_after = list_field(&scenario, &member, "phone").await;

    assert_eq!(phones_before, json!([null, null, null]));
    assert_eq!(phones_after, json!([scenario.organizer.phone, null, null]));
}

#[tokio::test]
async fn arrears_are_shown_to_the_organizer_and_to_their_owner() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.fill_group().await;
    scenario.post_action("start").await.expect_success();
    scenario.app.pay_first_due(&member).await;
    scenario.app.clock.advance_time(TimeDelta::days(8));

    let organizer_amounts = list_field(&scenario, &scenario.organizer, "overdueAmount").await;
    let member_amounts = list_field(&scenario, &member, "overdueAmount").await;

    assert_eq!(organizer_amounts, json!([100_000, 150_000, 200_000]));
    assert_eq!(member_amounts, json!([null, 150_000, null]));
}

#[tokio::test]
async fn each_won_round_is_listed_for_its_winner() {
    let scenario =
        GroupScenario::create(json!({ "totalShares": 3, "organizerShareCount": 3 })).await;
    scenario.post_action("start").await.expect_success();

    scenario
        .app
        .advance_time_and_run_jobs(TimeDelta::days(8))
        .await;

    let round_numbers = list_field(&scenario, &scenario.organizer, "wonRoundNumbers").await;
    assert_eq!(round_numbers, json!([[1, 2]]));
}
