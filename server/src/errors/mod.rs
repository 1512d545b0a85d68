//! Every way in which a request can fail. Each refusal serializes to a stable `code` and its
//! parameters, which the app translates.

mod accounts;
mod groups;
mod payments;
mod payouts;
mod records;
mod request;

use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

pub use self::accounts::AccountError;
pub use self::groups::GroupError;
pub use self::payments::PaymentError;
pub use self::payouts::PayoutError;
pub use self::records::RecordError;
pub use self::request::RequestError;
use crate::domain::PhoneError;
use crate::domain::allocation::AllocationError;
use crate::domain::idempotency::IdempotencyError;
use crate::domain::one_time_code::OneTimeCodeError;
use crate::domain::terms::TermsError;
use crate::domain::text::TextError;

pub type Result<T, E = ApiError> = std::result::Result<T, E>;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(untagged)]
#[error(transparent)]
pub enum ApiError {
    Request(#[from] RequestError),
    Idempotency(#[from] IdempotencyError),
    Text(#[from] TextError),
    Phone(#[from] PhoneError),
    OneTimeCode(#[from] OneTimeCodeError),
    Account(#[from] AccountError),
    Terms(#[from] TermsError),
    Group(#[from] GroupError),
    Allocation(#[from] AllocationError),
    Payment(#[from] PaymentError),
    Payout(#[from] PayoutError),
    Record(#[from] RecordError),
    Server(#[from] ServerError),
}

/// A failure that is not the client's. The cause is logged and never sent.
#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum ServerError {
    #[error("{cause:#}")]
    InternalError {
        #[serde(skip)]
        cause: anyhow::Error,
    },
    #[error("cannot send the SMS: {cause:#}")]
    SmsUnavailable {
        #[serde(skip)]
        cause: anyhow::Error,
    },
}

impl ApiError {
    pub fn get_status_code(&self) -> StatusCode {
        match self {
            _ if self.get_retry_after_seconds().is_some() => StatusCode::TOO_MANY_REQUESTS,
            Self::Text(_)
            | Self::Phone(_)
            | Self::OneTimeCode(_)
            | Self::Terms(_)
            | Self::Allocation(_) => StatusCode::UNPROCESSABLE_ENTITY,
            Self::Idempotency(_) => StatusCode::CONFLICT,
            Self::Request(error) => error.get_status_code(),
            Self::Account(error) => error.get_status_code(),
            Self::Group(error) => error.get_status_code(),
            Self::Payment(error) => error.get_status_code(),
            Self::Payout(error) => error.get_status_code(),
            Self::Record(error) => error.get_status_code(),
            Self::Server(ServerError::InternalError { .. }) => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Server(ServerError::SmsUnavailable { .. }) => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    pub fn get_retry_after_seconds(&self) -> Option<u64> {
        match self {
            Self::Request(RequestError::RateLimited {
                retry_after_seconds,
            })
            | Self::Record(RecordError::TooManyStatements {
                retry_after_seconds,
                ..
            })
            | Self::OneTimeCode(
                OneTimeCodeError::PhoneLocked {
                    retry_after_seconds,
                    ..
                }
                | OneTimeCodeError::TooManyCodeRequests {
                    retry_after_seconds,
                    ..
                },
            ) => Some(*retry_after_seconds),
            _ => None,
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        ServerError::InternalError { cause }.into()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        anyhow::Error::from(error).into()
    }
}
