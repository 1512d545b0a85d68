use actix_web::get;
use actix_web::web::{Json, Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::queries::{GroupBalance, list_group_balances};
use super::service::{self, Due};
use crate::errors::{RequestError, Result};
use crate::http::{CurrentUser, Page, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_dues).service(get_due_summary);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct DueFilter {
    /// Group ids, separated by commas. The default is every group.
    group_ids: Option<String>,
}

fn parse_group_ids(text: &str) -> Result<Vec<Uuid>, RequestError> {
    let group_ids = text.split(',').map(Uuid::parse_str);
    group_ids
        .collect::<Result<_, _>>()
        .map_err(|error| RequestError::RequestInvalid {
            reason: format!("groupIds is not a list of UUIDs: {error}"),
        })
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
    let group_ids = filter
        .group_ids
        .as_deref()
        .map(parse_group_ids)
        .transpose()?;
    let page = service::list_dues(&state, user.id, group_ids.as_deref(), &page_query).await?;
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
