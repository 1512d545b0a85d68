use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, DuePosition, DueRow};
use crate::domain::due::{DueStatus, count_days_until_due, derive_due_status};
use crate::domain::{Santim, Timestamp};
use crate::errors::Result;
use crate::http::{Page, PageQuery};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Due {
    pub id: Uuid,
    pub user_id: Uuid,
    pub group_id: Uuid,
    pub group_name: String,
    pub round_id: Uuid,
    pub round_number: u32,
    pub share_id: Uuid,
    pub share_index: u32,
    pub due_date: NaiveDate,
    pub overdue_at: Timestamp,
    /// Zero on the due date, and negative when overdue.
    pub days_until_due: i64,
    pub amount: Santim,
    pub paid_amount: Santim,
    pub balance: Santim,
    pub status: DueStatus,
    /// The latest payment for this due that has a checkout and no outcome yet.
    #[schema(required)]
    pub pending_payment_id: Option<Uuid>,
}

/// The order depends on the clock, so every page uses the time of the first one. Otherwise a due
/// that turns overdue between two pages would be skipped or repeated.
#[derive(Serialize, Deserialize)]
struct DueCursor {
    as_of: Timestamp,
    position: DuePosition,
}

pub async fn list_dues(
    state: &AppState,
    user_id: Uuid,
    group_ids: Option<&[Uuid]>,
    page_query: &PageQuery,
) -> Result<Page<Due>> {
    let now = state.now();
    let cursor: Option<DueCursor> = page_query.decode_cursor()?;
    let as_of = cursor.as_ref().map_or(now, |cursor| cursor.as_of);
    let after = cursor.as_ref().map(|cursor| &cursor.position);
    let row_limit = page_query.get_row_limit()?;
    let readers = &state.database.readers;
    let rows = queries::list_due_rows(readers, user_id, group_ids, as_of, after, row_limit).await?;

    let page = page_query.build_page(rows, |row| DueCursor {
        as_of,
        position: DuePosition {
            is_on_time: row.overdue_at > as_of,
            due_date: row.due_date,
            group_id: row.group_id,
            share_index: row.share_index,
        },
    });
    Ok(page.map_items(|row| build_due(row, user_id, now)))
}

fn build_due(row: DueRow, user_id: Uuid, now: Timestamp) -> Due {
    Due {
        id: row.id,
        user_id,
        group_id: row.group_id,
        group_name: row.group_name,
        round_id: row.round_id,
        round_number: row.round_number,
        share_id: row.share_id,
        share_index: row.share_index,
        due_date: row.due_date,
        overdue_at: row.overdue_at,
        days_until_due: count_days_until_due(row.overdue_at, now),
        amount: row.amount,
        paid_amount: row.paid_amount,
        balance: row.amount - row.paid_amount,
        status: derive_due_status(row.amount, row.paid_amount, row.overdue_at, now),
        pending_payment_id: row.pending_payment_id,
    }
}
