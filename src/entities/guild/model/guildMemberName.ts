import type {TFunction} from 'i18next';

import type {GuildMember} from '../../../shared/api';

/** The fields that a roster, a leaderboard and the coverage all have. */
export type GuildMemberIdentity = Pick<
  GuildMember,
  'userId' | 'displayName' | 'photoId'
>;

/** A display name is empty until its user has chosen one. */
export function getGuildMemberName(
  t: TFunction,
  {displayName}: GuildMemberIdentity,
): string {
  return displayName || t('guilds.unnamedPlayer');
}
