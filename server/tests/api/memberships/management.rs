use futures_util::future::join_all;
use serde_json::json;

use crate::groups::scenario::GroupScenario;

#[tokio::test]
async fn approval_fills_the_shares_and_notifies_the_member() {
    let scenario = GroupScenario::create_private().await;

    let (member, membership) = scenario.add_member(2).await;

    assert_eq!(membership["status"], "active");
    assert_eq!(scenario.get_group(&member).await["filledShareCount"], 3);
    assert_eq!(scenario.list_events(&member).await, ["requestApproved"]);
}

#[tokio::test]
async fn concurrent_approvals_never_oversell() {
    let scenario = GroupScenario::create_private().await;
    let requests = join_all((0..10).map(|_| scenario.add_user(2))).await;

    let approvals = requests
        .iter()
        .map(|(_, request)| scenario.post_decision(request, "approve"));
    let responses = join_all(approvals).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        2
    );
    assert_eq!(
        scenario.get_group(&scenario.organizer).await["filledShareCount"],
        5
    );
}

#[tokio::test]
async fn approval_checks_a_lowered_member_limit() {
    let scenario = GroupScenario::create_private().await;
    let (_, request) = scenario.add_user(3).await;
    scenario
        .patch_group(json!({ "maxSharesPerMember": 2 }))
        .await
        .expect_success();

    let response = scenario.post_decision(&request, "approve").await;

    response.expect_problem(422, "share_count_out_of_range");
}

#[tokio::test]
async fn approval_does_not_accept_changed_terms_for_the_member() {
    let scenario = GroupScenario::create_private().await;
    let (user, request) = scenario.add_user(1).await;
    scenario
        .patch_group(json!({ "shareAmount": 90_000 }))
        .await
        .expect_success();

    scenario.apply_decision(&request, "approve").await;

    assert_eq!(scenario.get_group(&user).await["mustAcceptTerms"], true);
}

#[tokio::test]
async fn approval_of_the_shown_share_count_succeeds() {
    let scenario = GroupScenario::create_private().await;
    let (_, request) = scenario.add_user(2).await;

    let membership = scenario.apply_decision(&request, "approve?shares=2").await;

    assert_eq!(membership["status"], "active");
}

#[tokio::test]
async fn approval_is_refused_if_the_request_to_join_has_changed() {
    let scenario = GroupScenario::create_private().await;
    let (user, request) = scenario.add_user(1).await;
    user.change_share_count(&request, 3).await;

    let response = scenario.post_decision(&request, "approve?shares=1").await;

    assert_eq!(
        response.expect_problem(409, "request_changed")["shareCount"],
        3
    );
    assert_eq!(
        scenario.get_group(&user).await["myMembership"]["status"],
        "pending"
    );
}

#[tokio::test]
async fn shown_share_count_of_a_member_is_compared_with_the_requested_count() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.add_member(1).await;
    member.change_share_count(&membership, 3).await;

    let response = scenario
        .post_decision(&membership, "approve?shares=1")
        .await;

    response.expect_problem(409, "request_changed");
}

#[tokio::test]
async fn withdrawn_request_cannot_be_approved() {
    let scenario = GroupScenario::create_private().await;
    let (user, request) = scenario.add_user(1).await;
    user.post_membership_action(&request, "leave")
        .await
        .expect_success();

    let response = scenario.post_decision(&request, "approve").await;

    response.expect_problem(409, "request_not_pending");
}

#[tokio::test]
async fn declined_user_is_notified_and_can_ask_again() {
    let scenario = GroupScenario::create_private().await;
    let (user, request) = scenario.add_user(1).await;

    scenario.apply_decision(&request, "decline").await;

    assert_eq!(scenario.list_events(&user).await, ["requestDeclined"]);
    assert_eq!(
        scenario.post_join(&user, 1).await.expect_success()["status"],
        "pending"
    );
}

#[tokio::test]
async fn removal_releases_the_shares_and_notifies_the_member() {
    let scenario = GroupScenario::create_verified().await;
    let (member, membership) = scenario.add_user(3).await;

    scenario.apply_decision(&membership, "remove").await;

    assert_eq!(scenario.get_group(&member).await["availableShareCount"], 4);
    assert_eq!(scenario.list_events(&member).await, ["memberRemoved"]);
}

#[tokio::test]
async fn removed_member_of_a_public_group_needs_approval_even_after_withdrawing_a_request() {
    let scenario = GroupScenario::create_verified().await;
    let (member, membership) = scenario.add_user(1).await;
    scenario.apply_decision(&membership, "remove").await;

    let first_request = scenario.post_join(&member, 1).await.expect_success();
    member
        .post_membership_action(&first_request, "leave")
        .await
        .expect_success();
    let second_request = scenario.post_join(&member, 1).await.expect_success();

    assert_eq!(first_request["status"], "pending");
    assert_eq!(second_request["status"], "pending");
}

#[tokio::test]
async fn removed_member_cannot_change_their_shares() {
    let scenario = GroupScenario::create_verified().await;
    let (member, membership) = scenario.add_user(1).await;
    scenario.apply_decision(&membership, "remove").await;

    let response = member.patch_share_count(&membership, 2).await;

    response.expect_problem(409, "membership_not_active");
}
