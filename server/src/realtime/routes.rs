use actix_web::http::header::SEC_WEBSOCKET_PROTOCOL;
use actix_web::web::Payload;
use actix_web::{HttpRequest, HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use super::connection::Connection;
use super::events::SocketEvent;
use super::hub::SocketOwner;
use crate::auth::sessions::authenticate_access_token;
use crate::errors::{RequestError, Result};
use crate::http::{State, get_bearer_token};

const PROTOCOL: &str = "zur.v1";
const MAX_FRAME_BYTE_COUNT: usize = 1024;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(open_socket);
}

/// Open the WebSocket.
///
/// The access token goes in the bearer header, or in the subprotocols `zur.v1, bearer.<token>`.
/// The client sends `SocketCommand`s and receives `SocketEvent`s. The server closes with 4400 after
/// an invalid message, 4401 when the token expires or the session is revoked, 4408 when the client
/// stops reading, and 4429 for the oldest of a user's sockets past the limit.
#[utoipa::path(operation_id = "openSocket", tag = "realtime", responses((status = SWITCHING_PROTOCOLS, body = SocketEvent)))]
#[get("/ws")]
async fn open_socket(state: State, request: HttpRequest, payload: Payload) -> Result<HttpResponse> {
    let access_token = get_bearer_token(&request)
        .or_else(|| get_subprotocol_token(&request))
        .ok_or(RequestError::Unauthenticated)?;
    let session = authenticate_access_token(&state, access_token).await?;
    let (response, sender, messages) =
        actix_ws::handle_with_protocols(&request, payload, &[PROTOCOL]).map_err(|error| {
            RequestError::RequestInvalid {
                reason: error.to_string(),
            }
        })?;

    let subscription = state.hub.register_socket(SocketOwner {
        user_id: session.user_id,
        session_id: session.id,
        token_expires_at: session.token_expires_at,
    });
    // A revocation between the first check and the registration has found no socket to close.
    authenticate_access_token(&state, access_token).await?;

    let connection = Connection {
        state,
        user_id: session.user_id,
        subscription,
        sender,
    };
    actix_web::rt::spawn(connection.serve(messages.max_frame_size(MAX_FRAME_BYTE_COUNT)));
    Ok(response)
}

fn get_subprotocol_token(request: &HttpRequest) -> Option<&str> {
    request
        .headers()
        .get_all(SEC_WEBSOCKET_PROTOCOL)
        .filter_map(|value| value.to_str().ok())
        .flat_map(|protocols| protocols.split(','))
        .find_map(|protocol| protocol.trim().strip_prefix("bearer."))
}
