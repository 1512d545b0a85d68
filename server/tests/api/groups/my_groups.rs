use chrono::TimeDelta;
use serde_json::json;

use super::scenario::{GroupScenario, fetch_all_pages};
use crate::helpers::select_field;

#[tokio::test]
async fn groups_are_paged_by_status_with_running_ones_first() {
    let scenario = GroupScenario::create_private().await;
    let GroupScenario {
        app,
        organizer,
        reviewer,
        ..
    } = &scenario;
    scenario.post_action("cancel").await.expect_success();
    let holdings = [(organizer, 1), (reviewer, 1)];
    app.create_started_group(&holdings, json!({ "cycle": "daily" }))
        .await;
    app.create_started_group(&holdings, json!({})).await;
    organizer.create_group(json!({ "isDraft": true })).await;
    organizer
        .create_group(json!({ "visibility": "public" }))
        .await;
    organizer.create_group(json!({})).await;
    app.advance_time_and_run_jobs(TimeDelta::days(2)).await;

    let groups = fetch_all_pages(organizer, "/groups?limit=2").await;

    assert_eq!(
        select_field(&groups, "status"),
        json!([
            "active",
            "open",
            "pendingReview",
            "draft",
            "completed",
            "cancelled"
        ])
    );
    assert_eq!(
        select_field(&groups, "drawnRoundCount"),
        json!([1, 0, 0, 0, 2, 0])
    );
}

#[tokio::test]
async fn pending_request_is_listed_until_it_is_withdrawn() {
    let scenario = GroupScenario::create_private().await;
    let (user, request) = scenario.add_user(1).await;

    let groups = user.get("/groups").await.expect_items();
    user.post_membership_action(&request, "leave")
        .await
        .expect_success();

    assert_eq!(groups[0]["myMembership"]["status"], "pending");
    assert!(user.get("/groups").await.expect_items().is_empty());
}

#[tokio::test]
async fn active_group_shows_its_next_draw() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.fill_group().await;
    scenario.post_action("start").await.expect_success();
    scenario
        .app
        .advance_time_and_run_jobs(TimeDelta::days(1))
        .await;

    let groups = member.get("/groups").await.expect_items();

    assert_eq!(groups[0]["nextDraw"]["roundNumber"], 2);
    assert_eq!(groups[0]["nextDraw"]["drawAt"], "2027-03-08T15:00:00Z");
}

#[tokio::test]
async fn active_group_sums_the_balances_of_the_members_shares() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.fill_group().await;
    scenario.post_action("start").await.expect_success();
    scenario
        .app
        .create_confirmed_payment(&member, json!({ "amount": 70_000 }))
        .await;
    scenario.app.clock.advance_time(TimeDelta::days(7));

    let groups = member.get("/groups").await.expect_items();

    let expected_dues = json!({
        "groupId": groups[0]["id"],
        "groupName": groups[0]["name"],
        "nextDueDate": "2027-03-01",
        "nextDueAmount": 30_000,
        "overdueAmount": 30_000,
        "dueNowAmount": 130_000,
        "outstandingAmount": 430_000,
    });
    assert_eq!(groups[0]["myDues"], expected_dues);
}
