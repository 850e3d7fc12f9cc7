import {getInitial} from '../../../shared/format';

const MAX_LETTER_COUNT = 2;

function isCapitalized(word: string): boolean {
  const firstCharacter = word.charAt(0);
  return firstCharacter !== firstCharacter.toLowerCase();
}

/** The initials of the first word and the next capitalized one: "Class of 2019" gives "C". */
export function getCrestLetters(name: string): string {
  const [firstWord = '', ...laterWords] = name.trim().split(/\s+/);
  const initials = [firstWord, ...laterWords.filter(isCapitalized)]
    .map(getInitial)
    .join('');
  return Array.from(initials).slice(0, MAX_LETTER_COUNT).join('') || '?';
}
