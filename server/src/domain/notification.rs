//! What an inbox item says, as structured data, so that it follows a language switch.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{PayoutKind, Santim, define_text_enum};

define_text_enum! { NotificationType { Reminder, DrawResult, PaymentResult, GroupUpdate } }

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum NotificationBody {
    #[serde(rename_all = "camelCase")]
    DuesUpcoming {
        amount: Santim,
        group_count: u32,
        due_date: NaiveDate,
    },
    #[serde(rename_all = "camelCase")]
    DuesOverdue {
        amount: Santim,
        group_count: u32,
    },
    #[serde(rename_all = "camelCase")]
    PaymentConfirmed {
        payment_id: Uuid,
        receipt_id: Uuid,
        amount: Santim,
        refund_amount: Santim,
    },
    #[serde(rename_all = "camelCase")]
    PaymentFailed {
        payment_id: Uuid,
        amount: Santim,
    },
    #[serde(rename_all = "camelCase")]
    PaymentExpired {
        payment_id: Uuid,
        amount: Santim,
    },
    #[serde(rename_all = "camelCase")]
    DrawWon {
        group_id: Uuid,
        group_name: String,
        round_id: Uuid,
        round_number: u32,
        payout_id: Uuid,
        /// Net of deductions.
        amount: Santim,
    },
    /// Another member's share won. It holds no name, which would outlive that member's erasure.
    #[serde(rename_all = "camelCase")]
    RoundDrawn {
        group_id: Uuid,
        group_name: String,
        round_id: Uuid,
        round_number: u32,
        winner_share_index: u32,
    },
    #[serde(rename_all = "camelCase")]
    PayoutUpdated {
        event: PayoutEvent,
        payout_id: Uuid,
        payout_kind: PayoutKind,
        amount: Santim,
    },
    PayoutAccountChanged,
    #[serde(rename_all = "camelCase")]
    GroupUpdated {
        event: GroupEvent,
        group_id: Uuid,
        group_name: String,
    },
}

impl NotificationBody {
    pub fn get_type(&self) -> NotificationType {
        match self {
            Self::DuesUpcoming { .. } | Self::DuesOverdue { .. } => NotificationType::Reminder,
            Self::DrawWon { .. } | Self::RoundDrawn { .. } => NotificationType::DrawResult,
            Self::PaymentConfirmed { .. }
            | Self::PaymentFailed { .. }
            | Self::PaymentExpired { .. }
            | Self::PayoutUpdated { .. }
            | Self::PayoutAccountChanged => NotificationType::PaymentResult,
            Self::GroupUpdated { .. } => NotificationType::GroupUpdate,
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PayoutEvent {
    Held,
    Released,
    Sent,
    TransferFailed,
    Confirmed,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GroupEvent {
    // To the organizer.
    Approved,
    Rejected,
    JoinRequested,
    MemberJoined,
    MemberLeft,
    SharesChanged,
    Filled,
    // To members.
    RequestApproved,
    RequestDeclined,
    MemberRemoved,
    TermsChanged,
    StartPostponed,
    Started,
    Cancelled,
    Completed,
}
