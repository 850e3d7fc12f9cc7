import notifee from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import type {KeyValueStorage, Push} from '../../shared/services';
import {getPermission, requestPermission} from './permission';
import {cancelReminders, replaceReminders} from './reminders';

export function createPush(storage: KeyValueStorage): Push {
  // Notifee requires a handler, although a reminder only opens the app.
  notifee.onBackgroundEvent(async () => {});

  // Overlapping calls would leave the earlier call's reminders scheduled.
  const mutex = new Mutex();

  return {
    getPermission: () => getPermission(storage),
    requestPermission: () => requestPermission(storage),
    // Reminders are local, so the app registers with no remote push service.
    getToken: async () => null,
    scheduleDaily: (time, options) =>
      mutex.runExclusive(() => replaceReminders(time, options)),
    cancelDaily: () => mutex.runExclusive(cancelReminders),
  };
}
