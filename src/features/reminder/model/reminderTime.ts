import {fromWallClock, toWallClock} from '../../../shared/time';

export const DEFAULT_REMINDER_TIME = '19:00';

/** Converts HH:mm to a Date on January 1, when daylight saving skips no local time. */
export function parseReminderTime(time: string): Date {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return fromWallClock(
    toWallClock(Date.now()).startOf('year').hour(hour).minute(minute),
  );
}

/** The local time of `date` as HH:mm. */
export function serializeReminderTime(date: Date): string {
  return toWallClock(date).format('HH:mm');
}
