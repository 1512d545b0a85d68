//! Calls every operation of `openapi.json` as someone who must be refused.

use std::collections::HashMap;

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use crate::helpers::{ApiClient, Member, TestApp, get_string};

const PUBLIC_PATHS: [&str; 6] = [
    "/auth/refresh",
    "/auth/request-code",
    "/auth/verify",
    "/health",
    "/join/{code}",
    "/webhooks/payments",
];

struct Operation {
    method: Method,
    path: String,
    is_public: bool,
    has_body: bool,
}

fn load_document() -> Value {
    serde_json::from_str(include_str!("../../../openapi.json")).unwrap()
}

fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, path_item) in load_document()["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_public: operation["security"] == json!([{}]),
                has_body: operation.get("requestBody").is_some(),
            });
        }
    }
    operations
}

/// One member's resources of every kind.
struct Fixture {
    app: TestApp,
    owner: Member,
    /// A member of the owner's group.
    fellow_member: Member,
    /// By the path segment before `{id}`.
    ids: HashMap<&'static str, String>,
}

impl Fixture {
    async fn create() -> Self {
        let app = TestApp::spawn().await;
        let owner = app.create_member("Almaz").await;
        let fellow_member = app.create_member("Bekele").await;
        let holdings = [(&owner, 1), (&fellow_member, 1)];
        let group_id = get_string(&app.create_started_group(&holdings, json!({})).await, "id");
        let payment = app.pay_first_due(&owner).await;
        app.advance_time_and_run_jobs(TimeDelta::days(8)).await;

        let mut ids = HashMap::from([
            ("payments", get_string(&payment, "id")),
            ("receipts", get_string(&payment, "receiptId")),
        ]);
        let group_path = format!("/groups/{group_id}");
        for (prefix, name) in [
            ("", "groups"),
            ("", "notifications"),
            ("", "payouts"),
            ("", "sessions"),
            (&group_path, "memberships"),
            (&group_path, "rounds"),
        ] {
            let items = owner.get(&format!("{prefix}/{name}")).await.expect_items();
            ids.insert(name, get_string(&items[0], "id"));
        }
        Self {
            app,
            owner,
            fellow_member,
            ids,
        }
    }

    async fn assert_status(&self, client: &ApiClient, operation: &Operation, expected_status: u16) {
        let mut path = operation.path.replace("{code}", "ABCDEF");
        if let Some((prefix, _)) = operation.path.split_once("/{id}") {
            path = path.replace("{id}", &self.ids[prefix.rsplit('/').next().unwrap()]);
        }
        // Valid for each operation on a resource, so that only the access check can refuse it.
        let body = json!({ "shares": 1, "termsVersion": 1, "reason": "Reason" });
        let body = if operation.has_body {
            body
        } else {
            Value::Null
        };

        let response = client
            .send_request(operation.method.clone(), &path, body)
            .await;

        let Operation { method, path, .. } = operation;
        assert_eq!(
            response.status, expected_status,
            "{method} {path}: {}",
            response.body
        );
    }

    async fn assert_statuses(
        &self,
        client: &ApiClient,
        is_selected: impl Fn(&str) -> bool,
        expected_status: u16,
    ) {
        let mut operations = list_operations();
        operations.retain(|operation| !operation.is_public && is_selected(&operation.path));
        assert!(!operations.is_empty());
        for operation in operations {
            self.assert_status(client, &operation, expected_status)
                .await;
        }
    }
}

#[test]
fn only_the_listed_paths_are_public() {
    let operations = list_operations()
        .into_iter()
        .filter(|operation| operation.is_public);

    let paths: Vec<_> = operations.map(|operation| operation.path).collect();

    assert_eq!(paths, PUBLIC_PATHS);
}

#[tokio::test]
async fn every_operation_refuses_a_missing_token() {
    let fixture = Fixture::create().await;

    fixture
        .assert_statuses(&fixture.app.anonymous, |_| true, 401)
        .await;
}

#[tokio::test]
async fn every_operation_refuses_a_revoked_token() {
    let fixture = Fixture::create().await;
    let owner = &fixture.owner;
    owner
        .delete(&owner.get_session_path().await)
        .await
        .expect_success();

    fixture.assert_statuses(owner, |_| true, 401).await;
}

#[tokio::test]
async fn every_resource_is_hidden_from_a_member_of_no_group() {
    let fixture = Fixture::create().await;
    let outsider = fixture.app.create_member("Chala").await;

    let is_selected = |path: &str| path.contains("{id}") && !path.starts_with("/review/");
    fixture.assert_statuses(&outsider, is_selected, 404).await;
}

#[tokio::test]
async fn personal_resources_are_hidden_from_a_member_of_the_same_group() {
    let fixture = Fixture::create().await;

    let shared_prefixes = ["/groups/", "/memberships/", "/rounds/", "/review/"];
    let is_selected = |path: &str| {
        path.contains("{id}")
            && !shared_prefixes
                .iter()
                .any(|prefix| path.starts_with(prefix))
    };
    fixture
        .assert_statuses(&fixture.fellow_member, is_selected, 404)
        .await;
}

#[tokio::test]
async fn every_review_operation_refuses_a_member() {
    let fixture = Fixture::create().await;

    fixture
        .assert_statuses(&fixture.owner, |path| path.starts_with("/review/"), 403)
        .await;
}

#[tokio::test]
async fn no_list_shows_an_outsider_another_members_resource() {
    let fixture = Fixture::create().await;
    let outsider = fixture.app.create_member("Chala").await;
    let mut operations = list_operations();
    operations.retain(|operation| operation.method == Method::GET && !operation.path.contains('{'));

    for Operation { path, .. } in operations {
        let body = outsider.get(&path).await.body.to_string();

        for text in fixture.ids.values().chain([&fixture.owner.phone]) {
            assert!(!body.contains(text), "{path} shows {text}");
        }
    }
}
