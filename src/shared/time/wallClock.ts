// Hermes caches the UTC offset at launch, so after travel `Date` and `dayjs()`
// keep the previous time zone. A new Intl formatter uses the current one.
import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A Date, epoch milliseconds, an RFC 3339 time or a local "YYYY-MM-DD" date. */
export type DateInput = Date | number | string;

const MS_PER_DAY = 86_400_000;
const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const NUMERIC_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hour12: false,
};

/**
 * The date and time that the device's clock shows at `time`. The result is in
 * UTC mode, for formatting and calendar arithmetic; it is not an instant.
 */
export function toWallClock(time: DateInput): Dayjs {
  if (typeof time === 'string' && LOCAL_DATE_PATTERN.test(time)) {
    return dayjs.utc(time);
  }
  const instant = new Date(time);
  const [month = 1, day, year = 0, hour = 0, minute, second] =
    new Intl.DateTimeFormat('en-US', NUMERIC_FIELDS)
      .format(instant)
      .split(/\D+/)
      .map(Number);
  return dayjs.utc(
    Date.UTC(
      year,
      month - 1,
      day,
      // Midnight is formatted as hour 24.
      hour % 24,
      minute,
      second,
      instant.getUTCMilliseconds(),
    ),
  );
}

export function getUtcOffsetMs(timeMs: number): number {
  return toWallClock(timeMs).valueOf() - timeMs;
}

/**
 * The first instant at which the device's clock shows `wallClock`. A time that
 * daylight saving skips is delayed by the length of the gap.
 */
export function fromWallClock(wallClock: Dayjs): Date {
  const wallClockMs = wallClock.valueOf();
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs - MS_PER_DAY);
  const correctedMs = wallClockMs - getUtcOffsetMs(estimateMs);
  const isSkipped = !toWallClock(correctedMs).isSame(wallClock);
  return new Date(isSkipped ? estimateMs : correctedMs);
}
