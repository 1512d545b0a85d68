use std::sync::Arc;

use chrono::TimeDelta;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use tokio::sync::Mutex;
use url::Url;
use uuid::Uuid;
use zur::domain::Timestamp;
use zur::gateways::clock::Clock;

use super::get_string;

/// Just under the lifetime of an access token.
const TOKEN_RENEWAL_AGE: TimeDelta = TimeDelta::minutes(14);

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// Null if the body is not JSON.
    pub body: Value,
    pub bytes: Vec<u8>,
}

impl ApiResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        Self::try_fetch(request).await.expect("the request failed")
    }

    pub async fn try_fetch(request: RequestBuilder) -> reqwest::Result<Self> {
        let response = request.send().await?;
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = Vec::from(response.bytes().await?);
        Ok(Self {
            status,
            headers,
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            bytes,
        })
    }

    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        let Self { status, body, .. } = self;
        assert!((200..300).contains(&status), "status {status}: {body}");
        body
    }

    /// Asserts a 2xx status and returns the `items` of a list.
    #[track_caller]
    pub fn expect_items(self) -> Vec<Value> {
        serde_json::from_value(self.expect_success()["items"].take()).expect("items is no array")
    }

    /// Asserts the status and the problem's `code`, and returns the problem.
    #[track_caller]
    pub fn expect_problem(self, expected_status: u16, expected_code: &str) -> Value {
        let actual = (self.status, self.body["code"].as_str());
        let expected = (expected_status, Some(expected_code));
        assert_eq!(actual, expected, "{}", self.body);
        self.body
    }
}

struct Credentials {
    access_token: String,
    refresh_token: String,
    issued_at: Timestamp,
}

/// An HTTP client. A signed-in one refreshes its tokens when the server's clock has aged them.
#[derive(Clone)]
pub struct ApiClient {
    http_client: reqwest::Client,
    base_url: Url,
    clock: Arc<dyn Clock>,
    credentials: Option<Arc<Mutex<Credentials>>>,
}

impl ApiClient {
    pub fn new(http_client: reqwest::Client, base_url: Url, clock: Arc<dyn Clock>) -> Self {
        Self {
            http_client,
            base_url,
            clock,
            credentials: None,
        }
    }

    /// `tokens` has the `accessToken` and `refreshToken` that the server has just issued.
    pub fn with_tokens(&self, tokens: &Value) -> Self {
        Self {
            credentials: Some(Arc::new(Mutex::new(self.parse_credentials(tokens)))),
            ..self.clone()
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        self.send_request(Method::GET, path, Value::Null).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        self.send_request(Method::POST, path, body).await
    }

    pub async fn post_with_key(
        &self,
        path: &str,
        idempotency_key: &str,
        body: Value,
    ) -> ApiResponse {
        let request = self.build_request(Method::POST, path).await;
        let request = request.header("Idempotency-Key", idempotency_key);
        ApiResponse::fetch(request.json(&body)).await
    }

    pub async fn post_empty(&self, path: &str) -> ApiResponse {
        self.post(path, Value::Null).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        self.send_request(Method::PUT, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        self.send_request(Method::PATCH, path, body).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        self.send_request(Method::DELETE, path, Value::Null).await
    }

    /// A null `body` sends none.
    pub async fn send_request(&self, method: Method, path: &str, body: Value) -> ApiResponse {
        let request = self.build_request(method, path).await;
        ApiResponse::fetch(match body {
            Value::Null => request,
            _ => request.json(&body),
        })
        .await
    }

    /// Starts a request that needs more headers or a raw body, for [`ApiResponse::fetch`].
    pub async fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http_client.request(method, self.build_url(path));
        match self.credentials {
            Some(_) => request.bearer_auth(self.get_access_token().await),
            None => request,
        }
    }

    /// Returns a current token, or the last one if the session is revoked or has lapsed.
    pub async fn get_access_token(&self) -> String {
        let credentials = self.credentials.as_ref().expect("not signed in");
        let mut credentials = credentials.lock().await;
        if self.clock.now() - credentials.issued_at >= TOKEN_RENEWAL_AGE {
            let request = self.http_client.post(self.build_url("/auth/refresh"));
            let body = json!({ "refreshToken": credentials.refresh_token });
            let response = ApiResponse::fetch(request.json(&body)).await;
            if response.status != 401 {
                *credentials = self.parse_credentials(&response.expect_success());
            }
        }
        credentials.access_token.clone()
    }

    fn build_url(&self, path: &str) -> Url {
        self.base_url.join(path).unwrap()
    }

    fn parse_credentials(&self, tokens: &Value) -> Credentials {
        Credentials {
            access_token: get_string(tokens, "accessToken"),
            refresh_token: get_string(tokens, "refreshToken"),
            issued_at: self.clock.now(),
        }
    }
}

/// A signed-in user, with the request methods of [`ApiClient`].
#[derive(Clone)]
pub struct Member {
    pub id: Uuid,
    pub phone: String,
    pub client: ApiClient,
}

impl std::ops::Deref for Member {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}
