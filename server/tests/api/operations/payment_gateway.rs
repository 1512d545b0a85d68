use std::time::Duration;

use actix_web::http::header::{HeaderMap, HeaderName};
use uuid::Uuid;
use zur::domain::Santim;
use zur::gateways::http_payment::{HttpPaymentGateway, PaymentProviderSettings, SIGNATURE_HEADER};
use zur::gateways::payment::{
    InitiateError, PaymentGateway, ProviderEvent, ProviderStatus, WebhookError,
};
use zur_test_support::{FakeProvider, ProviderBehavior, sign_webhook};

const SECRET: &str = "webhook-secret";
const BODY: &str = r#"{"providerRef":"A1","status":"confirmed","capturedAmount":60000}"#;

fn parse_webhook(body: &str, signature: &str) -> Result<ProviderEvent, WebhookError> {
    let settings = PaymentProviderSettings {
        webhook_secret: SECRET.to_owned(),
        ..FakeProvider::start().unwrap().get_gateway_settings()
    };
    let mut headers = HeaderMap::new();
    headers.insert(
        HeaderName::from_static(SIGNATURE_HEADER),
        signature.parse().unwrap(),
    );
    HttpPaymentGateway::new(settings)
        .unwrap()
        .parse_webhook(&headers, body.as_bytes())
}

#[tokio::test]
async fn signature_from_openssl_is_accepted() {
    // printf %s "$BODY" | openssl dgst -sha256 -hmac webhook-secret
    let signature = "8febc0e5702fcd510febf653ee9859e4edd07c393696b3a84fca03565a2926d8";

    let event = parse_webhook(BODY, signature).unwrap();

    let captured_amount = Santim(60_000);
    assert_eq!(event.status, ProviderStatus::Confirmed { captured_amount });
}

#[tokio::test]
async fn signature_covers_the_raw_body() {
    let result = parse_webhook(&format!("{BODY} "), &sign_webhook(SECRET, BODY.as_bytes()));

    assert!(matches!(result, Err(WebhookError::SignatureInvalid)));
}

#[tokio::test]
async fn captured_amount_out_of_range_is_malformed() {
    for amount in ["0", "-5", "1.5", "9223372036854775807"] {
        let body = BODY.replace("60000", amount);

        let result = parse_webhook(&body, &sign_webhook(SECRET, body.as_bytes()));

        assert!(
            matches!(result, Err(WebhookError::Malformed(_))),
            "{amount}"
        );
    }
}

#[tokio::test]
async fn timeout_is_an_unknown_outcome() {
    let provider = FakeProvider::start().unwrap();
    provider.set_behavior(ProviderBehavior::Hang);
    let settings = PaymentProviderSettings {
        timeout: Duration::from_millis(50),
        ..provider.get_gateway_settings()
    };
    let gateway = HttpPaymentGateway::new(settings).unwrap();

    let result = gateway.initiate(Santim(100), Uuid::nil()).await;

    assert!(matches!(result, Err(InitiateError::Unavailable(_))));
}
