use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::{PHONE, receive_code, request_code, sign_in_with_code, verify_code};
use crate::helpers::TestApp;

fn get_incorrect_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

/// Returns the correct code.
async fn lock_phone(app: &TestApp) -> String {
    let code = receive_code(app).await;
    for _ in 0..5 {
        verify_code(app, get_incorrect_code(&code)).await;
    }
    code
}

#[tokio::test]
async fn first_sign_in_creates_an_account_without_a_name() {
    let app = TestApp::spawn().await;

    let user = &sign_in_with_code(&app).await["user"];

    assert_eq!(
        (&user["phone"], &user["displayName"]),
        (&json!(PHONE), &json!(""))
    );
}

#[tokio::test]
async fn nationally_written_number_signs_in_to_the_same_account() {
    let app = TestApp::spawn().await;
    let member = app.sign_in(PHONE).await;
    request_code(&app, "091 123 4567").await.expect_success();

    let sign_in = verify_code(&app, &app.sms.get_last_code(PHONE).unwrap()).await;

    assert_eq!(sign_in.expect_success()["user"]["id"], json!(member.id));
}

#[tokio::test]
async fn code_request_does_not_reveal_whether_an_account_exists() {
    let app = TestApp::spawn().await;
    let answer_without_account = request_code(&app, PHONE).await.expect_success();
    app.sign_in(PHONE).await;

    let answer_with_account = request_code(&app, PHONE).await.expect_success();

    assert_eq!(answer_with_account, answer_without_account);
}

#[tokio::test]
async fn landline_number_is_refused() {
    let app = TestApp::spawn().await;

    request_code(&app, "0111234567")
        .await
        .expect_problem(422, "phone_not_mobile");
}

#[tokio::test]
async fn code_works_once() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    let responses = join_all((0..3).map(|_| verify_code(&app, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn code_expires_after_five_minutes() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    app.clock.advance_time(TimeDelta::minutes(5));

    verify_code(&app, &code)
        .await
        .expect_problem(422, "code_expired");
}

#[tokio::test]
async fn incorrect_code_reports_the_remaining_attempts() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    let response = verify_code(&app, get_incorrect_code(&code)).await;

    assert_eq!(
        response.expect_problem(422, "code_incorrect")["remainingAttemptCount"],
        4
    );
}

#[tokio::test]
async fn five_incorrect_codes_lock_the_number_for_fifteen_minutes() {
    let app = TestApp::spawn().await;
    let code = lock_phone(&app).await;

    let response = verify_code(&app, &code).await;

    assert_eq!(response.headers["retry-after"], "900");
    response.expect_problem(429, "phone_locked");
}

#[tokio::test]
async fn number_signs_in_again_after_its_lock() {
    let app = TestApp::spawn().await;
    lock_phone(&app).await;

    app.clock.advance_time(TimeDelta::minutes(15));

    assert_eq!(sign_in_with_code(&app).await["user"]["phone"], PHONE);
}

#[tokio::test]
async fn lock_survives_a_restart() {
    let mut app = TestApp::spawn().await;
    lock_phone(&app).await;

    app.restart().await;

    request_code(&app, PHONE)
        .await
        .expect_problem(429, "phone_locked");
}

#[tokio::test]
async fn lock_leaves_existing_sessions_alone() {
    let app = TestApp::spawn().await;
    let member = app.sign_in(PHONE).await;

    lock_phone(&app).await;

    member.get("/me").await.expect_success();
}

#[tokio::test]
async fn fifty_concurrent_incorrect_codes_get_five_checked() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    let responses = join_all((0..50).map(|_| verify_code(&app, get_incorrect_code(&code)))).await;

    // The fifth checked code is answered with the lock, like the 45 unchecked ones.
    let incorrect_count = responses
        .iter()
        .filter(|response| response.status == 422)
        .count();
    let checked_count: u32 = sqlx::query_scalar("SELECT attempt_count FROM one_time_codes")
        .fetch_one(&app.state.database.readers)
        .await
        .unwrap();
    assert_eq!((incorrect_count, checked_count), (4, 5));
}

#[tokio::test]
async fn eleventh_code_request_in_an_hour_is_refused() {
    let app = TestApp::spawn().await;
    for _ in 0..10 {
        receive_code(&app).await;
    }

    request_code(&app, PHONE)
        .await
        .expect_problem(429, "too_many_code_requests");
}

#[tokio::test]
async fn code_with_a_keyboards_dash_signs_in() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    let typed_code = format!("{} \u{2013} {}", &code[..3], &code[3..]);

    verify_code(&app, &typed_code).await.expect_success();
}

#[tokio::test]
async fn failed_sms_delivery_is_reported() {
    let app = TestApp::spawn().await;
    app.sms.set_failing(true);

    let response = request_code(&app, PHONE).await;

    response.expect_problem(503, "sms_unavailable");
}
