use std::sync::atomic::{AtomicU32, Ordering};

use tokio::sync::Semaphore;
use zur::jobs::{JOBS, Job, Scheduler};

use crate::helpers::TestApp;

const EVERY_SECOND: &str = "* * * * * *";
const EVERY_LEAP_DAY: &str = "0 0 0 29 2 *";

#[tokio::test]
async fn every_job_has_a_valid_schedule() {
    let app = TestApp::spawn().await;

    let result = Scheduler::start(app.state.clone().into_inner(), JOBS).await;

    assert_eq!(result.err().map(|error| error.to_string()), None);
}

#[tokio::test]
async fn job_runs_at_start_up() {
    static RUNS: Semaphore = Semaphore::const_new(0);
    static TEST_JOBS: [Job; 1] = [Job {
        name: "count_runs",
        schedule: EVERY_LEAP_DAY,
        run: |_| {
            RUNS.add_permits(1);
            Box::pin(async { Ok(()) })
        },
    }];
    let app = TestApp::spawn().await;

    let scheduler = app.start_scheduler(&TEST_JOBS).await;
    scheduler.stop().await.unwrap();

    assert_eq!(RUNS.available_permits(), 1);
}

#[tokio::test]
async fn stuck_job_neither_overlaps_itself_nor_stops_a_failing_one_from_repeating() {
    static STUCK_RUN_COUNT: AtomicU32 = AtomicU32::new(0);
    static FAILED_RUNS: Semaphore = Semaphore::const_new(0);
    static TEST_JOBS: [Job; 2] = [
        Job {
            name: "wait_forever",
            schedule: EVERY_SECOND,
            run: |_| {
                STUCK_RUN_COUNT.fetch_add(1, Ordering::SeqCst);
                Box::pin(std::future::pending())
            },
        },
        Job {
            name: "return_error",
            schedule: EVERY_SECOND,
            run: |_| {
                FAILED_RUNS.add_permits(1);
                Box::pin(async { Err(anyhow::anyhow!("expected failure").into()) })
            },
        },
    ];
    let app = TestApp::spawn().await;

    let _scheduler = app.start_scheduler(&TEST_JOBS).await;
    FAILED_RUNS.acquire_many(3).await.unwrap().forget();

    assert_eq!(STUCK_RUN_COUNT.load(Ordering::SeqCst), 1);
}
