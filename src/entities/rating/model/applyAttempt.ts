import type {AttemptResult, CategoryRating} from '../../../shared/api';
import {getTierForRating} from './tiers';

const MIN_ESTABLISHED_ATTEMPT_COUNT = 20;

/** A result has no `firstAttemptRating`, so that field changes at the next fetch. */
export function applyAttempt(
  entry: CategoryRating,
  {ratingAfter, correct}: Pick<AttemptResult, 'ratingAfter' | 'correct'>,
): CategoryRating {
  const answered = entry.answered + 1;
  return {
    ...entry,
    rating: ratingAfter,
    tier: getTierForRating(ratingAfter),
    answered,
    correct: correct ? entry.correct + 1 : entry.correct,
    isProvisional: answered < MIN_ESTABLISHED_ATTEMPT_COUNT,
  };
}
