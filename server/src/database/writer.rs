//! The thread that owns the only writing connection.
//!
//! Operations that queue up during one commit share the next one, each inside its own savepoint.

use std::panic::AssertUnwindSafe;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};
use std::thread::{self, ThreadId};
use std::time::{Duration, Instant};

use anyhow::{Context, anyhow};
use futures_util::FutureExt;
use futures_util::future::LocalBoxFuture;
use sqlx::{Connection, Executor, SqliteConnection};
use tokio::sync::{Notify, mpsc, oneshot};

use crate::errors::Result;

const QUEUE_CAPACITY: usize = 1024;
/// A batch takes no more operations after this long, which bounds the wait of its first one.
const MAX_BATCH_DURATION: Duration = Duration::from_millis(20);

type QueuedOperation =
    Box<dyn FnOnce(&mut SqliteConnection) -> LocalBoxFuture<'_, OperationOutcome> + Send>;

struct OperationOutcome {
    is_success: bool,
    /// Called after the commit. Dropping it instead tells the caller that the batch failed.
    send_result: Box<dyn FnOnce()>,
}

pub(super) struct Writer {
    queue: mpsc::Sender<QueuedOperation>,
    stop_signal: Arc<Notify>,
    thread_id: ThreadId,
}

impl Writer {
    pub(super) async fn start(mut connection: SqliteConnection) -> anyhow::Result<Self> {
        // On a full disk SQLite rolls back by itself, and a later statement would autocommit.
        // The hook refuses every commit but the writer's own.
        let is_commit_allowed = Arc::new(AtomicBool::new(false));
        let hook_flag = Arc::clone(&is_commit_allowed);
        connection
            .lock_handle()
            .await?
            .set_commit_hook(move || hook_flag.load(Ordering::SeqCst));

        let (queue, receiver) = mpsc::channel(QUEUE_CAPACITY);
        let stop_signal = Arc::new(Notify::new());
        let worker = Worker {
            connection,
            queue: receiver,
            stop_signal: Arc::clone(&stop_signal),
            is_commit_allowed,
        };
        let runtime = tokio::runtime::Builder::new_current_thread().build()?;
        let thread = thread::Builder::new()
            .name("database-writer".to_owned())
            .spawn(move || runtime.block_on(worker.process_queue()))?;
        Ok(Self {
            queue,
            stop_signal,
            thread_id: thread.thread().id(),
        })
    }

    pub(super) async fn submit_operation<T, Operation>(&self, operation: Operation) -> Result<T>
    where
        Operation: AsyncFnOnce(&mut SqliteConnection) -> Result<T> + Send + 'static,
        T: Send + 'static,
    {
        if thread::current().id() == self.thread_id {
            return Err(anyhow!("a nested write transaction would deadlock the writer").into());
        }
        let (result_sender, result_receiver) = oneshot::channel();
        let queued_operation: QueuedOperation = Box::new(move |connection| {
            Box::pin(async move {
                let result = AssertUnwindSafe(operation(connection))
                    .catch_unwind()
                    .await
                    .unwrap_or_else(|_| Err(anyhow!("the write operation panicked").into()));
                OperationOutcome {
                    is_success: result.is_ok(),
                    send_result: Box::new(move || drop(result_sender.send(result))),
                }
            })
        });
        self.queue
            .send(queued_operation)
            .await
            .map_err(|_| anyhow!("the database is closed"))?;
        result_receiver
            .await
            .context("the write transaction was not committed")?
    }

    pub(super) async fn stop(&self) {
        self.stop_signal.notify_one();
        self.queue.closed().await;
    }
}

struct Worker {
    connection: SqliteConnection,
    queue: mpsc::Receiver<QueuedOperation>,
    stop_signal: Arc<Notify>,
    is_commit_allowed: Arc<AtomicBool>,
}

impl Worker {
    async fn process_queue(mut self) {
        while let Some(first_operation) = self.receive_operation().await {
            match self.commit_batch(first_operation).await {
                Ok(outcomes) => outcomes
                    .into_iter()
                    .for_each(|outcome| (outcome.send_result)()),
                Err(error) => {
                    tracing::error!(%error, "write batch failed");
                    // This fails, harmlessly, when SQLite has already rolled back.
                    let _ = self.connection.execute("ROLLBACK").await;
                }
            }
        }
        if let Err(error) = self.connection.close().await {
            tracing::error!(%error, "cannot close the writer connection");
        }
    }

    /// Returns `None` once the queue is empty and the writer is stopped or dropped.
    async fn receive_operation(&mut self) -> Option<QueuedOperation> {
        tokio::select! {
            biased;
            operation = self.queue.recv() => operation,
            () = self.stop_signal.notified() => None,
        }
    }

    /// Uses raw savepoints because SQLx's nested transactions report success after SQLite's own
    /// rollback. A failed savepoint statement fails the whole batch.
    async fn commit_batch(
        &mut self,
        first_operation: QueuedOperation,
    ) -> sqlx::Result<Vec<OperationOutcome>> {
        self.connection
            .execute("BEGIN IMMEDIATE; SAVEPOINT operation")
            .await?;
        let deadline = Instant::now() + MAX_BATCH_DURATION;
        let mut outcomes = vec![self.run_operation(first_operation).await?];
        while Instant::now() < deadline
            && let Ok(operation) = self.queue.try_recv()
        {
            outcomes.push(self.run_operation(operation).await?);
        }

        self.is_commit_allowed.store(true, Ordering::SeqCst);
        let commit_result = self.connection.execute("COMMIT").await;
        self.is_commit_allowed.store(false, Ordering::SeqCst);
        commit_result.map(|_| outcomes)
    }

    async fn run_operation(
        &mut self,
        operation: QueuedOperation,
    ) -> sqlx::Result<OperationOutcome> {
        let outcome = operation(&mut self.connection).await;
        if !outcome.is_success {
            self.connection.execute("ROLLBACK TO operation").await?;
        }
        // One call for both, since each call crosses to SQLx's thread and back.
        self.connection
            .execute("RELEASE operation; SAVEPOINT operation")
            .await?;
        Ok(outcome)
    }
}
