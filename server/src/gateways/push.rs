use async_trait::async_trait;

use crate::domain::PushPlatform;

/// The token that the phone's operating system issued to the app.
#[derive(Debug, Clone)]
pub struct PushToken {
    pub value: String,
    pub platform: PushPlatform,
}

#[derive(Debug, thiserror::Error)]
pub enum PushError {
    #[error("the push token is no longer registered")]
    TokenUnregistered,
    #[error("the push relay is unavailable: {0:#}")]
    Unavailable(#[from] anyhow::Error),
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send(
        &self,
        token: &PushToken,
        title: &str,
        body: &str,
        data: &serde_json::Value,
    ) -> Result<(), PushError>;
}
