CREATE TABLE groups (
    id BLOB NOT NULL PRIMARY KEY,
    organizer_id BLOB NOT NULL REFERENCES users (id),
    name TEXT NOT NULL,
    -- The name with case and Amharic homophones folded.
    search_name TEXT NOT NULL,
    description TEXT NOT NULL,
    cycle TEXT NOT NULL CHECK (cycle IN ('daily', 'weekly', 'monthly')),
    share_amount INTEGER NOT NULL CHECK (share_amount > 0),
    total_shares INTEGER NOT NULL CHECK (total_shares BETWEEN 2 AND 100),
    max_shares_per_member INTEGER NOT NULL CHECK (max_shares_per_member BETWEEN 1 AND total_shares),
    visibility TEXT NOT NULL CHECK (visibility IN ('public', 'private')),
    join_code TEXT UNIQUE,
    status TEXT NOT NULL
        CHECK (status IN ('draft', 'pendingReview', 'open', 'active', 'completed', 'cancelled')),
    verified INTEGER NOT NULL DEFAULT FALSE,
    start_date TEXT NOT NULL,
    draw_time TEXT NOT NULL,
    timezone TEXT NOT NULL,
    reject_reason TEXT,
    terms_version INTEGER NOT NULL DEFAULT 1,
    created_at INTEGER NOT NULL,
    -- When the group last entered the review queue.
    submitted_at INTEGER,
    -- Of the request that created the group, if it had an Idempotency-Key.
    idempotency_key TEXT,
    request_hash TEXT,
    CHECK ((idempotency_key IS NULL) = (request_hash IS NULL))
) STRICT;

CREATE UNIQUE INDEX groups_by_idempotency_key ON groups (organizer_id, idempotency_key)
    WHERE idempotency_key IS NOT NULL;
CREATE INDEX discoverable_groups ON groups (id, cycle, share_amount, total_shares, search_name)
    WHERE status = 'open' AND verified;
CREATE INDEX groups_awaiting_review ON groups (submitted_at, id) WHERE status = 'pendingReview';

CREATE TABLE memberships (
    id BLOB NOT NULL PRIMARY KEY,
    group_id BLOB NOT NULL REFERENCES groups (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    shares INTEGER NOT NULL CHECK (shares > 0),
    -- A larger share count that awaits the organizer's approval.
    requested_shares INTEGER,
    status TEXT NOT NULL CHECK (status IN ('pending', 'active', 'removed', 'left')),
    -- Set from a removal until the next approval, whatever the status is meanwhile.
    was_removed INTEGER NOT NULL DEFAULT FALSE,
    accepted_terms_version INTEGER NOT NULL,
    joined_at INTEGER NOT NULL,
    UNIQUE (group_id, user_id)
) STRICT;

CREATE INDEX memberships_by_user ON memberships (user_id, status, group_id);
CREATE INDEX active_memberships ON memberships (group_id, shares, accepted_terms_version)
    WHERE status = 'active';
CREATE INDEX membership_requests ON memberships (group_id)
    WHERE status = 'pending' OR requested_shares IS NOT NULL;
