use serde_json::{Value, json};

use super::notify_member;
use crate::helpers::{Member, TestApp, get_string};

async fn get_unread_count(member: &Member) -> Value {
    member.get("/notifications/unread-count").await.body["unreadCount"].clone()
}

async fn build_read_path(member: &Member) -> String {
    let items = member.get("/notifications").await.expect_items();
    format!("/notifications/{}/read", get_string(&items[0], "id"))
}

#[tokio::test]
async fn item_has_a_type_and_a_structured_body() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    notify_member(&app, &member, 500).await;

    let items = member.get("/notifications").await.expect_items();

    assert_eq!(items[0]["type"], "reminder");
    assert_eq!(
        items[0]["body"],
        json!({ "kind": "duesOverdue", "amount": 50_000, "groupCount": 1 })
    );
}

#[tokio::test]
async fn inbox_pages_newest_first() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    notify_member(&app, &member, 1).await;
    notify_member(&app, &member, 2).await;

    let first_page = member.get("/notifications?limit=1").await.body;
    let cursor = get_string(&first_page, "nextCursor");
    let second_page = member.get(&format!("/notifications?cursor={cursor}")).await;

    assert_eq!(first_page["items"][0]["body"]["amount"], 200);
    assert_eq!(second_page.body["items"][0]["body"]["amount"], 100);
    assert_eq!(second_page.body["nextCursor"], Value::Null);
}

#[tokio::test]
async fn marking_one_read_leaves_the_others_unread() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    notify_member(&app, &member, 1).await;
    notify_member(&app, &member, 2).await;

    let path = build_read_path(&member).await;
    member.post_empty(&path).await.expect_success();

    assert_eq!(get_unread_count(&member).await, 1);
}

#[tokio::test]
async fn marking_all_read_affects_only_the_signed_in_member() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let other_member = app.create_member("Dawit").await;
    for recipient in [&member, &member, &other_member] {
        notify_member(&app, recipient, 1).await;
    }

    let response = member.post_empty("/notifications/read-all").await;

    response.expect_success();
    assert_eq!(get_unread_count(&member).await, 0);
    assert_eq!(get_unread_count(&other_member).await, 1);
}

#[tokio::test]
async fn another_members_item_is_not_found() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let other_member = app.create_member("Dawit").await;
    notify_member(&app, &member, 1).await;

    let path = build_read_path(&member).await;
    let response = other_member.post_empty(&path).await;

    response.expect_problem(404, "not_found");
}
