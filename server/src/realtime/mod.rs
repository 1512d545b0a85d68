//! Live events over WebSocket.

mod connection;
pub mod events;
mod hub;
mod queries;
pub mod routes;

pub use hub::Hub;
