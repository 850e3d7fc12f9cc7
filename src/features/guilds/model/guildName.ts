import {guildNameLengthLimits} from '../../../entities/guild';
import {countCharacters} from '../../../shared/format';

export function checkGuildNameLength(
  name: string,
): 'tooShort' | 'tooLong' | null {
  const length = countCharacters(name);
  if (length > guildNameLengthLimits.max) {
    return 'tooLong';
  }
  return length < guildNameLengthLimits.min ? 'tooShort' : null;
}
