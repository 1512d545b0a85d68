//! The application with its middleware, and the HTTP server around it.

use std::io;
use std::net::TcpListener;
use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::http::header::{self, HeaderName, HeaderValue};
use actix_web::middleware::{Compress, DefaultHeaders, Next, from_fn};
use actix_web::web::Data;
use actix_web::{App, Error, HttpServer};
use utoipa_actix_web::AppExt;

use super::State;
use super::authentication::identify_user;
use super::limits::{RequestLimiter, RequestLimits, enforce_limits};
use super::request_log::log_request;
use super::routes::configure_routes;

/// Carries the server's clock, so that countdowns do not depend on the phone's.
pub const SERVER_TIME_HEADER: HeaderName = HeaderName::from_static("server-time");

const REQUEST_HEAD_TIMEOUT: Duration = Duration::from_secs(10);
/// A new TLS connection costs a phone several round trips, so idle ones are kept for a while.
pub const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(120);
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 15;

pub struct ServerOptions {
    pub tls_config: Option<rustls::ServerConfig>,
    pub limits: RequestLimits,
    pub worker_count: usize,
}

/// Serves the API on `listener` while the returned future is polled. The caller handles signals.
pub fn start_server(
    state: State,
    listener: TcpListener,
    options: ServerOptions,
) -> io::Result<Server> {
    let limiter = Data::new(RequestLimiter::new(options.limits));
    let server = HttpServer::new(move || create_app(state.clone(), limiter.clone()))
        .workers(options.worker_count)
        .client_request_timeout(REQUEST_HEAD_TIMEOUT)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .tcp_nodelay(true)
        .disable_signals();
    let server = match options.tls_config {
        Some(tls_config) => server.listen_rustls_0_23(listener, tls_config)?,
        None => server.listen(listener)?,
    };
    Ok(server.run())
}

/// Builds one worker's application. A caller can add routes and middleware to it.
pub fn create_app(
    state: State,
    limiter: Data<RequestLimiter>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody + use<>>,
        Error = Error,
        InitError = (),
    > + use<>,
> {
    let security_headers = DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"));
    App::new()
        .into_utoipa_app()
        .configure(configure_routes)
        .into_app()
        .app_data(state)
        .app_data(limiter)
        .wrap(from_fn(identify_user))
        .wrap(from_fn(enforce_limits))
        .wrap(from_fn(add_server_time))
        .wrap(from_fn(log_request))
        .wrap(security_headers)
        .wrap(Compress::default())
}

async fn add_server_time(
    state: State,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let mut response = next.call(request).await?;
    let server_time = HeaderValue::try_from(state.now().to_string())?;
    let headers = response.headers_mut();
    headers.insert(SERVER_TIME_HEADER, server_time);
    Ok(response)
}
