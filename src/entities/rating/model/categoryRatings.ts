import type {TFunction} from 'i18next';

import type {CategoryRating, Tier} from '../../../shared/api';
import {formatNumber, joinSentences} from '../../../shared/format';

/** The rating before a category's first attempt. */
export const INITIAL_RATING = 1200;

export interface RatedCategory extends CategoryRating {
  rating: number;
  tier: Tier;
}

export function isRated(entry: CategoryRating): entry is RatedCategory {
  return entry.rating !== null && entry.tier !== null;
}

/** The rated categories, highest rating first. */
export function rankCategories(ratings: CategoryRating[]): RatedCategory[] {
  return ratings
    .filter(isRated)
    .sort((first, second) => second.rating - first.rating);
}

/** "1,262", or "1,164?" while the rating is provisional. */
export function formatRating(
  t: TFunction,
  entry: Pick<RatedCategory, 'rating' | 'isProvisional'>,
): string {
  const rating = formatNumber(entry.rating);
  return entry.isProvisional
    ? t('profile.provisional.rating', {rating})
    : rating;
}

/** "46 answered". */
export function formatAnswered(t: TFunction, answered: number): string {
  return t('profile.answeredCount', {answered: formatNumber(answered)});
}

/** For screen readers: "History. 1,262. Medium. 46 answered". */
export function describeCategoryRating(
  t: TFunction,
  entry: CategoryRating,
): string {
  return joinSentences(
    t(`categories.${entry.category}`),
    isRated(entry)
      ? joinSentences(formatNumber(entry.rating), t(`tiers.${entry.tier}`))
      : t('common.unrated'),
    entry.isProvisional ? t('profile.provisional.label') : undefined,
    formatAnswered(t, entry.answered),
  );
}
