import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectSession, useRestoreSession} from '../../entities/session';
import {useInvitationListener} from '../../features/guilds';
import {useReminderCancellation} from '../../features/reminder';
import {LaunchScreen} from '../../screens/LaunchScreen';
import {ApiContext, createApiClient, createTransport} from '../../shared/api';
import {useServices, useSharedFileDeletion} from '../../shared/services';
import {AccountScope} from './AccountScope';
import {createQueryClient} from './queryClient';

/** Remounts its children with a new API client and cache whenever the user changes. */
export function SessionScope({children}: {children: ReactNode}): ReactElement {
  useRestoreSession();
  useInvitationListener();
  const session = useSelector(selectSession);

  switch (session.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignedOutScope>{children}</SignedOutScope>;
    case 'signedIn':
      return (
        <AccountScope key={session.userId} userId={session.userId}>
          {children}
        </AccountScope>
      );
  }
}

function SignedOutScope({children}: {children: ReactNode}): ReactElement {
  useReminderCancellation();
  useSharedFileDeletion();
  const {config, fetch} = useServices();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() =>
    createApiClient(config.apiUrl, createTransport(fetch)),
  );
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
