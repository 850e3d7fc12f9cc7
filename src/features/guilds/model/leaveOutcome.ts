import type {TFunction} from 'i18next';

import {getGuildMemberName} from '../../../entities/guild';
import type {Guild, GuildMember} from '../../../shared/api';

type LeaveOutcome =
  | {kind: 'keepsGuild' | 'deletesGuild'}
  | {kind: 'transfersOwnership'; successor: GuildMember};

/** What happens to `guild` when the guild member `userId` leaves. */
export function getLeaveOutcome(
  {ownerId, roster}: Pick<Guild, 'ownerId' | 'roster'>,
  userId: string,
): LeaveOutcome {
  if (userId !== ownerId) {
    return {kind: 'keepsGuild'};
  }
  // The roster is in the order of succession, and starts with the owner.
  const successor = roster[1];
  return successor
    ? {kind: 'transfersOwnership', successor}
    : {kind: 'deletesGuild'};
}

export function describeLeaveOutcome(
  t: TFunction,
  guild: Guild,
  userId: string,
): {detail: string; message: string; confirmLabel: string} {
  const outcome = getLeaveOutcome(guild, userId);
  const successor =
    outcome.kind === 'transfersOwnership'
      ? getGuildMemberName(t, outcome.successor)
      : '';
  return {
    detail: t(`guilds.leave.${outcome.kind}.detail`, {successor}),
    message: t(`guilds.leave.${outcome.kind}.message`, {successor}),
    confirmLabel: t(`guilds.leave.${outcome.kind}.confirm`),
  };
}
