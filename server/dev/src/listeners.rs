use std::net::{IpAddr, Ipv4Addr, SocketAddr, TcpListener};

use anyhow::Context;
use url::Url;

const LOOPBACK: IpAddr = IpAddr::V4(Ipv4Addr::LOCALHOST);

/// The bound sockets, which always include loopback.
pub struct Listeners {
    pub sockets: Vec<TcpListener>,
    pub loopback_url: Url,
    /// The address that the app and the checkout links use.
    pub public_url: Url,
}

impl Listeners {
    pub fn bind(host: IpAddr, port: u16) -> anyhow::Result<Self> {
        let mut sockets = vec![bind_socket(host, port)?];
        let port = sockets[0].local_addr()?.port();
        let public_host = if host.is_unspecified() {
            find_local_network_address()?
        } else {
            host
        };
        if host != LOOPBACK && !host.is_unspecified() {
            sockets.push(bind_socket(LOOPBACK, port)?);
        }
        let build_url = |host| Url::parse(&format!("http://{}", SocketAddr::new(host, port)));
        Ok(Self {
            sockets,
            loopback_url: build_url(LOOPBACK)?,
            public_url: build_url(public_host)?,
        })
    }
}

fn bind_socket(host: IpAddr, port: u16) -> anyhow::Result<TcpListener> {
    TcpListener::bind((host, port)).with_context(|| format!("cannot listen on {host}, port {port}"))
}

/// Returns loopback on a computer without a network.
fn find_local_network_address() -> anyhow::Result<IpAddr> {
    let interfaces = if_addrs::get_if_addrs()?;
    let mut addresses = interfaces.iter().map(if_addrs::Interface::ip);
    let address = addresses.find(|address| address.is_ipv4() && !address.is_loopback());
    Ok(address.unwrap_or(LOOPBACK))
}
