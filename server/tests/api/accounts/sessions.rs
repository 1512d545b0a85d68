use chrono::TimeDelta;

use crate::helpers::{Member, TestApp, get_string};

impl Member {
    pub async fn get_session_path(&self) -> String {
        let sessions = self.get("/sessions").await.expect_items();
        format!("/sessions/{}", get_string(&sessions[0], "id"))
    }
}

#[tokio::test]
async fn list_has_the_current_session_first_and_no_other_members() {
    let (app, member) = TestApp::spawn_with_member("Almaz").await;
    app.create_member("Bekele").await;
    app.clock.advance_time(TimeDelta::minutes(1));
    app.sign_in(&member.phone).await;

    let sessions = member.get("/sessions").await.expect_items();

    let flags: Vec<_> = sessions
        .iter()
        .map(|session| &session["isCurrent"])
        .collect();
    assert_eq!(flags, [true, false]);
}

#[tokio::test]
async fn pages_continue_without_repeating_a_session() {
    let (app, member) = TestApp::spawn_with_member("Almaz").await;
    app.sign_in(&member.phone).await;
    app.sign_in(&member.phone).await;
    let expected = member.get("/sessions").await.expect_items();

    let first_page = member.get("/sessions?limit=1").await.expect_success();
    let path = format!("/sessions?cursor={}", get_string(&first_page, "nextCursor"));

    assert_eq!(member.get(&path).await.expect_items(), expected[1..]);
}

#[tokio::test]
async fn revocation_signs_out_only_that_session() {
    let (app, member) = TestApp::spawn_with_member("Almaz").await;
    let lost_phone = app.sign_in(&member.phone).await;

    let path = lost_phone.get_session_path().await;
    member.delete(&path).await.expect_success();

    let response = lost_phone.get("/me").await;
    response.expect_problem(401, "unauthenticated");
    member.get("/me").await.expect_success();
}
