import {screen, userEvent} from '@testing-library/react-native';

import {addSampleProfile} from '../../../../dev/samples/profile';
import {
  advanceTime,
  createTestEnvironment,
  pressControl,
  setOnline,
  type TestEnvironment,
} from '../../../../dev/testing';
import {renderFeed} from '../../../../dev/testing/feed';
import {renderSettings} from '../../../../dev/testing/settings';
import type {User} from '../../../shared/api';

/** Longer than the throttle of the query cache's writes. */
const LATE_WRITE_TIME_MS = 3_000;

async function openSheet(user?: Partial<User>) {
  const environment = createTestEnvironment({user});
  environment.services.push.permission = 'granted';
  addSampleProfile(environment);
  await renderSettings(environment);
  await advanceTime(LATE_WRITE_TIME_MS);
  await pressControl('Delete account');
  return environment;
}

/** Lists every key on the device, the tokens' included, after any late write. */
async function listDeviceKeys({storage}: TestEnvironment) {
  await advanceTime(LATE_WRITE_TIME_MS);
  return storage.getAllKeys();
}

function getCacheKey({account}: TestEnvironment) {
  return `account/${account.user.id}/queryCache`;
}

it('lists what the user will lose', async () => {
  await openSheet();

  expect(screen.getByText('21 ratings and level 35')).toBeOnTheScreen();
  expect(screen.getByText(/^862 answers/)).toBeOnTheScreen();
});

it('warns a member that billing continues', async () => {
  await openSheet({isMember: true, memberNumber: 7});

  expect(screen.getByText(/keeps billing/)).toBeOnTheScreen();
});

it('links to the store’s subscriptions', async () => {
  const {services} = await openSheet();

  await userEvent.press(screen.getByRole('link', {name: /subscription/}));

  expect(services.links.openedUrls).toEqual([
    expect.stringContaining('/account/subscriptions'),
  ]);
});

it('deletes nothing when the user keeps the account', async () => {
  const {api} = await openSheet();

  await pressControl('Keep my account');

  expect(api.listRequests('DELETE /me')).toEqual([]);
});

it('leaves only other users’ keys on the device', async () => {
  const environment = await openSheet();
  await environment.storage.setItem('account/other/answerQueue', '{}');

  await pressControl('Delete account');

  expect(environment.api.state.accounts).toEqual([]);
  expect(await listDeviceKeys(environment)).toEqual([
    'account/other/answerQueue',
  ]);
});

it('confirms the deletion on the sign-in screen', async () => {
  await openSheet();

  await pressControl('Delete account');

  expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
});

it('deletes an exported file', async () => {
  const {shareSheet} = (await openSheet()).services;
  await shareSheet.shareFile({
    name: 'export.json',
    mediaType: 'application/json',
    content: new Blob(['{}']),
  });

  await pressControl('Delete account');

  expect(shareSheet.sharedFiles).toEqual([]);
});

it('cancels the reminder', async () => {
  const {services} = await openSheet({reminderTime: '19:30'});

  await pressControl('Delete account');

  expect(services.push.scheduledReminder).toBeNull();
});

it('deletes the account while the device’s storage is full', async () => {
  const environment = await openSheet();
  environment.storage.isFull = true;

  await pressControl('Delete account');

  expect(await listDeviceKeys(environment)).toEqual([]);
});

it('shows the failure offline', async () => {
  await setOnline(await openSheet(), false);

  await pressControl('Delete account');

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
});

it('keeps the device’s data at a sign-out after a refused deletion', async () => {
  const environment = await openSheet();
  environment.api.refuseRoute('DELETE /me', 'internal_error');
  await pressControl('Delete account');
  await pressControl('Keep my account');

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(await listDeviceKeys(environment)).toContain(getCacheKey(environment));
});

it('does not mistake an expired session for a deletion', async () => {
  const environment = await openSheet();
  environment.api.state.accessTokens.clear();
  environment.api.state.refreshTokens.clear();

  await pressControl('Delete account');

  expect(await listDeviceKeys(environment)).toContain(getCacheKey(environment));
});

it('erases an account that was deleted on another device', async () => {
  const environment = await renderSettings();
  await advanceTime(LATE_WRITE_TIME_MS);
  screen.unmount();
  environment.api.state.accounts.length = 0;

  await renderFeed(environment);

  expect(await listDeviceKeys(environment)).toEqual([]);
});

describe('when the response is lost', () => {
  async function deleteAndDisconnect() {
    const environment = await openSheet();
    environment.api.interceptRoute('DELETE /me', handle => {
      handle();
      environment.services.network.setOnline(false);
      throw new TypeError('Network request failed');
    });
    await pressControl('Delete account');
    await advanceTime(LATE_WRITE_TIME_MS);
    return environment;
  }

  it('erases the device at once while the server is reachable', async () => {
    const environment = await openSheet();
    environment.api.loseNextResponse('DELETE /me');

    await pressControl('Delete account');

    expect(await listDeviceKeys(environment)).toEqual([]);
  });

  it('reports a deletion instead of an expired session', async () => {
    const {api} = await openSheet();
    api.loseNextResponse('DELETE /me');

    await pressControl('Delete account');

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  it('erases the device on reconnect', async () => {
    const environment = await deleteAndDisconnect();

    await setOnline(environment, true);

    expect(await listDeviceKeys(environment)).toEqual([]);
  });

  it('erases the device on the next start, even without a cached user', async () => {
    const environment = await deleteAndDisconnect();
    screen.unmount();
    await advanceTime(LATE_WRITE_TIME_MS);
    await environment.storage.removeItem(getCacheKey(environment));

    environment.services.network.setOnline(true);
    await renderFeed(environment);

    expect(await listDeviceKeys(environment)).toEqual([]);
  });
});
