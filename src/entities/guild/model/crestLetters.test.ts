import fc from 'fast-check';

import {getCrestLetters} from './crestLetters';

test.each([
  ['Tuesday Quiz Club', 'TQ'],
  ['Class of 2019', 'C'],
  ['Masters of Trivia', 'MT'],
  ['  night owls ', 'N'],
  ['🦉 Owls', '🦉O'],
  ['', '?'],
])('the crest of "%s" shows %s', (name, expectedLetters) => {
  expect(getCrestLetters(name)).toBe(expectedLetters);
});

test('any name yields one or two whole code points', () => {
  fc.assert(
    fc.property(fc.array(fc.string({unit: 'grapheme'})), words => {
      expect(getCrestLetters(words.join(' '))).toMatch(/^\P{Surrogate}{1,2}$/u);
    }),
    {seed: 1},
  );
});
