import type {TFunction} from 'i18next';
import {getErrorCode} from '../../../shared/api';
import {describeFailure, type FailureDescription} from '../../../shared/ui';

export type CodeRefusal = 'wrong' | 'expired';

type FailureKey = 'appleFailed' | 'email.invalid' | `code.${CodeRefusal}`;

export function translateFailure(
  t: TFunction,
  key: FailureKey,
): FailureDescription {
  return {title: t(`signIn.${key}.title`), message: t(`signIn.${key}.message`)};
}

/** Null when `error` says nothing about the code, so that the same code can be retried. */
export function getCodeRefusal(error: unknown): CodeRefusal | null {
  switch (getErrorCode(error)) {
    case 'email_code_invalid':
      return 'wrong';
    case 'email_code_expired':
      return 'expired';
    default:
      return null;
  }
}

export function describeSendFailure(
  t: TFunction,
  error: Error,
): FailureDescription {
  return getErrorCode(error) === 'invalid_request'
    ? translateFailure(t, 'email.invalid')
    : describeFailure(t, error);
}

export function describeCodeFailure(
  t: TFunction,
  error: Error,
): FailureDescription {
  const refusal = getCodeRefusal(error);
  return refusal
    ? translateFailure(t, `code.${refusal}`)
    : describeFailure(t, error);
}

export function describeAppleFailure(
  t: TFunction,
  error: Error,
): FailureDescription {
  const code = getErrorCode(error);
  // An error without a code comes from Apple's dialog.
  return code === undefined || code === 'apple_token_invalid'
    ? translateFailure(t, 'appleFailed')
    : describeFailure(t, error);
}
