//! Payouts and refunds, and their review.

pub mod routes;
