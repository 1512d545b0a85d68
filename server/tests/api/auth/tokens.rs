use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use super::sign_in_with_code;
use crate::helpers::{ApiResponse, TestApp, get_string};

async fn refresh_tokens(app: &TestApp, tokens: &Value) -> ApiResponse {
    let body = json!({ "refreshToken": tokens["refreshToken"] });
    app.anonymous.post("/auth/refresh", body).await
}

async fn get_profile(app: &TestApp, tokens: &Value) -> ApiResponse {
    let request = app.anonymous.build_request(Method::GET, "/me").await;
    ApiResponse::fetch(request.bearer_auth(get_string(tokens, "accessToken"))).await
}

#[tokio::test]
async fn access_token_expires_after_fifteen_minutes() {
    let app = TestApp::spawn().await;
    let tokens = sign_in_with_code(&app).await;

    app.clock.advance_time(TimeDelta::minutes(15));

    get_profile(&app, &tokens)
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn refresh_gives_a_working_access_token() {
    let app = TestApp::spawn().await;
    let tokens = sign_in_with_code(&app).await;
    app.clock.advance_time(TimeDelta::days(89));

    let next_tokens = refresh_tokens(&app, &tokens).await.expect_success();

    get_profile(&app, &next_tokens).await.expect_success();
}

#[tokio::test]
async fn refresh_token_lapses_after_ninety_idle_days() {
    let app = TestApp::spawn().await;
    let tokens = sign_in_with_code(&app).await;

    app.clock.advance_time(TimeDelta::days(90));

    refresh_tokens(&app, &tokens)
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn refresh_can_be_retried_after_a_lost_response() {
    let app = TestApp::spawn().await;
    let tokens = sign_in_with_code(&app).await;
    refresh_tokens(&app, &tokens).await.expect_success();

    let retried_tokens = refresh_tokens(&app, &tokens).await.expect_success();

    refresh_tokens(&app, &retried_tokens).await.expect_success();
}

#[tokio::test]
async fn token_whose_successor_was_used_revokes_the_session() {
    let app = TestApp::spawn().await;
    let first_tokens = sign_in_with_code(&app).await;
    let second_tokens = refresh_tokens(&app, &first_tokens).await.expect_success();
    let third_tokens = refresh_tokens(&app, &second_tokens).await.expect_success();

    refresh_tokens(&app, &first_tokens)
        .await
        .expect_problem(401, "unauthenticated");

    get_profile(&app, &third_tokens)
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn second_successor_of_one_token_revokes_the_session() {
    let app = TestApp::spawn().await;
    let first_tokens = sign_in_with_code(&app).await;
    let used_successor = refresh_tokens(&app, &first_tokens).await.expect_success();
    let other_successor = refresh_tokens(&app, &first_tokens).await.expect_success();
    let latest_tokens = refresh_tokens(&app, &used_successor).await.expect_success();

    refresh_tokens(&app, &other_successor)
        .await
        .expect_problem(401, "unauthenticated");

    get_profile(&app, &latest_tokens)
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn refresh_token_is_not_an_access_token() {
    let app = TestApp::spawn().await;
    let tokens = sign_in_with_code(&app).await;

    let response = get_profile(&app, &json!({ "accessToken": tokens["refreshToken"] })).await;

    response.expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn bearer_scheme_is_case_insensitive() {
    let app = TestApp::spawn().await;
    let access_token = get_string(&sign_in_with_code(&app).await, "accessToken");
    let request = app.anonymous.build_request(Method::GET, "/me").await;

    let request = request.header("Authorization", format!("bearer {access_token}"));

    ApiResponse::fetch(request).await.expect_success();
}
