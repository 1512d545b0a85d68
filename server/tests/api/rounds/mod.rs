mod deductions;
mod draws;
mod reading;
mod seed_secrecy;

use serde_json::{Value, json};
use uuid::Uuid;
use zur::domain::draw::{hash_seed, select_winner};

use crate::helpers::{Member, TestApp, get_string};

/// A started weekly group in which the organizer holds share 1 and the member share 2.
pub struct TwoShareGroup {
    pub app: TestApp,
    pub organizer: Member,
    pub member: Member,
    pub group: Value,
    /// As they were before any draw.
    pub rounds: Vec<Value>,
}

impl TwoShareGroup {
    pub async fn create() -> Self {
        let app = TestApp::spawn().await;
        let organizer = app.create_member("Dawit Alemu").await;
        let member = app.create_member("Selam Tesfaye").await;
        let group = app
            .create_started_group(&[(&organizer, 1), (&member, 1)], json!({}))
            .await;
        let rounds = list_rounds(&member, &group).await;
        Self {
            app,
            organizer,
            member,
            group,
            rounds,
        }
    }
}

pub async fn list_rounds(member: &Member, group: &Value) -> Vec<Value> {
    let path = format!("/groups/{}/rounds?limit=100", get_string(group, "id"));
    member.get(&path).await.expect_items()
}

pub async fn get_round(member: &Member, round: &Value) -> Value {
    let path = format!("/rounds/{}", get_string(round, "id"));
    member.get(&path).await.expect_success()
}

pub async fn run_jobs_at_draw_time(app: &TestApp, round: &Value) {
    app.set_time_and_run_jobs(&get_string(round, "drawAt"))
        .await;
}

/// Replaces the seeds of the first rounds with ones that select `winner_share_indexes`, in order.
async fn replace_seeds(app: &TestApp, rounds: &[Value], winner_share_indexes: &[usize]) {
    let mut eligible_indexes: Vec<usize> = (1..=rounds.len()).collect();
    for (round, winner_index) in rounds.iter().zip(winner_share_indexes) {
        let round_id: Uuid = get_string(round, "id").parse().unwrap();
        let seed = (0..u32::MAX)
            .map(|number| format!("{number:032}"))
            .find(|seed| select_winner(seed, round_id, &eligible_indexes) == Some(winner_index))
            .unwrap();
        eligible_indexes.retain(|index| index != winner_index);
        let database = &app.state.database;
        let update = database.run_write_transaction(async move |connection| {
            let query = sqlx::query("UPDATE rounds SET seed = ?, seed_hash = ? WHERE id = ?");
            let query = query.bind(&seed).bind(hash_seed(&seed)).bind(round_id);
            Ok(query.execute(connection).await?)
        });
        update.await.unwrap();
    }
}
