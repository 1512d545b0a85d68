//! What the server needs from the outside world, and the production adapters.

pub mod clock;
pub mod payment;
pub mod push;
pub mod random;
pub mod sms;

use std::sync::Arc;

#[derive(Clone)]
pub struct Gateways {
    pub clock: Arc<dyn clock::Clock>,
    pub random_source: Arc<dyn random::RandomSource>,
    pub payment_gateway: Arc<dyn payment::PaymentGateway>,
    pub sms_sender: Arc<dyn sms::SmsSender>,
    /// Without a push relay, notifications reach the inbox only.
    pub push_sender: Option<Arc<dyn push::PushSender>>,
}
