//! The set-up that the dues, payment and dashboard tests share.

use chrono::TimeDelta;
use serde_json::{Value, json};
use zur::domain::Santim;
use zur_test_support::ProviderOutcome;

use crate::helpers::{Member, TestApp, get_string};

/// The balances of [`Scenario::list_balances`] before any payment.
pub const INITIAL_BALANCES: [i64; 4] = [50_000, 30_000, 50_000, 30_000];

/// On 3 March at 09:00 the payer has one share in each of two weekly groups, and owes, in order:
/// 500 birr to group A (overdue), 300 to B (today), 500 to A (8 March) and 300 to B (10 March).
pub struct Scenario {
    pub app: TestApp,
    pub payer: Member,
    pub other_member: Member,
    pub group_a_id: String,
    pub group_b_id: String,
    /// In priority order.
    pub due_ids: Vec<String>,
}

impl Scenario {
    pub async fn create() -> Self {
        let app = TestApp::spawn().await;
        let payer = app.create_member("Selam").await;
        let other_member = app.create_member("Abebe").await;
        let holdings = [(&other_member, 1), (&payer, 1)];
        // B gets the lower id, so that only the dates can put A first.
        let terms_b =
            json!({ "name": "Group B", "shareAmount": 30_000, "startDate": "2027-03-03" });
        let group_b = app.create_started_group(&holdings, terms_b).await;
        app.clock.advance_time(TimeDelta::hours(1));
        let terms_a = json!({ "name": "Group A" });
        let group_a = app.create_started_group(&holdings, terms_a).await;
        app.clock.advance_time(TimeDelta::hours(47));

        let dues = payer.list_dues().await;
        Self {
            due_ids: dues.iter().map(|due| get_string(due, "id")).collect(),
            group_a_id: get_string(&group_a, "id"),
            group_b_id: get_string(&group_b, "id"),
            app,
            payer,
            other_member,
        }
    }

    /// The balance of each of `due_ids`.
    pub async fn list_balances(&self) -> Vec<i64> {
        let open_dues = self.payer.list_dues().await;
        let get_balance = |due_id: &String| {
            let due = open_dues.iter().find(|due| due["id"] == *due_id);
            due.map_or(0, |due| due["balance"].as_i64().unwrap())
        };
        self.due_ids.iter().map(get_balance).collect()
    }

    /// Creates a payment for the overdue 500 birr.
    pub async fn create_overdue_payment(&self) -> Value {
        let body = json!({ "dueIds": [self.due_ids[0]] });
        self.payer.create_payment(body).await
    }

    pub async fn pay_amount(&self, amount: i64) -> Value {
        let body = json!({ "amount": amount });
        self.app.create_confirmed_payment(&self.payer, body).await
    }

    pub async fn reload_payment(&self, payment: &Value) -> Value {
        let path = format!("/payments/{}", get_string(payment, "id"));
        self.payer.get(&path).await.expect_success()
    }

    pub async fn get_status(&self, payment: &Value) -> String {
        get_string(&self.reload_payment(payment).await, "status")
    }

    pub async fn run_jobs_after(&self, duration: TimeDelta) {
        self.app.advance_time_and_run_jobs(duration).await;
    }

    /// Captures `captured_amount` at the provider without sending the webhook.
    pub fn capture_payment(&self, payment: &Value, captured_amount: i64) {
        let outcome = ProviderOutcome::Confirmed {
            captured_amount: Santim(captured_amount),
        };
        let provider_ref = get_string(payment, "providerRef");
        self.app
            .provider
            .set_outcome(&provider_ref, outcome)
            .unwrap();
    }

    pub async fn send_webhook(&self, payment: &Value) {
        let provider_ref = get_string(payment, "providerRef");
        let status = self.app.provider.send_webhook(&provider_ref).await;
        assert_eq!(status.unwrap(), 200);
    }

    /// Captures the full amount, sends the webhook and returns the reloaded payment.
    pub async fn confirm_payment(&self, payment: &Value) -> Value {
        self.capture_payment(payment, payment["amount"].as_i64().unwrap());
        self.send_webhook(payment).await;
        self.reload_payment(payment).await
    }

    pub async fn fail_payment(&self, payment: &Value) -> Value {
        let provider_ref = get_string(payment, "providerRef");
        let status = self.app.provider.fail_payment(&provider_ref).await;
        assert_eq!(status.unwrap(), 200);
        self.reload_payment(payment).await
    }

    /// The `kind` of each of the payer's payment notifications, oldest first.
    pub async fn list_payment_notification_kinds(&self) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT body ->> 'kind' FROM notifications
             WHERE user_id = ? AND body ->> 'kind' LIKE 'payment%' ORDER BY sequence_number",
        )
        .bind(self.payer.id)
        .fetch_all(&self.app.state.database.readers)
        .await
        .unwrap()
    }
}
