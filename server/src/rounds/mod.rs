//! Rounds and their draws.

pub mod announcements;
mod draw_queries;
pub mod draws;
pub mod queries;
pub mod routes;
pub mod service;
