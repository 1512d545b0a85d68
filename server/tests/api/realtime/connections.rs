use chrono::TimeDelta;
use tokio_tungstenite::tungstenite::client::ClientRequestBuilder;
use tokio_tungstenite::tungstenite::{Error, Message};

use super::socket::{TestSocket, build_handshake};
use crate::helpers::{TestApp, get_string};

#[tokio::test]
async fn token_in_the_subprotocols_is_accepted() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let handshake = build_handshake(&app, "/ws")
        .with_sub_protocol("zur.v1")
        .with_sub_protocol(format!("bearer.{}", member.get_access_token().await));

    let mut socket = TestSocket::open(handshake).await.unwrap();

    assert_eq!(socket.receive_event().await["type"], "connected");
}

#[tokio::test]
async fn invalid_token_is_refused() {
    let app = TestApp::spawn().await;

    let handshake = build_handshake(&app, "/ws").with_header("Authorization", "Bearer invalid");

    assert_eq!(get_refusal_status(handshake).await, 401);
}

#[tokio::test]
async fn token_in_the_url_is_refused() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;

    let path = format!("/ws?token={}", member.get_access_token().await);

    assert_eq!(get_refusal_status(build_handshake(&app, &path)).await, 401);
}

#[tokio::test]
async fn request_without_an_upgrade_gets_a_problem() {
    let (_app, member) = TestApp::spawn_with_member("Selam").await;

    let response = member.get("/ws").await;

    response.expect_problem(422, "request_invalid");
}

#[tokio::test]
async fn revocation_closes_only_the_sockets_of_that_session() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let session = member.get("/sessions").await.expect_items().remove(0);
    let other_phone = app.sign_in(&member.phone).await;
    let mut revoked_socket = TestSocket::connect(&app, &member).await;
    let mut other_socket = TestSocket::connect(&app, &other_phone).await;

    let path = format!("/sessions/{}", get_string(&session, "id"));
    other_phone.delete(&path).await.expect_success();

    assert_eq!(revoked_socket.receive_close_code().await, 4401);
    assert!(other_socket.drain_events(&app, &member).await.is_empty());
}

#[tokio::test]
async fn token_expiry_closes_the_socket() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let mut socket = TestSocket::connect(&app, &member).await;

    app.advance_time_and_run_jobs(TimeDelta::minutes(15)).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn shutdown_closes_the_socket() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let mut socket = TestSocket::connect(&app, &member).await;

    app.state.hub.close_all_sockets();

    assert_eq!(socket.receive_close_code().await, 1001);
}

#[tokio::test]
async fn eleventh_socket_of_a_user_closes_the_oldest() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;

    let mut sockets = Vec::new();
    for _ in 0..11 {
        sockets.push(TestSocket::connect(&app, &member).await);
    }

    assert_eq!(sockets[0].receive_close_code().await, 4429);
    assert!(sockets[1].drain_events(&app, &member).await.is_empty());
}

#[tokio::test]
async fn ping_is_answered() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let mut socket = TestSocket::connect(&app, &member).await;

    socket.send_message(Message::Ping("1".into())).await;

    assert_eq!(socket.receive_message().await, Message::Pong("1".into()));
}

#[tokio::test]
async fn invalid_message_closes_the_socket() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let invalid_messages = [
        Message::text("join"),
        Message::text(r#"{"type": "join", "channel": "group:1"}"#),
        Message::text(" ".repeat(2000)),
        Message::binary(vec![0]),
    ];

    for message in invalid_messages {
        let mut socket = TestSocket::connect(&app, &member).await;
        socket.send_message(message).await;
        assert_eq!(socket.receive_close_code().await, 4400);
    }
}

async fn get_refusal_status(handshake: ClientRequestBuilder) -> u16 {
    match TestSocket::open(handshake).await {
        Err(Error::Http(response)) => response.status().as_u16(),
        _ => panic!("the handshake was not refused with an HTTP status"),
    }
}
