CREATE TABLE shares (
    group_id BLOB NOT NULL REFERENCES groups (id),
    share_index INTEGER NOT NULL CHECK (share_index > 0),
    id BLOB NOT NULL UNIQUE,
    membership_id BLOB NOT NULL REFERENCES memberships (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    won_round_id BLOB UNIQUE REFERENCES rounds (id),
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
    winner_share_id BLOB UNIQUE REFERENCES shares (id),
    pot_amount INTEGER NOT NULL CHECK (pot_amount > 0),
    PRIMARY KEY (group_id, number)
) STRICT, WITHOUT ROWID;

CREATE INDEX rounds_awaiting_draw ON rounds (draw_at) WHERE winner_share_id IS NULL;
