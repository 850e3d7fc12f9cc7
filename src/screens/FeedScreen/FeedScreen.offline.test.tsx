import {screen} from '@testing-library/react-native';

import {setNewRemainingCount} from '../../../dev/api/play';
import {
  advanceTime,
  flushRequests,
  pressControl,
  restartApp,
  setOnline,
} from '../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  listRatedTopics,
  openCard,
  playCards,
  queryClosedCard,
  renderFeed,
  renderOfflineFeed,
  swipeDown,
  swipeUp,
} from '../../../dev/testing/feed';

const FIRST_RESULT = '+14 Life Sciences, now 1,214';
const MINUTE_MS = 60_000;

beforeEach(() => jest.setSystemTime(new Date('2027-01-04T12:00:00Z')));

describe('an offline answer', () => {
  it('shows "Pending rating" without the answer key', async () => {
    await renderOfflineFeed();

    await answerCard('Wrong');

    expect(screen.getByText('Pending rating')).toBeOnTheScreen();
    expect(screen.getByText(/4 saved cards left/)).toBeOnTheScreen();
    expect(screen.queryByText('Correct answer')).toBeNull();
  });

  it('shows its delta on a swipe back after a reconnect', async () => {
    const environment = await renderOfflineFeed();
    await playCards(1);

    await setOnline(environment, true);
    await swipeDown();

    expect(screen.getByLabelText(FIRST_RESULT)).toBeOnTheScreen();
  });

  it('can be graded after a reconnect', async () => {
    const environment = await renderOfflineFeed();
    await playCards(1);
    await setOnline(environment, true);
    await swipeDown();

    await pressControl('Easy, 8 days', 'radio');

    expect(environment.account.play.attempts).toMatchObject([{grade: 'easy'}]);
  });

  it('is still locked after a restart', async () => {
    const environment = await renderOfflineFeed();
    await answerCard('Wrong');

    await restartApp(environment);

    expect(screen.getByLabelText(/Wrong.*Your pick/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Right'})).toBeNull();
  });

  it('is revealed when the app next starts online', async () => {
    const environment = await renderOfflineFeed();
    await answerCard();
    screen.unmount();

    environment.services.network.setOnline(true);
    await renderFeed(environment);

    expect(screen.getByLabelText(FIRST_RESULT)).toBeOnTheScreen();
  });

  it('is sent before the feed is fetched again', async () => {
    const environment = await renderOfflineFeed();
    await answerCard();
    environment.api.requests.length = 0;

    await setOnline(environment, true);

    expect(
      environment.api.requests
        .map(({route}) => route)
        .filter(route => route === 'POST /attempts' || route === 'GET /feed'),
    ).toEqual(['POST /attempts', 'GET /feed']);
  });
});

it('rates five offline answers once, in order, across a restart and a lost response', async () => {
  const environment = await renderOfflineFeed();
  await playCards(5);
  await restartApp(environment);
  environment.api.interceptRoute('POST /attempts', handle => {
    const response = handle();
    if (environment.api.listRequests('POST /attempts').length === 3) {
      throw new TypeError('Network request failed');
    }
    return response;
  });

  await setOnline(environment, true);
  await advanceTime(1_000);

  expect(environment.api.listRequests('POST /attempts')).toHaveLength(6);
  expect(listRatedTopics(environment)).toEqual(
    [1, 2, 3, 4, 5].map(number => `Topic ${number}`),
  );
  expect(screen.queryByText('Answer not rated')).toBeNull();
});

describe('saved cards', () => {
  it('start with the last known counters', async () => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);
    await playCards(2);
    await setOnline(environment, false);

    await restartApp(environment);

    expect(queryClosedCard(3)).toBeOnTheScreen();
    expect(screen.getByText('New left today: 8')).toBeOnTheScreen();
  });

  it('end after five', async () => {
    const environment = await renderOfflineFeed();
    await restartApp(environment);

    await playCards(5);

    expect(screen.getByText(/No more saved cards/)).toBeOnTheScreen();
    expect(screen.getByText('5 answers saved for rating')).toBeOnTheScreen();
  });

  it('are offered again at the end if they were skipped', async () => {
    await renderOfflineFeed();
    await swipeUp();
    await playCards(4);

    await pressControl('Play the cards you skipped');

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });

  it('refill after a sync', async () => {
    const environment = await renderOfflineFeed();
    await playCards(5);
    await setOnline(environment, true);
    await setOnline(environment, false);

    await restartApp(environment);
    await playCards(4);

    expect(queryClosedCard(10)).toBeOnTheScreen();
  });

  it('open only as far as the allowance reaches', async () => {
    const environment = createFeedEnvironment();
    setNewRemainingCount(environment.account.play, 2);
    await renderOfflineFeed(environment);

    await playCards(2);

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
  });

  it('keep unsent opens counted across a restart', async () => {
    const environment = await renderOfflineFeed();
    await openCard();

    await restartApp(environment);

    expect(screen.getByText('New left today: 9')).toBeOnTheScreen();
  });

  it('become playable at midnight for a player at the limit', async () => {
    jest.setSystemTime(new Date('2027-01-04T23:59:00Z'));
    const environment = createFeedEnvironment();
    setNewRemainingCount(environment.account.play, 0);
    await renderOfflineFeed(environment);

    await advanceTime(MINUTE_MS);
    await flushRequests();

    expect(screen.getByText('New left today: 10')).toBeOnTheScreen();
    expect(queryClosedCard(1)).toBeOnTheScreen();
  });
});

it("leaves Tuesday's allowance intact when Monday's answers sync on Tuesday", async () => {
  jest.setSystemTime(new Date('2027-01-04T23:50:00Z'));
  const environment = await renderOfflineFeed();
  await playCards(3);
  jest.setSystemTime(new Date('2027-01-05T08:00:00Z'));
  await restartApp(environment);
  expect(screen.getByText('New left today: 10')).toBeOnTheScreen();

  await setOnline(environment, true);

  expect(listRatedTopics(environment)).toHaveLength(3);
  expect(screen.getByText('New left today: 10')).toBeOnTheScreen();
});
