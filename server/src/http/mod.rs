//! What all routes share.

mod authentication;
mod health;
pub mod limits;
pub mod openapi;
mod pagination;
mod problem;
mod request_log;
pub mod routes;
pub mod server;

pub use authentication::{CurrentUser, Reviewer, get_bearer_token};
pub use pagination::{Page, PageQuery};

pub type State = actix_web::web::Data<crate::state::AppState>;
