use serde_json::json;
use uuid::Uuid;
use zur::http::openapi::build_document;

use super::{TwoShareGroup, run_jobs_at_draw_time};
use crate::helpers::{Member, TestApp};
use crate::realtime::TestSocket;

#[tokio::test]
async fn no_response_or_event_contains_an_unrevealed_seed() {
    let setup = TwoShareGroup::create().await;
    let app = &setup.app;
    let reviewer = app.create_reviewer("Hana Girma").await;
    app.set_time_and_run_jobs("2027-03-01T14:59:00Z").await;
    let mut socket = TestSocket::connect(app, &setup.member).await;
    let mut events = vec![socket.request_join(&setup.group).await];
    app.pay_first_due(&setup.member).await;
    run_jobs_at_draw_time(app, &setup.rounds[0]).await;
    events.extend(socket.drain_events(app, &setup.member).await);

    let mut transcript = format!(
        "{} {} {:?}",
        setup.group,
        json!(events),
        app.pushes.get_pushes()
    );
    for user in [&setup.organizer, &setup.member, &reviewer] {
        transcript += &fetch_every_get_route(app, user).await;
    }

    let seeds: Vec<String> = sqlx::query_scalar("SELECT seed FROM rounds ORDER BY number")
        .fetch_all(&app.state.database.readers)
        .await
        .unwrap();
    assert!(transcript.contains(&seeds[0]), "round 1 is drawn");
    assert!(!transcript.contains(&seeds[1]));
}

/// Calls each GET route of the OpenAPI document with the id of every record, and joins the bodies.
async fn fetch_every_get_route(app: &TestApp, user: &Member) -> String {
    let record_ids: Vec<Uuid> = sqlx::query_scalar(
        "SELECT id FROM groups UNION SELECT id FROM rounds UNION SELECT id FROM memberships
         UNION SELECT id FROM payments UNION SELECT id FROM payouts UNION SELECT id FROM receipts",
    )
    .fetch_all(&app.state.database.readers)
    .await
    .unwrap();

    let mut bodies = String::new();
    for (template, path_item) in build_document().paths.paths {
        if path_item.get.is_none() {
            continue;
        }
        let mut paths: Vec<String> = record_ids
            .iter()
            .map(|id| template.replace("{id}", &id.to_string()))
            .collect();
        paths.dedup();
        for path in paths {
            bodies += &String::from_utf8_lossy(&user.get(&path).await.bytes);
        }
    }
    bodies
}
