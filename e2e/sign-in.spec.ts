import type {Page} from '@playwright/test';

import type {DevServerClient} from '../dev/DevServerClient';
import {createUniqueEmail, expect, test, type Phone} from './support';

const ELEVEN_MINUTES_MS = 11 * 60 * 1000;

/** Launches the app, requests a code and returns it from the mail sink. */
async function requestCode(
  phone: Phone,
  devServer: DevServerClient,
  email = createUniqueEmail(),
) {
  const {page} = phone;
  await phone.launch();
  await page.getByRole('button', {name: 'Continue with e-mail'}).tap();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', {name: 'Send code'}).tap();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  const {code} = await devServer.getLatestMail(email);
  return code;
}

/** Types without a tap, because the code field takes the focus by itself. */
function typeCode(page: Page, code: string) {
  return page.keyboard.type(code);
}

async function submitName(page: Page, name: string) {
  await page.getByLabel('Display name').fill(name);
  await page.getByRole('button', {name: 'Continue'}).tap();
}

test('a new player signs in by e-mail and picks a name', async ({
  page,
  phone,
  devServer,
}) => {
  const email = createUniqueEmail();
  await typeCode(page, await requestCode(phone, devServer, email));

  await submitName(page, email.slice(0, 12));

  // First-card coaching may hide the tabs from assistive technology.
  await expect(
    page.getByRole('tab', {name: 'Feed', includeHidden: true}),
  ).toBeVisible();
});

test('the right code can be typed over a wrong one', async ({
  page,
  phone,
  devServer,
}) => {
  const code = await requestCode(phone, devServer);
  await typeCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();

  await typeCode(page, code);

  await expect(page.getByText('Pick your name')).toBeVisible();
});

test('a code expires after ten minutes', async ({page, phone, devServer}) => {
  const code = await requestCode(phone, devServer);
  await devServer.setCurrentTime(new Date(Date.now() + ELEVEN_MINUTES_MS));

  await typeCode(page, code);

  await expect(page.getByText('That code has expired')).toBeVisible();
});

test('another player’s name is taken in any letter case', async ({
  page,
  phone,
  devServer,
  createPlayer,
}) => {
  const {displayName} = await createPlayer();
  await typeCode(page, await requestCode(phone, devServer));

  await submitName(page, displayName.toUpperCase());

  await expect(page.getByText('That name is taken')).toBeVisible();
});

test('a restart before the name is picked returns to the name', async ({
  page,
  phone,
  devServer,
}) => {
  await typeCode(page, await requestCode(phone, devServer));
  await expect(page.getByText('Pick your name')).toBeVisible();

  await phone.launch();

  await expect(page.getByText('Pick your name')).toBeVisible();
});

test('a new player signs in with Apple', async ({page, phone}) => {
  await phone.launch();

  await page.getByRole('button', {name: 'Sign in with Apple'}).tap();

  await expect(page.getByText('Pick your name')).toBeVisible();
});
