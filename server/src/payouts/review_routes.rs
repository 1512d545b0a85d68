use actix_web::web::{Bytes, Json, Path, Query};
use actix_web::{get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::queue::{self, PayoutReview, QueuedPayout};
use super::queue_queries::{self, QueueFilter, QueueTotal};
use super::review;
use crate::errors::Result;
use crate::http::{Page, PageQuery, Reviewer, State, parse_optional_body};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_queued_payouts)
        .service(list_queue_totals)
        .service(get_payout_review)
        .service(claim_payout)
        .service(confirm_payout)
        .service(fail_transfer)
        .service(hold_payout)
        .service(release_payout);
}

/// List the unconfirmed payouts and refunds, oldest first.
#[utoipa::path(operation_id = "listQueuedPayouts", tag = "review", params(QueueFilter, PageQuery), responses((status = OK, body = Page<QueuedPayout>)))]
#[get("/review/payouts")]
async fn list_queued_payouts(
    state: State,
    reviewer: Reviewer,
    filter: Query<QueueFilter>,
    page_query: Query<PageQuery>,
) -> Result<Json<Page<QueuedPayout>>> {
    let page = queue::list_queue(&state, reviewer.id, &filter, &page_query).await?;
    Ok(Json(page))
}

/// Count and sum the unconfirmed payouts and refunds, by kind and stage.
#[utoipa::path(operation_id = "listQueueTotals", tag = "review", responses((status = OK, body = Page<QueueTotal>)))]
#[get("/review/payouts/totals")]
async fn list_queue_totals(state: State, _: Reviewer) -> Result<Json<Page<QueueTotal>>> {
    let totals = queue_queries::list_queue_totals(&state.database.readers).await?;
    Ok(Json(Page::from_all_items(totals)))
}

/// Get a payout with its group's cash and the winner's unpaid dues.
#[utoipa::path(operation_id = "getPayoutReview", tag = "review", responses((status = OK, body = PayoutReview)))]
#[get("/review/payouts/{id}")]
async fn get_payout_review(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
) -> Result<Json<PayoutReview>> {
    let payout = queue::get_payout_review(&state, reviewer.id, *id).await?;
    Ok(Json(payout))
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PayoutClaimRequest {
    /// Must be true for a payout above the group's cash.
    #[serde(default)]
    acknowledge_shortfall: bool,
}

/// Claim a pending payout before transferring it. The response reveals the destination.
#[utoipa::path(
    operation_id = "claimPayout",
    tag = "review",
    request_body(content = Option<PayoutClaimRequest>, content_type = "application/json"),
    responses((status = OK, body = PayoutReview))
)]
#[post("/review/payouts/{id}/send")]
async fn claim_payout(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
    body: Bytes,
) -> Result<Json<PayoutReview>> {
    let request: PayoutClaimRequest = parse_optional_body(&body)?;
    let payout =
        review::claim_payout(&state, reviewer.id, *id, request.acknowledge_shortfall).await?;
    Ok(Json(payout))
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PayoutConfirmationRequest {
    /// The bank's or wallet's reference. A payout of 0 needs none.
    #[schema(max_length = 64)]
    transfer_reference: Option<String>,
}

/// Confirm the transfer and issue the payout receipt.
#[utoipa::path(
    operation_id = "confirmPayout",
    tag = "review",
    request_body(content = Option<PayoutConfirmationRequest>, content_type = "application/json"),
    responses((status = OK, body = PayoutReview))
)]
#[post("/review/payouts/{id}/confirm")]
async fn confirm_payout(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
    body: Bytes,
) -> Result<Json<PayoutReview>> {
    let request: PayoutConfirmationRequest = parse_optional_body(&body)?;
    let reference = request.transfer_reference.as_deref();
    let payout = review::confirm_payout(&state, reviewer.id, *id, reference).await?;
    Ok(Json(payout))
}

#[derive(Deserialize, ToSchema)]
struct PayoutReasonRequest {
    /// The member sees it.
    #[schema(min_length = 3, max_length = 300)]
    reason: String,
}

/// Record a failed transfer, which returns the payout to pending.
#[utoipa::path(operation_id = "failTransfer", tag = "review", responses((status = OK, body = PayoutReview)))]
#[post("/review/payouts/{id}/fail")]
async fn fail_transfer(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
    Json(request): Json<PayoutReasonRequest>,
) -> Result<Json<PayoutReview>> {
    let payout = review::fail_transfer(&state, reviewer.id, *id, &request.reason).await?;
    Ok(Json(payout))
}

/// Hold a pending payout.
#[utoipa::path(operation_id = "holdPayout", tag = "review", responses((status = OK, body = PayoutReview)))]
#[post("/review/payouts/{id}/hold")]
async fn hold_payout(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
    Json(request): Json<PayoutReasonRequest>,
) -> Result<Json<PayoutReview>> {
    let payout = review::hold_payout(&state, reviewer.id, *id, &request.reason).await?;
    Ok(Json(payout))
}

/// Release a held payout.
#[utoipa::path(operation_id = "releasePayout", tag = "review", responses((status = OK, body = PayoutReview)))]
#[post("/review/payouts/{id}/release")]
async fn release_payout(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
) -> Result<Json<PayoutReview>> {
    let payout = review::release_payout(&state, reviewer.id, *id).await?;
    Ok(Json(payout))
}
