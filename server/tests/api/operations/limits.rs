use std::net::{Ipv4Addr, SocketAddr, TcpListener};
use std::num::NonZeroU32;
use std::time::Duration;

use reqwest::Method;
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use zur::http::limits::RequestLimits;

use crate::groups::scenario::GroupScenario;
use crate::helpers::{ApiClient, ApiResponse, TestApp, create_http_client, spawn_server};

/// Serves the app's state on a second port, under `limits`.
fn serve_with_limits(app: &TestApp, limits: RequestLimits) -> (ApiClient, SocketAddr) {
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).unwrap();
    let address = listener.local_addr().unwrap();
    spawn_server(&app.state, &listener, limits);
    let base_url = format!("http://{address}").parse().unwrap();
    (
        ApiClient::new(create_http_client(), base_url, app.clock.clone()),
        address,
    )
}

fn build_single_request_limits() -> RequestLimits {
    RequestLimits::with_uniform_rate(NonZeroU32::MIN)
}

async fn get_status_as(client: &ApiClient, forwarded_for: &str) -> u16 {
    let request = client.build_request(Method::GET, "/health").await;
    ApiResponse::fetch(request.header("X-Forwarded-For", forwarded_for))
        .await
        .status
}

#[tokio::test]
async fn request_above_the_rate_is_refused_with_retry_after() {
    let app = TestApp::spawn().await;
    let (client, _) = serve_with_limits(&app, build_single_request_limits());
    client.get("/health").await.expect_success();

    let response = client.get("/health").await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn sign_in_has_its_own_rate_however_the_path_is_encoded() {
    let app = TestApp::spawn().await;
    let limits = RequestLimits {
        sign_in_requests_per_minute: NonZeroU32::MIN,
        ..RequestLimits::default()
    };
    let (client, _) = serve_with_limits(&app, limits);
    client.post_empty("/auth/request-code").await;

    assert_eq!(client.post_empty("/auth/%76erify").await.status, 429);
    assert_eq!(client.get("/health").await.status, 200);
}

/// Returns an outsider whose address has used its one join code attempt.
async fn exhaust_join_code_rate(scenario: &GroupScenario) -> ApiClient {
    let limits = RequestLimits {
        join_code_lookups_per_minute: NonZeroU32::MIN,
        ..RequestLimits::default()
    };
    let (client, _) = serve_with_limits(&scenario.app, limits);
    let outsider = scenario.app.create_member("Hana Girma").await;
    let access_token = outsider.get_access_token().await;
    let client = client.with_tokens(&json!({ "accessToken": access_token, "refreshToken": "" }));
    let first_attempt = client.get("/join-codes/AAAAAA").await;
    first_attempt.expect_problem(404, "join_code_not_found");
    client
}

#[tokio::test]
async fn every_route_that_takes_a_join_code_shares_one_rate() {
    let scenario = GroupScenario::create_private().await;
    let client = exhaust_join_code_rate(&scenario).await;
    let path = &scenario.path;
    let join_request = json!({ "shares": 1, "termsVersion": 1, "joinCode": "BBBBBB" });

    let responses = [
        client.get("/join-codes/BBBBBB").await,
        client.get(&format!("{path}?joinCode=BBBBBB")).await,
        client
            .post(&format!("{path}/memberships"), join_request)
            .await,
    ];

    assert_eq!(responses.map(|response| response.status), [429; 3]);
}

#[tokio::test]
async fn join_code_rate_does_not_limit_a_join_without_a_code() {
    let scenario = GroupScenario::create_verified().await;
    let client = exhaust_join_code_rate(&scenario).await;
    let path = &scenario.path;
    let join_request = json!({ "shares": 1, "termsVersion": 1 });

    let responses = [
        client.get(path).await,
        client
            .post(&format!("{path}/memberships"), join_request)
            .await,
    ];

    assert_eq!(responses.map(|response| response.status), [200; 2]);
}

#[tokio::test]
async fn webhooks_have_no_rate_limit() {
    let app = TestApp::spawn().await;
    let (client, _) = serve_with_limits(&app, build_single_request_limits());
    let first_status = client.post_empty("/webhooks/payments").await.status;

    assert_eq!(
        client.post_empty("/webhooks/payments").await.status,
        first_status
    );
}

#[tokio::test]
async fn forwarded_address_from_an_undeclared_peer_is_ignored() {
    let app = TestApp::spawn().await;
    let (client, _) = serve_with_limits(&app, build_single_request_limits());

    assert_eq!(get_status_as(&client, "192.0.2.1").await, 200);
    assert_eq!(get_status_as(&client, "192.0.2.2").await, 429);
}

fn serve_behind_proxy(app: &TestApp) -> ApiClient {
    let limits = RequestLimits {
        trusted_proxies: vec![Ipv4Addr::LOCALHOST.into()],
        ..build_single_request_limits()
    };
    serve_with_limits(app, limits).0
}

#[tokio::test]
async fn only_the_entry_that_a_declared_proxy_appended_counts() {
    let app = TestApp::spawn().await;
    let client = serve_behind_proxy(&app);

    assert_eq!(get_status_as(&client, "192.0.2.1").await, 200);
    assert_eq!(get_status_as(&client, "192.0.2.2").await, 200);
    assert_eq!(get_status_as(&client, "192.0.2.3, 192.0.2.1").await, 429);
}

#[tokio::test]
async fn ipv6_addresses_of_one_prefix_share_a_rate() {
    let app = TestApp::spawn().await;
    let client = serve_behind_proxy(&app);

    assert_eq!(get_status_as(&client, "2001:db8::1").await, 200);
    assert_eq!(get_status_as(&client, "2001:db8::2").await, 429);
}

#[tokio::test]
async fn oversized_body_is_refused_with_the_limit() {
    let app = TestApp::spawn().await;
    let body = json!({ "phone": "9".repeat(128 * 1024) });

    let response = app.anonymous.post("/auth/request-code", body).await;

    let problem = response.expect_problem(413, "request_too_large");
    assert_eq!(problem["maximumByteCount"], 128 * 1024);
}

#[tokio::test]
async fn page_size_outside_1_to_200_is_refused() {
    let (_app, member) = TestApp::spawn_with_member("Hana Girma").await;

    for limit in [0, 201, u32::MAX] {
        let response = member.get(&format!("/dues?limit={limit}")).await;

        response.expect_problem(422, "value_out_of_range");
    }
}

#[tokio::test]
async fn unfinished_body_times_out() {
    let app = TestApp::spawn().await;
    let limits = RequestLimits {
        body_timeout: Duration::from_millis(50),
        ..RequestLimits::default()
    };
    let (_, address) = serve_with_limits(&app, limits);
    let mut stream = TcpStream::connect(address).await.unwrap();

    let request = "POST /auth/verify HTTP/1.1\r\nHost: zur\r\nContent-Length: 9\r\n\r\n{";
    stream.write_all(request.as_bytes()).await.unwrap();

    let status_line = BufReader::new(stream).lines().next_line().await.unwrap();
    assert_eq!(status_line.unwrap(), "HTTP/1.1 408 Request Timeout");
}

#[tokio::test]
async fn response_is_compressed_on_request() {
    let app = TestApp::spawn().await;
    let request = app
        .anonymous
        .build_request(Method::GET, "/join/ABCDEF")
        .await;

    let response = ApiResponse::fetch(request.header("Accept-Encoding", "gzip")).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}
