import type {Category} from '../../../shared/api';

/** A guild's key is the prefix of its coverage and leaderboard keys. */
export const guildKeys = {
  all: ['guilds'],
  list: ['guilds', 'list'],
  guild: (guildId: string): string[] => ['guilds', guildId],
  coverage: (guildId: string): string[] => ['guilds', guildId, 'coverage'],
  leaderboard: (guildId: string, category: Category): string[] => [
    'guilds',
    guildId,
    'leaderboard',
    category,
  ],
};
