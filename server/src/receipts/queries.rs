use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::domain::{ReceiptKind, Timestamp};

/// Issues the next receipt number for the payment, payout or statement `ref_id`.
pub async fn insert_receipt(
    connection: &mut SqliteConnection,
    receipt_id: Uuid,
    user_id: Uuid,
    kind: ReceiptKind,
    ref_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO receipts (id, user_id, kind, ref_id, issued_at) VALUES (?, ?, ?, ?, ?)",
        receipt_id,
        user_id,
        kind,
        ref_id,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
