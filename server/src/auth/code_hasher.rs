use std::sync::Arc;

use argon2::password_hash::Error as HashError;
use argon2::{Algorithm, Argon2, Params, PasswordHasher, PasswordVerifier, Version};
use tokio::sync::Semaphore;

/// Each hash takes 19 MiB and a core.
const MAX_CONCURRENT_HASH_COUNT: usize = 2;

/// Hashes one-time codes with argon2, off the async workers.
///
/// A million codes are quick to try, so the hash is keyed by a secret that is not in the database.
pub struct CodeHasher {
    secret: Arc<[u8]>,
    permits: Arc<Semaphore>,
}

impl CodeHasher {
    pub fn new(secret: &str) -> Self {
        Self {
            secret: secret.as_bytes().into(),
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASH_COUNT)),
        }
    }

    pub(super) async fn hash_code(&self, code: String, salt: [u8; 16]) -> anyhow::Result<String> {
        self.run_argon2(move |argon2| {
            Ok(argon2
                .hash_password_with_salt(code.as_bytes(), &salt)?
                .to_string())
        })
        .await
    }

    pub(super) async fn verify_code(&self, code: String, hash: String) -> anyhow::Result<bool> {
        self.run_argon2(move |argon2| {
            match argon2.verify_password(code.as_bytes(), hash.as_str()) {
                Ok(()) => Ok(true),
                Err(HashError::PasswordInvalid) => Ok(false),
                Err(error) => Err(error),
            }
        })
        .await
    }

    async fn run_argon2<T: Send + 'static>(
        &self,
        operation: impl FnOnce(Argon2) -> Result<T, HashError> + Send + 'static,
    ) -> anyhow::Result<T> {
        // The task owns the permit, so a cancelled request cannot release it early.
        let permit = Arc::clone(&self.permits).acquire_owned().await?;
        let secret = Arc::clone(&self.secret);
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            let argon2 = Argon2::new_with_secret(
                &secret,
                Algorithm::Argon2id,
                Version::V0x13,
                Params::DEFAULT,
            )?;
            operation(argon2)
        });
        Ok(task.await??)
    }
}
