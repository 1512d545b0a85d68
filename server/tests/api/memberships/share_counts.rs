use serde_json::{Value, json};

use crate::groups::scenario::GroupScenario;

/// The held and the requested share count.
fn get_share_counts(membership: &Value) -> Value {
    json!([membership["shares"], membership["requestedShares"]])
}

#[tokio::test]
async fn more_shares_apply_at_once_in_a_public_group() {
    let scenario = GroupScenario::create_verified().await;
    let (member, membership) = scenario.add_user(1).await;

    let membership = member.change_share_count(&membership, 3).await;

    assert_eq!(get_share_counts(&membership), json!([3, null]));
    let events = scenario.list_events(&scenario.organizer).await;
    assert_eq!(events, ["approved", "memberJoined", "sharesChanged"]);
}

#[tokio::test]
async fn fewer_shares_apply_at_once_in_a_private_group() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.add_member(3).await;

    let membership = member.change_share_count(&membership, 1).await;

    assert_eq!(get_share_counts(&membership), json!([1, null]));
}

#[tokio::test]
async fn more_shares_are_a_request_in_a_private_group() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.add_member(1).await;

    let membership = member.change_share_count(&membership, 3).await;

    assert_eq!(get_share_counts(&membership), json!([1, 3]));
    assert_eq!(
        scenario.get_group(&scenario.organizer).await["pendingRequestCount"],
        1
    );
}

#[tokio::test]
async fn either_decision_settles_a_request_for_more_shares() {
    for (decision, expected_counts) in
        [("approve", json!([3, null])), ("decline", json!([1, null]))]
    {
        let scenario = GroupScenario::create_private().await;
        let (member, membership) = scenario.add_member(1).await;
        member.change_share_count(&membership, 3).await;

        let response = scenario.post_decision(&membership, decision).await;

        let membership = response.expect_success();
        assert_eq!(get_share_counts(&membership), expected_counts, "{decision}");
        assert_eq!(membership["status"], "active", "{decision}");
    }
}

#[tokio::test]
async fn choosing_the_held_count_withdraws_the_request() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.add_member(1).await;
    member.change_share_count(&membership, 3).await;

    let membership = member.change_share_count(&membership, 1).await;

    assert_eq!(get_share_counts(&membership), json!([1, null]));
}

#[tokio::test]
async fn pending_user_can_change_the_count_that_they_ask_for() {
    let scenario = GroupScenario::create_private().await;
    let (user, request) = scenario.add_user(1).await;

    let request = user.change_share_count(&request, 3).await;

    assert_eq!(get_share_counts(&request), json!([3, null]));
    assert_eq!(request["status"], "pending");
}

#[tokio::test]
async fn organizer_is_notified_when_a_pending_request_asks_for_more() {
    let scenario = GroupScenario::create_private().await;
    let (user, request) = scenario.add_user(1).await;

    user.change_share_count(&request, 3).await;

    let events = scenario.list_events(&scenario.organizer).await;
    assert_eq!(events, ["joinRequested", "joinRequested"]);
}

#[tokio::test]
async fn organizer_needs_no_approval_for_more_shares() {
    let scenario = GroupScenario::create_private().await;

    let response = scenario
        .organizer
        .patch_share_count(&scenario.group["myMembership"], 3)
        .await;

    assert_eq!(
        get_share_counts(&response.expect_success()),
        json!([3, null])
    );
}

#[tokio::test]
async fn share_limit_of_a_member_includes_the_shares_that_they_hold() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.fill_group().await;

    let response = member.patch_share_count(&membership, 3).await;

    response.expect_problem(409, "not_enough_shares");
    assert_eq!(scenario.get_group(&member).await["myShareLimit"], 2);
}
