import type {TFunction} from 'i18next';
import {type DateInput, toLocalDate, toWallClock} from '../time';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** "Jan 5". */
export function formatShortDate(date: DateInput): string {
  return toWallClock(date).format('MMM D');
}

/** "January 5, 2027". */
export function formatLongDate(date: DateInput): string {
  return toWallClock(date).format('MMMM D, YYYY');
}

/** The number of local midnights between `from` and `to`. */
export function countCalendarDays(from: DateInput, to: DateInput): number {
  return toWallClock(to)
    .startOf('day')
    .diff(toWallClock(from).startOf('day'), 'day');
}

/** "Today", "Yesterday", "Tomorrow", "Jan 5", or "Jan 5, 2026" for a distant date. */
export function formatRelativeDate(
  t: TFunction,
  date: DateInput,
  now: DateInput,
): string {
  const localDate = toLocalDate(date);
  const dayOffset = countCalendarDays(now, localDate);
  switch (dayOffset) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return Math.abs(dayOffset) <= MAX_DAYS_WITHOUT_YEAR
        ? formatShortDate(localDate)
        : toWallClock(localDate).format('MMM D, YYYY');
  }
}
