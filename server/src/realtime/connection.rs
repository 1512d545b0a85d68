//! The task that serves one socket.

use std::convert::Infallible;
use std::time::Duration;

use actix_ws::{CloseReason, Closed, Message, MessageStream, Session};
use futures_util::StreamExt;
use tokio::time::timeout;
use uuid::Uuid;

use super::events::{SocketCommand, SocketEvent};
use super::hub::{CloseCause, Subscription};
use super::queries;
use crate::http::State;
use crate::rounds::queries::find_next_draw;

/// Shorter than the idle timeouts of carriers' NAT gateways.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const MAX_UNANSWERED_PING_COUNT: u32 = 2;
/// actix-ws waits without limit once its queue is full.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

type Result<T> = std::result::Result<T, CloseCause>;

impl From<sqlx::Error> for CloseCause {
    fn from(error: sqlx::Error) -> Self {
        tracing::error!(%error, "socket query failed");
        Self::InternalError
    }
}

pub(super) struct Connection {
    pub state: State,
    pub user_id: Uuid,
    pub subscription: Subscription,
    pub sender: Session,
}

impl Connection {
    pub async fn serve(mut self, messages: MessageStream) {
        let Err(cause) = self.exchange_messages(messages).await;
        drop(self.subscription);
        let reason = CloseReason {
            code: (cause as u16).into(),
            description: None,
        };
        // A client that is gone or unresponsive cannot be told the cause.
        let _ = wait_for_send(self.sender.close(Some(reason))).await;
    }

    async fn exchange_messages(&mut self, mut messages: MessageStream) -> Result<Infallible> {
        let readers = &self.state.database.readers;
        let event = SocketEvent::Connected {
            group_ids: queries::list_active_group_ids(readers, self.user_id).await?,
            server_time: self.state.now(),
        };
        self.send_event(&event).await?;

        let mut heartbeat_ticks = self
            .state
            .gateways
            .clock
            .create_interval(HEARTBEAT_INTERVAL);
        let mut unanswered_ping_count = 0;
        loop {
            tokio::select! {
                biased;
                cause = &mut self.subscription.close_signal => {
                    return Err(cause.unwrap_or(CloseCause::InternalError));
                }
                Some(json) = self.subscription.events.recv() => {
                    wait_for_send(self.sender.text(&*json)).await?;
                }
                Some(()) = heartbeat_ticks.next() => {
                    if unanswered_ping_count == MAX_UNANSWERED_PING_COUNT {
                        return Err(CloseCause::Unresponsive);
                    }
                    unanswered_ping_count += 1;
                    self.send_heartbeat().await?;
                }
                message = messages.recv() => {
                    unanswered_ping_count = 0;
                    let message = message.ok_or(CloseCause::ClosedByClient)?;
                    self.handle_message(message.map_err(|_| CloseCause::MessageInvalid)?).await?;
                }
            }
        }
    }

    async fn handle_message(&mut self, message: Message) -> Result<()> {
        match message {
            Message::Text(text) => {
                let command = serde_json::from_str(&text);
                self.handle_command(command.map_err(|_| CloseCause::MessageInvalid)?)
                    .await
            }
            Message::Ping(payload) => wait_for_send(self.sender.pong(&payload)).await,
            Message::Pong(_) | Message::Nop => Ok(()),
            Message::Close(_) => Err(CloseCause::ClosedByClient),
            Message::Binary(_) | Message::Continuation(_) => Err(CloseCause::MessageInvalid),
        }
    }

    async fn handle_command(&mut self, command: SocketCommand) -> Result<()> {
        match command {
            SocketCommand::Join { channel } => self.join_channel(channel).await,
            SocketCommand::Leave { channel } => {
                self.subscription.leave_group(parse_channel(&channel)?);
                Ok(())
            }
        }
    }

    async fn join_channel(&mut self, channel: String) -> Result<()> {
        let group_id = parse_channel(&channel)?;
        let readers = &self.state.database.readers;
        let is_joined = queries::is_share_holder(readers, group_id, self.user_id).await?
            && self.subscription.join_group(group_id);
        if !is_joined {
            return self.send_event(&SocketEvent::JoinRefused { channel }).await;
        }

        let next_draw = find_next_draw(readers, group_id).await?;
        self.send_event(&SocketEvent::Joined { channel }).await?;
        if let Some(next_draw) = next_draw {
            let event = SocketEvent::DrawCountdown {
                group_id,
                round_id: next_draw.round_id,
                draw_at: next_draw.draw_at,
                server_time: self.state.now(),
            };
            self.send_event(&event).await?;
        }
        Ok(())
    }

    async fn send_heartbeat(&mut self) -> Result<()> {
        wait_for_send(self.sender.ping(b"")).await?;
        let server_time = self.state.now();
        self.send_event(&SocketEvent::Heartbeat { server_time })
            .await
    }

    async fn send_event(&mut self, event: &SocketEvent) -> Result<()> {
        wait_for_send(self.sender.text(event.to_json())).await
    }
}

async fn wait_for_send(send: impl Future<Output = std::result::Result<(), Closed>>) -> Result<()> {
    timeout(SEND_TIMEOUT, send)
        .await
        .map_err(|_| CloseCause::Unresponsive)?
        .map_err(|Closed| CloseCause::ClosedByClient)
}

/// Reads the group id of `group:{id}`.
fn parse_channel(channel: &str) -> Result<Uuid> {
    channel
        .strip_prefix("group:")
        .and_then(|group_id| group_id.parse().ok())
        .ok_or(CloseCause::MessageInvalid)
}
