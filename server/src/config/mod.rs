//! The production configuration, read from environment variables. `docs/operations.md` lists them.

#[cfg(test)]
mod tests;
mod values;
mod variables;

use std::collections::HashMap;
use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;
use std::time::Duration;

use self::values::{
    is_loopback_url, is_private_address, parse_address_list, parse_http_url, parse_recipient,
    parse_secret, parse_smtp_url, parse_value,
};
use self::variables::VariableReader;
use crate::gateways::gorush::GorushSettings;
use crate::gateways::http_payment::PaymentProviderSettings;
use crate::gateways::smtp_sms::SmtpSettings;
use crate::http::limits::RequestLimits;
use crate::state::Settings;

pub const DATA_DIRECTORY_VARIABLE: &str = "ZUR_DATA_DIRECTORY";

const GATEWAY_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Config {
    pub settings: Settings,
    pub listen_address: SocketAddr,
    pub tls_files: Option<TlsFiles>,
    pub limits: RequestLimits,
    pub smtp: SmtpSettings,
    pub payment_provider: PaymentProviderSettings,
    pub push_relay: Option<GorushSettings>,
}

/// PEM files.
pub struct TlsFiles {
    pub certificate_path: PathBuf,
    pub key_path: PathBuf,
}

/// One line per problem. No line quotes a value, which could be a secret.
#[derive(Debug, thiserror::Error)]
#[error("the configuration is invalid:\n  {}", .problems.join("\n  "))]
pub struct ConfigError {
    problems: Vec<String>,
}

impl Config {
    pub fn parse(variables: HashMap<String, String>) -> Result<Self, ConfigError> {
        let mut reader = VariableReader::new(variables);
        let config = read_config(&mut reader);
        let problems = reader.into_problems();
        config
            .filter(|_| problems.is_empty())
            .ok_or(ConfigError { problems })
    }
}

/// Each function here reads all of its variables before it gives up, so that every problem is listed.
fn read_config(reader: &mut VariableReader) -> Option<Config> {
    let settings = read_settings(reader);
    let listen_address: Option<SocketAddr> =
        reader.read_required("ZUR_LISTEN_ADDRESS", parse_value);
    let tls_files = read_tls_files(reader);
    let limits = read_limits(reader);
    let smtp = read_smtp_settings(reader);
    let payment_provider = read_payment_provider_settings(reader);
    let push_relay = read_push_relay_settings(reader);

    if tls_files.is_none() {
        check_plain_http(reader, listen_address?.ip(), settings.as_ref(), &limits);
    }
    Some(Config {
        settings: settings?,
        listen_address: listen_address?,
        tls_files,
        limits,
        smtp: smtp?,
        payment_provider: payment_provider?,
        push_relay,
    })
}

fn check_plain_http(
    reader: &mut VariableReader,
    listen_address: IpAddr,
    settings: Option<&Settings>,
    limits: &RequestLimits,
) {
    let is_local_only = listen_address.is_loopback()
        && settings.is_none_or(|settings| is_loopback_url(&settings.public_url));
    if !is_private_address(listen_address) {
        reader.add_problem(
            "ZUR_LISTEN_ADDRESS",
            "must be a loopback or private address unless ZUR_TLS_CERTIFICATE_PATH and \
             ZUR_TLS_KEY_PATH are set",
        );
    } else if !is_local_only && limits.trusted_proxies.is_empty() {
        reader.add_problem(
            "ZUR_TRUSTED_PROXIES",
            "must name the TLS proxy unless ZUR_TLS_CERTIFICATE_PATH and ZUR_TLS_KEY_PATH are set",
        );
    }
}

fn read_settings(reader: &mut VariableReader) -> Option<Settings> {
    let data_directory = reader.read_required(DATA_DIRECTORY_VARIABLE, parse_value);
    let public_url = reader.read_required("ZUR_PUBLIC_URL", parse_http_url);
    let token_secret = reader.read_required("ZUR_TOKEN_SECRET", parse_secret);
    let code_secret = reader.read_required("ZUR_CODE_SECRET", parse_secret);
    if code_secret.is_some() && code_secret == token_secret {
        reader.add_problem("ZUR_CODE_SECRET", "must differ from ZUR_TOKEN_SECRET");
    }
    Some(Settings {
        data_directory: data_directory?,
        public_url: public_url?,
        token_secret: token_secret?,
        code_secret: code_secret?,
    })
}

fn read_tls_files(reader: &mut VariableReader) -> Option<TlsFiles> {
    if !reader.has_prefix("ZUR_TLS_") {
        return None;
    }
    let certificate_path = reader.read_required("ZUR_TLS_CERTIFICATE_PATH", parse_value);
    let key_path = reader.read_required("ZUR_TLS_KEY_PATH", parse_value);
    Some(TlsFiles {
        certificate_path: certificate_path?,
        key_path: key_path?,
    })
}

fn read_limits(reader: &mut VariableReader) -> RequestLimits {
    let defaults = RequestLimits::default();
    RequestLimits {
        requests_per_minute: reader
            .read_optional("ZUR_REQUESTS_PER_MINUTE", parse_value)
            .unwrap_or(defaults.requests_per_minute),
        sign_in_requests_per_minute: reader
            .read_optional("ZUR_SIGN_IN_REQUESTS_PER_MINUTE", parse_value)
            .unwrap_or(defaults.sign_in_requests_per_minute),
        join_code_lookups_per_minute: reader
            .read_optional("ZUR_JOIN_CODE_LOOKUPS_PER_MINUTE", parse_value)
            .unwrap_or(defaults.join_code_lookups_per_minute),
        trusted_proxies: reader
            .read_optional("ZUR_TRUSTED_PROXIES", parse_address_list)
            .unwrap_or_default(),
        ..defaults
    }
}

fn read_smtp_settings(reader: &mut VariableReader) -> Option<SmtpSettings> {
    let server_url = reader.read_required("ZUR_SMTP_URL", parse_smtp_url);
    let sender = reader.read_required("ZUR_SMS_SENDER", parse_value);
    let recipient_template = reader.read_required("ZUR_SMS_RECIPIENT", parse_recipient);
    Some(SmtpSettings {
        server_url: server_url?,
        sender: sender?,
        recipient_template: recipient_template?,
        timeout: GATEWAY_TIMEOUT,
    })
}

fn read_payment_provider_settings(reader: &mut VariableReader) -> Option<PaymentProviderSettings> {
    let base_url = reader.read_required("ZUR_PAYMENT_URL", parse_http_url);
    let api_key = reader.read_required("ZUR_PAYMENT_API_KEY", parse_value);
    let webhook_secret = reader.read_required("ZUR_PAYMENT_WEBHOOK_SECRET", parse_secret);
    Some(PaymentProviderSettings {
        base_url: base_url?,
        api_key: api_key?,
        webhook_secret: webhook_secret?,
        timeout: GATEWAY_TIMEOUT,
    })
}

fn read_push_relay_settings(reader: &mut VariableReader) -> Option<GorushSettings> {
    if !reader.has_prefix("ZUR_PUSH_") {
        return None;
    }
    let base_url = reader.read_required("ZUR_PUSH_URL", parse_http_url);
    let bearer_token = reader.read_optional("ZUR_PUSH_BEARER_TOKEN", parse_value);
    let ios_bundle_id = reader.read_required("ZUR_PUSH_IOS_BUNDLE_ID", parse_value);
    Some(GorushSettings {
        base_url: base_url?,
        bearer_token,
        ios_bundle_id: ios_bundle_id?,
        timeout: GATEWAY_TIMEOUT,
    })
}
