//! The test server, its clients, and builders that go through the API.

mod app;
mod builders;
mod client;
mod json;
mod push_recorder;

pub use app::{START_DATE, TestApp, create_http_client, parse_time, spawn_server};
pub use builders::build_group_terms;
pub use client::{ApiClient, ApiResponse, Member};
pub use json::{get_string, select_field, select_fields};
pub use push_recorder::{PushBehavior, PushRecorder, RecordedPush};
