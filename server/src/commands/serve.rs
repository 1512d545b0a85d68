use std::fs::DirBuilder;
use std::net::TcpListener;
use std::os::unix::fs::DirBuilderExt;
use std::sync::Arc;

use anyhow::Context;
use rustls::pki_types::pem::PemObject;
use rustls::pki_types::{CertificateDer, PrivateKeyDer};

use crate::config::{Config, TlsFiles};
use crate::gateways::Gateways;
use crate::gateways::clock::SystemClock;
use crate::gateways::gorush::GorushPushSender;
use crate::gateways::http_payment::HttpPaymentGateway;
use crate::gateways::random::SystemRandomSource;
use crate::gateways::smtp_sms::SmtpSmsSender;
use crate::http::server::{ServerOptions, start_server};
use crate::jobs::{JOBS, Scheduler};
use crate::shutdown::serve_until_signal;
use crate::state::AppState;

/// The database holds phone numbers and unrevealed seeds.
const OWNER_ONLY_MODE: u32 = 0o700;

/// Serves the API and runs the jobs, with the production gateways, until SIGINT or SIGTERM.
pub async fn serve_api(config: Config) -> anyhow::Result<()> {
    let options = ServerOptions {
        tls_config: config.tls_files.as_ref().map(load_tls_config).transpose()?,
        limits: config.limits,
        worker_count: std::thread::available_parallelism()?.get(),
    };
    let sms_sender = SmtpSmsSender::new(config.smtp).context("ZUR_SMTP_URL is invalid")?;
    let push_sender = config.push_relay.map(GorushPushSender::new).transpose()?;
    let gateways = Gateways {
        clock: Arc::new(SystemClock),
        random_source: Arc::new(SystemRandomSource),
        payment_gateway: Arc::new(HttpPaymentGateway::new(config.payment_provider)?),
        sms_sender: Arc::new(sms_sender),
        push_sender: push_sender.map(|sender| Arc::new(sender) as _),
    };
    let listener = TcpListener::bind(config.listen_address)
        .with_context(|| format!("cannot listen on {}", config.listen_address))?;
    let address = listener.local_addr()?;

    let data_directory = &config.settings.data_directory;
    DirBuilder::new()
        .recursive(true)
        .mode(OWNER_ONLY_MODE)
        .create(data_directory)
        .with_context(|| format!("cannot create {}", data_directory.display()))?;
    let state = Arc::new(AppState::open(config.settings, gateways).await?);
    let scheduler = Scheduler::start(Arc::clone(&state), JOBS).await?;
    let server = start_server(Arc::clone(&state).into(), listener, options)?;
    tracing::info!(%address, "listening");
    serve_until_signal(server, &scheduler, &state).await
}

fn load_tls_config(files: &TlsFiles) -> anyhow::Result<rustls::ServerConfig> {
    let certificates = CertificateDer::pem_file_iter(&files.certificate_path)
        .and_then(Iterator::collect)
        .context("cannot read ZUR_TLS_CERTIFICATE_PATH")?;
    let key =
        PrivateKeyDer::from_pem_file(&files.key_path).context("cannot read ZUR_TLS_KEY_PATH")?;
    let provider = Arc::new(rustls::crypto::aws_lc_rs::default_provider());
    rustls::ServerConfig::builder_with_provider(provider)
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(certificates, key)
        .context("ZUR_TLS_CERTIFICATE_PATH has no certificate for the key in ZUR_TLS_KEY_PATH")
}
