//! Senders that print and keep what they would deliver.

use std::sync::Mutex;

use async_trait::async_trait;
use serde_json::{Value, json};
use zur::domain::PhoneNumber;
use zur::gateways::push::{PushError, PushSender, PushToken};
use zur::gateways::sms::SmsSender;
use zur_test_support::SmsRecorder;

#[derive(Default)]
pub struct ConsoleSmsSender {
    pub recorder: SmsRecorder,
}

#[async_trait]
impl SmsSender for ConsoleSmsSender {
    async fn send(&self, phone: &PhoneNumber, text: &str) -> anyhow::Result<()> {
        println!("SMS to {}: {text}", phone.as_str());
        self.recorder.send(phone, text).await
    }
}

#[derive(Default)]
pub struct ConsolePushSender {
    pushes: Mutex<Vec<Value>>,
}

impl ConsolePushSender {
    /// Oldest first.
    pub fn get_pushes(&self) -> Vec<Value> {
        self.pushes.lock().unwrap().clone()
    }
}

#[async_trait]
impl PushSender for ConsolePushSender {
    async fn send(
        &self,
        token: &PushToken,
        title: &str,
        body: &str,
        data: &Value,
    ) -> Result<(), PushError> {
        println!("Push to {}: {title}: {body}", token.value);
        self.pushes.lock().unwrap().push(json!({
            "token": token.value,
            "platform": token.platform,
            "title": title,
            "body": body,
            "data": data,
        }));
        Ok(())
    }
}
