import {fromWallClock, toWallClock} from '../../shared/time';

/** iOS keeps at most 64 pending notifications. */
export const SCHEDULED_DAY_COUNT = 30;

/** Notifee throws if a timestamp has passed by the time that it is validated. */
const MIN_LEAD_TIME_MS = 1000;

/**
 * Lists the upcoming moments at which the local clock shows `time` (HH:mm).
 * Each is built from calendar fields, so daylight saving does not shift it.
 */
export function listReminderDates(
  time: string,
  now: Date,
  shouldSkipToday: boolean,
): Date[] {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const today = toWallClock(now).startOf('day').hour(hour).minute(minute);
  const dates = Array.from({length: SCHEDULED_DAY_COUNT}, (_, dayOffset) =>
    fromWallClock(today.add(dayOffset, 'day')),
  );
  return dates
    .slice(shouldSkipToday ? 1 : 0)
    .filter(date => date.getTime() - now.getTime() > MIN_LEAD_TIME_MS);
}
