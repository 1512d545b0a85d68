//! The production binary, its gateways, and what all routes share.

mod authorization;
mod commands;
mod health;
mod limits;
mod payment_gateway;
pub mod production;
pub mod production_server;
pub mod push_relay;
mod scheduler;
pub mod smtp;
