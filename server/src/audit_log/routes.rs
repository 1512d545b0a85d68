use actix_web::get;
use actix_web::web::{Json, Query};
use utoipa_actix_web::service_config::ServiceConfig;

use super::queries::{self, AuditEntry};
use crate::errors::Result;
use crate::http::{Page, PageQuery, Reviewer, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_audit_entries);
}

/// List the reviewers' actions, newest first.
#[utoipa::path(operation_id = "listAuditEntries", tag = "review", params(PageQuery), responses((status = OK, body = Page<AuditEntry>)))]
#[get("/review/audit-log")]
async fn list_audit_entries(
    state: State,
    _: Reviewer,
    page_query: Query<PageQuery>,
) -> Result<Json<Page<AuditEntry>>> {
    let before_sequence_number = page_query.decode_cursor()?.unwrap_or(i64::MAX);
    let limit = page_query.get_row_limit()?;
    let entries =
        queries::list_audit_entries(&state.database.readers, before_sequence_number, limit).await?;
    let page = page_query.build_page(entries, |entry| entry.sequence_number);
    Ok(Json(page))
}
