//! A reviewer's transfers of pots and refunds.

use serde_json::Value;

use super::community::Community;
use crate::helpers::{Member, get_string};

/// Reads the member's payouts, newest first, until it has `payout_count` pending ones.
async fn list_pending_payouts(member: &Member, payout_count: usize) -> Vec<Value> {
    let mut payouts = Vec::new();
    let mut path = "/payouts?limit=20".to_owned();
    loop {
        let page = member.get(&path).await.expect_success();
        let items = page["items"].as_array().unwrap().iter();
        payouts.extend(
            items
                .filter(|payout| payout["status"] == "pending")
                .cloned(),
        );
        match page["nextCursor"].as_str() {
            Some(cursor) if payouts.len() < payout_count => {
                path = format!("/payouts?cursor={cursor}");
            }
            _ => return payouts,
        }
    }
}

impl Community {
    /// Compares the member's pending payouts with the model, and transfers the oldest.
    pub async fn transfer_payout(&mut self, member_index: usize) {
        let member = &mut self.members[member_index];
        let expected_amounts = &mut member.account.pending_payouts;
        let payouts = list_pending_payouts(&member.client, expected_amounts.len()).await;
        let mut amounts: Vec<_> = payouts
            .iter()
            .map(|payout| payout["amount"].as_i64().unwrap())
            .collect();
        let oldest_amount = amounts.last().copied();
        amounts.sort_unstable();
        expected_amounts.sort_unstable();
        assert_eq!(
            amounts, *expected_amounts,
            "pending payouts of {}",
            member.client.phone
        );

        let (payout, amount) = (payouts.last().unwrap(), oldest_amount.unwrap());
        self.reviewer
            .transfer_payout(&get_string(payout, "id"))
            .await;

        expected_amounts.remove(expected_amounts.binary_search(&amount).unwrap());
        if payout["kind"] == "pot" {
            member.account.received_amount += amount;
            self.count_event("transferred pots");
        } else {
            self.count_event("transferred refunds");
        }
    }
}
