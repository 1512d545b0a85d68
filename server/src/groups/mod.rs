//! Groups, from a draft through review to the start.

pub mod access;
pub mod editing;
pub(crate) mod events;
pub mod list_queries;
pub mod lookup;
pub mod queries;
pub mod review;
pub mod routes;
pub mod service;
pub mod start;
mod start_queries;
pub mod views;
