use actix_web::web::{Json, Path, Query};
use actix_web::{HttpRequest, get, patch, post};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::management;
use super::members::{self, Member};
use super::queries::Membership;
use super::service::{self, JoinRequest};
use crate::errors::Result;
use crate::http::limits::check_join_code_rate;
use crate::http::{CurrentUser, Page, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_members)
        .service(join_group)
        .service(change_share_count)
        .service(accept_terms)
        .service(leave_group)
        .service(approve_request)
        .service(decline_request)
        .service(remove_member);
}

/// List a group's members in join order. For the organizer, the pending requests follow.
#[utoipa::path(operation_id = "listMembers", tag = "memberships", params(PageQuery), responses((status = OK, body = Page<Member>)))]
#[get("/groups/{id}/memberships")]
async fn list_members(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
    page: Query<PageQuery>,
) -> Result<Json<Page<Member>>> {
    members::list_members(&state, user.id, *id, &page)
        .await
        .map(Json)
}

/// Join a public group, or ask to join a private one.
#[utoipa::path(operation_id = "joinGroup", tag = "memberships", responses((status = OK, body = Membership)))]
#[post("/groups/{id}/memberships")]
async fn join_group(
    state: State,
    user: CurrentUser,
    http_request: HttpRequest,
    id: Path<Uuid>,
    Json(request): Json<JoinRequest>,
) -> Result<Json<Membership>> {
    if request.join_code.is_some() {
        check_join_code_rate(&http_request)?;
    }
    service::join_group(&state, user.id, *id, request)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShareCountChange {
    shares: u32,
    /// The version of the terms that the member was shown, and accepts.
    terms_version: u32,
}

/// Change one's own share count before the start. In a private group, more shares are a request.
#[utoipa::path(operation_id = "changeShareCount", tag = "memberships", responses((status = OK, body = Membership)))]
#[patch("/memberships/{id}")]
async fn change_share_count(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
    Json(change): Json<ShareCountChange>,
) -> Result<Json<Membership>> {
    service::change_share_count(&state, user.id, *id, change.shares, change.terms_version)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TermsAcceptance {
    /// The version of the terms that the member was shown.
    terms_version: u32,
}

/// Accept a group's changed terms.
#[utoipa::path(operation_id = "acceptTerms", tag = "memberships", responses((status = OK, body = Membership)))]
#[post("/memberships/{id}/accept-terms")]
async fn accept_terms(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
    Json(acceptance): Json<TermsAcceptance>,
) -> Result<Json<Membership>> {
    service::accept_terms(&state, user.id, *id, acceptance.terms_version)
        .await
        .map(Json)
}

/// Leave a group before its start, or withdraw a request to join.
#[utoipa::path(operation_id = "leaveGroup", tag = "memberships", responses((status = OK, body = Membership)))]
#[post("/memberships/{id}/leave")]
async fn leave_group(state: State, user: CurrentUser, id: Path<Uuid>) -> Result<Json<Membership>> {
    service::leave_group(&state, user.id, *id).await.map(Json)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ApprovalQuery {
    /// The requested share count that the organizer was shown. Another is `request_changed`.
    shares: Option<u32>,
}

/// Approve a request to join or to hold more shares.
#[utoipa::path(operation_id = "approveRequest", tag = "memberships", params(ApprovalQuery), responses((status = OK, body = Membership)))]
#[post("/memberships/{id}/approve")]
async fn approve_request(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
    query: Query<ApprovalQuery>,
) -> Result<Json<Membership>> {
    management::approve_request(&state, user.id, *id, query.shares)
        .await
        .map(Json)
}

/// Decline a request to join or to hold more shares.
#[utoipa::path(operation_id = "declineRequest", tag = "memberships", responses((status = OK, body = Membership)))]
#[post("/memberships/{id}/decline")]
async fn decline_request(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
) -> Result<Json<Membership>> {
    management::decline_request(&state, user.id, *id)
        .await
        .map(Json)
}

/// Remove a member before the start.
#[utoipa::path(operation_id = "removeMember", tag = "memberships", responses((status = OK, body = Membership)))]
#[post("/memberships/{id}/remove")]
async fn remove_member(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
) -> Result<Json<Membership>> {
    management::remove_member(&state, user.id, *id)
        .await
        .map(Json)
}
