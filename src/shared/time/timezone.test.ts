import {changeDeviceTimezone} from '../../../dev/testing/timezone';
import {ApiError} from '../api';
import {getDeviceTimezone, sendWithTimezone} from './timezone';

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

test('a request with a refused zone name is sent again with an offset', async () => {
  changeDeviceTimezone('America/Bogota');
  const sendRequest = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('invalid_request', 'unknown timezone'));

  await sendWithTimezone(sendRequest);

  expect(sendRequest.mock.calls).toEqual([['America/Bogota'], ['Etc/GMT+5']]);
});

test('a request that fails for another reason is not sent again', async () => {
  const error = new ApiError('timeout', 'no response');
  const sendRequest = jest.fn().mockRejectedValueOnce(error);

  await expect(sendWithTimezone(sendRequest)).rejects.toBe(error);
});
