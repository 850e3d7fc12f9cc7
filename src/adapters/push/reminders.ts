import notifee, {AlarmType, TriggerType} from '@notifee/react-native';
import type {ReminderOptions} from '../../shared/services';
import {listReminderDates} from './reminderDates';

export const REMINDER_CHANNEL_ID = 'daily-reminder';

async function createReminder(
  date: Date,
  {title, body}: ReminderOptions,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      title,
      body,
      android: {
        channelId: REMINDER_CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      // This alarm fires in Doze mode and needs no exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Also removes delivered reminders. The app has no other notifications. */
export function cancelReminders(): Promise<void> {
  return notifee.cancelAllNotifications();
}

/**
 * Schedules one trigger per day. A repeating trigger cannot skip today on iOS,
 * and on Android it shifts by an hour when daylight saving changes.
 */
export async function replaceReminders(
  time: string,
  options: ReminderOptions,
): Promise<void> {
  await notifee.createChannel({
    id: REMINDER_CHANNEL_ID,
    name: options.channelName,
    sound: 'default',
  });
  await cancelReminders();
  for (const date of listReminderDates(
    time,
    new Date(),
    options.shouldSkipToday,
  )) {
    await createReminder(date, options);
  }
}
