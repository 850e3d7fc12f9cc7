import {getUtcOffsetMs} from './wallClock';

const MS_PER_HOUR = 3_600_000;

/** Matches "GMT+03:00", "GMT+0300", "+03:00" and "Etc/Unknown", which the server refuses. */
const NON_IANA_NAME_PATTERN = /^(GMT|UTC)?[+-]|Unknown/;

/** The nearest whole-hour zone. The sign in an Etc/GMT name is inverted. */
function getFixedOffsetTimezone(): string {
  const offsetHours = Math.round(getUtcOffsetMs(Date.now()) / MS_PER_HOUR);
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Returns the device's current IANA time zone name. */
export function getDeviceTimezone(): string {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  return NON_IANA_NAME_PATTERN.test(timeZone)
    ? getFixedOffsetTimezone()
    : timeZone;
}
