import {mixColors, withOpacity} from './colorMath';

test.each([
  [0, '#000A14'],
  [0.5, '#80050A'],
  [1, '#FF0000'],
])('mixColors at ratio %d is %s', (ratio, expected) => {
  expect(mixColors('#000A14', '#FF0000', ratio)).toBe(expected);
});

test('withOpacity appends a two-digit alpha channel', () => {
  expect(withOpacity('#112233', 0.02)).toBe('#11223305');
});
