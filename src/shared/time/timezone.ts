import {getErrorCode} from '../api';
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

/**
 * Sends a request that names a time zone. The device's zone database may have a
 * name that the server's lacks, so an invalid request is sent again with an offset.
 */
export async function sendWithTimezone<Result>(
  sendRequest: (timezone: string) => Promise<Result>,
  timezone = getDeviceTimezone(),
): Promise<Result> {
  try {
    return await sendRequest(timezone);
  } catch (error) {
    if (getErrorCode(error) === 'invalid_request') {
      return sendRequest(getFixedOffsetTimezone());
    }
    throw error;
  }
}
