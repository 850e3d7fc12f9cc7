import fc from 'fast-check';

import {getTierForRating} from '../../../entities/rating';
import {computeGraphGeometry, PLOT_HEIGHT} from './graphGeometry';

function createPoint(
  attemptNumber: number,
  rating: number,
  firstAttemptRating = rating,
) {
  return {
    attemptNumber,
    rating,
    firstAttemptRating,
    at: '2027-01-08T12:00:00Z',
  };
}

const ratingArbitrary = fc.integer({min: -200, max: 4000});

const graphArbitrary = fc
  .record({
    ratingPairs: fc.array(fc.tuple(ratingArbitrary, ratingArbitrary), {
      minLength: 1,
      maxLength: 200,
    }),
    attemptsPerPoint: fc.integer({min: 1, max: 25}),
    width: fc.integer({min: 200, max: 400}),
  })
  .map(({ratingPairs, attemptsPerPoint, width}) => {
    const points = ratingPairs.map((pair, index) =>
      createPoint((index + 1) * attemptsPerPoint, ...pair),
    );
    return {points, width, ...computeGraphGeometry(points, width)};
  });

test('one attempt draws a line across the plot from the initial rating', () => {
  const {ratingLine, ticks} = computeGraphGeometry([createPoint(1, 1220)], 300);

  expect(ticks[1]).toEqual({rating: 1200, y: 88});
  expect(ratingLine).toEqual([
    {x: 8, y: 88},
    {x: 284, y: expect.closeTo(81.8)},
  ]);
});

test('both lines stay inside the plot', () => {
  fc.assert(
    fc.property(graphArbitrary, ({ratingLine, firstAttemptLine, width}) =>
      [...ratingLine, ...firstAttemptLine].every(
        ({x, y}) => x > 0 && x < width && y > 0 && y < PLOT_HEIGHT,
      ),
    ),
    {seed: 1},
  );
});

test('each point lies on the band of its tier', () => {
  fc.assert(
    fc.property(graphArbitrary, ({points, ratingLine, bands}) =>
      points.every(({rating}, index) => {
        const {y} = ratingLine[index + 1]!;
        const band = bands.find(({tier}) => tier === getTierForRating(rating))!;
        return y >= band.top && y <= band.bottom;
      }),
    ),
    {seed: 1},
  );
});

test('the bands cover the plot without a gap or an overlap', () => {
  fc.assert(
    fc.property(graphArbitrary, ({bands}) => {
      expect([...bands.map(band => band.bottom), 0]).toEqual([
        PLOT_HEIGHT,
        ...bands.map(band => band.top),
      ]);
    }),
    {seed: 1},
  );
});

test('tick labels never overlap', () => {
  const labelHeight = 16;
  fc.assert(
    fc.property(graphArbitrary, ({ticks}) =>
      ticks.slice(1).every(({y}, index) => ticks[index]!.y - y > labelHeight),
    ),
    {seed: 1},
  );
});

test('a band label moves to the side that the line leaves free', () => {
  const {bands} = computeGraphGeometry(
    [createPoint(10, 1020), createPoint(100, 1350)],
    300,
  );

  expect(bands[1]).toMatchObject({tier: 'medium', labelSide: 'right'});
});
