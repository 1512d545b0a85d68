use std::time::Duration;

use actix_web::web::{self, Json};
use actix_web::{App, HttpRequest, HttpServer};
use serde_json::{Value, json};
use tokio::sync::mpsc;
use url::Url;
use zur::domain::PushPlatform;
use zur::gateways::gorush::{GorushPushSender, GorushSettings};
use zur::gateways::push::{PushError, PushSender, PushToken};
use zur_test_support::bind_listener;

pub fn create_push_sender(base_url: Url) -> GorushPushSender {
    let settings = GorushSettings {
        base_url,
        bearer_token: Some("relay-token".to_owned()),
        ios_bundle_id: "example.zur".to_owned(),
        timeout: Duration::from_secs(600),
    };
    GorushPushSender::new(settings).unwrap()
}

/// Sends one push to a mock relay that answers with `logs`. Also returns what the relay received.
async fn send_push(platform: PushPlatform, logs: Value) -> (Result<(), PushError>, Value) {
    let (listener, url) = bind_listener("http").await;
    let (sender, mut requests) = mpsc::unbounded_channel();
    let handler = move |request: HttpRequest, Json(mut body): Json<Value>| {
        body["authorization"] = json!(
            request
                .headers()
                .get("authorization")
                .unwrap()
                .to_str()
                .ok()
        );
        sender.send(body).unwrap();
        std::future::ready(Json(json!({ "counts": 1, "logs": logs, "success": "ok" })))
    };
    let relay =
        HttpServer::new(move || App::new().route("/api/push", web::post().to(handler.clone())));
    let relay = relay
        .workers(1)
        .disable_signals()
        .listen(listener.into_std().unwrap());
    tokio::spawn(relay.unwrap().run());

    let token = PushToken {
        value: "device-token".to_owned(),
        platform,
    };
    let data = json!({ "kind": "drawWon" });
    let result = create_push_sender(url)
        .send(&token, "Title", "Body", &data)
        .await;
    (result, requests.recv().await.unwrap())
}

#[tokio::test]
async fn ios_push_has_the_bundle_id_as_its_topic() {
    let (result, request) = send_push(PushPlatform::Ios, json!([])).await;

    result.unwrap();
    let expected_notification = json!({
        "tokens": ["device-token"],
        "platform": 1,
        "topic": "example.zur",
        "title": "Title",
        "message": "Body",
        "data": { "kind": "drawWon" },
    });
    assert_eq!(request["notifications"], json!([expected_notification]));
    assert_eq!(request["authorization"], "Bearer relay-token");
}

#[tokio::test]
async fn android_push_has_no_topic() {
    let (_, request) = send_push(PushPlatform::Android, json!([])).await;

    assert_eq!(request["notifications"][0]["platform"], 2);
    assert_eq!(request["notifications"][0].get("topic"), None);
}

#[tokio::test]
async fn unregistered_token_is_reported() {
    let logs = json!([{ "type": "failed-push", "error": "Unregistered" }]);

    let (result, _) = send_push(PushPlatform::Ios, logs).await;

    assert!(matches!(result, Err(PushError::TokenUnregistered)));
}

#[tokio::test]
async fn other_failure_is_retryable_and_omits_the_token() {
    let logs = json!([{ "type": "failed-push", "error": "timeout for device-token" }]);

    let (result, _) = send_push(PushPlatform::Android, logs).await;

    let Err(PushError::Unavailable(cause)) = result else {
        panic!("unexpected result {result:?}");
    };
    assert!(cause.to_string().ends_with("timeout for <token>"));
}
