use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use tracing::Instrument;
use uuid::Uuid;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

/// Logs one line per request, and gives every event in it a request id.
///
/// Paths, queries and the details of a refusal can hold a client's input, such as a join code or
/// a phone number. So the line has the route's pattern, and a cause only for a 5xx status.
pub(super) async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let request_id = Uuid::now_v7().to_string();
    let span = tracing::error_span!("request", request_id);
    let mut response = next.call(request).instrument(span.clone()).await?;

    let _span_guard = span.enter();
    let method = response.request().method().as_str();
    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let duration_us = started_at.elapsed().as_micros() as u64;
    if response.status().is_server_error() {
        let cause = response.response().error().map(ToString::to_string);
        tracing::error!(method, route, status, duration_us, cause, "request failed");
    } else {
        tracing::info!(method, route, status, duration_us, "request answered");
    }
    let headers = response.headers_mut();
    headers.insert(REQUEST_ID_HEADER, HeaderValue::try_from(request_id)?);
    Ok(response)
}
