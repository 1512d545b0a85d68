//! Payments, from preview to confirmation. `docs/payments.md` describes the rules.

pub mod breakdown;
pub mod creation;
pub mod details;
pub mod preview;
pub mod queries;
pub mod reconciliation;
pub mod routes;
pub mod settlement;
