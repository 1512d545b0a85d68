CREATE TABLE notifications (
    sequence_number INTEGER NOT NULL PRIMARY KEY,
    id BLOB NOT NULL UNIQUE,
    user_id BLOB NOT NULL REFERENCES users (id),
    -- A NotificationBody as JSON.
    body TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    read_at INTEGER
) STRICT;

CREATE INDEX notifications_by_user ON notifications (user_id);
CREATE INDEX unread_notifications ON notifications (user_id) WHERE read_at IS NULL;
