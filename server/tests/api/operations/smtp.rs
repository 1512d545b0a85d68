use std::time::Duration;

use url::Url;
use zur::domain::PhoneNumber;
use zur::gateways::sms::SmsSender;
use zur::gateways::smtp_sms::{SmtpSettings, SmtpSmsSender};
use zur_test_support::{REFUSED_PHONE, SmtpListener, bind_listener};

pub fn create_sms_sender(server_url: Url, timeout: Duration) -> SmtpSmsSender {
    let settings = SmtpSettings {
        server_url,
        sender: "codes@zur.example".parse().unwrap(),
        recipient_template: "{number}@sms.example".to_owned(),
        timeout,
    };
    SmtpSmsSender::new(settings).unwrap()
}

async fn send_text(server_url: Url, phone: &str, text: &str) -> anyhow::Result<()> {
    let sender = create_sms_sender(server_url, Duration::from_secs(60));
    sender.send(&PhoneNumber::parse(phone)?, text).await
}

#[tokio::test]
async fn amharic_text_reaches_the_numbers_gateway_address() {
    let mut listener = SmtpListener::start().await;

    send_text(listener.url, "0911234567", "የዙር ኮድዎ 123456 ነው።")
        .await
        .unwrap();

    let mail = listener.mails.recv().await.unwrap();
    assert_eq!(mail.recipient, "251911234567@sms.example");
    assert_eq!(mail.text, "የዙር ኮድዎ 123456 ነው።");
}

#[tokio::test]
async fn refusal_is_an_error_without_the_number() {
    let listener = SmtpListener::start().await;

    let error = send_text(listener.url, REFUSED_PHONE, "text")
        .await
        .unwrap_err();

    assert_eq!(
        format!("{error:#}"),
        "the SMTP server replied with code 550"
    );
}

#[tokio::test]
async fn required_tls_sends_nothing_to_a_server_without_it() {
    let mut listener = SmtpListener::start().await;
    listener.url.set_query(Some("tls=required"));

    let result = send_text(listener.url, "0911234567", "text").await;

    assert!(result.is_err());
    assert!(listener.mails.is_empty());
}

#[tokio::test]
async fn silent_server_times_out() {
    let (_listener, url) = bind_listener("smtp").await;
    let sender = create_sms_sender(url, Duration::from_millis(50));

    let result = sender
        .send(&PhoneNumber::parse("0911234567").unwrap(), "text")
        .await;

    assert_eq!(
        result.unwrap_err().to_string(),
        "the SMTP server did not answer"
    );
}
