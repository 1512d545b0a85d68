//! Joining a group, and the changes to a membership before the start.

pub mod management;
pub mod members;
pub mod queries;
pub mod routes;
pub(crate) mod rules;
pub mod service;
