use super::Config;

const TOKEN_SECRET: &str = "8f14e45fceea167a5a36dedd4bea2543";
const REQUIRED_VARIABLES: [(&str, &str); 11] = [
    ("ZUR_DATA_DIRECTORY", "/var/lib/zur"),
    ("ZUR_LISTEN_ADDRESS", "127.0.0.1:8080"),
    ("ZUR_PUBLIC_URL", "http://localhost:8080"),
    ("ZUR_TOKEN_SECRET", TOKEN_SECRET),
    ("ZUR_CODE_SECRET", "c9f0f895fb98ab9159f51fd0297e236d"),
    ("ZUR_SMTP_URL", "smtps://zur:password@mail.example"),
    ("ZUR_SMS_SENDER", "codes@zur.example"),
    ("ZUR_SMS_RECIPIENT", "{number}@sms.example"),
    ("ZUR_PAYMENT_URL", "https://pay.example/v1"),
    ("ZUR_PAYMENT_API_KEY", "key"),
    (
        "ZUR_PAYMENT_WEBHOOK_SECRET",
        "45c48cce2e2d7fbdea1afc51c7c6ad26",
    ),
];

fn list_problems(overrides: &[(&str, &str)]) -> Vec<String> {
    let variables = REQUIRED_VARIABLES.iter().chain(overrides);
    let variables = variables.map(|(name, value)| (name.to_string(), value.to_string()));
    Config::parse(variables.collect()).map_or_else(|error| error.problems, |_| Vec::new())
}

#[track_caller]
fn assert_invalid_variables(overrides: &[(&str, &str)], expected_names: &[&str]) {
    let problems = list_problems(overrides);
    let names: Vec<_> = problems
        .iter()
        .filter_map(|problem| problem.split(' ').next())
        .collect();
    assert_eq!(names, expected_names, "{problems:?}");
}

#[test]
fn required_variables_suffice() {
    assert_invalid_variables(&[], &[]);
}

#[test]
fn every_missing_variable_is_named() {
    let problems = list_problems(&REQUIRED_VARIABLES.map(|(name, _)| (name, " ")));

    assert_eq!(problems.len(), REQUIRED_VARIABLES.len());
    for (name, _) in REQUIRED_VARIABLES {
        assert!(problems.contains(&format!("{name} is not set")));
    }
}

#[test]
fn short_and_repetitive_secrets_are_refused() {
    assert_invalid_variables(
        &[
            ("ZUR_TOKEN_SECRET", "0123456789abcdef"),
            ("ZUR_CODE_SECRET", &"changeme".repeat(8)),
        ],
        &["ZUR_TOKEN_SECRET", "ZUR_CODE_SECRET"],
    );
}

#[test]
fn shared_secret_is_refused() {
    assert_invalid_variables(&[("ZUR_CODE_SECRET", TOKEN_SECRET)], &["ZUR_CODE_SECRET"]);
}

#[test]
fn problem_does_not_quote_the_value() {
    let problems = list_problems(&[("ZUR_SMTP_URL", "smtp://zur:hunter2@mail.example")]);

    assert!(!problems[0].contains("hunter2"));
}

#[test]
fn plain_http_on_a_public_address_is_refused_even_with_a_proxy() {
    for address in ["0.0.0.0:80", "203.0.113.7:80", "[::]:80"] {
        let overrides = [
            ("ZUR_LISTEN_ADDRESS", address),
            ("ZUR_TRUSTED_PROXIES", "10.0.0.2"),
        ];
        assert_invalid_variables(&overrides, &["ZUR_LISTEN_ADDRESS"]);
    }
}

#[test]
fn plain_http_behind_a_public_url_needs_a_declared_proxy() {
    let public_url = ("ZUR_PUBLIC_URL", "https://zur.example");

    assert_invalid_variables(&[public_url], &["ZUR_TRUSTED_PROXIES"]);
    assert_invalid_variables(
        &[public_url, ("ZUR_TRUSTED_PROXIES", "127.0.0.1, ::1")],
        &[],
    );
}

#[test]
fn tls_allows_a_public_address() {
    let overrides = [
        ("ZUR_LISTEN_ADDRESS", "0.0.0.0:443"),
        ("ZUR_TLS_CERTIFICATE_PATH", "certificate.pem"),
        ("ZUR_TLS_KEY_PATH", "key.pem"),
    ];
    assert_invalid_variables(&overrides, &[]);
}

#[test]
fn certificate_needs_its_key() {
    let overrides = [("ZUR_TLS_CERTIFICATE_PATH", "certificate.pem")];
    assert_invalid_variables(&overrides, &["ZUR_TLS_KEY_PATH"]);
}

#[test]
fn unencrypted_remote_gateways_are_refused() {
    let overrides = [
        ("ZUR_SMTP_URL", "smtp://mail.example?tls=opportunistic"),
        ("ZUR_PAYMENT_URL", "http://127.0.0.1.pay.example"),
        ("ZUR_PUSH_URL", "http://push.example"),
        ("ZUR_PUSH_IOS_BUNDLE_ID", "example.zur"),
    ];
    assert_invalid_variables(
        &overrides,
        &["ZUR_SMTP_URL", "ZUR_PAYMENT_URL", "ZUR_PUSH_URL"],
    );
}

#[test]
fn unencrypted_loopback_gateways_are_accepted() {
    let overrides = [
        ("ZUR_SMTP_URL", "smtp://127.0.0.1:25"),
        ("ZUR_PAYMENT_URL", "http://[::1]:9000"),
    ];
    assert_invalid_variables(&overrides, &[]);
}

#[test]
fn recipient_needs_the_number_placeholder() {
    assert_invalid_variables(
        &[("ZUR_SMS_RECIPIENT", "all@sms.example")],
        &["ZUR_SMS_RECIPIENT"],
    );
}
