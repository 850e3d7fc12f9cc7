import {CORRECT_INDEX, test} from '../feed/fixtures';
import {expect} from '../support';
import {launchProfile, tapButton} from './navigation';

test('all 22 rows of a fresh account read Unrated', async ({
  page,
  phone,
  player: _player,
}) => {
  await launchProfile(phone);

  await expect(
    page.getByRole('button', {name: /0 answered$/}).getByText('Unrated'),
  ).toHaveCount(22);
});

test('an answer in the feed reaches its row, graph and explanation', async ({
  page,
  phone,
  feed,
  issueQuestion,
}) => {
  await issueQuestion();
  await phone.launch();
  await feed.dismissCoaching();
  await feed.answerCard(CORRECT_INDEX);
  await expect(feed.result).toBeVisible();

  await page.getByRole('tab', {name: 'Profile'}).tap();
  await tapButton(phone, 'History. 1,220. Medium. Provisional. 1 answered');
  await expect(
    page.getByLabel(/started at 1,200 and is now 1,220/),
  ).toBeVisible();
  await tapButton(phone, /^Correct\. \+20/);

  await expect(page.getByRole('dialog').getByText('It says so.')).toBeVisible();
});

test('a tap on the selected tab scrolls back to the top', async ({
  page,
  phone,
  player: _player,
}) => {
  await launchProfile(phone);
  await page
    .getByRole('button', {name: 'General Knowledge. Unrated'})
    .scrollIntoViewIfNeeded();

  await page.getByRole('tab', {name: 'Profile'}).tap();

  await expect(page.getByText('A blank sheet')).toBeInViewport();
});
