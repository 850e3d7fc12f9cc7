import type {TFunction} from 'i18next';
import {getErrorCode} from '../../api';

export type FailureKind = 'timeout' | 'offline' | 'rateLimited' | 'other';

export interface FailureDescription {
  title: string;
  message: string;
}

export function getFailureKind(error: unknown): FailureKind {
  switch (getErrorCode(error)) {
    case 'timeout':
      return 'timeout';
    case 'network_unavailable':
      return 'offline';
    case 'rate_limited':
      return 'rateLimited';
    default:
      return 'other';
  }
}

/** Text for a failure that any request can have. Spread it into Notice or FieldError. */
export function describeFailure(
  t: TFunction,
  error: unknown,
): FailureDescription {
  const kind = getFailureKind(error);
  return {
    title: t(`common.failure.${kind}.title`),
    message: t(`common.failure.${kind}.message`),
  };
}
