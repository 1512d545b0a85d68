use chrono::TimeDelta;
use serde_json::{Value, json};
use zur::domain::Timezone;

use crate::helpers::{Member, TestApp, get_string, parse_time};

/// The clock starts on Monday 1 March. The member owes 500 birr on Wednesday in a weekly group.
async fn spawn_app_with_dues(reminder_lead: &str) -> (TestApp, Member) {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    set_reminder_lead(&member, reminder_lead).await;
    start_group(&app, &member, json!({ "startDate": "2027-03-03" })).await;
    (app, member)
}

/// Adds 300 birr on Wednesday and 200 birr on Saturday, each in a group of its own.
async fn spawn_app_with_three_groups(reminder_lead: &str) -> (TestApp, Member) {
    let (app, member) = spawn_app_with_dues(reminder_lead).await;
    for (start_date, share_amount) in [("2027-03-03", 30_000), ("2027-03-06", 20_000)] {
        let terms = json!({ "startDate": start_date, "shareAmount": share_amount });
        start_group(&app, &member, terms).await;
    }
    (app, member)
}

async fn start_group(app: &TestApp, member: &Member, terms: Value) {
    let organizer = app.create_member("Dawit").await;
    let holdings = [(&organizer, 1), (member, 1)];
    app.create_started_group(&holdings, terms).await;
}

async fn set_reminder_lead(member: &Member, reminder_lead: &str) {
    let changes = json!({ "reminderLead": reminder_lead });
    member.patch("/me", changes).await.expect_success();
}

async fn run_hourly_jobs(app: &TestApp, hour_count: u32) {
    for _ in 0..hour_count {
        app.advance_time_and_run_jobs(TimeDelta::hours(1)).await;
    }
}

/// The restart comes on Wednesday at 08:00, just after the jobs have run.
async fn run_week_with_restart(app: &mut TestApp) {
    run_hourly_jobs(app, 47).await;
    app.restart().await;
    app.run_jobs().await;
    run_hourly_jobs(app, 7 * 24 - 47).await;
}

/// Gives the time in Addis Ababa, the kind, the amount in birr and the group count.
fn summarize_reminder(item: &Value, time_key: &str) -> String {
    let time = parse_time(&get_string(item, time_key)).to_date_time();
    let local_time = time.with_timezone(&Timezone::ADDIS_ABABA.0);
    let body = &item["body"];
    format!(
        "{} {} {} in {}",
        local_time.format("%a %H:%M"),
        get_string(body, "kind"),
        body["amount"].as_i64().unwrap() / 100,
        body["groupCount"]
    )
}

async fn list_sent_reminders(member: &Member) -> Vec<String> {
    let items = member.get("/notifications").await.expect_items();
    let reminders = items.iter().rev().filter(|item| item["type"] == "reminder");
    reminders
        .map(|item| summarize_reminder(item, "createdAt"))
        .collect()
}

async fn list_scheduled_reminders(member: &Member) -> Vec<String> {
    let schedule = member.get("/me/reminders").await.expect_items();
    schedule
        .iter()
        .map(|item| summarize_reminder(item, "remindAt"))
        .collect()
}

#[tokio::test]
async fn same_day_setting_over_a_week_with_a_restart() {
    let (mut app, member) = spawn_app_with_three_groups("sameDay").await;

    run_week_with_restart(&mut app).await;

    assert_eq!(
        list_sent_reminders(&member).await,
        [
            "Wed 08:00 duesUpcoming 800 in 2",
            "Thu 00:00 duesOverdue 800 in 2",
            "Sat 08:00 duesUpcoming 200 in 1",
            "Sun 00:00 duesOverdue 1000 in 3",
        ]
    );
}

#[tokio::test]
async fn day_before_setting_over_a_week_with_a_restart() {
    let (mut app, member) = spawn_app_with_three_groups("dayBefore").await;

    run_week_with_restart(&mut app).await;

    assert_eq!(
        list_sent_reminders(&member).await,
        [
            "Tue 08:00 duesUpcoming 800 in 2",
            "Thu 00:00 duesOverdue 800 in 2",
            "Fri 08:00 duesUpcoming 200 in 1",
            "Sun 00:00 duesOverdue 1000 in 3",
        ]
    );
}

#[tokio::test]
async fn off_setting_over_a_week_with_a_restart() {
    let (mut app, member) = spawn_app_with_three_groups("off").await;

    run_week_with_restart(&mut app).await;

    assert_eq!(list_sent_reminders(&member).await, [""; 0]);
}

#[tokio::test]
async fn reminder_missed_during_downtime_is_sent_late() {
    let (mut app, member) = spawn_app_with_dues("sameDay").await;
    app.run_jobs().await;

    app.restart().await;
    app.set_time_and_run_jobs("2027-03-03T11:30:00+03:00").await;

    let expected = ["Wed 11:30 duesUpcoming 500 in 1"];
    assert_eq!(list_sent_reminders(&member).await, expected);
}

#[tokio::test]
async fn dues_that_turned_overdue_during_downtime_get_one_notice() {
    let (app, member) = spawn_app_with_three_groups("sameDay").await;

    app.set_time_and_run_jobs("2027-03-07T12:00:00+03:00").await;

    let expected = ["Sun 12:00 duesOverdue 1000 in 3"];
    assert_eq!(list_sent_reminders(&member).await, expected);
}

#[tokio::test]
async fn paid_due_gets_no_reminder() {
    let (app, member) = spawn_app_with_dues("sameDay").await;
    app.run_jobs().await;

    app.pay_first_due(&member).await;
    run_hourly_jobs(&app, 72).await;

    assert_eq!(list_sent_reminders(&member).await, [""; 0]);
}

#[tokio::test]
async fn early_draw_moves_the_reminder_two_hours_before_it() {
    let (app, member) = spawn_app_with_dues("sameDay").await;
    let terms = json!({ "startDate": "2027-03-03", "drawTime": "07:00" });
    start_group(&app, &member, terms).await;

    run_hourly_jobs(&app, 48).await;

    let expected = ["Wed 05:00 duesUpcoming 1000 in 2"];
    assert_eq!(list_sent_reminders(&member).await, expected);
}

#[tokio::test]
async fn reminder_time_follows_the_groups_timezone() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let terms = json!({ "startDate": "2027-03-03", "timezone": "America/New_York" });
    start_group(&app, &member, terms).await;

    run_hourly_jobs(&app, 60).await;

    let expected = ["Wed 16:00 duesUpcoming 500 in 1"];
    assert_eq!(list_sent_reminders(&member).await, expected);
}

#[tokio::test]
async fn earlier_setting_takes_effect_for_the_next_due() {
    let (app, member) = spawn_app_with_dues("off").await;
    run_hourly_jobs(&app, 12).await;

    set_reminder_lead(&member, "dayBefore").await;
    run_hourly_jobs(&app, 24).await;

    let expected = ["Tue 08:00 duesUpcoming 500 in 1"];
    assert_eq!(list_sent_reminders(&member).await, expected);
}

#[tokio::test]
async fn later_setting_does_not_repeat_a_reminder() {
    let (app, member) = spawn_app_with_dues("dayBefore").await;
    run_hourly_jobs(&app, 24).await;

    set_reminder_lead(&member, "sameDay").await;
    run_hourly_jobs(&app, 30).await;

    let expected = ["Tue 08:00 duesUpcoming 500 in 1"];
    assert_eq!(list_sent_reminders(&member).await, expected);
}

#[tokio::test]
async fn local_schedule_equals_what_the_job_sends() {
    let (app, member) = spawn_app_with_three_groups("dayBefore").await;
    let schedule = list_scheduled_reminders(&member).await;

    run_hourly_jobs(&app, 7 * 24).await;

    assert_eq!(list_sent_reminders(&member).await, schedule[..4]);
}

#[tokio::test]
async fn local_schedule_has_at_most_60_reminders() {
    let (app, member) = TestApp::spawn_with_member("Selam").await;
    let terms = json!({ "cycle": "daily" });
    app.create_started_group(&[(&member, 40)], terms).await;

    assert_eq!(list_scheduled_reminders(&member).await.len(), 60);
}

#[tokio::test]
async fn one_run_reminds_more_members_than_fit_in_a_batch() {
    let app = TestApp::spawn().await;
    let mut members = Vec::new();
    for _ in 0..101 {
        let member = app.create_member("Selam").await;
        app.create_started_group(&[(&member, 2)], json!({})).await;
        members.push(member);
    }

    app.run_jobs().await;

    for member in &members {
        let expected = ["Mon 09:00 duesUpcoming 1000 in 1"];
        assert_eq!(list_sent_reminders(member).await, expected);
    }
}
