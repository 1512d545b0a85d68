use chrono::TimeDelta;
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::domain::Timestamp;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
pub(super) struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: chrono::DateTime<chrono::Utc>,
}

/// Signs and verifies access tokens, which are HS256 JSON Web Tokens.
pub struct AccessTokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl AccessTokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let validation = Validation {
            // The library would read the system clock instead of the injected one.
            validate_exp: false,
            ..Validation::default()
        };
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub(super) fn sign_token(
        &self,
        user_id: Uuid,
        session_id: Uuid,
        now: Timestamp,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            user_id,
            session_id,
            expires_at: (now + ACCESS_TOKEN_LIFETIME).into(),
        };
        Ok(jsonwebtoken::encode(
            &Header::default(),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub(super) fn verify_token(&self, token: &str, now: Timestamp) -> Option<Claims> {
        let token = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        Some(token.ok()?.claims).filter(|claims| now < claims.expires_at.into())
    }
}
