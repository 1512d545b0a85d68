use std::cell::Cell;
use std::os::unix::fs::PermissionsExt;
use std::path::Path;
use std::process::Output;

use serde_json::json;
use tempfile::TempDir;
use tokio::process::Command;

use super::production_server::BINARY_PATH;
use crate::helpers::{TestApp, get_string};

async fn run_command(data_directory: &Path, arguments: &[&str]) -> Output {
    let mut command = Command::new(BINARY_PATH);
    command
        .args(arguments)
        .env("ZUR_DATA_DIRECTORY", data_directory);
    command.output().await.unwrap()
}

async fn expect_command_success(data_directory: &Path, arguments: &[&str]) {
    let output = run_command(data_directory, arguments).await;
    assert!(output.status.success(), "{output:?}");
}

async fn expect_command_failure(data_directory: &Path, arguments: &[&str], expected_text: &str) {
    let output = run_command(data_directory, arguments).await;
    assert_eq!(output.status.code(), Some(1));
    assert!(
        String::from_utf8_lossy(&output.stderr).contains(expected_text),
        "{output:?}"
    );
}

#[tokio::test]
async fn backup_under_write_load_restores_to_a_clean_audit() {
    let mut app = TestApp::spawn().await;
    let member = app.create_member_with_dues(39).await;
    let earlier_payment = app.pay_first_due(&member).await;
    let data_directory = app.state.settings.data_directory.clone();
    let backup_directory = TempDir::new().unwrap();
    let backup_path = backup_directory.path().join("backup.db");
    let is_backup_done = Cell::new(false);

    let pay_continuously = async || {
        while !is_backup_done.get() {
            app.create_confirmed_payment(&member, json!({ "amount": 50_000 }))
                .await;
        }
    };
    let create_backup = async {
        app.pay_first_due(&member).await;
        expect_command_success(&data_directory, &["backup", backup_path.to_str().unwrap()]).await;
        is_backup_done.set(true);
    };
    tokio::join!(pay_continuously(), pay_continuously(), create_backup);
    let later_payment = app.pay_first_due(&member).await;

    app.stop().await;
    std::fs::remove_dir_all(&data_directory).unwrap();
    std::fs::create_dir(&data_directory).unwrap();
    std::fs::copy(backup_path, data_directory.join("zur.db")).unwrap();
    expect_command_success(&data_directory, &["audit"]).await;
    app.restart().await;
    for (payment, expected_status) in [(earlier_payment, 200), (later_payment, 404)] {
        let path = format!("/payments/{}", get_string(&payment, "id"));
        assert_eq!(member.get(&path).await.status, expected_status);
    }
}

#[tokio::test]
async fn backup_is_readable_by_its_owner_only() {
    let app = TestApp::spawn().await;
    let data_directory = &app.state.settings.data_directory;
    let path = data_directory.join("backup.db");

    expect_command_success(data_directory, &["backup", path.to_str().unwrap()]).await;

    assert_eq!(path.metadata().unwrap().permissions().mode() & 0o777, 0o600);
}

#[tokio::test]
async fn backup_overwrites_no_file() {
    let app = TestApp::spawn().await;
    let data_directory = &app.state.settings.data_directory;
    let path = data_directory.join("zur.db");

    let arguments = ["backup", path.to_str().unwrap()];
    expect_command_failure(data_directory, &arguments, "already exists").await;
}

#[tokio::test]
async fn audit_fails_on_a_violation() {
    let app = TestApp::spawn().await;
    app.create_member_with_dues(39).await;
    app.execute_sql("UPDATE dues SET paid_amount = 1")
        .await
        .unwrap();

    expect_command_failure(&app.state.settings.data_directory, &["audit"], "violations").await;
}

#[tokio::test]
async fn audit_of_a_directory_without_a_database_fails() {
    let directory = TempDir::new().unwrap();

    expect_command_failure(directory.path(), &["audit"], "does not exist").await;
}

#[tokio::test]
async fn role_changes_act_on_the_next_request() {
    let (app, member) = TestApp::spawn_with_member("Almaz").await;
    let data_directory = &app.state.settings.data_directory;

    expect_command_success(data_directory, &["grant-reviewer", &member.phone]).await;
    assert_eq!(member.get("/review/groups").await.status, 200);

    expect_command_success(data_directory, &["revoke-reviewer", &member.phone]).await;
    assert_eq!(member.get("/review/groups").await.status, 403);
}

#[tokio::test]
async fn role_is_not_granted_to_a_number_without_an_account() {
    let app = TestApp::spawn().await;

    let arguments = ["grant-reviewer", "091 199 9999"];
    expect_command_failure(&app.state.settings.data_directory, &arguments, "no account").await;
}
