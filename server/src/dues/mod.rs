//! What members owe.

pub mod routes;
