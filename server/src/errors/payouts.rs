use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum PayoutError {
    #[error("the payout exceeds the group's cash and acknowledgeShortfall is not true")]
    ShortfallNotAcknowledged,
}

impl PayoutError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::ShortfallNotAcknowledged => StatusCode::CONFLICT,
        }
    }
}
