use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{TwoShareGroup, get_round, list_rounds, replace_seeds, run_jobs_at_draw_time};
use crate::helpers::{Member, TestApp, get_string};

#[tokio::test]
async fn overdue_due_is_settled_from_the_payout() {
    let setup = create_group_where_member_wins_round_2().await;

    run_jobs_at_draw_time(&setup.app, &setup.rounds[1]).await;

    let amounts = get_payout_amounts(&setup.member, &setup.rounds[1]).await;
    assert_eq!(amounts, json!({ "net": 50_000, "deducted": 50_000 }));
    assert_eq!(sum_balances(&setup.member).await, 50_000);
    setup.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn only_the_balance_of_a_partly_paid_due_is_deducted() {
    let setup = create_group_where_member_wins_round_2().await;
    let holdings = [(&setup.organizer, 1), (&setup.member, 1)];
    let terms = json!({ "shareAmount": 10_000, "startDate": "2027-04-01" });
    setup.app.create_started_group(&holdings, terms).await;
    let payment = json!({ "amount": 20_000 });
    let app = &setup.app;
    app.create_confirmed_payment(&setup.member, payment).await;

    run_jobs_at_draw_time(app, &setup.rounds[1]).await;

    let amounts = get_payout_amounts(&setup.member, &setup.rounds[1]).await;
    assert_eq!(amounts, json!({ "net": 70_000, "deducted": 30_000 }));
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn downtime_does_not_deduct_dues_that_turned_overdue_after_the_draw_time() {
    let setup = create_group_where_member_wins_round_2().await;

    let downtime = TimeDelta::days(30);
    setup.app.advance_time_and_run_jobs(downtime).await;

    let amounts = get_payout_amounts(&setup.organizer, &setup.rounds[0]).await;
    assert_eq!(amounts, json!({ "net": 100_000, "deducted": 0 }));
    setup.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn pot_never_settles_dues_of_another_group() {
    let setup = TwoShareGroup::create().await;
    let holdings = [(&setup.organizer, 1), (&setup.member, 1)];
    let terms = json!({ "startDate": "2027-03-04" });
    let later_group = setup.app.create_started_group(&holdings, terms).await;
    let later_rounds = list_rounds(&setup.member, &later_group).await;
    replace_seeds(&setup.app, &later_rounds, &[2]).await;

    run_jobs_at_draw_time(&setup.app, &later_rounds[0]).await;

    let amounts = get_payout_amounts(&setup.member, &later_rounds[0]).await;
    assert_eq!(amounts, json!({ "net": 100_000, "deducted": 0 }));
    assert_eq!(setup.member.list_dues().await[0]["status"], "overdue");
    setup.app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn deductions_above_the_pot_give_a_zero_payout_and_leave_the_rest_owed() {
    let (app, organizer) = TestApp::spawn_with_member("Dawit Alemu").await;
    let debtor = app.create_member("Abel Kebede").await;
    let holdings = [(&organizer, 2), (&debtor, 3)];
    let group = app.create_started_group(&holdings, json!({})).await;
    let rounds = list_rounds(&debtor, &group).await;
    replace_seeds(&app, &rounds, &[1, 2, 3]).await;

    // The debtor owes 3,000 birr for rounds 1 and 2, and the pot is 2,500.
    run_jobs_at_draw_time(&app, &rounds[2]).await;

    let amounts = get_payout_amounts(&debtor, &rounds[2]).await;
    assert_eq!(amounts, json!({ "net": 0, "deducted": 250_000 }));
    assert_eq!(sum_balances(&debtor).await, 750_000 - 250_000);
    app.assert_ledger_is_clean().await;
}

#[tokio::test]
async fn payment_confirmed_after_a_deduction_of_the_same_due_loses_no_santim() {
    let setup = create_group_where_member_wins_round_2().await;
    let (app, member) = (&setup.app, &setup.member);
    app.set_time_and_run_jobs("2027-03-08T14:59:00Z").await;
    let due_ids = [member.list_dues().await[0]["id"].clone()];
    let payment = member.create_payment(json!({ "dueIds": due_ids })).await;
    run_jobs_at_draw_time(app, &setup.rounds[1]).await;

    let provider_ref = get_string(&payment, "providerRef");
    app.provider.confirm_payment(&provider_ref).await.unwrap();

    // The deduction settled round 1, so the payment moves on to round 2, which is due today.
    let amounts = get_payout_amounts(member, &setup.rounds[1]).await;
    assert_eq!(amounts, json!({ "net": 50_000, "deducted": 50_000 }));
    assert_eq!(sum_balances(member).await, 0);
    app.assert_ledger_is_clean().await;
}

async fn create_group_where_member_wins_round_2() -> TwoShareGroup {
    let setup = TwoShareGroup::create().await;
    replace_seeds(&setup.app, &setup.rounds, &[1]).await;
    setup
}

async fn get_payout_amounts(winner: &Member, round: &Value) -> Value {
    let payout = &get_round(winner, round).await["payout"];
    json!({ "net": payout["amount"], "deducted": payout["deductionAmount"] })
}

async fn sum_balances(member: &Member) -> i64 {
    let dues = member.list_dues().await;
    dues.iter()
        .map(|due| due["amount"].as_i64().unwrap() - due["paidAmount"].as_i64().unwrap())
        .sum()
}
