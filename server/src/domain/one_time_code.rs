//! The limits on requesting and guessing one-time codes for one phone number.

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;

use super::Timestamp;
use super::text::remove_separators;

pub const CODE_LENGTH: usize = 6;
pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(5);

const REQUEST_WINDOW: TimeDelta = TimeDelta::hours(1);
const MAX_REQUESTS_PER_WINDOW: u32 = 10;

const MAX_CONSECUTIVE_ATTEMPTS: u32 = 5;
const LOCK_DURATION: TimeDelta = TimeDelta::minutes(15);
const ATTEMPT_WINDOW: TimeDelta = TimeDelta::days(1);
const MAX_ATTEMPTS_PER_WINDOW: u32 = 20;

#[derive(Debug, PartialEq, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum OneTimeCodeError {
    #[error("code must have 6 digits")]
    CodeInvalid,
    #[error("code is incorrect; {remaining_attempt_count} attempts remain")]
    #[serde(rename_all = "camelCase")]
    CodeIncorrect { remaining_attempt_count: u32 },
    #[error("phone has no unused code from the last 5 minutes")]
    CodeExpired,
    #[error("phone is locked until {unlock_at} after too many incorrect codes")]
    #[serde(rename_all = "camelCase")]
    PhoneLocked {
        unlock_at: Timestamp,
        retry_after_seconds: u64,
    },
    #[error("phone has requested too many codes; retry at {retry_at}")]
    #[serde(rename_all = "camelCase")]
    TooManyCodeRequests {
        retry_at: Timestamp,
        retry_after_seconds: u64,
    },
}

/// Drops the spaces and hyphens of a typed or pasted code.
pub fn parse_code(input: &str) -> Result<String, OneTimeCodeError> {
    let code = remove_separators(input);
    if code.len() != CODE_LENGTH || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(OneTimeCodeError::CodeInvalid);
    }
    Ok(code)
}

/// The current code of a phone number, and its counters.
#[derive(Debug, Clone)]
pub struct CodeState {
    pub code_hash: Option<String>,
    pub requested_at: Timestamp,
    pub request_window_started_at: Timestamp,
    pub request_count: u32,
    /// Attempts since the last success or the end of the last lock.
    pub attempt_count: u32,
    pub attempt_window_started_at: Timestamp,
    pub window_attempt_count: u32,
    pub unlock_at: Option<Timestamp>,
}

impl CodeState {
    pub fn new(now: Timestamp) -> Self {
        Self {
            code_hash: None,
            requested_at: now,
            request_window_started_at: now,
            request_count: 0,
            attempt_count: 0,
            attempt_window_started_at: now,
            window_attempt_count: 0,
            unlock_at: None,
        }
    }

    /// Replaces the code. The attempt counters carry over, so a new code buys no more guesses.
    pub fn record_request(
        &mut self,
        code_hash: String,
        now: Timestamp,
    ) -> Result<(), OneTimeCodeError> {
        self.reset_elapsed_counters(now);
        self.check_unlocked(now)?;
        if self.request_count >= MAX_REQUESTS_PER_WINDOW {
            let retry_at = self.request_window_started_at + REQUEST_WINDOW;
            return Err(OneTimeCodeError::TooManyCodeRequests {
                retry_at,
                retry_after_seconds: now.count_seconds_until(retry_at),
            });
        }
        self.request_count += 1;
        self.requested_at = now;
        self.code_hash = Some(code_hash);
        Ok(())
    }

    /// Counts an attempt as incorrect and returns the hash to check it against. Counting first
    /// bounds concurrent guesses; [`Self::record_success`] takes the attempt back.
    pub fn record_attempt(&mut self, now: Timestamp) -> Result<String, OneTimeCodeError> {
        self.reset_elapsed_counters(now);
        self.check_unlocked(now)?;
        let is_current = now < self.requested_at + CODE_LIFETIME;
        let code_hash = self.code_hash.clone().filter(|_| is_current);
        let code_hash = code_hash.ok_or(OneTimeCodeError::CodeExpired)?;

        self.attempt_count += 1;
        self.window_attempt_count += 1;
        if self.window_attempt_count >= MAX_ATTEMPTS_PER_WINDOW {
            let window_end = self.attempt_window_started_at + ATTEMPT_WINDOW;
            self.unlock_at = Some(window_end.max(now + LOCK_DURATION));
        } else if self.attempt_count >= MAX_CONSECUTIVE_ATTEMPTS {
            self.unlock_at = Some(now + LOCK_DURATION);
        }
        Ok(code_hash)
    }

    /// Uses up the code with `code_hash`, unless it was used or replaced during the check.
    pub fn record_success(&mut self, code_hash: &str) -> Result<(), OneTimeCodeError> {
        self.code_hash
            .take_if(|current_hash| current_hash == code_hash)
            .ok_or(OneTimeCodeError::CodeExpired)?;
        self.attempt_count = 0;
        self.window_attempt_count = self.window_attempt_count.saturating_sub(1);
        self.unlock_at = None;
        Ok(())
    }

    /// The answer to an incorrect attempt that has been recorded.
    pub fn get_incorrect_code_error(&self, now: Timestamp) -> OneTimeCodeError {
        if let Err(lock_error) = self.check_unlocked(now) {
            return lock_error;
        }
        OneTimeCodeError::CodeIncorrect {
            remaining_attempt_count: (MAX_CONSECUTIVE_ATTEMPTS - self.attempt_count)
                .min(MAX_ATTEMPTS_PER_WINDOW - self.window_attempt_count),
        }
    }

    fn check_unlocked(&self, now: Timestamp) -> Result<(), OneTimeCodeError> {
        match self.unlock_at {
            Some(unlock_at) => Err(OneTimeCodeError::PhoneLocked {
                unlock_at,
                retry_after_seconds: now.count_seconds_until(unlock_at),
            }),
            None => Ok(()),
        }
    }

    fn reset_elapsed_counters(&mut self, now: Timestamp) {
        if self.unlock_at.is_some_and(|unlock_at| unlock_at <= now) {
            self.unlock_at = None;
            self.attempt_count = 0;
        }
        if self.request_window_started_at + REQUEST_WINDOW <= now {
            self.request_window_started_at = now;
            self.request_count = 0;
        }
        if self.attempt_window_started_at + ATTEMPT_WINDOW <= now {
            self.attempt_window_started_at = now;
            self.window_attempt_count = 0;
        }
    }
}

#[cfg(test)]
mod tests;
