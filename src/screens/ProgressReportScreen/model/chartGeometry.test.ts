import fc from 'fast-check';

import {
  computeExtraHeights,
  computeLabelPositions,
  computeRangePositions,
  LABEL_WIDTH_RATIO,
} from './chartGeometry';

const TOLERANCE = 1e-9;

const changeArbitrary = fc
  .tuple(fc.integer({min: -2000, max: 2000}), fc.nat(800), fc.nat(800))
  .map(([estimate, lowerMargin, upperMargin]) => ({
    estimate,
    lowerBound: estimate - lowerMargin,
    upperBound: estimate + upperMargin,
  }));

const labelsArbitrary = changeArbitrary
  .map(computeRangePositions)
  .map(computeLabelPositions);

test('the drawn range touches the center exactly when it includes zero', () => {
  fc.assert(
    fc.property(changeArbitrary, change => {
      const {lowerBound, upperBound} = computeRangePositions(change);

      expect(lowerBound <= 0.5 && upperBound >= 0.5).toBe(
        change.lowerBound <= 0 && change.upperBound >= 0,
      );
    }),
    {seed: 1},
  );
});

test('the range stays on the axis and contains the estimate', () => {
  fc.assert(
    fc.property(
      changeArbitrary.map(computeRangePositions),
      ({lowerBound, estimate, upperBound}) =>
        lowerBound > 0 &&
        lowerBound <= estimate &&
        estimate <= upperBound &&
        upperBound < 1,
    ),
    {seed: 1},
  );
});

test('the labels of the bounds never overlap', () => {
  fc.assert(
    fc.property(
      labelsArbitrary,
      ({lowerBound, upperBound}) =>
        upperBound - lowerBound > LABEL_WIDTH_RATIO - TOLERANCE,
    ),
    {seed: 1},
  );
});

test('the labels of the bounds stay on the axis', () => {
  fc.assert(
    fc.property(
      labelsArbitrary,
      ({lowerBound, upperBound}) =>
        Math.min(lowerBound, 1 - upperBound) >
        LABEL_WIDTH_RATIO / 2 - TOLERANCE,
    ),
    {seed: 1},
  );
});

test.each([
  [0, {before: 0, after: 0}],
  [30, {before: 0, after: 5}],
  [-300, {before: 50, after: 0}],
  [1500, {before: 0, after: 64}],
])('a change of %d raises the columns by %j', (estimate, expectedHeights) => {
  expect(computeExtraHeights(estimate)).toEqual(expectedHeights);
});
