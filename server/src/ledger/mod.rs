//! A member's history of payments and payouts.

pub mod routes;
