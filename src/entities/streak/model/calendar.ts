import dayjs from 'dayjs';

import type {Streak} from '../../../shared/api';
import {toLocalDate} from '../../../shared/time';

const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  /** YYYY-MM-DD. */
  date: string;
  isComplete: boolean;
  isToday: boolean;
  isFuture: boolean;
}

/** Returns `weekCount` whole weeks, oldest first. The last one contains today. */
export function listCalendarWeeks(
  {today, completedDates}: Pick<Streak, 'today' | 'completedDates'>,
  weekCount: number,
): CalendarDay[][] {
  const firstDay = dayjs(today)
    .startOf('week')
    .subtract(weekCount - 1, 'week');

  function createDay(dayIndex: number): CalendarDay {
    const date = toLocalDate(firstDay.add(dayIndex, 'day'));
    return {
      date,
      isComplete: completedDates.includes(date),
      isToday: date === today,
      isFuture: date > today,
    };
  }

  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, weekdayIndex) =>
      createDay(weekIndex * DAYS_PER_WEEK + weekdayIndex),
    ),
  );
}
