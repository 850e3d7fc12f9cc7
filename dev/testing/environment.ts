import type {User} from '../../src/shared/api';
import {
  type ApiAccount,
  InMemoryApi,
  issueTokens,
  openLiveSocket,
} from '../api';
import {
  type Backend,
  createFakeServices,
  FAKE_TOKENS_KEY,
  type FakeServices,
  MemoryStorage,
} from '../fakes';

/** One phone and the in-memory API. Rendering the app twice on it simulates a restart. */
export interface TestEnvironment {
  api: InMemoryApi;
  /** The account of maya@example.com. */
  account: ApiAccount;
  storage: MemoryStorage;
  services: FakeServices;
}

export interface TestEnvironmentOptions {
  /** Whether the phone holds the account's tokens. True by default. */
  isSignedIn?: boolean;
  user?: Partial<User>;
}

export function createTestEnvironment({
  isSignedIn = true,
  user,
}: TestEnvironmentOptions = {}): TestEnvironment {
  const api = new InMemoryApi();
  const account = api.state.addAccount({
    displayName: 'maya_k',
    email: 'maya@example.com',
    ...user,
  });
  const storage = new MemoryStorage();
  if (isSignedIn) {
    const tokens = issueTokens(api.state, account);
    storage.items.set(FAKE_TOKENS_KEY, JSON.stringify(tokens));
  }
  const services = createFakeServices(createBackend(api), storage);
  return {api, account, storage, services};
}

function createBackend(api: InMemoryApi): Backend {
  return {
    apiUrl: 'https://api.witmark.example',
    fetch: request => api.fetch(request),
    openSocket: (_url, listeners) => openLiveSocket(api.state, listeners),
    getCurrentTime: async () => new Date(),
    // The in-memory API's receipt is the JSON of its ReceiptRequest.
    issueReceipt: async request => ({
      receipt: JSON.stringify(request),
      originalTransactionId: 'transaction-1',
    }),
    issueAppleCredential: async () => ({
      identityToken: 'identity-token',
      nonce: 'nonce',
    }),
  };
}
