use serde_json::json;

use super::scenario::GroupScenario;
use crate::helpers::{ApiResponse, TestApp, get_string};

async fn look_up_code(scenario: &GroupScenario, code: &str) -> ApiResponse {
    let outsider = scenario.app.create_member("Hana Girma").await;
    outsider.get(&format!("/join-codes/{code}")).await
}

async fn look_up_original_code(scenario: &GroupScenario) -> ApiResponse {
    look_up_code(scenario, &get_string(&scenario.group, "joinCode")).await
}

#[tokio::test]
async fn typed_code_ignores_case_spaces_and_hyphens() {
    let scenario = GroupScenario::create_private().await;
    let code = get_string(&scenario.group, "joinCode").to_lowercase();

    let response = look_up_code(&scenario, &format!("%20{}-%20{}", &code[..3], &code[3..])).await;

    assert_eq!(response.expect_success()["id"], scenario.group["id"]);
}

#[tokio::test]
async fn unknown_and_malformed_codes_are_not_found() {
    let scenario = GroupScenario::create_private().await;

    for code in ["222222", "ABC", "እቁብ"] {
        look_up_code(&scenario, code)
            .await
            .expect_problem(404, "join_code_not_found");
    }
}

#[tokio::test]
async fn code_shows_only_its_own_group_by_id() {
    let scenario = GroupScenario::create_private().await;
    let other_group = scenario.organizer.create_group(json!({})).await;
    let outsider = scenario.app.create_member("Hana Girma").await;
    let build_path = |group| {
        format!(
            "{}?joinCode={}",
            scenario.path,
            get_string(group, "joinCode")
        )
    };

    let with_own_code = outsider.get(&build_path(&scenario.group)).await;
    let with_other_code = outsider.get(&build_path(&other_group)).await;

    assert_eq!(with_own_code.expect_success()["canJoin"], true);
    with_other_code.expect_problem(404, "not_found");
}

#[tokio::test]
async fn regenerating_replaces_the_code() {
    let scenario = GroupScenario::create_private().await;

    let group = scenario.post_action("join-code").await.expect_success();

    look_up_original_code(&scenario)
        .await
        .expect_problem(404, "join_code_not_found");
    look_up_code(&scenario, &get_string(&group, "joinCode"))
        .await
        .expect_success();
}

#[tokio::test]
async fn public_group_cannot_get_a_code() {
    let scenario = GroupScenario::create_verified().await;

    scenario
        .post_action("join-code")
        .await
        .expect_problem(409, "group_not_private");
}

#[tokio::test]
async fn code_stops_working_at_the_start_or_cancellation() {
    for action in ["start", "cancel"] {
        let scenario = GroupScenario::create_private().await;
        scenario.fill_group().await;

        scenario.post_action(action).await.expect_success();

        look_up_original_code(&scenario)
            .await
            .expect_problem(404, "join_code_not_found");
    }
}

#[tokio::test]
async fn only_the_organizer_is_given_the_code() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.add_member(1).await;
    let code = get_string(&scenario.group, "joinCode");

    for user in [&member, &scenario.reviewer] {
        assert!(!scenario.get_group(user).await.to_string().contains(&code));
    }
}

#[tokio::test]
async fn invitation_url_serves_the_code_and_the_app_link_in_both_languages() {
    let scenario = GroupScenario::create_private().await;
    let code = get_string(&scenario.group, "joinCode");

    let response = scenario
        .app
        .anonymous
        .get(&get_string(&scenario.group, "invitationUrl"))
        .await;

    let page = String::from_utf8(response.bytes).unwrap();
    assert_eq!(response.headers["content-type"], "text/html; charset=utf-8");
    assert!(page.contains(&format!(r#"href="zur://join/{code}""#)));
    assert!(page.contains("Open in Zur") && page.contains("በዙር ይክፈቱ"));
}

#[tokio::test]
async fn invitation_page_does_not_reveal_whether_a_code_exists() {
    let scenario = GroupScenario::create_private().await;
    let path = format!("/join/{}", get_string(&scenario.group, "joinCode"));

    let while_valid = scenario.app.anonymous.get(&path).await;
    scenario.post_action("cancel").await.expect_success();
    let after_cancellation = scenario.app.anonymous.get(&path).await;

    assert_eq!(after_cancellation.status, 200);
    assert_eq!(while_valid.bytes, after_cancellation.bytes);
}

#[tokio::test]
async fn invitation_page_does_not_repeat_a_malformed_code() {
    let app = TestApp::spawn().await;

    let response = app.anonymous.get("/join/%3Cmark%3E").await;

    assert_eq!(response.status, 404);
    assert!(!String::from_utf8(response.bytes).unwrap().contains("mark"));
}

#[tokio::test]
async fn font_of_the_invitation_page_is_public() {
    let app = TestApp::spawn().await;

    let response = app.anonymous.get("/fonts/ethiopic.ttf").await;

    assert_eq!(response.status, 200);
    assert_eq!(response.headers["content-type"], "font/ttf");
}
