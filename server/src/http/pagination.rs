//! Keyset pagination. A cursor is the sort key of the previous page's last item.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::errors::{RequestError, Result};

const DEFAULT_LIMIT: u32 = 50;
const MAX_LIMIT: u32 = 200;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<Item> {
    pub items: Vec<Item>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<Item> Page<Item> {
    /// For a list that is short by construction.
    pub fn from_all_items(items: Vec<Item>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    pub fn map_items<Mapped>(self, map_item: impl FnMut(Item) -> Mapped) -> Page<Mapped> {
        Page {
            items: self.items.into_iter().map(map_item).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    #[param(minimum = 1, maximum = 200, default = 50)]
    pub limit: Option<u32>,
}

impl PageQuery {
    /// The sort key after which the page starts, or `None` for the first page.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> Result<Option<Key>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok();
        let key = json.and_then(|json| serde_json::from_slice(&json).ok());
        let key = key.ok_or_else(|| RequestError::RequestInvalid {
            reason: "cursor is not a nextCursor of this list".to_owned(),
        })?;
        Ok(Some(key))
    }

    /// The `LIMIT` of the query: one row more than the page, to learn whether another page follows.
    pub fn get_row_limit(&self) -> Result<u32> {
        match self.limit.unwrap_or(DEFAULT_LIMIT) {
            limit @ 1..=MAX_LIMIT => Ok(limit + 1),
            _ => Err(RequestError::ValueOutOfRange {
                field: "limit",
                minimum: 1,
                maximum: MAX_LIMIT.into(),
            }
            .into()),
        }
    }

    /// Builds the page from the rows of a query that used [`Self::get_row_limit`].
    pub fn build_page<Item, Key: Serialize>(
        &self,
        mut items: Vec<Item>,
        get_sort_key: impl Fn(&Item) -> Key,
    ) -> Page<Item> {
        let limit = self.limit.unwrap_or(DEFAULT_LIMIT) as usize;
        let has_next_page = items.len() > limit;
        items.truncate(limit);
        let next_cursor = items.last().filter(|_| has_next_page).map(|last_item| {
            BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_sort_key(last_item)).to_string())
        });
        Page { items, next_cursor }
    }
}
