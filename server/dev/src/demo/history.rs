//! Turns the group plans into dated steps.

use std::collections::BTreeMap;

use chrono::TimeDelta;
use zur::domain::schedule::{Schedule, ScheduledRound};
use zur::domain::{Santim, Timestamp, Timezone};

use super::accounts::{DisplayName, MEMBER, YONAS};
use super::groups::{DAILY_GROUP, GroupPlan, MONTHLY_GROUP, RECENT_GROUP, Stage, WEEKLY_GROUP};

/// From the start of a due date to its payments.
const PAYMENT_DELAY: TimeDelta = TimeDelta::minutes(8 * 60 + 12);
/// From a draw to the transfer of its payout.
const TRANSFER_DELAY: TimeDelta = TimeDelta::hours(17);
/// Younger payouts are still in the review queue.
const MAX_PENDING_PAYOUT_AGE: TimeDelta = TimeDelta::days(5);

#[derive(Default)]
pub struct PaymentPlan {
    pub amount: Santim,
    pub group_names: Vec<&'static str>,
    pub is_declined: bool,
}

pub enum Step {
    CreateGroup(GroupPlan),
    /// The payments run concurrently, so that they share commits.
    Pay(BTreeMap<DisplayName, PaymentPlan>),
    DrawRounds,
    ReadNotifications,
    ConfirmPayout {
        group_name: &'static str,
        round_number: u32,
    },
    /// Holds the winner's first payout in the group.
    HoldPayout {
        group_name: &'static str,
        winner: DisplayName,
        reason: &'static str,
    },
}

/// Returns the steps up to `now`, oldest first.
pub fn build_history(plans: &[GroupPlan], now: Timestamp) -> Vec<(Timestamp, Step)> {
    let started_plans = plans.iter().filter(|plan| plan.stage == Stage::Started);
    let mut steps = build_creation_steps(plans, now);
    steps.extend(build_payment_steps(started_plans.clone(), now));
    steps.extend(started_plans.flat_map(|plan| build_draw_steps(plan, now)));
    steps.extend(build_recent_steps(now));
    steps.sort_by_key(|(time, _)| *time);
    steps
}

fn compute_rounds(plan: &GroupPlan) -> Vec<ScheduledRound> {
    let schedule = Schedule {
        cycle: plan.cycle,
        start_date: plan.start_date,
        draw_time: plan.draw_time,
        timezone: Timezone::ADDIS_ABABA,
    };
    schedule.compute_rounds(plan.count_shares())
}

fn build_creation_steps(plans: &[GroupPlan], now: Timestamp) -> Vec<(Timestamp, Step)> {
    let steps = plans.iter().zip(1..).map(|(plan, plan_number)| {
        let time = match plan.stage {
            Stage::Started => compute_rounds(plan)[0].draw_at - TimeDelta::days(2),
            _ => now - TimeDelta::hours(3 * plan_number),
        };
        (time, Step::CreateGroup(*plan))
    });
    steps.collect()
}

/// Each member makes one payment a day, for all their groups. Next week's round is paid early.
fn build_payment_steps<'plans>(
    plans: impl Iterator<Item = &'plans GroupPlan>,
    now: Timestamp,
) -> Vec<(Timestamp, Step)> {
    let mut payments_by_time: BTreeMap<Timestamp, BTreeMap<DisplayName, PaymentPlan>> =
        BTreeMap::new();
    for plan in plans {
        for round in compute_rounds(plan) {
            let due_at = Timezone::ADDIS_ABABA.get_start_of_day(round.due_date);
            let is_paid_early = plan.name == WEEKLY_GROUP && due_at - now < TimeDelta::weeks(1);
            if due_at > now && !is_paid_early {
                break;
            }
            let time = now.min(due_at + PAYMENT_DELAY);
            for (payer, share_count) in plan.holdings {
                let has_stopped_paying = (plan.first_unpaid_rounds.iter())
                    .any(|(name, number)| name == payer && *number <= round.number);
                if !has_stopped_paying {
                    let payments = payments_by_time.entry(time).or_default();
                    let payment = payments.entry(payer).or_default();
                    payment.amount += plan.share_amount * *share_count;
                    payment.group_names.push(plan.name);
                }
            }
        }
    }
    let steps = payments_by_time.into_iter();
    steps
        .map(|(time, payments)| (time, Step::Pay(payments)))
        .collect()
}

fn build_draw_steps(plan: &GroupPlan, now: Timestamp) -> Vec<(Timestamp, Step)> {
    let mut steps = Vec::new();
    for round in compute_rounds(plan) {
        if round.draw_at <= now {
            steps.push((round.draw_at, Step::DrawRounds));
        }
        if now - round.draw_at > MAX_PENDING_PAYOUT_AGE {
            let step = Step::ConfirmPayout {
                group_name: plan.name,
                round_number: round.number,
            };
            steps.push((round.draw_at + TRANSFER_DELAY, step));
        }
    }
    steps
}

fn build_recent_steps(now: Timestamp) -> [(Timestamp, Step); 4] {
    let declined_payment = PaymentPlan {
        amount: Santim::from_birr(500),
        group_names: vec![WEEKLY_GROUP],
        is_declined: true,
    };
    // The daily group lowers the minimum amount. The monthly one is older, so it takes all of it.
    let partial_payment = PaymentPlan {
        amount: Santim::from_birr(100),
        group_names: vec![MONTHLY_GROUP, DAILY_GROUP],
        is_declined: false,
    };
    let hold = Step::HoldPayout {
        group_name: RECENT_GROUP,
        winner: YONAS,
        reason: "You still owe dues in this group. Please pay them first.",
    };
    let build_step = |payment| Step::Pay(BTreeMap::from([(MEMBER, payment)]));
    [
        (now - TimeDelta::hours(27), Step::ReadNotifications),
        (now - TimeDelta::hours(26), build_step(declined_payment)),
        (now - TimeDelta::hours(2), build_step(partial_payment)),
        (now - TimeDelta::hours(1), hold),
    ]
}
