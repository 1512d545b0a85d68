-- In every table, ids are 16-byte UUIDs, instants (*_at) are Unix milliseconds, dates are
-- YYYY-MM-DD and amounts are santim. sqlx.toml maps the columns to Rust types.

CREATE TABLE users (
    id BLOB NOT NULL PRIMARY KEY,
    -- NULL once the account is erased.
    phone TEXT UNIQUE,
    -- Empty until the member chooses a name, and once the account is erased.
    display_name TEXT NOT NULL DEFAULT '',
    language TEXT NOT NULL CHECK (language IN ('en', 'am')),
    biometric_enabled INTEGER NOT NULL DEFAULT FALSE,
    reminder_lead TEXT NOT NULL DEFAULT 'sameDay'
        CHECK (reminder_lead IN ('sameDay', 'dayBefore', 'off')),
    show_phone INTEGER NOT NULL DEFAULT FALSE,
    role TEXT NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'reviewer')),
    deletion_requested_at INTEGER,
    created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX users_awaiting_erasure ON users (deletion_requested_at)
    WHERE deletion_requested_at IS NOT NULL AND phone IS NOT NULL;

-- Erased users whose documents, or whose old rows in the WAL, may still be on disk.
CREATE TABLE pending_file_erasures (
    user_id BLOB NOT NULL PRIMARY KEY REFERENCES users (id)
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
    id BLOB NOT NULL PRIMARY KEY,
    user_id BLOB NOT NULL REFERENCES users (id),
    device TEXT NOT NULL,
    -- Only this refresh token and its direct successors are accepted.
    last_used_token_hash TEXT,
    push_token TEXT UNIQUE,
    push_platform TEXT CHECK (push_platform IN ('ios', 'android')),
    last_seen_at INTEGER NOT NULL,
    CHECK ((push_token IS NULL) = (push_platform IS NULL))
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_last_seen ON sessions (last_seen_at);

CREATE TABLE refresh_tokens (
    token_hash TEXT NOT NULL PRIMARY KEY,
    session_id BLOB NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    parent_token_hash TEXT,
    issued_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);
CREATE INDEX refresh_tokens_by_issue ON refresh_tokens (issued_at);

-- One row per phone number with recent sign-in activity, whether or not it has an account.
CREATE TABLE one_time_codes (
    phone TEXT NOT NULL PRIMARY KEY,
    -- An argon2 PHC string. NULL once the code is used.
    code_hash TEXT,
    requested_at INTEGER NOT NULL,
    request_window_started_at INTEGER NOT NULL,
    request_count INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL,
    attempt_window_started_at INTEGER NOT NULL,
    window_attempt_count INTEGER NOT NULL,
    unlock_at INTEGER
) STRICT, WITHOUT ROWID;

CREATE INDEX one_time_codes_by_request ON one_time_codes (requested_at);
