//! Parsers of single values. Each message continues a sentence that starts with the variable's name.

use std::collections::HashSet;
use std::fmt::Display;
use std::net::IpAddr;
use std::str::FromStr;

use anyhow::{Result, anyhow, ensure};
use url::Url;

use crate::gateways::smtp_sms::NUMBER_PLACEHOLDER;

const MIN_SECRET_LENGTH: usize = 32;
const MIN_DISTINCT_CHARACTER_COUNT: usize = 10;

pub(super) fn parse_value<T: FromStr<Err: Display>>(text: &str) -> Result<T> {
    text.parse().map_err(|error| anyhow!("is invalid: {error}"))
}

pub(super) fn parse_secret(text: &str) -> Result<String> {
    let distinct_character_count = text.chars().collect::<HashSet<_>>().len();
    ensure!(
        text.len() >= MIN_SECRET_LENGTH && distinct_character_count >= MIN_DISTINCT_CHARACTER_COUNT,
        "is weak: use at least {MIN_SECRET_LENGTH} random characters, as from `openssl rand -hex 32`"
    );
    Ok(text.to_owned())
}

pub(super) fn parse_address_list(text: &str) -> Result<Vec<IpAddr>> {
    text.split(',')
        .map(|address| parse_value(address.trim()))
        .collect()
}

pub(super) fn parse_http_url(text: &str) -> Result<Url> {
    let url: Url = parse_value(text)?;
    ensure!(
        url.scheme() == "https" || url.scheme() == "http" && is_loopback_url(&url),
        "must start with https://, or with http:// for a loopback host"
    );
    Ok(url)
}

pub(super) fn parse_smtp_url(text: &str) -> Result<Url> {
    let url: Url = parse_value(text)?;
    let is_plain_allowed = url.query() == Some("tls=required") || is_loopback_url(&url);
    ensure!(
        url.scheme() == "smtps" || url.scheme() == "smtp" && is_plain_allowed,
        "must be smtps://HOST or smtp://HOST?tls=required, or smtp://HOST for a loopback host"
    );
    Ok(url)
}

pub(super) fn parse_recipient(text: &str) -> Result<String> {
    let sample_address = text.replace(NUMBER_PLACEHOLDER, "0");
    ensure!(
        text.contains(NUMBER_PLACEHOLDER) && sample_address.parse::<lettre::Address>().is_ok(),
        "must be a mail address that contains {NUMBER_PLACEHOLDER}"
    );
    Ok(text.to_owned())
}

pub(super) fn is_loopback_url(url: &Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback())
}

pub(super) fn is_private_address(address: IpAddr) -> bool {
    match address {
        IpAddr::V4(address) => address.is_loopback() || address.is_private(),
        IpAddr::V6(address) => address.is_loopback() || address.is_unique_local(),
    }
}
