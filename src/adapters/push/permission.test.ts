import storage from '@react-native-async-storage/async-storage/jest';
import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {getPermission, requestPermission} from './permission';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function setDevice(
  os: 'ios' | 'android',
  version: number,
  authorizationStatus: AuthorizationStatus,
) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({authorizationStatus} as NotificationSettings);
}

beforeEach(() => storage.clear());

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)('%s on iOS is %s', async (status, expected) => {
  setDevice('ios', 26, AuthorizationStatus[status]);

  expect(await getPermission(storage)).toBe(expected);
});

test('a fresh install on Android 13 is undetermined', async () => {
  setDevice('android', 33, AuthorizationStatus.DENIED);

  expect(await getPermission(storage)).toBe('undetermined');
});

test('a refused prompt on Android 13 stays denied', async () => {
  setDevice('android', 33, AuthorizationStatus.DENIED);

  await requestPermission(storage);

  expect(await getPermission(storage)).toBe('denied');
});

test('an accepted prompt resolves granted', async () => {
  setDevice('android', 33, AuthorizationStatus.DENIED);
  jest.mocked(notifee.requestPermission).mockImplementationOnce(() => {
    setDevice('android', 33, AuthorizationStatus.AUTHORIZED);
    return notifee.getNotificationSettings();
  });

  expect(await requestPermission(storage)).toBe('granted');
});

test('disabled notifications on Android 12, which has no prompt, are denied', async () => {
  setDevice('android', 32, AuthorizationStatus.DENIED);

  expect(await getPermission(storage)).toBe('denied');
});

test('a blocked reminder channel is denied', async () => {
  setDevice('android', 33, AuthorizationStatus.AUTHORIZED);
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await getPermission(storage)).toBe('denied');
});
