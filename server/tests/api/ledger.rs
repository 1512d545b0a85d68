use chrono::TimeDelta;
use serde_json::{Value, json};
use zur::domain::Santim;
use zur_test_support::ProviderOutcome;

use crate::helpers::{Member, TestApp, get_string, parse_time, select_fields};

/// A member who owes 500, 200 and 100 birr a week in three groups of two shares.
pub struct ThreeGroups {
    pub app: TestApp,
    pub member: Member,
    pub groups: Vec<Value>,
}

impl ThreeGroups {
    pub async fn create(member_name: &str) -> Self {
        let app = TestApp::spawn().await;
        let member = app.create_member(member_name).await;
        let organizer = app.create_member("Dawit Alemu").await;
        let mut groups = Vec::new();
        for (name, share_amount) in [
            ("Merkato Traders", 50_000),
            ("Bole Taxi Drivers", 20_000),
            ("የቢሮ እቁብ", 10_000),
        ] {
            let terms = json!({ "name": name, "shareAmount": share_amount });
            let holdings = [(&organizer, 1), (&member, 1)];
            groups.push(app.create_started_group(&holdings, terms).await);
            // Ids then sort in the order of creation.
            app.clock.advance_time(TimeDelta::seconds(1));
        }
        Self {
            app,
            member,
            groups,
        }
    }

    /// 800 birr pays one round in each group.
    pub async fn pay_amount(&self, amount: i64) -> Value {
        let body = json!({ "amount": amount });
        self.app.create_confirmed_payment(&self.member, body).await
    }

    /// Pays 500 birr just before the period, 200 and 100 at its two ends, and 500 just after it.
    pub async fn pay_at_the_edges_of_march_2_to_3(&self) {
        for time in [
            "2027-03-01T20:59:59.999Z",
            "2027-03-01T21:00:00Z",
            "2027-03-03T20:59:59.999Z",
            "2027-03-03T21:00:00Z",
        ] {
            self.app.clock.set_time(parse_time(time));
            self.app.pay_first_due(&self.member).await;
        }
    }

    /// Confirms a payment of 1,000 birr for which only the 800 of round 1 is due.
    pub async fn overpay_by_200_birr(&self) -> Value {
        let payment = self
            .member
            .create_payment(json!({ "amount": 80_000 }))
            .await;
        let provider_ref = get_string(&payment, "providerRef");
        let outcome = ProviderOutcome::Confirmed {
            captured_amount: Santim(100_000),
        };
        self.app
            .provider
            .set_outcome(&provider_ref, outcome)
            .unwrap();
        self.app.provider.send_webhook(&provider_ref).await.unwrap();
        let path = format!("/payments/{}", get_string(&payment, "id"));
        self.member.get(&path).await.expect_success()
    }
}

/// A member who holds both 500-birr shares of a group, has paid 700 birr of round 1, and has won
/// both rounds. The pot of round 2 is reduced by the overdue 300 birr.
pub async fn create_winner_with_deduction() -> (TestApp, Member) {
    let (app, member) = TestApp::spawn_with_member("Selam Tesfaye").await;
    app.create_started_group(&[(&member, 2)], json!({})).await;
    app.create_confirmed_payment(&member, json!({ "amount": 70_000 }))
        .await;
    app.set_time_and_run_jobs("2027-03-01T15:00:00Z").await;
    app.set_time_and_run_jobs("2027-03-08T15:00:00Z").await;
    (app, member)
}

impl TestApp {
    /// Has a reviewer transfer every pending payout and refund, one minute from now.
    pub async fn transfer_all_payouts(&self) {
        let reviewer = self.create_reviewer("Hana Girma").await;
        for payout in reviewer.get("/review/payouts").await.expect_items() {
            self.clock.advance_time(TimeDelta::minutes(1));
            reviewer.transfer_payout(&get_string(&payout, "id")).await;
        }
    }
}

async fn get_ledger(member: &Member, query: &str) -> Value {
    let path = format!("/ledger?{query}");
    member.get(&path).await.expect_success()
}

#[tokio::test]
async fn split_payment_is_one_item_with_a_line_for_each_group() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    let payment = fixture.pay_amount(80_000).await;

    let items = &get_ledger(&fixture.member, "").await["items"];

    assert_eq!(
        select_fields(items, &["kind", "amount", "receiptId"]),
        json!([["payment", 80_000, payment["receiptId"]]])
    );
    assert_eq!(
        select_fields(&items[0]["lines"], &["groupName", "roundNumber", "amount"]),
        json!([
            ["Merkato Traders", 1, 50_000],
            ["Bole Taxi Drivers", 1, 20_000],
            ["የቢሮ እቁብ", 1, 10_000],
        ])
    );
}

#[tokio::test]
async fn group_filter_counts_only_that_part_of_a_split_payment() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.pay_amount(80_000).await;

    let query = format!("groupId={}", get_string(&fixture.groups[1], "id"));
    let ledger = get_ledger(&fixture.member, &query).await;

    assert_eq!(
        select_fields(&ledger["items"], &["amount"]),
        json!([[20_000]])
    );
    assert_eq!(
        select_fields(&ledger["items"][0]["lines"], &["groupName"]),
        json!([["Bole Taxi Drivers"]])
    );
    assert_eq!(ledger["totals"]["paidAmount"], 20_000);
}

#[tokio::test]
async fn failed_payment_is_listed_but_not_counted() {
    let ThreeGroups { app, member, .. } = ThreeGroups::create("Selam Tesfaye").await;
    let payment = member.create_payment(json!({ "amount": 80_000 })).await;
    let provider_ref = get_string(&payment, "providerRef");
    app.provider.fail_payment(&provider_ref).await.unwrap();

    let ledger = get_ledger(&member, "").await;

    assert_eq!(
        select_fields(
            &ledger["items"],
            &["status", "amount", "receiptId", "lines"]
        ),
        json!([["failed", 80_000, null, []]])
    );
    assert_eq!(ledger["totals"]["paidAmount"], 0);
}

#[tokio::test]
async fn initiated_payment_is_absent_from_its_group() {
    let ThreeGroups {
        app: _app,
        member,
        groups,
    } = ThreeGroups::create("Selam Tesfaye").await;
    member.create_payment(json!({ "amount": 80_000 })).await;

    let query = format!("groupId={}", get_string(&groups[0], "id"));
    let ledger = get_ledger(&member, &query).await;

    assert_eq!(ledger["items"], json!([]));
    assert_eq!(ledger["totals"]["paidAmount"], 0);
}

#[tokio::test]
async fn date_filter_includes_both_ends_in_addis_ababa_time() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.pay_at_the_edges_of_march_2_to_3().await;

    let ledger = get_ledger(&fixture.member, "from=2027-03-02&to=2027-03-03").await;

    assert_eq!(
        select_fields(&ledger["items"], &["occurredAt"]),
        json!([["2027-03-03T20:59:59.999Z"], ["2027-03-01T21:00:00Z"]])
    );
    assert_eq!(ledger["totals"]["paidAmount"], 30_000);
}

#[tokio::test]
async fn invalid_date_range_is_refused() {
    let (_app, member) = TestApp::spawn_with_member("Selam Tesfaye").await;

    for query in ["from=2027-03-02&to=2027-03-01", "to=%2B262142-12-31"] {
        let response = member.get(&format!("/ledger?{query}")).await;
        response.expect_problem(422, "date_range_invalid");
    }
}

#[tokio::test]
async fn pages_list_each_item_once_when_times_are_equal() {
    let (app, member) = create_winner_with_deduction().await;
    app.pay_first_due(&member).await;
    app.pay_first_due(&member).await;
    let expected_items = get_ledger(&member, "").await["items"].take();

    let mut page = get_ledger(&member, "limit=1").await;
    let mut items = vec![page["items"][0].take()];
    while let Some(cursor) = page["nextCursor"].as_str() {
        page = get_ledger(&member, &format!("limit=1&cursor={cursor}")).await;
        items.push(page["items"][0].take());
    }

    assert_eq!(items.len(), 6);
    assert_eq!(json!(items), expected_items);
}

#[tokio::test]
async fn totals_cover_items_beyond_the_page() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.pay_amount(80_000).await;
    fixture.pay_amount(80_000).await;

    let ledger = get_ledger(&fixture.member, "limit=1").await;

    assert_eq!(ledger["totals"]["paidAmount"], 160_000);
}

#[tokio::test]
async fn pending_payout_is_not_counted_as_received() {
    let (_app, member) = create_winner_with_deduction().await;

    let ledger = get_ledger(&member, "to=2027-03-01").await;

    assert_eq!(
        select_fields(&ledger["items"], &["kind", "status", "amount"])[0],
        json!(["payout", "pending", 100_000])
    );
    assert_eq!(ledger["totals"]["receivedAmount"], 0);
}

#[tokio::test]
async fn confirmed_payouts_follow_their_deduction() {
    let (app, member) = create_winner_with_deduction().await;
    app.transfer_all_payouts().await;

    let ledger = get_ledger(&member, "").await;

    assert_eq!(
        select_fields(&ledger["items"], &["kind", "roundNumber", "amount"]),
        json!([
            ["payout", 2, 70_000],
            ["payout", 1, 100_000],
            ["deduction", 2, 30_000],
            ["payment", null, 70_000],
        ])
    );
    assert_eq!(
        ledger["totals"],
        json!({
            "paidAmount": 70_000,
            "deductedAmount": 30_000,
            "receivedAmount": 170_000,
            "refundedAmount": 0,
        })
    );
}

#[tokio::test]
async fn overpayment_is_refunded_and_not_counted_as_paid() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.overpay_by_200_birr().await;
    fixture.app.transfer_all_payouts().await;

    let ledger = get_ledger(&fixture.member, "").await;

    assert_eq!(
        select_fields(&ledger["items"], &["kind", "amount", "refundAmount"]),
        json!([["refund", 20_000, 0], ["payment", 100_000, 20_000]])
    );
    assert_eq!(ledger["totals"]["paidAmount"], 80_000);
    assert_eq!(ledger["totals"]["refundedAmount"], 20_000);
}

#[tokio::test]
async fn group_filter_shows_nothing_of_other_members() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.pay_amount(80_000).await;
    let outsider = fixture.app.create_member("Abel Kebede").await;

    let query = format!("groupId={}", get_string(&fixture.groups[0], "id"));

    assert_eq!(get_ledger(&outsider, &query).await["items"], json!([]));
}
