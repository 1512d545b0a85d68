use actix_web::get;
use actix_web::web::Json;
use utoipa_actix_web::service_config::ServiceConfig;

use super::service::{self, Dashboard};
use crate::errors::Result;
use crate::http::{CurrentUser, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_dashboard);
}

/// Get everything that the Home screen shows.
#[utoipa::path(operation_id = "getDashboard", tag = "dashboard", responses((status = OK, body = Dashboard)))]
#[get("/dashboard")]
async fn get_dashboard(state: State, user: CurrentUser) -> Result<Json<Dashboard>> {
    Ok(Json(service::get_dashboard(&state, user.id).await?))
}
