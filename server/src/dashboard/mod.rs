//! The figures of the Home screen.

pub mod routes;
