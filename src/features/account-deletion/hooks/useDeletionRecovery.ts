import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {
  accountDeleted,
  selectSession,
  useAccount,
} from '../../../entities/session';
import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {
  eraseIfDeletionPending,
  resolvePendingDeletion,
} from '../model/deletion';

type SessionState = Parameters<typeof selectSession>[0];

/** Completes a deletion on this device after the response to `DELETE /me` was lost. */
export function useDeletionRecovery(): void {
  const account = useAccount();
  const store = useStore<SessionState>();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && isOnline) {
      // The next foreground or reconnect repeats a request that fails.
      resolvePendingDeletion(account).catch(() => undefined);
    }
  }, [account, isForeground, isOnline]);

  useEffect(() => {
    async function eraseDeletedAccount(): Promise<void> {
      const session = selectSession(store.getState());
      if (session.status !== 'signedOut') {
        return;
      }
      const wasPending = await eraseIfDeletionPending(account);
      // Only a 401 proves the deletion. After a sign-out its result stays unknown.
      if (wasPending && session.reason === 'expired') {
        store.dispatch(accountDeleted());
      }
    }

    // The end of the session unmounts this hook.
    return () => {
      eraseDeletedAccount().catch(() => undefined);
    };
  }, [account, store]);
}
