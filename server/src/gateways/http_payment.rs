//! The production [`PaymentGateway`]. `docs/operations.md` describes the protocol.

use std::time::Duration;

use actix_web::http::header::HeaderMap;
use anyhow::Context;
use async_trait::async_trait;
use hmac::{Hmac, KeyInit, Mac};
use serde::Deserialize;
use serde_json::json;
use sha2::Sha256;
use url::Url;
use uuid::Uuid;

use super::payment::{
    Checkout, InitiateError, PaymentGateway, ProviderEvent, ProviderStatus, WebhookError,
};
use crate::domain::Santim;

/// Holds the hexadecimal HMAC-SHA256 of a webhook's raw body.
pub const SIGNATURE_HEADER: &str = "x-signature";

/// Above any payment that the limits on dues allow, and low enough that no sum overflows.
const MAX_CAPTURED_AMOUNT: Santim = Santim::from_birr(10_000_000_000);

#[derive(Clone)]
pub struct PaymentProviderSettings {
    pub base_url: Url,
    pub api_key: String,
    pub webhook_secret: String,
    pub timeout: Duration,
}

pub struct HttpPaymentGateway {
    client: reqwest::Client,
    settings: PaymentProviderSettings,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CheckoutBody {
    provider_ref: String,
    checkout_url: Url,
}

/// The body of a webhook and of a status response.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct EventBody {
    provider_ref: String,
    #[serde(flatten)]
    status: StatusBody,
}

#[derive(Deserialize)]
#[serde(tag = "status", rename_all = "camelCase")]
enum StatusBody {
    Pending,
    #[serde(rename_all = "camelCase")]
    Confirmed {
        captured_amount: Santim,
    },
    Failed,
}

impl HttpPaymentGateway {
    pub fn new(settings: PaymentProviderSettings) -> anyhow::Result<Self> {
        let client = super::create_http_client(settings.timeout)?;
        Ok(Self { client, settings })
    }

    fn build_url(&self, segments: &[&str]) -> Url {
        super::append_path_segments(&self.settings.base_url, segments)
    }
}

#[async_trait]
impl PaymentGateway for HttpPaymentGateway {
    async fn initiate(&self, amount: Santim, user_id: Uuid) -> Result<Checkout, InitiateError> {
        let response = self
            .client
            .post(self.build_url(&["payments"]))
            .bearer_auth(&self.settings.api_key)
            .json(&json!({ "amount": amount, "currency": "ETB", "customerId": user_id }))
            .send()
            .await
            .context("cannot send the initiate request")?;
        if response.status().is_client_error() {
            tracing::warn!(status = %response.status(), "the provider refused a payment");
            return Err(InitiateError::Refused);
        }

        let response = response.error_for_status().context("initiate failed")?;
        let body: CheckoutBody = response.json().await.context("malformed checkout")?;
        Ok(Checkout {
            provider_ref: body.provider_ref,
            checkout_url: body.checkout_url.into(),
        })
    }

    async fn fetch_status(&self, provider_ref: &str) -> anyhow::Result<ProviderStatus> {
        let request = self.client.get(self.build_url(&["payments", provider_ref]));
        let response = request.bearer_auth(&self.settings.api_key).send().await?;
        let event = parse_event(&response.error_for_status()?.bytes().await?)?;
        anyhow::ensure!(
            event.provider_ref == provider_ref,
            "the status response has another providerRef than {provider_ref}"
        );
        Ok(event.status)
    }

    fn parse_webhook(
        &self,
        headers: &HeaderMap,
        body: &[u8],
    ) -> Result<ProviderEvent, WebhookError> {
        let signature = headers
            .get(SIGNATURE_HEADER)
            .and_then(|value| hex::decode(value).ok())
            .ok_or(WebhookError::SignatureInvalid)?;
        Hmac::<Sha256>::new_from_slice(self.settings.webhook_secret.as_bytes())
            .expect("HMAC accepts a key of any length")
            .chain_update(body)
            .verify_slice(&signature)
            .map_err(|_| WebhookError::SignatureInvalid)?;
        parse_event(body).map_err(|error| WebhookError::Malformed(error.to_string()))
    }
}

fn parse_event(body: &[u8]) -> anyhow::Result<ProviderEvent> {
    let event: EventBody = serde_json::from_slice(body)?;
    let status = match event.status {
        StatusBody::Pending => ProviderStatus::Pending,
        StatusBody::Failed => ProviderStatus::Failed,
        StatusBody::Confirmed { captured_amount } => {
            anyhow::ensure!(
                (Santim(1)..=MAX_CAPTURED_AMOUNT).contains(&captured_amount),
                "capturedAmount must be between 1 and {} santim",
                MAX_CAPTURED_AMOUNT.0
            );
            ProviderStatus::Confirmed { captured_amount }
        }
    };
    Ok(ProviderEvent {
        provider_ref: event.provider_ref,
        status,
    })
}
