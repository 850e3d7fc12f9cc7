DROP VIEW guild_ranks;
DROP TABLE rank_snapshots, guild_removals, guild_members, guilds;
