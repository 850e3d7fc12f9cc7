import dayjs from 'dayjs';
import type {TFunction} from 'i18next';

/** A Date, epoch milliseconds, an RFC 3339 time or a local "YYYY-MM-DD" date. */
export type DateInput = Date | number | string;

/** "Jan 5". */
export function formatShortDate(date: DateInput): string {
  return dayjs(date).format('MMM D');
}

/** "January 5, 2027". */
export function formatLongDate(date: DateInput): string {
  return dayjs(date).format('MMMM D, YYYY');
}

/** "7:30 PM". */
export function formatTime(date: DateInput): string {
  return dayjs(date).format('h:mm A');
}

/** The number of local midnights between `from` and `to`. */
export function countCalendarDays(from: DateInput, to: DateInput): number {
  return Math.round(
    dayjs(to).startOf('day').diff(dayjs(from).startOf('day'), 'day', true),
  );
}

/** "Today", "Yesterday", "Jan 5", or "Jan 5, 2026" for another year. */
export function formatRelativeDate(
  t: TFunction,
  date: DateInput,
  now: DateInput,
): string {
  const dayCount = countCalendarDays(date, now);
  if (dayCount === 0) {
    return t('common.today');
  }
  if (dayCount === 1) {
    return t('common.yesterday');
  }
  return dayjs(date).isSame(now, 'year')
    ? formatShortDate(date)
    : dayjs(date).format('MMM D, YYYY');
}
