//! Tests of the HTTP API. Each test runs the real server with its own database.

pub mod helpers;

mod accounts;
mod auth;
mod dashboard;
mod dues;
mod faults;
mod groups;
mod ledger;
mod memberships;
mod notifications;
mod operations;
mod payments;
mod payouts;
mod realtime;
mod receipts;
mod reminders;
mod rounds;
mod statements;
