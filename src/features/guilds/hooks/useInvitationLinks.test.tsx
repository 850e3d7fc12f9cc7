import {act, screen} from '@testing-library/react-native';

import {EMAIL_CODE} from '../../../../dev/api';
import {
  createTestEnvironment,
  fillField,
  flushRequests,
  pressControl,
  type TestEnvironment,
  type TestEnvironmentOptions,
} from '../../../../dev/testing';
import {renderFeed} from '../../../../dev/testing/feed';

const LINK = 'witmark://join/K7QM4X';

async function launchApp(url: string | null, options?: TestEnvironmentOptions) {
  const environment = createTestEnvironment(options);
  environment.services.links.initialUrl = url;
  await renderFeed(environment);
  return environment;
}

async function receiveUrl({services}: TestEnvironment, url: string) {
  await act(async () => services.links.receiveUrl(url));
  await flushRequests();
}

it('opens Join with the code on a cold start', async () => {
  await launchApp(LINK);

  expect(screen.getByLabelText('Guild code')).toHaveDisplayValue('K7QM4X');
});

it('opens Join with the code while the app runs', async () => {
  await receiveUrl(await launchApp(null), LINK);

  expect(screen.getByLabelText('Guild code')).toHaveDisplayValue('K7QM4X');
});

it('keeps the code through sign-in and the choice of a name', async () => {
  await launchApp(LINK, {isSignedIn: false});

  await pressControl('Continue with e-mail');
  await fillField('E-mail address', 'noor@example.com');
  await pressControl('Send code');
  await fillField('6-digit code', EMAIL_CODE);
  await fillField('Display name', 'noor');
  await pressControl('Continue');

  expect(screen.getByLabelText('Guild code')).toHaveDisplayValue('K7QM4X');
});

it('replaces the code when a second link arrives', async () => {
  await receiveUrl(await launchApp(LINK), 'witmark://join/R4TW9B');

  expect(screen.getByLabelText('Guild code')).toHaveDisplayValue('R4TW9B');
});

it('joins nothing when the user closes the invitation', async () => {
  const {api} = await launchApp(LINK);

  await pressControl('Close');

  expect(api.listRequests('POST /guilds/join')).toEqual([]);
  expect(screen.queryByLabelText('Guild code')).toBeNull();
});

it('ignores any other link', async () => {
  await launchApp('witmark://settings');

  expect(screen.queryByLabelText('Guild code')).toBeNull();
});
