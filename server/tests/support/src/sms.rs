use std::collections::HashMap;
use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use zur::domain::PhoneNumber;
use zur::domain::one_time_code::CODE_LENGTH;
use zur::gateways::sms::SmsSender;

/// Keeps the last text sent to each E.164 number.
#[derive(Default)]
pub struct SmsRecorder {
    last_texts: Mutex<HashMap<String, String>>,
    is_failing: AtomicBool,
}

impl SmsRecorder {
    pub fn get_last_text(&self, phone: &str) -> Option<String> {
        self.last_texts.lock().unwrap().get(phone).cloned()
    }

    pub fn get_last_code(&self, phone: &str) -> Option<String> {
        find_code_in_text(&self.get_last_text(phone)?)
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }
}

#[async_trait]
impl SmsSender for SmsRecorder {
    async fn send(&self, phone: &PhoneNumber, text: &str) -> anyhow::Result<()> {
        anyhow::ensure!(
            !self.is_failing.load(Ordering::SeqCst),
            "SmsRecorder is set to fail"
        );
        let mut last_texts = self.last_texts.lock().unwrap();
        last_texts.insert(phone.as_str().to_owned(), text.to_owned());
        Ok(())
    }
}

pub fn find_code_in_text(text: &str) -> Option<String> {
    text.split(|character: char| !character.is_ascii_digit())
        .find(|digits| digits.len() == CODE_LENGTH)
        .map(str::to_owned)
}
