import {
  createTestEnvironment,
  returnFromBackground,
} from '../../../../dev/testing';
import {renderFeed} from '../../../../dev/testing/feed';

function createPermittedEnvironment() {
  const environment = createTestEnvironment();
  environment.services.push.permission = 'granted';
  return environment;
}

it('sends an unchanged token once', async () => {
  const environment = createPermittedEnvironment();

  await renderFeed(environment);
  await returnFromBackground();

  expect(environment.api.listRequests('PUT /me/push-token')).toMatchObject([
    {body: {token: 'fake-push-token'}},
  ]);
});

it('sends nothing from a device without a token', async () => {
  const environment = createPermittedEnvironment();
  environment.services.push.getToken = async () => null;

  await renderFeed(environment);

  expect(environment.api.listRequests('PUT /me/push-token')).toEqual([]);
});

it('repeats a failed request on foreground', async () => {
  const environment = createPermittedEnvironment();
  const restoreRoute = environment.api.refuseRoute(
    'PUT /me/push-token',
    'internal_error',
  );
  await renderFeed(environment);

  restoreRoute();
  await returnFromBackground();

  expect(environment.account.pushToken).toBe('fake-push-token');
});
