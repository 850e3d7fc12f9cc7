import type {TFunction} from 'i18next';

import {MAX_GUILD_MEMBERS, MAX_GUILDS_PER_USER} from '../../../entities/guild';
import {type ErrorCode, getErrorCode} from '../../../shared/api';
import {describeFailure, type FailureDescription} from '../../../shared/ui';

const refusalCodes = [
  'guild_code_not_found',
  'guild_full',
  'guild_limit_reached',
  'guild_owner_required',
  'invalid_name',
] as const satisfies ErrorCode[];

type Refusal = (typeof refusalCodes)[number] | 'tooManyWrongCodes';

export function describeRefusal(
  t: TFunction,
  refusal: Refusal,
): FailureDescription {
  const limits = {
    maxGuilds: MAX_GUILDS_PER_USER,
    maxGuildMembers: MAX_GUILD_MEMBERS,
  };
  return {
    title: t(`guilds.refusals.${refusal}.title`, limits),
    message: t(`guilds.refusals.${refusal}.message`, limits),
  };
}

export function describeGuildFailure(
  t: TFunction,
  error: Error,
): FailureDescription {
  const refusal = refusalCodes.find(code => code === getErrorCode(error));
  return refusal ? describeRefusal(t, refusal) : describeFailure(t, error);
}

/** The join route's rate limit counts wrong codes. */
export function describeJoinFailure(
  t: TFunction,
  error: Error,
): FailureDescription {
  return getErrorCode(error) === 'rate_limited'
    ? describeRefusal(t, 'tooManyWrongCodes')
    : describeGuildFailure(t, error);
}
