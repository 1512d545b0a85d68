//! The profile, sessions, data export and account deletion.

pub mod profile;
pub mod queries;
pub mod routes;
