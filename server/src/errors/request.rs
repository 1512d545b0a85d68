use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// Refusals that any route can give.
#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RequestError {
    #[error("the token is missing, invalid, expired or revoked")]
    Unauthenticated,
    #[error("the signed-in user's role does not permit this operation")]
    Forbidden,
    #[error("the resource does not exist or is not visible to the signed-in user")]
    NotFound,
    #[error("the request is malformed: {reason}")]
    RequestInvalid { reason: String },
    #[error("the request body exceeds {maximum_byte_count} bytes")]
    #[serde(rename_all = "camelCase")]
    RequestTooLarge { maximum_byte_count: usize },
    #[error("the request body did not arrive within the timeout")]
    RequestTimedOut,
    #[error("{field} must be between {minimum} and {maximum}")]
    ValueOutOfRange {
        field: &'static str,
        minimum: i64,
        maximum: i64,
    },
    #[error("too many requests; retry after {retry_after_seconds} seconds")]
    #[serde(rename_all = "camelCase")]
    RateLimited { retry_after_seconds: u64 },
}

impl RequestError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::Unauthenticated => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::RequestInvalid { .. } | Self::ValueOutOfRange { .. } => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            Self::RequestTooLarge { .. } => StatusCode::PAYLOAD_TOO_LARGE,
            Self::RequestTimedOut => StatusCode::REQUEST_TIMEOUT,
            Self::RateLimited { .. } => StatusCode::TOO_MANY_REQUESTS,
        }
    }
}
