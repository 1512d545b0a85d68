//! How an amount is split over dues.

use std::cmp::Reverse;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Santim;

/// A due with a balance above zero.
#[derive(Debug, Clone, PartialEq)]
pub struct OpenDue {
    pub id: Uuid,
    pub group_id: Uuid,
    pub share_index: u32,
    pub due_date: NaiveDate,
    pub is_overdue: bool,
    pub balance: Santim,
}

impl OpenDue {
    /// Dues are paid in ascending order of this key: overdue first, then the oldest date, the
    /// lowest group id and the lowest share index.
    pub fn get_priority_key(&self) -> impl Ord + use<> {
        (
            Reverse(self.is_overdue),
            self.due_date,
            self.group_id,
            self.share_index,
        )
    }
}

/// Lets the functions below take any record that contains an [`OpenDue`].
impl AsRef<OpenDue> for OpenDue {
    fn as_ref(&self) -> &OpenDue {
        self
    }
}

#[derive(Debug, PartialEq)]
pub struct Allocation<'dues, Due> {
    pub due: &'dues Due,
    pub amount: Santim,
}

#[derive(Debug, PartialEq)]
pub struct Split<'dues, Due> {
    /// In priority order. Only the last one can be less than its due's balance.
    pub allocations: Vec<Allocation<'dues, Due>>,
    /// The part of the amount that no due could take.
    pub remainder: Santim,
}

#[derive(Debug, PartialEq, thiserror::Error, Serialize, Deserialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum AllocationError {
    #[error("no due in scope has a balance")]
    NoOpenDues,
    #[error("amount must be at least {} santim, the smallest balance in scope", minimum_amount.0)]
    #[serde(rename_all = "camelCase")]
    AmountBelowMinimum { minimum_amount: Santim },
    #[error("amount must be at most {} santim, the sum of the balances in scope", maximum_amount.0)]
    #[serde(rename_all = "camelCase")]
    AmountExceedsDues { maximum_amount: Santim },
}

/// Splits `amount` over `dues` in priority order, filling each balance before the next.
pub fn allocate_payment<'dues, Due: AsRef<OpenDue>>(
    dues: impl IntoIterator<Item = &'dues Due>,
    amount: Santim,
) -> Split<'dues, Due> {
    let mut ordered_dues: Vec<&Due> = dues.into_iter().collect();
    ordered_dues.sort_by_key(|due| due.as_ref().get_priority_key());

    let mut allocations = Vec::new();
    let mut remainder = amount;
    for due in ordered_dues {
        if remainder <= Santim::ZERO {
            break;
        }
        let amount = remainder.min(due.as_ref().balance);
        allocations.push(Allocation { due, amount });
        remainder -= amount;
    }
    Split {
        allocations,
        remainder,
    }
}

/// Checks that a typed `amount` lies between the smallest balance of `dues` and their sum.
pub fn check_typed_amount<Due: AsRef<OpenDue>>(
    dues: &[Due],
    amount: Santim,
) -> Result<(), AllocationError> {
    let balances = dues.iter().map(|due| due.as_ref().balance);
    let minimum_amount = balances.clone().min().ok_or(AllocationError::NoOpenDues)?;
    let maximum_amount = balances.sum();
    if amount < minimum_amount {
        return Err(AllocationError::AmountBelowMinimum { minimum_amount });
    }
    if amount > maximum_amount {
        return Err(AllocationError::AmountExceedsDues { maximum_amount });
    }
    Ok(())
}

#[cfg(test)]
mod tests;
