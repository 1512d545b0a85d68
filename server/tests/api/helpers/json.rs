//! Reads the fields of response bodies.

use serde::Serialize;
use serde_json::{Value, json};

#[track_caller]
pub fn get_string(object: &Value, key: &str) -> String {
    let Some(text) = object[key].as_str() else {
        panic!("{key} is not a string in {object}");
    };
    text.to_owned()
}

/// The value of `key` in each of `items`, which is a JSON array or a slice.
pub fn select_field(items: impl Serialize, key: &str) -> Value {
    map_items(items, |item| item[key].clone())
}

/// Reduces each of `items` to the array of its values for `keys`.
pub fn select_fields(items: impl Serialize, keys: &[&str]) -> Value {
    map_items(items, |item| {
        keys.iter().map(|key| item[key].clone()).collect()
    })
}

fn map_items(items: impl Serialize, convert: impl Fn(&Value) -> Value) -> Value {
    let items = json!(items);
    items
        .as_array()
        .expect("items is no array")
        .iter()
        .map(convert)
        .collect()
}
