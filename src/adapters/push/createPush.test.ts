import storage from '@react-native-async-storage/async-storage/jest';
import {AlarmType, type TimestampTrigger} from '@notifee/react-native';
import {NativeModules, Platform} from 'react-native';
import {createPush} from './createPush';
import {SCHEDULED_DAY_COUNT} from './reminderDates';

// Only the native module is replaced, so Notifee validates every argument.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const options = {
  title: 'Witmark',
  body: 'Your questions are ready.',
  channelName: 'Reminders',
  shouldSkipToday: false,
};
let triggers: TimestampTrigger[] = [];

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T06:00Z')});
  triggers = [];
  Object.assign(nativeModule, {
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (_notification, trigger) =>
      triggers.push(trigger),
    ),
    cancelAllNotifications: async () => {
      triggers = [];
    },
  });
});

function listScheduledHours() {
  return triggers.map(({timestamp}) => new Date(timestamp).getHours());
}

test('schedules one trigger per day', async () => {
  await createPush(storage).scheduleDaily('19:00', options);

  expect(listScheduledHours()).toEqual(Array(SCHEDULED_DAY_COUNT).fill(19));
});

test('uses one-time alarms that need no exact-alarm permission', async () => {
  await createPush(storage).scheduleDaily('19:00', options);

  expect(triggers[0]).toMatchObject({
    repeatFrequency: -1,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('shows the given text with the platform’s presentation', async () => {
  await createPush(storage).scheduleDaily('19:00', options);

  expect(nativeModule.createTriggerNotification.mock.lastCall[0]).toMatchObject(
    {
      title: options.title,
      body: options.body,
      [Platform.OS]: Platform.select({
        ios: {sound: 'default'},
        android: {
          channelId: 'daily-reminder',
          smallIcon: 'ic_notification',
          pressAction: {launchActivity: 'default'},
        },
      }),
    },
  );
});

test('omits today on request', async () => {
  await createPush(storage).scheduleDaily('19:00', {
    ...options,
    shouldSkipToday: true,
  });

  expect(triggers[0]?.timestamp).toBe(Date.parse('2027-01-09T19:00Z'));
});

test('keeps only the later of two overlapping schedules', async () => {
  const push = createPush(storage);

  await Promise.all([
    push.scheduleDaily('19:00', options),
    push.scheduleDaily('08:00', options),
  ]);

  expect(listScheduledHours()).toEqual(Array(SCHEDULED_DAY_COUNT).fill(8));
});

test('cancelDaily also removes a schedule in progress', async () => {
  const push = createPush(storage);

  await Promise.all([push.scheduleDaily('19:00', options), push.cancelDaily()]);

  expect(triggers).toEqual([]);
});

test('has no remote token', async () => {
  expect(await createPush(storage).getToken()).toBeNull();
});
