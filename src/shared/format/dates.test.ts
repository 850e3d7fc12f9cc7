import {changeDeviceTimezone} from '../../../dev/testing/timezone';
import {createI18n} from '../i18n';
import {countCalendarDays, formatRelativeDate} from './dates';

const {t} = createI18n();

test('two minutes across midnight are one calendar day', () => {
  expect(
    countCalendarDays('2027-01-07T23:59:00Z', '2027-01-08T00:01:00Z'),
  ).toBe(1);
});

test.each([
  ['2027-01-08T00:00:00Z', 'Today'],
  ['2027-01-07T23:59:00Z', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2026-07-12', 'Jul 12'],
  ['2026-07-11', 'Jul 11, 2026'],
])('on January 8, 2027, %s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(t, date, '2027-01-08T09:00:00Z')).toBe(expected);
});

test('"Yesterday" follows the current time zone', () => {
  changeDeviceTimezone('Asia/Tokyo');

  expect(
    formatRelativeDate(t, '2027-01-08T09:00:00Z', '2027-01-08T16:00:00Z'),
  ).toBe('Yesterday');
});
