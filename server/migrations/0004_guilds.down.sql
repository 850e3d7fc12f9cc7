DROP VIEW guild_ranks, guild_ratings;
DROP TABLE rank_snapshots, guild_removals, guild_members, guilds;
