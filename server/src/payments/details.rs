//! A payment as its payer sees it.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::breakdown::{self, PaymentAllocation, PaymentLine};
use super::queries::{self, PaymentRecord};
use crate::domain::Timestamp;
use crate::domain::payment_deadlines::get_expiry_time;
use crate::errors::{RequestError, Result};
use crate::state::AppState;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    #[serde(flatten)]
    pub record: PaymentRecord,
    /// When the payment expires if it is still initiated.
    pub expires_at: Timestamp,
    /// Planned while initiated, applied once confirmed, and empty when failed or expired.
    pub allocations: Vec<PaymentAllocation>,
    pub lines: Vec<PaymentLine>,
}

pub async fn get_payment(state: &AppState, user_id: Uuid, payment_id: Uuid) -> Result<Payment> {
    // One snapshot, because confirmation replaces the allocations.
    let mut snapshot = state.database.readers.begin().await?;
    let record = queries::find_payment(&mut snapshot, user_id, payment_id)
        .await?
        .ok_or(RequestError::NotFound)?;
    let paid_at = record.confirmed_at.unwrap_or(record.created_at);
    let allocated_dues = queries::list_allocated_dues(&mut snapshot, payment_id, paid_at).await?;
    Ok(Payment {
        expires_at: get_expiry_time(record.created_at),
        allocations: breakdown::build_allocations(&allocated_dues, paid_at),
        lines: breakdown::build_lines(&allocated_dues, paid_at),
        record,
    })
}
