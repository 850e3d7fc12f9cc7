import {act} from '@testing-library/react-native';

import {
  createTestEnvironment,
  flushRequests,
  returnFromBackground,
  setOnline,
} from '../../../../dev/testing';
import {renderFeed} from '../../../../dev/testing/feed';

async function createSubscriberEnvironment() {
  const environment = createTestEnvironment();
  await environment.services.billing.buy('monthly');
  return environment;
}

async function startWithFailedUpload() {
  const environment = await createSubscriberEnvironment();
  const restoreRoute = environment.api.refuseRoute(
    'PUT /me/entitlement',
    'internal_error',
  );
  await renderFeed(environment);
  restoreRoute();
  return environment;
}

it('uploads nothing without a receipt', async () => {
  const environment = createTestEnvironment();

  await renderFeed(environment);

  expect(environment.api.listRequests('PUT /me/entitlement')).toEqual([]);
});

it('uploads the current receipt once on start', async () => {
  const environment = await createSubscriberEnvironment();

  await renderFeed(environment);

  expect(environment.api.listRequests('PUT /me/entitlement')).toHaveLength(1);
});

it('repeats a failed upload on foreground', async () => {
  const {account} = await startWithFailedUpload();

  await returnFromBackground();

  expect(account.user.isMember).toBe(true);
});

it('repeats a failed upload on reconnect', async () => {
  const environment = await startWithFailedUpload();

  await setOnline(environment, false);
  await setOnline(environment, true);

  expect(environment.account.user.isMember).toBe(true);
});

it('uploads the receipt of entitlementChanged', async () => {
  const environment = await createSubscriberEnvironment();
  await renderFeed(environment);

  await act(() => environment.services.billing.lapseSubscription());
  await flushRequests();

  expect(environment.account.user).toMatchObject({
    isMember: false,
    memberNumber: 1,
  });
});
