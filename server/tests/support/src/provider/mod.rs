//! A payment provider that speaks the protocol of `HttpPaymentGateway` and moves no money.

mod checkout_page;
mod routes;
mod store;

use std::net::{Ipv4Addr, TcpListener};
use std::path::Path;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, Mutex};
use std::time::Duration;

use actix_web::{App, HttpServer};
use anyhow::Context;
use hmac::{Hmac, KeyInit, Mac};
use reqwest::StatusCode;
use reqwest::header::CONTENT_TYPE;
use sha2::Sha256;
use tokio::sync::watch;
use url::Url;
use zur::domain::Santim;
use zur::gateways::http_payment::{PaymentProviderSettings, SIGNATURE_HEADER};
use zur::http::server::KEEP_ALIVE_TIMEOUT;

pub use self::store::ProviderOutcome;
use self::store::{PaymentStore, ProviderPayment};

const API_KEY: &str = "fake-provider-api-key";
const WEBHOOK_SECRET: &str = "fake-provider-webhook-secret-0123456789";

/// How the provider answers initiate and status requests.
#[derive(Debug, Default, Clone, Copy, PartialEq, serde::Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum ProviderBehavior {
    #[default]
    Accept,
    /// Answers initiate requests with 422.
    Refuse,
    /// Answers with 503.
    Fail,
    /// Does not answer until the behavior changes.
    Hang,
}

pub struct FakeProvider {
    /// The origin of the checkout pages.
    public_url: Url,
    webhook_target: Mutex<Option<(reqwest::Client, Url)>>,
    store: Mutex<PaymentStore>,
    behavior: watch::Sender<ProviderBehavior>,
    initiate_count: AtomicUsize,
    status_query_count: AtomicUsize,
}

impl FakeProvider {
    /// Payments survive a restart if there is a `journal_path`. The caller serves
    /// [`Self::configure_routes`] at `public_url`.
    pub fn open(public_url: Url, journal_path: Option<&Path>) -> anyhow::Result<Arc<Self>> {
        Ok(Arc::new(Self {
            public_url,
            webhook_target: Mutex::default(),
            store: Mutex::new(PaymentStore::open(journal_path)?),
            behavior: watch::Sender::default(),
            initiate_count: AtomicUsize::default(),
            status_query_count: AtomicUsize::default(),
        }))
    }

    /// Serves a new provider on a loopback port until the current runtime ends.
    pub fn start() -> anyhow::Result<Arc<Self>> {
        let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0))?;
        let public_url = format!("http://{}", listener.local_addr()?).parse()?;
        let provider = Self::open(public_url, None)?;
        let served_provider = provider.clone();
        let server = HttpServer::new(move || {
            App::new().configure(|config| served_provider.configure_routes(config))
        })
        .workers(1)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .tcp_nodelay(true)
        .disable_signals()
        .listen(listener)?;
        tokio::spawn(server.run());
        Ok(provider)
    }

    /// The settings with which `HttpPaymentGateway` reaches this provider.
    pub fn get_gateway_settings(&self) -> PaymentProviderSettings {
        PaymentProviderSettings {
            base_url: self.public_url.join("/provider").unwrap(),
            api_key: API_KEY.to_owned(),
            webhook_secret: WEBHOOK_SECRET.to_owned(),
            timeout: Duration::from_secs(10),
        }
    }

    /// Makes `client` deliver webhooks to the Zur server at `server_url`.
    pub fn set_webhook_target(&self, client: reqwest::Client, server_url: &Url) {
        let webhook_url = server_url.join("/webhooks/payments").unwrap();
        *self.webhook_target.lock().unwrap() = Some((client, webhook_url));
    }

    pub fn set_behavior(&self, behavior: ProviderBehavior) {
        self.behavior.send_replace(behavior);
    }

    pub fn get_initiate_count(&self) -> usize {
        self.initiate_count.load(Ordering::SeqCst)
    }

    pub fn get_status_query_count(&self) -> usize {
        self.status_query_count.load(Ordering::SeqCst)
    }

    /// The amount of the initiate request, or `None` for an unknown `provider_ref`.
    pub fn find_amount(&self, provider_ref: &str) -> Option<Santim> {
        Some(self.get_payment(provider_ref).ok()?.amount)
    }

    /// Captures the full amount, delivers the webhook and returns the server's status.
    pub async fn confirm_payment(&self, provider_ref: &str) -> anyhow::Result<StatusCode> {
        let captured_amount = self.get_payment(provider_ref)?.amount;
        self.set_outcome(provider_ref, ProviderOutcome::Confirmed { captured_amount })?;
        self.send_webhook(provider_ref).await
    }

    /// Fails the payment, delivers the webhook and returns the server's status.
    pub async fn fail_payment(&self, provider_ref: &str) -> anyhow::Result<StatusCode> {
        self.set_outcome(provider_ref, ProviderOutcome::Failed)?;
        self.send_webhook(provider_ref).await
    }

    /// Changes what a status query and later webhooks report, and sends nothing.
    pub fn set_outcome(&self, provider_ref: &str, outcome: ProviderOutcome) -> anyhow::Result<()> {
        let payment = self.get_payment(provider_ref)?;
        let mut store = self.store.lock().unwrap();
        store.save_payment(ProviderPayment { outcome, ..payment })
    }

    /// Delivers the payment's current outcome and returns the server's status.
    pub async fn send_webhook(&self, provider_ref: &str) -> anyhow::Result<StatusCode> {
        let body = serde_json::to_vec(&self.get_payment(provider_ref)?)?;
        self.send_signed_webhook(body).await
    }

    /// Delivers any `body` with a correct signature and returns the server's status.
    pub async fn send_signed_webhook(&self, body: Vec<u8>) -> anyhow::Result<StatusCode> {
        let webhook_target = self.webhook_target.lock().unwrap().clone();
        let (client, webhook_url) = webhook_target.context("the webhook target is not set")?;
        let response = client
            .post(webhook_url)
            .header(CONTENT_TYPE, "application/json")
            .header(SIGNATURE_HEADER, sign_webhook(WEBHOOK_SECRET, &body))
            .body(body)
            .send()
            .await?;
        let status = response.status();
        // Reading the body returns the connection to the pool.
        response.bytes().await?;
        Ok(status)
    }

    fn get_payment(&self, provider_ref: &str) -> anyhow::Result<ProviderPayment> {
        let payment = self.store.lock().unwrap().find_payment(provider_ref);
        payment.with_context(|| format!("provider_ref {provider_ref} is unknown"))
    }
}

/// Computes the value of the signature header.
pub fn sign_webhook(secret: &str, body: &[u8]) -> String {
    let mac = Hmac::<Sha256>::new_from_slice(secret.as_bytes()).unwrap();
    hex::encode(mac.chain_update(body).finalize().into_bytes())
}
