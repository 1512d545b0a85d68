use std::collections::HashSet;

use chrono::TimeDelta;
use serde_json::{Value, json};
use zur::domain::draw::{hash_seed, select_winner};
use zur::rounds::draws::draw_scheduled_rounds;

use super::{TwoShareGroup, get_round, list_rounds, replace_seeds, run_jobs_at_draw_time};
use crate::helpers::{Member, TestApp, get_string, parse_time};

#[tokio::test]
async fn round_is_not_drawn_before_its_draw_time() {
    let setup = TwoShareGroup::create().await;
    let draw_at = parse_time(&get_string(&setup.rounds[0], "drawAt"));
    let clock = &setup.app.clock;
    clock.set_time(draw_at - TimeDelta::milliseconds(1));

    setup.app.run_jobs().await;

    let round = get_round(&setup.member, &setup.rounds[0]).await;
    assert_eq!(round["status"], "scheduled");
}

#[tokio::test]
async fn revealed_seed_hashes_to_the_seed_hash_published_at_start() {
    let setup = TwoShareGroup::create().await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;

    let round = get_round(&setup.member, &setup.rounds[0]).await;
    let seed_hash = hash_seed(&get_string(&round, "seed"));
    assert_eq!(seed_hash, setup.rounds[0]["seedHash"]);
}

#[tokio::test]
async fn every_winner_recomputes_from_the_seed_and_the_eligible_shares() {
    let app = TestApp::spawn().await;
    let (member, _, rounds) = create_daily_group(&app, 7).await;

    run_jobs_at_draw_time(&app, &rounds[6]).await;

    for round in &rounds {
        let round = get_round(&member, round).await;
        let round_id = get_string(&round, "id").parse().unwrap();
        let eligible_shares = round["eligibleShares"].as_array().unwrap();
        let winner = select_winner(&get_string(&round, "seed"), round_id, eligible_shares);
        assert_eq!(winner.unwrap()["id"], round["winnerShareId"]);
    }
}

#[tokio::test]
async fn winner_is_notified_in_the_transaction_of_the_draw() {
    let setup = TwoShareGroup::create().await;
    replace_seeds(&setup.app, &setup.rounds, &[2]).await;
    let draw_at = parse_time(&get_string(&setup.rounds[0], "drawAt"));
    setup.app.clock.set_time(draw_at);

    draw_scheduled_rounds(&setup.app.state).await.unwrap();

    let bodies = list_notification_bodies(&setup.member, "drawWon").await;
    assert_eq!(bodies.len(), 1);
    assert_eq!(bodies[0]["amount"], 100_000);
}

#[tokio::test]
async fn only_the_other_members_get_the_announcement_and_only_once() {
    let setup = TwoShareGroup::create().await;
    replace_seeds(&setup.app, &setup.rounds, &[2]).await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;
    setup.app.run_jobs().await;

    let bodies = list_notification_bodies(&setup.organizer, "roundDrawn").await;
    assert_eq!(bodies.len(), 1);
    assert_eq!(bodies[0]["winnerShareIndex"], 2);
    let winner_bodies = list_notification_bodies(&setup.member, "roundDrawn").await;
    assert!(winner_bodies.is_empty());
}

#[tokio::test]
async fn announcement_survives_a_restart_after_the_draw() {
    let mut setup = TwoShareGroup::create().await;
    replace_seeds(&setup.app, &setup.rounds, &[2]).await;
    let draw_at = parse_time(&get_string(&setup.rounds[0], "drawAt"));
    setup.app.clock.set_time(draw_at);
    draw_scheduled_rounds(&setup.app.state).await.unwrap();

    setup.app.restart().await;
    setup.app.run_jobs().await;

    let bodies = list_notification_bodies(&setup.organizer, "roundDrawn").await;
    assert_eq!(bodies.len(), 1);
}

#[tokio::test]
async fn only_the_final_round_completes_the_group() {
    let setup = TwoShareGroup::create().await;
    let path = format!("/groups/{}", get_string(&setup.group, "id"));

    for (round, expected_status) in setup.rounds.iter().zip(["active", "completed"]) {
        run_jobs_at_draw_time(&setup.app, round).await;

        let group = setup.member.get(&path).await.expect_success();
        assert_eq!(group["status"], expected_status);
    }
}

#[tokio::test]
async fn members_are_notified_of_completion() {
    let setup = TwoShareGroup::create().await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[1]).await;

    for member in [&setup.organizer, &setup.member] {
        let bodies = list_notification_bodies(member, "groupUpdated").await;
        assert_eq!(bodies[0]["event"], "completed");
    }
}

#[tokio::test]
async fn every_share_of_a_100_share_group_wins_once() {
    let app = TestApp::spawn().await;
    let (member, group, rounds) = create_daily_group(&app, 100).await;

    for round in &rounds {
        run_jobs_at_draw_time(&app, round).await;
        member.get_access_token().await;
    }

    assert_eq!(count_distinct_winners(&member, &group).await, 100);
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn every_share_wins_once_after_downtime_of_ten_rounds() {
    let mut app = TestApp::spawn().await;
    let (member, group, rounds) = create_daily_group(&app, 100).await;
    run_jobs_at_draw_time(&app, &rounds[39]).await;

    app.clock.advance_time(TimeDelta::days(10));
    app.restart().await;
    app.run_jobs().await;
    assert_eq!(count_distinct_winners(&member, &group).await, 50);

    run_jobs_at_draw_time(&app, &rounds[99]).await;
    assert_eq!(count_distinct_winners(&member, &group).await, 100);
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn every_share_wins_once_when_two_draw_jobs_overlap() {
    let app = TestApp::spawn().await;
    let (member, group, _) = create_daily_group(&app, 100).await;
    app.clock.advance_time(TimeDelta::days(100));

    let jobs = [(); 2].map(|()| draw_scheduled_rounds(&app.state));
    futures_util::future::try_join_all(jobs).await.unwrap();

    let member = app.sign_in(&member.phone).await;
    assert_eq!(count_distinct_winners(&member, &group).await, 100);
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn failing_round_blocks_no_other_group() {
    let setup = TwoShareGroup::create().await;
    let (member, other_group, other_rounds) = create_daily_group(&setup.app, 2).await;
    setup
        .app
        .execute_sql(FAIL_FIRST_WEEKLY_ROUND)
        .await
        .unwrap();

    run_jobs_at_draw_time(&setup.app, &other_rounds[1]).await;

    assert_eq!(count_distinct_winners(&setup.member, &setup.group).await, 0);
    assert_eq!(count_distinct_winners(&member, &other_group).await, 2);
    setup.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn later_rounds_wait_until_the_failing_round_is_drawn() {
    let setup = TwoShareGroup::create().await;
    setup
        .app
        .execute_sql(FAIL_FIRST_WEEKLY_ROUND)
        .await
        .unwrap();
    run_jobs_at_draw_time(&setup.app, &setup.rounds[1]).await;
    assert_eq!(count_distinct_winners(&setup.member, &setup.group).await, 0);

    setup
        .app
        .execute_sql("DROP TRIGGER fail_payout")
        .await
        .unwrap();
    setup.app.run_jobs().await;

    assert_eq!(count_distinct_winners(&setup.member, &setup.group).await, 2);
    setup.app.assert_ledger_is_clean().await;
}

/// Fails the draw after its winner is recorded, so the transaction has something to roll back.
const FAIL_FIRST_WEEKLY_ROUND: &str = "
    CREATE TRIGGER fail_payout BEFORE INSERT ON payouts
    WHEN (SELECT cycle = 'weekly' AND number = 1
          FROM rounds JOIN groups ON groups.id = rounds.group_id WHERE rounds.id = NEW.round_id)
    BEGIN SELECT RAISE(ABORT, 'injected failure'); END";

/// Returns the organizer, the group and its rounds. Each member holds up to 20 shares.
async fn create_daily_group(app: &TestApp, share_count: u32) -> (Member, Value, Vec<Value>) {
    let member_count = share_count.div_ceil(20);
    let mut members = Vec::new();
    for number in 1..=member_count {
        members.push(app.create_member(&format!("Member {number}")).await);
    }
    let holdings: Vec<(&Member, u32)> = members
        .iter()
        .map(|member| (member, share_count / member_count))
        .collect();
    let group = app
        .create_started_group(&holdings, json!({ "cycle": "daily" }))
        .await;
    let rounds = list_rounds(&members[0], &group).await;
    (members.swap_remove(0), group, rounds)
}

async fn count_distinct_winners(member: &Member, group: &Value) -> usize {
    let rounds = list_rounds(member, group).await;
    let winner_ids = rounds.iter().map(|round| round["winnerShareId"].as_str());
    winner_ids.flatten().collect::<HashSet<_>>().len()
}

/// Newest first.
async fn list_notification_bodies(member: &Member, kind: &str) -> Vec<Value> {
    let notifications = member.get("/notifications").await.expect_items();
    let bodies = notifications.iter().map(|item| item["body"].clone());
    bodies.filter(|body| body["kind"] == kind).collect()
}
