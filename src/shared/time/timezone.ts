/** Returns the device's current IANA time zone name. */
export function getDeviceTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
