export const MAX_GUILDS_PER_USER = 20;
export const MAX_GUILD_MEMBERS = 200;
export const guildNameLengthLimits = {min: 3, max: 30};
