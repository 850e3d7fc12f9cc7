import {
  addAuthorization,
  type ApiClient,
  createApiClient,
  createTransport,
} from '../../../shared/api';
import {createRequiredContext} from '../../../shared/context';
import type {Services} from '../../../shared/services';
import {type AccountStorage, createAccountStorage} from './accountStorage';
import type {SessionEndReason} from './sessionSlice';
import {TokenManager} from './TokenManager';

/** The signed-in user's resources on this device. Each sign-in creates a new one. */
export interface Account {
  userId: string;
  api: ApiClient;
  tokenManager: TokenManager;
  storage: AccountStorage;
}

/** `onEnd` is called when the session expires or the account is deleted. */
export function createAccount(
  userId: string,
  {config, fetch, storage, tokenStorage}: Services,
  onEnd: (reason: SessionEndReason) => void,
): Account {
  const transport = createTransport(fetch);
  const accountStorage = createAccountStorage(storage, userId);
  const tokenManager = new TokenManager({
    userId,
    tokenStorage,
    accountStorage,
    publicApi: createApiClient(config.apiUrl, transport),
    onEnd,
  });
  return {
    userId,
    api: createApiClient(
      config.apiUrl,
      addAuthorization(transport, tokenManager),
    ),
    tokenManager,
    storage: accountStorage,
  };
}

export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');
