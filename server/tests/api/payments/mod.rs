mod audit;
mod confirmation;
mod creation;
mod many_dues;
mod preview;
mod reconciliation;
pub mod scenario;
