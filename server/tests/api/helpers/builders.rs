//! Set-up steps, performed through the API. Each returns the response body.

use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiResponse, Member, START_DATE, TestApp, get_string};

/// A private weekly group of two 500-birr shares whose first draw is at 18:00 on [`START_DATE`],
/// with the fields of `overrides`.
pub fn build_group_terms(overrides: Value) -> Value {
    let mut terms = json!({
        "name": "Merkato Traders",
        "description": "",
        "cycle": "weekly",
        "shareAmount": 50_000,
        "totalShares": 2,
        "maxSharesPerMember": 1,
        "visibility": "private",
        "startDate": START_DATE,
        "drawTime": "18:00",
        "organizerShareCount": 1,
    });
    for (key, value) in overrides.as_object().expect("overrides is no object") {
        terms[key] = value.clone();
    }
    terms
}

impl Member {
    /// Creates a group from [`build_group_terms`].
    pub async fn create_group(&self, overrides: Value) -> Value {
        let terms = build_group_terms(overrides);
        self.post("/groups", terms).await.expect_success()
    }

    /// Returns the membership, which is pending in a private group.
    pub async fn join_group(&self, group: &Value, share_count: u32) -> Value {
        let path = format!("/groups/{}/memberships", get_string(group, "id"));
        let body = json!({
            "shares": share_count,
            "termsVersion": group["termsVersion"],
            "joinCode": group["joinCode"],
        });
        self.post(&path, body).await.expect_success()
    }

    /// As the organizer of a private group, has `member` join and approves the request.
    pub async fn admit_member(&self, group: &Value, member: &Member, share_count: u32) -> Value {
        let membership = member.join_group(group, share_count).await;
        let path = format!("/memberships/{}/approve", get_string(&membership, "id"));
        self.post_empty(&path).await.expect_success()
    }

    pub async fn register_push_token(&self, token: &str) -> Value {
        let body = json!({ "token": token, "platform": "android" });
        self.put("/me/push-token", body).await.expect_success()
    }

    /// Returns the first 200 open dues, in priority order.
    pub async fn list_dues(&self) -> Vec<Value> {
        self.get("/dues?limit=200").await.expect_items()
    }

    pub async fn post_payment(&self, idempotency_key: &str, body: Value) -> ApiResponse {
        self.post_with_key("/payments", idempotency_key, body).await
    }

    /// As a reviewer, claims a pending payout and confirms its transfer.
    pub async fn transfer_payout(&self, payout_id: &str) {
        let acknowledgement = json!({ "acknowledgeShortfall": true });
        let reference = json!({ "transferReference": format!("FT{}", &payout_id[24..]) });
        for (action, body) in [("send", acknowledgement), ("confirm", reference)] {
            let path = format!("/review/payouts/{payout_id}/{action}");
            self.post(&path, body).await.expect_success();
        }
    }

    /// Creates an initiated payment. `body` has `dueIds` or `amount`.
    pub async fn create_payment(&self, body: Value) -> Value {
        let idempotency_key = Uuid::now_v7().to_string();
        let response = self.post_payment(&idempotency_key, body).await;
        response.expect_success()
    }
}

impl TestApp {
    /// Starts a private group in which each member holds the given share count. The first member
    /// is the organizer.
    pub async fn create_started_group(
        &self,
        holdings: &[(&Member, u32)],
        mut overrides: Value,
    ) -> Value {
        let (organizer, organizer_share_count) = holdings[0];
        let share_counts = holdings.iter().map(|(_, share_count)| *share_count);
        overrides["organizerShareCount"] = json!(organizer_share_count);
        overrides["totalShares"] = json!(share_counts.clone().sum::<u32>());
        overrides["maxSharesPerMember"] = json!(share_counts.max());

        let group = organizer.create_group(overrides).await;
        for (member, share_count) in &holdings[1..] {
            organizer.admit_member(&group, member, *share_count).await;
        }
        let path = format!("/groups/{}/start", get_string(&group, "id"));
        organizer.post_empty(&path).await.expect_success()
    }

    /// Starts a default group of a new member with `share_count` shares and another with one.
    pub async fn create_member_with_dues(&self, share_count: u32) -> Member {
        let member = self.create_member("Almaz").await;
        let other_member = self.create_member("Bekele").await;
        let holdings = [(&member, share_count), (&other_member, 1)];
        self.create_started_group(&holdings, json!({})).await;
        member
    }

    /// Creates a payment, has the provider confirm it, and returns it with its `receiptId`.
    pub async fn create_confirmed_payment(&self, member: &Member, body: Value) -> Value {
        let payment = member.create_payment(body).await;
        let provider_ref = get_string(&payment, "providerRef");
        let webhook_status = self.provider.confirm_payment(&provider_ref).await;
        assert_eq!(webhook_status.unwrap(), 200);
        let path = format!("/payments/{}", get_string(&payment, "id"));
        member.get(&path).await.expect_success()
    }

    /// Pays the member's open due of the highest priority, and returns the confirmed payment.
    pub async fn pay_first_due(&self, member: &Member) -> Value {
        let body = json!({ "dueIds": [member.list_dues().await[0]["id"]] });
        self.create_confirmed_payment(member, body).await
    }
}
