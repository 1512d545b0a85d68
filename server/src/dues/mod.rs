//! What members owe.

pub mod queries;
pub mod routes;
pub mod service;
