import dayjs from 'dayjs';
import fc from 'fast-check';

import {toLocalDate} from '../../../shared/time';
import {listCalendarWeeks} from './calendar';

function addDays(date: string, dayCount: number) {
  return toLocalDate(dayjs(date).add(dayCount, 'day'));
}

const calendarArbitrary = fc
  .tuple(
    fc.nat(4000),
    fc.uniqueArray(fc.nat(83)),
    fc.integer({min: 1, max: 12}),
  )
  .map(([dayIndex, completedDaysAgo, weekCount]) => {
    const today = addDays('2024-01-01', dayIndex);
    const completedDates = completedDaysAgo
      .map(daysAgo => addDays(today, -daysAgo))
      .sort();
    const weeks = listCalendarWeeks({today, completedDates}, weekCount);
    return {today, completedDates, weekCount, weeks, days: weeks.flat()};
  });

test('the calendar has whole weeks from Sunday to Saturday', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({weeks, weekCount}) => {
      expect(
        weeks.map(week => week.map(({date}) => dayjs(date).day())),
      ).toEqual(Array(weekCount).fill([0, 1, 2, 3, 4, 5, 6]));
    }),
    {seed: 1},
  );
});

test('its dates are consecutive', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({days}) => {
      expect(days.map(({date}) => date)).toEqual(
        days.map((_, index) => addDays(days[0]!.date, index)),
      );
    }),
    {seed: 1},
  );
});

test('today is in the last week', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({weeks, today}) => {
      expect(weeks.at(-1)!.filter(day => day.isToday)).toMatchObject([
        {date: today, isFuture: false},
      ]);
    }),
    {seed: 1},
  );
});

test('it marks exactly the completed dates that it covers', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({days, completedDates}) => {
      expect(days.filter(day => day.isComplete).map(({date}) => date)).toEqual(
        completedDates.filter(date => date >= days[0]!.date),
      );
    }),
    {seed: 1},
  );
});
