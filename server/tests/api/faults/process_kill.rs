//! Sends SIGKILL to the production binary while it confirms payments and draws rounds.

use std::cell::RefCell;
use std::time::Duration;

use chrono::TimeDelta;
use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use reqwest::Method;
use serde_json::json;
use tokio::sync::Semaphore;
use uuid::Uuid;
use zur::gateways::clock::{Clock, SystemClock};

use super::read_run_parameter;
use crate::helpers::{ApiResponse, Member, TestApp, get_string};
use crate::operations::production_server::{ProductionServer, build_daily_terms};

const MEMBER_COUNT: usize = 4;
const GROUP_COUNT: usize = 32;
const SHARES_PER_MEMBER: u32 = 4;
/// Longer than a group runs, so that all of its rounds await their draw.
const BACKLOG_DAY_COUNT: i64 = 30;
const PAYMENT_AMOUNT: i64 = 70_000;

/// A payment that the provider has captured.
struct Capture<'run> {
    member: &'run Member,
    payment_id: String,
    provider_ref: String,
    /// The server answered the webhook with 200.
    is_acknowledged: bool,
}

/// Starts groups in the past, and returns their members with the clock at the system's time.
async fn create_backlog(app: &TestApp) -> Vec<Member> {
    app.clock
        .set_time(SystemClock.now() - TimeDelta::days(BACKLOG_DAY_COUNT + 2));
    let members = join_all((0..MEMBER_COUNT).map(|_| app.create_member("Member"))).await;
    let holdings: Vec<_> = members
        .iter()
        .map(|member| (member, SHARES_PER_MEMBER))
        .collect();
    for _ in 0..GROUP_COUNT {
        app.create_started_group(&holdings, build_daily_terms(-BACKLOG_DAY_COUNT))
            .await;
    }
    app.clock.set_time(SystemClock.now());
    members
}

/// Pays until the server is gone or the member owes too little. Each acknowledgement adds a permit.
async fn pay_until_killed<'run>(
    app: &TestApp,
    server: &ProductionServer,
    (member, access_token): (&'run Member, String),
    captures: &RefCell<Vec<Capture<'run>>>,
    acknowledgements: &Semaphore,
) {
    loop {
        let request = server
            .anonymous
            .build_request(Method::POST, "/payments")
            .await;
        let request = request
            .bearer_auth(&access_token)
            .header("Idempotency-Key", Uuid::now_v7().to_string())
            .json(&json!({ "amount": PAYMENT_AMOUNT }));
        let Ok(response) = ApiResponse::try_fetch(request).await else {
            return;
        };
        let payment = response.expect_success();
        let provider_ref = get_string(&payment, "providerRef");
        let webhook_status = app.provider.confirm_payment(&provider_ref).await.ok();
        assert!(webhook_status.is_none_or(|status| status == 200));
        acknowledgements.add_permits(webhook_status.is_some().into());
        captures.borrow_mut().push(Capture {
            member,
            payment_id: get_string(&payment, "id"),
            provider_ref,
            is_acknowledged: webhook_status.is_some(),
        });
    }
}

async fn run_until_killed<'run>(
    app: &TestApp,
    members: &'run [Member],
    random: &mut StdRng,
) -> Vec<Capture<'run>> {
    let access_tokens = join_all(members.iter().map(|member| member.get_access_token())).await;
    let server = ProductionServer::start(app).await;
    let captures = RefCell::default();
    let acknowledgements = Semaphore::new(0);
    let payers = members.iter().zip(access_tokens);
    let payers =
        payers.map(|payer| pay_until_killed(app, &server, payer, &captures, &acknowledgements));
    let kill_server = async {
        let permits = acknowledgements.acquire_many(random.random_range(1..=12));
        permits.await.unwrap().forget();
        tokio::time::sleep(Duration::from_millis(random.random_range(0..20))).await;
        server.send_signal("KILL").await;
    };
    tokio::join!(join_all(payers), kill_server);
    assert_eq!(server.wait_for_exit().await.0.code(), None);
    captures.into_inner()
}

async fn assert_captures_count_once(app: &TestApp, members: &[Member], captures: &[Capture<'_>]) {
    let mut expected_paid_amount = 0;
    for capture in captures {
        let path = format!("/payments/{}", capture.payment_id);
        let payment = capture.member.get(&path).await.expect_success();
        if capture.is_acknowledged {
            assert_eq!(payment["status"], "confirmed", "{}", capture.provider_ref);
        }
        let retry_status = app.provider.send_webhook(&capture.provider_ref).await;
        assert_eq!(retry_status.unwrap(), 200);
        let payment = capture.member.get(&path).await.expect_success();
        expected_paid_amount += PAYMENT_AMOUNT - payment["refundAmount"].as_i64().unwrap();
    }

    let mut paid_amount = 0;
    for member in members {
        let dashboard = member.get("/dashboard").await.expect_success();
        paid_amount += dashboard["totalPaid"].as_i64().unwrap();
    }
    assert_eq!(paid_amount, expected_paid_amount);
}

#[tokio::test]
async fn acknowledged_confirmations_survive_kills_and_apply_once() {
    let kill_count = read_run_parameter("ZUR_KILL_COUNT", 2);
    let mut random = StdRng::seed_from_u64(read_run_parameter("ZUR_FAULT_SEED", 1));
    let mut app = TestApp::spawn().await;
    let (mut acknowledged_count, mut interrupted_count, mut interrupted_draw_job_count) = (0, 0, 0);

    for _ in 0..kill_count {
        let members = create_backlog(&app).await;
        let captures = run_until_killed(&app, &members, &mut random).await;
        app.restart().await;

        assert_captures_count_once(&app, &members, &captures).await;
        acknowledged_count += captures
            .iter()
            .filter(|capture| capture.is_acknowledged)
            .count();
        interrupted_count += captures
            .iter()
            .filter(|capture| !capture.is_acknowledged)
            .count();
        let health = app.anonymous.get("/health").await.expect_success();
        interrupted_draw_job_count += u32::from(health["drawDelaySeconds"] != 0);
        zur::rounds::draws::draw_scheduled_rounds(&app.state)
            .await
            .unwrap();
    }

    app.assert_ledger_is_clean().await;
    println!(
        "{kill_count} kills, {interrupted_draw_job_count} of them during draws; \
         {acknowledged_count} acknowledged and {interrupted_count} interrupted confirmations"
    );
}
