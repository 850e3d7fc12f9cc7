import fc from 'fast-check';
import {changeDeviceTimezone} from '../../../dev/testing/timezone';
import {listReminderDates, SCHEDULED_DAY_COUNT} from './reminderDates';

function listFirstTwo(time: string, now: string, shouldSkipToday = false) {
  return listReminderDates(time, new Date(now), shouldSkipToday).slice(0, 2);
}

test('starts today when the time is ahead', () => {
  expect(listFirstTwo('19:00', '2027-01-08T18:59Z')[0]).toEqual(
    new Date('2027-01-08T19:00Z'),
  );
});

test('starts tomorrow when the time has passed', () => {
  expect(listFirstTwo('19:00', '2027-01-08T19:00Z')[0]).toEqual(
    new Date('2027-01-09T19:00Z'),
  );
});

test.each(['2027-01-08T09:00Z', '2027-01-08T22:00Z'])(
  'skips only today at %s',
  now => {
    expect(listFirstTwo('19:00', now, true)[0]).toEqual(
      new Date('2027-01-09T19:00Z'),
    );
  },
);

test('keeps the local time after travel without a restart', () => {
  changeDeviceTimezone('Asia/Tokyo');

  expect(listFirstTwo('19:00', '2027-01-08T18:00Z')[0]).toEqual(
    new Date('2027-01-09T19:00+09:00'),
  );
});

describe('in New York', () => {
  beforeEach(() => changeDeviceTimezone('America/New_York'));

  test('keeps the local time when daylight saving starts', () => {
    expect(listFirstTwo('19:00', '2027-03-13T12:00-05:00')).toEqual([
      new Date('2027-03-13T19:00-05:00'),
      new Date('2027-03-14T19:00-04:00'),
    ]);
  });

  test('keeps the local time when daylight saving ends', () => {
    expect(listFirstTwo('19:00', '2027-11-06T12:00-04:00')).toEqual([
      new Date('2027-11-06T19:00-04:00'),
      new Date('2027-11-07T19:00-05:00'),
    ]);
  });

  test('delays a nonexistent time by an hour, on that day only', () => {
    expect(listFirstTwo('02:30', '2027-03-14T00:00-05:00')).toEqual([
      new Date('2027-03-14T03:30-04:00'),
      new Date('2027-03-15T02:30-04:00'),
    ]);
  });

  test('lists a repeated time once', () => {
    expect(listFirstTwo('01:30', '2027-11-07T00:00-04:00')).toEqual([
      new Date('2027-11-07T01:30-04:00'),
      new Date('2027-11-08T01:30-05:00'),
    ]);
  });
});

test.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])(
  'every later day has a reminder at 08:15 in %s',
  timezone => {
    changeDeviceTimezone(timezone);
    const timeFormat = new Intl.DateTimeFormat('en-GB', {timeStyle: 'short'});
    const moments = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2029-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(moments, now => {
        const times = listReminderDates('08:15', now, true).map(date =>
          timeFormat.format(date),
        );

        expect(times).toEqual(Array(SCHEDULED_DAY_COUNT - 1).fill('08:15'));
      }),
      {seed: 1, numRuns: 30},
    );
  },
);
