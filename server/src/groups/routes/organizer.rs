use actix_web::web::{Json, Path};
use actix_web::{HttpRequest, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::errors::Result;
use crate::groups::editing::{self, GroupChanges};
use crate::groups::lookup::{GroupDetail, get_group_detail};
use crate::groups::service::{self, NewGroup};
use crate::groups::start;
use crate::http::{CurrentUser, State, find_idempotency_key};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_group)
        .service(update_group)
        .service(submit_group)
        .service(start_group)
        .service(cancel_group)
        .service(regenerate_join_code);
}

/// Create a group. A private one opens at once, and a public one goes to review.
///
/// The same `Idempotency-Key` and body return the same group.
#[utoipa::path(
    operation_id = "createGroup",
    tag = "groups",
    params(("Idempotency-Key" = Option<String>, Header, nullable = false, min_length = 1, max_length = 128)),
    responses((status = OK, body = GroupDetail))
)]
#[post("/groups")]
async fn create_group(
    state: State,
    user: CurrentUser,
    http_request: HttpRequest,
    Json(group): Json<NewGroup>,
) -> Result<Json<GroupDetail>> {
    let idempotency_key = find_idempotency_key(&http_request)?;
    let id = service::create_group(&state, user.id, idempotency_key, group).await?;
    get_group_detail(&state, user.id, id).await.map(Json)
}

/// Edit a draft or an open group. The change can raise `termsVersion` or need a new review.
#[utoipa::path(operation_id = "updateGroup", tag = "groups", responses((status = OK, body = GroupDetail)))]
#[patch("/groups/{id}")]
async fn update_group(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
    Json(changes): Json<GroupChanges>,
) -> Result<Json<GroupDetail>> {
    editing::update_group(&state, user.id, *id, changes).await?;
    get_group_detail(&state, user.id, *id).await.map(Json)
}

/// Open a private draft, or send a public one to review.
#[utoipa::path(operation_id = "submitGroup", tag = "groups", responses((status = OK, body = GroupDetail)))]
#[post("/groups/{id}/submit")]
async fn submit_group(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
) -> Result<Json<GroupDetail>> {
    service::submit_group(&state, user.id, *id).await?;
    get_group_detail(&state, user.id, *id).await.map(Json)
}

/// Start a full group, which creates its shares, rounds and dues.
#[utoipa::path(operation_id = "startGroup", tag = "groups", responses((status = OK, body = GroupDetail)))]
#[post("/groups/{id}/start")]
async fn start_group(state: State, user: CurrentUser, id: Path<Uuid>) -> Result<Json<GroupDetail>> {
    start::start_group(&state, user.id, *id).await?;
    get_group_detail(&state, user.id, *id).await.map(Json)
}

/// Cancel a group that has not started.
#[utoipa::path(operation_id = "cancelGroup", tag = "groups", responses((status = OK, body = GroupDetail)))]
#[post("/groups/{id}/cancel")]
async fn cancel_group(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
) -> Result<Json<GroupDetail>> {
    service::cancel_group(&state, user.id, *id).await?;
    get_group_detail(&state, user.id, *id).await.map(Json)
}

/// Replace the join code of an open private group.
#[utoipa::path(operation_id = "regenerateJoinCode", tag = "groups", responses((status = OK, body = GroupDetail)))]
#[post("/groups/{id}/join-code")]
async fn regenerate_join_code(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
) -> Result<Json<GroupDetail>> {
    service::regenerate_join_code(&state, user.id, *id).await?;
    get_group_detail(&state, user.id, *id).await.map(Json)
}
