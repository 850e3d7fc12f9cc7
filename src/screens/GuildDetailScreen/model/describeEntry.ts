import type {TFunction} from 'i18next';

import {getGuildMemberName} from '../../../entities/guild';
import type {LeaderboardEntry} from '../../../shared/api';
import {
  formatNumber,
  formatOrdinal,
  joinSentences,
} from '../../../shared/format';

function describeRankChange(t: TFunction, rankChange = 0): string | undefined {
  if (rankChange === 0) {
    return undefined;
  }
  const rankCount = Math.abs(rankChange);
  return rankChange > 0
    ? t('guilds.leaderboard.ranksGained', {rankCount})
    : t('guilds.leaderboard.ranksLost', {rankCount});
}

/** For screen readers: "5th. maya_k. You. 1,407. Member. Up 2". */
export function describeEntry(
  t: TFunction,
  entry: LeaderboardEntry,
  isOwn: boolean,
): string {
  return joinSentences(
    formatOrdinal(entry.rank),
    getGuildMemberName(t, entry),
    isOwn ? t('guilds.you') : undefined,
    formatNumber(entry.rating),
    entry.isProvisional ? t('profile.provisional.label') : undefined,
    entry.isMember ? t('common.member') : undefined,
    describeRankChange(t, entry.rankChange),
  );
}
