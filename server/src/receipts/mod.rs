//! Receipts and statements.

pub mod queries;
pub mod routes;
