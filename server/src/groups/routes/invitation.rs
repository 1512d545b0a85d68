use actix_web::http::header::{CACHE_CONTROL, CONTENT_SECURITY_POLICY, ContentType};
use actix_web::web::{self, Json, Path};
use actix_web::{HttpRequest, HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::domain::JoinCode;
use crate::errors::Result;
use crate::groups::lookup::{self, GroupDetail};
use crate::http::limits::check_join_code_rate;
use crate::http::{CurrentUser, State};

const PAGE_LAYOUT: &str = include_str!("../templates/layout.html");
const INVITATION_CONTENT: &str = include_str!("../templates/invitation.html");
const INVALID_LINK_CONTENT: &str = include_str!("../templates/invalid_link.html");
const PAGE_FONT: &[u8] = include_bytes!("../../../assets/fonts/NotoSansEthiopic-Regular.ttf");

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_group_by_join_code)
        .service(get_invitation_page)
        .route("/fonts/ethiopic.ttf", web::get().to(get_page_font));
}

/// Get the private group that has this join code. Case, spaces and hyphens are ignored.
#[utoipa::path(operation_id = "getGroupByJoinCode", tag = "groups", responses((status = OK, body = GroupDetail)))]
#[get("/join-codes/{code}")]
async fn get_group_by_join_code(
    state: State,
    user: CurrentUser,
    http_request: HttpRequest,
    code: Path<String>,
) -> Result<Json<GroupDetail>> {
    check_join_code_rate(&http_request)?;
    lookup::get_group_by_join_code(&state, user.id, &code)
        .await
        .map(Json)
}

/// Get the public page of a shared link. It does not reveal whether the code belongs to a group.
#[utoipa::path(operation_id = "getInvitationPage", tag = "groups", security(()), responses(
    (status = OK, body = String, content_type = "text/html"),
    (status = NOT_FOUND, description = "The code is malformed", body = String, content_type = "text/html"),
))]
#[get("/join/{code}")]
async fn get_invitation_page(code: Path<String>) -> HttpResponse {
    // A parsed code holds only letters and digits, so it needs no escaping.
    let (mut response, content) = match JoinCode::parse(&code) {
        Some(code) => (
            HttpResponse::Ok(),
            INVITATION_CONTENT.replace("{{code}}", &code.to_string()),
        ),
        None => (HttpResponse::NotFound(), INVALID_LINK_CONTENT.to_owned()),
    };
    response
        .content_type(ContentType::html())
        .insert_header((
            CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'",
        ))
        .body(PAGE_LAYOUT.replace("{{content}}", &content))
}

/// The invitation page's fallback for a device without an Ethiopic font.
async fn get_page_font() -> HttpResponse {
    HttpResponse::Ok()
        .content_type("font/ttf")
        .insert_header((CACHE_CONTROL, "public, max-age=2592000"))
        .body(PAGE_FONT)
}
