use serde_json::json;

use crate::helpers::TestApp;

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let (_app, member) = TestApp::spawn_with_member("Almaz").await;
    let mut expected = member.get("/me").await.expect_success();
    expected["language"] = json!("am");
    expected["showPhone"] = json!(true);

    let changes = json!({ "language": "am", "showPhone": true });
    let user = member.patch("/me", changes).await.expect_success();

    assert_eq!(user, expected);
}

#[tokio::test]
async fn profile_survives_a_restart() {
    let (mut app, member) = TestApp::spawn_with_member("Almaz").await;

    app.restart().await;

    let user = member.get("/me").await.expect_success();
    assert_eq!(user["displayName"], "Almaz");
}

#[tokio::test]
async fn display_name_is_trimmed() {
    let app = TestApp::spawn().await;

    let member = app.create_member("  አልማዝ   በቀለ ").await;

    let user = member.get("/me").await.expect_success();
    assert_eq!(user["displayName"], "አልማዝ በቀለ");
}

#[tokio::test]
async fn blank_display_name_is_refused() {
    let (_app, member) = TestApp::spawn_with_member("Almaz").await;

    let response = member.patch("/me", json!({ "displayName": " " })).await;

    assert_eq!(response.status, 422);
    assert_eq!(response.body["field"], "displayName");
}

#[tokio::test]
async fn member_cannot_change_their_role() {
    let (_app, member) = TestApp::spawn_with_member("Almaz").await;

    let response = member.patch("/me", json!({ "role": "reviewer" })).await;

    assert_eq!(response.expect_success()["role"], "member");
}
