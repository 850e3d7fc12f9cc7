import fc from 'fast-check';

import {changeDeviceTimezone} from '../../../dev/testing/timezone';
import {fromWallClock, toWallClock} from './wallClock';

const FORMAT = 'YYYY-MM-DD HH:mm';

test.each([
  ['Asia/Tokyo', '2027-01-09 00:30'],
  ['Asia/Kathmandu', '2027-01-08 21:15'],
  ['America/Los_Angeles', '2027-01-08 07:30'],
])('15:30 UTC on January 8 in %s is %s', (timezone, expected) => {
  changeDeviceTimezone(timezone);

  expect(toWallClock('2027-01-08T15:30:00Z').format(FORMAT)).toBe(expected);
});

test('a local date is not shifted by the time zone', () => {
  changeDeviceTimezone('America/Los_Angeles');

  expect(toWallClock('2027-01-08').format(FORMAT)).toBe('2027-01-08 00:00');
});

test.each(['America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'fromWallClock returns an instant with the same wall clock in %s',
  timezone => {
    changeDeviceTimezone(timezone);
    const instants = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2029-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(instants, instant => {
        const expected = toWallClock(instant);

        expect(toWallClock(fromWallClock(expected))).toEqual(expected);
      }),
      {seed: 1},
    );
  },
);
