//! Extractors that admit a signed-in user or a reviewer.

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::State;
use crate::auth::sessions::{AuthenticatedSession, authenticate_access_token};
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
    type Future = LocalBoxFuture<'static, Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let session = authenticate_request(&request).await?;
            Ok(Self {
                id: session.user_id,
                session_id: session.id,
                role: session.role,
            })
        })
    }
}

impl FromRequest for Reviewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let session = authenticate_request(&request).await?;
            match session.role {
                Role::Reviewer => Ok(Self {
                    id: session.user_id,
                }),
                Role::Member => Err(RequestError::Forbidden.into()),
            }
        })
    }
}

async fn authenticate_request(request: &HttpRequest) -> Result<AuthenticatedSession> {
    let state = request
        .app_data::<State>()
        .expect("AppState is not registered as app data");
    let access_token = get_bearer_token(request).ok_or(RequestError::Unauthenticated)?;
    authenticate_access_token(state, access_token).await
}

pub fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let value = request.headers().get(AUTHORIZATION)?;
    value.to_str().ok()?.strip_prefix("Bearer ")
}
