//! The append-only record of what reviewers did.

pub mod queries;
pub mod routes;
