//! The Zur API server. `docs/architecture.md` describes the layers.

pub mod accounts;
pub mod audit;
pub mod audit_log;
pub mod auth;
pub mod commands;
pub mod config;
pub mod dashboard;
pub mod database;
pub mod domain;
pub mod dues;
pub mod errors;
pub mod gateways;
pub mod groups;
pub mod http;
pub mod jobs;
pub mod ledger;
pub mod memberships;
pub mod notifications;
pub mod payments;
pub mod payouts;
pub mod realtime;
pub mod receipts;
pub mod rounds;
pub mod shutdown;
pub mod state;
