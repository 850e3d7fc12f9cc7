import type {Page} from '@playwright/test';

import {test} from '../feed/fixtures';
import {expect, type Player, readData} from '../support';
import {openMenu, openMenuItem} from './menu';

function getLimitCounter(page: Page) {
  return page.getByText('New left today');
}

async function payMonthly(page: Page) {
  await openMenuItem(page, 'Membership');
  await page.getByRole('radio', {name: /^Monthly/}).tap();
  await page.getByRole('button', {name: 'Buy monthly for $4.99'}).tap();
}

/** Buys a membership, returns to the feed and resolves the member number. */
async function becomeMember(page: Page, {api}: Player) {
  await payMonthly(page);
  await page.getByRole('button', {name: 'Back to the feed'}).tap();
  const {memberNumber} = await readData(api.GET('/me'));
  return memberNumber;
}

async function expectNumberInMenu(page: Page, memberNumber: number | null) {
  await openMenu(page);
  await expect(
    page.getByText(`Member #${memberNumber}`, {exact: true}),
  ).toBeVisible();
}

test.beforeEach(async ({page, phone, feed}) => {
  await phone.launch();
  await feed.dismissCoaching();
  await expect(getLimitCounter(page)).toBeVisible();
});

test('a purchase removes the counter and shows the member number in the menu', async ({
  page,
  player,
}) => {
  const memberNumber = await becomeMember(page, player);

  await expect(page.getByText('Reviews due')).toBeVisible();
  await expect(getLimitCounter(page)).toHaveCount(0);
  await expectNumberInMenu(page, memberNumber);
});

test('after a lapse, the limit returns and the member number is unchanged', async ({
  page,
  phone,
  player,
  devServer,
}) => {
  const memberNumber = await becomeMember(page, player);
  await expect(getLimitCounter(page)).toHaveCount(0);

  await devServer.advanceDays(32);
  await phone.launch();

  await expect(getLimitCounter(page)).toBeVisible();
  await expectNumberInMenu(page, memberNumber);
  await expect(page.getByText('Ended · your number is kept')).toBeVisible();
});

test('a purchase whose upload fails is sent again on the next start', async ({
  page,
  phone,
  player,
}) => {
  await page.route('**/me/entitlement', route => route.abort());
  await payMonthly(page);
  await expect(page.getByText('Paid, not yet confirmed')).toBeVisible();

  await page.unrouteAll();
  await phone.launch();

  await expect
    .poll(() => readData(player.api.GET('/me')))
    .toMatchObject({isMember: true});
});

test('one subscription does not serve a second account', async ({
  page,
  phone,
  player,
  createPlayer,
}) => {
  await becomeMember(page, player);
  const secondPlayer = await createPlayer();

  await phone.signIn(secondPlayer.email);
  await phone.launch();
  await openMenuItem(page, 'Membership');

  await expect(page.getByText('Linked to another account')).toBeVisible();
});
