use std::sync::Arc;
use std::time::Duration;

use futures_util::stream::{self, BoxStream, StreamExt};
use serde_json::json;
use tokio::sync::Semaphore;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::protocol::frame::coding::{Control, Data, OpCode};
use zur::domain::Timestamp;
use zur::gateways::clock::Clock;

use super::socket::TestSocket;
use crate::helpers::TestApp;

/// A clock whose intervals tick once for each permit of `ticks`.
struct ManualIntervalClock {
    clock: Arc<dyn Clock>,
    ticks: Arc<Semaphore>,
}

impl Clock for ManualIntervalClock {
    fn now(&self) -> Timestamp {
        self.clock.now()
    }

    fn create_interval(&self, _period: Duration) -> BoxStream<'static, ()> {
        stream::repeat(self.ticks.clone())
            .then(async |ticks| ticks.acquire().await.unwrap().forget())
            .boxed()
    }
}

async fn connect_with_manual_ticks() -> (TestApp, TestSocket, Arc<Semaphore>) {
    let ticks = Arc::new(Semaphore::new(0));
    let app = TestApp::spawn_with_gateways(|gateways| {
        let (clock, ticks) = (gateways.clock.clone(), ticks.clone());
        gateways.clock = Arc::new(ManualIntervalClock { clock, ticks });
    })
    .await;
    let socket = TestSocket::connect(&app, &app.create_member("Selam Tesfaye").await).await;
    (app, socket, ticks)
}

#[tokio::test]
async fn heartbeat_is_a_ping_and_an_event_with_the_server_time() {
    let (app, mut socket, ticks) = connect_with_manual_ticks().await;

    ticks.add_permits(1);

    assert!(socket.receive_message().await.is_ping());
    let expected_event = json!({ "type": "heartbeat", "serverTime": app.state.now() });
    assert_eq!(socket.receive_event().await, expected_event);
}

#[tokio::test]
async fn two_unanswered_pings_close_the_socket() {
    let (_app, mut socket, ticks) = connect_with_manual_ticks().await;

    ticks.add_permits(3);

    for expected_opcode in [OpCode::Control(Control::Ping), OpCode::Data(Data::Text)].repeat(2) {
        assert_eq!(socket.receive_raw_frame().await.0, expected_opcode);
    }
    let close_frame = (
        OpCode::Control(Control::Close),
        4408_u16.to_be_bytes().into(),
    );
    assert_eq!(socket.receive_raw_frame().await, close_frame);
}

#[tokio::test]
async fn answered_pings_keep_the_socket_open() {
    let (_app, mut socket, ticks) = connect_with_manual_ticks().await;

    for _ in 0..5 {
        ticks.add_permits(1);
        assert!(socket.receive_message().await.is_ping());
        assert_eq!(socket.receive_event().await["type"], "heartbeat");
        // The server's pong shows that it has read the client's, which tungstenite sent earlier.
        socket.send_message(Message::Ping("1".into())).await;
        assert!(socket.receive_message().await.is_pong());
    }
}
