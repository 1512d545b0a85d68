use std::time::Duration;

use futures_util::stream::{self, BoxStream, StreamExt};

use crate::domain::Timestamp;

pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;

    /// Yields once after each `period` of monotonic time, and does not catch up on missed ticks.
    fn create_interval(&self, period: Duration) -> BoxStream<'static, ()> {
        stream::repeat(period).then(tokio::time::sleep).boxed()
    }
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> Timestamp {
        chrono::Utc::now().into()
    }
}
