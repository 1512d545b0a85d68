CREATE TABLE shares (
    group_id BLOB NOT NULL REFERENCES groups (id),
    share_index INTEGER NOT NULL CHECK (share_index > 0),
    id BLOB NOT NULL UNIQUE,
    membership_id BLOB NOT NULL REFERENCES memberships (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    won_round_id BLOB REFERENCES rounds (id),
    PRIMARY KEY (group_id, share_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE rounds (
    group_id BLOB NOT NULL REFERENCES groups (id),
    number INTEGER NOT NULL CHECK (number > 0),
    id BLOB NOT NULL UNIQUE,
    due_date TEXT NOT NULL,
    draw_at INTEGER NOT NULL,
    -- Secret until winner_share_id is set, which also marks the round as drawn.
    seed TEXT NOT NULL,
    seed_hash TEXT NOT NULL,
    winner_share_id BLOB REFERENCES shares (id),
    pot_amount INTEGER NOT NULL CHECK (pot_amount > 0),
    -- Set by the draw, and cleared once the other members' notifications are written.
    is_announcement_pending INTEGER NOT NULL DEFAULT FALSE,
    PRIMARY KEY (group_id, number)
) STRICT, WITHOUT ROWID;

CREATE INDEX rounds_awaiting_draw ON rounds (draw_at) WHERE winner_share_id IS NULL;
CREATE INDEX rounds_awaiting_announcement ON rounds (draw_at) WHERE is_announcement_pending;

-- Partial, or the planner would answer `IS NULL` from these indexes, across all groups.
CREATE UNIQUE INDEX shares_by_won_round ON shares (won_round_id) WHERE won_round_id IS NOT NULL;
CREATE UNIQUE INDEX rounds_by_winner ON rounds (winner_share_id) WHERE winner_share_id IS NOT NULL;
