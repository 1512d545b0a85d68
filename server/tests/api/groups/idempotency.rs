use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::helpers::{ApiResponse, Member, TestApp, build_group_terms};

async fn post_group(organizer: &Member, idempotency_key: &str, overrides: Value) -> ApiResponse {
    let terms = build_group_terms(overrides);
    organizer
        .post_with_key("/groups", idempotency_key, terms)
        .await
}

async fn create_group_with_key(organizer: &Member) -> Value {
    post_group(organizer, "key", json!({}))
        .await
        .expect_success()
}

async fn count_groups(organizer: &Member) -> usize {
    organizer.get("/groups").await.expect_items().len()
}

#[tokio::test]
async fn concurrent_requests_with_one_key_return_one_group() {
    let (_app, organizer) = TestApp::spawn_with_member("Almaz Bekele").await;

    let groups = join_all((0..8).map(|_| create_group_with_key(&organizer))).await;

    assert!(groups.iter().all(|group| *group == groups[0]));
    assert_eq!(count_groups(&organizer).await, 1);
}

#[tokio::test]
async fn replay_after_the_start_date_returns_the_group() {
    let (app, organizer) = TestApp::spawn_with_member("Almaz Bekele").await;
    let group = create_group_with_key(&organizer).await;

    app.clock.advance_time(TimeDelta::days(1));

    assert_eq!(create_group_with_key(&organizer).await["id"], group["id"]);
}

#[tokio::test]
async fn same_key_with_other_terms_is_refused() {
    let (_app, organizer) = TestApp::spawn_with_member("Almaz Bekele").await;
    create_group_with_key(&organizer).await;

    let response = post_group(&organizer, "key", json!({ "totalShares": 3 })).await;

    response.expect_problem(409, "idempotency_key_reused");
    assert_eq!(count_groups(&organizer).await, 1);
}

#[tokio::test]
async fn refused_request_leaves_its_key_unused() {
    let (_app, organizer) = TestApp::spawn_with_member("Almaz Bekele").await;

    let response = post_group(&organizer, "key", json!({ "totalShares": 101 })).await;

    response.expect_problem(422, "total_shares_out_of_range");
    assert_eq!(create_group_with_key(&organizer).await["totalShares"], 2);
}

#[tokio::test]
async fn keys_of_different_organizers_are_independent() {
    let (app, organizer) = TestApp::spawn_with_member("Almaz Bekele").await;
    let group = create_group_with_key(&organizer).await;

    let other_group = create_group_with_key(&app.create_member("Dawit Alemu").await).await;

    assert_ne!(other_group["id"], group["id"]);
}

#[tokio::test]
async fn identical_requests_without_a_key_each_create_a_group() {
    let (_app, organizer) = TestApp::spawn_with_member("Almaz Bekele").await;

    join_all((0..2).map(|_| organizer.create_group(json!({})))).await;

    assert_eq!(count_groups(&organizer).await, 2);
}

#[tokio::test]
async fn malformed_key_is_refused() {
    let (_app, organizer) = TestApp::spawn_with_member("Almaz Bekele").await;

    for key in [String::new(), "k".repeat(129)] {
        let response = post_group(&organizer, &key, json!({})).await;
        response.expect_problem(422, "request_invalid");
    }
}
