import type {TFunction} from 'i18next';

import {getErrorCode} from '../../../shared/api';
import {describeFailure} from '../../../shared/ui';

const problemTones = {
  offline: 'warning',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  storeUnavailable: 'danger',
  receiptInvalid: 'danger',
} as const;

/** Why a purchase or a restore has not made the user a member. */
export type CheckoutProblem =
  | {kind: keyof typeof problemTones}
  | {kind: 'failed'; storeMessage: string}
  | {kind: 'uploadFailed'; error: Error};

interface ProblemDescription {
  tone: 'neutral' | 'warning' | 'danger';
  title: string;
  message: string;
}

/** An error without an API error code is a rejection by `Billing`. */
export function classifyCheckoutError(error: Error): CheckoutProblem | null {
  switch (getErrorCode(error)) {
    case undefined:
      return {kind: 'storeUnavailable'};
    case 'receipt_in_use':
      // `Checkout.isReceiptInUse` reports it, also after a background upload.
      return null;
    case 'receipt_invalid':
      return {kind: 'receiptInvalid'};
    default:
      return {kind: 'uploadFailed', error};
  }
}

export function describeCheckoutProblem(
  t: TFunction,
  problem: CheckoutProblem,
): ProblemDescription {
  switch (problem.kind) {
    case 'failed':
      return {
        tone: 'danger',
        title: t('membership.notices.failed.title'),
        message: problem.storeMessage,
      };
    case 'uploadFailed':
      return {tone: 'warning', ...describeFailure(t, problem.error)};
    default:
      return {
        tone: problemTones[problem.kind],
        title: t(`membership.notices.${problem.kind}.title`),
        message: t(`membership.notices.${problem.kind}.message`),
      };
  }
}
