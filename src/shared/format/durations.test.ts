import {createI18n} from '../i18n';
import {formatDuration, formatInterval} from './durations';

const {t} = createI18n();

test.each([
  [-5000, '0 min'],
  [1, '1 min'],
  [3_599_000, '1 h 0 min'],
  [51_540_000, '14 h 19 min'],
])('a duration of %d ms reads "%s"', (durationMs, expected) => {
  expect(formatDuration(t, durationMs)).toBe(expected);
});

test.each([
  [1, '1 day'],
  [99, '99 days'],
  [100, '3 months'],
  [729, '24 months'],
  [730, '2 years'],
])('an interval of %d days reads "%s"', (dayCount, expected) => {
  expect(formatInterval(t, dayCount)).toBe(expected);
});
