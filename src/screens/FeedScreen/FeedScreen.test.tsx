import {screen} from '@testing-library/react-native';

import {createReview} from '../../../dev/api/play';
import {advanceTime, pressControl, restartApp} from '../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  listRatedTopics,
  openCard,
  playCards,
  queryClosedCard,
  renderFeed,
  swipeUp,
} from '../../../dev/testing/feed';
import {REQUEST_TIMEOUT_MS} from '../../shared/api';

it('offers a revised question again at no cost', async () => {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  environment.account.play.questions[0]!.card.revision += 1;
  await answerCard();
  expect(screen.getByText(/corrected this question/)).toBeOnTheScreen();

  await swipeUp();
  await answerCard();

  expect(listRatedTopics(environment)).toEqual(['Topic 1']);
  expect(screen.getByText('New left today: 9')).toBeOnTheScreen();
});

it("submits the canonical index of a review's shuffled option", async () => {
  const environment = createFeedEnvironment();
  const {play} = environment.account;
  play.questions = play.questions.map(createReview);
  await renderFeed(environment);

  await answerCard('Third option');

  expect(play.attempts).toMatchObject([{chosenIndex: 2, expectedReps: 1}]);
});

it('offers no purchase when the bank is exhausted', async () => {
  await renderFeed(createFeedEnvironment({questionCount: 1}));

  await playCards(1);

  expect(screen.getByText('You’ve seen it all')).toBeOnTheScreen();
  expect(screen.queryByText(/Membership/)).toBeNull();
});

it('offers a retry when the feed times out', async () => {
  const environment = createFeedEnvironment();
  const restoreRoute = environment.api.stallRoute('GET /feed');
  await renderFeed(environment);
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText('That took too long')).toBeOnTheScreen();

  restoreRoute();
  await pressControl('Retry');

  expect(queryClosedCard(1)).toBeOnTheScreen();
});

it('celebrates a promotion once', async () => {
  const environment = createFeedEnvironment();
  environment.account.ratings.categoryRatings[0]!.rating = 1391;
  await renderFeed(environment);
  await answerCard();
  await advanceTime(1_000);
  expect(screen.getByText('You reached Hard')).toBeOnTheScreen();

  await pressControl('Continue');
  await advanceTime(2_000);

  expect(screen.queryByText('You reached Hard')).toBeNull();
});

describe('coaching', () => {
  it.each([
    ['"Got it"', () => pressControl('Got it')],
    ['a double-tap', openCard],
    ['a swipe', swipeUp],
  ])('ends for good after %s', async (_, performAction) => {
    const environment = createFeedEnvironment({user: {answered: 0}});
    await renderFeed(environment);
    expect(screen.getByText('Your first challenge')).toBeOnTheScreen();

    await performAction();
    await restartApp(environment);

    expect(screen.queryByText('Your first challenge')).toBeNull();
  });
});
