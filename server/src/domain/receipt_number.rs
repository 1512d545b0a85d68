use serde::{Serialize, Serializer};
use utoipa::ToSchema;

/// A receipt's number as printed, such as `ZUR-000412`.
#[derive(Debug, Clone, Copy, PartialEq, sqlx::Type, ToSchema)]
#[sqlx(transparent)]
#[schema(value_type = String)]
pub struct ReceiptNumber(pub i64);

impl std::fmt::Display for ReceiptNumber {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        write!(formatter, "ZUR-{:06}", self.0)
    }
}

impl Serialize for ReceiptNumber {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}
