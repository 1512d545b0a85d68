use actix_web::get;
use actix_web::web::{Json, Path, Query};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::service::{self, RoundDetail, RoundList};
use crate::errors::Result;
use crate::http::{CurrentUser, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_rounds).service(get_round);
}

/// List a group's rounds in order, with its shares. Members only.
#[utoipa::path(operation_id = "listRounds", tag = "rounds", params(PageQuery), responses((status = OK, body = RoundList)))]
#[get("/groups/{id}/rounds")]
async fn list_rounds(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
    page_query: Query<PageQuery>,
) -> Result<Json<RoundList>> {
    Ok(Json(
        service::list_rounds(&state, user.id, *id, &page_query).await?,
    ))
}

/// Get a round with its eligible shares and who has paid. Members only.
#[utoipa::path(operation_id = "getRound", tag = "rounds", responses((status = OK, body = RoundDetail)))]
#[get("/rounds/{id}")]
async fn get_round(state: State, user: CurrentUser, id: Path<Uuid>) -> Result<Json<RoundDetail>> {
    Ok(Json(service::get_round(&state, user.id, *id).await?))
}
