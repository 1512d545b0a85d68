use serde_json::{Value, json};

use super::{TwoShareGroup, get_round, list_rounds, replace_seeds, run_jobs_at_draw_time};
use crate::helpers::{get_string, parse_time, select_field};

#[tokio::test]
async fn list_has_each_share_with_its_owner() {
    let setup = TwoShareGroup::create().await;

    let path = format!("/groups/{}/rounds", get_string(&setup.group, "id"));
    let list = setup.member.get(&path).await.expect_success();

    assert_eq!(select_field(&list["shares"], "index"), json!([1, 2]));
    let expected_owner_ids = json!([setup.organizer.id, setup.member.id]);
    assert_eq!(select_field(&list["shares"], "userId"), expected_owner_ids);
    let organizer_membership_id = &setup.group["myMembership"]["id"];
    assert_eq!(list["shares"][0]["membershipId"], *organizer_membership_id);
}

#[tokio::test]
async fn list_continues_after_the_cursor() {
    let setup = TwoShareGroup::create().await;
    let path = format!("/groups/{}/rounds?limit=1", get_string(&setup.group, "id"));
    let first_page = setup.member.get(&path).await.expect_success();

    let path = format!("{path}&cursor={}", get_string(&first_page, "nextCursor"));
    let second_page = setup.member.get(&path).await.expect_success();

    assert_eq!(select_field(&second_page["items"], "number"), json!([2]));
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn list_is_empty_before_the_start() {
    let setup = TwoShareGroup::create().await;
    let open_group = setup.organizer.create_group(json!({})).await;

    assert!(list_rounds(&setup.organizer, &open_group).await.is_empty());
}

#[tokio::test]
async fn payment_counts_toward_its_own_round_only() {
    let setup = TwoShareGroup::create().await;

    setup.app.pay_first_due(&setup.member).await;

    let rounds = json!(list_rounds(&setup.organizer, &setup.group).await);
    assert_eq!(select_field(&rounds, "collectedAmount"), json!([50_000, 0]));
    assert_eq!(select_field(&rounds, "paidShareCount"), json!([1, 0]));
}

#[tokio::test]
async fn round_shows_which_shares_have_paid() {
    let setup = TwoShareGroup::create().await;

    setup.app.pay_first_due(&setup.member).await;

    let round = get_round(&setup.organizer, &setup.rounds[0]).await;
    let paid_amounts = select_field(&round["shares"], "paidAmount");
    assert_eq!(paid_amounts, json!([0, 50_000]));
}

#[tokio::test]
async fn round_is_drawing_between_its_draw_time_and_the_job() {
    let setup = TwoShareGroup::create().await;

    let draw_at = parse_time(&get_string(&setup.rounds[0], "drawAt"));
    setup.app.clock.set_time(draw_at);

    let round = get_round(&setup.member, &setup.rounds[0]).await;
    assert_eq!(round["status"], "drawing");
    assert_eq!(round["seed"], Value::Null);
}

#[tokio::test]
async fn eligible_shares_of_a_past_round_are_those_at_its_draw() {
    let setup = TwoShareGroup::create().await;
    replace_seeds(&setup.app, &setup.rounds, &[1]).await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[1]).await;

    for (round, expected_indexes) in setup.rounds.iter().zip([json!([1, 2]), json!([2])]) {
        let round = get_round(&setup.member, round).await;
        let indexes = select_field(&round["eligibleShares"], "index");
        assert_eq!(indexes, expected_indexes);
    }
}

#[tokio::test]
async fn share_names_the_round_that_it_won() {
    let setup = TwoShareGroup::create().await;
    replace_seeds(&setup.app, &setup.rounds, &[2]).await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;

    let round = get_round(&setup.member, &setup.rounds[1]).await;
    let won_round_ids = select_field(&round["shares"], "wonRoundId");
    assert_eq!(won_round_ids, json!([null, setup.rounds[0]["id"]]));
}

#[tokio::test]
async fn only_the_winner_sees_the_payout() {
    let setup = TwoShareGroup::create().await;
    replace_seeds(&setup.app, &setup.rounds, &[2]).await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;

    let winner_view = get_round(&setup.member, &setup.rounds[0]).await;
    assert_eq!(winner_view["payout"]["status"], "pending");
    let other_view = get_round(&setup.organizer, &setup.rounds[0]).await;
    assert_eq!(other_view["payout"], Value::Null);
}

#[tokio::test]
async fn rounds_are_refused_to_outsiders_and_reviewers() {
    let setup = TwoShareGroup::create().await;
    let outsider = setup.app.create_member("Abel Kebede").await;
    let reviewer = setup.app.create_reviewer("Hana Girma").await;
    let paths = [
        format!("/groups/{}/rounds", get_string(&setup.group, "id")),
        format!("/rounds/{}", get_string(&setup.rounds[0], "id")),
    ];

    for path in &paths {
        outsider.get(path).await.expect_problem(404, "not_found");
        reviewer.get(path).await.expect_problem(403, "forbidden");
    }
}
