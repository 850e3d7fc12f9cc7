import type {CategoryRating} from '../../../shared/api';
import {applyAttempt} from './applyAttempt';

const entry: CategoryRating = {
  category: 'history',
  rating: 1390,
  firstAttemptRating: 1390,
  tier: 'medium',
  answered: 18,
  correct: 12,
  isProvisional: true,
};
const result = {ratingAfter: 1410, correct: true};

test('the tier follows the new rating', () => {
  expect(applyAttempt(entry, result).tier).toBe('hard');
});

test.each([
  [true, 13],
  [false, 12],
])('with correct=%s, %d answers are correct', (correct, expectedCount) => {
  expect(applyAttempt(entry, {...result, correct}).correct).toBe(expectedCount);
});

test.each([
  [19, true],
  [20, false],
])('after attempt %d, isProvisional=%s', (attemptNumber, expected) => {
  expect(
    applyAttempt({...entry, answered: attemptNumber - 1}, result).isProvisional,
  ).toBe(expected);
});
