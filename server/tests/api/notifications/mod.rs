mod inbox;
mod push;

use zur::domain::Santim;
use zur::domain::notification::NotificationBody;
use zur::notifications::queries::insert_notifications;

use crate::helpers::{Member, TestApp};

/// Adds an overdue notice of `birr` to the member's inbox.
async fn notify_member(app: &TestApp, member: &Member, birr: i64) {
    let user_ids = [member.id];
    let body = NotificationBody::DuesOverdue {
        amount: Santim::from_birr(birr),
        group_count: 1,
    };
    let mut context = app.state.create_write_context();
    let write = app
        .state
        .database
        .run_write_transaction(async move |connection| {
            Ok(insert_notifications(connection, &mut context, &user_ids, &body).await?)
        });
    write.await.unwrap();
}
