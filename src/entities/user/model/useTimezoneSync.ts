import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {getDeviceTimezone, sendWithTimezone} from '../../../shared/time';
import {invalidateStreak} from '../../streak';
import {useCurrentUser, useUserMutation} from '../api/userQueries';

/** Sends the device's time zone when it differs, on each foreground and reconnect. */
export function useTimezoneSync(): void {
  const queryClient = useQueryClient();
  const {timezone: storedTimezone} = useCurrentUser();
  const {mutate: sendTimezone} = useUserMutation(api =>
    sendWithTimezone(timezone => api.PATCH('/me', {body: {timezone}})),
  );
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && isOnline && getDeviceTimezone() !== storedTimezone) {
      sendTimezone(undefined, {onSuccess: () => invalidateStreak(queryClient)});
    }
  }, [isForeground, isOnline, queryClient, sendTimezone, storedTimezone]);
}
