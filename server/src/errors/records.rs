use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RecordError {
    #[error("from must not be after to, and both must be in the years 1 to 9999")]
    DateRangeInvalid,
    #[error("the statement would have more than {maximum_row_count} rows")]
    #[serde(rename_all = "camelCase")]
    StatementTooLarge { maximum_row_count: u32 },
    #[error("the user has requested {maximum_count} statements in the last 24 hours")]
    #[serde(rename_all = "camelCase")]
    TooManyStatements {
        maximum_count: u32,
        retry_after_seconds: u64,
    },
}

impl RecordError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::DateRangeInvalid | Self::StatementTooLarge { .. } => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            Self::TooManyStatements { .. } => StatusCode::TOO_MANY_REQUESTS,
        }
    }
}
