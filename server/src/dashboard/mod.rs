//! The figures of the Home screen.

mod queries;
pub mod routes;
pub mod service;
