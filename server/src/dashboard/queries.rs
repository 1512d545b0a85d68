use std::ops::Range;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::due::get_due_now_cutoff;
use crate::domain::{PayoutKind, Role, Santim, Timestamp};
use crate::payments::queries::PendingPayment;

pub struct DashboardRow {
    pub display_name: String,
    pub role: Role,
    pub unread_notification_count: u32,
    pub total_saved: Santim,
    pub total_paid: Santim,
    pub total_received: Santim,
    pub total_outstanding: Santim,
    pub group_counts: Json<GroupCounts>,
    pub due_now_groups: Json<Vec<DueNowGroup>>,
    pub next_dues: Json<Vec<NextDueRow>>,
    pub upcoming_draws: Json<Vec<UpcomingDrawRow>>,
    /// One sum for each of `month_ranges`.
    pub monthly_paid_amounts: Json<Vec<Santim>>,
    pub pending_payment: Option<Json<PendingPayment>>,
    pub pending_payout: Option<Json<PendingPayout>>,
    pub review_queue: Option<Json<ReviewQueueCounts>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct GroupCounts {
    /// Started and not yet completed.
    pub active: u32,
    /// Not yet started, whether the member is admitted or has only asked.
    pub waiting: u32,
}

/// One group's overdue dues and today's.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DueNowGroup {
    pub amount: Santim,
    pub overdue_amount: Santim,
    pub overdue_round_count: u32,
}

#[derive(Deserialize)]
pub struct NextDueRow {
    pub group_id: Uuid,
    pub group_name: String,
    pub round_number: u32,
    pub due_date: NaiveDate,
    /// Unix milliseconds.
    pub overdue_at: i64,
    pub share_count: u32,
    pub paid_amount: Santim,
    pub balance: Santim,
}

#[derive(Deserialize)]
pub struct UpcomingDrawRow {
    pub round_id: Uuid,
    pub round_number: u32,
    pub group_id: Uuid,
    pub group_name: String,
    /// Unix milliseconds.
    pub draw_at: i64,
    pub pot_amount: Santim,
}

/// A pot or a refund whose transfer is not yet confirmed.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct PendingPayout {
    pub id: Uuid,
    pub kind: PayoutKind,
    pub amount: Santim,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewQueueCounts {
    pub group_count: u32,
    /// Pots and refunds.
    pub payout_count: u32,
}

pub async fn get_dashboard_row(
    executor: impl SqliteExecutor<'_>,
    user_id: Uuid,
    now: Timestamp,
    draw_horizon: Timestamp,
    month_ranges: &[Range<Timestamp>],
) -> sqlx::Result<DashboardRow> {
    let month_bounds: Vec<[i64; 2]> = month_ranges
        .iter()
        .map(|range| [range.start, range.end].map(Timestamp::to_unix_milliseconds))
        .collect();
    sqlx::query_file_as!(
        DashboardRow,
        "src/dashboard/dashboard.sql",
        user_id,
        now,
        get_due_now_cutoff(now),
        draw_horizon,
        Json(month_bounds)
    )
    .fetch_one(executor)
    .await
}
