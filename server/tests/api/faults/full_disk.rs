//! Fills the production binary's disk while it takes payments, and then frees it.

use std::fs::File;
use std::path::PathBuf;

use futures_util::future::join_all;
use serde_json::json;
use tokio::process::Command;

use crate::helpers::{Member, TestApp, get_string};
use crate::operations::production::create_payer;
use crate::operations::production_server::{BINARY_PATH, ProductionServer};

const PAYMENT_COUNT: usize = 60;
const CONCURRENT_WEBHOOK_COUNT: usize = 6;
const AMOUNT: i64 = 50_000;
/// Room for some of the confirmations, so that the disk fills up in the middle of one.
const REMAINING_BYTE_COUNT: u64 = 256 * 1024;

enum DiskLimit {
    /// Limits the size of the server's files. Writes fail with EFBIG.
    FileSize { process_id: String },
    /// Fills the file system, which must be a small one. Writes fail with ENOSPC.
    FillerFile { path: PathBuf },
}

impl DiskLimit {
    async fn apply(app: &TestApp, server: &ProductionServer) -> Self {
        let data_directory = &app.state.settings.data_directory;
        if let Some(directory) = std::env::var_os("ZUR_SMALL_FILE_SYSTEM") {
            assert!(
                data_directory.starts_with(directory),
                "TMPDIR is not ZUR_SMALL_FILE_SYSTEM"
            );
            let path = data_directory.join("filler");
            let mut file = File::create(&path).unwrap();
            std::io::copy(&mut std::io::repeat(0), &mut file).unwrap_err();
            file.set_len(file.metadata().unwrap().len() - REMAINING_BYTE_COUNT)
                .unwrap();
            return Self::FillerFile { path };
        }
        let wal_byte_count = data_directory.join("zur.db-wal").metadata().unwrap().len();
        let process_id = server.get_process_id();
        set_file_size_limit(
            &process_id,
            &(wal_byte_count + REMAINING_BYTE_COUNT).to_string(),
        )
        .await;
        Self::FileSize { process_id }
    }

    async fn remove(self) {
        match self {
            Self::FileSize { process_id } => set_file_size_limit(&process_id, "unlimited").await,
            Self::FillerFile { path } => std::fs::remove_file(path).unwrap(),
        }
    }
}

async fn set_file_size_limit(process_id: &str, limit: &str) {
    let arguments = ["--pid", process_id, &format!("--fsize={limit}:")];
    let status = Command::new("prlimit").args(arguments).status().await;
    assert!(status.expect("prlimit is not on PATH").success());
}

async fn get_paid_amount(member: &Member) -> i64 {
    member.get("/dashboard").await.expect_success()["totalPaid"]
        .as_i64()
        .unwrap()
}

async fn deliver_confirmations(app: &TestApp, provider_refs: &[String]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for chunk in provider_refs.chunks(CONCURRENT_WEBHOOK_COUNT) {
        let deliveries = chunk
            .iter()
            .map(|reference| app.provider.confirm_payment(reference));
        let results = join_all(deliveries).await;
        statuses.extend(results.into_iter().map(|status| status.unwrap().as_u16()));
    }
    statuses
}

#[tokio::test]
async fn full_disk_gives_5xx_loses_nothing_and_recovers_without_a_restart() {
    let mut app = TestApp::spawn().await;
    // A process that exceeds its file size limit is killed unless it ignores SIGXFSZ.
    let mut command = Command::new("/bin/sh");
    command.args(["-c", r#"trap '' XFSZ; exec "$0" "$@""#, BINARY_PATH]);
    let mut server = ProductionServer::start_command(&app, command).await;
    let member = create_payer(&app, &mut server).await;
    let payments = (0..PAYMENT_COUNT).map(|_| member.create_payment(json!({ "amount": AMOUNT })));
    let payments = join_all(payments).await;
    let provider_refs: Vec<_> = payments
        .iter()
        .map(|payment| get_string(payment, "providerRef"))
        .collect();

    let disk_limit = DiskLimit::apply(&app, &server).await;
    let statuses = deliver_confirmations(&app, &provider_refs).await;

    assert!(statuses.contains(&500), "{statuses:?}");
    assert!(
        statuses.iter().all(|status| [200, 500].contains(status)),
        "{statuses:?}"
    );
    for (payment, _) in payments
        .iter()
        .zip(&statuses)
        .filter(|(_, status)| **status == 200)
    {
        let path = format!("/payments/{}", get_string(payment, "id"));
        assert_eq!(
            member.get(&path).await.expect_success()["status"],
            "confirmed"
        );
    }
    let acknowledged_count = statuses.iter().filter(|status| **status == 200).count();
    println!("{acknowledged_count} of {PAYMENT_COUNT} confirmations fit on the disk");

    disk_limit.remove().await;
    assert_eq!(
        deliver_confirmations(&app, &provider_refs).await,
        [200; PAYMENT_COUNT]
    );
    let paid_amount = get_paid_amount(&member).await;
    server.send_signal("KILL").await;
    server.wait_for_exit().await;

    app.restart().await;
    app.assert_ledger_is_clean().await;
    assert_eq!(
        get_paid_amount(&app.sign_in(&member.phone).await).await,
        paid_amount
    );
    let captured_query = sqlx::query_scalar("SELECT sum(captured_amount) FROM payments");
    let captured_amount: i64 = captured_query
        .fetch_one(&app.state.database.readers)
        .await
        .unwrap();
    assert_eq!(captured_amount, AMOUNT * PAYMENT_COUNT as i64);
}
