import {answerByApi, test} from '../feed/fixtures';
import {expect} from '../support';
import {launchProfile, tapButton} from './navigation';

test("today's answer extends yesterday's streak", async ({
  page,
  phone,
  player,
  feed,
  devServer,
}) => {
  await answerByApi(player, 1);
  await devServer.advanceDays(1);
  await launchProfile(phone);

  await tapButton(phone, '1-day streak. One answer today keeps it');
  await tapButton(phone, 'Play today’s challenge');
  await feed.answerCard();
  await expect(feed.result).toBeVisible();
  await page.getByRole('tab', {name: 'Profile'}).tap();
  await tapButton(phone, '2-day streak. Today is done');

  await expect(page.getByText('Longest: 2 days')).toBeVisible();
});

test('a missed day ends the streak, and the calendar keeps the played day', async ({
  page,
  phone,
  player,
  devServer,
}) => {
  await answerByApi(player, 1);
  await devServer.advanceDays(2);
  await launchProfile(phone);

  await tapButton(phone, 'Start a streak');

  await expect(page.getByLabel(/^Week of .*: played on \w+$/)).toHaveCount(1);
});
