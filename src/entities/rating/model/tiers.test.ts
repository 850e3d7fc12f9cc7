import fc from 'fast-check';

import {getNextTierProgress, getTierFillRatio, getTierForRating} from './tiers';

test.each([
  [-20, 'easy'],
  [999, 'easy'],
  [1000, 'medium'],
  [1399, 'medium'],
  [1400, 'hard'],
  [1799, 'hard'],
  [1800, 'expert'],
  [2199, 'expert'],
  [2200, 'legendary'],
])('a rating of %d is %s', (rating, expectedTier) => {
  expect(getTierForRating(rating)).toBe(expectedTier);
});

test('the remaining points are the fewest that reach the next tier', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 2199}), rating => {
      const {nextTier, remainingPoints} = getNextTierProgress(rating)!;

      expect(getTierForRating(rating + remainingPoints)).toBe(nextTier);
      expect(getTierForRating(rating + remainingPoints - 1)).toBe(
        getTierForRating(rating),
      );
    }),
    {seed: 1},
  );
});

test('Legendary has no next tier', () => {
  expect(getNextTierProgress(2200)).toBeNull();
});

test.each([
  [900, 0],
  [1100, 0.25],
  [1500, 1],
])('a rating of %d fills %d of the Medium segment', (rating, expectedRatio) => {
  expect(getTierFillRatio('medium', rating)).toBe(expectedRatio);
});
