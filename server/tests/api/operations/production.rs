use std::time::Duration;

use serde_json::{Value, json};
use tokio::process::Command;
use zur_test_support::{ProviderBehavior, REFUSED_PHONE};

use super::production_server::{BINARY_PATH, ProductionServer, build_daily_terms};
use crate::helpers::{ApiResponse, Member, TestApp, create_http_client, get_string};

/// Signs in two members, starts their group and returns its organizer.
pub async fn create_payer(app: &TestApp, server: &mut ProductionServer) -> Member {
    let (member, _) = server.sign_in("+251911000001").await;
    let (other_member, _) = server.sign_in("+251911000002").await;
    for (client, name) in [(&member, "Almaz"), (&other_member, "Bekele")] {
        client
            .patch("/me", json!({ "displayName": name }))
            .await
            .expect_success();
    }
    let holdings = [(&member, 10), (&other_member, 1)];
    app.create_started_group(&holdings, build_daily_terms(2))
        .await;
    member
}

#[tokio::test]
async fn member_gets_from_sign_in_to_receipt_over_tls() {
    let app = TestApp::spawn().await;
    let mut server = ProductionServer::start(&app).await;
    let member = create_payer(&app, &mut server).await;

    let payment = app.pay_first_due(&member).await;

    assert_eq!(payment["status"], "confirmed");
    let path = format!("/receipts/{}/pdf", get_string(&payment, "receiptId"));
    assert!(member.get(&path).await.bytes.starts_with(b"%PDF"));
}

#[tokio::test]
async fn production_binary_has_no_dev_route() {
    let app = TestApp::spawn().await;
    let server = ProductionServer::start(&app).await;

    for path in [
        "/dev/sms?phone=0911000001",
        "/dev/pushes",
        "/dev/audit",
        "/provider/checkout/1",
    ] {
        server
            .anonymous
            .get(path)
            .await
            .expect_problem(404, "not_found");
    }
    for path in ["/dev/clock", "/dev/reviewers", "/dev/provider/1/confirm"] {
        server
            .anonymous
            .post_empty(path)
            .await
            .expect_problem(404, "not_found");
    }
    let binary = std::fs::read(BINARY_PATH).unwrap();
    assert!(!String::from_utf8_lossy(&binary).contains("zur_test_support"));
}

#[tokio::test]
async fn tls_port_does_not_answer_plain_http() {
    let app = TestApp::spawn().await;
    let server = ProductionServer::start(&app).await;
    let url = format!("http://{}/health", server.base_url.authority());

    let result = ApiResponse::try_fetch(create_http_client().get(url)).await;

    assert!(result.is_err());
}

#[tokio::test]
async fn log_has_request_ids_and_no_numbers_codes_or_tokens() {
    let app = TestApp::spawn().await;
    let mut server = ProductionServer::start(&app).await;
    let (member, code) = server.sign_in("+251911234567").await;
    let response = member.get("/join-codes/QRSTUV?phone=911234567").await;
    member.get("/unknown/911234567").await;
    member
        .patch("/me", json!({ "language": member.phone }))
        .await;
    member
        .post("/auth/request-code", json!({ "phone": REFUSED_PHONE }))
        .await;

    server.send_signal("TERM").await;
    let (_, log) = server.wait_for_exit().await;

    let access_token = member.get_access_token().await;
    for secret in ["911234567", &REFUSED_PHONE[4..], "QRSTUV", &access_token] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
    assert!(!log.contains(&format!("{code} is your")));
    let request_id = response.headers["x-request-id"].to_str().unwrap();
    let line = log.lines().find(|line| line.contains(request_id)).unwrap();
    let event: Value = serde_json::from_str(line).unwrap();
    assert_eq!(event["route"], "/join-codes/{code}");
}

#[tokio::test]
async fn shutdown_finishes_an_open_request() {
    let app = TestApp::spawn().await;
    let mut server = ProductionServer::start(&app).await;
    let member = create_payer(&app, &mut server).await;
    app.provider.set_behavior(ProviderBehavior::Hang);

    let shut_down = async {
        while app.provider.get_initiate_count() == 0 {
            tokio::time::sleep(Duration::from_millis(5)).await;
        }
        server.send_signal("TERM").await;
        while tokio::net::TcpStream::connect(server.base_url.authority())
            .await
            .is_ok()
        {
            tokio::time::sleep(Duration::from_millis(5)).await;
        }
        app.provider.set_behavior(ProviderBehavior::Accept);
    };
    let (payment, ()) = tokio::join!(
        member.create_payment(json!({ "amount": 50_000 })),
        shut_down
    );

    assert!(payment["checkoutUrl"].is_string());
    assert!(server.wait_for_exit().await.0.success());
}

#[tokio::test]
async fn serve_without_configuration_names_the_missing_variables() {
    let output = Command::new(BINARY_PATH)
        .arg("serve")
        .env_clear()
        .output()
        .await
        .unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert!(String::from_utf8_lossy(&output.stderr).contains("ZUR_TOKEN_SECRET is not set"));
}
