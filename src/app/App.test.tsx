import {screen, userEvent} from '@testing-library/react-native';

import {
  advanceTime,
  createTestEnvironment,
  renderApp,
  setAppState,
} from '../../dev/testing';
import {REQUEST_TIMEOUT_MS} from '../shared/api';

const ONE_MINUTE_MS = 60_000;

it('resumes a stored session on the feed', async () => {
  await renderApp(createTestEnvironment());

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('starts offline from the stored user', async () => {
  const environment = createTestEnvironment();
  await renderApp(environment);
  await screen.findByRole('tab', {name: 'Feed'});
  await advanceTime(ONE_MINUTE_MS);
  screen.unmount();

  environment.services.network.setOnline(false);
  await renderApp(environment);

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeOnTheScreen();
});

it('offers a retry when the first load times out', async () => {
  const environment = createTestEnvironment();
  const restoreRoute = environment.api.stallRoute('GET /me');
  await renderApp(environment);
  await advanceTime(REQUEST_TIMEOUT_MS);
  await screen.findByText('That took too long');

  restoreRoute();
  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeOnTheScreen();
});

it('sends the device time zone when the stored one differs', async () => {
  const environment = createTestEnvironment({user: {timezone: 'Asia/Tokyo'}});

  await renderApp(environment);
  await screen.findByRole('tab', {name: 'Feed'});

  expect(environment.account.user.timezone).toBe('UTC');
});

it('returns to sign-in when the session has expired', async () => {
  const environment = createTestEnvironment();
  await renderApp(environment);
  await screen.findByRole('tab', {name: 'Feed'});
  await setAppState('background');

  environment.api.state.accessTokens.clear();
  environment.api.state.refreshTokens.clear();
  await advanceTime(ONE_MINUTE_MS);
  await setAppState('active');

  expect(
    await screen.findByRole('button', {name: 'Continue with e-mail'}),
  ).toBeOnTheScreen();
});
