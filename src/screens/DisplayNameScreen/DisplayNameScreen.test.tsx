import {screen, userEvent} from '@testing-library/react-native';

import {
  createTestEnvironment,
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing';

const NAME_ROUTE = 'POST /me/display-name';

async function openNameScreen() {
  const environment = createTestEnvironment({user: {displayName: null}});
  environment.api.state.addAccount({displayName: 'tomasz'});
  await renderApp(environment);
  await screen.findByText('Pick your name');
  return environment;
}

async function submitName(name: string) {
  await fillField('Display name', name);
  await pressControl('Continue');
}

it('opens the feed once the name is saved', async () => {
  await openNameScreen();

  await submitName('maya');

  expect(
    await screen.findByRole('tab', {name: 'Feed', includeHiddenElements: true}),
  ).toBeSelected();
});

it('refuses a name that is taken', async () => {
  await openNameScreen();

  await submitName('Tomasz');

  expect(screen.getByRole('alert')).toHaveTextContent(/That name is taken/);
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

it('allows another try after a taken name is edited', async () => {
  await openNameScreen();
  await submitName('tomasz');

  await fillField('Display name', 'tomasz2');

  expect(screen.getByRole('button', {name: 'Continue'})).toBeEnabled();
});

it('shows no error while the first characters are typed', async () => {
  await openNameScreen();

  await fillField('Display name', 'ma');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('explains a short name that the keyboard submits', async () => {
  await openNameScreen();

  await userEvent.type(screen.getByLabelText('Display name'), 'ma', {
    submitEditing: true,
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 3 characters/);
});

it('explains a long name at once', async () => {
  await openNameScreen();

  await fillField('Display name', 'm'.repeat(21));

  expect(screen.getByRole('alert')).toHaveTextContent(/20 characters or fewer/);
});

it('explains a name that the server finds invalid', async () => {
  const {api} = await openNameScreen();
  api.refuseRoute(NAME_ROUTE, 'invalid_name');

  await submitName('ma\u200Bya');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be used/);
});

it('retries the same name after a failure', async () => {
  const {api, account} = await openNameScreen();
  const restoreRoute = api.refuseRoute(NAME_ROUTE, 'internal_error');
  await submitName('maya');
  restoreRoute();

  await pressControl('Retry');

  expect(account.user.displayName).toBe('maya');
});

it('signs out on Back, so that another account can be used', async () => {
  await openNameScreen();

  await pressControl('Back');

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});

it('reports a keychain failure on Back', async () => {
  const {services} = await openNameScreen();
  jest
    .spyOn(services.tokenStorage, 'clear')
    .mockRejectedValue(new Error('keychain is locked'));

  await pressControl('Back');

  expect(await screen.findByText(/couldn’t sign you out/)).toBeOnTheScreen();
});
