mod codes;
mod tokens;

use serde_json::{Value, json};

use crate::helpers::{ApiResponse, TestApp};

const PHONE: &str = "+251911234567";

async fn request_code(app: &TestApp, phone: &str) -> ApiResponse {
    let body = json!({ "phone": phone });
    app.anonymous.post("/auth/request-code", body).await
}

/// Requests a code for [`PHONE`] and reads it from the SMS.
async fn receive_code(app: &TestApp) -> String {
    request_code(app, PHONE).await.expect_success();
    app.sms.get_last_code(PHONE).unwrap()
}

async fn verify_code(app: &TestApp, code: &str) -> ApiResponse {
    let body = json!({ "phone": PHONE, "code": code, "device": "Test phone" });
    app.anonymous.post("/auth/verify", body).await
}

async fn sign_in_with_code(app: &TestApp) -> Value {
    let code = receive_code(app).await;
    verify_code(app, &code).await.expect_success()
}
