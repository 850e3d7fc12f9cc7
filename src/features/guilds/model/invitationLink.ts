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
