//! What all routes share.

mod authentication;
mod health;
mod idempotency_key;
pub mod limits;
pub mod openapi;
mod optional_body;
mod pagination;
mod problem;
mod request_log;
pub mod routes;
pub mod server;

pub use authentication::{CurrentUser, Reviewer, get_bearer_token};
pub use idempotency_key::{find_idempotency_key, get_idempotency_key};
pub use optional_body::parse_optional_body;
pub use pagination::{Page, PageQuery};

pub type State = actix_web::web::Data<crate::state::AppState>;
