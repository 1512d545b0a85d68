//! Runs the steps of the demo's history through the services.

use std::collections::HashMap;

use anyhow::{Context, ensure};
use futures_util::future::try_join_all;
use uuid::Uuid;
use zur::domain::{Timezone, Visibility};
use zur::groups::access::get_group;
use zur::groups::review::{approve_group, reject_group};
use zur::groups::service::{NewGroup, create_group};
use zur::groups::start::start_group;
use zur::http::PageQuery;
use zur::memberships::management::approve_request;
use zur::memberships::service::{JoinRequest, join_group};
use zur::notifications::inbox::mark_all_read;
use zur::payments::creation::{PaymentRequest, create_payment};
use zur::payments::preview::PaymentScope;
use zur::payouts::review::{claim_payout, confirm_payout, hold_payout};
use zur::rounds::announcements::announce_drawn_rounds;
use zur::rounds::draws::draw_scheduled_rounds;
use zur::rounds::queries::Share;
use zur::rounds::service::{get_round, list_rounds};
use zur::state::AppState;
use zur_test_support::FakeProvider;

use super::accounts::{DisplayName, REVIEWERS};
use super::groups::{GroupPlan, Stage};
use super::history::{PaymentPlan, Step};

const MIN_SHARE_LIMIT: u32 = 3;

struct CreatedGroup {
    id: Uuid,
    organizer_id: Uuid,
}

pub struct Replay<'server> {
    state: &'server AppState,
    provider: &'server FakeProvider,
    user_ids: HashMap<DisplayName, Uuid>,
    groups_by_name: HashMap<&'static str, CreatedGroup>,
}

impl<'server> Replay<'server> {
    pub fn new(
        state: &'server AppState,
        provider: &'server FakeProvider,
        user_ids: HashMap<DisplayName, Uuid>,
    ) -> Self {
        Self {
            state,
            provider,
            user_ids,
            groups_by_name: HashMap::new(),
        }
    }

    pub async fn run_step(&mut self, step: Step) -> anyhow::Result<()> {
        match step {
            Step::CreateGroup(plan) => {
                let group = self.create_group(&plan).await?;
                self.advance_group(&plan, &group).await?;
                self.groups_by_name.insert(plan.name, group);
            }
            Step::Pay(payments) => {
                let payments = payments.iter();
                try_join_all(payments.map(|(payer, plan)| self.pay_dues(payer, plan))).await?;
            }
            Step::DrawRounds => {
                draw_scheduled_rounds(self.state).await?;
                announce_drawn_rounds(self.state).await?;
            }
            Step::ReadNotifications => {
                let user_ids = self.user_ids.values();
                try_join_all(user_ids.map(|user_id| mark_all_read(self.state, *user_id))).await?;
            }
            Step::ConfirmPayout {
                group_name,
                round_number,
            } => {
                let is_winner = |share: &Share| share.won_round_number == Some(round_number);
                let payout_id = self.find_payout_id(group_name, is_winner).await?;
                let reviewer_id = self.user_ids[REVIEWERS[round_number as usize % REVIEWERS.len()]];
                let reference = format!("FT{:08X}", payout_id.as_u128() as u32);
                claim_payout(self.state, reviewer_id, payout_id, true).await?;
                confirm_payout(self.state, reviewer_id, payout_id, Some(&reference)).await?;
            }
            Step::HoldPayout {
                group_name,
                winner,
                reason,
            } => {
                let is_winner = |share: &Share| share.user_id == self.user_ids[winner];
                let payout_id = self.find_payout_id(group_name, is_winner).await?;
                hold_payout(self.state, self.user_ids[REVIEWERS[0]], payout_id, reason).await?;
            }
        }
        Ok(())
    }

    async fn create_group(&self, plan: &GroupPlan) -> anyhow::Result<CreatedGroup> {
        let (organizer, organizer_share_count) = plan.holdings[0];
        let share_counts = plan.holdings.iter().map(|(_, share_count)| *share_count);
        let group = NewGroup {
            name: plan.name.to_owned(),
            description: plan.description.to_owned(),
            cycle: plan.cycle,
            share_amount: plan.share_amount,
            total_shares: plan.count_shares(),
            max_shares_per_member: share_counts.fold(MIN_SHARE_LIMIT, u32::max),
            visibility: plan.visibility,
            start_date: plan.start_date,
            draw_time: plan.draw_time,
            timezone: Timezone::ADDIS_ABABA,
            organizer_share_count,
            is_draft: false,
        };
        let organizer_id = self.user_ids[organizer];
        let id = create_group(self.state, organizer_id, None, group).await?;
        Ok(CreatedGroup { id, organizer_id })
    }

    /// Takes a new group to the plan's stage.
    async fn advance_group(&self, plan: &GroupPlan, group: &CreatedGroup) -> anyhow::Result<()> {
        let (state, reviewer_id) = (self.state, self.user_ids[REVIEWERS[0]]);
        match (plan.stage, plan.visibility) {
            (Stage::Rejected { reason }, _) => {
                reject_group(state, reviewer_id, group.id, reason).await?;
            }
            (Stage::Open | Stage::Started, Visibility::Public) => {
                approve_group(state, reviewer_id, group.id).await?;
            }
            _ => {}
        }
        for holding in &plan.holdings[1..] {
            let membership_id = self.join_group(group.id, *holding).await?;
            if plan.visibility == Visibility::Private {
                approve_request(state, group.organizer_id, membership_id, None).await?;
            }
        }
        for request in plan.pending_requests {
            self.join_group(group.id, *request).await?;
        }
        if plan.stage == Stage::Started {
            start_group(state, group.organizer_id, group.id).await?;
        }
        Ok(())
    }

    /// Returns the id of the membership.
    async fn join_group(
        &self,
        group_id: Uuid,
        (member, shares): (DisplayName, u32),
    ) -> anyhow::Result<Uuid> {
        let group = get_group(&mut *self.state.database.readers.acquire().await?, group_id).await?;
        let request = JoinRequest {
            shares,
            terms_version: group.state.terms_version,
            join_code: group.state.join_code.map(|code| code.to_string()),
        };
        let membership = join_group(self.state, self.user_ids[member], group_id, request).await?;
        Ok(membership.id)
    }

    async fn pay_dues(&self, payer: DisplayName, plan: &PaymentPlan) -> anyhow::Result<()> {
        let group_names = plan.group_names.iter();
        let request = PaymentRequest {
            scope: PaymentScope {
                amount: Some(plan.amount),
                group_ids: Some(
                    group_names
                        .map(|name| self.groups_by_name[name].id)
                        .collect(),
                ),
                ..PaymentScope::default()
            },
            preview_hash: None,
        };
        let idempotency_key = self.state.create_write_context().generate_id().to_string();
        let payment =
            create_payment(self.state, self.user_ids[payer], &idempotency_key, request).await?;
        let provider_ref = payment.record.provider_ref.context("no providerRef")?;
        let status = if plan.is_declined {
            self.provider.fail_payment(&provider_ref).await?
        } else {
            self.provider.confirm_payment(&provider_ref).await?
        };
        ensure!(status.is_success(), "the webhook was answered {status}");
        Ok(())
    }

    /// The payout of the group's first share that has won and satisfies `is_winner`.
    async fn find_payout_id(
        &self,
        group_name: &str,
        is_winner: impl Fn(&Share) -> bool,
    ) -> anyhow::Result<Uuid> {
        let group = &self.groups_by_name[group_name];
        let page_query = PageQuery::default();
        let rounds = list_rounds(self.state, group.organizer_id, group.id, &page_query).await?;
        let (winner_id, round_number) = (rounds.shares.iter())
            .filter(|share| is_winner(share))
            .find_map(|share| Some((share.user_id, share.won_round_number?)))
            .context("no matching share has won")?;
        let round_id = rounds.items[round_number as usize - 1].id;
        let round = get_round(self.state, winner_id, round_id).await?;
        Ok(round.payout.context("the winner has no payout")?.id)
    }
}
