use std::ops::Range;

use chrono::{Datelike, Days, Months, NaiveDate, TimeDelta};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{
    self, DueNowGroup, GroupCounts, NextDueRow, PendingPayout, ReviewQueueCounts, UpcomingDrawRow,
};
use crate::domain::due::count_days_until_due;
use crate::domain::{Role, Santim, Timestamp, Timezone};
use crate::errors::Result;
use crate::payments::queries::PendingPayment;
use crate::state::AppState;

const DRAW_WINDOW: TimeDelta = TimeDelta::hours(24);
const CHART_MONTH_COUNT: u32 = 6;
const CHART_TIMEZONE: Timezone = Timezone::ADDIS_ABABA;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dashboard {
    display_name: String,
    role: Role,
    unread_notification_count: u32,
    /// Everything applied to the dues of shares that have not yet won.
    total_saved: Santim,
    /// Confirmed payments less their refunds.
    total_paid: Santim,
    /// Confirmed pots, net of deductions.
    total_received: Santim,
    /// Every open balance, future rounds included.
    total_outstanding: Santim,
    group_counts: GroupCounts,
    due_now: DueNow,
    /// The first five rounds with a balance, in priority order.
    next_dues: Vec<NextDue>,
    /// The first ten draws of the next 24 hours.
    upcoming_draws: Vec<UpcomingDraw>,
    /// The last six months in Addis Ababa, oldest first.
    paid_amounts_by_month: Vec<MonthlyAmount>,
    /// The latest one, if there are several.
    #[schema(required)]
    pending_payment: Option<PendingPayment>,
    /// The latest one, if there are several.
    #[schema(required)]
    pending_payout: Option<PendingPayout>,
    /// Null unless the user is a reviewer.
    #[schema(required)]
    review_queue: Option<ReviewQueueCounts>,
    server_time: Timestamp,
}

/// Overdue dues and today's.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DueNow {
    amount: Santim,
    overdue_round_count: u32,
    groups: Vec<DueNowGroup>,
}

/// The member's open dues in one round.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NextDue {
    group_id: Uuid,
    group_name: String,
    round_number: u32,
    due_date: NaiveDate,
    /// Zero on the due date, and negative when overdue.
    days_until_due: i64,
    share_count: u32,
    amount: Santim,
    paid_amount: Santim,
    balance: Santim,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpcomingDraw {
    round_id: Uuid,
    round_number: u32,
    group_id: Uuid,
    group_name: String,
    draw_at: Timestamp,
    pot_amount: Santim,
}

#[derive(Serialize, ToSchema)]
struct MonthlyAmount {
    /// The first day of the month.
    month: NaiveDate,
    amount: Santim,
}

pub async fn get_dashboard(state: &AppState, user_id: Uuid) -> Result<Dashboard> {
    let now = state.now();
    let months = list_chart_months(now);
    let month_ranges: Vec<_> = months.iter().copied().map(get_month_range).collect();
    let readers = &state.database.readers;
    let row =
        queries::get_dashboard_row(readers, user_id, now, now + DRAW_WINDOW, &month_ranges).await?;

    let next_dues = row.next_dues.0.into_iter();
    let upcoming_draws = row.upcoming_draws.0.into_iter();
    let monthly_amounts = months.into_iter().zip(row.monthly_paid_amounts.0);
    Ok(Dashboard {
        display_name: row.display_name,
        role: row.role,
        unread_notification_count: row.unread_notification_count,
        total_saved: row.total_saved,
        total_paid: row.total_paid,
        total_received: row.total_received,
        total_outstanding: row.total_outstanding,
        group_counts: row.group_counts.0,
        due_now: build_due_now(row.due_now_groups.0),
        next_dues: next_dues.map(|due| build_next_due(due, now)).collect(),
        upcoming_draws: upcoming_draws.map(build_upcoming_draw).collect(),
        paid_amounts_by_month: monthly_amounts
            .map(|(month, amount)| MonthlyAmount { month, amount })
            .collect(),
        pending_payment: row.pending_payment.map(|json| json.0),
        pending_payout: row.pending_payout.map(|json| json.0),
        review_queue: row.review_queue.map(|json| json.0),
        server_time: now,
    })
}

fn list_chart_months(now: Timestamp) -> Vec<NaiveDate> {
    let today = now.to_local_date(CHART_TIMEZONE);
    let current_month = today - Days::new(today.day0().into());
    (0..CHART_MONTH_COUNT)
        .rev()
        .map(|month_offset| current_month - Months::new(month_offset))
        .collect()
}

fn get_month_range(month: NaiveDate) -> Range<Timestamp> {
    CHART_TIMEZONE.get_start_of_day(month)..CHART_TIMEZONE.get_start_of_day(month + Months::new(1))
}

fn build_due_now(groups: Vec<DueNowGroup>) -> DueNow {
    DueNow {
        amount: groups.iter().map(|group| group.amount).sum(),
        overdue_round_count: groups.iter().map(|group| group.overdue_round_count).sum(),
        groups,
    }
}

fn build_next_due(row: NextDueRow, now: Timestamp) -> NextDue {
    let overdue_at = Timestamp::from_unix_milliseconds(row.overdue_at);
    NextDue {
        group_id: row.group_id,
        group_name: row.group_name,
        round_number: row.round_number,
        due_date: row.due_date,
        days_until_due: count_days_until_due(overdue_at, now),
        share_count: row.share_count,
        amount: row.paid_amount + row.balance,
        paid_amount: row.paid_amount,
        balance: row.balance,
    }
}

fn build_upcoming_draw(row: UpcomingDrawRow) -> UpcomingDraw {
    UpcomingDraw {
        round_id: row.round_id,
        round_number: row.round_number,
        group_id: row.group_id,
        group_name: row.group_name,
        draw_at: Timestamp::from_unix_milliseconds(row.draw_at),
        pot_amount: row.pot_amount,
    }
}
