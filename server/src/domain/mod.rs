//! Pure rules and value types. Nothing here performs I/O or reads a clock.

pub mod allocation;
pub mod deletion;
pub mod draw;
pub mod due;
mod enums;
pub mod idempotency;
mod join_code;
mod money;
pub mod notification;
pub mod one_time_code;
pub mod payment_deadlines;
mod phone;
mod receipt_number;
pub mod reminder;
pub mod schedule;
pub mod search;
pub mod terms;
#[cfg(test)]
mod test_inputs;
pub mod text;
mod timestamp;

pub use enums::*;
pub use join_code::JoinCode;
pub use money::Santim;
pub use phone::{PhoneError, PhoneNumber};
pub use receipt_number::ReceiptNumber;
pub use schedule::{Cycle, DrawTime, Timezone};
pub use timestamp::Timestamp;
