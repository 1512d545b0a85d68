//! What the server needs from the outside world, and the production adapters.

pub mod clock;
pub mod gorush;
pub mod http_payment;
pub mod payment;
pub mod push;
pub mod random;
pub mod sms;
pub mod smtp_sms;

use std::sync::Arc;
use std::time::Duration;

use url::Url;

#[derive(Clone)]
pub struct Gateways {
    pub clock: Arc<dyn clock::Clock>,
    pub random_source: Arc<dyn random::RandomSource>,
    pub payment_gateway: Arc<dyn payment::PaymentGateway>,
    pub sms_sender: Arc<dyn sms::SmsSender>,
    /// Without a push relay, notifications reach the inbox only.
    pub push_sender: Option<Arc<dyn push::PushSender>>,
}

/// The client uses no proxy and follows no redirect, since either could carry a request off
/// this machine unencrypted.
fn create_http_client(timeout: Duration) -> reqwest::Result<reqwest::Client> {
    reqwest::Client::builder()
        .timeout(timeout)
        .no_proxy()
        .redirect(reqwest::redirect::Policy::none())
        .build()
}

/// Keeps the path of `base_url` and percent-encodes each segment.
fn append_path_segments(base_url: &Url, segments: &[&str]) -> Url {
    let mut url = base_url.clone();
    url.path_segments_mut()
        .expect("base_url is not an HTTP URL")
        .pop_if_empty()
        .extend(segments);
    url
}
