import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  createTestEnvironment,
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {REQUEST_TIMEOUT_MS} from '../../shared/api';

const START_ROUTE = 'POST /auth/email/start';

async function openEmailScreen() {
  const environment = createTestEnvironment({isSignedIn: false});
  await renderApp(environment);
  await pressControl('Continue with e-mail');
  return environment;
}

async function submitAddress(address = 'maya@example.com') {
  await fillField('E-mail address', address);
  await pressControl('Send code');
}

it('sends a code to the trimmed address', async () => {
  const {api} = await openEmailScreen();

  await submitAddress(' maya@example.com ');

  expect(api.listRequests(START_ROUTE)).toMatchObject([
    {body: {email: 'maya@example.com'}},
  ]);
});

it('says where the code went, in an address that can wrap', async () => {
  await openEmailScreen();

  await submitAddress();

  expect(
    screen.getByText(/We sent a code to maya\u200B@example\u200B.com/),
  ).toBeOnTheScreen();
});

it('refuses a malformed address without a request', async () => {
  const {api} = await openEmailScreen();

  await submitAddress('maya@example');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /doesn’t look like an e-mail/,
  );
  expect(api.listRequests(START_ROUTE)).toEqual([]);
});

it('clears the error when the address changes', async () => {
  await openEmailScreen();
  await submitAddress('maya@example');

  await fillField('E-mail address', 'maya@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['invalid_request', /doesn’t look like an e-mail/],
  ['rate_limited', /Too many tries/],
  ['service_unavailable', /Something went wrong/],
] as const)('explains the %s refusal', async (code, expectedText) => {
  const {api} = await openEmailScreen();
  api.refuseRoute(START_ROUTE, code);

  await submitAddress();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

it('retries the same address after a timeout', async () => {
  const {api} = await openEmailScreen();
  const restoreRoute = api.stallRoute(START_ROUTE);
  await submitAddress();
  await advanceTime(REQUEST_TIMEOUT_MS);
  restoreRoute();

  await pressControl('Retry');

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});
