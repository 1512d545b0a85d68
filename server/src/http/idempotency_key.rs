use actix_web::HttpRequest;

use crate::errors::RequestError;

const HEADER_NAME: &str = "Idempotency-Key";
const MAX_KEY_LENGTH: usize = 128;

/// Returns `None` without the header, and refuses a malformed one.
pub fn find_idempotency_key(request: &HttpRequest) -> Result<Option<&str>, RequestError> {
    let has_header = request.headers().contains_key(HEADER_NAME);
    has_header.then(|| get_idempotency_key(request)).transpose()
}

pub fn get_idempotency_key(request: &HttpRequest) -> Result<&str, RequestError> {
    let header_value = request.headers().get(HEADER_NAME);
    header_value
        .and_then(|value| value.to_str().ok())
        .filter(|key| (1..=MAX_KEY_LENGTH).contains(&key.len()))
        .ok_or_else(|| RequestError::RequestInvalid {
            reason: format!("{HEADER_NAME} must have 1 to {MAX_KEY_LENGTH} ASCII characters"),
        })
}
