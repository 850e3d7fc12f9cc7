import type {Category} from '../../src/shared/api';
import {
  type GuildMemberRecord,
  type GuildRecord,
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

/** Changes a rating in every guild and publishes the events, as an attempt does. */
export function setRating(
  {api: {state}}: TestEnvironment,
  displayName: string,
  rating: number,
  category: Category = 'mathematics',
): void {
  for (const guild of state.guilds.records) {
    getGuildMember(guild, displayName).standings[category] =
      createStanding(rating);
    publishEvent(state, {
      type: 'leaderboard_changed',
      guildId: guild.id,
      category,
    });
  }
}
