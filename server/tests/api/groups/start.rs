use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::scenario::GroupScenario;
use crate::helpers::select_field;

async fn count_rows(scenario: &GroupScenario) -> (u32, u32, u32) {
    sqlx::query_as(
        "SELECT (SELECT count(*) FROM shares), (SELECT count(*) FROM rounds),
                (SELECT count(*) FROM dues)",
    )
    .fetch_one(&scenario.app.state.database.readers)
    .await
    .unwrap()
}

#[tokio::test]
async fn start_creates_the_rounds_of_the_shown_schedule() {
    let scenario =
        GroupScenario::create(json!({ "cycle": "monthly", "startDate": "2027-03-31" })).await;
    scenario.fill_group().await;

    let group = scenario.post_action("start").await.expect_success();

    let rounds = scenario
        .organizer
        .get(&format!("{}/rounds", scenario.path))
        .await
        .expect_items();
    let shown_schedule = scenario.group["schedule"].as_array().unwrap();
    assert_eq!(group["status"], "active");
    assert_eq!(
        select_field(&rounds, "drawAt"),
        select_field(shown_schedule, "drawAt")
    );
}

#[tokio::test]
async fn shares_are_numbered_in_join_order() {
    let scenario = GroupScenario::create_private().await;
    let (member, _) = scenario.add_member(3).await;
    scenario.add_member(1).await;

    scenario.post_action("start").await.expect_success();

    let members = scenario.list_members(&member).await;
    assert_eq!(
        select_field(&members, "shareIndexes"),
        json!([[1], [2, 3, 4], [5]])
    );
}

#[tokio::test]
async fn concurrent_starts_create_one_schedule() {
    let scenario = GroupScenario::create_private().await;
    scenario.fill_group().await;

    let responses = join_all((0..10).map(|_| scenario.post_action("start"))).await;

    let (successes, refusals): (Vec<_>, Vec<_>) = responses
        .into_iter()
        .partition(|response| response.status == 200);
    assert_eq!(successes.len(), 1);
    for refusal in refusals {
        refusal.expect_problem(409, "group_already_started");
    }
    assert_eq!(count_rows(&scenario).await, (5, 5, 25));
}

#[tokio::test]
async fn group_of_100_shares_gets_10_000_dues() {
    let overrides = json!({ "totalShares": 100, "maxSharesPerMember": 99 });
    let scenario = GroupScenario::create(overrides).await;
    scenario.add_member(99).await;

    scenario.post_action("start").await.expect_success();

    assert_eq!(count_rows(&scenario).await, (100, 100, 10_000));
}

#[tokio::test]
async fn pending_requests_do_not_fill_a_group() {
    let scenario = GroupScenario::create_private().await;
    scenario.add_member(2).await;
    scenario.add_user(2).await;

    let problem = scenario
        .post_action("start")
        .await
        .expect_problem(409, "group_not_full");

    assert_eq!(problem["availableShareCount"], 2);
}

#[tokio::test]
async fn start_waits_until_every_member_accepts_changed_terms() {
    let scenario = GroupScenario::create(json!({ "totalShares": 3 })).await;
    let (member, membership) = scenario.add_member(2).await;
    scenario
        .patch_group(json!({ "shareAmount": 90_000 }))
        .await
        .expect_success();

    let refusal = scenario.post_action("start").await;
    member
        .post_terms_acceptance(&membership, 2)
        .await
        .expect_success();

    assert_eq!(
        refusal.expect_problem(409, "terms_not_accepted")["memberCount"],
        1
    );
    scenario.post_action("start").await.expect_success();
}

#[tokio::test]
async fn start_is_refused_from_the_first_draw_until_a_new_date_is_set() {
    let scenario = GroupScenario::create_private().await;
    scenario.fill_group().await;
    scenario.app.clock.advance_time(TimeDelta::hours(9));

    let refusal = scenario.post_action("start").await;
    scenario
        .patch_group(json!({ "startDate": "2027-03-02" }))
        .await
        .expect_success();

    refusal.expect_problem(409, "start_date_passed");
    scenario.post_action("start").await.expect_success();
}

#[tokio::test]
async fn full_group_in_review_cannot_start() {
    let scenario = GroupScenario::create_private().await;
    scenario.fill_group().await;
    scenario
        .patch_group(json!({ "visibility": "public" }))
        .await
        .expect_success();

    scenario
        .post_action("start")
        .await
        .expect_problem(409, "group_not_open");
}

#[tokio::test]
async fn organizer_sees_every_reason_why_start_is_unavailable() {
    let scenario = GroupScenario::create_private().await;
    scenario.add_member(1).await;
    scenario
        .patch_group(json!({ "cycle": "daily" }))
        .await
        .expect_success();
    scenario.app.clock.advance_time(TimeDelta::days(1));

    let group = scenario.get_group(&scenario.organizer).await;

    assert_eq!(
        group["startBlockers"],
        json!(["notFull", "termsNotAccepted", "startDatePassed"])
    );
}

#[tokio::test]
async fn start_declines_pending_requests_and_notifies_everyone() {
    let scenario = GroupScenario::create_private().await;
    let (requester, _) = scenario.add_user(1).await;
    let (member, _) = scenario.fill_group().await;

    let group = scenario.post_action("start").await.expect_success();

    assert_eq!(group["pendingRequestCount"], 0);
    assert_eq!(scenario.list_events(&requester).await, ["requestDeclined"]);
    assert_eq!(
        scenario.list_events(&member).await,
        ["requestApproved", "started"]
    );
}

#[tokio::test]
async fn nothing_about_the_membership_changes_after_the_start() {
    let scenario = GroupScenario::create_private().await;
    let (member, membership) = scenario.fill_group().await;
    scenario.post_action("start").await.expect_success();

    for response in [
        member.post_membership_action(&membership, "leave").await,
        member.patch_share_count(&membership, 1).await,
        scenario.post_decision(&membership, "remove").await,
        scenario.post_action("cancel").await,
    ] {
        response.expect_problem(409, "group_already_started");
    }
}
