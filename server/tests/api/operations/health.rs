use chrono::TimeDelta;

use crate::helpers::{TestApp, parse_time};

#[tokio::test]
async fn health_reports_the_draw_delay_until_the_job_runs() {
    let app = TestApp::spawn().await;
    app.create_member_with_dues(1).await;
    app.clock.set_time(parse_time("2027-03-01T15:01:30Z"));

    let health = app.anonymous.get("/health").await.expect_success();
    assert_eq!(health["drawDelaySeconds"], 90);

    app.run_jobs().await;
    let health = app.anonymous.get("/health").await.expect_success();
    assert_eq!(health["drawDelaySeconds"], 0);
}

#[tokio::test]
async fn health_reports_undelivered_pushes() {
    let app = TestApp::spawn().await;
    let member = app.create_member_with_dues(1).await;
    member.register_push_token("device-token").await;

    app.pay_first_due(&member).await;

    let health = app.anonymous.get("/health").await.expect_success();
    assert_eq!(health["outboxDepth"], 1);
}

#[tokio::test]
async fn health_fails_without_the_database() {
    let app = TestApp::spawn().await;
    app.state.database.close().await;

    let response = app.anonymous.get("/health").await;

    response.expect_problem(500, "internal_error");
}

#[tokio::test]
async fn refusal_carries_the_injected_clocks_time() {
    let app = TestApp::spawn().await;
    app.clock.advance_time(TimeDelta::seconds(5));

    let response = app.anonymous.get("/me").await;

    assert_eq!(response.headers["server-time"], "2027-03-01T06:00:05Z");
}
