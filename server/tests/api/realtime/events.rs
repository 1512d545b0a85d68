use serde_json::json;

use super::socket::{TestSocket, build_handshake};
use crate::rounds::{TwoShareGroup, get_round, run_jobs_at_draw_time};

/// A minute before the first draw, so that a token issued now is still valid at the draw.
async fn create_group_before_its_draw() -> TwoShareGroup {
    let setup = TwoShareGroup::create().await;
    let app = &setup.app;
    app.set_time_and_run_jobs("2027-03-01T14:59:00Z").await;
    setup
}

#[tokio::test]
async fn connected_event_lists_the_active_groups() {
    let setup = TwoShareGroup::create().await;
    setup.member.create_group(json!({})).await;
    let authorization = format!("Bearer {}", setup.member.get_access_token().await);
    let handshake = build_handshake(&setup.app, "/ws").with_header("Authorization", authorization);

    let mut socket = TestSocket::open(handshake).await.unwrap();

    let event = socket.receive_event().await;
    assert_eq!(event["groupIds"], json!([setup.group["id"]]));
}

#[tokio::test]
async fn start_of_a_group_reaches_its_members_without_a_channel() {
    let setup = TwoShareGroup::create().await;
    let mut socket = TestSocket::connect(&setup.app, &setup.member).await;

    let holdings = [(&setup.organizer, 1), (&setup.member, 1)];
    let group = setup.app.create_started_group(&holdings, json!({})).await;

    let expected_event = json!({ "type": "group:started", "groupId": group["id"] });
    assert_eq!(socket.receive_event().await, expected_event);
}

#[tokio::test]
async fn join_is_followed_by_the_countdown_of_the_next_draw() {
    let setup = create_group_before_its_draw().await;
    let mut socket = TestSocket::connect(&setup.app, &setup.member).await;

    socket.request_join(&setup.group).await;

    let expected_event = json!({
        "type": "draw:countdown",
        "groupId": setup.group["id"],
        "roundId": setup.rounds[0]["id"],
        "drawAt": "2027-03-01T15:00:00Z",
        "serverTime": "2027-03-01T14:59:00Z",
    });
    assert_eq!(socket.receive_event().await, expected_event);
}

#[tokio::test]
async fn every_member_receives_the_stored_result() {
    let setup = create_group_before_its_draw().await;
    let mut sockets = Vec::new();
    for member in [&setup.organizer, &setup.member] {
        sockets.push(TestSocket::connect_to_group(&setup.app, member, &setup.group).await);
    }

    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;

    let round = get_round(&setup.member, &setup.rounds[0]).await;
    let expected_event = json!({
        "type": "draw:result",
        "groupId": setup.group["id"],
        "roundId": round["id"],
        "winnerShareId": round["winnerShareId"],
        "seed": round["seed"],
    });
    for socket in &mut sockets {
        assert_eq!(socket.receive_event().await, expected_event);
    }
}

#[tokio::test]
async fn result_is_followed_by_the_countdown_of_the_next_round() {
    let setup = create_group_before_its_draw().await;
    let mut socket = TestSocket::connect_to_group(&setup.app, &setup.member, &setup.group).await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;

    let events = socket.drain_events(&setup.app, &setup.member).await;
    assert_eq!(events[1]["type"], "draw:countdown");
    assert_eq!(events[1]["roundId"], setup.rounds[1]["id"]);
}

#[tokio::test]
async fn outsider_is_refused_and_receives_no_event() {
    let setup = create_group_before_its_draw().await;
    let outsider = setup.app.create_reviewer("Hana Girma").await;
    let mut socket = TestSocket::connect(&setup.app, &outsider).await;

    let answer = socket.request_join(&setup.group).await;
    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;

    assert_eq!(answer["type"], "join:refused");
    assert!(socket.drain_events(&setup.app, &outsider).await.is_empty());
}

#[tokio::test]
async fn leaving_a_channel_stops_its_events() {
    let setup = create_group_before_its_draw().await;
    let mut socket = TestSocket::connect_to_group(&setup.app, &setup.member, &setup.group).await;

    socket.send_command("leave", &setup.group).await;
    // Commands run in order, so this answer shows that the leave is done.
    socket.request_join(&json!({ "id": setup.member.id })).await;
    run_jobs_at_draw_time(&setup.app, &setup.rounds[0]).await;

    let events = socket.drain_events(&setup.app, &setup.member).await;
    assert!(events.is_empty());
}

#[tokio::test]
async fn payer_receives_the_status_of_the_payment_once() {
    let setup = TwoShareGroup::create().await;
    let mut socket = TestSocket::connect_to_group(&setup.app, &setup.member, &setup.group).await;

    let payment = setup.app.pay_first_due(&setup.member).await;

    let expected_event = json!({
        "type": "payment:update",
        "groupIds": [setup.group["id"]],
        "payment": { "id": payment["id"], "status": "confirmed" },
    });
    let events = socket.drain_events(&setup.app, &setup.member).await;
    assert_eq!(events, [expected_event]);
}

#[tokio::test]
async fn other_members_learn_only_that_the_collection_changed() {
    let setup = TwoShareGroup::create().await;
    let mut socket = TestSocket::connect_to_group(&setup.app, &setup.organizer, &setup.group).await;

    setup.app.pay_first_due(&setup.member).await;

    let expected_event =
        json!({ "type": "payment:update", "groupIds": [setup.group["id"]], "payment": null });
    let events = socket.drain_events(&setup.app, &setup.organizer).await;
    assert_eq!(events, [expected_event]);
}
