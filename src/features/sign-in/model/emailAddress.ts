export const MAX_EMAIL_LENGTH = 320;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Catches typing mistakes before a request. The server does the full validation. */
export function isPlausibleEmailAddress(address: string): boolean {
  return EMAIL_PATTERN.test(address);
}
