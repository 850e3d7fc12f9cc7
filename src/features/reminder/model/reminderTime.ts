import dayjs from 'dayjs';

export const DEFAULT_REMINDER_TIME = '19:00';

/** Converts HH:mm to a Date on January 1, when daylight saving skips no local time. */
export function parseReminderTime(time: string): Date {
  return dayjs(`${dayjs().year()}-01-01T${time}`).toDate();
}

/** The local time of `date` as HH:mm. */
export function serializeReminderTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}
