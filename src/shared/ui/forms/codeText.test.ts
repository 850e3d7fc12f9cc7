import fc from 'fast-check';

import {applyCodeEdit, type CodeKind} from './codeText';

function editCode(
  kind: CodeKind,
  currentCode: string,
  text: string,
  isCurrentCodeInvalid = false,
) {
  return applyCodeEdit({kind, currentCode, text, isCurrentCodeInvalid});
}

test.each<[CodeKind, string, string]>([
  ['digits', '482 917', '482917'],
  ['digits', 'Valid for 10 minutes: 482917.', '482917'],
  ['alphanumeric', ' k7q-m4x ', 'K7QM4X'],
  ['alphanumeric', 'Join TRIVIA with the code K7QM4X', 'K7QM4X'],
])('a %s code is read from "%s"', (kind, text, expected) => {
  expect(editCode(kind, '', text)).toBe(expected);
});

test('a pasted code replaces a partial one', () => {
  expect(editCode('digits', '12', '12482917')).toBe('482917');
});

test('a seventh character is ignored', () => {
  expect(editCode('digits', '482917', '4829175')).toBe('482917');
});

test('typing after an invalid code starts a new one', () => {
  expect(editCode('digits', '482917', '4829175', true)).toBe('5');
});

test('deleting from an invalid code keeps the rest', () => {
  expect(editCode('digits', '482917', '48291', true)).toBe('48291');
});

test.each<[CodeKind, RegExp]>([
  ['digits', /^\d{0,6}$/],
  ['alphanumeric', /^[A-Z\d]{0,6}$/],
])('any text yields a well-formed %s code', (kind, expectedPattern) => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'grapheme'})), text => {
      expect(editCode(kind, '', text)).toMatch(expectedPattern);
    }),
    {seed: 1},
  );
});
