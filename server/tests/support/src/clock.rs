use std::sync::atomic::{AtomicI64, Ordering};

use chrono::TimeDelta;
use zur::domain::Timestamp;
use zur::gateways::clock::{Clock, SystemClock};

/// A clock that is a settable offset from a fixed instant or from the system clock.
pub struct AdjustableClock {
    is_running: bool,
    offset_milliseconds: AtomicI64,
}

impl AdjustableClock {
    /// The clock moves only when it is adjusted.
    pub fn new_stopped(now: Timestamp) -> Self {
        Self {
            is_running: false,
            offset_milliseconds: now.to_unix_milliseconds().into(),
        }
    }

    /// The clock runs `offset` ahead of the system clock.
    pub fn new_running(offset: TimeDelta) -> Self {
        Self {
            is_running: true,
            offset_milliseconds: offset.num_milliseconds().into(),
        }
    }

    pub fn set_time(&self, now: Timestamp) {
        let offset = (now - self.get_base_time()).num_milliseconds();
        self.offset_milliseconds.store(offset, Ordering::SeqCst);
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        self.offset_milliseconds
            .fetch_add(duration.num_milliseconds(), Ordering::SeqCst);
    }

    pub fn get_offset(&self) -> TimeDelta {
        TimeDelta::milliseconds(self.offset_milliseconds.load(Ordering::SeqCst))
    }

    fn get_base_time(&self) -> Timestamp {
        if self.is_running {
            SystemClock.now()
        } else {
            Timestamp::from_unix_milliseconds(0)
        }
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> Timestamp {
        self.get_base_time() + self.get_offset()
    }
}
