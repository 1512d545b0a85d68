use chrono::TimeDelta;
use serde_json::{Value, json};
use zur::notifications::push::deliver_pushes;

use super::notify_member;
use crate::helpers::{Member, PushBehavior, TestApp, get_string};

/// One push of a 1,500-birr overdue notice waits in the outbox.
async fn spawn_app_with_queued_push() -> (TestApp, Member) {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    member.register_push_token("phone").await;
    notify_member(&app, &member, 1_500).await;
    (app, member)
}

/// Runs the jobs once against a relay that behaves as `behavior`.
async fn run_jobs_with_behavior(app: &TestApp, behavior: PushBehavior) {
    app.pushes.set_behavior(behavior);
    app.run_jobs().await;
    app.pushes.set_behavior(PushBehavior::Deliver);
}

fn list_pushed_tokens(app: &TestApp) -> Vec<String> {
    let pushes = app.pushes.get_pushes();
    let mut tokens: Vec<String> = pushes.into_iter().map(|push| push.token).collect();
    tokens.sort();
    tokens
}

#[tokio::test]
async fn push_carries_the_text_and_the_inbox_item() {
    let (app, member) = spawn_app_with_queued_push().await;

    app.run_jobs().await;

    let push = &app.pushes.get_pushes()[0];
    let item = &member.get("/notifications").await.expect_items()[0];
    assert_eq!(push.title, "Dues overdue");
    assert!(push.body.starts_with("1,500 birr is overdue."));
    assert_eq!(push.data["notificationId"], item["id"]);
    let body = push.data["notificationBody"].as_str().unwrap();
    assert_eq!(body.parse::<Value>().unwrap(), item["body"]);
}

#[tokio::test]
async fn push_is_in_the_members_language() {
    let (app, member) = spawn_app_with_queued_push().await;
    let response = member.patch("/me", json!({ "language": "am" })).await;
    response.expect_success();

    app.run_jobs().await;

    assert_eq!(app.pushes.get_pushes()[0].title, "ጊዜው ያለፈበት መዋጮ");
}

#[tokio::test]
async fn each_phone_gets_the_push_once() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    member.register_push_token("phone").await;
    let tablet = app.sign_in(&member.phone).await;
    tablet.register_push_token("tablet").await;
    notify_member(&app, &member, 1).await;

    let (first, second) = tokio::join!(deliver_pushes(&app.state), deliver_pushes(&app.state));
    first.and(second).unwrap();
    app.advance_time_and_run_jobs(TimeDelta::hours(1)).await;

    assert_eq!(list_pushed_tokens(&app), ["phone", "tablet"]);
}

#[tokio::test]
async fn failed_push_leaves_the_inbox_item() {
    let (app, member) = spawn_app_with_queued_push().await;

    run_jobs_with_behavior(&app, PushBehavior::Fail).await;

    assert!(app.pushes.get_pushes().is_empty());
    assert_eq!(member.get("/notifications").await.expect_items().len(), 1);
}

#[tokio::test]
async fn retry_delay_doubles() {
    let (app, _) = spawn_app_with_queued_push().await;
    run_jobs_with_behavior(&app, PushBehavior::Fail).await;
    app.clock.advance_time(TimeDelta::seconds(30));
    run_jobs_with_behavior(&app, PushBehavior::Fail).await;

    app.advance_time_and_run_jobs(TimeDelta::seconds(59)).await;
    let early_count = app.pushes.get_pushes().len();
    app.advance_time_and_run_jobs(TimeDelta::seconds(1)).await;

    assert_eq!((early_count, app.pushes.get_pushes().len()), (0, 1));
}

#[tokio::test]
async fn outbox_survives_a_restart() {
    let (mut app, _) = spawn_app_with_queued_push().await;

    app.restart().await;
    app.run_jobs().await;

    assert_eq!(list_pushed_tokens(&app), ["phone"]);
}

#[tokio::test]
async fn push_older_than_a_day_is_dropped() {
    let (app, _) = spawn_app_with_queued_push().await;

    app.advance_time_and_run_jobs(TimeDelta::hours(25)).await;

    assert!(app.pushes.get_pushes().is_empty());
}

#[tokio::test]
async fn unregistered_token_is_removed() {
    let (app, member) = spawn_app_with_queued_push().await;
    run_jobs_with_behavior(&app, PushBehavior::RejectToken).await;

    notify_member(&app, &member, 1).await;
    app.advance_time_and_run_jobs(TimeDelta::hours(1)).await;

    assert!(app.pushes.get_pushes().is_empty());
}

#[tokio::test]
async fn token_moves_to_the_account_that_registered_it_last() {
    let (app, first_member) = spawn_app_with_queued_push().await;
    let second_member = app.create_member("Dawit").await;

    second_member.register_push_token("phone").await;
    notify_member(&app, &first_member, 1).await;
    notify_member(&app, &second_member, 2).await;
    app.run_jobs().await;

    let pushes = app.pushes.get_pushes();
    assert_eq!(pushes.len(), 1);
    assert!(pushes[0].body.starts_with("2 birr"));
}

#[tokio::test]
async fn revoked_session_gets_no_push() {
    let (app, member) = spawn_app_with_queued_push().await;

    let sessions = member.get("/sessions").await.expect_items();
    let path = format!("/sessions/{}", get_string(&sessions[0], "id"));
    member.delete(&path).await.expect_success();
    app.run_jobs().await;

    assert!(app.pushes.get_pushes().is_empty());
}

#[tokio::test]
async fn registration_reports_a_missing_relay() {
    let app = TestApp::spawn_with_gateways(|gateways| gateways.push_sender = None).await;
    let member = app.create_member("Selam").await;

    let registration = member.register_push_token("phone").await;

    assert_eq!(registration["isPushEnabled"], false);
}
