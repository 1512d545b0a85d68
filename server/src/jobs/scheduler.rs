use std::sync::Arc;

use tokio::sync::{Mutex, MutexGuard};
use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use super::Job;
use crate::state::AppState;

/// Runs each job at start-up and then on its schedule. A job never overlaps itself.
pub struct Scheduler {
    cron: JobScheduler,
    runners: Vec<Arc<JobRunner>>,
}

struct JobRunner {
    job: &'static Job,
    state: Arc<AppState>,
    run_lock: Mutex<()>,
}

impl Scheduler {
    pub async fn start(state: Arc<AppState>, jobs: &'static [Job]) -> anyhow::Result<Self> {
        let cron = JobScheduler::new().await?;
        let mut runners = Vec::new();
        for job in jobs {
            let runner = Arc::new(JobRunner {
                job,
                state: Arc::clone(&state),
                run_lock: Mutex::default(),
            });
            runners.push(Arc::clone(&runner));
            tokio::spawn(Arc::clone(&runner).run_unless_locked());
            let cron_job = CronJob::new_async(job.schedule, move |_, _| {
                Box::pin(Arc::clone(&runner).run_unless_locked())
            })?;
            cron.add(cron_job).await?;
        }
        cron.start().await?;
        Ok(Self { cron, runners })
    }

    /// Waits for the running jobs. None starts until the guards are dropped.
    pub async fn pause_jobs(&self) -> Vec<MutexGuard<'_, ()>> {
        let mut guards = Vec::new();
        for runner in &self.runners {
            guards.push(runner.run_lock.lock().await);
        }
        guards
    }

    /// Stops the schedule and waits for the running jobs.
    pub async fn stop(&self) -> anyhow::Result<()> {
        self.cron.clone().shutdown().await?;
        self.pause_jobs().await;
        Ok(())
    }
}

impl JobRunner {
    async fn run_unless_locked(self: Arc<Self>) {
        let Ok(_guard) = self.run_lock.try_lock() else {
            return;
        };
        if let Err(error) = (self.job.run)(&self.state).await {
            tracing::error!(job = self.job.name, %error, "job failed");
        }
    }
}
