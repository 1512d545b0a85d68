//! Errors as RFC 9457 problem details.

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::errors::{ApiError, RequestError};

pub(super) const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

/// RFC 9457 problem details, with a stable `code` and its parameters as top-level members.
#[derive(Serialize, ToSchema)]
pub(super) struct Problem<'error> {
    title: &'static str,
    status: u16,
    /// For developers. The app shows its own translation of `code`.
    detail: String,
    #[serde(flatten)]
    error: &'error ApiError,
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_code()
    }

    fn error_response(&self) -> HttpResponse {
        let status = self.get_status_code();
        let detail = match self {
            Self::Server(_) => "the server could not complete the request".to_owned(),
            _ => self.to_string(),
        };

        let mut response = HttpResponse::build(status);
        if let Some(retry_after_seconds) = self.get_retry_after_seconds() {
            response.insert_header((header::RETRY_AFTER, retry_after_seconds));
        }
        if status == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.content_type(PROBLEM_CONTENT_TYPE).json(Problem {
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            detail,
            error: self,
        })
    }
}

impl From<RequestError> for actix_web::Error {
    fn from(error: RequestError) -> Self {
        ApiError::from(error).into()
    }
}
