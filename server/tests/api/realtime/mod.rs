mod connections;
mod events;
mod socket;

pub use socket::TestSocket;
