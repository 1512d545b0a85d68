use actix_web::get;
use actix_web::web::{Json, Query};
use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::Window;
use super::service::{self, LedgerPage};
use crate::errors::Result;
use crate::http::{CurrentUser, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_ledger_items);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct LedgerFilter {
    /// Keeps only this group's part of each item, and so omits refunds and unsuccessful payments.
    group_id: Option<Uuid>,
    /// The first day, in Addis Ababa time.
    from: Option<NaiveDate>,
    /// The last day, in Addis Ababa time.
    to: Option<NaiveDate>,
}

/// List the signed-in user's payments, deductions, payouts and refunds, newest first.
#[utoipa::path(operation_id = "listLedgerItems", tag = "records", params(LedgerFilter, PageQuery), responses((status = OK, body = LedgerPage)))]
#[get("/ledger")]
async fn list_ledger_items(
    state: State,
    user: CurrentUser,
    filter: Query<LedgerFilter>,
    page_query: Query<PageQuery>,
) -> Result<Json<LedgerPage>> {
    let window = Window::from_dates(filter.from, filter.to)?;
    Ok(Json(
        service::get_page(&state, user.id, filter.group_id, window, &page_query).await?,
    ))
}
