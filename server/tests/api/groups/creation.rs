use chrono::TimeDelta;
use serde_json::json;

use super::scenario::GroupScenario;
use crate::helpers::{TestApp, build_group_terms, select_field};

#[tokio::test]
async fn private_group_opens_with_a_join_code_and_its_pot() {
    let group = GroupScenario::create(json!({ "totalShares": 10 }))
        .await
        .group;

    assert_eq!(group["status"], "open");
    assert_eq!(group["joinCode"].as_str().unwrap().len(), 6);
    assert_eq!(group["potAmount"], 500_000);
}

#[tokio::test]
async fn public_group_awaits_review_without_a_join_code() {
    let group = GroupScenario::create_in_review().await.group;

    assert_eq!(group["status"], "pendingReview");
    assert_eq!(group["verified"], false);
    assert!(group["joinCode"].is_null());
}

#[tokio::test]
async fn organizer_holds_the_requested_shares() {
    let group = GroupScenario::create(json!({ "organizerShareCount": 2 }))
        .await
        .group;

    assert_eq!(group["myMembership"]["shares"], 2);
    assert_eq!(group["filledShareCount"], 2);
}

#[tokio::test]
async fn name_is_normalized() {
    let scenario = GroupScenario::create(json!({ "name": "  የቦሌ \t እቁብ\u{200B} " })).await;

    assert_eq!(scenario.group["name"], "የቦሌ እቁብ");
}

#[tokio::test]
async fn values_at_their_limits_are_accepted() {
    let scenario = GroupScenario::create(json!({
        "name": "እ".repeat(60),
        "description": "እ".repeat(500),
        "shareAmount": 100_000_000,
        "totalShares": 100,
        "maxSharesPerMember": 100,
        "startDate": "2028-03-01",
    }))
    .await;

    assert_eq!(scenario.group["potAmount"], 10_000_000_000_i64);
}

#[tokio::test]
async fn each_invalid_value_is_refused_with_its_code() {
    let (_app, organizer) = TestApp::spawn_with_member("Almaz").await;
    let cases = [
        (json!({ "name": " ab " }), "text_too_short"),
        (json!({ "name": "a".repeat(61) }), "text_too_long"),
        (json!({ "description": "a".repeat(501) }), "text_too_long"),
        (json!({ "shareAmount": 99 }), "share_amount_out_of_range"),
        (
            json!({ "shareAmount": i64::MAX }),
            "share_amount_out_of_range",
        ),
        (json!({ "totalShares": 1 }), "total_shares_out_of_range"),
        (json!({ "totalShares": 101 }), "total_shares_out_of_range"),
        (
            json!({ "maxSharesPerMember": 0 }),
            "max_shares_out_of_range",
        ),
        (
            json!({ "maxSharesPerMember": 3 }),
            "max_shares_out_of_range",
        ),
        (
            json!({ "organizerShareCount": 0 }),
            "share_count_out_of_range",
        ),
        (
            json!({ "organizerShareCount": 2 }),
            "share_count_out_of_range",
        ),
        (json!({ "drawTime": "09:00" }), "start_date_in_past"),
        (
            json!({ "startDate": "-262143-01-01" }),
            "start_date_in_past",
        ),
        (json!({ "startDate": "2028-03-02" }), "start_date_too_late"),
        (json!({ "drawTime": "25:00" }), "request_invalid"),
        (json!({ "timezone": "Africa/Nowhere" }), "request_invalid"),
    ];

    for (overrides, expected_code) in cases {
        let response = organizer
            .post("/groups", build_group_terms(overrides))
            .await;
        response.expect_problem(422, expected_code);
    }
}

#[tokio::test]
async fn draft_has_no_join_code() {
    let group = GroupScenario::create(json!({ "isDraft": true }))
        .await
        .group;

    assert_eq!(group["status"], "draft");
    assert!(group["joinCode"].is_null());
}

#[tokio::test]
async fn submitting_a_private_draft_opens_it() {
    let scenario = GroupScenario::create(json!({ "isDraft": true })).await;

    let group = scenario.post_action("submit").await.expect_success();

    assert_eq!(group["status"], "open");
    assert!(group["joinCode"].is_string());
}

#[tokio::test]
async fn draft_whose_date_has_passed_cannot_be_submitted() {
    let scenario = GroupScenario::create(json!({ "isDraft": true })).await;
    scenario.app.clock.advance_time(TimeDelta::days(1));

    scenario
        .post_action("submit")
        .await
        .expect_problem(409, "start_date_passed");
}

#[tokio::test]
async fn open_group_cannot_be_submitted() {
    let scenario = GroupScenario::create_private().await;

    scenario
        .post_action("submit")
        .await
        .expect_problem(409, "group_not_draft");
}

#[tokio::test]
async fn cancelling_declines_requests_and_notifies_everyone() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.add_member(1).await;
    let (requester, _) = scenario.add_user(1).await;

    let group = scenario.post_action("cancel").await.expect_success();

    assert_eq!(group["status"], "cancelled");
    assert_eq!(group["pendingRequestCount"], 0);
    assert_eq!(
        scenario.list_events(&member).await,
        ["requestApproved", "cancelled"]
    );
    assert_eq!(scenario.list_events(&requester).await, ["cancelled"]);
}

#[tokio::test]
async fn cancelled_group_cannot_start() {
    let scenario = GroupScenario::create_private().await;
    scenario.fill_group().await;
    scenario.post_action("cancel").await.expect_success();

    let response = scenario.post_action("start").await;

    response.expect_problem(409, "group_cancelled");
}

#[tokio::test]
async fn fifty_first_unfinished_group_is_refused_until_one_ends() {
    let scenario = GroupScenario::create_private().await;
    for _ in 1..50 {
        scenario.organizer.create_group(json!({})).await;
    }
    let post_group = || {
        scenario
            .organizer
            .post("/groups", build_group_terms(json!({})))
    };

    let problem = post_group().await.expect_problem(409, "too_many_groups");
    scenario.post_action("cancel").await.expect_success();

    assert_eq!(problem["maximum"], 50);
    post_group().await.expect_success();
}

#[tokio::test]
async fn creation_is_refused_during_a_deletion_request() {
    let (_app, user) = TestApp::spawn_with_member("Almaz").await;
    user.post_empty("/me/deletion-request")
        .await
        .expect_success();

    let response = user.post("/groups", build_group_terms(json!({}))).await;

    response.expect_problem(409, "deletion_pending");
}

#[tokio::test]
async fn schedule_preview_gives_the_pot_and_clamped_month_ends() {
    let (_app, user) = TestApp::spawn_with_member("Almaz").await;
    let query = "cycle=monthly&shareAmount=50000&totalShares=3&startDate=2028-01-31&drawTime=18:00";

    let preview = user
        .get(&format!("/groups/schedule-preview?{query}"))
        .await
        .expect_success();

    assert_eq!(preview["potAmount"], 150_000);
    assert_eq!(
        select_field(preview["schedule"].as_array().unwrap(), "dueDate"),
        json!(["2028-01-31", "2028-02-29", "2028-03-31"])
    );
}

#[tokio::test]
async fn schedule_preview_refuses_an_unbounded_round_count() {
    let (_app, user) = TestApp::spawn_with_member("Almaz").await;
    let query =
        "cycle=daily&shareAmount=100&totalShares=4000000000&startDate=2027-04-01&drawTime=18:00";

    let response = user.get(&format!("/groups/schedule-preview?{query}")).await;

    response.expect_problem(422, "total_shares_out_of_range");
}
