use chrono::TimeDelta;
use serde_json::{Value, json};
use url::form_urlencoded;

use super::scenario::fetch_all_pages;
use crate::helpers::{Member, TestApp, get_string, select_field};

struct DiscoverScenario {
    app: TestApp,
    organizer: Member,
    reviewer: Member,
}

impl DiscoverScenario {
    async fn create() -> Self {
        let app = TestApp::spawn().await;
        Self {
            organizer: app.create_member("Almaz").await,
            reviewer: app.create_reviewer("Ruth").await,
            app,
        }
    }

    async fn add_verified_group(&self, mut overrides: Value) -> Value {
        self.app.clock.advance_time(TimeDelta::seconds(1));
        overrides["visibility"] = json!("public");
        let group = self.organizer.create_group(overrides).await;
        let path = format!("/review/groups/{}/approve", get_string(&group, "id"));
        self.reviewer.post_empty(&path).await.expect_success()
    }

    async fn list_names(&self, query: &str) -> Value {
        let groups = fetch_all_pages(&self.reviewer, &format!("/groups/discover?{query}")).await;
        select_field(&groups, "name")
    }
}

#[tokio::test]
async fn lists_only_open_verified_groups() {
    let scenario = DiscoverScenario::create().await;
    let organizer = &scenario.organizer;
    scenario
        .add_verified_group(json!({ "name": "Verified" }))
        .await;
    organizer.create_group(json!({ "name": "Private" })).await;
    organizer
        .create_group(json!({ "name": "In review", "visibility": "public" }))
        .await;
    for action in ["start", "cancel"] {
        let group = scenario.add_verified_group(json!({ "name": action })).await;
        scenario.reviewer.join_group(&group, 1).await;
        let path = format!("/groups/{}/{action}", get_string(&group, "id"));
        organizer.post_empty(&path).await.expect_success();
    }

    assert_eq!(scenario.list_names("").await, json!(["Verified"]));
}

#[tokio::test]
async fn each_filter_includes_its_bound() {
    let scenario = DiscoverScenario::create().await;
    for overrides in [
        json!({ "name": "Small", "cycle": "daily", "shareAmount": 10_000, "totalShares": 2 }),
        json!({ "name": "Medium", "cycle": "weekly", "shareAmount": 50_000, "totalShares": 5 }),
        json!({ "name": "Large", "cycle": "weekly", "shareAmount": 90_000, "totalShares": 9 }),
    ] {
        scenario.add_verified_group(overrides).await;
    }
    let cases = [
        ("cycle=daily", json!(["Small"])),
        ("minAmount=50000", json!(["Large", "Medium"])),
        ("maxAmount=50000", json!(["Medium", "Small"])),
        ("minAvailableShareCount=4", json!(["Large", "Medium"])),
        ("minAvailableShareCount=5", json!(["Large"])),
        ("cycle=weekly&maxAmount=50000&query=m", json!(["Medium"])),
        ("query=", json!(["Large", "Medium", "Small"])),
    ];

    for (query, expected_names) in cases {
        assert_eq!(scenario.list_names(query).await, expected_names, "{query}");
    }
}

#[tokio::test]
async fn search_matches_the_vectors() {
    let inputs: Value = serde_json::from_str(include_str!("../../fixtures/inputs.json")).unwrap();

    for vector in inputs["searches"].as_array().unwrap() {
        let scenario = DiscoverScenario::create().await;
        scenario
            .add_verified_group(json!({ "name": vector["groupName"] }))
            .await;
        let query = form_urlencoded::Serializer::new(String::new())
            .append_pair("query", &get_string(vector, "query"))
            .finish();

        let is_match = scenario.list_names(&query).await != json!([]);

        assert_eq!(is_match, vector["expectedMatch"], "{vector}");
    }
}

#[tokio::test]
async fn pages_hold_each_group_once_newest_first() {
    let scenario = DiscoverScenario::create().await;
    for name in ["One", "Two", "Three", "Four", "Five"] {
        scenario.add_verified_group(json!({ "name": name })).await;
    }

    let names = scenario.list_names("limit=2").await;

    assert_eq!(names, json!(["Five", "Four", "Three", "Two", "One"]));
}
