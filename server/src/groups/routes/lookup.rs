use actix_web::web::{Json, Path, Query};
use actix_web::{HttpRequest, get};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::domain::schedule::{Schedule, ScheduledRound};
use crate::domain::terms::{check_start_date, compute_pot_amount};
use crate::domain::{Cycle, DrawTime, Santim, Timezone};
use crate::errors::Result;
use crate::groups::list_queries::DiscoverFilter;
use crate::groups::lookup::{self, GroupDetail};
use crate::groups::views::Group;
use crate::http::limits::check_join_code_rate;
use crate::http::{CurrentUser, Page, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_my_groups)
        .service(discover_groups)
        .service(preview_schedule)
        .service(get_group);
}

/// List the signed-in user's groups and pending requests, running groups first.
#[utoipa::path(operation_id = "listMyGroups", tag = "groups", params(PageQuery), responses((status = OK, body = Page<Group>)))]
#[get("/groups")]
async fn list_my_groups(
    state: State,
    user: CurrentUser,
    page: Query<PageQuery>,
) -> Result<Json<Page<Group>>> {
    lookup::list_user_groups(&state, user.id, &page)
        .await
        .map(Json)
}

/// List the verified public groups that are open, newest first.
#[utoipa::path(operation_id = "discoverGroups", tag = "groups", params(DiscoverFilter, PageQuery), responses((status = OK, body = Page<Group>)))]
#[get("/groups/discover")]
async fn discover_groups(
    state: State,
    user: CurrentUser,
    filter: Query<DiscoverFilter>,
    page: Query<PageQuery>,
) -> Result<Json<Page<Group>>> {
    lookup::discover_groups(&state, user.id, &filter, &page)
        .await
        .map(Json)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SchedulePreviewQuery {
    #[param(inline)]
    cycle: Cycle,
    #[param(inline)]
    share_amount: Santim,
    total_shares: u32,
    start_date: NaiveDate,
    #[param(inline)]
    draw_time: DrawTime,
    #[param(value_type = Option<String>)]
    timezone: Option<Timezone>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SchedulePreview {
    pot_amount: Santim,
    schedule: Vec<ScheduledRound>,
}

/// Compute the pot and the rounds of terms that are not saved yet.
#[utoipa::path(operation_id = "previewSchedule", tag = "groups", params(SchedulePreviewQuery), responses((status = OK, body = SchedulePreview)))]
#[get("/groups/schedule-preview")]
async fn preview_schedule(
    state: State,
    _user: CurrentUser,
    query: Query<SchedulePreviewQuery>,
) -> Result<Json<SchedulePreview>> {
    let pot_amount = compute_pot_amount(query.share_amount, query.total_shares)?;
    let schedule = Schedule {
        cycle: query.cycle,
        start_date: query.start_date,
        draw_time: query.draw_time,
        timezone: query.timezone.unwrap_or_default(),
    };
    check_start_date(&schedule, state.now())?;
    Ok(Json(SchedulePreview {
        pot_amount,
        schedule: schedule.compute_rounds(query.total_shares),
    }))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct GroupQuery {
    /// Shows a private group to a user who is not in it.
    join_code: Option<String>,
}

/// Get a group.
#[utoipa::path(operation_id = "getGroup", tag = "groups", params(GroupQuery), responses((status = OK, body = GroupDetail)))]
#[get("/groups/{id}")]
async fn get_group(
    state: State,
    user: CurrentUser,
    http_request: HttpRequest,
    id: Path<Uuid>,
    query: Query<GroupQuery>,
) -> Result<Json<GroupDetail>> {
    Ok(Json(match &query.join_code {
        Some(join_code) => {
            check_join_code_rate(&http_request)?;
            lookup::get_invited_group_detail(&state, user.id, *id, join_code).await?
        }
        None => lookup::get_group_detail(&state, user.id, *id).await?,
    }))
}
