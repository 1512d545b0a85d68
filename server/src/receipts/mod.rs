//! Receipts and statements.

mod pdf;
pub mod queries;
pub mod routes;
pub mod schemas;
pub mod service;
pub mod statements;
pub mod storage;
