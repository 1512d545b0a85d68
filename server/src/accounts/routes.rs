use actix_web::web::Json;
use actix_web::{get, patch};
use utoipa_actix_web::service_config::ServiceConfig;

use super::profile;
use super::queries::{self, ProfileChanges, User};
use crate::errors::Result;
use crate::http::{CurrentUser, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_profile).service(update_profile);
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
