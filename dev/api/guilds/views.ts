import type {
  Category,
  CategoryCoverage,
  CategoryRank,
  Guild,
  GuildSummary,
  LeaderboardEntry,
} from '../../../src/shared/api';
import {categoryPalettes} from '../../../src/shared/theme';
import {Refusal} from '../route';
import type {GuildRecord} from './state';

const categories = Object.keys(categoryPalettes) as Category[];

export function toGuild({roster, ...guild}: GuildRecord): Guild {
  const [owner] = roster;
  if (!owner) {
    throw new Refusal('not_found');
  }
  return {
    ...guild,
    ownerId: owner.userId,
    roster: roster.map(({userId, displayName, isMember, joinedAt}) => ({
      userId,
      displayName,
      isMember,
      joinedAt,
    })),
  };
}

export function toGuildSummary(
  record: GuildRecord,
  userId: string,
): GuildSummary {
  const {id, name, code, ownerId, roster} = toGuild(record);
  return {
    id,
    name,
    code,
    ownerId,
    guildMemberCount: roster.length,
    rosterPreview: roster.slice(0, 3),
    bestRank: findBestRank(record, userId),
  };
}

export function listEntries(
  {roster}: GuildRecord,
  category: Category,
): LeaderboardEntry[] {
  const entries = roster
    .flatMap(({userId, displayName, isMember, standings}) => {
      const standing = standings[category];
      return standing ? [{userId, displayName, isMember, ...standing}] : [];
    })
    .sort((first, second) => second.rating - first.rating);
  return entries.map(entry => ({
    ...entry,
    rank: entries.findIndex(({rating}) => rating === entry.rating) + 1,
  }));
}

export function listCoverage(record: GuildRecord): CategoryCoverage[] {
  return categories.map(category => ({
    category,
    leader: listEntries(record, category)[0] ?? null,
  }));
}

function findBestRank(
  record: GuildRecord,
  userId: string,
): CategoryRank | null {
  const ranks = categories.flatMap(category =>
    listEntries(record, category)
      .filter(entry => entry.userId === userId)
      .map(({rank, rating}) => ({category, rank, rating})),
  );
  const [best] = ranks.sort(
    (first, second) => first.rank - second.rank || second.rating - first.rating,
  );
  return best ? {category: best.category, rank: best.rank} : null;
}
