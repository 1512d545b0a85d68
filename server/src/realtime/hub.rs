//! Routes events to the open sockets. Publishing never waits, so call it after the commit.

use std::collections::{HashMap, HashSet};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::{mpsc, oneshot};
use uuid::Uuid;

use super::events::{SocketEvent, UpdatedPayment};
use crate::domain::{PaymentStatus, Timestamp};

const MAX_SOCKETS_PER_USER: usize = 10;
const MAX_GROUPS_PER_SOCKET: usize = 100;
/// Holds the result and the countdown of every round of a 100-share group after downtime.
const EVENT_QUEUE_CAPACITY: usize = 256;

/// Increases with each registration, so the lowest id is the oldest socket.
pub(super) type SocketId = u64;

/// Why a socket closes. The value is the WebSocket close code.
#[derive(Debug, Clone, Copy, PartialEq)]
pub(super) enum CloseCause {
    ClosedByClient = 1000,
    ShuttingDown = 1001,
    InternalError = 1011,
    MessageInvalid = 4400,
    /// The token has expired or its session is revoked.
    Unauthenticated = 4401,
    /// The client has stopped reading events or answering pings.
    Unresponsive = 4408,
    TooManySockets = 4429,
}

#[derive(Debug, Clone, Copy)]
pub(super) struct SocketOwner {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub token_expires_at: Timestamp,
}

/// The receiving end of one socket. Dropping it unregisters the socket.
pub(super) struct Subscription {
    pub events: mpsc::Receiver<Arc<str>>,
    pub close_signal: oneshot::Receiver<CloseCause>,
    socket_id: SocketId,
    hub: Hub,
}

#[derive(Clone, Default)]
pub struct Hub {
    registry: Arc<Mutex<Registry>>,
}

impl Hub {
    /// Sends `event` to the sockets that have joined the group.
    pub fn publish_to_group(&self, group_id: Uuid, event: &SocketEvent) {
        let mut registry = self.lock_registry();
        let socket_ids = registry.sockets_by_group.list_socket_ids(&group_id);
        registry.send_event(socket_ids, event);
    }

    /// Sends `event` to every socket of each of `user_ids`.
    pub fn publish_to_users(&self, user_ids: &[Uuid], event: &SocketEvent) {
        let mut registry = self.lock_registry();
        let socket_ids = user_ids
            .iter()
            .flat_map(|user_id| registry.sockets_by_user.list_socket_ids(user_id))
            .collect();
        registry.send_event(socket_ids, event);
    }

    /// Tells the payer the payment's new status. The other members of `group_ids`, the groups
    /// whose dues it changed, learn only that their group's collection changed.
    pub fn publish_payment_update(
        &self,
        payer_id: Uuid,
        payment_id: Uuid,
        status: PaymentStatus,
        group_ids: &[Uuid],
    ) {
        let mut registry = self.lock_registry();
        let payer_socket_ids = registry.sockets_by_user.list_socket_ids(&payer_id);
        for group_id in group_ids {
            let mut socket_ids = registry.sockets_by_group.list_socket_ids(group_id);
            socket_ids.retain(|socket_id| !payer_socket_ids.contains(socket_id));
            let event = SocketEvent::PaymentUpdate {
                group_ids: vec![*group_id],
                payment: None,
            };
            registry.send_event(socket_ids, &event);
        }
        let event = SocketEvent::PaymentUpdate {
            group_ids: group_ids.to_vec(),
            payment: Some(UpdatedPayment {
                id: payment_id,
                status,
            }),
        };
        registry.send_event(payer_socket_ids, &event);
    }

    pub fn close_session_sockets(&self, session_id: Uuid) {
        self.close_sockets(CloseCause::Unauthenticated, |owner| {
            owner.session_id == session_id
        });
    }

    pub fn close_user_sockets(&self, user_id: Uuid) {
        self.close_sockets(CloseCause::Unauthenticated, |owner| {
            owner.user_id == user_id
        });
    }

    pub fn close_expired_sockets(&self, now: Timestamp) {
        self.close_sockets(CloseCause::Unauthenticated, |owner| {
            owner.token_expires_at <= now
        });
    }

    /// A graceful shutdown would otherwise wait for the open sockets.
    pub fn close_all_sockets(&self) {
        self.close_sockets(CloseCause::ShuttingDown, |_| true);
    }

    /// A user at the limit loses the oldest socket, which is usually a dead connection.
    pub(super) fn register_socket(&self, owner: SocketOwner) -> Subscription {
        let (event_sender, events) = mpsc::channel(EVENT_QUEUE_CAPACITY);
        let (close_sender, close_signal) = oneshot::channel();
        let mut registry = self.lock_registry();

        let user_socket_ids = registry.sockets_by_user.list_socket_ids(&owner.user_id);
        if user_socket_ids.len() >= MAX_SOCKETS_PER_USER
            && let Some(oldest_socket_id) = user_socket_ids.into_iter().min()
        {
            registry.close_socket(oldest_socket_id, CloseCause::TooManySockets);
        }

        registry.last_socket_id += 1;
        let socket_id = registry.last_socket_id;
        registry.sockets_by_user.insert(owner.user_id, socket_id);
        let socket = RegisteredSocket {
            owner,
            group_ids: HashSet::new(),
            event_sender,
            close_sender,
        };
        registry.sockets.insert(socket_id, socket);
        Subscription {
            events,
            close_signal,
            socket_id,
            hub: self.clone(),
        }
    }

    fn close_sockets(&self, cause: CloseCause, is_affected: impl Fn(&SocketOwner) -> bool) {
        let mut registry = self.lock_registry();
        let socket_ids: Vec<SocketId> = registry
            .sockets
            .iter()
            .filter(|(_, socket)| is_affected(&socket.owner))
            .map(|(socket_id, _)| *socket_id)
            .collect();
        for socket_id in socket_ids {
            registry.close_socket(socket_id, cause);
        }
    }

    fn lock_registry(&self) -> MutexGuard<'_, Registry> {
        self.registry.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription {
    /// Returns false if the socket is closed or already has the maximum number of groups.
    pub fn join_group(&self, group_id: Uuid) -> bool {
        let mut registry = self.hub.lock_registry();
        let Some(socket) = registry.sockets.get_mut(&self.socket_id) else {
            return false;
        };
        if socket.group_ids.len() >= MAX_GROUPS_PER_SOCKET && !socket.group_ids.contains(&group_id)
        {
            return false;
        }
        socket.group_ids.insert(group_id);
        registry.sockets_by_group.insert(group_id, self.socket_id);
        true
    }

    pub fn leave_group(&self, group_id: Uuid) {
        let mut registry = self.hub.lock_registry();
        if let Some(socket) = registry.sockets.get_mut(&self.socket_id) {
            socket.group_ids.remove(&group_id);
        }
        registry.sockets_by_group.remove(&group_id, self.socket_id);
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.hub.lock_registry().remove_socket(self.socket_id);
    }
}

struct RegisteredSocket {
    owner: SocketOwner,
    group_ids: HashSet<Uuid>,
    event_sender: mpsc::Sender<Arc<str>>,
    close_sender: oneshot::Sender<CloseCause>,
}

#[derive(Default)]
struct Registry {
    last_socket_id: SocketId,
    sockets: HashMap<SocketId, RegisteredSocket>,
    sockets_by_user: SocketIndex,
    sockets_by_group: SocketIndex,
}

impl Registry {
    /// Closes each socket whose queue is full, so that a slow client delays nobody.
    fn send_event(&mut self, socket_ids: Vec<SocketId>, event: &SocketEvent) {
        if socket_ids.is_empty() {
            return;
        }
        let json: Arc<str> = event.to_json().into();
        for socket_id in socket_ids {
            if let Some(socket) = self.sockets.get(&socket_id)
                && socket.event_sender.try_send(Arc::clone(&json)).is_err()
            {
                self.close_socket(socket_id, CloseCause::Unresponsive);
            }
        }
    }

    fn close_socket(&mut self, socket_id: SocketId, cause: CloseCause) {
        if let Some(socket) = self.remove_socket(socket_id) {
            // This fails only when the socket's task is already ending.
            let _ = socket.close_sender.send(cause);
        }
    }

    fn remove_socket(&mut self, socket_id: SocketId) -> Option<RegisteredSocket> {
        let socket = self.sockets.remove(&socket_id)?;
        self.sockets_by_user
            .remove(&socket.owner.user_id, socket_id);
        for group_id in &socket.group_ids {
            self.sockets_by_group.remove(group_id, socket_id);
        }
        Some(socket)
    }
}

/// The sockets of each user or group. It keeps no empty entry.
#[derive(Default)]
struct SocketIndex(HashMap<Uuid, HashSet<SocketId>>);

impl SocketIndex {
    fn insert(&mut self, key: Uuid, socket_id: SocketId) {
        self.0.entry(key).or_default().insert(socket_id);
    }

    fn remove(&mut self, key: &Uuid, socket_id: SocketId) {
        if let Some(socket_ids) = self.0.get_mut(key) {
            socket_ids.remove(&socket_id);
            if socket_ids.is_empty() {
                self.0.remove(key);
            }
        }
    }

    fn list_socket_ids(&self, key: &Uuid) -> Vec<SocketId> {
        self.0.get(key).into_iter().flatten().copied().collect()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const GROUP_ID: Uuid = Uuid::from_u128(1);
    const EVENT: SocketEvent = SocketEvent::GroupStarted { group_id: GROUP_ID };

    fn subscribe_to_group(hub: &Hub) -> Subscription {
        let subscription = hub.register_socket(SocketOwner {
            user_id: Uuid::nil(),
            session_id: Uuid::nil(),
            token_expires_at: Timestamp::from_unix_milliseconds(0),
        });
        assert!(subscription.join_group(GROUP_ID));
        subscription
    }

    #[test]
    fn full_queue_closes_only_the_slow_socket() {
        let hub = Hub::default();
        let mut slow_subscription = subscribe_to_group(&hub);
        let mut fast_subscription = subscribe_to_group(&hub);

        for _ in 0..=EVENT_QUEUE_CAPACITY {
            hub.publish_to_group(GROUP_ID, &EVENT);
            assert!(fast_subscription.events.try_recv().is_ok());
        }

        let cause = slow_subscription.close_signal.try_recv();
        assert_eq!(cause, Ok(CloseCause::Unresponsive));
    }

    #[test]
    fn dropped_subscription_leaves_no_entry() {
        let hub = Hub::default();

        drop(subscribe_to_group(&hub));

        let registry = hub.lock_registry();
        assert!(registry.sockets.is_empty());
        assert!(registry.sockets_by_user.0.is_empty());
        assert!(registry.sockets_by_group.0.is_empty());
    }
}
