use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::{Santim, Timestamp};

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum PayoutError {
    #[error("a reviewer cannot handle their own payout or refund")]
    OwnPayout,
    #[error("the payout's status is not pending")]
    PayoutNotPending,
    #[error("the payout's status is not sent")]
    PayoutNotSent,
    #[error("the payout is on hold")]
    PayoutHeld,
    #[error("the payout is not on hold")]
    PayoutNotHeld,
    #[error("another reviewer's claim on the payout is exclusive until {takeover_at}")]
    #[serde(rename_all = "camelCase")]
    PayoutClaimedByOther { takeover_at: Timestamp },
    #[error("a change of payout account blocks sending until {unblock_at}")]
    #[serde(rename_all = "camelCase")]
    PayoutAccountRecentlyChanged { unblock_at: Timestamp },
    #[error(
        "the payout exceeds the group's cash by {shortfall_amount} birr and acknowledgeShortfall is not true"
    )]
    #[serde(rename_all = "camelCase")]
    ShortfallNotAcknowledged { shortfall_amount: Santim },
    #[error("transferReference is required for a payout above 0")]
    TransferReferenceRequired,
    #[error("transferReference already belongs to another payout")]
    TransferReferenceReused,
    #[error("accountNumber must have {minimum_digit_count} to {maximum_digit_count} digits")]
    #[serde(rename_all = "camelCase")]
    BankAccountNumberInvalid {
        minimum_digit_count: usize,
        maximum_digit_count: usize,
    },
}

impl PayoutError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::OwnPayout => StatusCode::FORBIDDEN,
            Self::TransferReferenceRequired | Self::BankAccountNumberInvalid { .. } => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            _ => StatusCode::CONFLICT,
        }
    }
}
