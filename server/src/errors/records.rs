use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RecordError {
    #[error("from must not be after to")]
    DateRangeInvalid,
}

impl RecordError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::DateRangeInvalid => StatusCode::UNPROCESSABLE_ENTITY,
        }
    }
}
