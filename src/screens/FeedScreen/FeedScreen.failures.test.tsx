import {screen} from '@testing-library/react-native';

import {issueTokens} from '../../../dev/api';
import {createAttempt} from '../../../dev/api/play';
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
  doubleTapCard,
  listRatedTopics,
  openCard,
  playCards,
  queryClosedCard,
  renderFeed,
  renderOfflineFeed,
  swipeUp,
} from '../../../dev/testing/feed';

const MINUTE_MS = 60_000;

beforeEach(() => jest.setSystemTime(new Date('2027-01-04T12:00:00Z')));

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

it('warns before a sign-out with pending answers', async () => {
  await renderOfflineFeed();
  await playCards(2);
  await pressControl('Open menu');

  await pressControl('Sign out');

  expect(screen.getByText('2 answers aren’t rated yet')).toBeOnTheScreen();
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
