//! Joining and leaving groups, and admitting members.

pub mod routes;
