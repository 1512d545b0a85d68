use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::message::header::ContentType;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use super::sms::SmsSender;
use crate::domain::PhoneNumber;

/// Stands for the number's digits, country code included, in a recipient template.
pub const NUMBER_PLACEHOLDER: &str = "{number}";

pub struct SmtpSettings {
    pub server_url: Url,
    pub sender: Address,
    /// Such as `{number}@sms.example.et`.
    pub recipient_template: String,
    pub timeout: Duration,
}

/// Sends each text as a mail to an email-to-SMS gateway, on a connection of its own.
pub struct SmtpSmsSender {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    settings: SmtpSettings,
}

impl SmtpSmsSender {
    pub fn new(settings: SmtpSettings) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(settings.server_url.as_str())?;
        Ok(Self {
            transport: builder.build(),
            settings,
        })
    }
}

#[async_trait]
impl SmsSender for SmtpSmsSender {
    async fn send(&self, phone: &PhoneNumber, text: &str) -> anyhow::Result<()> {
        let digits = phone.as_str().trim_start_matches('+');
        let template = &self.settings.recipient_template;
        let recipient: Address = template.replace(NUMBER_PLACEHOLDER, digits).parse()?;
        let message = Message::builder()
            .from(self.settings.sender.clone().into())
            .to(recipient.into())
            .header(ContentType::TEXT_PLAIN)
            .body(text.to_owned())?;

        // The transport's own timeout covers connecting only.
        let delivery = tokio::time::timeout(self.settings.timeout, self.transport.send(message));
        match delivery.await.context("the SMTP server did not answer")? {
            Ok(_) => Ok(()),
            // A reply's text can quote the recipient, which must not reach the log.
            Err(error) => Err(match error.status() {
                Some(code) => anyhow!("the SMTP server replied with code {code}"),
                None if error.is_response() => anyhow!("the SMTP server's reply is malformed"),
                None => error.into(),
            }),
        }
    }
}
