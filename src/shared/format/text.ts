/** Counts as the server does: code points of the trimmed, NFC-normalized text. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** The first character in upper case, without splitting a surrogate pair. */
export function getInitial(text: string): string {
  const [firstCharacter = ''] = Array.from(text.trim());
  return firstCharacter.toUpperCase();
}
