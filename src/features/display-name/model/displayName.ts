import {getErrorCode} from '../../../shared/api';
import {countCharacters} from '../../../shared/format';

export const nameLengthLimits = {min: 3, max: 20};

export type NameProblem = 'tooShort' | 'tooLong' | 'taken' | 'invalid';

export function checkNameLength(name: string): NameProblem | null {
  const characterCount = countCharacters(name);
  if (characterCount < nameLengthLimits.min) {
    return 'tooShort';
  }
  return characterCount > nameLengthLimits.max ? 'tooLong' : null;
}

/** Null when `error` says nothing about the name, so that the same name can be retried. */
export function getNameRefusal(error: unknown): NameProblem | null {
  switch (getErrorCode(error)) {
    case 'display_name_taken':
      return 'taken';
    case 'invalid_name':
    case 'invalid_request':
      return 'invalid';
    default:
      return null;
  }
}
