//! The profile, sessions, data export and account deletion.

pub mod deletion;
mod deletion_queries;
mod export;
mod export_queries;
pub mod profile;
pub mod queries;
pub mod routes;
mod session_queries;
