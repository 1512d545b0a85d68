//! The inbox, push delivery and reminders.

pub mod queries;
pub mod routes;
