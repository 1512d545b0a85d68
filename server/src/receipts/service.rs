use std::path::PathBuf;

use tokio::sync::Semaphore;
use uuid::Uuid;

use super::schemas::{Receipt, ReceiptDetails};
use super::{pdf, queries, statements, storage};
use crate::domain::{Language, ReceiptKind};
use crate::errors::{RequestError, Result};
use crate::state::AppState;

/// Bounds the memory and the cores that rendering takes from requests.
static RENDER_PERMITS: Semaphore = Semaphore::const_new(2);

/// Another user's receipt is `NotFound`.
pub async fn get_receipt(state: &AppState, user_id: Uuid, receipt_id: Uuid) -> Result<Receipt> {
    let connection = &mut state.database.readers.acquire().await?;
    let summary = queries::find_receipt(connection, user_id, receipt_id)
        .await?
        .ok_or(RequestError::NotFound)?;
    let ref_id = summary.ref_id;
    let details = match summary.kind {
        ReceiptKind::Payment => {
            ReceiptDetails::Payment(queries::get_payment_details(connection, ref_id).await?)
        }
        ReceiptKind::Payout => match queries::find_payout_details(connection, ref_id).await? {
            Some(payout) => ReceiptDetails::Payout(payout),
            None => ReceiptDetails::Refund(queries::get_refund_details(connection, ref_id).await?),
        },
        ReceiptKind::Statement => {
            ReceiptDetails::Statement(queries::get_statement_period(connection, ref_id).await?)
        }
    };
    Ok(Receipt {
        summary,
        pdf_path: format!("/receipts/{receipt_id}/pdf"),
        details,
    })
}

/// Returns the path of the receipt's PDF, and renders it first if this is its first download.
pub async fn prepare_pdf(
    state: &AppState,
    user_id: Uuid,
    receipt: Receipt,
    language: Language,
) -> Result<PathBuf> {
    let path = storage::get_document_path(state, user_id, receipt.summary.id, language);
    if path.is_file() {
        return Ok(path);
    }

    let permit = RENDER_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    let statement_rows = match receipt.details {
        ReceiptDetails::Statement(period) => {
            statements::list_rows(state, user_id, period, receipt.summary.issued_at).await?
        }
        _ => Vec::new(),
    };
    let task = tokio::task::spawn_blocking(move || {
        // The task outlives a cancelled request, so it holds the permit itself.
        let _permit = permit;
        let content = pdf::render_receipt(&receipt, &statement_rows, language)?;
        storage::write_document(&path, &content)?;
        anyhow::Ok(path)
    });
    Ok(task.await.map_err(anyhow::Error::from)??)
}
