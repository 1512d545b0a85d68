//! The SQLite database: a read-only pool and a single writer.

#[cfg(test)]
mod tests;
mod writer;

use std::path::{Path, PathBuf};
use std::time::Duration;

use anyhow::Context;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};
use sqlx::{ConnectOptions, Connection, SqliteConnection, SqlitePool};

use self::writer::Writer;
use crate::errors::Result;

const BUSY_TIMEOUT: Duration = Duration::from_secs(5);
/// A checkpoint blocks writes while it waits for a reader, such as a backup, so it must give up
/// well before they do.
const CHECKPOINT_TIMEOUT: Duration = Duration::from_secs(1);
const STATEMENT_CACHE_CAPACITY: usize = 256;
const READER_COUNT: u32 = 8;
const MAX_WAL_BYTE_COUNT: u64 = 64 * 1024 * 1024;

pub struct Database {
    /// Read-only connections. `readers.begin()` gives several statements one snapshot.
    pub readers: SqlitePool,
    writer: Writer,
    path: PathBuf,
}

impl Database {
    /// Opens or creates the database at `path` and applies pending migrations.
    pub async fn open(path: &Path) -> anyhow::Result<Self> {
        let mut connection = create_writer_options(path)
            .connect()
            .await
            .with_context(|| format!("cannot open the database {}", path.display()))?;
        sqlx::migrate!().run(&mut connection).await?;

        Ok(Self {
            readers: create_reader_pool(path),
            writer: Writer::start(connection).await?,
            path: path.to_owned(),
        })
    }

    /// Runs `operation` atomically on the writer connection and returns after the commit is durable.
    /// An error or a panic rolls back the operation.
    ///
    /// The operation must propagate every statement error and make no network call. It runs to its
    /// end even if the caller is cancelled. After an internal error the outcome is unknown: the
    /// rows can still appear after a restart.
    pub async fn run_write_transaction<T, Operation>(&self, operation: Operation) -> Result<T>
    where
        Operation: AsyncFnOnce(&mut SqliteConnection) -> Result<T> + Send + 'static,
        T: Send + 'static,
    {
        self.writer.submit_operation(operation).await
    }

    /// Overlapping reads can keep SQLite from restarting the WAL, which then grows without limit.
    pub async fn limit_wal_size(&self) -> anyhow::Result<()> {
        let mut wal_path = self.path.clone().into_os_string();
        wal_path.push("-wal");
        if tokio::fs::metadata(wal_path).await?.len() > MAX_WAL_BYTE_COUNT {
            self.truncate_wal().await?;
        }
        Ok(())
    }

    /// Moves every committed page into the database file and empties the WAL.
    pub async fn truncate_wal(&self) -> anyhow::Result<()> {
        let options = create_writer_options(&self.path).busy_timeout(CHECKPOINT_TIMEOUT);
        let mut connection = options.connect().await?;
        let is_busy: bool = sqlx::query_scalar("PRAGMA wal_checkpoint(TRUNCATE)")
            .fetch_one(&mut connection)
            .await?;
        connection.close().await?;
        anyhow::ensure!(!is_busy, "a reader or writer blocked the WAL checkpoint");
        Ok(())
    }

    /// Commits the queued writes and closes every connection.
    pub async fn close(&self) {
        self.readers.close().await;
        self.writer.stop().await;
    }
}

/// Neither creates nor migrates the database.
pub fn create_reader_pool(path: &Path) -> SqlitePool {
    SqlitePoolOptions::new()
        .max_connections(READER_COUNT)
        .test_before_acquire(false)
        .connect_lazy_with(create_connect_options(path).read_only(true))
}

fn create_connect_options(path: &Path) -> SqliteConnectOptions {
    SqliteConnectOptions::new()
        .filename(path)
        .busy_timeout(BUSY_TIMEOUT)
        .statement_cache_capacity(STATEMENT_CACHE_CAPACITY)
        .pragma("temp_store", "MEMORY")
        .disable_statement_logging()
}

fn create_writer_options(path: &Path) -> SqliteConnectOptions {
    create_connect_options(path)
        .create_if_missing(true)
        .journal_mode(SqliteJournalMode::Wal)
        .synchronous(SqliteSynchronous::Full)
        // 16 MiB, so that a batch's pages stay in memory until its commit.
        .pragma("cache_size", "-16384")
        // Overwrites deleted content, so that an erased account leaves nothing in the file.
        .pragma("secure_delete", "ON")
}
