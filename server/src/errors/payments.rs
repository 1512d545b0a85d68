use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum PaymentError {
    #[error("previewHash does not match the current split")]
    PreviewOutdated,
    #[error("one payment covers at most {maximum_due_count} dues")]
    #[serde(rename_all = "camelCase")]
    TooManyDues { maximum_due_count: usize },
}

impl PaymentError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::PreviewOutdated => StatusCode::CONFLICT,
            Self::TooManyDues { .. } => StatusCode::UNPROCESSABLE_ENTITY,
        }
    }
}
