use actix_web::get;
use actix_web::web::Json;
use utoipa_actix_web::service_config::ServiceConfig;

use super::queries::{self, User};
use crate::errors::Result;
use crate::http::{CurrentUser, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_profile);
}

/// Get the signed-in user.
#[utoipa::path(operation_id = "getProfile", tag = "accounts", responses((status = OK, body = User)))]
#[get("/me")]
async fn get_profile(state: State, user: CurrentUser) -> Result<Json<User>> {
    Ok(Json(
        queries::get_user(&state.database.readers, user.id).await?,
    ))
}
