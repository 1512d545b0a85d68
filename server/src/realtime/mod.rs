//! Live events over WebSocket.

pub mod routes;
