use futures_util::future::join_all;
use serde_json::json;

use crate::groups::scenario::GroupScenario;

#[tokio::test]
async fn joining_a_public_group_takes_the_shares_at_once() {
    let scenario = GroupScenario::create_verified().await;

    let (member, membership) = scenario.add_user(2).await;

    assert_eq!(membership["status"], "active");
    assert_eq!(scenario.get_group(&member).await["filledShareCount"], 3);
    assert_eq!(
        scenario.list_events(&scenario.organizer).await,
        ["approved", "memberJoined"]
    );
}

#[tokio::test]
async fn request_to_join_a_private_group_holds_no_shares() {
    let scenario = GroupScenario::create_private().await;

    let (user, request) = scenario.add_user(2).await;

    assert_eq!(request["status"], "pending");
    assert_eq!(scenario.get_group(&user).await["filledShareCount"], 1);
    assert_eq!(
        scenario.list_events(&scenario.organizer).await,
        ["joinRequested"]
    );
}

#[tokio::test]
async fn organizer_is_told_when_the_last_share_is_taken() {
    let scenario = GroupScenario::create_verified().await;

    scenario.add_user(2).await;
    scenario.add_user(2).await;

    let events = scenario.list_events(&scenario.organizer).await;
    assert_eq!(
        events,
        ["approved", "memberJoined", "memberJoined", "filled"]
    );
}

#[tokio::test]
async fn replaced_join_code_admits_nobody() {
    let scenario = GroupScenario::create_private().await;
    let user = scenario.app.create_member("Hana").await;
    scenario.post_action("join-code").await.expect_success();

    scenario
        .post_join(&user, 1)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn group_in_review_admits_nobody() {
    let scenario = GroupScenario::create_in_review().await;

    let response = scenario.post_join(&scenario.reviewer, 1).await;

    response.expect_problem(409, "group_not_open");
}

#[tokio::test]
async fn second_join_is_refused() {
    let scenario = GroupScenario::create_private().await;
    let (user, _) = scenario.add_user(1).await;

    scenario
        .post_join(&user, 1)
        .await
        .expect_problem(409, "already_member");
}

#[tokio::test]
async fn share_count_outside_the_group_limit_is_refused() {
    let scenario = GroupScenario::create_verified().await;

    for share_count in [0, 4] {
        let response = scenario.post_join(&scenario.reviewer, share_count).await;
        assert_eq!(
            response.expect_problem(422, "share_count_out_of_range")["maximum"],
            3
        );
    }
}

#[tokio::test]
async fn share_limit_is_capped_by_the_available_shares() {
    let scenario = GroupScenario::create_verified().await;
    scenario.add_user(2).await;

    let group = scenario.get_group(&scenario.reviewer).await;
    let response = scenario.post_join(&scenario.reviewer, 3).await;

    assert_eq!(group["myShareLimit"], 2);
    assert_eq!(
        response.expect_problem(409, "not_enough_shares")["availableShareCount"],
        2
    );
}

#[tokio::test]
async fn thirty_concurrent_joins_fill_exactly_the_last_two_shares() {
    let scenario = GroupScenario::create_verified().await;
    scenario.add_user(2).await;
    let users = join_all((0..30).map(|_| scenario.app.create_member("Hana"))).await;

    let responses = join_all(users.iter().map(|user| scenario.post_join(user, 1))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(200), count_status(409)), (2, 28));
    assert_eq!(
        scenario.get_group(&scenario.organizer).await["filledShareCount"],
        5
    );
}

#[tokio::test]
async fn join_with_superseded_terms_is_refused() {
    let scenario = GroupScenario::create_private().await;
    scenario
        .patch_group(json!({ "shareAmount": 90_000 }))
        .await
        .expect_success();

    scenario
        .post_join(&scenario.reviewer, 1)
        .await
        .expect_problem(409, "terms_outdated");
}

#[tokio::test]
async fn joins_that_race_an_edit_are_never_bound_to_the_new_terms() {
    let scenario = GroupScenario::create_private().await;
    let users = join_all((0..20).map(|_| scenario.app.create_member("Hana"))).await;
    let (first_users, last_users) = users.split_at(10);

    let (first_responses, edit, last_responses) = tokio::join!(
        join_all(first_users.iter().map(|user| scenario.post_join(user, 1))),
        scenario.patch_group(json!({ "shareAmount": 90_000 })),
        join_all(last_users.iter().map(|user| scenario.post_join(user, 1))),
    );

    edit.expect_success();
    for (user, response) in users
        .iter()
        .zip(first_responses.into_iter().chain(last_responses))
    {
        if response.status == 200 {
            assert_eq!(scenario.get_group(user).await["mustAcceptTerms"], true);
        } else {
            response.expect_problem(409, "terms_outdated");
        }
    }
}

#[tokio::test]
async fn pending_requests_count_toward_the_group_limit() {
    let scenario = GroupScenario::create_private().await;
    let (user, _) = scenario.add_user(1).await;
    for _ in 1..50 {
        user.create_group(json!({})).await;
    }
    let group = scenario.organizer.create_group(json!({})).await;
    let path = format!("/groups/{}/memberships", group["id"].as_str().unwrap());

    let body = json!({ "shares": 1, "termsVersion": 1, "joinCode": group["joinCode"] });

    user.post(&path, body)
        .await
        .expect_problem(409, "too_many_groups");
}

#[tokio::test]
async fn joining_is_refused_during_a_deletion_request() {
    let scenario = GroupScenario::create_verified().await;
    let user = scenario.app.create_member("Hana").await;
    user.post_empty("/me/deletion-request")
        .await
        .expect_success();

    scenario
        .post_join(&user, 1)
        .await
        .expect_problem(409, "deletion_pending");
}

#[tokio::test]
async fn leaving_releases_the_shares_and_notifies_the_organizer() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.add_member(3).await;

    member
        .post_membership_action(&membership, "leave")
        .await
        .expect_success();

    assert_eq!(
        scenario.get_group(&scenario.organizer).await["availableShareCount"],
        4
    );
    assert_eq!(
        scenario.list_events(&scenario.organizer).await,
        ["joinRequested", "memberLeft"]
    );
}

#[tokio::test]
async fn member_who_left_can_join_again() {
    let scenario = GroupScenario::create_verified().await;
    let (member, membership) = scenario.add_user(1).await;
    member
        .post_membership_action(&membership, "leave")
        .await
        .expect_success();

    let membership = scenario.post_join(&member, 2).await.expect_success();

    assert_eq!(membership["status"], "active");
    assert_eq!(membership["shares"], 2);
}

#[tokio::test]
async fn organizer_can_neither_leave_nor_be_removed() {
    let scenario = GroupScenario::create_private().await;

    for action in ["leave", "remove"] {
        let membership = &scenario.group["myMembership"];
        let response = scenario.post_decision(membership, action).await;
        response.expect_problem(409, "organizer_cannot_leave");
    }
}
