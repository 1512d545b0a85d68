use std::net::{Ipv4Addr, TcpListener};
use std::num::NonZeroU32;
use std::sync::Arc;
use std::sync::atomic::{AtomicU32, Ordering};

use actix_web::dev::ServerHandle;
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;
use tempfile::TempDir;
use url::Url;
use zur::accounts::profile::set_role;
use zur::audit::audit_ledger;
use zur::auth::sessions::open_session;
use zur::domain::{Language, PhoneNumber, Role, Timestamp};
use zur::gateways::Gateways;
use zur::gateways::http_payment::HttpPaymentGateway;
use zur::http::State;
use zur::http::limits::RequestLimits;
use zur::http::server::{ServerOptions, start_server};
use zur::jobs::{Job, Scheduler};
use zur::state::{AppState, Settings};
use zur_test_support::{AdjustableClock, FakeProvider, SeededRandomSource, SmsRecorder};

use super::{ApiClient, Member, PushRecorder};

/// The date on which each test's clock starts: a Monday, at 09:00 in Addis Ababa.
pub const START_DATE: &str = "2027-03-01";
const START_TIME: &str = "2027-03-01T06:00:00Z";

/// The real server on a loopback port, with fake gateways. Jobs run only when a test runs them.
pub struct TestApp {
    pub state: State,
    pub base_url: Url,
    /// A client that is not signed in.
    pub anonymous: ApiClient,
    /// Stopped: it moves only when a test moves it.
    pub clock: Arc<AdjustableClock>,
    pub provider: Arc<FakeProvider>,
    pub sms: Arc<SmsRecorder>,
    pub pushes: Arc<PushRecorder>,
    listener: TcpListener,
    server: ServerHandle,
    member_count: AtomicU32,
    _data_directory: TempDir,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with_gateways(|_| {}).await
    }

    pub async fn spawn_with_member(display_name: &str) -> (Self, Member) {
        let app = Self::spawn().await;
        let member = app.create_member(display_name).await;
        (app, member)
    }

    /// `replace_gateways` can exchange any of the default fakes.
    pub async fn spawn_with_gateways(replace_gateways: impl FnOnce(&mut Gateways)) -> Self {
        let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).unwrap();
        let address = listener.local_addr().unwrap();
        let base_url: Url = format!("http://{address}").parse().unwrap();
        let http_client = create_http_client();

        let clock = Arc::new(AdjustableClock::new_stopped(parse_time(START_TIME)));
        let sms = Arc::new(SmsRecorder::default());
        let pushes = Arc::new(PushRecorder::default());
        let provider = FakeProvider::start().unwrap();
        provider.set_webhook_target(http_client.clone(), &base_url);
        let payment_gateway = HttpPaymentGateway::new(provider.get_gateway_settings()).unwrap();
        let mut gateways = Gateways {
            clock: clock.clone(),
            random_source: Arc::new(SeededRandomSource::new(1)),
            payment_gateway: Arc::new(payment_gateway),
            sms_sender: sms.clone(),
            push_sender: Some(pushes.clone()),
        };
        replace_gateways(&mut gateways);

        let data_directory = TempDir::new().unwrap();
        let settings = Settings {
            data_directory: data_directory.path().to_owned(),
            public_url: base_url.clone(),
            token_secret: "test-token-secret-0123456789abcdef".to_owned(),
            code_secret: "test-code-secret-0123456789abcdef".to_owned(),
        };
        let state = State::new(AppState::open(settings, gateways).await.unwrap());
        Self {
            anonymous: ApiClient::new(http_client, base_url.clone(), clock.clone()),
            server: spawn_server(&state, &listener, build_unlimited_rates()),
            state,
            base_url,
            clock,
            provider,
            sms,
            pushes,
            listener,
            member_count: AtomicU32::default(),
            _data_directory: data_directory,
        }
    }

    pub async fn stop(&self) {
        self.server.stop(false).await;
        self.state.database.close().await;
    }

    /// Stops the server and starts a new one on the same data and port. Clients stay signed in.
    pub async fn restart(&mut self) {
        self.stop().await;
        self.provider
            .set_webhook_target(create_http_client(), &self.base_url);
        let state = AppState::open(self.state.settings.clone(), self.state.gateways.clone());
        self.state = State::new(state.await.unwrap());
        self.server = spawn_server(&self.state, &self.listener, build_unlimited_rates());
    }

    pub async fn run_jobs(&self) {
        zur::jobs::run_all_jobs(&self.state).await.unwrap();
    }

    pub async fn start_scheduler(&self, jobs: &'static [Job]) -> Scheduler {
        Scheduler::start(self.state.clone().into_inner(), jobs)
            .await
            .unwrap()
    }

    /// `clock.advance_time` moves the clock without running the jobs.
    pub async fn advance_time_and_run_jobs(&self, duration: TimeDelta) {
        self.clock.advance_time(duration);
        self.run_jobs().await;
    }

    /// `now` is RFC 3339, such as a round's `drawAt`.
    pub async fn set_time_and_run_jobs(&self, now: &str) {
        self.clock.set_time(parse_time(now));
        self.run_jobs().await;
    }

    /// Injects a fault or a state that the API cannot produce.
    pub async fn execute_sql(&self, sql: &'static str) -> zur::errors::Result<()> {
        let database = &self.state.database;
        let write = database.run_write_transaction(async move |connection| {
            Ok(sqlx::raw_sql(sql).execute(connection).await?)
        });
        write.await.map(drop)
    }

    /// Ends every money test.
    pub async fn assert_ledger_is_clean(&self) {
        let violations = audit_ledger(&self.state.database.readers).await.unwrap();
        assert!(violations.is_empty(), "{violations:?}");
    }

    /// Creates an account on a new number.
    pub async fn create_member(&self, display_name: &str) -> Member {
        let member_number = self.member_count.fetch_add(1, Ordering::SeqCst) + 1;
        let member = self.sign_in(&format!("+25191{member_number:07}")).await;
        let changes = json!({ "displayName": display_name });
        member.patch("/me", changes).await.expect_success();
        member
    }

    pub async fn create_reviewer(&self, display_name: &str) -> Member {
        let reviewer = self.create_member(display_name).await;
        let phone = PhoneNumber::parse(&reviewer.phone).unwrap();
        let role_change = set_role(&self.state.database, phone, Role::Reviewer);
        assert!(role_change.await.unwrap());
        reviewer
    }

    /// Opens another session, without the slow hashing of a one-time code. A test that idles for
    /// 90 days needs one, since the old session lapses.
    pub async fn sign_in(&self, phone: &str) -> Member {
        let number = PhoneNumber::parse(phone).unwrap();
        let session = open_session(&self.state, number, "Test phone".to_owned(), Language::En);
        let session = session.await.unwrap();
        Member {
            id: session.user_id,
            phone: phone.to_owned(),
            client: self.anonymous.with_tokens(&json!(session.tokens)),
        }
    }
}

/// Trusts no certificate, which saves loading the system's.
pub fn create_http_client() -> reqwest::Client {
    let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
    builder.build().unwrap()
}

fn build_unlimited_rates() -> RequestLimits {
    RequestLimits::with_uniform_rate(NonZeroU32::MAX)
}

pub fn spawn_server(state: &State, listener: &TcpListener, limits: RequestLimits) -> ServerHandle {
    let options = ServerOptions {
        tls_config: None,
        limits,
        worker_count: 2,
    };
    let server = start_server(state.clone(), listener.try_clone().unwrap(), options).unwrap();
    let handle = server.handle();
    tokio::spawn(server);
    handle
}

pub fn parse_time(rfc_3339: &str) -> Timestamp {
    rfc_3339.parse::<DateTime<Utc>>().unwrap().into()
}
