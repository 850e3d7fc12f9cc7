import {screen} from '@testing-library/react-native';

import {issueTokens} from '../../../dev/api';
import {createAttempt, setNewRemainingCount} from '../../../dev/api/play';
import {advanceTime} from '../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  doubleTapCard,
  flushRequests,
  listRatedTopics,
  openCard,
  playCards,
  pressControl,
  queryClosedCard,
  renderFeed,
  restartApp,
  setOnline,
  swipeDown,
  swipeUp,
} from '../../../dev/testing/feed';

const FIRST_RESULT = '+14 Life Sciences, now 1,214';
const MINUTE_MS = 60_000;

async function renderOfflineFeed(environment = createFeedEnvironment()) {
  await renderFeed(environment);
  await setOnline(environment, false);
  return environment;
}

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

    expect(screen.getByText(/No saved cards are left/)).toBeOnTheScreen();
    expect(screen.getByText('5 answers saved for rating')).toBeOnTheScreen();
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

describe('a card that another device has answered', () => {
  async function answerOnBothDevices() {
    const environment = await renderOfflineFeed();
    createAttempt(environment.account, {
      questionId: 'question-1',
      chosenIndex: 1,
      clientId: 'other-device',
    });
    await answerCard();
    return environment;
  }

  it('says so on the card', async () => {
    const environment = await answerOnBothDevices();

    await setOnline(environment, true);

    expect(screen.getByText(/on another device/)).toBeOnTheScreen();
  });

  it('does not block the rest of the queue', async () => {
    const environment = await answerOnBothDevices();
    await swipeUp();
    await answerCard();

    await setOnline(environment, true);

    expect(listRatedTopics(environment)).toEqual(['Topic 1', 'Topic 2']);
  });

  it('is reported across restarts until the notice is dismissed', async () => {
    const environment = await answerOnBothDevices();
    await swipeUp();
    await setOnline(environment, true);
    await restartApp(environment);
    expect(screen.getByText(/^Topic 1: .*another device/)).toBeOnTheScreen();

    await pressControl('Got it');
    await restartApp(environment);

    expect(screen.queryByText(/another device/)).toBeNull();
  });
});

describe('a session that expires with answers queued', () => {
  async function expireAndSwitchAccount() {
    const environment = await renderOfflineFeed();
    const {state} = environment.api;
    await playCards(2);
    state.accessTokens.clear();
    state.refreshTokens.clear();
    await setOnline(environment, true);
    const otherAccount = state.addAccount({
      email: 'apple@example.com',
      displayName: 'sam',
      answered: 1,
    });
    await pressControl('Sign in with Apple');
    await flushRequests();
    return {environment, otherAccount};
  }

  it('shows none of them to the next account', async () => {
    await expireAndSwitchAccount();

    expect(screen.getByText('New left today: 10')).toBeOnTheScreen();
    expect(
      screen.queryAllByText(/Topic \d/, {includeHiddenElements: true}),
    ).toHaveLength(0);
  });

  it('sends none of them as the next account', async () => {
    const {environment, otherAccount} = await expireAndSwitchAccount();

    await advanceTime(MINUTE_MS);

    expect(otherAccount.play.attempts).toEqual([]);
    expect(listRatedTopics(environment)).toEqual([]);
  });

  it('has them rated when their owner returns', async () => {
    const {environment} = await expireAndSwitchAccount();
    const {api, account, services} = environment;

    await services.tokenStorage.save(issueTokens(api.state, account));
    await restartApp(environment);

    expect(listRatedTopics(environment)).toEqual(['Topic 1', 'Topic 2']);
  });
});

describe('a stalled connection', () => {
  it('shows "Pending rating" after a second', async () => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);
    environment.api.stallRoute('POST /attempts');
    await answerCard();
    expect(screen.queryByText('Pending rating')).toBeNull();

    await advanceTime(1_000);

    expect(screen.getByText('Pending rating')).toBeOnTheScreen();
  });

  it('lets play go on', async () => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);
    const restoreRoute = environment.api.stallRoute('POST /attempts');

    await playCards(2);
    restoreRoute();
    await flushRequests();

    expect(listRatedTopics(environment)).toEqual(['Topic 1', 'Topic 2']);
  });

  it('starts on the saved cards without waiting for the timeout', async () => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);
    environment.api.stallRoute('GET /feed');
    await restartApp(environment);

    await advanceTime(2_000);

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  it.each([
    ['is not JSON', '{"version":1,"cards":['],
    ['has another shape', '{"version":1,"cards":[{}]}'],
    ['has another version', '{"version":2}'],
  ])('keeps the queue when the card cache %s', async (_, text) => {
    const environment = await renderOfflineFeed();
    const {account, storage} = environment;
    await answerCard();
    storage.items.set(`account/${account.user.id}/cardCache`, text);

    await restartApp(environment);
    await swipeUp();

    expect(screen.getByText('1 answer saved for rating')).toBeOnTheScreen();
  });

  it('asks for an update when a newer release wrote the queue', async () => {
    const environment = createFeedEnvironment();
    const key = `account/${environment.account.user.id}/answerQueue`;
    environment.storage.items.set(key, '{"version":2}');

    await renderFeed(environment);

    expect(screen.getByText('Update Witmark to play')).toBeOnTheScreen();
  });

  it('shows an error instead of a locked answer when the write fails', async () => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);
    await openCard();
    environment.storage.isFull = true;

    await pressControl('Right');

    expect(screen.getByText(/Your answer wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Wrong'})).toBeEnabled();
    expect(listRatedTopics(environment)).toEqual([]);
  });

  it('keeps a card closed when its open cannot be written', async () => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);
    environment.storage.isFull = true;

    await doubleTapCard();

    expect(queryClosedCard(1)).toBeOnTheScreen();
    expect(screen.getByText('New left today: 10')).toBeOnTheScreen();
  });
});
