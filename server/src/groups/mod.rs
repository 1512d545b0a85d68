//! Groups, from draft through review to their start.

pub mod routes;
