import {expect} from '../support';
import {answerByApi, CORRECT_INDEX, test} from './fixtures';

test('"Limit reached" replaces the 11th new card', async ({
  page,
  phone,
  feed,
}) => {
  await phone.launch();
  await feed.dismissCoaching();

  await feed.playCards(10);

  await expect(feed.card.getByText('Limit reached')).toBeVisible();
  await expect(page.getByText('New left today: 0')).toBeVisible();
  await expect(page.getByText('Reviews due: 0')).toBeVisible();
});

test('a review at the limit is rated with half the K', async ({
  page,
  phone,
  player,
  database,
  feed,
  issueQuestion,
}) => {
  const questionId = await issueQuestion();
  await answerByApi(player, 11);
  await database.query(
    `UPDATE review_cards SET due = now() - interval '1 minute' WHERE question_id = $1`,
    [questionId],
  );
  // Equal ratings make a correct answer worth half of K, which is 20 for a review.
  await database.query(
    `UPDATE questions SET rating = (
       SELECT rating FROM category_ratings WHERE user_id = $2 AND category = 'history'
     ) WHERE id = $1`,
    [questionId, player.id],
  );
  await phone.launch();
  await expect(page.getByText('New left today: 0')).toBeVisible();
  await expect(page.getByText('Reviews due: 1')).toBeVisible();

  await feed.answerCard(CORRECT_INDEX);

  await expect(feed.result).toHaveAccessibleName(/^\+10 History/);
});

test('a first correct answer at equal ratings gains 20', async ({
  phone,
  feed,
  issueQuestion,
}) => {
  await issueQuestion({rating: 1200});
  await phone.launch();
  await feed.dismissCoaching();

  await feed.answerCard(CORRECT_INDEX);

  await expect(feed.result).toHaveAccessibleName('+20 History, now 1,220');
});

test('a question rated 2250 is Legendary', async ({
  phone,
  feed,
  issueQuestion,
}) => {
  await issueQuestion({rating: 2250});

  await phone.launch();

  await expect(feed.card.getByText('Legendary')).toBeVisible();
});

test('earlier cards keep their revealed answers', async ({phone, feed}) => {
  await phone.launch();
  await feed.dismissCoaching();
  await feed.playCards(2);
  await feed.answerCard();

  for (let count = 0; count < 2; count++) {
    await feed.swipeCard('down');

    await expect(feed.result).toBeVisible();
    await expect(feed.card.getByTestId('option-0')).toHaveCount(0);
  }
});

test('"Pending rating" resolves after a reconnect', async ({
  context,
  phone,
  feed,
}) => {
  await phone.launch();
  await feed.dismissCoaching();
  await context.setOffline(true);
  await feed.answerCard();
  await expect(feed.card.getByText('Pending rating')).toBeVisible();

  await context.setOffline(false);

  await expect(feed.result).toBeVisible();
  await expect(feed.card.getByText('Pending rating')).toHaveCount(0);
});

test('the grade Good schedules the first review', async ({
  page,
  phone,
  feed,
  issueQuestion,
}) => {
  await issueQuestion();
  await phone.launch();
  await feed.dismissCoaching();
  // A wrong answer defaults to Again, so that Good is a request of its own.
  await feed.answerCard(CORRECT_INDEX + 1);
  const response = page.waitForResponse('**/reviews/*');

  await feed.card.getByRole('radio', {name: /^Good/}).tap();

  const reviewCard = await (await response).json();
  expect(reviewCard).toMatchObject({reps: 1, state: 'review'});
  expect(Date.parse(reviewCard.due)).toBeGreaterThan(Date.now());
});

test('a newcomer plays a day, and reviews on the next', async ({
  page,
  phone,
  devServer,
  feed,
}) => {
  await phone.launch();
  await feed.dismissCoaching();
  await feed.answerCard();
  await feed.card.getByRole('radio', {name: /^Again/}).tap();
  await feed.swipeCard('up');
  await feed.playCards(9);
  await expect(feed.card.getByLabel(/^\d+ of 10 correct$/)).toBeVisible();

  await devServer.advanceDays(1);
  await phone.launch();

  await expect(page.getByText('New left today: 10')).toBeVisible();
  await expect(feed.card.getByText('last seen yesterday')).toBeVisible();
  await feed.answerCard();
  await expect(feed.result).toBeVisible();
});

test("yesterday's offline answers leave today's allowance intact", async ({
  page,
  phone,
  player,
  devServer,
  feed,
}) => {
  await phone.launch();
  await feed.dismissCoaching();
  await phone.updateSettings({isOffline: true});
  await feed.answerCard();
  await expect(feed.card.getByText('Pending rating')).toBeVisible();
  await devServer.advanceDays(1);
  await phone.launch();
  await expect(feed.card.getByText('Pending rating')).toBeVisible();

  await phone.updateSettings({isOffline: false});

  await expect(feed.result).toBeVisible();
  await expect(page.getByText('New left today: 10')).toBeVisible();
  expect((await player.api.GET('/me')).data).toMatchObject({answered: 1});
});

test('an answer from a time zone that the server does not know is rated', async ({
  page,
  phone,
  feed,
}) => {
  await page.addInitScript(() => {
    const options = new Intl.DateTimeFormat().resolvedOptions();
    Intl.DateTimeFormat.prototype.resolvedOptions = () => ({
      ...options,
      timeZone: 'Mars/Olympus',
    });
  });
  await phone.launch();
  await feed.dismissCoaching();

  await feed.answerCard();

  await expect(feed.result).toBeVisible();
});

test('one answer starts a streak on the feed', async ({page, phone, feed}) => {
  await phone.launch();
  await feed.dismissCoaching();

  await feed.answerCard();

  await expect(
    page.getByRole('button', {name: '1-day streak. Today is done'}),
  ).toBeVisible();
});

test('a question is reported from its reveal', async ({
  page,
  phone,
  player,
  database,
  feed,
}) => {
  await phone.launch();
  await feed.dismissCoaching();
  await feed.answerCard();

  await page.getByRole('button', {name: 'Report this question'}).tap();
  await page.getByRole('radio', {name: 'Outdated'}).tap();
  await page.getByRole('textbox', {name: 'Add a note'}).fill('See 2026');
  await page.getByRole('button', {name: 'Send report'}).tap();

  await expect(page.getByText('An editor will take a look')).toBeVisible();
  const {rows} = await database.query(
    'SELECT reason, note FROM question_reports WHERE user_id = $1',
    [player.id],
  );
  expect(rows).toEqual([{reason: 'outdated', note: 'See 2026'}]);
});
