use async_trait::async_trait;

use crate::domain::PhoneNumber;

#[async_trait]
pub trait SmsSender: Send + Sync {
    async fn send(&self, phone: &PhoneNumber, text: &str) -> anyhow::Result<()>;
}
