use std::path::PathBuf;

use rand::RngExt;
use rand::rngs::StdRng;
use url::Url;
use uuid::Uuid;

use crate::auth::{AccessTokenKeys, CodeHasher};
use crate::database::Database;
use crate::domain::Timestamp;
use crate::gateways::Gateways;
use crate::realtime::Hub;

pub const DATABASE_FILE_NAME: &str = "zur.db";

#[derive(Clone)]
pub struct Settings {
    /// Holds the database and the rendered documents.
    pub data_directory: PathBuf,
    /// The address at which phones reach this server.
    pub public_url: Url,
    /// Signs access tokens.
    pub token_secret: String,
    /// Keys the hashes of one-time codes.
    pub code_secret: String,
}

/// Everything that services and jobs work with.
pub struct AppState {
    pub settings: Settings,
    pub database: Database,
    pub gateways: Gateways,
    pub access_token_keys: AccessTokenKeys,
    pub code_hasher: CodeHasher,
    pub hub: Hub,
}

impl AppState {
    pub async fn open(settings: Settings, gateways: Gateways) -> anyhow::Result<Self> {
        tokio::fs::create_dir_all(&settings.data_directory).await?;
        Ok(Self {
            database: Database::open(&settings.data_directory.join(DATABASE_FILE_NAME)).await?,
            access_token_keys: AccessTokenKeys::new(&settings.token_secret)?,
            code_hasher: CodeHasher::new(&settings.code_secret),
            hub: Hub::default(),
            gateways,
            settings,
        })
    }

    pub fn now(&self) -> Timestamp {
        self.gateways.clock.now()
    }

    pub fn create_write_context(&self) -> WriteContext {
        WriteContext {
            now: self.now(),
            random: self.gateways.random_source.create_generator(),
        }
    }
}

/// The time and the randomness of one write transaction, to be moved into its closure.
pub struct WriteContext {
    pub now: Timestamp,
    pub random: StdRng,
}

impl WriteContext {
    /// Ids start with the time (UUID version 7), so that inserts land at the end of each index.
    pub fn generate_id(&mut self) -> Uuid {
        let milliseconds = self.now.to_unix_milliseconds().unsigned_abs();
        uuid::Builder::from_unix_timestamp_millis(milliseconds, &self.random.random()).into_uuid()
    }
}
