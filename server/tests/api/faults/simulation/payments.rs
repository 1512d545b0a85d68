//! Payments, and the ways in which a provider can report them.

use chrono::NaiveDate;
use rand::RngExt;
use rand::seq::IteratorRandom;
use serde_json::{Value, json};
use zur::domain::Santim;
use zur_test_support::ProviderOutcome;

use super::community::{Community, Participant, get_local_time, parse_due_key};
use super::model::DueKey;
use crate::helpers::{TestApp, get_string};

pub struct OpenPayment {
    provider_ref: String,
    amount: i64,
    covered_dues: Vec<DueKey>,
}

impl OpenPayment {
    fn capture(&self, app: &TestApp) {
        let captured_amount = Santim(self.amount);
        let outcome = ProviderOutcome::Confirmed { captured_amount };
        app.provider
            .set_outcome(&self.provider_ref, outcome)
            .unwrap();
    }
}

impl Participant {
    pub fn record_confirmation(&mut self, payment: OpenPayment, today: NaiveDate) {
        self.account
            .confirm_payment(payment.amount, &payment.covered_dues, today);
        self.last_confirmed_ref = Some(payment.provider_ref);
    }

    async fn confirm_payment(&mut self, app: &TestApp, payment: OpenPayment) {
        payment.capture(app);
        assert_eq!(
            app.provider
                .send_webhook(&payment.provider_ref)
                .await
                .unwrap(),
            200
        );
        self.record_confirmation(payment, get_local_time(app).date());
    }
}

impl Community {
    pub async fn pay_dues(&mut self, app: &TestApp, member_index: usize) {
        let mut payment = self.create_payment(member_index).await;
        let member = &mut self.members[member_index];
        let event_name = match self.random.random_range(0..100) {
            0..20 => {
                member.open_payments.push(payment);
                "payments left open"
            }
            20..30 => {
                assert_eq!(
                    app.provider
                        .fail_payment(&payment.provider_ref)
                        .await
                        .unwrap(),
                    200
                );
                member.open_payments.push(payment);
                "payments failed"
            }
            // One at a time, since status queries confirm several in no fixed order.
            30..40 if member.unreported_payment.is_none() => {
                payment.capture(app);
                member.unreported_payment = Some(payment);
                "payments with a lost webhook"
            }
            40..45 => {
                payment.amount = self.random.random_range(1..=2 * payment.amount);
                member.confirm_payment(app, payment).await;
                "payments with another captured amount"
            }
            _ => {
                member.confirm_payment(app, payment).await;
                "payments confirmed at once"
            }
        };
        self.count_event(event_name);
    }

    /// The payment can have failed or expired, and others can have paid its dues since.
    pub async fn confirm_open_payment(&mut self, app: &TestApp, member_index: usize) {
        let member = &mut self.members[member_index];
        let payment_index = self.random.random_range(0..member.open_payments.len());
        let payment = member.open_payments.swap_remove(payment_index);
        member.confirm_payment(app, payment).await;
        self.count_event("late confirmations");
    }

    /// Delivers a confirmed payment's webhook again, or an earlier one that was overtaken.
    pub async fn repeat_webhook(&mut self, app: &TestApp, member_index: usize) {
        let provider_ref = self.members[member_index]
            .last_confirmed_ref
            .clone()
            .unwrap();
        let status = if self.random.random_bool(0.5) {
            self.count_event("duplicate webhooks");
            app.provider.send_webhook(&provider_ref).await
        } else {
            self.count_event("reordered webhooks");
            let body = json!({ "providerRef": provider_ref, "status": "failed" });
            app.provider
                .send_signed_webhook(body.to_string().into_bytes())
                .await
        };
        assert_eq!(status.unwrap(), 200);
    }

    async fn create_payment(&mut self, member_index: usize) -> OpenPayment {
        let (body, expected_split) = if self.random.random_bool(0.3) {
            self.select_dues(member_index).await
        } else {
            self.select_amount(member_index)
        };
        let payment = self.members[member_index].client.create_payment(body).await;

        let allocations = payment["allocations"].as_array().unwrap().iter();
        let split: Vec<_> = allocations
            .map(|part| {
                (
                    get_string(part, "groupId"),
                    part["amount"].as_i64().unwrap(),
                )
            })
            .collect();
        let (covered_dues, amounts): (Vec<DueKey>, Vec<i64>) = expected_split.into_iter().unzip();
        let group_ids = covered_dues.iter().map(|key| key.group_id.clone());
        let expected: Vec<_> = group_ids.zip(amounts.iter().copied()).collect();
        assert_eq!(split, expected, "the split of payment {}", payment["id"]);
        OpenPayment {
            provider_ref: get_string(&payment, "providerRef"),
            amount: amounts.iter().sum(),
            covered_dues,
        }
    }

    async fn select_dues(&mut self, member_index: usize) -> (Value, Vec<(DueKey, i64)>) {
        let member = &self.members[member_index];
        let due_count = self.random.random_range(1..=3);
        let dues = member
            .check_dues()
            .await
            .into_iter()
            .sample(&mut self.random, due_count);
        let keys: Vec<_> = dues.iter().map(parse_due_key).collect();
        let due_ids: Vec<_> = dues.iter().map(|due| &due["id"]).collect();
        let split = member
            .account
            .split_amount(i64::MAX, |key| keys.contains(key));
        (json!({ "dueIds": due_ids }), split)
    }

    /// A typed total, for all groups or for one.
    fn select_amount(&mut self, member_index: usize) -> (Value, Vec<(DueKey, i64)>) {
        let account = &self.members[member_index].account;
        let sample_due = account.balances.keys().choose(&mut self.random).unwrap();
        let group_id = self.random.random_bool(0.3).then_some(&sample_due.group_id);
        let is_in_scope = |key: &DueKey| group_id.is_none_or(|id| *id == key.group_id);
        let scope = account.split_amount(i64::MAX, is_in_scope);
        let balances = scope.iter().map(|(_, balance)| *balance);
        let minimum_amount = balances.clone().min().unwrap();
        let maximum_amount = balances.take(4).sum();

        let amount = self.random.random_range(minimum_amount..=maximum_amount);
        let body = json!({ "amount": amount, "groupIds": group_id.map(|id| [id]) });
        (body, account.split_amount(amount, is_in_scope))
    }
}
