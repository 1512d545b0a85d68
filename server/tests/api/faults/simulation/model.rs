//! What the rules say a member's money should be. It shares no code with the server.
//!
//! Every simulated group is in Addis Ababa, so comparing dates decides what is overdue.

use std::collections::BTreeMap;

use chrono::{Days, Months, NaiveDate};
use sha2::{Digest, Sha256};

/// Sorts in payment priority order.
#[derive(Debug, Clone, PartialEq, Eq, PartialOrd, Ord)]
pub struct DueKey {
    pub date: NaiveDate,
    pub group_id: String,
    pub share_index: u64,
}

#[derive(Default)]
pub struct Account {
    /// Only the dues that have a balance.
    pub balances: BTreeMap<DueKey, i64>,
    /// What was applied to each share that has not yet won, by group id and share index.
    savings: BTreeMap<(String, u64), i64>,
    pub paid_amount: i64,
    pub received_amount: i64,
    /// The amounts of unconfirmed payouts and refunds.
    pub pending_payouts: Vec<i64>,
}

impl Account {
    pub fn add_share(&mut self, group: &Group, share_index: u64, share_amount: i64) {
        self.savings.insert((group.id.clone(), share_index), 0);
        for date in &group.due_dates {
            let key = DueKey {
                date: *date,
                group_id: group.id.clone(),
                share_index,
            };
            self.balances.insert(key, share_amount);
        }
    }

    pub fn get_saved_amount(&self) -> i64 {
        self.savings.values().sum()
    }

    /// Splits `amount` over the dues in scope, without applying it.
    pub fn split_amount(
        &self,
        mut amount: i64,
        is_in_scope: impl Fn(&DueKey) -> bool,
    ) -> Vec<(DueKey, i64)> {
        let mut parts = Vec::new();
        for (key, balance) in self.balances.iter().filter(|(key, _)| is_in_scope(key)) {
            let part = amount.min(*balance);
            if part > 0 {
                parts.push((key.clone(), part));
                amount -= part;
            }
        }
        parts
    }

    pub fn confirm_payment(&mut self, amount: i64, covered_dues: &[DueKey], today: NaiveDate) {
        let remainder = self.apply_amount(amount, |key| covered_dues.contains(key));
        let refund_amount = self.apply_amount(remainder, |key| key.date <= today);
        self.paid_amount += amount - refund_amount;
        if refund_amount > 0 {
            self.pending_payouts.push(refund_amount);
        }
    }

    pub fn award_pot(&mut self, group: &Group, share_index: u64, round_date: NaiveDate) {
        let is_overdue_in_group = |key: &DueKey| key.group_id == group.id && key.date < round_date;
        let payout_amount = self.apply_amount(group.pot_amount, is_overdue_in_group);
        self.pending_payouts.push(payout_amount);
        self.savings.remove(&(group.id.clone(), share_index));
    }

    /// Returns what is left of `amount`.
    fn apply_amount(&mut self, mut amount: i64, is_in_scope: impl Fn(&DueKey) -> bool) -> i64 {
        for (key, part) in self.split_amount(amount, is_in_scope) {
            *self.balances.get_mut(&key).unwrap() -= part;
            if let Some(saved_amount) = self.savings.get_mut(&(key.group_id, key.share_index)) {
                *saved_amount += part;
            }
            amount -= part;
        }
        self.balances.retain(|_, balance| *balance > 0);
        amount
    }
}

pub struct Group {
    pub id: String,
    pub pot_amount: i64,
    pub due_dates: Vec<NaiveDate>,
    /// The member index that owns each share, in share order.
    pub share_owners: Vec<usize>,
    pub unwon_share_indexes: Vec<u64>,
}

impl Group {
    pub fn get_next_round_index(&self) -> usize {
        self.share_owners.len() - self.unwon_share_indexes.len()
    }

    /// Removes and returns the winning share's index.
    pub fn draw_share(&mut self, seed: &str, round_id: &str) -> u64 {
        let eligible_count = self.unwon_share_indexes.len();
        let digest = Sha256::digest(format!("{seed}{round_id}"));
        let reduce = |remainder, byte: &u8| (remainder * 256 + usize::from(*byte)) % eligible_count;
        self.unwon_share_indexes
            .remove(digest.iter().fold(0, reduce))
    }
}

pub fn list_due_dates(cycle: &str, start_date: NaiveDate, round_count: u32) -> Vec<NaiveDate> {
    let get_due_date = |round_index: u32| match cycle {
        "daily" => start_date + Days::new(round_index.into()),
        "weekly" => start_date + Days::new((7 * round_index).into()),
        _ => start_date + Months::new(round_index),
    };
    (0..round_count).map(get_due_date).collect()
}
