//! Live events over WebSocket.

pub mod events;
mod hub;
pub mod routes;

pub use hub::Hub;
