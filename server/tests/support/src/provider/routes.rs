use std::sync::Arc;
use std::sync::atomic::Ordering;

use actix_web::error::{
    ErrorBadGateway, ErrorInternalServerError, ErrorNotFound, ErrorServiceUnavailable,
    ErrorUnauthorized, ErrorUnprocessableEntity,
};
use actix_web::http::header::AUTHORIZATION;
use actix_web::web::{self, Data, Form, Html, Json, Path, Redirect, ServiceConfig};
use actix_web::{HttpRequest, HttpResponse, Result, get, post};
use serde::Deserialize;
use serde_json::json;
use zur::domain::Santim;

use super::checkout_page::render_checkout_page;
use super::store::ProviderPayment;
use super::{API_KEY, FakeProvider, ProviderBehavior};

impl FakeProvider {
    /// Registers the provider's API and checkout page under `/provider`.
    pub fn configure_routes(self: &Arc<Self>, config: &mut ServiceConfig) {
        config.service(
            web::scope("/provider")
                .app_data(Data::from(self.clone()))
                .service(initiate_payment)
                .service(get_payment_status)
                .service(get_checkout_page)
                .service(submit_checkout_form),
        );
    }

    /// Checks the API key, and returns the behavior once it is one that answers.
    async fn admit_request(&self, request: &HttpRequest) -> Result<ProviderBehavior> {
        let authorization = request.headers().get(AUTHORIZATION);
        if authorization.is_none_or(|value| *value != format!("Bearer {API_KEY}")) {
            return Err(ErrorUnauthorized("the API key is missing or incorrect"));
        }
        let mut receiver = self.behavior.subscribe();
        let behavior = receiver.wait_for(|behavior| *behavior != ProviderBehavior::Hang);
        match *behavior.await.map_err(ErrorInternalServerError)? {
            ProviderBehavior::Fail => Err(ErrorServiceUnavailable("the provider is set to fail")),
            behavior => Ok(behavior),
        }
    }
}

#[derive(Deserialize)]
struct InitiateRequest {
    amount: Santim,
}

#[post("/payments")]
async fn initiate_payment(
    provider: Data<FakeProvider>,
    request: HttpRequest,
    body: Json<InitiateRequest>,
) -> Result<HttpResponse> {
    provider.initiate_count.fetch_add(1, Ordering::SeqCst);
    if provider.admit_request(&request).await? == ProviderBehavior::Refuse {
        return Err(ErrorUnprocessableEntity("the provider is set to refuse"));
    }
    let provider_ref = provider.store.lock().unwrap().create_payment(body.amount);
    let provider_ref = provider_ref.map_err(ErrorInternalServerError)?;
    let checkout_url = format!("{}provider/checkout/{provider_ref}", provider.public_url);
    Ok(HttpResponse::Created()
        .json(json!({ "providerRef": provider_ref, "checkoutUrl": checkout_url })))
}

#[get("/payments/{provider_ref}")]
async fn get_payment_status(
    provider: Data<FakeProvider>,
    request: HttpRequest,
    provider_ref: Path<String>,
) -> Result<Json<ProviderPayment>> {
    provider.status_query_count.fetch_add(1, Ordering::SeqCst);
    provider.admit_request(&request).await?;
    Ok(Json(
        provider.get_payment(&provider_ref).map_err(ErrorNotFound)?,
    ))
}

#[get("/checkout/{provider_ref}")]
async fn get_checkout_page(
    provider: Data<FakeProvider>,
    provider_ref: Path<String>,
) -> Result<Html> {
    let payment = provider.get_payment(&provider_ref).map_err(ErrorNotFound)?;
    Ok(Html::new(render_checkout_page(&payment)))
}

#[derive(Deserialize)]
#[serde(tag = "action", rename_all = "camelCase")]
enum CheckoutForm {
    Pay,
    Fail,
    Repeat,
}

#[post("/checkout/{provider_ref}")]
async fn submit_checkout_form(
    provider: Data<FakeProvider>,
    provider_ref: Path<String>,
    Form(form): Form<CheckoutForm>,
) -> Result<Redirect> {
    let delivery = match form {
        CheckoutForm::Pay => provider.confirm_payment(&provider_ref).await,
        CheckoutForm::Fail => provider.fail_payment(&provider_ref).await,
        CheckoutForm::Repeat => provider.send_webhook(&provider_ref).await,
    };
    match delivery.map_err(ErrorBadGateway)? {
        status if status.is_success() => Ok(Redirect::to(provider_ref.into_inner()).see_other()),
        status => Err(ErrorBadGateway(format!("the webhook got status {status}"))),
    }
}
