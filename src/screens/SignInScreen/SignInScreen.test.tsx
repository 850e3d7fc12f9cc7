import {screen, userEvent} from '@testing-library/react-native';

import {
  createTestEnvironment,
  pressControl,
  renderApp,
} from '../../../dev/testing';

const createSignedOutEnvironment = () =>
  createTestEnvironment({isSignedIn: false});

it('asks a new Apple account for a name', async () => {
  await renderApp(createSignedOutEnvironment());

  await pressControl('Sign in with Apple');

  expect(await screen.findByText('Pick your name')).toBeOnTheScreen();
});

it('shows no error when the user cancels Apple’s dialog', async () => {
  const environment = createSignedOutEnvironment();
  environment.services.appleSignIn!.outcome = 'cancel';
  await renderApp(environment);

  await pressControl('Sign in with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(
    screen.getByRole('button', {name: 'Continue with e-mail'}),
  ).toBeEnabled();
});

it('reports a failure of Apple’s dialog', async () => {
  const environment = createSignedOutEnvironment();
  environment.services.appleSignIn!.outcome = 'fail';
  await renderApp(environment);

  await pressControl('Sign in with Apple');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Apple couldn’t sign you in/,
  );
});

it('says so when Apple sign-in fails because the phone is offline', async () => {
  const environment = createSignedOutEnvironment();
  environment.services.network.setOnline(false);
  await renderApp(environment);

  await pressControl('Sign in with Apple');

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
});

it('offers only e-mail on a device without Apple sign-in', async () => {
  const environment = createSignedOutEnvironment();
  environment.services.appleSignIn = null;

  await renderApp(environment);

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Continue with e-mail',
  );
});

it('explains an expired session', async () => {
  const environment = createTestEnvironment();
  environment.api.state.accessTokens.clear();
  environment.api.state.refreshTokens.clear();

  await renderApp(environment);

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

it.each([
  ['Terms', 'termsUrl'],
  ['Privacy Policy', 'privacyUrl'],
] as const)('opens the %s', async (name, configKey) => {
  const environment = createSignedOutEnvironment();
  const {links, config} = environment.services;
  await renderApp(environment);

  await userEvent.press(screen.getByRole('link', {name}));

  expect(links.openedUrls).toEqual([config[configKey]]);
});

it('reports a link that cannot be opened', async () => {
  const environment = createSignedOutEnvironment();
  jest
    .spyOn(environment.services.links, 'openUrl')
    .mockRejectedValue(new Error('no browser'));
  await renderApp(environment);

  await userEvent.press(screen.getByRole('link', {name: 'Terms'}));

  expect(
    await screen.findByText('We couldn’t open that link.'),
  ).toBeOnTheScreen();
});
