//! Inputs that the unit tests of several rules share.

use proptest::test_runner::{Config, RngSeed};
use serde::Deserialize;
use serde::de::DeserializeOwned;

/// Reads the value at the JSON `pointer` of a file in `tests/fixtures`. The expected values in
/// those files come from an independent implementation.
pub fn read_vectors<Vector: DeserializeOwned>(file_name: &str, pointer: &str) -> Vec<Vector> {
    let path = format!("{}/tests/fixtures/{file_name}", env!("CARGO_MANIFEST_DIR"));
    let document: serde_json::Value =
        serde_json::from_str(&std::fs::read_to_string(path).unwrap()).unwrap();
    let vectors = Vec::deserialize(document.pointer(pointer).unwrap()).unwrap();
    assert!(
        !vectors.is_empty(),
        "{file_name} has no vectors at {pointer}"
    );
    vectors
}

/// A fixed seed makes a failing property fail on every machine.
pub fn create_property_config() -> Config {
    Config {
        cases: 512,
        rng_seed: RngSeed::Fixed(2027),
        failure_persistence: None,
        ..Config::default()
    }
}
