import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {KeyValueStorage, PushPermission} from '../../shared/services';
import {REMINDER_CHANNEL_ID} from './reminders';

const HAS_REQUESTED_KEY = 'device/hasRequestedPushPermission';

/** Android 13 introduced the notification permission prompt. */
const FIRST_API_LEVEL_WITH_PROMPT = 33;

/** Android reports a permission that was never requested as denied. */
async function isBeforeAndroidPrompt(
  storage: KeyValueStorage,
): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT &&
    (await storage.getItem(HAS_REQUESTED_KEY)) === null
  );
}

export async function getPermission(
  storage: KeyValueStorage,
): Promise<PushPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isBeforeAndroidPrompt(storage)) ? 'undetermined' : 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return (await notifee.isChannelBlocked(REMINDER_CHANNEL_ID))
        ? 'denied'
        : 'granted';
  }
}

export async function requestPermission(
  storage: KeyValueStorage,
): Promise<PushPermission> {
  await notifee.requestPermission({badge: false, carPlay: false});
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission(storage);
}
