CREATE TABLE guilds (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name          text NOT NULL,
    code          text COLLATE "C" NOT NULL UNIQUE,
    created_at    timestamptz NOT NULL,
    -- The UTC date of the guild's rows in rank_snapshots.
    snapshot_date date NOT NULL DEFAULT '-infinity'
);

CREATE INDEX guilds_snapshot_date_idx ON guilds (snapshot_date);

-- The creator joins first and ownership passes in join order, so a guild's owner is always the
-- guild member with the lowest join_number.
CREATE TABLE guild_members (
    guild_id    uuid NOT NULL REFERENCES guilds ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Orders joins even if their times are equal, or the clocks of two instances differ.
    join_number bigint GENERATED ALWAYS AS IDENTITY,
    joined_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, guild_id)
);

CREATE INDEX guild_members_roster_idx ON guild_members (guild_id, join_number) INCLUDE (user_id);

-- Users whom the owner removed since the guild's code was last generated.
CREATE TABLE guild_removals (
    guild_id uuid NOT NULL REFERENCES guilds ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (user_id, guild_id)
);

CREATE INDEX guild_removals_guild_id_idx ON guild_removals (guild_id);

CREATE TABLE rank_snapshots (
    guild_id         uuid NOT NULL,
    user_id          uuid NOT NULL,
    -- For example {"history": 3}. A row per category would multiply the daily writes by up to 22.
    rank_by_category jsonb NOT NULL,
    PRIMARY KEY (guild_id, user_id),
    FOREIGN KEY (user_id, guild_id) REFERENCES guild_members ON DELETE CASCADE
);

CREATE VIEW guild_ratings AS
SELECT guild_id, category, user_id, join_number, rating, answered
FROM guild_members,
    -- ORDER BY keeps this an index lookup per guild member; as a plain join it scans every rating.
    -- Unlike LIMIT or OFFSET, it still lets a condition on category reach the index.
    LATERAL (
        SELECT category, rating, answered FROM category_ratings WHERE user_id = guild_members.user_id ORDER BY category
    ) AS ratings;

-- The current rank of every rated guild member. Equal ratings share a rank (1, 1, 3). PostgreSQL
-- applies conditions on guild_id and category before it ranks, and any other condition afterwards.
CREATE VIEW guild_ranks AS
SELECT *, rank() OVER (PARTITION BY guild_id, category ORDER BY rating DESC) AS rank FROM guild_ratings;
