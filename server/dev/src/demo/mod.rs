//! Demo data. It replays several months through the services, on a clock that starts in the past.

mod accounts;
mod groups;
mod history;
mod replay;

use zur::state::AppState;
use zur_test_support::{AdjustableClock, FakeProvider};

pub use self::accounts::TEST_LOGINS;
use self::replay::Replay;

/// Every date is relative to the time of `clock`, which is set back to it at the end.
pub async fn create_demo_data(
    state: &AppState,
    clock: &AdjustableClock,
    provider: &FakeProvider,
) -> anyhow::Result<()> {
    let now = state.now();
    let plans = groups::build_group_plans(now);
    let steps = history::build_history(&plans, now);

    clock.set_time(steps[0].0);
    let mut replay = Replay::new(state, provider, accounts::create_accounts(state).await?);
    for (time, step) in steps {
        clock.set_time(time);
        replay.run_step(step).await?;
    }
    clock.set_time(now);
    Ok(())
}
