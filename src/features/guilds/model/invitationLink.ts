import type {TFunction} from 'i18next';

import type {Guild} from '../../../shared/api';

const LINK_PREFIX = 'witmark://join/';
const LINK_PATTERN = new RegExp(
  `^${LINK_PREFIX}([a-z\\d]{6})(?![a-z\\d])`,
  'i',
);

export function createInvitationLink(code: string): string {
  return LINK_PREFIX + code;
}

/** Returns the guild code of `url`, or null if it is not an invitation link. */
export function parseInvitationLink(url: string): string | null {
  return url.match(LINK_PATTERN)?.[1]?.toUpperCase() ?? null;
}

/** Ends with the link, because a code field reads the last code of a pasted message. */
export function createInvitationMessage(
  t: TFunction,
  {name, code}: Pick<Guild, 'name' | 'code'>,
): string {
  const link = createInvitationLink(code);
  return [
    t('guilds.invitation.greeting', {name}),
    t('guilds.invitation.instructions', {code, link}),
  ].join(' ');
}
