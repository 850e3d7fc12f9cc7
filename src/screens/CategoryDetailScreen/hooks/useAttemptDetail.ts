import {useTranslation} from 'react-i18next';

import type {PastAttempt} from '../../../shared/api';
import {formatRelativeDate, joinDetails} from '../../../shared/format';
import {useServerClock} from '../../../shared/time';

/** "Ancient World · Today", with " · Review" for a review. */
export function useAttemptDetail({
  topic,
  answeredAt,
  isReview,
}: PastAttempt): string {
  const {t} = useTranslation();
  const now = useServerClock().now();
  return joinDetails(
    topic,
    formatRelativeDate(t, answeredAt, now),
    isReview ? t('question.review') : undefined,
  );
}
