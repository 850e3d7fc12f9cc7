import {expect} from '../support';
import {answerByApi, test} from './fixtures';

test('the subject filter serves one subject until it is cleared', async ({
  page,
  phone,
  feed,
}) => {
  const subject = 'Medicine and Health';
  await phone.launch();
  await feed.dismissCoaching();

  await page.getByRole('button', {name: 'All subjects'}).tap();
  await page.getByRole('radio', {name: subject}).tap();

  for (let count = 0; count < 3; count++) {
    await expect(feed.card.getByRole('button', {name: subject})).toBeVisible();
    await feed.swipeCard('up');
  }

  await page.getByRole('button', {name: 'Clear the subject filter'}).tap();

  await expect(page.getByRole('button', {name: 'All subjects'})).toBeVisible();
  await expect(
    page
      .getByTestId('feed-page')
      .filter({hasText: 'Double-tap', hasNotText: subject}),
  ).not.toHaveCount(0);
});

test('"New left today" goes to new cards ahead of the reviews', async ({
  page,
  phone,
  player,
  database,
  feed,
}) => {
  await answerByApi(player, 6);
  await database.query(
    `UPDATE review_cards SET due = now() - interval '1 minute' WHERE user_id = $1`,
    [player.id],
  );
  await phone.launch();
  await expect(feed.card.getByText('Double-tap to review')).toBeVisible();

  await page.getByRole('button', {name: 'New left today: 4'}).tap();

  await expect(feed.card.getByText('Double-tap to open')).toBeVisible();
  await expect(page.getByText('Reviews due: 6')).toBeVisible();
});
