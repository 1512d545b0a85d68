CREATE TABLE notifications (
    sequence_number INTEGER NOT NULL PRIMARY KEY,
    id BLOB NOT NULL UNIQUE,
    user_id BLOB NOT NULL REFERENCES users (id),
    -- A NotificationBody as JSON.
    body TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    read_at INTEGER
) STRICT;

-- Also covers the unread count. A second index by user would write a second page for each row.
CREATE INDEX notifications_by_user ON notifications (user_id, sequence_number, read_at);

-- The pushes still to deliver: one for each notification and phone.
CREATE TABLE push_outbox (
    notification_sequence_number INTEGER NOT NULL
        REFERENCES notifications (sequence_number) ON DELETE CASCADE,
    session_id BLOB NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL,
    PRIMARY KEY (notification_sequence_number, session_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX push_outbox_by_next_attempt ON push_outbox (next_attempt_at);
CREATE INDEX push_outbox_by_session ON push_outbox (session_id);

CREATE TRIGGER enqueue_pushes AFTER INSERT ON notifications
BEGIN
    INSERT INTO push_outbox (notification_sequence_number, session_id, next_attempt_at)
    SELECT new.sequence_number, id, new.created_at
    FROM sessions WHERE user_id = new.user_id AND push_token IS NOT NULL;
END;

-- What each member was last reminded of, and when the reminder job next looks at their dues.
CREATE TABLE reminder_states (
    user_id BLOB NOT NULL PRIMARY KEY REFERENCES users (id),
    -- No reminder is due earlier. NULL when none is left to send.
    check_at INTEGER,
    last_due_date TEXT,
    last_overdue_at INTEGER
) STRICT, WITHOUT ROWID;

CREATE INDEX reminder_states_by_check ON reminder_states (check_at) WHERE check_at IS NOT NULL;

-- Only a group's start and a change of setting can bring a member's next reminder forward.
CREATE TRIGGER check_reminders_after_group_start AFTER INSERT ON shares
BEGIN
    INSERT INTO reminder_states (user_id, check_at) VALUES (new.user_id, 0)
    ON CONFLICT (user_id) DO UPDATE SET check_at = 0;
END;

CREATE TRIGGER check_reminders_after_setting_change AFTER UPDATE OF reminder_lead ON users
WHEN new.reminder_lead <> old.reminder_lead
BEGIN
    UPDATE reminder_states SET check_at = 0 WHERE user_id = new.id;
END;
