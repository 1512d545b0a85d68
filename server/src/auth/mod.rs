//! Sign-in by one-time code, and the tokens of a session.

mod access_tokens;
mod code_hasher;
pub mod codes;
pub mod queries;
pub mod routes;
pub mod sessions;

pub use access_tokens::AccessTokenKeys;
pub use code_hasher::CodeHasher;
