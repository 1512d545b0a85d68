use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{DrawnRound, create_refund};
use crate::helpers::get_string;

/// The queue holds the round's payout and then a refund, whose id is returned.
async fn create_queue() -> (DrawnRound, String) {
    let round = DrawnRound::create_funded().await;
    round.app.clock.advance_time(TimeDelta::minutes(1));
    let refund = create_refund(&round.app, &round.winner).await;
    (round, get_string(&refund, "id"))
}

async fn list_queued_ids(round: &DrawnRound, query: &str) -> Vec<String> {
    let path = format!("/review/payouts?{query}");
    let items = round.reviewer.get(&path).await.expect_items();
    items.iter().map(|item| get_string(item, "id")).collect()
}

#[tokio::test]
async fn queue_pages_oldest_first() {
    let (round, refund_id) = create_queue().await;

    let first_page = round.reviewer.get("/review/payouts?limit=1").await.body;
    let query = format!("cursor={}", get_string(&first_page, "nextCursor"));

    assert_eq!(first_page["items"][0]["id"], round.payout_id);
    assert_eq!(list_queued_ids(&round, &query).await, [refund_id]);
}

#[tokio::test]
async fn queue_filters_by_kind() {
    let (round, refund_id) = create_queue().await;

    assert_eq!(list_queued_ids(&round, "kind=refund").await, [refund_id]);
}

#[tokio::test]
async fn stage_filter_separates_held_from_pending() {
    let (round, refund_id) = create_queue().await;

    round.hold_payout().await.expect_success();

    assert_eq!(list_queued_ids(&round, "stage=pending").await, [refund_id]);
    let held_ids = list_queued_ids(&round, "stage=held").await;
    assert_eq!(held_ids, [round.payout_id]);
}

#[tokio::test]
async fn confirmed_payout_leaves_the_queue() {
    let (round, refund_id) = create_queue().await;

    round.claim_payout().await.expect_success();
    round.confirm_payout("FT1").await.expect_success();

    assert_eq!(list_queued_ids(&round, "").await, [refund_id]);
}

#[tokio::test]
async fn totals_count_and_sum_each_kind_and_stage() {
    let (round, _) = create_queue().await;
    round.claim_payout().await.expect_success();

    let totals = Value::from(
        round
            .reviewer
            .get("/review/payouts/totals")
            .await
            .expect_items(),
    );

    assert_eq!(
        totals,
        json!([
            { "kind": "pot", "stage": "sent", "payoutCount": 1, "amount": 100_000 },
            { "kind": "refund", "stage": "pending", "payoutCount": 1, "amount": 50_000 },
        ])
    );
}
