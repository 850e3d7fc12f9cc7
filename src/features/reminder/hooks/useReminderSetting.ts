import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser, useUpdateUser} from '../../../entities/user';
import {describeFailure, useSnackbar} from '../../../shared/ui';
import {
  usePushPermission,
  useRequestPushPermission,
} from '../api/permissionQueries';
import {DEFAULT_REMINDER_TIME} from '../model/reminderTime';

interface ReminderSetting {
  /** HH:mm, or null while this device shows no reminder. */
  time: string | null;
  setTime(time: string): void;
  setIsOn(isOn: boolean): void;
}

/** A change shows at once, and reverts with a message if it cannot be saved. */
export function useReminderSetting(): ReminderSetting {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const {reminderTime: savedTime} = useCurrentUser();
  const {mutateAsync: updateUser} = useUpdateUser();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  // The server stores no time for a reminder that is off.
  const [previousTime, setPreviousTime] = useState(DEFAULT_REMINDER_TIME);

  const change = useMutation({
    mutationFn: async (reminderTime: string | null) => {
      if (
        permission === 'granted' ||
        (await requestPermission()) === 'granted'
      ) {
        await updateUser({reminderTime});
      }
    },
    onError: error =>
      showSnackbar(
        t('reminder.saveFailed', {advice: describeFailure(t, error).message}),
      ),
  });
  const time = change.isPending ? change.variables : savedTime;

  function setIsOn(isOn: boolean): void {
    const latestTime = time ?? previousTime;
    setPreviousTime(latestTime);
    change.mutate(isOn ? latestTime : null);
  }

  return {
    time: permission === 'granted' ? time : null,
    setTime: change.mutate,
    setIsOn,
  };
}
