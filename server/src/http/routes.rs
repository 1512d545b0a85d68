use actix_web::HttpResponse;
use actix_web::error::JsonPayloadError;
use actix_web::web::{self, JsonConfig, PathConfig, PayloadConfig, QueryConfig};
use utoipa_actix_web::service_config::ServiceConfig;

use super::limits::MAX_BODY_BYTE_COUNT;
use crate::errors::{ApiError, RequestError};

/// Registers every route, and makes the extractors answer with problem details.
pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .app_data(PayloadConfig::new(MAX_BODY_BYTE_COUNT))
        .app_data(
            JsonConfig::default()
                .limit(MAX_BODY_BYTE_COUNT)
                .error_handler(|error, _| convert_json_error(error).into()),
        )
        .app_data(QueryConfig::default().error_handler(|error, _| {
            let reason = error.to_string();
            RequestError::RequestInvalid { reason }.into()
        }))
        .app_data(PathConfig::default().error_handler(|_, _| RequestError::NotFound.into()))
        .service(super::health::get_health)
        .configure(crate::auth::routes::configure_routes)
        .configure(crate::accounts::routes::configure_routes)
        .configure(crate::groups::routes::configure_routes)
        .configure(crate::memberships::routes::configure_routes)
        .configure(crate::dues::routes::configure_routes)
        .configure(crate::payments::routes::configure_routes)
        .configure(crate::dashboard::routes::configure_routes)
        .configure(crate::rounds::routes::configure_routes)
        .configure(crate::payouts::routes::configure_routes)
        .configure(crate::audit_log::routes::configure_routes)
        .configure(crate::receipts::routes::configure_routes)
        .configure(crate::ledger::routes::configure_routes)
        .configure(crate::notifications::routes::configure_routes)
        .configure(crate::realtime::routes::configure_routes)
        .default_service(web::to(async || {
            Err::<HttpResponse, ApiError>(RequestError::NotFound.into())
        }));
}

fn convert_json_error(error: JsonPayloadError) -> RequestError {
    match error {
        JsonPayloadError::Overflow { limit }
        | JsonPayloadError::OverflowKnownLength { limit, .. } => RequestError::RequestTooLarge {
            maximum_byte_count: limit,
        },
        _ => RequestError::RequestInvalid {
            reason: error.to_string(),
        },
    }
}
