//! Tells a replayed request from another that reuses its `Idempotency-Key`.

use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, PartialEq, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum IdempotencyError {
    #[error("Idempotency-Key was already used with another request body")]
    IdempotencyKeyReused,
}

/// Stored with the resource that a request creates.
#[derive(Debug, Clone)]
pub struct RequestFingerprint {
    pub idempotency_key: String,
    pub request_hash: String,
}

/// What an earlier request with the same user and key has stored.
pub struct RecordedRequest {
    pub resource_id: Uuid,
    pub request_hash: String,
}

impl RequestFingerprint {
    pub fn new(idempotency_key: &str, body: &impl Serialize) -> Self {
        Self {
            idempotency_key: idempotency_key.to_owned(),
            request_hash: hex::encode(Sha256::digest(serde_json::json!(body).to_string())),
        }
    }

    /// Returns the id of the resource that `recorded` created, if it had the same body.
    pub fn resolve_replay(&self, recorded: RecordedRequest) -> Result<Uuid, IdempotencyError> {
        if recorded.request_hash != self.request_hash {
            return Err(IdempotencyError::IdempotencyKeyReused);
        }
        Ok(recorded.resource_id)
    }
}
