use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::push::{PushError, PushSender, PushToken};
use crate::domain::PushPlatform;

const IOS_PLATFORM_ID: u8 = 1;
const ANDROID_PLATFORM_ID: u8 = 2;
/// What the Apple and Google transports report for a token that will never work again.
const UNREGISTERED_TOKEN_ERRORS: [&str; 4] = [
    "Unregistered",
    "BadDeviceToken",
    "NotRegistered",
    "Requested entity was not found",
];

pub struct GorushSettings {
    pub base_url: Url,
    pub bearer_token: Option<String>,
    pub ios_bundle_id: String,
    pub timeout: Duration,
}

/// Sends pushes through a self-hosted gorush relay.
pub struct GorushPushSender {
    client: reqwest::Client,
    settings: GorushSettings,
}

/// A failed delivery still has status 200. A relay in sync mode lists it in `logs`.
#[derive(Deserialize)]
struct RelayResponse {
    logs: Option<Vec<RelayLog>>,
}

#[derive(Deserialize)]
struct RelayLog {
    r#type: String,
    #[serde(default)]
    error: String,
}

impl GorushPushSender {
    pub fn new(settings: GorushSettings) -> anyhow::Result<Self> {
        let client = super::create_http_client(settings.timeout)?;
        Ok(Self { client, settings })
    }

    async fn post_notification(&self, notification: Value) -> reqwest::Result<RelayResponse> {
        let url = super::append_path_segments(&self.settings.base_url, &["api", "push"]);
        let mut request = self.client.post(url);
        if let Some(bearer_token) = &self.settings.bearer_token {
            request = request.bearer_auth(bearer_token);
        }
        let request = request.json(&json!({ "notifications": [notification] }));
        request.send().await?.error_for_status()?.json().await
    }
}

#[async_trait]
impl PushSender for GorushPushSender {
    async fn send(
        &self,
        token: &PushToken,
        title: &str,
        body: &str,
        data: &Value,
    ) -> Result<(), PushError> {
        let mut notification =
            json!({ "tokens": [token.value], "title": title, "message": body, "data": data });
        match token.platform {
            PushPlatform::Ios => {
                notification["platform"] = json!(IOS_PLATFORM_ID);
                notification["topic"] = json!(self.settings.ios_bundle_id);
            }
            PushPlatform::Android => notification["platform"] = json!(ANDROID_PLATFORM_ID),
        }

        let response = self.post_notification(notification).await;
        let logs = response.context("the push request failed")?.logs;
        let Some(failure) = logs
            .iter()
            .flatten()
            .find(|log| log.r#type == "failed-push")
        else {
            return Ok(());
        };
        if UNREGISTERED_TOKEN_ERRORS
            .iter()
            .any(|text| failure.error.contains(text))
        {
            return Err(PushError::TokenUnregistered);
        }
        let reason = failure.error.replace(&token.value, "<token>");
        Err(anyhow!("the relay could not deliver the push: {reason}").into())
    }
}
