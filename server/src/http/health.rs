use actix_web::get;
use actix_web::web::Json;
use serde::Serialize;
use utoipa::ToSchema;

use super::State;
use crate::errors::Result;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Health {
    /// How long the oldest undrawn round is past its `drawAt`.
    draw_delay_seconds: i64,
    /// The number of pushes that await delivery, counted up to 10,000.
    outbox_depth: i64,
}

/// Check that the database answers, and how far the jobs are behind.
#[utoipa::path(operation_id = "getHealth", tag = "operations", security(()), responses((status = OK, body = Health)))]
#[get("/health")]
pub(super) async fn get_health(state: State) -> Result<Json<Health>> {
    let now = state.now();
    let health = sqlx::query_as!(
        Health,
        r#"SELECT coalesce((SELECT (?1 - min(draw_at)) / 1000 FROM rounds
                            WHERE winner_share_id IS NULL AND draw_at <= ?1), 0)
                      AS "draw_delay_seconds!: i64",
                  (SELECT count(*) FROM (SELECT 1 FROM push_outbox LIMIT 10000))
                      AS "outbox_depth!: i64""#,
        now
    );
    Ok(Json(health.fetch_one(&state.database.readers).await?))
}
