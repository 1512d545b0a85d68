use actix_web::web::{Bytes, Json, Path};
use actix_web::{HttpRequest, HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::creation::{self, PaymentRequest};
use super::details::{self, Payment};
use super::preview::{self, PaymentPreview, PaymentScope};
use super::settlement::apply_provider_event;
use crate::errors::{RequestError, Result};
use crate::gateways::payment::WebhookError;
use crate::http::{CurrentUser, State, get_idempotency_key};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(preview_payment)
        .service(create_payment)
        .service(get_payment)
        .service(receive_payment_webhook);
}

/// Split a payment over the member's dues without creating it.
#[utoipa::path(operation_id = "previewPayment", tag = "payments", responses((status = OK, body = PaymentPreview)))]
#[post("/payments/preview")]
async fn preview_payment(
    state: State,
    user: CurrentUser,
    Json(scope): Json<PaymentScope>,
) -> Result<Json<PaymentPreview>> {
    let preview = preview::preview_payment(&state, user.id, &scope).await?;
    Ok(Json(preview))
}

/// Create a payment and open its checkout. The same key and body return the same payment.
#[utoipa::path(
    operation_id = "createPayment",
    tag = "payments",
    params(("Idempotency-Key" = String, Header, min_length = 1, max_length = 128)),
    responses((status = CREATED, body = Payment))
)]
#[post("/payments")]
async fn create_payment(
    state: State,
    user: CurrentUser,
    http_request: HttpRequest,
    Json(request): Json<PaymentRequest>,
) -> Result<HttpResponse> {
    let idempotency_key = get_idempotency_key(&http_request)?;
    let payment = creation::create_payment(&state, user.id, idempotency_key, request).await?;
    Ok(HttpResponse::Created().json(payment))
}

/// Get one of the member's payments.
#[utoipa::path(operation_id = "getPayment", tag = "payments", responses((status = OK, body = Payment)))]
#[get("/payments/{id}")]
async fn get_payment(state: State, user: CurrentUser, id: Path<Uuid>) -> Result<Json<Payment>> {
    Ok(Json(details::get_payment(&state, user.id, *id).await?))
}

/// Receive a signed event from the payment provider. 200 follows the commit, also for a duplicate.
#[utoipa::path(
    operation_id = "receivePaymentWebhook",
    tag = "payments",
    security(()),
    request_body(content = Object, content_type = "application/json"),
    responses((status = OK))
)]
#[post("/webhooks/payments")]
async fn receive_payment_webhook(
    state: State,
    request: HttpRequest,
    body: Bytes,
) -> Result<HttpResponse> {
    let event = state
        .gateways
        .payment_gateway
        .parse_webhook(request.headers(), &body)
        .map_err(|error| match error {
            WebhookError::SignatureInvalid => RequestError::Unauthenticated,
            WebhookError::Malformed(reason) => RequestError::RequestInvalid { reason },
        })?;
    apply_provider_event(&state, event).await?;
    Ok(HttpResponse::Ok().finish())
}
