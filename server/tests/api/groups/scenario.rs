//! A server with one group, and the steps that the group and membership tests share.

use serde_json::{Value, json};

use crate::helpers::{ApiResponse, Member, TestApp, get_string};

pub struct GroupScenario {
    pub app: TestApp,
    pub organizer: Member,
    pub reviewer: Member,
    /// The group as the organizer saw it on creation.
    pub group: Value,
    /// `/groups/{id}`
    pub path: String,
}

impl GroupScenario {
    /// Creates a private group of five shares and at most three for each member, with the fields of
    /// `overrides`. The organizer holds one share.
    pub async fn create(overrides: Value) -> Self {
        let app = TestApp::spawn().await;
        let organizer = app.create_member("Almaz Bekele").await;
        let reviewer = app.create_reviewer("Ruth Alemu").await;
        let mut terms = json!({ "totalShares": 5, "maxSharesPerMember": 3 });
        for (key, value) in overrides.as_object().unwrap() {
            terms[key] = value.clone();
        }
        let group = organizer.create_group(terms).await;
        let path = format!("/groups/{}", get_string(&group, "id"));
        Self {
            app,
            organizer,
            reviewer,
            group,
            path,
        }
    }

    pub async fn create_private() -> Self {
        Self::create(json!({})).await
    }

    pub async fn create_in_review() -> Self {
        Self::create(json!({ "visibility": "public" })).await
    }

    pub async fn create_verified() -> Self {
        let scenario = Self::create_in_review().await;
        scenario.post_review("approve").await.expect_success();
        scenario
    }

    pub async fn get_group(&self, user: &Member) -> Value {
        user.get(&self.path).await.expect_success()
    }

    pub async fn patch_group(&self, changes: Value) -> ApiResponse {
        self.organizer.patch(&self.path, changes).await
    }

    /// Posts `action`, such as `start`, as the organizer.
    pub async fn post_action(&self, action: &str) -> ApiResponse {
        self.organizer
            .post_empty(&format!("{}/{action}", self.path))
            .await
    }

    /// Posts `approve` or `reject` as the reviewer.
    pub async fn post_review(&self, decision: &str) -> ApiResponse {
        let path = format!("/review{}/{decision}", self.path);
        self.reviewer
            .post(&path, json!({ "reason": "Say who the group is for." }))
            .await
    }

    /// Joins with the original terms and join code.
    pub async fn post_join(&self, user: &Member, share_count: u32) -> ApiResponse {
        let body =
            json!({ "shares": share_count, "termsVersion": 1, "joinCode": self.group["joinCode"] });
        user.post(&format!("{}/memberships", self.path), body).await
    }

    /// Has a new user join, which leaves a pending request in a private group.
    pub async fn add_user(&self, share_count: u32) -> (Member, Value) {
        let user = self.app.create_member("Dawit Alemu").await;
        let membership = self.post_join(&user, share_count).await.expect_success();
        (user, membership)
    }

    /// Has a new user join a private group, and approves the request.
    pub async fn add_member(&self, share_count: u32) -> (Member, Value) {
        let (user, request) = self.add_user(share_count).await;
        (user, self.apply_decision(&request, "approve").await)
    }

    /// Posts `decision`, such as `approve` or `remove`, to a membership as the organizer.
    pub async fn post_decision(&self, membership: &Value, decision: &str) -> ApiResponse {
        self.organizer
            .post_membership_action(membership, decision)
            .await
    }

    /// Like [`Self::post_decision`], but asserts success and returns the membership.
    pub async fn apply_decision(&self, membership: &Value, decision: &str) -> Value {
        self.post_decision(membership, decision)
            .await
            .expect_success()
    }

    /// Fills the default private group with two members of two shares, and returns the first.
    pub async fn fill_group(&self) -> (Member, Value) {
        let first_member = self.add_member(2).await;
        self.add_member(2).await;
        first_member
    }

    pub async fn list_members(&self, user: &Member) -> Vec<Value> {
        user.get(&format!("{}/memberships", self.path))
            .await
            .expect_items()
    }

    /// The `event` of each of the user's group notifications, oldest first.
    pub async fn list_events(&self, user: &Member) -> Vec<String> {
        let notifications = user.get("/notifications").await.expect_items();
        let bodies = notifications
            .iter()
            .rev()
            .map(|notification| &notification["body"]);
        bodies
            .filter(|body| body["kind"] == "groupUpdated")
            .map(|body| get_string(body, "event"))
            .collect()
    }
}

impl Member {
    /// Posts `action`, such as `approve` or `leave`, to a membership.
    pub async fn post_membership_action(&self, membership: &Value, action: &str) -> ApiResponse {
        let path = format!("/memberships/{}/{action}", get_string(membership, "id"));
        self.post_empty(&path).await
    }

    pub async fn post_terms_acceptance(
        &self,
        membership: &Value,
        terms_version: u32,
    ) -> ApiResponse {
        let path = format!("/memberships/{}/accept-terms", get_string(membership, "id"));
        self.post(&path, json!({ "termsVersion": terms_version }))
            .await
    }

    /// Like [`Self::patch_share_count`], but asserts success and returns the membership.
    pub async fn change_share_count(&self, membership: &Value, share_count: u32) -> Value {
        self.patch_share_count(membership, share_count)
            .await
            .expect_success()
    }

    pub async fn patch_share_count(&self, membership: &Value, share_count: u32) -> ApiResponse {
        let path = format!("/memberships/{}", get_string(membership, "id"));
        self.patch(&path, json!({ "shares": share_count, "termsVersion": 1 }))
            .await
    }
}

/// Follows `nextCursor` from `path`, which has a query string, and returns the items of all pages.
pub async fn fetch_all_pages(user: &Member, path: &str) -> Vec<Value> {
    let mut page = user.get(path).await.expect_success();
    let mut items = Vec::new();
    loop {
        items.append(page["items"].as_array_mut().unwrap());
        let Some(cursor) = page["nextCursor"].as_str() else {
            return items;
        };
        page = user
            .get(&format!("{path}&cursor={cursor}"))
            .await
            .expect_success();
    }
}
