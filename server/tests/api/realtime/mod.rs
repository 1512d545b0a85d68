mod connections;
mod events;
mod heartbeat;
mod socket;

pub use socket::TestSocket;
