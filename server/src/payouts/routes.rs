use actix_web::web::{Json, Path, Query};
use actix_web::{get, put};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::account::{self, CurrentPayoutAccount};
use super::queries::Payout;
use super::review_routes;
use super::service::{self, PayoutDetail};
use crate::domain::PayoutAccountKind;
use crate::errors::Result;
use crate::http::{CurrentUser, Page, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_payouts)
        .service(get_payout)
        .service(get_payout_account)
        .service(change_payout_account)
        .configure(review_routes::configure_routes);
}

/// List the signed-in member's payouts and refunds, newest first.
#[utoipa::path(operation_id = "listPayouts", tag = "payouts", params(PageQuery), responses((status = OK, body = Page<Payout>)))]
#[get("/payouts")]
async fn list_payouts(
    state: State,
    user: CurrentUser,
    page_query: Query<PageQuery>,
) -> Result<Json<Page<Payout>>> {
    let page = service::list_payouts(&state, user.id, &page_query).await?;
    Ok(Json(page))
}

/// Get one of the signed-in member's payouts, with its deductions and destination.
#[utoipa::path(operation_id = "getPayout", tag = "payouts", responses((status = OK, body = PayoutDetail)))]
#[get("/payouts/{id}")]
async fn get_payout(state: State, user: CurrentUser, id: Path<Uuid>) -> Result<Json<PayoutDetail>> {
    Ok(Json(service::get_payout(&state, user.id, *id).await?))
}

/// Get the account that the signed-in member's payouts go to.
#[utoipa::path(operation_id = "getPayoutAccount", tag = "payouts", responses((status = OK, body = CurrentPayoutAccount)))]
#[get("/me/payout-account")]
async fn get_payout_account(state: State, user: CurrentUser) -> Result<Json<CurrentPayoutAccount>> {
    Ok(Json(account::get_current_account(&state, user.id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PayoutAccountRequest {
    kind: PayoutAccountKind,
    #[schema(min_length = 2, max_length = 60)]
    provider_name: String,
    /// A phone number for a wallet, and 5 to 20 digits for a bank.
    account_number: String,
    #[schema(min_length = 2, max_length = 60)]
    holder_name: String,
    /// A fresh code from `requestCode` for the member's own number.
    code: String,
}

/// Change the payout account. The change blocks transfers to the member for 24 hours.
#[utoipa::path(operation_id = "changePayoutAccount", tag = "payouts", responses((status = OK, body = CurrentPayoutAccount)))]
#[put("/me/payout-account")]
async fn change_payout_account(
    state: State,
    user: CurrentUser,
    Json(request): Json<PayoutAccountRequest>,
) -> Result<Json<CurrentPayoutAccount>> {
    let new_account = account::parse_payout_account(
        request.kind,
        &request.provider_name,
        &request.account_number,
        &request.holder_name,
    )?;
    let current = account::change_account(&state, user.id, new_account, &request.code).await?;
    Ok(Json(current))
}
