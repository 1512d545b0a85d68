use chrono::NaiveDate;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{Cycle, GroupStatus, MembershipStatus, PayoutAccountKind, Santim, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportedMembership {
    group_id: Uuid,
    group_name: String,
    group_status: GroupStatus,
    cycle: Cycle,
    share_amount: Santim,
    total_shares: u32,
    start_date: NaiveDate,
    is_organizer: bool,
    shares: u32,
    status: MembershipStatus,
    joined_at: Timestamp,
}

pub async fn list_memberships(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<ExportedMembership>> {
    sqlx::query_as!(
        ExportedMembership,
        r#"SELECT group_id, name AS group_name, groups.status AS group_status, cycle, share_amount,
                  total_shares, start_date, organizer_id = user_id AS "is_organizer!: bool", shares,
                  memberships.status, joined_at
           FROM memberships JOIN groups ON groups.id = group_id
           WHERE user_id = ? ORDER BY joined_at"#,
        user_id
    )
    .fetch_all(connection)
    .await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportedDue {
    id: Uuid,
    group_id: Uuid,
    round_number: u32,
    share_index: u32,
    due_date: NaiveDate,
    amount: Santim,
    paid_amount: Santim,
}

pub async fn list_dues(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<ExportedDue>> {
    sqlx::query_as!(
        ExportedDue,
        "SELECT id, group_id, round_number, share_index, due_date, amount, paid_amount
         FROM dues WHERE user_id = ? ORDER BY due_date, group_id, share_index",
        user_id
    )
    .fetch_all(connection)
    .await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportedPayoutAccount {
    kind: PayoutAccountKind,
    provider_name: String,
    account_number: String,
    holder_name: String,
    created_at: Timestamp,
}

pub async fn list_payout_accounts(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<ExportedPayoutAccount>> {
    sqlx::query_as!(
        ExportedPayoutAccount,
        r#"SELECT kind AS "kind: PayoutAccountKind", provider_name, account_number, holder_name,
                  created_at AS "created_at: Timestamp"
           FROM payout_accounts WHERE user_id = ? ORDER BY sequence_number"#,
        user_id
    )
    .fetch_all(connection)
    .await
}
