import {issueTokens} from '../../../../dev/api';
import {createTestEnvironment} from '../../../../dev/testing/environment';
import {REQUEST_TIMEOUT_MS} from '../../../shared/api';
import {createAccount} from './account';

function setUp() {
  const {api, account: apiAccount, services} = createTestEnvironment();
  const onEnd = jest.fn();
  const account = createAccount(apiAccount.user.id, services, onEnd);
  return {api, account, services, onEnd};
}

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const {api, account} = setUp();
    api.state.accessTokens.clear();

    await Promise.all([account.api.GET('/me'), account.api.GET('/ratings')]);

    expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('is replaced in the keychain', async () => {
    const {api, account, services} = setUp();
    api.state.accessTokens.clear();

    await account.api.GET('/me');

    const tokens = await services.tokenStorage.load();
    expect([...api.state.accessTokens.keys()]).toEqual([tokens?.accessToken]);
  });

  it('does not lose the request body', async () => {
    const {api, account} = setUp();
    api.state.accessTokens.clear();

    const {data} = await account.api.PATCH('/me', {
      body: {reminderTime: '19:30'},
    });

    expect(data?.reminderTime).toBe('19:30');
  });
});

describe('a refresh', () => {
  it('ends the session when the server rejects it', async () => {
    const {api, account, services, onEnd} = setUp();
    api.state.accessTokens.clear();
    api.state.refreshTokens.clear();

    await expect(account.api.GET('/me')).rejects.toMatchObject({
      code: 'unauthorized',
    });

    expect(onEnd.mock.calls).toEqual([['expired']]);
    expect(await services.tokenStorage.load()).toBeNull();
  });

  it('keeps the session when it times out', async () => {
    const {api, account, onEnd} = setUp();
    api.state.accessTokens.clear();
    api.stallRoute('POST /auth/refresh');

    const outcome = account.api.GET('/me').catch(error => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({code: 'timeout'});
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('keeps the session when a proxy answers 401', async () => {
    const {api, account, onEnd} = setUp();
    api.state.accessTokens.clear();
    api.interceptRoute(
      'POST /auth/refresh',
      () => new Response('<h1>Hotel Wi-Fi</h1>', {status: 401}),
    );

    await expect(account.api.GET('/me')).rejects.toMatchObject({
      code: 'unexpected_response',
    });

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('stores no tokens when it completes after a sign-out', async () => {
    const {api, account, services} = setUp();
    api.state.accessTokens.clear();
    api.refuseRoute('POST /auth/sign-out', 'service_unavailable');
    const resumeRefresh = api.stallRoute('POST /auth/refresh');
    const outcome = account.api.GET('/me').catch(error => error);
    await jest.advanceTimersByTimeAsync(0);

    await account.tokenManager.revokeTokens();
    resumeRefresh();
    await outcome;

    expect(await services.tokenStorage.load()).toBeNull();
  });
});

describe('signing out', () => {
  it('revokes the refresh token', async () => {
    const {api, account} = setUp();

    await account.tokenManager.revokeTokens();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.state.refreshTokens.size).toBe(0);
  });

  it('works offline', async () => {
    const {account, services} = setUp();
    services.network.setOnline(false);

    await account.tokenManager.revokeTokens();

    expect(await services.tokenStorage.load()).toBeNull();
  });
});

it('sends no request with the tokens of another user', async () => {
  const {api, account, services} = setUp();
  const otherAccount = api.state.addAccount({email: 'leo@example.com'});
  await services.tokenStorage.save(issueTokens(api.state, otherAccount));

  await expect(account.api.GET('/me')).rejects.toMatchObject({
    code: 'unauthorized',
  });

  expect(api.requests).toEqual([]);
});
