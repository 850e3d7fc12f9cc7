import type {TFunction} from 'i18next';
import {type DateInput, toLocalDate, toWallClock} from '../time';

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

/** "Today", "Yesterday", "Jan 5", or "Jan 5, 2026" for another year. */
export function formatRelativeDate(
  t: TFunction,
  date: DateInput,
  now: DateInput,
): string {
  const localDate = toLocalDate(date);
  const today = toLocalDate(now);
  const dayCount = countCalendarDays(localDate, today);
  if (dayCount === 0) {
    return t('common.today');
  }
  if (dayCount === 1) {
    return t('common.yesterday');
  }
  return toWallClock(localDate).isSame(toWallClock(today), 'year')
    ? formatShortDate(localDate)
    : toWallClock(localDate).format('MMM D, YYYY');
}
