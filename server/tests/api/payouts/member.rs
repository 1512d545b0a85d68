use serde_json::json;

use super::{DrawnRound, create_refund, list_payouts};

#[tokio::test]
async fn payout_itemizes_its_deductions() {
    let round = DrawnRound::create(0).await;
    let path = format!("/payouts/{}", round.draw_second_round().await);

    let payout = round.other_member.get(&path).await.expect_success();

    assert_eq!(payout["potAmount"], 100_000);
    assert_eq!(
        payout["deductions"],
        json!([{ "roundNumber": 1, "dueDate": "2027-03-01", "amount": 50_000 }])
    );
    assert_eq!(payout["amount"], 50_000);
    round.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn another_members_payout_is_not_found() {
    let round = DrawnRound::create_funded().await;

    let path = format!("/payouts/{}", round.payout_id);
    let response = round.other_member.get(&path).await;

    response.expect_problem(404, "not_found");
}

#[tokio::test]
async fn payouts_are_listed_newest_first() {
    let round = DrawnRound::create_funded().await;
    round.app.clock.advance_time(chrono::TimeDelta::minutes(1));
    create_refund(&round.app, &round.winner).await;

    let payouts = list_payouts(&round.winner).await;

    let kinds: Vec<_> = payouts.iter().map(|payout| &payout["kind"]).collect();
    assert_eq!(kinds, ["refund", "pot"]);
}
