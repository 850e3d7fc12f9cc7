import type {Category, LeaderboardEntry} from '../../src/shared/api';
import {
  type GuildMemberRecord,
  type GuildRecord,
  listEntries,
  publishEvent,
} from '../api/guilds';
import type {TestEnvironment} from '../testing/environment';
import {createStanding} from './guilds';

export function getGuildMember(
  {roster}: GuildRecord,
  displayName: string,
): GuildMemberRecord {
  const guildMember = roster.find(
    candidate => candidate.displayName === displayName,
  );
  if (!guildMember) {
    throw new Error(`the roster has no displayName=${displayName}`);
  }
  return guildMember;
}

/** A leaderboard without any `rankChange` has no snapshot, and gets none. */
function updateRankChanges(
  guild: GuildRecord,
  category: Category,
  previousEntries: LeaderboardEntry[],
): void {
  if (previousEntries.every(({rankChange}) => rankChange === undefined)) {
    return;
  }
  for (const {displayName, rank} of listEntries(guild, category)) {
    const previous = previousEntries.find(
      entry => entry.displayName === displayName,
    );
    const standing = getGuildMember(guild, displayName).standings[category];
    if (previous && standing) {
      standing.rankChange = (previous.rankChange ?? 0) + previous.rank - rank;
    }
  }
}

/** Changes a rating in every guild and publishes the events, as an attempt does. */
export function setRating(
  {api: {state}}: TestEnvironment,
  displayName: string,
  rating: number,
  category: Category = 'mathematics',
): void {
  for (const guild of state.guilds.records) {
    const previousEntries = listEntries(guild, category);
    const {standings} = getGuildMember(guild, displayName);
    standings[category] = createStanding(rating);
    updateRankChanges(guild, category, previousEntries);
    publishEvent(state, {
      type: 'leaderboard_changed',
      guildId: guild.id,
      category,
    });
  }
}
