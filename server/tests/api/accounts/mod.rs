mod deletion;
mod erasure;
mod export;
mod profile;
mod sessions;
