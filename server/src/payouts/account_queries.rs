use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{PayoutAccountKind, Timestamp};

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutAccount {
    pub kind: PayoutAccountKind,
    /// The bank or the wallet service. Null for the default, the wallet on the member's own number.
    #[schema(required)]
    pub provider_name: Option<String>,
    /// A phone number in E.164 form for a wallet.
    pub account_number: String,
    pub holder_name: String,
}

pub struct AccountChange {
    pub sequence_number: i64,
    pub created_at: Timestamp,
}

pub async fn find_latest_account_change(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<AccountChange>> {
    sqlx::query_as!(
        AccountChange,
        "SELECT sequence_number, created_at FROM payout_accounts
         WHERE user_id = ? ORDER BY sequence_number DESC LIMIT 1",
        user_id
    )
    .fetch_optional(connection)
    .await
}

/// Returns the default account if `sequence_number` is `None`.
pub async fn get_payout_account(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    sequence_number: Option<i64>,
) -> sqlx::Result<PayoutAccount> {
    sqlx::query_as!(
        PayoutAccount,
        r#"SELECT coalesce(kind, 'wallet') AS "kind!: PayoutAccountKind",
                  provider_name AS "provider_name?",
                  coalesce(account_number, phone, '') AS "account_number!: String",
                  coalesce(holder_name, display_name) AS "holder_name!: String"
           FROM users LEFT JOIN payout_accounts ON sequence_number = ? AND user_id = users.id
           WHERE users.id = ?"#,
        sequence_number,
        user_id
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_payout_account(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    account: &PayoutAccount,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO payout_accounts
             (user_id, kind, provider_name, account_number, holder_name, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        user_id,
        account.kind,
        account.provider_name,
        account.account_number,
        account.holder_name,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Erases every payout account of `user_id`, past destinations included.
pub async fn delete_payout_accounts(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM payout_accounts WHERE user_id = ?", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
