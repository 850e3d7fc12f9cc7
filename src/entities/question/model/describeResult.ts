import type {TFunction} from 'i18next';
import type {AttemptResult, Category} from '../../../shared/api';
import {formatDelta, formatNumber} from '../../../shared/format';

/** "History, now 1,262". */
export function describeRating(
  t: TFunction,
  category: Category,
  rating: number,
): string {
  return t('question.result.rating', {
    category: t(`categories.${category}`),
    rating: formatNumber(rating),
  });
}

/** "+14 History, now 1,262". */
export function describeResult(
  t: TFunction,
  {delta, category, ratingAfter}: AttemptResult,
): string {
  return `${formatDelta(delta)} ${describeRating(t, category, ratingAfter)}`;
}

export function describeVerdict(t: TFunction, result: AttemptResult): string {
  return t(
    result.correct ? 'question.result.correct' : 'question.result.wrong',
  );
}
