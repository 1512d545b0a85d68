//! Extractors that admit a signed-in user or a reviewer.

use std::future::{Ready, ready};

use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::http::header::AUTHORIZATION;
use actix_web::middleware::Next;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use uuid::Uuid;

use super::State;
use crate::auth::sessions::authenticate_access_token;
use crate::domain::Role;
use crate::errors::{ApiError, RequestError, Result};

/// The user whose bearer token the request carries.
#[derive(Debug, Clone, Copy)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
}

/// A signed-in user with the reviewer role.
#[derive(Debug, Clone, Copy)]
pub struct Reviewer {
    pub id: Uuid,
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = Ready<Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_current_user(request))
    }
}

impl FromRequest for Reviewer {
    type Error = ApiError;
    type Future = Ready<Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_current_user(request).and_then(|user| match user.role {
            Role::Reviewer => Ok(Self { id: user.id }),
            Role::Member => Err(RequestError::Forbidden.into()),
        }))
    }
}

fn get_current_user(request: &HttpRequest) -> Result<CurrentUser> {
    let user = request.extensions().get::<CurrentUser>().copied();
    Ok(user.ok_or(RequestError::Unauthenticated)?)
}

/// Attaches the [`CurrentUser`] of a valid bearer token to the request.
///
/// A handler's extractors run concurrently and the first failure answers. If the session were
/// looked up in an extractor, a revoked token with an invalid body would get 422 instead of 401.
pub(super) async fn identify_user(
    state: State,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<BoxBody>> {
    if let Some(access_token) = get_bearer_token(request.request()) {
        match authenticate_access_token(&state, access_token).await {
            Ok(session) => {
                request.extensions_mut().insert(CurrentUser {
                    id: session.user_id,
                    session_id: session.id,
                    role: session.role,
                });
            }
            // Public routes accept the request anyway.
            Err(ApiError::Request(RequestError::Unauthenticated)) => {}
            Err(error) => return Ok(request.error_response(error)),
        }
    }
    Ok(next.call(request).await?.map_into_boxed_body())
}

pub fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let value = request.headers().get(AUTHORIZATION)?;
    let (scheme, token) = value.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}
