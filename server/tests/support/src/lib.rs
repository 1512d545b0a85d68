//! Fakes of the server's gateways.

mod clock;
mod provider;
mod random;
mod sms;
mod smtp;

pub use clock::AdjustableClock;
pub use provider::{FakeProvider, ProviderBehavior, ProviderOutcome, sign_webhook};
pub use random::SeededRandomSource;
pub use sms::{SmsRecorder, find_code_in_text};
pub use smtp::{Mail, REFUSED_PHONE, SmtpListener, bind_listener};
