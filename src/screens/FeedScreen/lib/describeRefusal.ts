import type {TFunction} from 'i18next';

import type {QueueEntry} from '../../../entities/answer-queue';

export function describeRefusal(
  t: TFunction,
  kind: QueueEntry['kind'],
  code: string,
): {title: string; reason: string} {
  return {
    title: t(`offline.refusal.titles.${kind}`),
    reason: describeCode(t, code),
  };
}

function describeCode(t: TFunction, code: string): string {
  switch (code) {
    case 'stale_attempt':
    case 'stale_grade':
    case 'question_not_due':
      return t('offline.refusal.reasons.answeredElsewhere');
    case 'daily_limit_reached':
      return t('offline.refusal.reasons.limit');
    case 'question_revised':
      return t('offline.refusal.reasons.revised');
    case 'not_found':
      return t('offline.refusal.reasons.withdrawn');
    default:
      return t('offline.refusal.reasons.other');
  }
}
