use actix_web::get;
use actix_web::web::{Json, Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::queries::{GroupBalance, list_group_balances};
use super::service::{self, Due};
use crate::errors::Result;
use crate::http::{CurrentUser, Page, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_dues).service(get_due_summary);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct DueFilter {
    group_id: Option<Uuid>,
}

/// List the member's open dues in priority order.
#[utoipa::path(operation_id = "listDues", tag = "dues", params(DueFilter, PageQuery), responses((status = OK, body = Page<Due>)))]
#[get("/dues")]
async fn list_dues(
    state: State,
    user: CurrentUser,
    filter: Query<DueFilter>,
    page_query: Query<PageQuery>,
) -> Result<Json<Page<Due>>> {
    let page = service::list_dues(&state, user.id, filter.group_id, &page_query).await?;
    Ok(Json(page))
}

#[derive(Serialize, ToSchema)]
struct DueSummary {
    /// The groups in which the member has an open due.
    groups: Vec<GroupBalance>,
}

/// Sum the member's open dues by group.
#[utoipa::path(operation_id = "getDueSummary", tag = "dues", responses((status = OK, body = DueSummary)))]
#[get("/dues/summary")]
async fn get_due_summary(state: State, user: CurrentUser) -> Result<Json<DueSummary>> {
    let groups = list_group_balances(&state.database.readers, user.id, state.now()).await?;
    Ok(Json(DueSummary { groups }))
}
