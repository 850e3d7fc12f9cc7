import type {Tier} from '../../../shared/api';

/** In ascending order. */
export const tiers: readonly Tier[] = [
  'easy',
  'medium',
  'hard',
  'expert',
  'legendary',
];

const POINTS_PER_TIER = 400;

/** Where each tier starts on a meter. Easy also covers every lower rating. */
export const tierThresholds: Record<Tier, number> = {
  easy: 600,
  medium: 1000,
  hard: 1400,
  expert: 1800,
  legendary: 2200,
};

export function getTierForRating(rating: number): Tier {
  return tiers.filter(tier => rating >= tierThresholds[tier]).pop() ?? 'easy';
}

/** How much of `tier`'s 400-point span lies below `rating`, from 0 to 1. */
export function getTierFillRatio(tier: Tier, rating: number): number {
  return Math.min(
    1,
    Math.max(0, (rating - tierThresholds[tier]) / POINTS_PER_TIER),
  );
}

interface NextTierProgress {
  nextTier: Tier;
  remainingPoints: number;
}

/** Null for a Legendary rating. */
export function getNextTierProgress(rating: number): NextTierProgress | null {
  const nextTier = tiers[tiers.indexOf(getTierForRating(rating)) + 1];
  return nextTier
    ? {nextTier, remainingPoints: tierThresholds[nextTier] - rating}
    : null;
}
