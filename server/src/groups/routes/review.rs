use actix_web::web::{Json, Path, Query};
use actix_web::{get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::errors::Result;
use crate::groups::lookup::{GroupDetail, get_group_detail};
use crate::groups::review::{self, GroupInReview};
use crate::http::{Page, PageQuery, Reviewer, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_groups_in_review)
        .service(approve_group)
        .service(reject_group);
}

/// List the public groups that await review, the longest waiting first.
#[utoipa::path(operation_id = "listGroupsInReview", tag = "review", params(PageQuery), responses((status = OK, body = Page<GroupInReview>)))]
#[get("/review/groups")]
async fn list_groups_in_review(
    state: State,
    reviewer: Reviewer,
    page: Query<PageQuery>,
) -> Result<Json<Page<GroupInReview>>> {
    review::list_groups_in_review(&state, reviewer.id, &page)
        .await
        .map(Json)
}

/// Verify a group, which opens it and lists it in Discover.
#[utoipa::path(operation_id = "approveGroup", tag = "review", responses((status = OK, body = GroupDetail)))]
#[post("/review/groups/{id}/approve")]
async fn approve_group(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
) -> Result<Json<GroupDetail>> {
    review::approve_group(&state, reviewer.id, *id).await?;
    get_group_detail(&state, reviewer.id, *id).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
struct GroupRejection {
    /// Shown to the organizer.
    #[schema(min_length = 1, max_length = 500)]
    reason: String,
}

/// Return a group to its organizer as a draft.
#[utoipa::path(operation_id = "rejectGroup", tag = "review", responses((status = OK, body = GroupDetail)))]
#[post("/review/groups/{id}/reject")]
async fn reject_group(
    state: State,
    reviewer: Reviewer,
    id: Path<Uuid>,
    Json(rejection): Json<GroupRejection>,
) -> Result<Json<GroupDetail>> {
    review::reject_group(&state, reviewer.id, *id, &rejection.reason).await?;
    get_group_detail(&state, reviewer.id, *id).await.map(Json)
}
