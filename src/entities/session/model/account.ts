import {
  addAuthorization,
  type ApiClient,
  createApiClient,
  createTransport,
} from '../../../shared/api';
import {createRequiredContext} from '../../../shared/context';
import type {Services} from '../../../shared/services';
import {type AccountStorage, createAccountStorage} from './accountStorage';
import {TokenManager} from './TokenManager';

/** The signed-in user's resources on this device. Each sign-in creates a new one. */
export interface Account {
  userId: string;
  api: ApiClient;
  tokenManager: TokenManager;
  storage: AccountStorage;
}

/** `onExpire` is called when the server rejects the refresh token. */
export function createAccount(
  userId: string,
  {config, fetch, storage, tokenStorage}: Services,
  onExpire: () => void,
): Account {
  const transport = createTransport(fetch);
  const tokenManager = new TokenManager({
    userId,
    tokenStorage,
    publicApi: createApiClient(config.apiUrl, transport),
    onExpire,
  });
  return {
    userId,
    api: createApiClient(
      config.apiUrl,
      addAuthorization(transport, tokenManager),
    ),
    tokenManager,
    storage: createAccountStorage(storage, userId),
  };
}

export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');
