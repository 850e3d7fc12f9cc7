import fc from 'fast-check';

import {categoryPalettes, getPaletteForId} from './categoryPalettes';

test('UUIDs spread over every palette', () => {
  const ids = fc.sample(fc.uuid(), {seed: 1, numRuns: 500});

  expect(new Set(ids.map(getPaletteForId))).toEqual(
    new Set(Object.values(categoryPalettes)),
  );
});
