//! The development server: Zur's API with stand-ins for its gateways, controls and demo data.

mod controls;
mod demo;
mod listeners;
mod saved_state;
mod server;
mod stand_ins;

use std::net::{IpAddr, Ipv4Addr};
use std::path::PathBuf;
use std::sync::Arc;

use chrono::TimeDelta;
use clap::Parser;
use tracing_subscriber::EnvFilter;
use zur::domain::Timestamp;
use zur::gateways::clock::{Clock, SystemClock};
use zur::gateways::random::SystemRandomSource;
use zur::jobs::{JOBS, Scheduler};
use zur::shutdown::serve_until_signal;
use zur_test_support::{AdjustableClock, SeededRandomSource};

use crate::listeners::Listeners;
use crate::saved_state::SavedState;
use crate::server::DevServer;

#[derive(Parser)]
#[command(about)]
struct Arguments {
    /// 0 picks a free port
    #[arg(long)]
    port: u16,
    /// Holds the database, keys, clock and the fake provider's payments
    #[arg(long)]
    data_directory: PathBuf,
    /// Create no demo data
    #[arg(long)]
    empty: bool,
    /// Also serve the API and the checkout page on this address
    #[arg(long, default_value_t = Ipv4Addr::LOCALHOST.into())]
    host: IpAddr,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let log_filter = EnvFilter::builder()
        .with_default_directive(tracing::Level::WARN.into())
        .from_env()?;
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_writer(std::io::stderr)
        .init();

    let listeners = Listeners::bind(arguments.host, arguments.port)?;
    let mut saved_state = SavedState::open(&arguments.data_directory)?;
    if !saved_state.is_initialized {
        if !arguments.empty {
            create_demo_data(&saved_state, &listeners, SystemClock.now()).await?;
        }
        saved_state.has_demo_data = !arguments.empty;
        saved_state.is_initialized = true;
        saved_state.save()?;
    }

    let clock_offset = TimeDelta::milliseconds(saved_state.clock_offset_milliseconds);
    let clock = AdjustableClock::new_running(clock_offset);
    let random_source = Arc::new(SystemRandomSource);
    let dev_server = DevServer::open(&saved_state, &listeners, clock, random_source).await?;
    let state = dev_server.state.clone().into_inner();
    let scheduler = Arc::new(Scheduler::start(state.clone(), JOBS).await?);
    let http_server = dev_server.start(&listeners, scheduler.clone())?;

    println!(
        "Zur API: {}",
        listeners.public_url.origin().ascii_serialization()
    );
    if saved_state.has_demo_data {
        println!("Test logins:");
        for login in demo::TEST_LOGINS {
            println!(
                "  {}  {}: {}",
                login.phone, login.display_name, login.description
            );
        }
    }
    println!("Any Ethiopian mobile number can sign in. Its code is printed here.");
    serve_until_signal(http_server, &scheduler, &state).await
}

/// Uses a temporary port, so that no client sees a part of the data or the clock in the past.
async fn create_demo_data(
    saved_state: &SavedState,
    listeners: &Listeners,
    now: Timestamp,
) -> anyhow::Result<()> {
    let mut temporary_listeners = Listeners::bind(Ipv4Addr::LOCALHOST.into(), 0)?;
    temporary_listeners.public_url = listeners.public_url.clone();
    let clock = AdjustableClock::new_stopped(now);
    let random_source = Arc::new(SeededRandomSource::new(1));
    let dev_server =
        DevServer::open(saved_state, &temporary_listeners, clock, random_source).await?;
    let idle_scheduler = Scheduler::start(dev_server.state.clone().into_inner(), &[]).await?;
    let idle_scheduler = Arc::new(idle_scheduler);
    let http_server = dev_server.start(&temporary_listeners, idle_scheduler.clone())?;
    let server_handle = http_server.handle();
    tokio::spawn(http_server);

    demo::create_demo_data(&dev_server.state, &dev_server.clock, &dev_server.provider).await?;

    server_handle.stop(false).await;
    idle_scheduler.stop().await?;
    dev_server.state.database.close().await;
    Ok(())
}

#[cfg(test)]
mod tests {
    use chrono::{DateTime, Utc};
    use zur::audit::audit_ledger;
    use zur::database::Database;

    use super::*;

    #[tokio::test]
    async fn demo_data_has_a_clean_ledger_around_midnight_and_at_a_month_end() {
        for now in ["2027-03-01T00:02:00+03:00", "2027-07-31T23:57:00+03:00"] {
            let now = now.parse::<DateTime<Utc>>().unwrap().into();
            let data_directory = tempfile::tempdir().unwrap();
            let saved_state = SavedState::open(data_directory.path()).unwrap();
            let listeners = Listeners::bind(Ipv4Addr::LOCALHOST.into(), 0).unwrap();

            create_demo_data(&saved_state, &listeners, now)
                .await
                .unwrap();

            let database = Database::open(&data_directory.path().join("zur.db"))
                .await
                .unwrap();
            assert_eq!(audit_ledger(&database.readers).await.unwrap(), []);
        }
    }
}
