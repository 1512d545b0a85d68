//! Limits on the request rate of a client address, and on the size and duration of a body.

use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;
use std::sync::atomic::{AtomicU64, Ordering};
use std::time::Duration;

use actix_web::HttpRequest;
use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::Method;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::middleware::Next;
use actix_web::web::{Data, Payload};
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::errors::RequestError;

/// Fits a payment's 2,000 due ids.
pub(super) const MAX_BODY_BYTE_COUNT: usize = 128 * 1024;
/// Idle addresses are dropped from memory once per this many requests.
const CLEANUP_REQUEST_INTERVAL: u64 = 10_000;
/// An IPv6 subscriber controls a whole /64.
const IPV6_PREFIX_MASK: u128 = u128::MAX << 64;

/// Rates are per client address. They are generous, since a carrier puts many subscribers behind
/// one address.
#[derive(Debug, Clone)]
pub struct RequestLimits {
    pub requests_per_minute: NonZeroU32,
    pub sign_in_requests_per_minute: NonZeroU32,
    pub join_code_lookups_per_minute: NonZeroU32,
    pub body_timeout: Duration,
    /// The only peers whose `X-Forwarded-For` is believed.
    pub trusted_proxies: Vec<IpAddr>,
}

impl Default for RequestLimits {
    fn default() -> Self {
        Self {
            requests_per_minute: NonZeroU32::new(12_000).unwrap(),
            sign_in_requests_per_minute: NonZeroU32::new(120).unwrap(),
            join_code_lookups_per_minute: NonZeroU32::new(60).unwrap(),
            body_timeout: Duration::from_secs(20),
            trusted_proxies: Vec::new(),
        }
    }
}

impl RequestLimits {
    /// The default limits, with every rate set to `requests_per_minute`.
    pub fn with_uniform_rate(requests_per_minute: NonZeroU32) -> Self {
        Self {
            requests_per_minute,
            sign_in_requests_per_minute: requests_per_minute,
            join_code_lookups_per_minute: requests_per_minute,
            ..Self::default()
        }
    }
}

/// The counters that all workers share.
pub struct RequestLimiter {
    general: DefaultKeyedRateLimiter<IpAddr>,
    sign_in: DefaultKeyedRateLimiter<IpAddr>,
    join_codes: DefaultKeyedRateLimiter<IpAddr>,
    request_count: AtomicU64,
    limits: RequestLimits,
}

impl RequestLimiter {
    pub fn new(limits: RequestLimits) -> Self {
        let create_limiter = |rate| RateLimiter::keyed(Quota::per_minute(rate));
        Self {
            general: create_limiter(limits.requests_per_minute),
            sign_in: create_limiter(limits.sign_in_requests_per_minute),
            join_codes: create_limiter(limits.join_code_lookups_per_minute),
            request_count: AtomicU64::default(),
            limits,
        }
    }

    fn check_rate(&self, request: &ServiceRequest) -> Result<(), RequestError> {
        let request_index = self.request_count.fetch_add(1, Ordering::Relaxed);
        if request_index.is_multiple_of(CLEANUP_REQUEST_INTERVAL) {
            for limiter in [&self.general, &self.sign_in, &self.join_codes] {
                limiter.retain_recent();
            }
        }

        // The path as the router sees it, so that percent-encoding selects no other limiter.
        let limiter = match request.match_info().as_str() {
            "/auth/request-code" | "/auth/verify" => &self.sign_in,
            // The provider sends all members' confirmations from few addresses, and may not retry.
            "/webhooks/payments" => return Ok(()),
            _ => &self.general,
        };
        self.count_request(limiter, request.request())
    }

    fn count_request(
        &self,
        limiter: &DefaultKeyedRateLimiter<IpAddr>,
        request: &HttpRequest,
    ) -> Result<(), RequestError> {
        let key = match self.get_client_address(request) {
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & IPV6_PREFIX_MASK).into(),
            address => address,
        };
        limiter.check_key(&key).map_err(|refusal| {
            let delay = refusal.wait_time_from(limiter.clock().now());
            RequestError::RateLimited {
                retry_after_seconds: delay.as_secs() + 1,
            }
        })
    }

    /// A proxy appends its peer to `X-Forwarded-For`. Earlier entries are the client's own claims.
    fn get_client_address(&self, request: &HttpRequest) -> IpAddr {
        let peer = request.peer_addr().expect("the listener is not TCP");
        let peer_address = peer.ip().to_canonical();
        if !self.limits.trusted_proxies.contains(&peer_address) {
            return peer_address;
        }
        let header = request.headers().get_all(X_FORWARDED_FOR).last();
        header
            .and_then(|value| value.as_bytes().rsplit(|byte| *byte == b',').next())
            .and_then(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok())
            .map_or(peer_address, |address| address.to_canonical())
    }

    /// Reads the whole body before any handler runs, so that a slow client holds up nothing.
    async fn buffer_body(&self, request: &mut ServiceRequest) -> Result<(), actix_web::Error> {
        // The payload of a GET request is read only as a WebSocket's stream.
        if request.method() == Method::GET {
            return Ok(());
        }
        let payload = request.extract::<Payload>().await?;
        let body = payload.to_bytes_limited(MAX_BODY_BYTE_COUNT);
        let body = tokio::time::timeout(self.limits.body_timeout, body)
            .await
            .map_err(|_| RequestError::RequestTimedOut)?
            .map_err(|_| RequestError::RequestTooLarge {
                maximum_byte_count: MAX_BODY_BYTE_COUNT,
            })?
            .map_err(|error| RequestError::RequestInvalid {
                reason: error.to_string(),
            })?;
        request.set_payload(body.into());
        Ok(())
    }
}

/// Counts an attempt with a join code. Each route that takes one calls this before checking it, so
/// that no route is a faster way to guess.
pub fn check_join_code_rate(request: &HttpRequest) -> Result<(), RequestError> {
    let limiter: &Data<RequestLimiter> = request.app_data().expect("the app has no RequestLimiter");
    limiter.count_request(&limiter.join_codes, request)
}

pub(super) async fn enforce_limits(
    limiter: Data<RequestLimiter>,
    mut request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<BoxBody>> {
    if let Err(error) = limiter.check_rate(&request) {
        return Ok(request.error_response(error));
    }
    if let Err(error) = limiter.buffer_body(&mut request).await {
        return Ok(request.error_response(error));
    }
    Ok(next.call(request).await?.map_into_boxed_body())
}
