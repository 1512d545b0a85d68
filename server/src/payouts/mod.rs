//! Payouts and refunds, and their review.

pub mod account_queries;
pub mod queries;
pub mod routes;
