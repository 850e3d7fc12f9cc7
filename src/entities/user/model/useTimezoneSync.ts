import {useEffect} from 'react';

import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {getDeviceTimezone} from '../../../shared/time';
import {useCurrentUser, useUpdateUser} from '../api/userQueries';

/** Sends the device's time zone when it differs, on each foreground and reconnect. */
export function useTimezoneSync(): void {
  const {timezone: storedTimezone} = useCurrentUser();
  const {mutate: updateUser} = useUpdateUser();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    const timezone = getDeviceTimezone();
    if (isForeground && isOnline && timezone !== storedTimezone) {
      updateUser({timezone});
    }
  }, [isForeground, isOnline, storedTimezone, updateUser]);
}
