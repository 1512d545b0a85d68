use actix_web::post;
use actix_web::web::Json;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::sessions::Tokens;
use super::{codes, sessions};
use crate::accounts::queries::{User, get_user};
use crate::domain::text::parse_line;
use crate::domain::{Language, PhoneNumber, Timestamp};
use crate::errors::Result;
use crate::http::State;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(request_code)
        .service(verify_code)
        .service(refresh_tokens);
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    phone: String,
    /// The language of the SMS. The default is English.
    language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SentCode {
    phone: PhoneNumber,
    expires_at: Timestamp,
}

/// Send a one-time code by SMS.
#[utoipa::path(operation_id = "requestCode", tag = "auth", security(()), responses((status = OK, body = SentCode)))]
#[post("/auth/request-code")]
async fn request_code(state: State, Json(request): Json<CodeRequest>) -> Result<Json<SentCode>> {
    let phone = PhoneNumber::parse(&request.phone)?;
    let language = request.language.unwrap_or(Language::En);
    let expires_at = codes::send_code(&state, &phone, language).await?;
    Ok(Json(SentCode { phone, expires_at }))
}

#[derive(Deserialize, ToSchema)]
struct VerificationRequest {
    phone: String,
    code: String,
    /// The name under which the session is listed.
    #[schema(min_length = 1, max_length = 100)]
    device: String,
    /// The language of a new account. The default is English.
    language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
struct SignIn {
    #[serde(flatten)]
    tokens: Tokens,
    user: User,
}

/// Sign in with a one-time code. A new number gets an account, with an empty `displayName`.
#[utoipa::path(operation_id = "verifyCode", tag = "auth", security(()), responses((status = OK, body = SignIn)))]
#[post("/auth/verify")]
async fn verify_code(
    state: State,
    Json(request): Json<VerificationRequest>,
) -> Result<Json<SignIn>> {
    let phone = PhoneNumber::parse(&request.phone)?;
    let device = parse_line("device", &request.device, 1..=100)?;
    codes::consume_code(&state, &phone, &request.code).await?;

    let language = request.language.unwrap_or(Language::En);
    let session = sessions::open_session(&state, phone, device, language).await?;
    Ok(Json(SignIn {
        tokens: session.tokens,
        user: get_user(&state.database.readers, session.user_id).await?,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshRequest {
    refresh_token: String,
}

/// Exchange a refresh token for new tokens.
#[utoipa::path(operation_id = "refreshTokens", tag = "auth", security(()), responses((status = OK, body = Tokens)))]
#[post("/auth/refresh")]
async fn refresh_tokens(state: State, Json(request): Json<RefreshRequest>) -> Result<Json<Tokens>> {
    Ok(Json(
        sessions::refresh_session(&state, &request.refresh_token).await?,
    ))
}
