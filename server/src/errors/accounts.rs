use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::deletion::DeletionBlocker;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum AccountError {
    #[error("the account has a pending deletion request")]
    DeletionPending,
    #[error("the account has an unfinished group or an unconfirmed payout")]
    DeletionBlocked { blockers: Vec<DeletionBlocker> },
}

impl AccountError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::DeletionPending | Self::DeletionBlocked { .. } => StatusCode::CONFLICT,
        }
    }
}
