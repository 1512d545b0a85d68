use chrono::TimeDelta;
use serde_json::json;

use crate::helpers::{Member, TestApp, build_group_terms, get_string, select_fields};

pub const DELETION_PATH: &str = "/me/deletion-request";

/// Two members of a group whose rounds are both drawn and whose payouts are pending.
pub async fn create_completed_group(app: &TestApp, first_name: &str) -> (Member, Member) {
    let member = app.create_member(first_name).await;
    let other_member = app.create_member("Bekele Tadesse").await;
    let holdings = [(&member, 1), (&other_member, 1)];
    app.create_started_group(&holdings, json!({})).await;
    app.pay_first_due(&member).await;
    app.advance_time_and_run_jobs(TimeDelta::days(8)).await;
    (member, other_member)
}

#[tokio::test]
async fn status_shows_the_erasure_date_before_any_request() {
    let (_app, member) = TestApp::spawn_with_member("Almaz").await;

    let status = member.get(DELETION_PATH).await.expect_success();

    let expected =
        json!({ "requestedAt": null, "erasureAt": "2027-03-15T06:00:00Z", "blockers": [] });
    assert_eq!(status, expected);
}

#[tokio::test]
async fn refusal_lists_each_unfinished_group() {
    let (app, member) = TestApp::spawn_with_member("Almaz").await;
    let organizer = app.create_member("Bekele").await;
    member.create_group(json!({ "name": "Own" })).await;
    app.clock.advance_time(TimeDelta::seconds(1));
    let holdings = [(&organizer, 1), (&member, 1)];
    app.create_started_group(&holdings, json!({ "name": "Joined" }))
        .await;

    let response = member.post_empty(DELETION_PATH).await;

    let problem = response.expect_problem(409, "deletion_blocked");
    assert_eq!(
        select_fields(
            &problem["blockers"],
            &["groupName", "groupStatus", "isOrganizer"]
        ),
        json!([["Own", "open", true], ["Joined", "active", false]])
    );
}

#[tokio::test]
async fn unconfirmed_payout_blocks_deletion() {
    let app = TestApp::spawn().await;
    let (member, _) = create_completed_group(&app, "Almaz").await;

    let response = member.post_empty(DELETION_PATH).await;

    let problem = response.expect_problem(409, "deletion_blocked");
    assert_eq!(
        select_fields(&problem["blockers"], &["kind", "payoutKind"]),
        json!([["unconfirmedPayout", "pot"]])
    );
}

#[tokio::test]
async fn request_withdraws_pending_join_requests() {
    let (app, organizer) = TestApp::spawn_with_member("Bekele").await;
    let member = app.create_member("Almaz").await;
    let group = organizer.create_group(json!({})).await;
    member.join_group(&group, 1).await;

    member.post_empty(DELETION_PATH).await.expect_success();

    let path = format!("/groups/{}/memberships", get_string(&group, "id"));
    assert_eq!(organizer.get(&path).await.expect_items().len(), 1);
}

#[tokio::test]
async fn pending_request_refuses_a_new_group() {
    let (_app, member) = TestApp::spawn_with_member("Almaz").await;
    member.post_empty(DELETION_PATH).await.expect_success();

    let response = member.post("/groups", build_group_terms(json!({}))).await;

    response.expect_problem(409, "deletion_pending");
}

#[tokio::test]
async fn repeated_request_keeps_the_erasure_date() {
    let (app, member) = TestApp::spawn_with_member("Almaz").await;
    let expected = member.post_empty(DELETION_PATH).await.expect_success();
    app.clock.advance_time(TimeDelta::days(3));

    let status = member.post_empty(DELETION_PATH).await.expect_success();

    assert_eq!(status, expected);
}

#[tokio::test]
async fn request_cancelled_in_the_last_second_keeps_the_account() {
    let (app, member) = TestApp::spawn_with_member("Almaz").await;
    member.post_empty(DELETION_PATH).await.expect_success();
    app.advance_time_and_run_jobs(TimeDelta::days(14) - TimeDelta::seconds(1))
        .await;

    member.delete(DELETION_PATH).await.expect_success();

    app.advance_time_and_run_jobs(TimeDelta::days(15)).await;
    let user = member.get("/me").await.expect_success();
    assert_eq!(user["displayName"], "Almaz");
}
