use sqlx::{SqliteConnection, SqliteExecutor};
use uuid::Uuid;

use crate::domain::one_time_code::CodeState;
use crate::domain::{Language, PhoneNumber, Role, Timestamp};

pub async fn find_code_state(
    connection: &mut SqliteConnection,
    phone: &PhoneNumber,
) -> sqlx::Result<Option<CodeState>> {
    sqlx::query_as!(
        CodeState,
        "SELECT code_hash, requested_at, request_window_started_at, request_count, attempt_count,
                attempt_window_started_at, window_attempt_count, unlock_at
         FROM one_time_codes WHERE phone = ?",
        phone
    )
    .fetch_optional(connection)
    .await
}

pub async fn save_code_state(
    connection: &mut SqliteConnection,
    phone: &PhoneNumber,
    code_state: &CodeState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "REPLACE INTO one_time_codes
             (phone, code_hash, requested_at, request_window_started_at, request_count,
              attempt_count, attempt_window_started_at, window_attempt_count, unlock_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        phone,
        code_state.code_hash,
        code_state.requested_at,
        code_state.request_window_started_at,
        code_state.request_count,
        code_state.attempt_count,
        code_state.attempt_window_started_at,
        code_state.window_attempt_count,
        code_state.unlock_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_code_states_before(
    connection: &mut SqliteConnection,
    cutoff: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM one_time_codes WHERE requested_at < ?", cutoff)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn find_or_insert_user(
    connection: &mut SqliteConnection,
    new_user_id: Uuid,
    phone: &PhoneNumber,
    language: Language,
    now: Timestamp,
) -> sqlx::Result<Uuid> {
    // The update changes nothing. It makes RETURNING give the existing row.
    sqlx::query_scalar!(
        r#"INSERT INTO users (id, phone, language, created_at) VALUES (?, ?, ?, ?)
           ON CONFLICT (phone) DO UPDATE SET phone = phone
           RETURNING id AS "id!: Uuid""#,
        new_user_id,
        phone,
        language,
        now
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    user_id: Uuid,
    device: &str,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, device, last_seen_at) VALUES (?, ?, ?, ?)",
        session_id,
        user_id,
        device,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_session_role(
    executor: impl SqliteExecutor<'_>,
    session_id: Uuid,
) -> sqlx::Result<Option<Role>> {
    sqlx::query_scalar!(
        "SELECT role FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = ?",
        session_id
    )
    .fetch_optional(executor)
    .await
}

pub struct TokenSession {
    pub id: Uuid,
    pub user_id: Uuid,
    pub last_seen_at: Timestamp,
    pub last_used_token_hash: Option<String>,
    /// The token that was exchanged for the one that found this session.
    pub parent_token_hash: Option<String>,
}

pub async fn find_session_by_token(
    connection: &mut SqliteConnection,
    token_hash: &str,
) -> sqlx::Result<Option<TokenSession>> {
    sqlx::query_as!(
        TokenSession,
        "SELECT id, user_id, last_seen_at, last_used_token_hash, parent_token_hash
         FROM refresh_tokens JOIN sessions ON id = session_id
         WHERE token_hash = ?",
        token_hash
    )
    .fetch_optional(connection)
    .await
}

pub async fn record_token_use(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    token_hash: &str,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET last_used_token_hash = ?, last_seen_at = ? WHERE id = ?",
        token_hash,
        now,
        session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_refresh_token(
    connection: &mut SqliteConnection,
    token_hash: &str,
    session_id: Uuid,
    parent_token_hash: Option<&str>,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash, issued_at)
         VALUES (?, ?, ?, ?)",
        token_hash,
        session_id,
        parent_token_hash,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_session(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM sessions WHERE id = ? AND user_id = ?",
        session_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn delete_sessions_and_tokens_before(
    connection: &mut SqliteConnection,
    cutoff: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE last_seen_at < ?", cutoff)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM refresh_tokens WHERE issued_at < ?", cutoff)
        .execute(connection)
        .await?;
    Ok(())
}
