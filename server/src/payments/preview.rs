//! Splits a requested payment over the member's current balances, without writing anything.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use super::breakdown::{self, PaymentAllocation, PaymentLine};
use super::queries::{self, AllocatedDue, PendingPayment};
use crate::domain::allocation::{AllocationError, allocate_payment, check_typed_amount};
use crate::domain::{Santim, Timestamp};
use crate::dues::queries::{PayableDue, list_payable_dues};
use crate::errors::{PaymentError, RequestError, Result};
use crate::state::AppState;

const MAX_DUE_COUNT: usize = 2000;

/// Which open dues to pay, and how much. Each filter that is present narrows the scope.
#[derive(Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", default)]
pub struct PaymentScope {
    /// Without it, the scope is paid in full, and `dueIds` or `isDueNow` is required.
    pub amount: Option<Santim>,
    #[schema(max_items = 2000)]
    pub due_ids: Option<Vec<Uuid>>,
    pub group_ids: Option<Vec<Uuid>>,
    /// Selects the overdue dues and today's. Of more than 2,000, the first 2,000 are paid.
    pub is_due_now: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentPreview {
    amount: Santim,
    /// Send it with the payment, which is then refused if the split has changed.
    preview_hash: String,
    allocations: Vec<PaymentAllocation>,
    lines: Vec<PaymentLine>,
    /// What `isDueNow` selected beyond the dues that one payment can cover.
    deferred_amount: Santim,
    /// The latest payment without an outcome that covers some of the same dues.
    #[schema(required)]
    overlapping_payment: Option<PendingPayment>,
}

pub(super) struct PaymentPlan {
    pub amount: Santim,
    /// In priority order.
    pub allocated_dues: Vec<AllocatedDue>,
    deferred_amount: Santim,
}

impl PaymentPlan {
    pub fn list_due_ids(&self) -> Vec<Uuid> {
        self.allocated_dues.iter().map(|due| due.due_id).collect()
    }

    pub fn compute_hash(&self) -> String {
        let mut hasher = Sha256::new();
        for due in &self.allocated_dues {
            hasher.update(due.due_id.as_bytes());
            hasher.update(due.amount.0.to_be_bytes());
            hasher.update(due.round_balance.0.to_be_bytes());
        }
        hex::encode(hasher.finalize())
    }
}

pub async fn preview_payment(
    state: &AppState,
    user_id: Uuid,
    scope: &PaymentScope,
) -> Result<PaymentPreview> {
    let now = state.now();
    let plan = plan_payment(state, user_id, scope, now).await?;
    let overlapping_payment =
        queries::find_overlapping_payment(&state.database.readers, user_id, &plan.list_due_ids())
            .await?;
    Ok(PaymentPreview {
        amount: plan.amount,
        preview_hash: plan.compute_hash(),
        allocations: breakdown::build_allocations(&plan.allocated_dues, now),
        lines: breakdown::build_lines(&plan.allocated_dues, now),
        deferred_amount: plan.deferred_amount,
        overlapping_payment,
    })
}

pub(super) async fn plan_payment(
    state: &AppState,
    user_id: Uuid,
    scope: &PaymentScope,
    now: Timestamp,
) -> Result<PaymentPlan> {
    let upcoming_due_ids = match &scope.due_ids {
        Some(due_ids) => Some(due_ids.as_slice()),
        None if scope.is_due_now => Some([].as_slice()),
        None if scope.amount.is_some() => None,
        None => {
            let reason = "one of amount, dueIds and isDueNow is required".to_owned();
            return Err(RequestError::RequestInvalid { reason }.into());
        }
    };
    check_due_count(upcoming_due_ids.map_or(0, <[Uuid]>::len))?;

    let dues = list_payable_dues(&state.database.readers, user_id, upcoming_due_ids, now).await?;
    let mut selected_dues = select_dues(&dues, scope, now);
    if selected_dues.is_empty() {
        return Err(AllocationError::NoOpenDues.into());
    }
    let (amount, deferred_amount) = match scope.amount {
        Some(amount) => {
            check_typed_amount(&selected_dues, amount)?;
            (amount, Santim::ZERO)
        }
        None => {
            selected_dues.sort_by_key(|due| due.open_due.get_priority_key());
            let (covered_dues, deferred_dues) =
                selected_dues.split_at(selected_dues.len().min(MAX_DUE_COUNT));
            (sum_balances(covered_dues), sum_balances(deferred_dues))
        }
    };

    let split = allocate_payment(selected_dues, amount);
    check_due_count(split.allocations.len())?;
    Ok(PaymentPlan {
        amount,
        allocated_dues: breakdown::describe_allocations(&split.allocations, &dues),
        deferred_amount,
    })
}

fn select_dues<'dues>(
    dues: &'dues [PayableDue],
    scope: &PaymentScope,
    now: Timestamp,
) -> Vec<&'dues PayableDue> {
    let is_in_due_ids = create_id_filter(scope.due_ids.as_deref());
    let is_in_group_ids = create_id_filter(scope.group_ids.as_deref());
    dues.iter()
        .filter(|due| is_in_due_ids(due.open_due.id) && is_in_group_ids(due.open_due.group_id))
        .filter(|due| !scope.is_due_now || due.is_due_now(now))
        .collect()
}

/// An absent list admits every id.
fn create_id_filter(ids: Option<&[Uuid]>) -> impl Fn(Uuid) -> bool {
    let id_set: Option<HashSet<&Uuid>> = ids.map(HashSet::from_iter);
    move |id| id_set.as_ref().is_none_or(|id_set| id_set.contains(&id))
}

fn sum_balances(dues: &[&PayableDue]) -> Santim {
    dues.iter().map(|due| due.open_due.balance).sum()
}

fn check_due_count(due_count: usize) -> Result<(), PaymentError> {
    if due_count > MAX_DUE_COUNT {
        return Err(PaymentError::TooManyDues {
            maximum_due_count: MAX_DUE_COUNT,
        });
    }
    Ok(())
}
