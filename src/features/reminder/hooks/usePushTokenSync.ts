import {useEffect, useRef} from 'react';

import {useApi} from '../../../shared/api';
import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {useServices} from '../../../shared/services';
import {usePushPermission} from '../api/permissionQueries';

/** Sends the device's push token, if it has one, once per start and when it changes. */
export function usePushTokenSync(): void {
  const api = useApi();
  const {push} = useServices();
  const permission = usePushPermission();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const sentToken = useRef<string | null>(null);

  useEffect(() => {
    async function sendToken(): Promise<void> {
      const token = await push.getToken();
      if (token !== null && token !== sentToken.current) {
        await api.PUT('/me/push-token', {body: {token}});
        sentToken.current = token;
      }
    }

    if (permission === 'granted' && isForeground && isOnline) {
      // The next foreground or reconnect repeats a request that fails.
      sendToken().catch(() => undefined);
    }
  }, [api, isForeground, isOnline, permission, push]);
}
