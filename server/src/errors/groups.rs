use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum GroupError {
    #[error("the first draw of startDate and drawTime is not in the future")]
    StartDatePassed,
}

impl GroupError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::StartDatePassed => StatusCode::CONFLICT,
        }
    }
}
