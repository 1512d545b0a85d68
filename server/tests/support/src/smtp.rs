use std::net::Ipv4Addr;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc;
use url::Url;

/// The listener refuses this number, quoting it as real servers do.
pub const REFUSED_PHONE: &str = "+251999999999";

pub struct Mail {
    pub recipient: String,
    pub text: String,
}

/// An SMTP server on a loopback port that hands over each mail it accepts.
pub struct SmtpListener {
    pub url: Url,
    pub mails: mpsc::UnboundedReceiver<Mail>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let (listener, url) = bind_listener("smtp").await;
        let (sender, mails) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_session(stream, sender.clone()));
            }
        });
        Self { url, mails }
    }
}

/// A client can connect to the listener, and gets no answer unless the caller accepts and serves it.
pub async fn bind_listener(scheme: &str) -> (TcpListener, Url) {
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).await.unwrap();
    let url = format!("{scheme}://{}", listener.local_addr().unwrap());
    (listener, url.parse().unwrap())
}

async fn serve_session(
    mut stream: TcpStream,
    mails: mpsc::UnboundedSender<Mail>,
) -> anyhow::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if let Some(address) = command.strip_prefix("RCPT TO:") {
            recipient = address.trim_matches(['<', '>']).to_owned();
        }
        if recipient.starts_with(&REFUSED_PHONE[1..]) {
            writer
                .write_all(format!("550 {recipient} is unknown\r\n").as_bytes())
                .await?;
            continue;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &(line + "\n");
            }
            let (recipient, text) = (recipient.clone(), decode_body(&message));
            mails.send(Mail { recipient, text })?;
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

fn decode_body(message: &str) -> String {
    let (headers, body) = message.split_once("\n\n").unwrap();
    if !headers.contains("Content-Transfer-Encoding: base64") {
        return body.trim_end().to_owned();
    }
    String::from_utf8(BASE64_STANDARD.decode(body.replace('\n', "")).unwrap()).unwrap()
}
