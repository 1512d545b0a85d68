mod access;
mod creation;
mod discover;
mod editing;
mod invitations;
mod my_groups;
mod review;
pub mod scenario;
mod start;
