//! Rounds and their draws.

pub mod routes;
