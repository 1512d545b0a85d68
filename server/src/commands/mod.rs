//! The subcommands of the production binary.

pub mod maintenance;
pub mod serve;
