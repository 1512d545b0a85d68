//! Each test holds calls to one gateway open, and completes other work before any of them ends.

use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use futures_util::future::{join_all, select_all};
use serde_json::json;
use tokio::net::{TcpListener, TcpStream};
use zur::gateways::http_payment::{HttpPaymentGateway, PaymentProviderSettings};
use zur::jobs::JOBS;
use zur_test_support::{FakeProvider, ProviderBehavior, bind_listener};

use crate::helpers::{Member, TestApp, get_string};
use crate::operations::push_relay::create_push_sender;
use crate::operations::smtp::create_sms_sender;

/// More than the server has workers, reader connections or hashing permits.
const HUNG_CALL_COUNT: usize = 20;
const LONG_TIMEOUT: Duration = Duration::from_secs(600);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

async fn accept_connections(listener: &TcpListener, connection_count: usize) -> Vec<TcpStream> {
    let connections = join_all((0..connection_count).map(|_| listener.accept())).await;
    connections
        .into_iter()
        .map(|connection| connection.unwrap().0)
        .collect()
}

/// Needs a running scheduler.
async fn wait_for_first_draw(app: &TestApp) {
    app.clock.advance_time(TimeDelta::hours(10));
    while app.anonymous.get("/health").await.expect_success()["drawDelaySeconds"] != 0 {
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

async fn assert_paid_amount(member: &Member) {
    let dashboard = member.get("/dashboard").await.expect_success();
    assert_eq!(dashboard["totalPaid"], 50_000);
}

#[tokio::test]
async fn hung_provider_blocks_neither_webhooks_nor_draws() {
    let provider = FakeProvider::start().unwrap();
    let settings = PaymentProviderSettings {
        timeout: LONG_TIMEOUT,
        ..provider.get_gateway_settings()
    };
    let gateway = Arc::new(HttpPaymentGateway::new(settings).unwrap());
    let mut app = TestApp::spawn_with_gateways(|gateways| gateways.payment_gateway = gateway).await;
    app.provider = provider;
    app.restart().await;
    let member = app.create_member_with_dues(1).await;
    let create_payment = || Box::pin(member.create_payment(json!({ "amount": 50_000 })));
    let provider_ref = get_string(&create_payment().await, "providerRef");
    app.provider.set_behavior(ProviderBehavior::Hang);
    let _scheduler = app.start_scheduler(JOBS).await;

    let complete_other_work = async {
        while app.provider.get_initiate_count() <= HUNG_CALL_COUNT {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
        wait_for_first_draw(&app).await;
        assert_eq!(
            app.provider.confirm_payment(&provider_ref).await.unwrap(),
            200
        );
        assert_paid_amount(&member).await;
    };
    tokio::select! {
        _ = select_all((0..HUNG_CALL_COUNT).map(|_| create_payment())) => panic!("a hung call ended"),
        () = complete_other_work => {}
    }
}

#[tokio::test]
async fn hung_smtp_server_blocks_no_payment() {
    let (listener, url) = bind_listener("smtp").await;
    let sender = Arc::new(create_sms_sender(url, LONG_TIMEOUT));
    let app = TestApp::spawn_with_gateways(|gateways| gateways.sms_sender = sender).await;
    let member = app.create_member_with_dues(1).await;
    let code_requests = (0..HUNG_CALL_COUNT).map(|index| {
        let body = json!({ "phone": format!("09220000{index:02}") });
        Box::pin(app.anonymous.post("/auth/request-code", body))
    });

    let complete_other_work = async {
        let connections = accept_connections(&listener, HUNG_CALL_COUNT).await;
        app.pay_first_due(&member).await;
        assert_paid_amount(&member).await;
        connections
    };
    tokio::select! {
        _ = select_all(code_requests) => panic!("a hung call ended"),
        _ = complete_other_work => {}
    }
}

#[tokio::test]
async fn hung_push_relay_blocks_neither_payments_nor_draws() {
    let (listener, url) = bind_listener("http").await;
    let sender = Arc::new(create_push_sender(url));
    let app = TestApp::spawn_with_gateways(|gateways| gateways.push_sender = Some(sender)).await;
    let member = app.create_member_with_dues(1).await;
    member.register_push_token("device-token").await;
    app.pay_first_due(&member).await;
    let _scheduler = app.start_scheduler(JOBS).await;
    let _connections = accept_connections(&listener, 1).await;

    wait_for_first_draw(&app).await;

    assert_eq!(app.pay_first_due(&member).await["status"], "confirmed");
}
