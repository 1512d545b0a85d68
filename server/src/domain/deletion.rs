//! When an account can be erased.

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{GroupStatus, PayoutKind, Santim};

/// How long a deletion request can be cancelled.
pub const CANCELLATION_PERIOD: TimeDelta = TimeDelta::days(14);

/// Something that must end before an account can be deleted.
#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum DeletionBlocker {
    /// Before the group starts, a member can leave it and its organizer can cancel it.
    #[serde(rename_all = "camelCase")]
    ActiveMembership {
        group_id: Uuid,
        group_name: String,
        group_status: GroupStatus,
        is_organizer: bool,
    },
    #[serde(rename_all = "camelCase")]
    UnconfirmedPayout {
        payout_id: Uuid,
        payout_kind: PayoutKind,
        amount: Santim,
        /// Null for a refund.
        #[schema(required)]
        group_name: Option<String>,
    },
}
