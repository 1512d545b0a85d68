use chrono::TimeDelta;
use serde_json::json;

use crate::helpers::{ApiResponse, Member, START_DATE, TestApp, get_string};
use crate::ledger::{ThreeGroups, create_winner_with_deduction};
use crate::receipts::PdfText;

async fn post_statement(member: &Member, from: &str, to: &str) -> ApiResponse {
    let period = json!({ "from": from, "to": to });
    member.post("/statements", period).await
}

async fn download_statement(member: &Member, from: &str, to: &str) -> PdfText {
    let receipt = post_statement(member, from, to).await.expect_success();
    PdfText::download(member, &get_string(&receipt, "id")).await
}

/// A member who has paid 25 rounds of 100 birr in each of `group_count` groups.
async fn create_member_with_paid_groups(app: &TestApp, group_count: i64) -> Member {
    let member = app.create_member("ሰላም ተስፋዬ").await;
    for group_number in 1..=group_count {
        let terms = json!({ "name": format!("እቁብ {group_number}"), "shareAmount": 10_000 });
        let organizer = app.create_member("Dawit Alemu").await;
        let holdings = [(&organizer, 24), (&member, 1)];
        app.create_started_group(&holdings, terms).await;
    }
    let body = json!({ "amount": group_count * 25 * 10_000 });
    app.create_confirmed_payment(&member, body).await;
    member
}

#[tokio::test]
async fn statement_of_1000_rows_has_every_row_and_the_totals() {
    let app = TestApp::spawn().await;
    let member = create_member_with_paid_groups(&app, 40).await;

    let text = download_statement(&member, START_DATE, START_DATE).await;

    let is_row = |line: &&String| line.starts_with("1 Mar 2027 ZUR-000001 Payment እቁብ");
    assert_eq!(text.0.iter().filter(is_row).count(), 1_000);
    text.expect_texts(&["ሰላም ተስፋዬ", "እቁብ 40 2,500 0 0", "Total 100,000 0 0"]);
}

#[tokio::test]
async fn each_page_is_numbered() {
    let app = TestApp::spawn().await;
    let member = create_member_with_paid_groups(&app, 2).await;

    let text = download_statement(&member, START_DATE, START_DATE).await;

    text.expect_texts(&["Page 1 of 3", "Page 2 of 3", "Page 3 of 3"]);
}

#[tokio::test]
async fn period_includes_both_ends_in_addis_ababa_time() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.pay_at_the_edges_of_march_2_to_3().await;

    let text = download_statement(&fixture.member, "2027-03-02", "2027-03-03").await;

    text.expect_texts(&[
        "2 Mar 2027 – 3 Mar 2027",
        "2 Mar 2027 ZUR-000002 Payment Bole Taxi Drivers 1 -200",
        "3 Mar 2027 ZUR-000003 Payment የቢሮ እቁብ 1 -100",
        "Total 300 0 0",
    ]);
}

#[tokio::test]
async fn amharic_statement_totals_payments_deductions_and_payouts() {
    let (app, member) = create_winner_with_deduction().await;
    app.transfer_all_payouts().await;
    let changes = json!({ "language": "am" });
    member.patch("/me", changes).await.expect_success();

    let text = download_statement(&member, START_DATE, "2027-03-31").await;

    text.expect_texts(&["የሂሳብ መግለጫ", "Merkato Traders 700 300 1,700", "ገጽ 1 ከ1"]);
}

#[tokio::test]
async fn overpayments_and_refunds_are_totalled_outside_the_groups() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.overpay_by_200_birr().await;
    fixture.app.transfer_all_payouts().await;

    let text = download_statement(&fixture.member, START_DATE, START_DATE).await;

    text.expect_texts(&[
        "Total 800 0 0",
        "Paid above your dues Amount refunded",
        "200 birr 200 birr",
    ]);
}

#[tokio::test]
async fn markup_in_a_group_name_stays_text() {
    let (app, member) = TestApp::spawn_with_member("Selam Tesfaye").await;
    let terms = json!({ "name": "<b>x</b>" });
    app.create_started_group(&[(&member, 2)], terms).await;
    app.pay_first_due(&member).await;

    let text = download_statement(&member, START_DATE, START_DATE).await;

    text.expect_texts(&["<b>x</b> 500 0 0"]);
}

#[tokio::test]
async fn statement_omits_a_payment_made_after_its_issue() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    let response = post_statement(&fixture.member, START_DATE, START_DATE).await;
    let receipt_id = get_string(&response.expect_success(), "id");
    fixture.app.clock.advance_time(TimeDelta::seconds(1));
    fixture.pay_amount(80_000).await;

    let text = PdfText::download(&fixture.member, &receipt_id).await;

    text.expect_texts(&["There are no confirmed transactions in this period."]);
}

#[tokio::test]
async fn period_that_ends_before_it_starts_is_refused() {
    let (_app, member) = TestApp::spawn_with_member("Selam Tesfaye").await;

    let response = post_statement(&member, "2027-03-02", "2027-03-01").await;

    response.expect_problem(422, "date_range_invalid");
}

/// Issues a day's 50 statements, and moves the clock one hour on.
async fn create_member_at_statement_limit(app: &TestApp) -> Member {
    let member = app.create_member("Selam Tesfaye").await;
    for _ in 0..50 {
        post_statement(&member, START_DATE, START_DATE)
            .await
            .expect_success();
    }
    app.clock.advance_time(TimeDelta::hours(1));
    member
}

#[tokio::test]
async fn fifty_first_statement_in_24_hours_is_refused_with_retry_after() {
    let app = TestApp::spawn().await;
    let member = create_member_at_statement_limit(&app).await;

    let response = post_statement(&member, START_DATE, START_DATE).await;

    let expected_seconds = TimeDelta::hours(23).num_seconds().to_string();
    assert_eq!(response.headers["retry-after"], expected_seconds);
    response.expect_problem(429, "too_many_statements");
}

#[tokio::test]
async fn statement_limit_ends_after_24_hours() {
    let app = TestApp::spawn().await;
    let member = create_member_at_statement_limit(&app).await;

    app.clock.advance_time(TimeDelta::hours(23));

    post_statement(&member, START_DATE, START_DATE)
        .await
        .expect_success();
}

#[tokio::test]
async fn statement_of_more_than_10000_rows_is_refused() {
    let (app, member) = TestApp::spawn_with_member("Selam Tesfaye").await;
    // Through the API, 10,001 payments would take minutes. Each is one row: an overpayment.
    let insertion = sqlx::query(
        "WITH RECURSIVE numbers (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers LIMIT 10001)
         INSERT INTO payments (id, user_id, idempotency_key, request_hash, amount, due_ids, status,
                               captured_amount, refund_amount, created_at, confirmed_at)
         SELECT randomblob(16), ?1, n, '', 100, '[]', 'confirmed', 100, 100, ?2, ?2 FROM numbers",
    );
    let (user_id, now) = (member.id, app.state.now());
    let write = app
        .state
        .database
        .run_write_transaction(async move |connection| {
            Ok(insertion
                .bind(user_id)
                .bind(now)
                .execute(connection)
                .await?)
        });
    write.await.unwrap();

    let response = post_statement(&member, START_DATE, START_DATE).await;

    response.expect_problem(422, "statement_too_large");
}
