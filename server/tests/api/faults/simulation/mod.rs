//! Drives the real server through whole group lifetimes, and compares it with a model.
//!
//! Members form communities that share no group. Communities act concurrently, each from its own
//! seeded generator. Between steps the clock jumps, the jobs run, and the server may restart.

mod community;
mod groups;
mod model;
mod payments;
mod payouts;

use std::collections::BTreeMap;
use std::time::Instant;

use chrono::TimeDelta;
use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use self::community::Community;
use super::read_run_parameter;
use crate::helpers::TestApp;

const OPERATIONS_PER_COMMUNITY_STEP: u64 = 25;
/// Enough steps for daily and weekly groups to finish.
const MIN_STEP_COUNT: u64 = 50;
const MAX_COMMUNITY_COUNT: u64 = 40;
const RESTART_PROBABILITY: f64 = 0.05;

#[tokio::test]
async fn server_agrees_with_the_model() {
    let operation_count = read_run_parameter("ZUR_SIMULATION_OPERATION_COUNT", 2_500);
    let mut random = StdRng::seed_from_u64(read_run_parameter("ZUR_FAULT_SEED", 1));
    let community_step_count = operation_count.div_ceil(OPERATIONS_PER_COMMUNITY_STEP);
    let community_count = (community_step_count / MIN_STEP_COUNT).clamp(1, MAX_COMMUNITY_COUNT);
    let step_count = community_step_count.div_ceil(community_count);

    let started_at = Instant::now();
    let mut app = TestApp::spawn().await;
    let reviewer = app.create_reviewer("Reviewer").await;
    let mut communities = Vec::new();
    for _ in 0..community_count {
        communities.push(Community::create(&app, &reviewer, StdRng::from_rng(&mut random)).await);
    }

    let mut event_counts = BTreeMap::from([("restarts", 0)]);
    for _ in 0..step_count {
        join_all(communities.iter_mut().map(async |community| {
            for _ in 0..OPERATIONS_PER_COMMUNITY_STEP {
                community.run_operation(&app).await;
            }
        }))
        .await;
        if random.random_bool(RESTART_PROBABILITY) {
            app.restart().await;
            *event_counts.entry("restarts").or_default() += 1;
        }
        // Longer than a payment's lifetime, so that each step ends the payments of the last one.
        let step_duration = TimeDelta::minutes(random.random_range(31..36 * 60));
        app.advance_time_and_run_jobs(step_duration).await;
        join_all(
            communities
                .iter_mut()
                .map(|community| community.follow_jobs(&app)),
        )
        .await;
    }

    join_all(communities.iter().map(Community::check_all_members)).await;
    app.assert_ledger_is_clean().await;

    for (event_name, count) in communities
        .iter()
        .flat_map(|community| &community.event_counts)
    {
        *event_counts.entry(event_name).or_default() += count;
    }
    assert!(event_counts.contains_key("completed groups"));
    let operation_count = step_count * community_count * OPERATIONS_PER_COMMUNITY_STEP;
    let seconds = started_at.elapsed().as_secs_f64();
    println!(
        "{operation_count} operations by {community_count} communities in {seconds:.0} s \
         ({:.0} a second), until {}: {event_counts:#?}",
        operation_count as f64 / seconds,
        app.state.now(),
    );
}
