use std::cmp::Reverse;
use std::collections::HashMap;

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Window;
use super::items::{self, LedgerItemKind, LedgerItemStatus, LedgerItemSummary};
use super::lines::{self, LedgerLine};
use super::totals::{self, LedgerTotals};
use crate::errors::Result;
use crate::http::{Page, PageQuery};
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
pub struct LedgerItem {
    #[serde(flatten)]
    pub summary: LedgerItemSummary,
    /// What a confirmed payment or a deduction settled, by group and round. Otherwise empty.
    pub lines: Vec<LedgerLine>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct LedgerPage {
    #[serde(flatten)]
    #[schema(inline)]
    pub page: Page<LedgerItem>,
    pub totals: LedgerTotals,
}

pub async fn get_page(
    state: &AppState,
    user_id: Uuid,
    group_id: Option<Uuid>,
    window: Window,
    page_query: &PageQuery,
) -> Result<LedgerPage> {
    let limit = page_query.get_row_limit()?;
    let cursor = page_query.decode_cursor()?;
    let page_window = cursor.map_or(window, |sort_key| window.end_before(sort_key));

    let mut snapshot = state.database.readers.begin().await?;
    let items = list_items(&mut snapshot, user_id, group_id, page_window, limit).await?;
    Ok(LedgerPage {
        page: page_query.build_page(items, |item| item.summary.get_sort_key()),
        totals: totals::get_totals(&mut snapshot, user_id, group_id, window).await?,
    })
}

/// The newest `limit` items in `window`, newest first.
pub async fn list_items(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    group_id: Option<Uuid>,
    window: Window,
    limit: u32,
) -> sqlx::Result<Vec<LedgerItem>> {
    let mut summaries = match group_id {
        Some(id) => items::list_group_payments(connection, user_id, id, window, limit).await?,
        None => items::list_payments(connection, user_id, window, limit).await?,
    };
    summaries.extend(items::list_payout_items(connection, user_id, group_id, window, limit).await?);
    summaries.sort_by_key(|summary| Reverse(summary.get_sort_key()));
    summaries.truncate(limit as usize);

    let mut lines_by_item_id: HashMap<Uuid, Vec<LedgerLine>> = HashMap::new();
    for line in list_lines(connection, &summaries).await? {
        if group_id.is_none_or(|id| id == line.group_id) {
            lines_by_item_id.entry(line.item_id).or_default().push(line);
        }
    }
    let items = summaries.into_iter().map(|summary| LedgerItem {
        lines: lines_by_item_id.remove(&summary.id).unwrap_or_default(),
        summary,
    });
    Ok(items.collect())
}

async fn list_lines(
    connection: &mut SqliteConnection,
    summaries: &[LedgerItemSummary],
) -> sqlx::Result<Vec<LedgerLine>> {
    let collect_confirmed_ids = |kind| -> Vec<Uuid> {
        summaries
            .iter()
            .filter(|summary| summary.kind == kind && summary.status == LedgerItemStatus::Confirmed)
            .map(|summary| summary.id)
            .collect()
    };
    let payment_ids = collect_confirmed_ids(LedgerItemKind::Payment);
    let round_ids = collect_confirmed_ids(LedgerItemKind::Deduction);

    let mut lines = lines::list_payment_lines(&mut *connection, &payment_ids).await?;
    lines.extend(lines::list_deduction_lines(connection, &round_ids).await?);
    Ok(lines)
}
