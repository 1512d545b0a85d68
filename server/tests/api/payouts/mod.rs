mod account;
mod audit_log;
mod funding;
mod member;
mod queue;
mod review;

use serde_json::{Value, json};

use crate::helpers::{ApiResponse, Member, TestApp, get_string};

/// A drawn round of a group of two 500-birr shares, whose payout awaits review.
struct DrawnRound {
    app: TestApp,
    reviewer: Member,
    winner: Member,
    other_member: Member,
    payout_id: String,
}

impl DrawnRound {
    /// Both members have paid, so the group's cash covers the pot.
    async fn create_funded() -> Self {
        Self::create(2).await
    }

    async fn create(paying_member_count: usize) -> Self {
        let app = TestApp::spawn().await;
        let mut members = [
            app.create_member("Selam").await,
            app.create_member("Dawit").await,
        ];
        let holdings = [(&members[0], 1), (&members[1], 1)];
        app.create_started_group(&holdings, json!({})).await;
        for member in &members[..paying_member_count] {
            app.pay_first_due(member).await;
        }
        app.set_time_and_run_jobs("2027-03-01T15:00:00Z").await;

        if list_payouts(&members[0]).await.is_empty() {
            members.reverse();
        }
        let [winner, other_member] = members;
        Self {
            payout_id: get_string(&list_payouts(&winner).await[0], "id"),
            reviewer: app.create_reviewer("Hanna").await,
            app,
            winner,
            other_member,
        }
    }

    /// Draws the last round and returns the id of its payout, which goes to `other_member`.
    async fn draw_second_round(&self) -> String {
        self.app.set_time_and_run_jobs("2027-03-08T15:00:00Z").await;
        get_string(&list_payouts(&self.other_member).await[0], "id")
    }

    async fn post_action(&self, action: &str, body: Value) -> ApiResponse {
        post_action(&self.reviewer, &self.payout_id, action, body).await
    }

    async fn claim_payout(&self) -> ApiResponse {
        self.post_action("send", json!({})).await
    }

    async fn confirm_payout(&self, transfer_reference: &str) -> ApiResponse {
        let body = json!({ "transferReference": transfer_reference });
        self.post_action("confirm", body).await
    }

    async fn hold_payout(&self) -> ApiResponse {
        let body = json!({ "reason": "Identity check" });
        self.post_action("hold", body).await
    }

    async fn fail_transfer(&self) -> ApiResponse {
        let body = json!({ "reason": "Wallet closed" });
        self.post_action("fail", body).await
    }

    async fn get_winner_payout(&self) -> Value {
        let path = format!("/payouts/{}", self.payout_id);
        self.winner.get(&path).await.expect_success()
    }

    async fn get_latest_winner_notification(&self) -> Value {
        self.winner.get("/notifications").await.expect_items()[0]["body"].clone()
    }
}

async fn list_payouts(member: &Member) -> Vec<Value> {
    member.get("/payouts").await.expect_items()
}

async fn get_review(reviewer: &Member, payout_id: &str) -> Value {
    let path = format!("/review/payouts/{payout_id}");
    reviewer.get(&path).await.expect_success()
}

async fn post_action(reviewer: &Member, payout_id: &str, action: &str, body: Value) -> ApiResponse {
    let path = format!("/review/payouts/{payout_id}/{action}");
    reviewer.post(&path, body).await
}

/// Confirms two payments of the member's last open due, and returns the refund of the second.
async fn create_refund(app: &TestApp, member: &Member) -> Value {
    let body = json!({ "dueIds": [member.list_dues().await.last().unwrap()["id"]] });
    let duplicate = member.create_payment(body.clone()).await;
    app.create_confirmed_payment(member, body).await;
    let provider_ref = get_string(&duplicate, "providerRef");
    app.provider.confirm_payment(&provider_ref).await.unwrap();
    let payouts = list_payouts(member).await;
    let refund = payouts.into_iter().find(|item| item["kind"] == "refund");
    refund.unwrap()
}
