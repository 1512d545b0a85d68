//! Payouts and refunds, their destination accounts, and their review.

pub mod account;
pub mod account_queries;
pub mod queries;
pub mod queue;
pub mod queue_queries;
pub mod review;
mod review_queries;
mod review_routes;
pub mod routes;
pub mod service;
