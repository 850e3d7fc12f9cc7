import type {Page} from '@playwright/test';

import {
  doubleTap,
  drag,
  expect,
  flick,
  getCenter,
  tapRepeatedly,
} from '../support';
import {test} from './fixtures';

/** Stops the app's timers and animations, so that a slow machine cannot outlast them. */
async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt(Date.now() + 30_000);
}

test('a flick on a card that is still entering moves on', async ({
  page,
  phone,
  feed,
}) => {
  await page.clock.install();
  await phone.launch();
  await feed.dismissCoaching();
  const cardTexts = await page.getByTestId('feed-page').allTextContents();
  await pauseClock(page);
  await flick(page, 'up');
  await page.clock.runFor(80);
  await expect(feed.card).toHaveText(cardTexts[1]!);
  await expect(feed.card).not.toBeInViewport({ratio: 1});

  await flick(page, 'up');
  await page.clock.resume();

  await expect(feed.card).toHaveText(cardTexts[2]!);
  await feed.waitUntilAtRest();
});

test('a third tap locks no answer', async ({
  page,
  phone,
  player,
  database,
  feed,
  issueQuestion,
}) => {
  await issueQuestion();
  await page.clock.install();
  await phone.launch();
  await feed.dismissCoaching();
  await pauseClock(page);
  await doubleTap(page);

  await tapRepeatedly(
    page,
    1,
    await getCenter(feed.card.getByTestId('option-0')),
  );
  await page.clock.resume();
  await feed.card.getByTestId('option-3').tap();

  await expect(feed.result).toBeVisible();
  const {rows} = await database.query(
    'SELECT chosen_index FROM attempts WHERE user_id = $1',
    [player.id],
  );
  expect(rows).toEqual([{chosen_index: 3}]);
});

test('two sideways swipes do not open a card', async ({page, phone, feed}) => {
  await phone.launch();
  await feed.dismissCoaching();

  for (let count = 0; count < 2; count++) {
    await drag(page, {
      from: {x: 300, y: 400},
      direction: 'left',
      distance: 160,
      durationMs: 64,
    });
  }
  await feed.swipeCard('up');

  await expect(page.getByText('New left today: 10')).toBeVisible();
});

test.describe('on a small screen', () => {
  test.use({viewport: {width: 320, height: 568}});

  test.beforeEach(async ({phone, feed, issueQuestion}) => {
    await issueQuestion({stem: 'This question goes on and on. '.repeat(8)});
    await phone.launch();
    await feed.dismissCoaching();
    await feed.openCard();
  });

  test('long text scrolls without paging', async ({page, feed}) => {
    const lastOption = feed.card.getByTestId('option-3');
    await expect(lastOption).not.toBeInViewport({ratio: 1});

    await drag(page, {
      from: {x: 160, y: 380},
      direction: 'up',
      distance: 280,
      durationMs: 240,
    });

    await expect(lastOption).toBeInViewport({ratio: 1});
  });

  test('long text pages from its end', async ({feed}) => {
    await feed.card.getByTestId('feed-page-scroll').evaluate(
      element =>
        new Promise(resolve => {
          element.addEventListener('scrollend', resolve);
          element.scrollTop = element.scrollHeight;
        }),
    );

    await feed.swipeCard('up');

    await expect(feed.card.getByText('Double-tap to open')).toBeVisible();
  });
});
