use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, RefOr, ResponseBuilder};
use utoipa_actix_web::AppExt;

use super::problem::{PROBLEM_CONTENT_TYPE, Problem};
use super::routes::configure_routes;
use crate::realtime::events::SocketCommand;

#[derive(OpenApi)]
#[openapi(
    info(title = "Zur API", description = "Amounts are integer santim. Instants are in UTC."),
    components(schemas(Problem, SocketCommand)),
    security(("bearer" = []))
)]
struct BaseDocument;

/// Builds the OpenAPI document from the registered handlers.
pub fn build_document() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();

    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let problem_response = ResponseBuilder::new()
        .description("A refusal or a failure")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            for response in responses.values_mut() {
                // OpenAPI 3.1 requires a description, and the operation's summary says the rest.
                if let RefOr::T(response) = response
                    && response.description.is_empty()
                {
                    response.description = "Success".to_owned();
                }
            }
            responses.insert("default".to_owned(), problem_response.clone().into());
        }
    }
    document
}
