use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::io::AsyncReadExt;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::client::ClientRequestBuilder;
use tokio_tungstenite::tungstenite::protocol::frame::coding::OpCode;
use tokio_tungstenite::tungstenite::{self, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use zur::domain::Timestamp;
use zur::realtime::events::SocketEvent;

use crate::helpers::{Member, TestApp, get_string};

/// Fails a test that would otherwise hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

pub fn build_handshake(app: &TestApp, path: &str) -> ClientRequestBuilder {
    let url = format!("ws://{}{path}", app.base_url.authority());
    ClientRequestBuilder::new(url.parse().unwrap())
}

impl TestSocket {
    pub async fn open(handshake: ClientRequestBuilder) -> tungstenite::Result<Self> {
        Ok(Self(connect_async(handshake).await?.0))
    }

    /// Connects with the bearer header and consumes the `connected` event.
    pub async fn connect(app: &TestApp, member: &Member) -> Self {
        let authorization = format!("Bearer {}", member.get_access_token().await);
        let handshake = build_handshake(app, "/ws").with_header("Authorization", authorization);
        let mut socket = Self::open(handshake).await.unwrap();
        assert_eq!(socket.receive_event().await["type"], "connected");
        socket
    }

    /// Connects, joins an active group and consumes the events that answer the join.
    pub async fn connect_to_group(app: &TestApp, member: &Member, group: &Value) -> Self {
        let mut socket = Self::connect(app, member).await;
        assert_eq!(socket.request_join(group).await["type"], "joined");
        assert_eq!(socket.receive_event().await["type"], "draw:countdown");
        socket
    }

    pub async fn send_message(&mut self, message: Message) {
        self.0.send(message).await.unwrap();
    }

    pub async fn send_command(&mut self, command_type: &str, group: &Value) {
        let channel = format!("group:{}", get_string(group, "id"));
        let command = json!({ "type": command_type, "channel": channel });
        self.send_message(Message::text(command.to_string())).await;
    }

    /// Returns the server's answer.
    pub async fn request_join(&mut self, group: &Value) -> Value {
        self.send_command("join", group).await;
        self.receive_event().await
    }

    pub async fn receive_message(&mut self) -> Message {
        let message = timeout(RECEIVE_TIMEOUT, self.0.next()).await;
        message.expect("no message arrived").unwrap().unwrap()
    }

    pub async fn receive_event(&mut self) -> Value {
        serde_json::from_str(self.receive_message().await.to_text().unwrap()).unwrap()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    /// Returns the opcode and the payload of the next frame, which has at most 125 bytes. It reads
    /// the TCP stream, because tungstenite answers each ping that it reads.
    pub async fn receive_raw_frame(&mut self) -> (OpCode, Vec<u8>) {
        let stream = self.0.get_mut();
        let first_byte = timeout(RECEIVE_TIMEOUT, stream.read_u8()).await;
        let opcode = OpCode::from(first_byte.expect("no frame arrived").unwrap() & 0x0F);
        let mut payload = vec![0; stream.read_u8().await.unwrap().into()];
        stream.read_exact(&mut payload).await.unwrap();
        (opcode, payload)
    }

    /// Returns every event published so far, by reading up to a sentinel that it publishes itself.
    pub async fn drain_events(&mut self, app: &TestApp, member: &Member) -> Vec<Value> {
        let sentinel = SocketEvent::Heartbeat {
            server_time: Timestamp::from_unix_milliseconds(0),
        };
        app.state.hub.publish_to_users(&[member.id], &sentinel);
        let mut events = Vec::new();
        loop {
            match self.receive_event().await {
                event if event == json!(sentinel) => return events,
                event => events.push(event),
            }
        }
    }
}
