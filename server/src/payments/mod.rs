//! Payments, from preview to confirmation.

pub mod routes;
