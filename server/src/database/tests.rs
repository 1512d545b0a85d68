use std::sync::Arc;

use futures_util::FutureExt;
use futures_util::future::join_all;
use tempfile::TempDir;

use super::*;
use crate::errors::RequestError;

struct TestDatabase {
    database: Arc<Database>,
    directory: TempDir,
}

impl TestDatabase {
    async fn create() -> Self {
        let directory = TempDir::new().unwrap();
        let database = Database::open(&directory.path().join("test.db")).await;
        let test_database = Self {
            database: Arc::new(database.unwrap()),
            directory,
        };
        test_database
            .execute_statement("CREATE TABLE items (id INTEGER PRIMARY KEY, padding BLOB)")
            .await;
        test_database
    }

    async fn execute_statement(&self, statement: &'static str) {
        let write = self
            .database
            .run_write_transaction(async move |connection| {
                Ok(sqlx::query(statement).execute(connection).await?)
            });
        write.await.unwrap();
    }

    async fn write_item(&self, id: i64) -> Result<()> {
        self.database
            .run_write_transaction(async move |connection| insert_item(connection, id).await)
            .await
    }

    /// SQLite reports this limit as `SQLITE_FULL`, as it does a full disk.
    async fn limit_file_size(&self) {
        self.execute_statement("PRAGMA max_page_count = 300").await;
    }
}

async fn insert_item(connection: &mut SqliteConnection, id: i64) -> Result<()> {
    sqlx::query("INSERT INTO items VALUES (?, zeroblob(20000))")
        .bind(id)
        .execute(connection)
        .await?;
    Ok(())
}

async fn list_item_ids(database: &Database) -> Vec<i64> {
    sqlx::query_scalar("SELECT id FROM items ORDER BY id")
        .fetch_all(&database.readers)
        .await
        .unwrap()
}

#[tokio::test]
async fn refused_operation_is_rolled_back_alone() {
    let test = TestDatabase::create().await;
    let refused_write = test.database.run_write_transaction(async |connection| {
        insert_item(connection, 2).await?;
        Err::<(), _>(RequestError::Forbidden.into())
    });

    let _ = tokio::join!(test.write_item(1), refused_write, test.write_item(3));

    assert_eq!(list_item_ids(&test.database).await, [1, 3]);
}

#[tokio::test]
async fn panicking_operation_is_rolled_back_alone() {
    let test = TestDatabase::create().await;
    let panicking_write = test
        .database
        .run_write_transaction::<(), _>(async |connection| {
            insert_item(connection, 2).await?;
            panic!("deliberate panic");
        });

    let _ = tokio::join!(test.write_item(1), panicking_write, test.write_item(3));

    assert_eq!(list_item_ids(&test.database).await, [1, 3]);
}

#[tokio::test]
async fn nested_write_is_refused() {
    let test = TestDatabase::create().await;
    let database = Arc::clone(&test.database);

    let result = test
        .database
        .run_write_transaction(async move |_| {
            database.run_write_transaction(async |_| Ok(())).await
        })
        .await;

    assert!(result.unwrap_err().to_string().contains("nested"));
}

#[tokio::test]
async fn full_database_stores_exactly_the_acknowledged_writes() {
    let test = TestDatabase::create().await;
    test.limit_file_size().await;

    let mut acknowledged_ids = Vec::new();
    for first_id in (0..100).step_by(10) {
        let ids = first_id..first_id + 10;
        let results = join_all(ids.clone().map(|id| test.write_item(id))).await;
        acknowledged_ids.extend(
            ids.zip(results)
                .filter_map(|(id, result)| result.ok().and(Some(id))),
        );
    }

    assert!((1..100).contains(&acknowledged_ids.len()));
    assert_eq!(list_item_ids(&test.database).await, acknowledged_ids);
}

#[tokio::test]
async fn writer_recovers_once_space_is_available() {
    let test = TestDatabase::create().await;
    test.limit_file_size().await;
    let results = join_all((0..100).map(|id| test.write_item(id))).await;
    assert!(results.iter().any(Result::is_err));

    test.execute_statement("PRAGMA max_page_count = 100000")
        .await;

    assert!(test.write_item(100).await.is_ok());
}

#[tokio::test]
async fn statement_after_a_rollback_does_not_autocommit() {
    let test = TestDatabase::create().await;

    let write = test.database.run_write_transaction(async |connection| {
        sqlx::query("ROLLBACK").execute(&mut *connection).await?;
        insert_item(connection, 1).await
    });
    let _ = write.await;

    assert!(list_item_ids(&test.database).await.is_empty());
}

#[tokio::test]
async fn close_commits_the_writes_of_cancelled_callers() {
    let test = TestDatabase::create().await;
    for id in 1..=3 {
        // One poll queues the write. Dropping the future then cancels its caller.
        test.write_item(id).now_or_never();
    }

    test.database.close().await;

    let reopened = Database::open(&test.directory.path().join("test.db")).await;
    assert_eq!(list_item_ids(&reopened.unwrap()).await, [1, 2, 3]);
}

#[tokio::test]
async fn readers_cannot_write() {
    let test = TestDatabase::create().await;

    let result = sqlx::query("DELETE FROM items")
        .execute(&test.database.readers)
        .await;

    assert!(result.unwrap_err().to_string().contains("readonly"));
}

#[tokio::test]
async fn truncate_wal_empties_the_file() {
    let test = TestDatabase::create().await;
    test.write_item(1).await.unwrap();

    test.database.truncate_wal().await.unwrap();

    let wal_metadata = std::fs::metadata(test.directory.path().join("test.db-wal"));
    assert_eq!(wal_metadata.unwrap().len(), 0);
}

#[tokio::test]
async fn truncate_wal_fails_while_a_reader_holds_a_snapshot() {
    let test = TestDatabase::create().await;
    let mut snapshot = test.database.readers.begin().await.unwrap();
    let query = sqlx::query("SELECT id FROM items");
    query.fetch_all(&mut *snapshot).await.unwrap();
    test.write_item(1).await.unwrap();

    let result = test.database.truncate_wal().await;

    assert!(result.unwrap_err().to_string().contains("blocked"));
}
