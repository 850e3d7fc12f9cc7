import {
  focusManager,
  useMutation,
  useMutationState,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsDayComplete} from '../../../entities/answer-queue';
import {useCurrentUser} from '../../../entities/user';
import {useServices} from '../../../shared/services';
import {usePushPermission} from '../api/permissionQueries';

const SCHEDULE_KEY = ['reminderSchedule'];

interface Schedule {
  /** HH:mm, or null for no reminders. */
  time: string | null;
  shouldSkipToday: boolean;
}

/** Keeps the device's scheduled reminders equal to the signed-in user's setting. */
export function useReminderSync(): void {
  const {t} = useTranslation();
  const {push} = useServices();
  const {reminderTime} = useCurrentUser();
  const permission = usePushPermission();
  const isDayComplete = useIsDayComplete();

  const {mutate: applySchedule} = useMutation({
    mutationKey: SCHEDULE_KEY,
    mutationFn: ({time, shouldSkipToday}: Schedule) =>
      time === null
        ? push.cancelDaily()
        : push.scheduleDaily(time, {
            title: t('reminder.notification.title'),
            body: t('reminder.notification.body'),
            channelName: t('reminder.notification.channelName'),
            shouldSkipToday,
          }),
  });

  // The cleanup cancels nothing: reminders must outlive the React tree.
  useEffect(() => {
    if (permission === undefined) {
      return;
    }
    const schedule = {
      time: permission === 'granted' ? reminderTime : null,
      shouldSkipToday: isDayComplete,
    };
    applySchedule(schedule);
    // Each foreground extends the rolling schedule and applies a new time zone.
    return focusManager.subscribe(isForeground => {
      if (isForeground) {
        applySchedule(schedule);
      }
    });
  }, [applySchedule, isDayComplete, permission, reminderTime]);
}

/** True if the device refused the latest schedule. */
export function useHasScheduleFailed(): boolean {
  const statuses = useMutationState({
    filters: {mutationKey: SCHEDULE_KEY},
    select: mutation => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}

/** Cancels all reminders at mount. The app calls it whenever nobody is signed in. */
export function useReminderCancellation(): void {
  const {push} = useServices();
  useEffect(() => {
    // The next signed-out start repeats a cancellation that fails.
    push.cancelDaily().catch(() => undefined);
  }, [push]);
}
