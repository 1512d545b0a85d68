use actix_web::http::header::ContentDisposition;
use actix_web::web::{Json, Path, Query};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::deletion::{self, DeletionStatus};
use super::export::{self, DataExport};
use super::profile;
use super::queries::{self, ProfileChanges, User};
use super::session_queries::{self, Session};
use crate::auth::sessions;
use crate::errors::{RequestError, Result};
use crate::http::{CurrentUser, Page, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_profile)
        .service(update_profile)
        .service(list_sessions)
        .service(revoke_session)
        .service(export_data)
        .service(get_deletion_status)
        .service(request_deletion)
        .service(cancel_deletion);
}

/// Get the signed-in user.
#[utoipa::path(operation_id = "getProfile", tag = "accounts", responses((status = OK, body = User)))]
#[get("/me")]
async fn get_profile(state: State, user: CurrentUser) -> Result<Json<User>> {
    Ok(Json(
        queries::get_user(&state.database.readers, user.id).await?,
    ))
}

/// Change the given fields of the signed-in user.
#[utoipa::path(operation_id = "updateProfile", tag = "accounts", responses((status = OK, body = User)))]
#[patch("/me")]
async fn update_profile(
    state: State,
    user: CurrentUser,
    Json(changes): Json<ProfileChanges>,
) -> Result<Json<User>> {
    Ok(Json(
        profile::update_profile(&state, user.id, changes).await?,
    ))
}

/// List the signed-in user's sessions, the current one first.
#[utoipa::path(operation_id = "listSessions", tag = "accounts", params(PageQuery), responses((status = OK, body = Page<Session>)))]
#[get("/sessions")]
async fn list_sessions(
    state: State,
    user: CurrentUser,
    page_query: Query<PageQuery>,
) -> Result<Json<Page<Session>>> {
    let (after, row_limit) = (page_query.decode_cursor()?, page_query.get_row_limit()?);
    let readers = &state.database.readers;
    let sessions =
        session_queries::list_sessions(readers, user.id, user.session_id, after, row_limit).await?;
    Ok(Json(page_query.build_page(sessions, Session::get_sort_key)))
}

/// Sign a session out, which can be the current one.
#[utoipa::path(operation_id = "revokeSession", tag = "accounts", responses((status = NO_CONTENT)))]
#[delete("/sessions/{id}")]
async fn revoke_session(state: State, user: CurrentUser, id: Path<Uuid>) -> Result<HttpResponse> {
    if !sessions::revoke_session(&state, user.id, *id).await? {
        return Err(RequestError::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Export the signed-in user's data as one JSON file.
#[utoipa::path(operation_id = "exportData", tag = "accounts", responses((status = OK, body = DataExport)))]
#[get("/me/export")]
async fn export_data(state: State, user: CurrentUser) -> Result<HttpResponse> {
    let export = export::build_export(&state, user.id, user.session_id).await?;
    Ok(HttpResponse::Ok()
        .insert_header(ContentDisposition::attachment("zur-data.json"))
        .json(export))
}

/// Get the deletion request, or what a request would meet.
#[utoipa::path(operation_id = "getDeletionStatus", tag = "accounts", responses((status = OK, body = DeletionStatus)))]
#[get("/me/deletion-request")]
async fn get_deletion_status(state: State, user: CurrentUser) -> Result<Json<DeletionStatus>> {
    Ok(Json(deletion::get_deletion_status(&state, user.id).await?))
}

/// Request the account's deletion, and withdraw its pending join requests.
#[utoipa::path(operation_id = "requestDeletion", tag = "accounts", responses((status = OK, body = DeletionStatus)))]
#[post("/me/deletion-request")]
async fn request_deletion(state: State, user: CurrentUser) -> Result<Json<DeletionStatus>> {
    Ok(Json(deletion::request_deletion(&state, user.id).await?))
}

/// Cancel the deletion request, if there is one.
#[utoipa::path(operation_id = "cancelDeletion", tag = "accounts", responses((status = OK, body = DeletionStatus)))]
#[delete("/me/deletion-request")]
async fn cancel_deletion(state: State, user: CurrentUser) -> Result<Json<DeletionStatus>> {
    Ok(Json(deletion::cancel_deletion(&state, user.id).await?))
}
