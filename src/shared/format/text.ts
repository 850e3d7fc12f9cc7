/** Counts as the server does: code points of the trimmed, NFC-normalized text. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** The first character in upper case, without splitting a surrogate pair. */
export function getInitial(text: string): string {
  const [firstCharacter = ''] = Array.from(text.trim());
  return firstCharacter.toUpperCase();
}

/** Joins the present parts so that a screen reader pauses between them. */
export function joinSentences(...parts: Array<string | undefined>): string {
  return parts.filter(Boolean).join('. ');
}

/** Joins the present parts of a caption: "Ancient Rome · Today". */
export function joinDetails(...parts: Array<string | undefined>): string {
  return parts.filter(Boolean).join(' · ');
}
