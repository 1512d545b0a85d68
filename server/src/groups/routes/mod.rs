mod invitation;
mod lookup;
mod organizer;
mod review;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(lookup::configure_routes)
        .configure(organizer::configure_routes)
        .configure(invitation::configure_routes)
        .configure(review::configure_routes);
}
