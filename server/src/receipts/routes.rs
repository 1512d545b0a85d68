use actix_files::NamedFile;
use actix_web::http::StatusCode;
use actix_web::http::header::{CACHE_CONTROL, ContentDisposition};
use actix_web::web::{Json, Path, Query};
use actix_web::{Responder, get, post};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::schemas::{Receipt, StatementPeriod};
use super::{service, statements};
use crate::accounts::queries::get_user;
use crate::domain::Language;
use crate::errors::Result;
use crate::http::{CurrentUser, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_receipt)
        .service(download_receipt)
        .service(create_statement);
}

/// Get one of the signed-in user's receipts.
#[utoipa::path(operation_id = "getReceipt", tag = "records", responses((status = OK, body = Receipt)))]
#[get("/receipts/{id}")]
async fn get_receipt(state: State, user: CurrentUser, id: Path<Uuid>) -> Result<Json<Receipt>> {
    Ok(Json(service::get_receipt(&state, user.id, *id).await?))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DocumentQuery {
    /// The default is the user's language.
    language: Option<Language>,
}

/// The bytes of a PDF file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct PdfFile(#[expect(dead_code, reason = "the type only names a schema")] Vec<u8>);

/// Download a receipt or a statement as a PDF.
#[utoipa::path(operation_id = "downloadReceipt", tag = "records", params(DocumentQuery), responses((status = OK, body = PdfFile, content_type = "application/pdf")))]
#[get("/receipts/{id}/pdf")]
async fn download_receipt(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
    query: Query<DocumentQuery>,
) -> Result<impl Responder> {
    let receipt = service::get_receipt(&state, user.id, *id).await?;
    let language = match query.language {
        Some(language) => language,
        None => get_user(&state.database.readers, user.id).await?.language,
    };
    let file_name = format!("{}.pdf", receipt.summary.number);
    let path = service::prepare_pdf(&state, user.id, receipt, language).await?;
    Ok(NamedFile::open(path)
        .map_err(anyhow::Error::from)?
        .set_content_disposition(ContentDisposition::attachment(file_name))
        .customize()
        .insert_header((CACHE_CONTROL, "no-store")))
}

/// Issue a statement. Its PDF is at the receipt's `pdfPath`.
#[utoipa::path(operation_id = "createStatement", tag = "records", responses((status = CREATED, body = Receipt)))]
#[post("/statements")]
async fn create_statement(
    state: State,
    user: CurrentUser,
    Json(period): Json<StatementPeriod>,
) -> Result<(Json<Receipt>, StatusCode)> {
    let receipt_id = statements::issue_statement(&state, user.id, period).await?;
    let receipt = service::get_receipt(&state, user.id, receipt_id).await?;
    Ok((Json(receipt), StatusCode::CREATED))
}
