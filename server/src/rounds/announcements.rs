//! The job that tells a group's other members about each draw. It is separate from the draw, whose
//! transaction would otherwise write one inbox row per member.

use super::draw_queries::{self, RoundKey};
use crate::domain::notification::{GroupEvent, NotificationBody};
use crate::errors::Result;
use crate::notifications::queries::insert_notifications;
use crate::state::AppState;

const BATCH_SIZE: u32 = 1000;

/// Queues one round at a time, so that draws and payments keep most of the writer.
pub async fn announce_drawn_rounds(state: &AppState) -> Result<()> {
    let mut cursor = RoundKey::MIN;
    loop {
        let readers = &state.database.readers;
        let keys =
            draw_queries::list_rounds_awaiting_announcement(readers, cursor, BATCH_SIZE).await?;
        if keys.is_empty() {
            return Ok(());
        }
        for key in keys {
            cursor = key;
            if let Err(error) = announce_round(state, key).await {
                tracing::error!(%error, group_id = %key.group_id, key.number, "announcement failed");
            }
        }
    }
}

async fn announce_round(state: &AppState, key: RoundKey) -> Result<()> {
    let mut context = state.create_write_context();
    state
        .database
        .run_write_transaction(async move |connection| {
            let Some(announcement) = draw_queries::take_announcement(connection, key).await? else {
                return Ok(());
            };
            let mut other_member_ids = announcement.member_ids.to_vec();
            other_member_ids.retain(|user_id| *user_id != announcement.winner_user_id);
            let body = NotificationBody::RoundDrawn {
                group_id: key.group_id,
                group_name: announcement.group_name.clone(),
                round_id: announcement.round_id,
                round_number: key.number,
                winner_share_index: announcement.winner_share_index,
            };
            insert_notifications(connection, &mut context, &other_member_ids, &body).await?;

            if key.number == announcement.round_count {
                let body = NotificationBody::GroupUpdated {
                    event: GroupEvent::Completed,
                    group_id: key.group_id,
                    group_name: announcement.group_name,
                };
                insert_notifications(connection, &mut context, &announcement.member_ids, &body)
                    .await?;
            }
            Ok(())
        })
        .await
}
