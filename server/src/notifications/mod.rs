//! The inbox, push delivery and reminders.

pub mod inbox;
pub mod push;
mod push_queries;
mod push_text;
pub mod queries;
mod reminder_queries;
pub mod reminders;
pub mod routes;
