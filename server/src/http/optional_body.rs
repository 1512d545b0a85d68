use serde::de::DeserializeOwned;

use crate::errors::RequestError;

/// Parses a JSON body that a client may omit or send as null. The `Option<Json<T>>` extractor
/// would also treat an invalid body as omitted.
pub fn parse_optional_body<T: DeserializeOwned + Default>(body: &[u8]) -> Result<T, RequestError> {
    if body.is_empty() {
        return Ok(T::default());
    }
    serde_json::from_slice(body)
        .map(Option::unwrap_or_default)
        .map_err(|error| RequestError::RequestInvalid {
            reason: error.to_string(),
        })
}
