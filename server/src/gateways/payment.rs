use actix_web::http::header::HeaderMap;
use async_trait::async_trait;
use uuid::Uuid;

use crate::domain::Santim;

#[derive(Debug)]
pub struct Checkout {
    pub provider_ref: String,
    pub checkout_url: String,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum ProviderStatus {
    Pending,
    Confirmed { captured_amount: Santim },
    Failed,
}

#[derive(Debug)]
pub struct ProviderEvent {
    pub provider_ref: String,
    pub status: ProviderStatus,
}

#[derive(Debug, thiserror::Error)]
pub enum InitiateError {
    /// The provider answered, and created no checkout.
    #[error("the payment provider refused the payment")]
    Refused,
    /// The outcome is unknown, as after a timeout.
    #[error("the payment provider is unavailable: {0:#}")]
    Unavailable(#[from] anyhow::Error),
}

#[derive(Debug, thiserror::Error)]
pub enum WebhookError {
    #[error("the webhook signature is missing or incorrect")]
    SignatureInvalid,
    #[error("the webhook body is malformed: {0}")]
    Malformed(String),
}

#[async_trait]
pub trait PaymentGateway: Send + Sync {
    async fn initiate(&self, amount: Santim, user_id: Uuid) -> Result<Checkout, InitiateError>;

    /// Some providers never retry a webhook, so the server also asks.
    async fn fetch_status(&self, provider_ref: &str) -> anyhow::Result<ProviderStatus>;

    /// Authenticates a webhook request and reads its event.
    fn parse_webhook(
        &self,
        headers: &HeaderMap,
        body: &[u8],
    ) -> Result<ProviderEvent, WebhookError>;
}
