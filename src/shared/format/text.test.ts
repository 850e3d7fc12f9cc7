import {countCharacters, getInitial, joinSentences} from './text';

test.each([
  ['surrounding spaces', '  abc ', 3],
  ['a surrogate pair', '🦉', 1],
  ['a combining accent', 'e\u0301', 1],
])('countCharacters handles %s', (_, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test('getInitial keeps a surrogate pair whole', () => {
  expect(getInitial('🦉 owl')).toBe('🦉');
});

test('joinSentences omits absent parts', () => {
  expect(joinSentences('Actium', undefined, 'Your pick')).toBe(
    'Actium. Your pick',
  );
});
