import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useDispatch} from 'react-redux';

import {AnswerQueueProvider} from '../../entities/answer-queue';
import {
  AccountContext,
  createAccount,
  sessionEnded,
} from '../../entities/session';
import {useCurrentUserQuery} from '../../entities/user';
import {LaunchErrorScreen, LaunchScreen} from '../../screens/LaunchScreen';
import {ApiContext} from '../../shared/api';
import {useServices} from '../../shared/services';
import {createServerClock, ServerClockContext} from '../../shared/time';
import {AccountSync} from './AccountSync';
import {createPersistOptions, createQueryClient} from './queryClient';

interface AccountScopeProps {
  userId: string;
  children: ReactNode;
}

/** Provides one user's API client, storage and query cache. */
export function AccountScope({
  userId,
  children,
}: AccountScopeProps): ReactElement {
  const services = useServices();
  const dispatch = useDispatch();
  const [account] = useState(() =>
    createAccount(userId, services, reason => dispatch(sessionEnded({reason}))),
  );
  const [serverClock] = useState(createServerClock);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(account.storage),
  );

  return (
    <AccountContext value={account}>
      <ApiContext value={account.api}>
        <ServerClockContext value={serverClock}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}>
            <UserLoader>{children}</UserLoader>
          </PersistQueryClientProvider>
        </ServerClockContext>
      </ApiContext>
    </AccountContext>
  );
}

/** Mounts its children once the user is known, from the stored cache or the server. */
function UserLoader({children}: {children: ReactNode}): ReactElement {
  const {data: user, error, refetch} = useCurrentUserQuery();
  if (user) {
    return (
      <AnswerQueueProvider>
        <AccountSync>{children}</AccountSync>
      </AnswerQueueProvider>
    );
  }
  return error ? (
    <LaunchErrorScreen error={error} onRetry={refetch} />
  ) : (
    <LaunchScreen />
  );
}
