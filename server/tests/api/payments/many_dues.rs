use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use crate::helpers::{Member, TestApp};

/// Returns a member with 3,000 overdue dues of one birr: 50 shares in 60 daily rounds.
async fn create_member_with_3000_dues(app: &TestApp) -> Member {
    let payer = app.create_member("Selam").await;
    let other_member = app.create_member("Abebe").await;
    let terms = json!({ "cycle": "daily", "shareAmount": 100 });
    app.create_started_group(&[(&payer, 50), (&other_member, 10)], terms)
        .await;
    app.clock.advance_time(TimeDelta::days(61));
    payer
}

#[tokio::test]
async fn is_due_now_pays_3000_dues_in_two_payments() {
    let app = TestApp::spawn().await;
    let payer = create_member_with_3000_dues(&app).await;

    for expected_amount in [200_000, 100_000] {
        let payment = app
            .create_confirmed_payment(&payer, json!({ "isDueNow": true }))
            .await;
        assert_eq!(payment["capturedAmount"], expected_amount);
    }
    assert!(payer.list_dues().await.is_empty());
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn preview_states_what_one_payment_cannot_cover() {
    let app = TestApp::spawn().await;
    let payer = create_member_with_3000_dues(&app).await;

    let preview = payer
        .post("/payments/preview", json!({ "isDueNow": true }))
        .await;
    assert_eq!(preview.expect_success()["deferredAmount"], 100_000);
}

#[tokio::test]
async fn typed_amount_over_more_than_2000_dues_is_refused() {
    let app = TestApp::spawn().await;
    let payer = create_member_with_3000_dues(&app).await;

    let response = payer
        .post("/payments/preview", json!({ "amount": 200_001 }))
        .await;
    let problem = response.expect_problem(422, "too_many_dues");
    assert_eq!(problem["maximumDueCount"], 2000);
}

#[tokio::test]
async fn more_than_2000_due_ids_are_refused() {
    let (_app, payer) = TestApp::spawn_with_member("Selam").await;
    let due_ids: Vec<Uuid> = (0..2001).map(Uuid::from_u128).collect();

    let response = payer
        .post_payment("key", json!({ "dueIds": due_ids }))
        .await;
    response.expect_problem(422, "too_many_dues");
}
