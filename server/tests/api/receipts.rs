use std::io::Write;
use std::process::Command;

use serde_json::{Value, json};
use tempfile::NamedTempFile;
use zur::receipts::storage::delete_user_documents;

use crate::helpers::{ApiResponse, Member, get_string, select_fields};
use crate::ledger::{ThreeGroups, create_winner_with_deduction};

async fn download_pdf(member: &Member, receipt_id: &str) -> ApiResponse {
    member.get(&format!("/receipts/{receipt_id}/pdf")).await
}

/// The text that `pdftotext` finds in a document, with the spaces in each line collapsed.
#[derive(Debug)]
pub struct PdfText(pub Vec<String>);

impl PdfText {
    pub async fn download(member: &Member, receipt_id: &str) -> Self {
        Self::extract(&download_pdf(member, receipt_id).await)
    }

    fn extract(response: &ApiResponse) -> Self {
        assert_eq!(response.status, 200, "{}", response.body);
        let mut file = NamedTempFile::new().unwrap();
        file.write_all(&response.bytes).unwrap();
        let output = Command::new("pdftotext")
            .args(["-layout", file.path().to_str().unwrap(), "-"])
            .output()
            .expect("pdftotext, from poppler-utils, is not installed");
        assert_eq!(String::from_utf8_lossy(&output.stderr), "");
        let text = String::from_utf8(output.stdout).unwrap();
        let collapse_spaces = |line: &str| Vec::from_iter(line.split_whitespace()).join(" ");
        Self(text.lines().map(collapse_spaces).collect())
    }

    #[track_caller]
    pub fn expect_texts(&self, expected_texts: &[&str]) {
        for expected in expected_texts {
            let is_present = self.0.iter().any(|line| line.contains(expected));
            assert!(is_present, "{expected:?} is not in {self:#?}");
        }
    }
}

async fn create_paid_receipt(member_name: &str) -> (ThreeGroups, String) {
    let fixture = ThreeGroups::create(member_name).await;
    let receipt_id = get_string(&fixture.pay_amount(75_050).await, "receiptId");
    (fixture, receipt_id)
}

async fn get_newest_receipt_id(member: &Member) -> String {
    get_string(&member.get("/ledger").await.expect_items()[0], "receiptId")
}

async fn get_receipt(member: &Member, receipt_id: &str) -> Value {
    let path = format!("/receipts/{receipt_id}");
    member.get(&path).await.expect_success()
}

#[tokio::test]
async fn payment_receipt_has_the_balance_left_in_each_round() {
    let (fixture, receipt_id) = create_paid_receipt("Selam Tesfaye").await;

    let receipt = get_receipt(&fixture.member, &receipt_id).await;

    assert_eq!(
        select_fields(&receipt["details"]["lines"], &["amount", "roundBalance"]),
        json!([[50_000, 0], [20_000, 0], [5_050, 4_950]])
    );
}

#[tokio::test]
async fn pdf_path_is_the_api_path_of_the_document() {
    let (fixture, receipt_id) = create_paid_receipt("Selam Tesfaye").await;
    let receipt = get_receipt(&fixture.member, &receipt_id).await;

    let response = fixture.member.get(&get_string(&receipt, "pdfPath")).await;

    PdfText::extract(&response).expect_texts(&[&get_string(&receipt, "number")]);
}

#[tokio::test]
async fn english_receipt_has_the_names_and_amounts() {
    let (fixture, receipt_id) = create_paid_receipt("ሰላም ተስፋዬ").await;

    let text = PdfText::download(&fixture.member, &receipt_id).await;

    text.expect_texts(&[
        "Payment receipt",
        "ZUR-000001",
        "750.50 birr",
        "ሰላም ተስፋዬ 1 Mar 2027, 09:00",
        "Merkato Traders 1 1 Mar 2027 1 500",
        "Bole Taxi Drivers 1 1 Mar 2027 1 200",
        "የቢሮ እቁብ (49.50 left) 1 1 Mar 2027 1 50.50",
        "Total 750.50",
    ]);
}

#[tokio::test]
async fn receipt_is_in_amharic_after_a_language_change() {
    let (fixture, receipt_id) = create_paid_receipt("Selam Tesfaye").await;
    download_pdf(&fixture.member, &receipt_id).await;
    let changes = json!({ "language": "am" });
    fixture.member.patch("/me", changes).await.expect_success();

    let text = PdfText::download(&fixture.member, &receipt_id).await;

    text.expect_texts(&[
        "የክፍያ ደረሰኝ",
        "750.50 ብር",
        "Selam Tesfaye 1 ማርች 2027፣ 09:00",
        "የቢሮ እቁብ (49.50 ቀሪ) 1 1 ማርች 2027 1 50.50",
        "ድምር 750.50",
    ]);
}

#[tokio::test]
async fn language_parameter_overrides_the_profile() {
    let (fixture, receipt_id) = create_paid_receipt("Selam Tesfaye").await;

    let path = format!("/receipts/{receipt_id}/pdf?language=am");
    let response = fixture.member.get(&path).await;

    PdfText::extract(&response).expect_texts(&["የክፍያ ደረሰኝ"]);
}

#[tokio::test]
async fn three_group_receipt_is_under_60_kilobytes() {
    let (fixture, receipt_id) = create_paid_receipt("ሰላም ተስፋዬ").await;

    let response = download_pdf(&fixture.member, &receipt_id).await;

    assert!(response.bytes.starts_with(b"%PDF-"));
    assert!(response.bytes.len() < 60_000, "{}", response.bytes.len());
}

#[tokio::test]
async fn pdf_is_an_attachment_named_after_the_receipt() {
    let (fixture, receipt_id) = create_paid_receipt("Selam Tesfaye").await;

    let headers = download_pdf(&fixture.member, &receipt_id).await.headers;

    assert_eq!(headers["content-type"], "application/pdf");
    assert_eq!(
        headers["content-disposition"],
        "attachment; filename=\"ZUR-000001.pdf\""
    );
}

#[tokio::test]
async fn markup_in_a_name_stays_text() {
    let (fixture, receipt_id) = create_paid_receipt(r"<b>x</b> ) Tj \ (").await;

    let text = PdfText::download(&fixture.member, &receipt_id).await;

    text.expect_texts(&[r"<b>x</b> ) Tj \ ("]);
}

#[tokio::test]
async fn character_without_a_glyph_is_replaced() {
    let (fixture, receipt_id) = create_paid_receipt("Selam 🎉 Tesfaye").await;

    let text = PdfText::download(&fixture.member, &receipt_id).await;

    text.expect_texts(&["Selam ? Tesfaye"]);
}

#[tokio::test]
async fn receipt_of_another_member_is_not_found() {
    let (fixture, receipt_id) = create_paid_receipt("Selam Tesfaye").await;
    download_pdf(&fixture.member, &receipt_id).await;
    let reviewer = fixture.app.create_reviewer("Hana Girma").await;

    for suffix in ["", "/pdf"] {
        let path = format!("/receipts/{receipt_id}{suffix}");
        reviewer.get(&path).await.expect_problem(404, "not_found");
    }
}

#[tokio::test]
async fn concurrent_first_downloads_each_get_a_whole_file() {
    let (fixture, receipt_id) = create_paid_receipt("Selam Tesfaye").await;

    let downloads = (0..8).map(|_| PdfText::download(&fixture.member, &receipt_id));

    for text in futures_util::future::join_all(downloads).await {
        text.expect_texts(&["Total 750.50"]);
    }
}

#[tokio::test]
async fn payout_receipt_itemizes_deductions() {
    let (app, member) = create_winner_with_deduction().await;
    app.transfer_all_payouts().await;

    let text = PdfText::download(&member, &get_newest_receipt_id(&member).await).await;

    text.expect_texts(&[
        "Payout receipt",
        "Merkato Traders 8 Mar 2027, 18:00",
        "Pot 2 1,000",
        "Overdue dues 1 1 Mar 2027 1 -300",
        "Amount received 700",
    ]);
}

#[tokio::test]
async fn payment_receipt_shows_the_amount_to_refund() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    let receipt_id = get_string(&fixture.overpay_by_200_birr().await, "receiptId");

    let text = PdfText::download(&fixture.member, &receipt_id).await;

    text.expect_texts(&["Paid above your dues 200", "Total 1,000"]);
}

#[tokio::test]
async fn refund_receipt_names_the_receipt_of_its_payment() {
    let fixture = ThreeGroups::create("Selam Tesfaye").await;
    fixture.overpay_by_200_birr().await;
    fixture.app.transfer_all_payouts().await;

    let receipt_id = get_newest_receipt_id(&fixture.member).await;
    let text = PdfText::download(&fixture.member, &receipt_id).await;

    text.expect_texts(&["Refund receipt", "200 birr", "ZUR-000001"]);
}

#[tokio::test]
async fn deleting_user_documents_leaves_no_file() {
    let (ThreeGroups { app, member, .. }, receipt_id) = create_paid_receipt("Selam Tesfaye").await;
    download_pdf(&member, &receipt_id).await;
    let directory = app.state.settings.data_directory.join("documents");
    assert_eq!(directory.read_dir().unwrap().count(), 1);

    delete_user_documents(&app.state, member.id).await.unwrap();

    assert_eq!(directory.read_dir().unwrap().count(), 0);
}
