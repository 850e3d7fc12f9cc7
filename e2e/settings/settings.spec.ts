import type {FileChooser, Page} from '@playwright/test';

import {FAKE_TOKENS_KEY} from '../../dev/fakes/storage';
import {answerByApi, test} from '../feed/fixtures';
import {expect, type Phone, type Player} from '../support';
import {openMenuItem} from './menu';

async function getScheduledReminder(phone: Phone) {
  const services = await phone.getServices();
  return services.evaluate(({push}) => push.scheduledReminder);
}

async function choosePhoto(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Photo, Add'}).tap();
  await (await fileChooser).setFiles(file);
}

async function deleteAccount(page: Page) {
  const deleteButton = page.getByRole('button', {name: 'Delete account'});
  await deleteButton.tap();
  await expect(page.getByText('Delete your account?')).toBeVisible();
  await deleteButton.tap();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
}

async function listDeviceKeys(page: Page, player: Player) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter(key => key.includes(player.id) || key === FAKE_TOKENS_KEY);
}

test.beforeEach(async ({page, phone, feed}) => {
  await phone.launch();
  await feed.dismissCoaching();
  await openMenuItem(page, 'Settings');
});

test('the day’s first answer skips that day’s reminder', async ({
  page,
  phone,
  feed,
}) => {
  await page.getByRole('switch', {name: 'Daily reminder'}).tap();
  await expect
    .poll(() => getScheduledReminder(phone))
    .toMatchObject({time: '19:00', shouldSkipToday: false});
  await page.getByRole('button', {name: 'Back'}).tap();

  await feed.answerCard();

  await expect
    .poll(() => getScheduledReminder(phone))
    .toMatchObject({time: '19:00', shouldSkipToday: true});
});

test('an uploaded photo is shown as the server re-encoded it', async ({
  page,
}) => {
  await choosePhoto(page, 'assets/topics/ancient-world.webp');

  await expect(
    page.locator('img[src^="data:image/jpeg"]').last(),
  ).toHaveJSProperty('naturalWidth', 384);
});

test('a file that is not an image is refused', async ({page}) => {
  await choosePhoto(page, {
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('plain text'),
  });

  await expect(page.getByText('We couldn’t use that photo')).toBeVisible();
});

test('the export reaches the share sheet with the player’s attempts', async ({
  page,
  phone,
  player,
}) => {
  await answerByApi(player, 2);
  const services = await phone.getServices();

  await page.getByRole('button', {name: 'Export my data'}).tap();

  await expect
    .poll(() =>
      services.evaluate(async ({shareSheet}) =>
        JSON.parse((await shareSheet.sharedFiles[0]?.content.text()) ?? '{}'),
      ),
    )
    .toMatchObject({
      users: [{id: player.id}],
      attempts: [{user_id: player.id}, {user_id: player.id}],
    });
});

test('deleting the account removes it from the server and the device', async ({
  page,
  player,
  database,
}) => {
  await deleteAccount(page);

  const {rows} = await database.query('SELECT id FROM users WHERE id = $1', [
    player.id,
  ]);
  expect(rows).toEqual([]);
  expect(await listDeviceKeys(page, player)).toEqual([]);
});

test('a deletion whose response is lost still erases the device', async ({
  page,
  player,
}) => {
  await page.route('**/me', async route => {
    if (route.request().method() !== 'DELETE') {
      return route.fallback();
    }
    await route.fetch();
    await route.abort();
  });

  await deleteAccount(page);

  await expect.poll(() => listDeviceKeys(page, player)).toEqual([]);
});

test('a deletion on another phone erases this one', async ({
  page,
  phone,
  player,
}) => {
  await player.api.DELETE('/me');

  await phone.launch();

  await expect.poll(() => listDeviceKeys(page, player)).toEqual([]);
});
