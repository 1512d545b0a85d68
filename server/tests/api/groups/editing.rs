use chrono::TimeDelta;
use serde_json::json;

use super::scenario::GroupScenario;

#[tokio::test]
async fn terms_version_rises_only_with_a_change_that_binds_members() {
    let cases = [
        (json!({ "shareAmount": 60_000 }), 2),
        (json!({ "cycle": "daily" }), 2),
        (json!({ "totalShares": 6 }), 2),
        (json!({ "drawTime": "17:00" }), 2),
        (json!({ "timezone": "Asia/Dubai" }), 2),
        (json!({ "startDate": "2027-03-08" }), 1),
        (json!({ "name": "Bole Traders", "description": "New" }), 1),
        (json!({ "maxSharesPerMember": 2 }), 1),
        (json!({ "shareAmount": 50_000 }), 1),
    ];

    for (changes, expected_version) in cases {
        let scenario = GroupScenario::create_private().await;
        let group = scenario.patch_group(changes.clone()).await.expect_success();
        assert_eq!(group["termsVersion"], expected_version, "{changes}");
    }
}

#[tokio::test]
async fn changed_terms_ask_every_member_but_the_organizer_to_accept() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.add_member(1).await;

    let group = scenario
        .patch_group(json!({ "cycle": "daily" }))
        .await
        .expect_success();

    assert_eq!(group["mustAcceptTerms"], false);
    assert_eq!(group["unconfirmedMemberCount"], 1);
    assert_eq!(scenario.get_group(&member).await["mustAcceptTerms"], true);
    assert_eq!(
        scenario.list_events(&member).await,
        ["requestApproved", "termsChanged"]
    );
}

#[tokio::test]
async fn accepting_a_superseded_version_is_refused() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.add_member(1).await;
    scenario
        .patch_group(json!({ "cycle": "daily" }))
        .await
        .expect_success();
    scenario
        .patch_group(json!({ "shareAmount": 90_000 }))
        .await
        .expect_success();

    let response = member.post_terms_acceptance(&membership, 2).await;

    assert_eq!(
        response.expect_problem(409, "terms_outdated")["termsVersion"],
        3
    );
}

#[tokio::test]
async fn later_date_only_notifies_members() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.add_member(1).await;

    scenario
        .patch_group(json!({ "startDate": "2027-03-08" }))
        .await
        .expect_success();

    assert_eq!(scenario.get_group(&member).await["mustAcceptTerms"], false);
    assert_eq!(
        scenario.list_events(&member).await,
        ["requestApproved", "startPostponed"]
    );
}

#[tokio::test]
async fn verified_group_needs_review_only_after_a_change_to_reviewed_terms() {
    let cases = [
        (json!({ "name": "Bole Traders" }), "pendingReview"),
        (json!({ "description": "New" }), "pendingReview"),
        (json!({ "shareAmount": 60_000 }), "pendingReview"),
        (json!({ "cycle": "daily" }), "pendingReview"),
        (json!({ "totalShares": 6 }), "pendingReview"),
        (json!({ "startDate": "2027-03-08" }), "open"),
        (json!({ "maxSharesPerMember": 2 }), "open"),
        (json!({ "name": " Merkato  Traders " }), "open"),
    ];

    for (changes, expected_status) in cases {
        let scenario = GroupScenario::create_verified().await;
        let group = scenario.patch_group(changes.clone()).await.expect_success();
        assert_eq!(group["status"], expected_status, "{changes}");
        assert_eq!(group["verified"], expected_status == "open", "{changes}");
    }
}

#[tokio::test]
async fn becoming_public_needs_review_and_drops_the_join_code() {
    let scenario = GroupScenario::create_private().await;

    let group = scenario
        .patch_group(json!({ "visibility": "public" }))
        .await
        .expect_success();

    assert_eq!(group["status"], "pendingReview");
    assert!(group["joinCode"].is_null());
}

#[tokio::test]
async fn becoming_private_ends_the_verification_and_creates_a_join_code() {
    let scenario = GroupScenario::create_verified().await;

    let group = scenario
        .patch_group(json!({ "visibility": "private" }))
        .await
        .expect_success();

    assert_eq!(group["status"], "open");
    assert_eq!(group["verified"], false);
    assert!(group["joinCode"].is_string());
}

#[tokio::test]
async fn editing_a_private_group_keeps_its_join_code() {
    let scenario = GroupScenario::create_private().await;

    let group = scenario
        .patch_group(json!({ "cycle": "daily" }))
        .await
        .expect_success();

    assert_eq!(group["joinCode"], scenario.group["joinCode"]);
}

#[tokio::test]
async fn total_shares_cannot_go_below_the_held_shares() {
    let scenario = GroupScenario::create_private().await;
    scenario.add_member(3).await;

    let response = scenario.patch_group(json!({ "totalShares": 3 })).await;

    assert_eq!(
        response.expect_problem(409, "total_shares_below_held")["minimum"],
        4
    );
}

#[tokio::test]
async fn member_limit_cannot_go_below_the_largest_holding() {
    let scenario = GroupScenario::create_private().await;
    scenario.add_member(3).await;

    let response = scenario
        .patch_group(json!({ "maxSharesPerMember": 2 }))
        .await;

    assert_eq!(
        response.expect_problem(409, "max_shares_below_held")["minimum"],
        3
    );
}

#[tokio::test]
async fn organizer_can_lower_their_shares_together_with_the_limits() {
    let scenario = GroupScenario::create(json!({ "organizerShareCount": 3 })).await;
    let changes = json!({ "organizerShareCount": 1, "totalShares": 2, "maxSharesPerMember": 1 });

    let group = scenario.patch_group(changes).await.expect_success();

    assert_eq!(group["filledShareCount"], 1);
}

#[tokio::test]
async fn organizer_cannot_take_more_shares_than_are_available() {
    let scenario = GroupScenario::create_private().await;
    scenario.fill_group().await;

    let response = scenario
        .patch_group(json!({ "organizerShareCount": 2 }))
        .await;

    response.expect_problem(409, "total_shares_below_held");
    assert_eq!(
        scenario.get_group(&scenario.organizer).await["filledShareCount"],
        5
    );
}

#[tokio::test]
async fn draft_stays_a_draft_unless_is_draft_is_false() {
    let scenario = GroupScenario::create(json!({ "isDraft": true })).await;

    let edited = scenario
        .patch_group(json!({ "visibility": "public" }))
        .await
        .expect_success();
    let submitted = scenario
        .patch_group(json!({ "isDraft": false }))
        .await
        .expect_success();

    assert_eq!(edited["status"], "draft");
    assert_eq!(submitted["status"], "pendingReview");
}

#[tokio::test]
async fn open_group_cannot_become_a_draft() {
    let scenario = GroupScenario::create_private().await;

    let response = scenario.patch_group(json!({ "isDraft": true })).await;

    response.expect_problem(409, "group_not_draft");
}

#[tokio::test]
async fn passed_date_does_not_block_an_edit_of_the_name() {
    let scenario = GroupScenario::create_private().await;
    scenario.app.clock.advance_time(TimeDelta::days(2));

    let group = scenario
        .patch_group(json!({ "name": "Bole Traders" }))
        .await
        .expect_success();

    assert_eq!(group["name"], "Bole Traders");
}

#[tokio::test]
async fn start_date_cannot_move_into_the_past() {
    let scenario = GroupScenario::create_private().await;

    let response = scenario
        .patch_group(json!({ "startDate": "2027-02-28" }))
        .await;

    response.expect_problem(422, "start_date_in_past");
}

#[tokio::test]
async fn editing_is_refused_outside_draft_and_open() {
    let in_review = GroupScenario::create_in_review().await;
    let cancelled = GroupScenario::create_private().await;
    cancelled.post_action("cancel").await.expect_success();
    let active = GroupScenario::create_private().await;
    active.fill_group().await;
    active.post_action("start").await.expect_success();

    for scenario in [in_review, cancelled, active] {
        let response = scenario
            .patch_group(json!({ "name": "Bole Traders" }))
            .await;
        response.expect_problem(409, "group_not_editable");
    }
}
