use serde_json::json;

use super::deletion::create_completed_group;
use crate::helpers::{Member, TestApp};

impl TestApp {
    pub async fn change_to_bank_account(&self, member: &Member, number: &str, holder_name: &str) {
        let code_request = json!({ "phone": member.phone });
        member
            .post("/auth/request-code", code_request)
            .await
            .expect_success();
        let change = json!({
            "kind": "bank",
            "providerName": "Awash Bank",
            "accountNumber": number,
            "holderName": holder_name,
            "code": self.sms.get_last_code(&member.phone),
        });
        member
            .put("/me/payout-account", change)
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn export_has_the_members_records() {
    let app = TestApp::spawn().await;
    let (member, _) = create_completed_group(&app, "Almaz").await;
    app.change_to_bank_account(&member, "1000987654321", "Almaz Bekele")
        .await;

    let export = member.get("/me/export").await.expect_success();

    assert_eq!(export["profile"], member.get("/me").await.expect_success());
    for list_name in ["sessions", "ledger", "notifications"] {
        let page = member.get(&format!("/{list_name}")).await.expect_success();
        assert_eq!(export[list_name], page["items"]);
    }
    assert_eq!(
        export["payoutAccounts"][0]["accountNumber"],
        "1000987654321"
    );
    assert_eq!(export["memberships"][0]["groupName"], "Merkato Traders");
    assert_eq!(export["dues"][0]["paidAmount"], 50_000);
}

#[tokio::test]
async fn export_has_nothing_of_another_member() {
    let app = TestApp::spawn().await;
    let (member, other_member) = create_completed_group(&app, "Almaz").await;
    let changes = json!({ "showPhone": true });
    other_member.patch("/me", changes).await.expect_success();

    let export = member.get("/me/export").await.expect_success().to_string();

    for text in ["Bekele", &other_member.phone, &other_member.id.to_string()] {
        assert!(!export.contains(text), "the export contains {text}");
    }
}

#[tokio::test]
async fn export_has_no_unrevealed_seed() {
    let app = TestApp::spawn().await;
    let member = app.create_member_with_dues(1).await;
    let seed_query = sqlx::query_scalar("SELECT seed FROM rounds");
    let seed: String = seed_query
        .fetch_one(&app.state.database.readers)
        .await
        .unwrap();

    let export = member.get("/me/export").await.expect_success();

    assert!(!export.to_string().contains(&seed));
}
