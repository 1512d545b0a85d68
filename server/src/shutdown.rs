use std::time::Duration;

use actix_web::dev::Server;
use tokio::signal::unix::{SignalKind, signal};

use crate::jobs::Scheduler;
use crate::state::AppState;

/// Jobs are idempotent, so one that is cut off continues after the next start.
const JOB_SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

/// Serves until SIGINT or SIGTERM. Then finishes the open requests, the running jobs and the
/// queued writes, in that order.
pub async fn serve_until_signal(
    mut server: Server,
    scheduler: &Scheduler,
    state: &AppState,
) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = &mut server => return Ok(result?),
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }

    tracing::info!("shutting down");
    let stop_completion = server.handle().stop(true);
    state.hub.close_all_sockets();
    tokio::join!(stop_completion, server).1?;
    match tokio::time::timeout(JOB_SHUTDOWN_TIMEOUT, scheduler.stop()).await {
        Ok(result) => result?,
        Err(_) => tracing::warn!("a job is still running at shutdown"),
    }
    state.database.close().await;
    Ok(())
}
