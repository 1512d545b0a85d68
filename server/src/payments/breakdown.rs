//! A split as the API shows it: one allocation per due, and one line per group and round.

use std::collections::HashMap;

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::AllocatedDue;
use crate::domain::allocation::Allocation;
use crate::domain::due::count_days_until_due;
use crate::domain::{Santim, Timestamp};
use crate::dues::queries::PayableDue;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentAllocation {
    pub due_id: Uuid,
    pub group_id: Uuid,
    pub amount: Santim,
    pub is_paid_ahead: bool,
}

/// The allocations of one group and round, summed.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentLine {
    pub group_id: Uuid,
    pub group_name: String,
    pub round_number: u32,
    pub due_date: NaiveDate,
    /// At the time of the payment: negative when overdue, and positive when paid ahead.
    pub days_until_due: i64,
    pub share_count: usize,
    pub amount: Santim,
    /// What the member still owes for this round after the payment.
    pub round_balance: Santim,
}

/// Adds to each allocation the balance that its round keeps. `dues` must hold every open due of
/// the allocated rounds.
pub fn describe_allocations(
    allocations: &[Allocation<PayableDue>],
    dues: &[PayableDue],
) -> Vec<AllocatedDue> {
    let get_round_key = |due: &PayableDue| (due.open_due.group_id, due.round_number);
    let mut round_balances: HashMap<(Uuid, u32), Santim> = HashMap::new();
    for due in dues {
        *round_balances.entry(get_round_key(due)).or_default() += due.open_due.balance;
    }
    for Allocation { due, amount } in allocations {
        *round_balances.entry(get_round_key(due)).or_default() -= *amount;
    }

    allocations
        .iter()
        .map(|Allocation { due, amount }| AllocatedDue {
            due_id: due.open_due.id,
            group_id: due.open_due.group_id,
            group_name: due.group_name.clone(),
            round_number: due.round_number,
            due_date: due.open_due.due_date,
            overdue_at: due.overdue_at,
            amount: *amount,
            round_balance: round_balances[&get_round_key(due)],
        })
        .collect()
}

pub fn build_allocations(dues: &[AllocatedDue], paid_at: Timestamp) -> Vec<PaymentAllocation> {
    dues.iter()
        .map(|due| PaymentAllocation {
            due_id: due.due_id,
            group_id: due.group_id,
            amount: due.amount,
            is_paid_ahead: count_days_until_due(due.overdue_at, paid_at) > 0,
        })
        .collect()
}

/// `dues` must be in priority order, in which a round's dues are adjacent.
pub fn build_lines(dues: &[AllocatedDue], paid_at: Timestamp) -> Vec<PaymentLine> {
    dues.chunk_by(|left, right| {
        (left.group_id, left.round_number) == (right.group_id, right.round_number)
    })
    .map(|round_dues| {
        let first_due = &round_dues[0];
        PaymentLine {
            group_id: first_due.group_id,
            group_name: first_due.group_name.clone(),
            round_number: first_due.round_number,
            due_date: first_due.due_date,
            days_until_due: count_days_until_due(first_due.overdue_at, paid_at),
            share_count: round_dues.len(),
            amount: round_dues.iter().map(|due| due.amount).sum(),
            round_balance: first_due.round_balance,
        }
    })
    .collect()
}
