import {
  formatDelta,
  formatNumber,
  formatOrdinal,
  formatPercent,
} from './numbers';

test.each([
  [1262, '1,262'],
  [-0.2, '0'],
  [-1500, '\u22121,500'],
])('formatNumber(%d) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [14, '+14'],
  [-13, '\u221213'],
  [0, '0'],
])('formatDelta(%d) is %s', (delta, expected) => {
  expect(formatDelta(delta)).toBe(expected);
});

test.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [21, '21st'],
  [113, '113th'],
  [1042, '1,042nd'],
])('formatOrdinal(%d) is %s', (value, expected) => {
  expect(formatOrdinal(value)).toBe(expected);
});

test('formatPercent rounds to a whole percentage', () => {
  expect(formatPercent(27 / 46)).toBe('59%');
});
