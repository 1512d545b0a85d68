use actix_web::web::{Json, Path, Query};
use actix_web::{HttpResponse, get, post, put};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::inbox::{self, Notification};
use super::{push, queries, reminders};
use crate::domain::PushPlatform;
use crate::domain::reminder::Reminder;
use crate::domain::text::parse_line;
use crate::errors::Result;
use crate::gateways::push::PushToken;
use crate::http::{CurrentUser, Page, PageQuery, State};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_notifications)
        .service(count_unread_notifications)
        .service(mark_all_notifications_read)
        .service(mark_notification_read)
        .service(register_push_token)
        .service(list_reminders);
}

/// List the inbox, newest first.
#[utoipa::path(operation_id = "listNotifications", tag = "notifications", params(PageQuery), responses((status = OK, body = Page<Notification>)))]
#[get("/notifications")]
async fn list_notifications(
    state: State,
    user: CurrentUser,
    page_query: Query<PageQuery>,
) -> Result<Json<Page<Notification>>> {
    let page = inbox::list_notifications(&state, user.id, &page_query).await?;
    Ok(Json(page))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnreadCount {
    unread_count: u32,
}

/// Count the unread notifications.
#[utoipa::path(operation_id = "countUnreadNotifications", tag = "notifications", responses((status = OK, body = UnreadCount)))]
#[get("/notifications/unread-count")]
async fn count_unread_notifications(state: State, user: CurrentUser) -> Result<Json<UnreadCount>> {
    let unread_count =
        queries::count_unread_notifications(&state.database.readers, user.id).await?;
    Ok(Json(UnreadCount { unread_count }))
}

/// Mark every notification as read.
#[utoipa::path(operation_id = "markAllNotificationsRead", tag = "notifications", responses((status = NO_CONTENT)))]
#[post("/notifications/read-all")]
async fn mark_all_notifications_read(state: State, user: CurrentUser) -> Result<HttpResponse> {
    inbox::mark_all_read(&state, user.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Mark one notification as read.
#[utoipa::path(operation_id = "markNotificationRead", tag = "notifications", responses((status = NO_CONTENT)))]
#[post("/notifications/{id}/read")]
async fn mark_notification_read(
    state: State,
    user: CurrentUser,
    id: Path<Uuid>,
) -> Result<HttpResponse> {
    inbox::mark_read(&state, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
struct PushTokenRequest {
    /// The token from the phone's operating system, not an Expo token.
    #[schema(min_length = 1, max_length = 4096)]
    token: String,
    platform: PushPlatform,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PushRegistration {
    /// False if the server has no push relay. The app then schedules reminders locally.
    is_push_enabled: bool,
}

/// Register this session's push token.
#[utoipa::path(operation_id = "registerPushToken", tag = "notifications", responses((status = OK, body = PushRegistration)))]
#[put("/me/push-token")]
async fn register_push_token(
    state: State,
    user: CurrentUser,
    Json(request): Json<PushTokenRequest>,
) -> Result<Json<PushRegistration>> {
    let token = PushToken {
        value: parse_line("token", &request.token, 1..=4096)?,
        platform: request.platform,
    };
    let is_push_enabled = push::set_push_token(&state, user.session_id, token).await?;
    Ok(Json(PushRegistration { is_push_enabled }))
}

/// List the next reminders, at most 60, for a phone that schedules them itself.
#[utoipa::path(operation_id = "listReminders", tag = "notifications", responses((status = OK, body = Page<Reminder>)))]
#[get("/me/reminders")]
async fn list_reminders(state: State, user: CurrentUser) -> Result<Json<Page<Reminder>>> {
    let reminders = reminders::list_scheduled_reminders(&state, user.id).await?;
    Ok(Json(Page::from_all_items(reminders)))
}
