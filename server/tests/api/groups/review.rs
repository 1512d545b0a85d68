use chrono::TimeDelta;
use serde_json::json;

use super::scenario::{GroupScenario, fetch_all_pages};
use crate::helpers::{get_string, select_field};

#[tokio::test]
async fn approval_opens_and_verifies_the_group() {
    let scenario = GroupScenario::create_in_review().await;

    let group = scenario.post_review("approve").await.expect_success();

    assert_eq!(group["status"], "open");
    assert_eq!(group["verified"], true);
    assert_eq!(
        scenario.list_events(&scenario.organizer).await,
        ["approved"]
    );
}

#[tokio::test]
async fn rejection_returns_a_draft_with_the_reason() {
    let scenario = GroupScenario::create_in_review().await;

    scenario.post_review("reject").await.expect_success();

    let group = scenario.get_group(&scenario.organizer).await;
    assert_eq!(group["status"], "draft");
    assert_eq!(group["rejectReason"], "Say who the group is for.");
    assert_eq!(
        scenario.list_events(&scenario.organizer).await,
        ["rejected"]
    );
}

#[tokio::test]
async fn rejection_needs_a_reason() {
    let scenario = GroupScenario::create_in_review().await;
    let path = format!("/review{}/reject", scenario.path);

    let response = scenario
        .reviewer
        .post(&path, json!({ "reason": " \n " }))
        .await;

    response.expect_problem(422, "text_too_short");
}

#[tokio::test]
async fn resubmission_clears_the_reason() {
    let scenario = GroupScenario::create_in_review().await;
    scenario.post_review("reject").await.expect_success();

    let group = scenario.post_action("submit").await.expect_success();

    assert_eq!(group["status"], "pendingReview");
    assert!(group["rejectReason"].is_null());
}

#[tokio::test]
async fn group_is_decided_only_once() {
    let scenario = GroupScenario::create_verified().await;

    scenario
        .post_review("reject")
        .await
        .expect_problem(409, "group_not_in_review");
}

#[tokio::test]
async fn reviewer_cannot_review_their_own_group() {
    let scenario = GroupScenario::create_private().await;
    let group = scenario
        .reviewer
        .create_group(json!({ "visibility": "public" }))
        .await;
    let path = format!("/review/groups/{}/approve", get_string(&group, "id"));

    let response = scenario.reviewer.post_empty(&path).await;

    response.expect_problem(403, "own_group_review");
}

#[tokio::test]
async fn decisions_are_written_to_the_audit_log() {
    let scenario = GroupScenario::create_in_review().await;
    scenario.post_review("reject").await.expect_success();
    scenario.post_action("submit").await.expect_success();
    scenario.post_review("approve").await.expect_success();

    let entries = scenario
        .reviewer
        .get("/review/audit-log")
        .await
        .expect_items();

    assert_eq!(
        select_field(&entries, "action"),
        json!(["groupApproved", "groupRejected"])
    );
}

#[tokio::test]
async fn queue_pages_through_submitted_groups_oldest_first() {
    let scenario = GroupScenario::create_in_review().await;
    for (name, is_draft) in [("Second", false), ("Draft", true), ("Third", false)] {
        scenario.app.clock.advance_time(TimeDelta::seconds(1));
        let overrides = json!({ "name": name, "visibility": "public", "isDraft": is_draft });
        scenario.organizer.create_group(overrides).await;
    }

    let groups = fetch_all_pages(&scenario.reviewer, "/review/groups?limit=2").await;

    assert_eq!(
        select_field(&groups, "name"),
        json!(["Merkato Traders", "Second", "Third"])
    );
}

#[tokio::test]
async fn queue_shows_the_organizer_and_their_completed_groups() {
    let GroupScenario {
        app,
        organizer,
        reviewer,
        ..
    } = GroupScenario::create_in_review().await;
    let holdings = [(&organizer, 1), (&reviewer, 1)];
    app.create_started_group(&holdings, json!({ "cycle": "daily" }))
        .await;
    app.advance_time_and_run_jobs(TimeDelta::days(2)).await;

    let groups = reviewer.get("/review/groups").await.expect_items();

    assert_eq!(groups[0]["organizerName"], "Almaz Bekele");
    assert_eq!(groups[0]["organizerCompletedGroupCount"], 1);
}
