use serde_json::{Value, json};

use super::DrawnRound;

#[tokio::test]
async fn log_lists_each_action_newest_first() {
    let round = DrawnRound::create(1).await;
    let acknowledgement = json!({ "acknowledgeShortfall": true });
    round.hold_payout().await;
    round.post_action("release", Value::Null).await;
    round.post_action("send", acknowledgement).await;
    round.fail_transfer().await;
    for member in [&round.winner, &round.other_member] {
        round.app.pay_first_due(member).await;
    }
    round.claim_payout().await;
    round.confirm_payout("FT1").await;

    let entries = round.reviewer.get("/review/audit-log").await.expect_items();

    let summaries: Vec<Value> = entries
        .iter()
        .map(|entry| json!([entry["action"], entry["note"], entry["reviewerName"]]))
        .collect();
    assert_eq!(
        summaries,
        [
            json!(["payoutConfirmed", "FT1", "Hanna"]),
            json!(["payoutClaimed", null, "Hanna"]),
            json!(["payoutFailed", "Wallet closed", "Hanna"]),
            json!(["payoutClaimedWithShortfall", null, "Hanna"]),
            json!(["payoutReleased", null, "Hanna"]),
            json!(["payoutHeld", "Identity check", "Hanna"]),
        ]
    );
}

#[tokio::test]
async fn refused_action_is_not_logged() {
    let round = DrawnRound::create(0).await;

    let claim = round.claim_payout().await;

    claim.expect_problem(409, "shortfall_not_acknowledged");
    let entries = round.reviewer.get("/review/audit-log").await.expect_items();
    assert!(entries.is_empty());
}

#[tokio::test]
async fn database_refuses_to_change_or_delete_an_entry() {
    let round = DrawnRound::create_funded().await;
    round.hold_payout().await.expect_success();

    for statement in ["UPDATE audit_log SET note = ''", "DELETE FROM audit_log"] {
        let error = round.app.execute_sql(statement).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{error}");
    }
}
