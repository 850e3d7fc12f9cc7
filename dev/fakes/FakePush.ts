import type {
  Push,
  PushPermission,
  ReminderOptions,
} from '../../src/shared/services';

export class FakePush implements Push {
  permission: PushPermission = 'undetermined';
  /** What the user chooses in the permission prompt. */
  promptResult: PushPermission = 'granted';
  scheduledReminder: (ReminderOptions & {time: string}) | null = null;

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async getToken(): Promise<string | null> {
    return this.permission === 'granted' ? 'fake-push-token' : null;
  }

  async scheduleDaily(time: string, options: ReminderOptions): Promise<void> {
    this.scheduledReminder = {time, ...options};
  }

  async cancelDaily(): Promise<void> {
    this.scheduledReminder = null;
  }
}
