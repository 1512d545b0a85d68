//! Timed work. Each job is an idempotent function of the clock and of deadlines in the database.

mod scheduler;

use futures_util::future::BoxFuture;

pub use self::scheduler::Scheduler;
use crate::accounts::deletion;
use crate::auth;
use crate::errors::Result;
use crate::notifications::{push, reminders};
use crate::payments::reconciliation;
use crate::rounds::{announcements, draws};
use crate::state::AppState;

pub struct Job {
    pub name: &'static str,
    /// A cron expression with seconds.
    pub schedule: &'static str,
    pub run: fn(&AppState) -> BoxFuture<'_, Result<()>>,
}

const EVERY_SECOND: &str = "* * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "0 0 * * * *";

/// In an order in which no job leaves work for an earlier one.
pub const JOBS: &[Job] = &[
    Job {
        name: "close_expired_sockets",
        schedule: EVERY_SECOND,
        run: |state| {
            state.hub.close_expired_sockets(state.now());
            Box::pin(async { Ok(()) })
        },
    },
    Job {
        name: "reconcile_payments",
        schedule: EVERY_SECOND,
        run: |state| Box::pin(reconciliation::reconcile_payments(state)),
    },
    Job {
        name: "draw_scheduled_rounds",
        schedule: EVERY_SECOND,
        run: |state| Box::pin(draws::draw_scheduled_rounds(state)),
    },
    Job {
        name: "announce_drawn_rounds",
        schedule: EVERY_SECOND,
        run: |state| Box::pin(announcements::announce_drawn_rounds(state)),
    },
    Job {
        name: "send_reminders",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(reminders::send_reminders(state)),
    },
    Job {
        name: "deliver_pushes",
        schedule: EVERY_SECOND,
        run: |state| Box::pin(push::deliver_pushes(state)),
    },
    Job {
        name: "erase_requested_accounts",
        schedule: EVERY_HOUR,
        run: |state| Box::pin(deletion::erase_requested_accounts(state)),
    },
    Job {
        name: "delete_lapsed_credentials",
        schedule: EVERY_HOUR,
        run: |state| Box::pin(auth::sessions::delete_lapsed_credentials(state)),
    },
    Job {
        name: "limit_wal_size",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(async { Ok(state.database.limit_wal_size().await?) }),
    },
];

pub async fn run_all_jobs(state: &AppState) -> Result<()> {
    for job in JOBS {
        (job.run)(state).await?;
    }
    Ok(())
}
