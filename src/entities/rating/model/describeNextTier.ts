import type {TFunction} from 'i18next';
import {formatNumber} from '../../../shared/format';
import {getNextTierProgress} from './tiers';

/** "138 to Hard", or "Top tier". */
export function describeNextTier(t: TFunction, rating: number): string {
  const progress = getNextTierProgress(rating);
  return progress
    ? t('common.pointsToTier', {
        points: formatNumber(progress.remainingPoints),
        tier: t(`tiers.${progress.nextTier}`),
      })
    : t('common.topTier');
}
