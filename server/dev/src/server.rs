use std::num::NonZeroU32;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::HttpServer;
use actix_web::dev::Server;
use actix_web::web::Data;
use zur::gateways::Gateways;
use zur::gateways::http_payment::HttpPaymentGateway;
use zur::gateways::random::RandomSource;
use zur::http::State;
use zur::http::limits::{RequestLimiter, RequestLimits};
use zur::http::server::{KEEP_ALIVE_TIMEOUT, create_app};
use zur::jobs::Scheduler;
use zur::state::{AppState, Settings};
use zur_test_support::{AdjustableClock, FakeProvider};

use crate::controls;
use crate::listeners::Listeners;
use crate::saved_state::{PROVIDER_JOURNAL_FILE_NAME, SavedState};
use crate::stand_ins::{ConsolePushSender, ConsoleSmsSender};

const WORKER_COUNT: usize = 2;
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 1;

/// The application state, and the stand-ins behind its gateways.
#[derive(Clone)]
pub struct DevServer {
    pub state: State,
    pub saved_state: SavedState,
    pub clock: Arc<AdjustableClock>,
    pub provider: Arc<FakeProvider>,
    pub sms_sender: Arc<ConsoleSmsSender>,
    pub push_sender: Arc<ConsolePushSender>,
}

impl DevServer {
    pub async fn open(
        saved_state: &SavedState,
        listeners: &Listeners,
        clock: AdjustableClock,
        random_source: Arc<dyn RandomSource>,
    ) -> anyhow::Result<Self> {
        let journal_path = saved_state.data_directory.join(PROVIDER_JOURNAL_FILE_NAME);
        let provider = FakeProvider::open(listeners.public_url.clone(), Some(&journal_path))?;
        let webhook_client = reqwest::Client::builder().no_proxy().build()?;
        provider.set_webhook_target(webhook_client, &listeners.loopback_url);
        let mut gateway_settings = provider.get_gateway_settings();
        gateway_settings.base_url = listeners
            .loopback_url
            .join(gateway_settings.base_url.path())?;

        let clock = Arc::new(clock);
        let sms_sender = Arc::new(ConsoleSmsSender::default());
        let push_sender = Arc::new(ConsolePushSender::default());
        let gateways = Gateways {
            clock: clock.clone(),
            random_source,
            payment_gateway: Arc::new(HttpPaymentGateway::new(gateway_settings)?),
            sms_sender: sms_sender.clone(),
            push_sender: Some(push_sender.clone()),
        };
        let settings = Settings {
            data_directory: saved_state.data_directory.clone(),
            public_url: listeners.public_url.clone(),
            token_secret: saved_state.token_secret.clone(),
            code_secret: saved_state.code_secret.clone(),
        };
        Ok(Self {
            state: State::new(AppState::open(settings, gateways).await?),
            saved_state: saved_state.clone(),
            clock,
            provider,
            sms_sender,
            push_sender,
        })
    }

    /// Serves the API, the fake provider and the controls while the returned future is polled.
    pub fn start(
        &self,
        listeners: &Listeners,
        scheduler: Arc<Scheduler>,
    ) -> anyhow::Result<Server> {
        let dev_server = Data::new(self.clone());
        let limits = RequestLimits::with_uniform_rate(NonZeroU32::MAX);
        let limiter = Data::new(RequestLimiter::new(limits));
        let mut server = HttpServer::new(move || {
            create_app(dev_server.state.clone(), limiter.clone())
                .app_data(dev_server.clone())
                .app_data(Data::from(scheduler.clone()))
                .configure(|config| dev_server.provider.configure_routes(config))
                .configure(controls::configure_routes)
                // The browser preview has another origin.
                .wrap(Cors::permissive())
        })
        .workers(WORKER_COUNT)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .tcp_nodelay(true)
        .disable_signals();
        for socket in &listeners.sockets {
            server = server.listen(socket.try_clone()?)?;
        }
        Ok(server.run())
    }
}
