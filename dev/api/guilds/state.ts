import type {
  Category,
  GuildMember,
  LeaderboardEntry,
} from '../../../src/shared/api';
import type {SocketListeners} from '../../../src/shared/services';

export type Standing = Pick<
  LeaderboardEntry,
  'rating' | 'isProvisional' | 'rankChange'
>;

/** A guild member needs no account. The standings are scripted; attempts do not change them. */
export interface GuildMemberRecord extends GuildMember {
  standings: Partial<Record<Category, Standing>>;
}

export interface GuildRecord {
  id: string;
  name: string;
  code: string;
  createdAt: string;
  /** In join order, so the first is the owner. */
  roster: GuildMemberRecord[];
}

export interface LiveSubscription {
  guildId: string;
  userId: string;
  listeners: SocketListeners;
}

export interface GuildState {
  records: GuildRecord[];
  subscriptions: Set<LiveSubscription>;
  /** Returns the next of a fixed sequence of codes, starting with K7QM4X. */
  createCode(): string;
}

const CODE_SUFFIXES = 'XYZ23456789ABCDEFGHJKLMNPQRSTUVW';

export function createGuildState(): GuildState {
  let codeCount = 0;
  return {
    records: [],
    subscriptions: new Set(),
    createCode: () => {
      const suffix = CODE_SUFFIXES[codeCount % CODE_SUFFIXES.length];
      codeCount += 1;
      return `K7QM4${suffix}`;
    },
  };
}

export function hasGuildMember(guild: GuildRecord, userId: string): boolean {
  return guild.roster.some(guildMember => guildMember.userId === userId);
}

export function listUserGuilds(
  {records}: GuildState,
  userId: string,
): GuildRecord[] {
  return records.filter(guild => hasGuildMember(guild, userId));
}
