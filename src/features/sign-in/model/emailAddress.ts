export const MAX_EMAIL_LENGTH = 320;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const ZERO_WIDTH_SPACE = '\u200B';

/** Catches typing mistakes before a request. The server does the full validation. */
export function isPlausibleEmailAddress(address: string): boolean {
  return EMAIL_PATTERN.test(address);
}

/** For display only: a long address then wraps before "@" or ".", and not inside a word. */
export function addBreakOpportunities(address: string): string {
  return address.replace(/[@.]/g, separator => ZERO_WIDTH_SPACE + separator);
}
