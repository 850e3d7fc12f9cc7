import {changeDeviceTimezone} from '../../../dev/testing/timezone';
import {getDeviceTimezone} from './timezone';

test.each([
  ['Asia/Kolkata', 'Asia/Kolkata', 'Asia/Kolkata'],
  ['GMT+03:00', 'Africa/Nairobi', 'Etc/GMT-3'],
  ['+03:00', 'Africa/Nairobi', 'Etc/GMT-3'],
  ['GMT-0500', 'America/Bogota', 'Etc/GMT+5'],
  ['Etc/Unknown', 'UTC', 'Etc/GMT+0'],
])(
  'the name %s with the offset of %s is sent as %s',
  (reportedName, offsetTimezone, expected) => {
    changeDeviceTimezone(offsetTimezone);
    jest.mocked(Intl.DateTimeFormat).mockReturnValueOnce({
      resolvedOptions: () => ({timeZone: reportedName}),
    } as Intl.DateTimeFormat);

    expect(getDeviceTimezone()).toBe(expected);
  },
);
