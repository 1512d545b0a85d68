//! The production binary as a child process, on the data directory and provider of a [`TestApp`].

use std::process::{ExitStatus, Stdio};
use std::sync::Arc;

use serde_json::{Value, json};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;
use url::Url;
use zur::gateways::clock::SystemClock;
use zur_test_support::{SmtpListener, find_code_in_text};

use crate::helpers::{ApiClient, Member, TestApp, get_string};

pub const BINARY_PATH: &str = env!("CARGO_BIN_EXE_zur");

pub struct ProductionServer {
    pub base_url: Url,
    pub anonymous: ApiClient,
    pub smtp: SmtpListener,
    child: Child,
    log: JoinHandle<String>,
}

impl ProductionServer {
    /// Stops `app`'s own server and serves its data over TLS.
    pub async fn start(app: &TestApp) -> Self {
        Self::start_command(app, Command::new(BINARY_PATH)).await
    }

    /// `command` is the binary, or a wrapper that executes it.
    pub async fn start_command(app: &TestApp, mut command: Command) -> Self {
        app.stop().await;
        let settings = &app.state.settings;
        let provider = app.provider.get_gateway_settings();
        let smtp = SmtpListener::start().await;
        let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
        let certificate_path = settings.data_directory.join("certificate.pem");
        let key_path = settings.data_directory.join("key.pem");
        std::fs::write(&certificate_path, identity.cert.pem()).unwrap();
        std::fs::write(&key_path, identity.signing_key.serialize_pem()).unwrap();

        let mut child = command
            .arg("serve")
            .env_clear()
            .env("ZUR_DATA_DIRECTORY", &settings.data_directory)
            .env("ZUR_TLS_CERTIFICATE_PATH", certificate_path)
            .env("ZUR_TLS_KEY_PATH", key_path)
            .envs([
                ("ZUR_LISTEN_ADDRESS", "127.0.0.1:0"),
                ("ZUR_PUBLIC_URL", "https://127.0.0.1"),
                ("ZUR_TOKEN_SECRET", &settings.token_secret),
                ("ZUR_CODE_SECRET", &settings.code_secret),
                ("ZUR_SMTP_URL", smtp.url.as_str()),
                ("ZUR_SMS_SENDER", "codes@zur.example"),
                ("ZUR_SMS_RECIPIENT", "{number}@sms.example"),
                ("ZUR_PAYMENT_URL", provider.base_url.as_str()),
                ("ZUR_PAYMENT_API_KEY", &provider.api_key),
                ("ZUR_PAYMENT_WEBHOOK_SECRET", &provider.webhook_secret),
            ])
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let (address, log) = read_log(&mut child).await;

        let base_url: Url = format!("https://{address}").parse().unwrap();
        let certificate = reqwest::Certificate::from_der(identity.cert.der()).unwrap();
        let builder = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([certificate]);
        let http_client = builder.build().unwrap();
        app.provider
            .set_webhook_target(http_client.clone(), &base_url);
        Self {
            anonymous: ApiClient::new(http_client, base_url.clone(), Arc::new(SystemClock)),
            base_url,
            smtp,
            child,
            log,
        }
    }

    /// Signs in with the code that reaches the SMTP listener, and also returns that code.
    pub async fn sign_in(&mut self, phone: &str) -> (Member, String) {
        let request = self
            .anonymous
            .post("/auth/request-code", json!({ "phone": phone }));
        request.await.expect_success();
        let code = find_code_in_text(&self.smtp.mails.recv().await.unwrap().text).unwrap();
        let body = json!({ "phone": phone, "code": code, "device": "Test phone" });
        let response = self
            .anonymous
            .post("/auth/verify", body)
            .await
            .expect_success();
        let member = Member {
            id: get_string(&response["user"], "id").parse().unwrap(),
            phone: phone.to_owned(),
            client: self.anonymous.with_tokens(&response),
        };
        (member, code)
    }

    pub fn get_process_id(&self) -> String {
        self.child.id().unwrap().to_string()
    }

    /// `signal_name` is such as `TERM` or `KILL`.
    pub async fn send_signal(&self, signal_name: &str) {
        let script = format!("kill -s {signal_name} {}", self.get_process_id());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    /// Returns the exit status and the log.
    pub async fn wait_for_exit(mut self) -> (ExitStatus, String) {
        (self.child.wait().await.unwrap(), self.log.await.unwrap())
    }
}

/// Returns the address once the server listens, and a task that collects the rest of the log.
async fn read_log(child: &mut Child) -> (String, JoinHandle<String>) {
    let mut reader = BufReader::new(child.stdout.take().unwrap());
    let address = loop {
        let mut line = String::new();
        reader.read_line(&mut line).await.unwrap();
        let event: Value = serde_json::from_str(&line).expect("the server did not start");
        if event["message"] == "listening" {
            break get_string(&event, "address");
        }
    };
    let log = tokio::spawn(async move {
        let mut log = String::new();
        reader.read_to_string(&mut log).await.unwrap();
        log
    });
    (address, log)
}

/// Terms of a daily group that starts `day_count` days from the system clock's date.
pub fn build_daily_terms(day_count: i64) -> Value {
    let start_date = chrono::Utc::now().date_naive() + chrono::TimeDelta::days(day_count);
    json!({ "cycle": "daily", "startDate": start_date })
}
