use std::path::{Path, PathBuf};

use chrono::TimeDelta;
use serde_json::json;

use super::deletion::{DELETION_PATH, create_completed_group};
use crate::helpers::{Member, TestApp, get_string};

const NAME: &str = "Wubalem Kassahun";
const ACCOUNT_NUMBER: &str = "1000987654321";

fn list_files(directory: &Path) -> Vec<PathBuf> {
    let paths = directory
        .read_dir()
        .unwrap()
        .map(|entry| entry.unwrap().path());
    paths
        .flat_map(|path| {
            if path.is_dir() {
                list_files(&path)
            } else {
                vec![path]
            }
        })
        .collect()
}

/// Reads in a child process, because closing a database file here would release SQLite's locks.
fn find_stored_texts(app: &TestApp, texts: &[String]) -> String {
    let output = std::process::Command::new("grep")
        .args(["-raoF", "--", &texts.join("\n")])
        .arg(&app.state.settings.data_directory)
        .output();
    String::from_utf8(output.unwrap().stdout).unwrap()
}

/// A member with a finished group, a payout account and a stored receipt, and the other member.
async fn create_member_with_history(app: &TestApp) -> (Member, Member) {
    let (member, other_member) = create_completed_group(app, NAME).await;
    app.change_to_bank_account(&member, ACCOUNT_NUMBER, NAME)
        .await;
    app.clock.advance_time(TimeDelta::days(1));
    app.transfer_all_payouts().await;
    let items = member.get("/ledger").await.expect_items();
    let path = format!("/receipts/{}/pdf", get_string(&items[0], "receiptId"));
    member.get(&path).await.expect_success();
    (member, other_member)
}

async fn erase_account(app: &TestApp, member: &Member) {
    member.post_empty(DELETION_PATH).await.expect_success();
    app.advance_time_and_run_jobs(TimeDelta::days(14)).await;
    member
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn erased_name_and_numbers_are_in_no_stored_file() {
    let app = TestApp::spawn().await;
    let (member, _) = create_member_with_history(&app).await;
    let texts = [NAME, ACCOUNT_NUMBER, &member.phone[4..]].map(str::to_owned);
    assert_ne!(find_stored_texts(&app, &texts), "");

    erase_account(&app, &member).await;

    assert_eq!(find_stored_texts(&app, &texts), "");
}

#[tokio::test]
async fn page_splits_leave_no_copy_of_an_erased_row() {
    let app = TestApp::spawn().await;
    let mut texts = Vec::new();
    for index in 0..600 {
        let name = format!("{NAME} {index:03}");
        let member = app.create_member(&name).await;
        if index % 3 == 0 {
            member.post_empty(DELETION_PATH).await.expect_success();
            texts.extend([name, member.phone]);
        }
    }

    app.advance_time_and_run_jobs(TimeDelta::days(14)).await;

    assert_eq!(find_stored_texts(&app, &texts), "");
}

#[tokio::test]
async fn erasure_deletes_stored_documents() {
    let app = TestApp::spawn().await;
    let (member, _) = create_member_with_history(&app).await;
    let documents_directory = app.state.settings.data_directory.join("documents");
    assert_eq!(list_files(&documents_directory).len(), 1);

    erase_account(&app, &member).await;

    assert_eq!(list_files(&documents_directory).len(), 0);
}

#[tokio::test]
async fn documents_that_cannot_be_deleted_delay_no_other_erasure() {
    let (app, blocked_member) = TestApp::spawn_with_member("Bekele").await;
    app.clock.advance_time(TimeDelta::seconds(1));
    let (member, _) = create_member_with_history(&app).await;
    let documents_directory = app.state.settings.data_directory.join("documents");
    // A file in place of the member's directory makes its deletion fail.
    let blocked_path = documents_directory.join(blocked_member.id.to_string());
    std::fs::write(&blocked_path, "").unwrap();
    blocked_member
        .post_empty(DELETION_PATH)
        .await
        .expect_success();

    erase_account(&app, &member).await;

    assert_eq!(list_files(&documents_directory), [blocked_path]);
    assert_eq!(find_stored_texts(&app, &[NAME.to_owned()]), "");
}

#[tokio::test]
async fn erasure_keeps_the_ledger_and_other_members_timelines_whole() {
    let app = TestApp::spawn().await;
    let (member, other_member) = create_member_with_history(&app).await;
    let groups = other_member.get("/groups").await.expect_items();
    let path = format!("/groups/{}/rounds", get_string(&groups[0], "id"));
    let expected_rounds = other_member.get(&path).await.expect_items();

    erase_account(&app, &member).await;

    assert_eq!(
        other_member.get(&path).await.expect_items(),
        expected_rounds
    );
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn erased_number_opens_a_new_empty_account() {
    let app = TestApp::spawn().await;
    let (member, _) = create_member_with_history(&app).await;
    erase_account(&app, &member).await;

    let new_member = app.sign_in(&member.phone).await;

    assert_ne!(new_member.id, member.id);
    let export = new_member.get("/me/export").await.expect_success();
    assert_eq!(export["profile"]["displayName"], "");
    for list_name in [
        "memberships",
        "dues",
        "ledger",
        "notifications",
        "payoutAccounts",
    ] {
        assert_eq!(export[list_name], json!([]), "{list_name}");
    }
}

/// A member with an accepted deletion request, one hour before the erasure, who still owes money.
async fn create_debtor_awaiting_erasure(app: &TestApp) -> Member {
    let member = app.create_member_with_dues(1).await;
    app.advance_time_and_run_jobs(TimeDelta::days(8)).await;
    app.transfer_all_payouts().await;
    member.post_empty(DELETION_PATH).await.expect_success();
    app.clock
        .advance_time(TimeDelta::days(14) - TimeDelta::hours(1));
    member
}

#[tokio::test]
async fn erasure_waits_for_a_payment_that_is_being_checked() {
    let app = TestApp::spawn().await;
    let member = create_debtor_awaiting_erasure(&app).await;
    member.create_payment(json!({ "amount": 50_000 })).await;

    app.advance_time_and_run_jobs(TimeDelta::hours(2)).await;
    assert_eq!(member.get("/me").await.status, 200);

    app.advance_time_and_run_jobs(TimeDelta::hours(72)).await;
    assert_eq!(member.get("/me").await.status, 401);
}

#[tokio::test]
async fn erasure_waits_for_a_refund_that_arose_after_the_request() {
    let app = TestApp::spawn().await;
    let member = create_debtor_awaiting_erasure(&app).await;
    let mut provider_refs = Vec::new();
    for _ in 0..3 {
        let payment = member.create_payment(json!({ "amount": 50_000 })).await;
        provider_refs.push(get_string(&payment, "providerRef"));
    }
    for provider_ref in provider_refs {
        app.provider.confirm_payment(&provider_ref).await.unwrap();
    }

    app.advance_time_and_run_jobs(TimeDelta::days(5)).await;
    assert_eq!(member.get("/me").await.status, 200);

    app.transfer_all_payouts().await;
    app.run_jobs().await;
    assert_eq!(member.get("/me").await.status, 401);
}

#[tokio::test]
async fn confirmation_after_the_erasure_is_credited() {
    let app = TestApp::spawn().await;
    let member = create_debtor_awaiting_erasure(&app).await;
    let payment = member.create_payment(json!({ "amount": 50_000 })).await;
    app.advance_time_and_run_jobs(TimeDelta::days(4)).await;
    assert_eq!(member.get("/me").await.status, 401);

    let provider_ref = get_string(&payment, "providerRef");
    app.provider.confirm_payment(&provider_ref).await.unwrap();

    let allocated_amount = sqlx::query_scalar::<_, i64>("SELECT sum(amount) FROM allocations")
        .fetch_one(&app.state.database.readers);
    assert_eq!(allocated_amount.await.unwrap(), 50_000);
    app.assert_ledger_is_clean().await;
}
