import type {TFunction} from 'i18next';

const MS_PER_MINUTE = 60_000;
const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;
const MAX_EXACT_DAY_COUNT = 99;

/** "14 h 19 min" or "5 min". Rounds up, so a running countdown never reads 0. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / MS_PER_MINUTE));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours === 0
    ? t('common.duration.minutes', {minutes})
    : t('common.duration.hoursAndMinutes', {hours, minutes});
}

/** A review interval: "8 days", "5 months" or "2 years". */
export function formatInterval(t: TFunction, dayCount: number): string {
  if (dayCount <= MAX_EXACT_DAY_COUNT) {
    return t('common.duration.days', {count: dayCount});
  }
  if (dayCount < 2 * DAYS_PER_YEAR) {
    return t('common.duration.months', {
      count: Math.round(dayCount / DAYS_PER_MONTH),
    });
  }
  return t('common.duration.years', {
    count: Math.round(dayCount / DAYS_PER_YEAR),
  });
}
