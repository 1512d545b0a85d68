//! Every group and membership route, called in every role.

use serde_json::{Value, json};

use super::scenario::GroupScenario;
use crate::helpers::{ApiResponse, Member, build_group_terms, get_string};

/// The expected statuses for an outsider, a pending member, a member, the organizer and a reviewer.
type RoleStatuses = [u16; 5];

/// `{group}` is a private open group, `{code}` its join code, `{request}` the pending member's
/// membership and `{membership}` the member's. `{submitted}` is a public group in review.
const PRIVATE_GROUP_ROUTES: [(&str, RoleStatuses); 23] = [
    ("POST /groups", [200, 200, 200, 200, 200]),
    ("GET /groups", [200, 200, 200, 200, 200]),
    ("GET /groups/discover", [200, 200, 200, 200, 200]),
    (
        "GET /groups/schedule-preview?{terms}",
        [200, 200, 200, 200, 200],
    ),
    ("GET /join-codes/{code}", [200, 200, 200, 200, 200]),
    ("GET /groups/{group}", [404, 200, 200, 200, 200]),
    ("GET /groups/{submitted}", [404, 404, 404, 200, 200]),
    ("PATCH /groups/{group}", [404, 403, 403, 200, 403]),
    ("POST /groups/{group}/submit", [404, 403, 403, 409, 403]),
    ("POST /groups/{group}/start", [404, 403, 403, 409, 403]),
    ("POST /groups/{group}/cancel", [404, 403, 403, 200, 403]),
    ("POST /groups/{group}/join-code", [404, 403, 403, 200, 403]),
    ("GET /groups/{group}/memberships", [404, 403, 200, 200, 403]),
    (
        "POST /groups/{group}/memberships",
        [404, 409, 409, 409, 404],
    ),
    ("PATCH /memberships/{membership}", [404, 403, 200, 403, 403]),
    (
        "POST /memberships/{membership}/accept-terms",
        [404, 403, 200, 403, 403],
    ),
    (
        "POST /memberships/{membership}/leave",
        [404, 403, 200, 403, 403],
    ),
    (
        "POST /memberships/{membership}/remove",
        [404, 403, 403, 200, 403],
    ),
    (
        "POST /memberships/{request}/approve",
        [404, 403, 403, 200, 403],
    ),
    (
        "POST /memberships/{request}/decline",
        [404, 403, 403, 200, 403],
    ),
    ("GET /review/groups", [403, 403, 403, 403, 200]),
    (
        "POST /review/groups/{submitted}/approve",
        [403, 403, 403, 403, 200],
    ),
    (
        "POST /review/groups/{submitted}/reject",
        [403, 403, 403, 403, 200],
    ),
];

struct RoleScenario {
    scenario: GroupScenario,
    /// In the order of [`RoleStatuses`].
    users: [Member; 5],
    placeholders: [(&'static str, String); 6],
}

impl RoleScenario {
    async fn create() -> Self {
        let scenario = GroupScenario::create_private().await;
        let outsider = scenario.app.create_member("Hana Girma").await;
        let (requester, request) = scenario.add_user(1).await;
        let (member, membership) = scenario.add_member(1).await;
        let submitted = scenario
            .organizer
            .create_group(json!({ "visibility": "public" }))
            .await;
        let terms = "cycle=daily&shareAmount=100&totalShares=2&startDate=2027-04-01&drawTime=18:00";
        Self {
            users: [
                outsider,
                requester,
                member,
                scenario.organizer.clone(),
                scenario.reviewer.clone(),
            ],
            placeholders: [
                ("{group}", get_string(&scenario.group, "id")),
                ("{code}", get_string(&scenario.group, "joinCode")),
                ("{request}", get_string(&request, "id")),
                ("{membership}", get_string(&membership, "id")),
                ("{submitted}", get_string(&submitted, "id")),
                ("{terms}", terms.to_owned()),
            ],
            scenario,
        }
    }

    /// Calls `route` as the user of `role_index`, or without a token.
    async fn call_route(&self, route: &str, role_index: Option<usize>) -> ApiResponse {
        let (method, template) = route.split_once(' ').unwrap();
        let path = (self.placeholders.iter()).fold(template.to_owned(), |path, (name, value)| {
            path.replace(name, value)
        });
        // One body that is valid for every route.
        let body = match method {
            "GET" => Value::Null,
            _ => build_group_terms(json!({ "shares": 1, "termsVersion": 1, "reason": "Unclear" })),
        };
        let client = role_index.map_or(&self.scenario.app.anonymous, |index| &self.users[index]);
        client
            .send_request(method.parse().unwrap(), &path, body)
            .await
    }

    /// The responses in the order of [`RoleStatuses`]. Roles that must be refused call first, so
    /// that a permitted write does not change what they meet.
    async fn call_in_every_role(&self, route: &str, expected: RoleStatuses) -> Vec<ApiResponse> {
        let mut role_indexes = [0, 1, 2, 3, 4];
        role_indexes.sort_by_key(|index| expected[*index] == 200);
        let mut responses = Vec::new();
        for index in role_indexes {
            responses.push((index, self.call_route(route, Some(index)).await));
        }
        responses.sort_by_key(|(index, _)| *index);
        responses
            .into_iter()
            .map(|(_, response)| response)
            .collect()
    }
}

#[tokio::test]
async fn each_route_admits_only_its_roles() {
    for (route, expected_statuses) in PRIVATE_GROUP_ROUTES {
        let scenario = RoleScenario::create().await;

        let responses = scenario.call_in_every_role(route, expected_statuses).await;

        let statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
        assert_eq!(statuses, expected_statuses, "{route}");
    }
}

#[tokio::test]
async fn no_response_holds_a_hidden_phone_number() {
    for (route, expected_statuses) in PRIVATE_GROUP_ROUTES {
        let scenario = RoleScenario::create().await;

        for response in scenario.call_in_every_role(route, expected_statuses).await {
            let body = response.body.to_string();
            let is_leaked = |user: &Member| body.contains(user.phone.trim_start_matches("+251"));
            assert!(!scenario.users.iter().any(is_leaked), "{route}: {body}");
        }
    }
}

#[tokio::test]
async fn each_route_needs_a_token() {
    let scenario = RoleScenario::create().await;

    for (route, _) in PRIVATE_GROUP_ROUTES {
        assert_eq!(
            scenario.call_route(route, None).await.status,
            401,
            "{route}"
        );
    }
}

#[tokio::test]
async fn outsider_sees_the_terms_of_a_verified_group_but_not_its_members() {
    let scenario = GroupScenario::create_verified().await;
    let outsider = scenario.app.create_member("Hana Girma").await;

    let group = scenario.get_group(&outsider).await;
    let members = outsider
        .get(&format!("{}/memberships", scenario.path))
        .await;

    assert_eq!(group["shareAmount"], 50_000);
    members.expect_problem(403, "forbidden");
}

#[tokio::test]
async fn verified_group_is_hidden_from_outsiders_once_it_starts() {
    let scenario = GroupScenario::create_verified().await;
    let outsider = scenario.app.create_member("Hana Girma").await;
    scenario.add_user(2).await;
    scenario.add_user(2).await;

    scenario.post_action("start").await.expect_success();

    outsider
        .get(&scenario.path)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn former_member_no_longer_sees_a_private_group() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.add_member(1).await;

    member
        .post_membership_action(&membership, "leave")
        .await
        .expect_success();

    member
        .get(&scenario.path)
        .await
        .expect_problem(404, "not_found");
}
