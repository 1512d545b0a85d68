//! Opening, refreshing, checking and revoking sessions.

use chrono::TimeDelta;
use rand::distr::{Alphanumeric, SampleString};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::domain::{Language, PhoneNumber, Role, Timestamp};
use crate::errors::{RequestError, Result};
use crate::state::{AppState, WriteContext};

const REFRESH_TOKEN_LENGTH: usize = 43;
const MAX_IDLE_DURATION: TimeDelta = TimeDelta::days(90);
/// Longer than any lock or counting window of a one-time code.
const CODE_STATE_RETENTION: TimeDelta = TimeDelta::days(2);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tokens {
    pub access_token: String,
    pub refresh_token: String,
}

pub struct OpenedSession {
    pub user_id: Uuid,
    pub tokens: Tokens,
}

pub struct AuthenticatedSession {
    pub id: Uuid,
    pub user_id: Uuid,
    pub role: Role,
    pub token_expires_at: Timestamp,
}

/// Opens a session for `phone`, whose ownership the caller has checked. A new number gets an
/// account in `language`.
pub async fn open_session(
    state: &AppState,
    phone: PhoneNumber,
    device: String,
    language: Language,
) -> Result<OpenedSession> {
    let mut context = state.create_write_context();
    let now = context.now;
    let session_id = context.generate_id();
    let (user_id, refresh_token) = state
        .database
        .run_write_transaction(async move |connection| {
            let new_user_id = context.generate_id();
            let user_id =
                queries::find_or_insert_user(connection, new_user_id, &phone, language, now)
                    .await?;
            queries::insert_session(connection, session_id, user_id, &device, now).await?;
            let refresh_token =
                issue_refresh_token(connection, &mut context, session_id, None).await?;
            Ok((user_id, refresh_token))
        })
        .await?;

    let access_token = state
        .access_token_keys
        .sign_token(user_id, session_id, now)?;
    Ok(OpenedSession {
        user_id,
        tokens: Tokens {
            access_token,
            refresh_token,
        },
    })
}

/// Exchanges `refresh_token` for new tokens.
///
/// Mobile networks lose responses, so a token can be retried until one of its successors is used.
/// From then on that token, or any other successor, shows that a copy exists and revokes the session.
pub async fn refresh_session(state: &AppState, refresh_token: &str) -> Result<Tokens> {
    let token_hash = hash_refresh_token(refresh_token);
    let mut context = state.create_write_context();
    let now = context.now;
    let (session, next_token) = state
        .database
        .run_write_transaction(async move |connection| {
            let session = queries::find_session_by_token(connection, &token_hash)
                .await?
                .filter(|session| now < session.last_seen_at + MAX_IDLE_DURATION)
                .ok_or(RequestError::Unauthenticated)?;
            let is_retry = session.last_used_token_hash.as_ref() == Some(&token_hash);
            let is_successor = session.last_used_token_hash == session.parent_token_hash;
            if !is_retry && !is_successor {
                queries::delete_session(connection, session.user_id, session.id).await?;
                return Ok((session, None));
            }
            queries::record_token_use(connection, session.id, &token_hash, now).await?;
            let next_token =
                issue_refresh_token(connection, &mut context, session.id, Some(&token_hash))
                    .await?;
            Ok((session, Some(next_token)))
        })
        .await?;

    let Some(refresh_token) = next_token else {
        state.hub.close_session_sockets(session.id);
        return Err(RequestError::Unauthenticated.into());
    };
    let access_token = state
        .access_token_keys
        .sign_token(session.user_id, session.id, now)?;
    Ok(Tokens {
        access_token,
        refresh_token,
    })
}

/// Checks the token, and that its session still exists, so that revocation acts at once.
pub async fn authenticate_access_token(
    state: &AppState,
    access_token: &str,
) -> Result<AuthenticatedSession> {
    let claims = state
        .access_token_keys
        .verify_token(access_token, state.now());
    let claims = claims.ok_or(RequestError::Unauthenticated)?;
    let role = queries::find_session_role(&state.database.readers, claims.session_id).await?;
    Ok(AuthenticatedSession {
        id: claims.session_id,
        user_id: claims.user_id,
        role: role.ok_or(RequestError::Unauthenticated)?,
        token_expires_at: claims.expires_at.into(),
    })
}

/// Deletes the session with its tokens and closes its sockets. Returns false if `user_id` has no
/// such session.
pub async fn revoke_session(state: &AppState, user_id: Uuid, session_id: Uuid) -> Result<bool> {
    let is_revoked = state
        .database
        .run_write_transaction(async move |connection| {
            Ok(queries::delete_session(connection, user_id, session_id).await?)
        })
        .await?;
    if is_revoked {
        state.hub.close_session_sockets(session_id);
    }
    Ok(is_revoked)
}

pub async fn delete_lapsed_credentials(state: &AppState) -> Result<()> {
    let now = state.now();
    state
        .database
        .run_write_transaction(async move |connection| {
            queries::delete_sessions_and_tokens_before(connection, now - MAX_IDLE_DURATION).await?;
            queries::delete_code_states_before(connection, now - CODE_STATE_RETENTION).await?;
            Ok(())
        })
        .await
}

async fn issue_refresh_token(
    connection: &mut SqliteConnection,
    context: &mut WriteContext,
    session_id: Uuid,
    parent_token_hash: Option<&str>,
) -> Result<String> {
    let token = Alphanumeric.sample_string(&mut context.random, REFRESH_TOKEN_LENGTH);
    let token_hash = hash_refresh_token(&token);
    queries::insert_refresh_token(
        connection,
        &token_hash,
        session_id,
        parent_token_hash,
        context.now,
    )
    .await?;
    Ok(token)
}

fn hash_refresh_token(token: &str) -> String {
    hex::encode(Sha256::digest(token))
}
