//! Routes under `/dev` that drive the stand-ins. They answer loopback clients only.

use actix_web::guard::{GuardContext, fn_guard};
use actix_web::web::{self, Data, Json, Path, Query, ServiceConfig};
use actix_web::{get, post};
use chrono::TimeDelta;
use serde::Deserialize;
use serde_json::{Value, json};
use zur::accounts::profile::set_role;
use zur::audit::audit_ledger;
use zur::auth::queries::find_or_insert_user;
use zur::domain::{Language, PhoneNumber, Role, Santim, Timestamp};
use zur::errors::{RequestError, Result};
use zur::jobs::{Scheduler, run_all_jobs};
use zur_test_support::{ProviderBehavior, ProviderOutcome};

use crate::saved_state::SavedState;
use crate::server::DevServer;

/// The clock keeps running, so a `now` that a client has just computed can be slightly past.
const CLOCK_TOLERANCE: TimeDelta = TimeDelta::minutes(1);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(
        web::scope("/dev")
            .guard(fn_guard(is_loopback_client))
            .service(get_last_code)
            .service(move_clock)
            .service(grant_reviewer_role)
            .service(set_provider_behavior)
            .service(send_provider_webhook)
            .service(list_pushes)
            .service(run_audit),
    );
}

fn is_loopback_client(context: &GuardContext) -> bool {
    let peer = context.head().peer_addr;
    peer.is_some_and(|peer| peer.ip().to_canonical().is_loopback())
}

#[derive(Deserialize)]
struct PhoneRequest {
    phone: String,
}

#[get("/sms")]
async fn get_last_code(server: Data<DevServer>, query: Query<PhoneRequest>) -> Result<Json<Value>> {
    let phone = PhoneNumber::parse(&query.phone)?;
    let code = server.sms_sender.recorder.get_last_code(phone.as_str());
    Ok(Json(json!({ "code": code.ok_or(RequestError::NotFound)? })))
}

#[derive(Deserialize)]
struct ClockRequest {
    now: Timestamp,
}

#[post("/clock")]
async fn move_clock(
    server: Data<DevServer>,
    scheduler: Data<Scheduler>,
    request: Json<ClockRequest>,
) -> Result<Json<Value>> {
    let _job_guards = scheduler.pause_jobs().await;
    let current_time = server.state.now();
    if request.now < current_time - CLOCK_TOLERANCE {
        let reason = format!("now must not be before the server's time {current_time}");
        return Err(RequestError::RequestInvalid { reason }.into());
    }
    server.clock.set_time(request.now.max(current_time));
    let saved_state = SavedState {
        clock_offset_milliseconds: server.clock.get_offset().num_milliseconds(),
        ..server.saved_state.clone()
    };
    saved_state.save()?;
    run_all_jobs(&server.state).await?;
    Ok(Json(json!({ "now": server.state.now() })))
}

/// A number that has never signed in gets an account.
#[post("/reviewers")]
async fn grant_reviewer_role(
    server: Data<DevServer>,
    request: Json<PhoneRequest>,
) -> Result<Json<Value>> {
    let phone = PhoneNumber::parse(&request.phone)?;
    let account_phone = phone.clone();
    let mut context = server.state.create_write_context();
    let database = &server.state.database;
    let user_id = database
        .run_write_transaction(async move |connection| {
            let (id, now) = (context.generate_id(), context.now);
            Ok(find_or_insert_user(connection, id, &account_phone, Language::En, now).await?)
        })
        .await?;
    set_role(database, phone, Role::Reviewer).await?;
    Ok(Json(json!({ "userId": user_id })))
}

#[derive(Deserialize)]
struct BehaviorRequest {
    behavior: ProviderBehavior,
}

#[post("/provider/behavior")]
async fn set_provider_behavior(
    server: Data<DevServer>,
    request: Json<BehaviorRequest>,
) -> Json<Value> {
    server.provider.set_behavior(request.behavior);
    Json(json!({}))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
enum WebhookAction {
    Confirm,
    Fail,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct WebhookQuery {
    /// For a confirmation. The default is the payment's amount.
    captured_amount: Option<Santim>,
}

#[post("/provider/{provider_ref}/{action}")]
async fn send_provider_webhook(
    server: Data<DevServer>,
    path: Path<(String, WebhookAction)>,
    query: Query<WebhookQuery>,
) -> Result<Json<Value>> {
    let (provider_ref, action) = path.into_inner();
    let provider = &server.provider;
    let amount = provider.find_amount(&provider_ref);
    let amount = amount.ok_or(RequestError::NotFound)?;
    let outcome = match action {
        WebhookAction::Confirm => ProviderOutcome::Confirmed {
            captured_amount: query.captured_amount.unwrap_or(amount),
        },
        WebhookAction::Fail => ProviderOutcome::Failed,
    };
    provider.set_outcome(&provider_ref, outcome)?;
    let status = provider.send_webhook(&provider_ref).await?;
    if !status.is_success() {
        return Err(anyhow::anyhow!("the webhook got status {status}").into());
    }
    Ok(Json(json!({ "webhookStatus": status.as_u16() })))
}

#[get("/pushes")]
async fn list_pushes(server: Data<DevServer>) -> Json<Value> {
    Json(json!({ "items": server.push_sender.get_pushes(), "nextCursor": null }))
}

#[get("/audit")]
async fn run_audit(server: Data<DevServer>) -> Result<Json<Value>> {
    let violations = audit_ledger(&server.state.database.readers).await?;
    Ok(Json(json!({ "violations": violations })))
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::is_loopback_client;

    fn is_admitted(peer_address: &str) -> bool {
        let request = TestRequest::default()
            .peer_addr(peer_address.parse().unwrap())
            .insert_header(("X-Forwarded-For", "127.0.0.1"));
        is_loopback_client(&request.to_srv_request().guard_ctx())
    }

    #[test]
    fn only_a_loopback_peer_is_admitted() {
        assert!(is_admitted("127.0.0.1:5000"));
        assert!(is_admitted("[::ffff:127.0.0.1]:5000"));
        assert!(!is_admitted("192.168.1.20:5000"));
    }
}
