import fc from 'fast-check';

import {tierThresholds} from '../../../entities/rating';
import {
  computeRadarGeometry,
  getAxisPoint,
  MAX_RADIUS,
  MIN_RADIUS,
} from './radarGeometry';

const TOLERANCE = 1e-9;

const ratingsArbitrary = fc.array(
  fc.option(fc.integer({min: -200, max: 4000})),
  {minLength: 22, maxLength: 22},
);

function listRadii(ratings: Array<number | null>) {
  return computeRadarGeometry(ratings).vertices.map(({x, y}) =>
    Math.hypot(x, y),
  );
}

test('axes start at the top and run clockwise', () => {
  expect([getAxisPoint(0, 4, 10), getAxisPoint(1, 4, 10)]).toEqual([
    {x: 0, y: -10},
    {x: 10, y: expect.closeTo(0)},
  ]);
});

test('every vertex lies between the hub and the rim', () => {
  fc.assert(
    fc.property(ratingsArbitrary, ratings => {
      const radii = listRadii(ratings);

      expect(Math.min(...radii)).toBeGreaterThan(MIN_RADIUS - TOLERANCE);
      expect(Math.max(...radii)).toBeLessThan(MAX_RADIUS + TOLERANCE);
    }),
    {seed: 1},
  );
});

test('a vertex reaches a ring exactly when its rating reaches that tier', () => {
  fc.assert(
    fc.property(ratingsArbitrary, ratings => {
      for (const ring of computeRadarGeometry(ratings).rings) {
        expect(
          listRadii(ratings).map(radius => radius > ring.radius - TOLERANCE),
        ).toEqual(
          ratings.map(
            rating => rating !== null && rating >= tierThresholds[ring.tier],
          ),
        );
      }
    }),
    {seed: 1},
  );
});

test('the emblems use the shortest axis', () => {
  fc.assert(
    fc.property(ratingsArbitrary, ratings => {
      const radii = listRadii(ratings);

      expect(radii[computeRadarGeometry(ratings).emblemAxisIndex]).toBeCloseTo(
        Math.min(...radii),
      );
    }),
    {seed: 1},
  );
});

test('an unrated axis stays at the hub', () => {
  expect(computeRadarGeometry([null, 1800]).vertices[0]).toEqual({
    x: 0,
    y: -MIN_RADIUS,
    isRated: false,
  });
});

test.each([
  [1220, ['medium', 'hard']],
  [1846, ['medium', 'hard', 'expert']],
  [2200, ['medium', 'hard', 'expert', 'legendary']],
])('a top rating of %d shows the rings %j', (rating, expectedTiers) => {
  expect(computeRadarGeometry([rating]).rings.map(({tier}) => tier)).toEqual(
    expectedTiers,
  );
});
