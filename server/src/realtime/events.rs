//! The JSON text messages of the socket.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{PaymentStatus, Timestamp};

/// A message from the server.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type")]
pub enum SocketEvent {
    /// The first event of every socket. `groupIds` are the user's active groups.
    #[serde(rename = "connected", rename_all = "camelCase")]
    Connected {
        group_ids: Vec<Uuid>,
        server_time: Timestamp,
    },
    /// Lets a client that cannot observe pings detect a dead connection.
    #[serde(rename = "heartbeat", rename_all = "camelCase")]
    Heartbeat { server_time: Timestamp },
    #[serde(rename = "joined")]
    Joined { channel: String },
    /// The user holds no share in the channel's group, or the socket has too many channels.
    #[serde(rename = "join:refused")]
    JoinRefused { channel: String },
    /// One of the user's groups has started. It needs no channel.
    #[serde(rename = "group:started", rename_all = "camelCase")]
    GroupStarted { group_id: Uuid },
    /// The group's next draw. It is sent on joining and after each result.
    #[serde(rename = "draw:countdown", rename_all = "camelCase")]
    DrawCountdown {
        group_id: Uuid,
        round_id: Uuid,
        draw_at: Timestamp,
        server_time: Timestamp,
    },
    #[serde(rename = "draw:result", rename_all = "camelCase")]
    DrawResult {
        group_id: Uuid,
        round_id: Uuid,
        winner_share_id: Uuid,
        seed: String,
    },
    /// The amounts collected in `groupIds` have changed, or the user's own payment has.
    #[serde(rename = "payment:update", rename_all = "camelCase")]
    PaymentUpdate {
        group_ids: Vec<Uuid>,
        /// Null for everyone but the payer.
        #[schema(required)]
        payment: Option<UpdatedPayment>,
    },
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct UpdatedPayment {
    pub id: Uuid,
    pub status: PaymentStatus,
}

impl SocketEvent {
    pub(super) fn to_json(&self) -> String {
        serde_json::to_string(self).expect("SocketEvent has only string keys")
    }
}

/// A message from the client. A channel is `group:{id}`.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum SocketCommand {
    Join { channel: String },
    Leave { channel: String },
}
