use std::sync::Mutex;

use async_trait::async_trait;
use serde_json::Value;
use tokio::sync::watch;
use zur::gateways::push::{PushError, PushSender, PushToken};

#[derive(Debug, Clone)]
pub struct RecordedPush {
    pub token: String,
    pub title: String,
    pub body: String,
    pub data: Value,
}

#[derive(Debug, Default, Clone, Copy, PartialEq)]
pub enum PushBehavior {
    #[default]
    Deliver,
    Fail,
    RejectToken,
    /// Does not answer until the behavior changes.
    Hang,
}

#[derive(Default)]
pub struct PushRecorder {
    pushes: Mutex<Vec<RecordedPush>>,
    behavior: watch::Sender<PushBehavior>,
}

impl PushRecorder {
    /// The delivered pushes, oldest first.
    pub fn get_pushes(&self) -> Vec<RecordedPush> {
        self.pushes.lock().unwrap().clone()
    }

    pub fn set_behavior(&self, behavior: PushBehavior) {
        self.behavior.send_replace(behavior);
    }
}

#[async_trait]
impl PushSender for PushRecorder {
    async fn send(
        &self,
        token: &PushToken,
        title: &str,
        body: &str,
        data: &Value,
    ) -> Result<(), PushError> {
        let mut receiver = self.behavior.subscribe();
        let behavior = receiver.wait_for(|behavior| *behavior != PushBehavior::Hang);
        match *behavior.await.unwrap() {
            PushBehavior::Fail => Err(anyhow::anyhow!("PushRecorder is set to fail").into()),
            PushBehavior::RejectToken => Err(PushError::TokenUnregistered),
            _ => {
                self.pushes.lock().unwrap().push(RecordedPush {
                    token: token.value.clone(),
                    title: title.to_owned(),
                    body: body.to_owned(),
                    data: data.clone(),
                });
                Ok(())
            }
        }
    }
}
