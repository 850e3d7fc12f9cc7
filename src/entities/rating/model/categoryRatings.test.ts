import {createSampleRatings} from '../../../../dev/samples/ratings';
import {isRated} from './categoryRatings';

test.each([
  [0, 'easy', true],
  [1248, null, false],
  [null, null, false],
] as const)('rating=%s with tier=%s is rated: %s', (rating, tier, expected) => {
  const [entry] = createSampleRatings();

  expect(isRated({...entry!, rating, tier})).toBe(expected);
});
