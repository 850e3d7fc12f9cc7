export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface ReminderOptions {
  title: string;
  body: string;
  /** The name of the Android notification channel. */
  channelName: string;
  /** Omits today's reminder, because the day is complete. */
  shouldSkipToday: boolean;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves null when the device has no remote push token. */
  getToken(): Promise<string | null>;
  /** Replaces all scheduled reminders. `time` is the local time as HH:mm. */
  scheduleDaily(time: string, options: ReminderOptions): Promise<void>;
  cancelDaily(): Promise<void>;
}
