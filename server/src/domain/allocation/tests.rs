use chrono::Days;
use proptest::prelude::*;
use serde_json::{Value, json};

use super::*;
use crate::domain::test_inputs::{create_property_config, read_vectors};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Vector {
    name: String,
    dues: Vec<VectorDue>,
    amount: Santim,
    expected_allocations: Option<Value>,
    expected_error: Option<AllocationError>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct VectorDue {
    id: String,
    group_id: Uuid,
    share_index: u32,
    due_date: NaiveDate,
    is_overdue: bool,
    balance: Santim,
}

struct LabelledDue {
    label: String,
    due: OpenDue,
}

impl AsRef<OpenDue> for LabelledDue {
    fn as_ref(&self) -> &OpenDue {
        &self.due
    }
}

fn convert_dues(dues: Vec<VectorDue>) -> Vec<LabelledDue> {
    dues.into_iter()
        .map(|due| LabelledDue {
            label: due.id,
            due: OpenDue {
                id: Uuid::nil(),
                group_id: due.group_id,
                share_index: due.share_index,
                due_date: due.due_date,
                is_overdue: due.is_overdue,
                balance: due.balance,
            },
        })
        .collect()
}

#[test]
fn splits_match_the_vectors() {
    for vector in read_vectors::<Vector>("allocation.json", "") {
        let Some(expected_allocations) = vector.expected_allocations else {
            continue;
        };
        let dues = convert_dues(vector.dues);

        let allocations: Value = allocate_payment(&dues, vector.amount)
            .allocations
            .iter()
            .map(|allocation| json!({ "dueId": allocation.due.label, "amount": allocation.amount }))
            .collect();

        assert_eq!(allocations, expected_allocations, "{}", vector.name);
    }
}

#[test]
fn typed_amount_bounds_match_the_vectors() {
    for vector in read_vectors::<Vector>("allocation.json", "") {
        let error = check_typed_amount(&convert_dues(vector.dues), vector.amount).err();

        assert_eq!(error, vector.expected_error, "{}", vector.name);
    }
}

#[test]
fn typed_amount_without_dues_is_refused() {
    let result = check_typed_amount::<OpenDue>(&[], Santim(100));

    assert_eq!(result, Err(AllocationError::NoOpenDues));
}

/// Few dates and groups, so that each tie-breaker is reached. Share indexes are unique.
fn generate_dues() -> impl Strategy<Value = Vec<OpenDue>> {
    let due_fields = (0..3u128, 0..4u64, any::<bool>(), 1..100_000i64);
    prop::collection::vec(due_fields, 0..40)
        .prop_map(|rows| {
            let first_date = NaiveDate::from_ymd_opt(2027, 3, 1).unwrap();
            (1..)
                .zip(rows)
                .map(
                    |(share_index, (group, days, is_overdue, balance))| OpenDue {
                        id: Uuid::from_u128(share_index.into()),
                        group_id: Uuid::from_u128(group),
                        share_index,
                        due_date: first_date + Days::new(days),
                        is_overdue,
                        balance: Santim(balance),
                    },
                )
                .collect::<Vec<_>>()
        })
        .prop_shuffle()
}

fn generate_amount() -> impl Strategy<Value = Santim> {
    (0..2_000_000i64).prop_map(Santim)
}

proptest! {
    #![proptest_config(create_property_config())]

    #[test]
    fn allocations_and_remainder_sum_to_the_amount(dues in generate_dues(), amount in generate_amount()) {
        let split = allocate_payment(&dues, amount);

        let allocated_amount: Santim = split.allocations.iter().map(|a| a.amount).sum();
        prop_assert_eq!(allocated_amount + split.remainder, amount);
    }

    #[test]
    fn remainder_is_what_exceeds_all_balances(dues in generate_dues(), amount in generate_amount()) {
        let total_balance: Santim = dues.iter().map(|due| due.balance).sum();

        let split = allocate_payment(&dues, amount);

        prop_assert_eq!(split.remainder, (amount - total_balance).max(Santim::ZERO));
    }

    #[test]
    fn allocated_dues_are_a_prefix_of_the_priority_order(dues in generate_dues(), amount in generate_amount()) {
        let mut expected_order: Vec<&OpenDue> = dues.iter().collect();
        expected_order.sort_by_key(|due| (!due.is_overdue, due.due_date, due.group_id, due.share_index));

        let split = allocate_payment(&dues, amount);

        let allocated_dues: Vec<&OpenDue> = split.allocations.iter().map(|a| a.due).collect();
        prop_assert!(expected_order.starts_with(&allocated_dues));
    }

    #[test]
    fn only_the_last_allocation_can_be_partial(dues in generate_dues(), amount in generate_amount()) {
        let split = allocate_payment(&dues, amount);

        for allocation in split.allocations.iter().rev().skip(1) {
            prop_assert_eq!(allocation.amount, allocation.due.balance);
        }
    }

    #[test]
    fn each_allocation_is_positive_and_within_its_balance(dues in generate_dues(), amount in generate_amount()) {
        for allocation in allocate_payment(&dues, amount).allocations {
            prop_assert!((Santim(1)..=allocation.due.balance).contains(&allocation.amount));
        }
    }
}
