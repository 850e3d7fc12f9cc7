import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  renderFeed,
  renderOfflineFeed,
} from '../../../../dev/testing/feed';

async function openSheet() {
  await pressControl('Open menu');
  await pressControl('Sign out');
}

async function renderOpenSheet() {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  await openSheet();
  return environment.services;
}

it('ends the session on confirmation', async () => {
  const {tokenStorage} = await renderOpenSheet();

  await pressControl('Sign out');

  expect(await tokenStorage.load()).toBeNull();
  expect(await screen.findByRole('button', {name: /e-mail/})).toBeOnTheScreen();
});

it('returns to the menu on cancellation', async () => {
  await renderOpenSheet();

  await pressControl('Stay signed in');

  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
});

it('reports a keychain failure', async () => {
  const {tokenStorage} = await renderOpenSheet();
  jest
    .spyOn(tokenStorage, 'clear')
    .mockRejectedValue(new Error('keychain is locked'));

  await pressControl('Sign out');

  expect(await screen.findByText(/couldn’t sign you out/)).toBeOnTheScreen();
});

it('warns about a pending answer', async () => {
  await renderOfflineFeed();
  await answerCard();

  await openSheet();

  expect(screen.getByText('1 answer isn’t rated yet')).toBeOnTheScreen();
});

it('shows no warning without a pending answer', async () => {
  await renderOpenSheet();

  expect(screen.queryByText(/rated yet/)).toBeNull();
});
