//! A member's history of payments and payouts.

pub mod items;
pub mod lines;
pub mod routes;
pub mod service;
pub mod totals;
mod window;

pub use window::Window;
