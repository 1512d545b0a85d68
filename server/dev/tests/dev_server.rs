//! Runs the zur-dev binary.

use std::path::Path;
use std::process::Stdio;

use reqwest::{Client, RequestBuilder, Response};
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

const PHONE: &str = "0922000001";
const FUTURE_TIME: &str = "2100-01-01T00:00:00Z";

struct DevProcess {
    base_url: String,
    client: Client,
    child: Child,
}

fn build_command(data_directory: &Path) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_zur-dev"));
    command
        .args(["--port", "0", "--empty", "--data-directory"])
        .arg(data_directory);
    command.kill_on_drop(true);
    command
}

impl DevProcess {
    async fn start(data_directory: &Path) -> Self {
        let mut child = build_command(data_directory)
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let first_line = lines.next_line().await.unwrap().unwrap();
        tokio::spawn(async move { while let Ok(Some(_)) = lines.next_line().await {} });
        Self {
            base_url: first_line.strip_prefix("Zur API: ").unwrap().to_owned(),
            client: Client::builder().no_proxy().build().unwrap(),
            child,
        }
    }

    async fn restart(mut self, data_directory: &Path) -> Self {
        self.child.kill().await.unwrap();
        Self::start(data_directory).await
    }

    fn build_get(&self, path: &str) -> RequestBuilder {
        self.client.get(format!("{}{path}", self.base_url))
    }

    fn build_post(&self, path: &str, body: Value) -> RequestBuilder {
        self.client
            .post(format!("{}{path}", self.base_url))
            .json(&body)
    }

    async fn sign_in(&self) -> String {
        fetch_json(self.build_post("/auth/request-code", json!({ "phone": PHONE }))).await;
        let sms = fetch_json(self.build_get(&format!("/dev/sms?phone={PHONE}"))).await;
        let body = json!({ "phone": PHONE, "code": sms["code"], "device": "Test phone" });
        let tokens = fetch_json(self.build_post("/auth/verify", body)).await;
        tokens["accessToken"].as_str().unwrap().to_owned()
    }
}

async fn fetch_response(request: RequestBuilder) -> Response {
    request.send().await.unwrap().error_for_status().unwrap()
}

async fn fetch_json(request: RequestBuilder) -> Value {
    fetch_response(request).await.json().await.unwrap()
}

#[tokio::test]
async fn keys_and_roles_survive_a_restart() {
    let directory = TempDir::new().unwrap();
    let server = DevProcess::start(directory.path()).await;
    fetch_json(server.build_post("/dev/reviewers", json!({ "phone": PHONE }))).await;
    let access_token = server.sign_in().await;

    let server = server.restart(directory.path()).await;

    let user = fetch_json(server.build_get("/me").bearer_auth(access_token)).await;
    assert_eq!(user["role"], "reviewer");
}

#[tokio::test]
async fn moved_clock_survives_a_restart() {
    let directory = TempDir::new().unwrap();
    let server = DevProcess::start(directory.path()).await;
    fetch_json(server.build_post("/dev/clock", json!({ "now": FUTURE_TIME }))).await;

    let server = server.restart(directory.path()).await;

    let response = fetch_response(server.build_get("/health")).await;
    assert!(
        response.headers()["server-time"]
            .to_str()
            .unwrap()
            .starts_with("2100-01-01")
    );
}

#[tokio::test]
async fn providers_payments_survive_a_restart() {
    let directory = TempDir::new().unwrap();
    let server = DevProcess::start(directory.path()).await;
    let request = server.build_post("/provider/payments", json!({ "amount": 185_050 }));
    let checkout = fetch_json(request.bearer_auth("fake-provider-api-key")).await;

    let server = server.restart(directory.path()).await;

    let path = format!(
        "/provider/checkout/{}",
        checkout["providerRef"].as_str().unwrap()
    );
    let page = fetch_response(server.build_get(&path))
        .await
        .text()
        .await
        .unwrap();
    assert!(page.contains("Pay 1,850.50 birr"));
}

#[tokio::test]
async fn clock_does_not_move_back() {
    let directory = TempDir::new().unwrap();
    let server = DevProcess::start(directory.path()).await;

    let request = server.build_post("/dev/clock", json!({ "now": "2020-01-01T00:00:00Z" }));

    assert_eq!(request.send().await.unwrap().status(), 422);
}

#[tokio::test]
async fn database_of_another_server_is_left_alone() {
    let directory = TempDir::new().unwrap();
    let database_path = directory.path().join("zur.db");
    std::fs::write(&database_path, "content").unwrap();

    let output = build_command(directory.path()).output().await.unwrap();

    assert!(!output.status.success());
    assert_eq!(std::fs::read_to_string(database_path).unwrap(), "content");
}
