import {screen} from '@testing-library/react-native';

import {EMAIL_CODE} from '../../../dev/api';
import {
  advanceTime,
  createTestEnvironment,
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {REQUEST_TIMEOUT_MS} from '../../shared/api';

const VERIFY_ROUTE = 'POST /auth/email/verify';
const CODE_LABEL = '6-digit code';
const WRONG_CODE = '111111';

async function openCodeScreen(address = 'maya@example.com') {
  const environment = createTestEnvironment({isSignedIn: false});
  await renderApp(environment);
  await pressControl('Continue with e-mail');
  await fillField('E-mail address', address);
  await pressControl('Send code');
  return environment;
}

it('takes a returning user to the feed at the sixth digit', async () => {
  await openCodeScreen();

  await fillField(CODE_LABEL, EMAIL_CODE);

  expect(
    await screen.findByRole('tab', {name: 'Feed', includeHiddenElements: true}),
  ).toBeSelected();
});

it('asks a new user for a name', async () => {
  await openCodeScreen('new@example.com');

  await fillField(CODE_LABEL, EMAIL_CODE);

  expect(await screen.findByText('Pick your name')).toBeOnTheScreen();
});

it('sends the device time zone with the code', async () => {
  const {api} = await openCodeScreen();

  await fillField(CODE_LABEL, WRONG_CODE);

  expect(api.listRequests(VERIFY_ROUTE)).toMatchObject([
    {body: {timezone: 'UTC'}},
  ]);
});

it.each([
  ['email_code_invalid', /That code isn’t right/],
  ['email_code_expired', /That code has expired/],
  ['rate_limited', /Too many tries/],
] as const)('explains the %s refusal', async (code, expectedText) => {
  const {api} = await openCodeScreen();
  api.refuseRoute(VERIFY_ROUTE, code);

  await fillField(CODE_LABEL, EMAIL_CODE);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

it('plays the warning haptic for a wrong code', async () => {
  const {services} = await openCodeScreen();

  await fillField(CODE_LABEL, WRONG_CODE);

  expect(services.haptics.playedEffects).toEqual(['warning']);
});

it('sends no second guess while one is being verified', async () => {
  const {api} = await openCodeScreen();
  api.stallRoute(VERIFY_ROUTE);
  await fillField(CODE_LABEL, EMAIL_CODE);

  await fillField(CODE_LABEL, WRONG_CODE);

  expect(api.listRequests(VERIFY_ROUTE)).toHaveLength(1);
});

it('retries the same code after a timeout', async () => {
  const {api} = await openCodeScreen('new@example.com');
  const restoreRoute = api.stallRoute(VERIFY_ROUTE);
  await fillField(CODE_LABEL, EMAIL_CODE);
  await advanceTime(REQUEST_TIMEOUT_MS);
  restoreRoute();

  await pressControl('Retry');

  expect(await screen.findByText('Pick your name')).toBeOnTheScreen();
});

it('starts over after sending a new code', async () => {
  await openCodeScreen();
  await fillField(CODE_LABEL, WRONG_CODE);

  await pressControl('Send a new code');

  expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

it('reports a new code that could not be sent', async () => {
  const {api} = await openCodeScreen();
  api.refuseRoute('POST /auth/email/start', 'rate_limited');

  await pressControl('Send a new code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many tries/);
});
