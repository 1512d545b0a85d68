use std::collections::BTreeMap;

use chrono::{NaiveDate, NaiveDateTime, TimeDelta};
use rand::RngExt;
use rand::rngs::StdRng;
use serde_json::{Value, json};
use zur::domain::Timestamp;

use super::model::{Account, DueKey, Group};
use super::payments::OpenPayment;
use crate::helpers::{Member, TestApp, get_string};

const MEMBER_COUNT: usize = 10;
const ADDIS_ABABA_OFFSET: TimeDelta = TimeDelta::hours(3);
const CANCELLATION_PERIOD: TimeDelta = TimeDelta::days(14);
const COMPARED_DUE_COUNT: usize = 50;

pub struct Participant {
    pub client: Member,
    pub account: Account,
    /// Payments that the provider has not captured.
    pub open_payments: Vec<OpenPayment>,
    /// A payment whose webhook was lost. The next status query confirms it.
    pub unreported_payment: Option<OpenPayment>,
    /// A confirmed payment, whose webhook can arrive again.
    pub last_confirmed_ref: Option<String>,
    /// Joins no more groups, and keeps asking for deletion.
    pub is_leaving: bool,
    pub erasure_at: Option<Timestamp>,
}

impl Participant {
    fn new(client: Member) -> Self {
        Self {
            client,
            account: Account::default(),
            open_payments: Vec::new(),
            unreported_payment: None,
            last_confirmed_ref: None,
            is_leaving: false,
            erasure_at: None,
        }
    }

    pub async fn check_totals(&self) {
        let dashboard = self.client.get("/dashboard").await.expect_success();
        let account = &self.account;
        for (name, expected) in [
            ("totalPaid", account.paid_amount),
            ("totalReceived", account.received_amount),
            ("totalSaved", account.get_saved_amount()),
            ("totalOutstanding", account.balances.values().sum()),
        ] {
            assert_eq!(dashboard[name], expected, "{name} of {}", self.client.phone);
        }
    }

    /// Returns the dues of the highest priority.
    pub async fn check_dues(&self) -> Vec<Value> {
        let path = format!("/dues?limit={COMPARED_DUE_COUNT}");
        let dues = self.client.get(&path).await.expect_items();
        let balances: Vec<_> = dues
            .iter()
            .map(|due| (parse_due_key(due), due["balance"].as_i64().unwrap()))
            .collect();
        let expected = self.account.balances.iter().take(COMPARED_DUE_COUNT);
        let expected: Vec<_> = expected
            .map(|(key, balance)| (key.clone(), *balance))
            .collect();
        assert_eq!(balances, expected, "dues of {}", self.client.phone);
        dues
    }
}

pub struct Community {
    pub random: StdRng,
    pub reviewer: Member,
    pub members: Vec<Participant>,
    /// The unfinished ones.
    pub groups: Vec<Group>,
    pub event_counts: BTreeMap<&'static str, u64>,
}

impl Community {
    pub async fn create(app: &TestApp, reviewer: &Member, random: StdRng) -> Self {
        let mut members = Vec::new();
        for _ in 0..MEMBER_COUNT {
            members.push(Participant::new(app.create_member("Member").await));
        }
        Self {
            random,
            reviewer: reviewer.clone(),
            members,
            groups: Vec::new(),
            event_counts: BTreeMap::new(),
        }
    }

    pub fn count_event(&mut self, event_name: &'static str) {
        *self.event_counts.entry(event_name).or_default() += 1;
    }

    /// One operation is one member's action, with all of its requests. An action that the member's
    /// state does not allow becomes a comparison of their balances.
    pub async fn run_operation(&mut self, app: &TestApp) {
        let member_index = self.random.random_range(0..MEMBER_COUNT);
        let can_start_group = self.can_start_group();
        let member = &self.members[member_index];
        let is_acting = member.erasure_at.is_none();
        let has_dues = !member.account.balances.is_empty();
        let has_payouts = !member.account.pending_payouts.is_empty();
        let has_open_payments = !member.open_payments.is_empty();
        let has_confirmed_payment = member.last_confirmed_ref.is_some();
        let is_leaving = member.is_leaving;

        match self.random.random_range(0..1000) {
            0..80 if can_start_group => self.start_group(app).await,
            _ if !is_acting => self.check_member(member_index).await,
            80..480 if has_dues => self.pay_dues(app, member_index).await,
            480..630 if has_open_payments => self.confirm_open_payment(app, member_index).await,
            630..700 if has_confirmed_payment => self.repeat_webhook(app, member_index).await,
            700..880 if has_payouts => self.transfer_payout(member_index).await,
            880..883 => self.request_deletion(app, member_index).await,
            883..930 if is_leaving => self.request_deletion(app, member_index).await,
            _ => self.check_member(member_index).await,
        }
    }

    /// Applies to the model what the server's jobs must have done.
    pub async fn follow_jobs(&mut self, app: &TestApp) {
        let today = get_local_time(app).date();
        for member in &mut self.members {
            if let Some(payment) = member.unreported_payment.take() {
                member.record_confirmation(payment, today);
            }
        }
        self.follow_draws(app).await;
        for member_index in 0..MEMBER_COUNT {
            self.follow_erasure(app, member_index).await;
        }
    }

    pub async fn check_all_members(&self) {
        for member in &self.members {
            member.check_totals().await;
            member.check_dues().await;
        }
    }

    async fn check_member(&mut self, member_index: usize) {
        self.members[member_index].check_totals().await;
        self.count_event("balance comparisons");
    }

    /// The member abandons their open payments first, so that no later refund delays the erasure.
    async fn request_deletion(&mut self, app: &TestApp, member_index: usize) {
        let member = &mut self.members[member_index];
        member.is_leaving = true;
        if member.unreported_payment.is_some() {
            return self.check_member(member_index).await;
        }
        member.open_payments.clear();
        let is_in_group = self
            .groups
            .iter()
            .any(|group| group.share_owners.contains(&member_index));

        let response = member.client.post_empty("/me/deletion-request").await;

        if is_in_group || !member.account.pending_payouts.is_empty() {
            response.expect_problem(409, "deletion_blocked");
            self.count_event("blocked deletions");
        } else {
            response.expect_success();
            member.erasure_at = Some(app.state.now() + CANCELLATION_PERIOD);
        }
    }

    /// The same number then opens a new account.
    async fn follow_erasure(&mut self, app: &TestApp, member_index: usize) {
        let member = &mut self.members[member_index];
        if member
            .erasure_at
            .is_some_and(|erasure_at| erasure_at <= app.state.now())
        {
            member
                .client
                .get("/me")
                .await
                .expect_problem(401, "unauthenticated");
            *member = Participant::new(app.sign_in(&member.client.phone).await);
            let changes = json!({ "displayName": "Returning member" });
            member.client.patch("/me", changes).await.expect_success();
            self.count_event("erasures");
        }
    }
}

pub fn get_local_time(app: &TestApp) -> NaiveDateTime {
    app.state.now().to_date_time().naive_utc() + ADDIS_ABABA_OFFSET
}

pub fn parse_due_key(due: &Value) -> DueKey {
    DueKey {
        date: get_string(due, "dueDate").parse::<NaiveDate>().unwrap(),
        group_id: get_string(due, "groupId"),
        share_index: due["shareIndex"].as_u64().unwrap(),
    }
}
