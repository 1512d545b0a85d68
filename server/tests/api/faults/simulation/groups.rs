//! Starting groups and following their draws.

use chrono::{Days, NaiveTime};
use rand::RngExt;
use rand::seq::{IndexedRandom, SliceRandom};
use serde_json::json;

use super::community::{Community, get_local_time};
use super::model::{Group, list_due_dates};
use crate::helpers::{TestApp, get_string};

const MAX_UNFINISHED_GROUP_COUNT: usize = 8;
const DRAW_TIME: NaiveTime = NaiveTime::from_hms_opt(18, 0, 0).unwrap();

impl Community {
    pub fn can_start_group(&self) -> bool {
        self.groups.len() < MAX_UNFINISHED_GROUP_COUNT && self.list_staying_members().len() >= 2
    }

    fn list_staying_members(&self) -> Vec<usize> {
        (0..self.members.len())
            .filter(|index| !self.members[*index].is_leaving)
            .collect()
    }

    /// Creates a group, has its members join, and starts it.
    pub async fn start_group(&mut self, app: &TestApp) {
        let mut member_indexes = self.list_staying_members();
        let random = &mut self.random;
        // Long cycles get few shares, or they would soon be the only unfinished groups.
        let shapes = [
            ("daily", 6, 3, 12),
            ("weekly", 3, 2, 2),
            ("monthly", 3, 1, 1),
        ];
        let (cycle, max_member_count, max_share_count, _) =
            *shapes.choose_weighted(random, |shape| shape.3).unwrap();
        member_indexes.shuffle(random);
        member_indexes.truncate(random.random_range(2..=max_member_count));

        let mut holdings = Vec::new();
        let mut share_owners = Vec::new();
        for member_index in member_indexes {
            let share_count: u32 = random.random_range(1..=max_share_count);
            holdings.push((&self.members[member_index].client, share_count));
            share_owners.extend((0..share_count).map(|_| member_index));
        }
        let share_amount: i64 = random.random_range(100..200_000);
        let start_date = get_local_time(app).date() + Days::new(random.random_range(1..=3));
        let terms = json!({
            "cycle": cycle,
            "shareAmount": share_amount,
            "startDate": start_date,
            "drawTime": DRAW_TIME.format("%H:%M").to_string(),
        });
        let response = app.create_started_group(&holdings, terms).await;

        let share_count = share_owners.len() as u32;
        let group = Group {
            id: get_string(&response, "id"),
            pot_amount: share_amount * i64::from(share_count),
            due_dates: list_due_dates(cycle, start_date, share_count),
            unwon_share_indexes: (1..=share_count.into()).collect(),
            share_owners,
        };
        for (share_index, owner_index) in (1..).zip(&group.share_owners) {
            self.members[*owner_index]
                .account
                .add_share(&group, share_index, share_amount);
        }
        self.groups.push(group);
        self.count_event("started groups");
    }

    /// The model takes only each round's id and revealed seed from the server.
    pub async fn follow_draws(&mut self, app: &TestApp) {
        let now = get_local_time(app);
        for mut group in std::mem::take(&mut self.groups) {
            let past_round_count = group
                .due_dates
                .partition_point(|date| date.and_time(DRAW_TIME) <= now);
            let round_indexes = group.get_next_round_index()..past_round_count;
            if !round_indexes.is_empty() {
                let organizer = &self.members[group.share_owners[0]].client;
                let path = format!("/groups/{}/rounds", group.id);
                let rounds = organizer.get(&path).await.expect_items();
                for round_index in round_indexes {
                    let round = &rounds[round_index];
                    let share_index =
                        group.draw_share(&get_string(round, "seed"), &get_string(round, "id"));
                    let winner = &mut self.members[group.share_owners[share_index as usize - 1]];
                    winner
                        .account
                        .award_pot(&group, share_index, group.due_dates[round_index]);
                    self.count_event("draws");
                }
            }
            if group.unwon_share_indexes.is_empty() {
                self.count_event("completed groups");
            } else {
                self.groups.push(group);
            }
        }
    }
}
