import {screen} from '@testing-library/react-native';

import {createReview, setNewRemainingCount} from '../../../dev/api/play';
import {
  advanceTime,
  flushRequests,
  pressControl,
  restartApp,
  setAppState,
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
  swipeDown,
  swipeUp,
} from '../../../dev/testing/feed';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function createLimitedEnvironment(newRemainingCount: number) {
  const environment = createFeedEnvironment();
  setNewRemainingCount(environment.account.play, newRemainingCount);
  return environment;
}

async function returnToAppAt(time: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
  await flushRequests();
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-04T09:41:00Z')));

describe('the daily limit', () => {
  it('counts an opened card, and not a skipped one', async () => {
    await renderFeed(createFeedEnvironment());

    await swipeUp();
    await openCard();

    expect(screen.getByText('New left today: 9')).toBeOnTheScreen();
  });

  it('replaces the eleventh card with the recap', async () => {
    await renderFeed(createFeedEnvironment());
    await playCards(9);
    await answerCard('Wrong');

    await swipeUp();

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    expect(screen.getByLabelText('9 of 10 correct')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Topic 10, .*−13$/)).toBeOnTheScreen();
  });

  it('keeps the last opened card current when the skipped ones are hidden', async () => {
    await renderFeed(createLimitedEnvironment(1));
    await swipeUp();
    await swipeUp();

    await answerCard();

    expect(screen.getByText('Explanation 3')).toBeOnTheScreen();
  });

  it('hides a skipped card from a swipe back', async () => {
    await renderFeed(createLimitedEnvironment(2));
    await playCards(1);
    await swipeUp();
    await answerCard();

    await swipeDown();

    expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
  });

  it('does not count a card of yesterday that is answered today', async () => {
    await renderFeed(createLimitedEnvironment(1));
    await openCard();
    await returnToAppAt('2027-01-05T07:00:00Z');

    await pressControl('Right');

    expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
    expect(screen.getByText('New left today: 10')).toBeOnTheScreen();
  });

  it('returns at the first open after the membership lapses', async () => {
    const environment = createFeedEnvironment({user: {isMember: true}});
    await renderFeed(environment);
    environment.account.user.isMember = false;

    await openCard();

    expect(screen.getByText('New left today: 9')).toBeOnTheScreen();
  });

  it('shows the reset time to a player with nothing to play', async () => {
    await renderFeed(createLimitedEnvironment(0));

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
    expect(screen.getByText('14 h 19 min')).toBeOnTheScreen();
  });

  it('allows due reviews, then shows "Limit reached"', async () => {
    const environment = createLimitedEnvironment(0);
    const {questions} = environment.account.play;
    questions[0] = createReview(questions[0]!);
    await renderFeed(environment);

    await playCards(1);

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    expect(screen.getByText('Reviews due: 0')).toBeOnTheScreen();
  });

  it('keeps an opened card answerable after a restart', async () => {
    const environment = createFeedEnvironment();
    setNewRemainingCount(environment.account.play, 1);
    await renderFeed(environment);
    await openCard();
    await restartApp(environment);

    await answerCard();

    expect(listRatedTopics(environment)).toEqual(['Topic 1']);
  });

  it('explains an open that another device has used up', async () => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);
    setNewRemainingCount(environment.account.play, 0);

    await openCard();

    expect(screen.getByText(/were already used/)).toBeOnTheScreen();
    expect(screen.getByText('New left today: 0')).toBeOnTheScreen();
  });

  it('resets on a return after midnight, with reviews first', async () => {
    const environment = createLimitedEnvironment(0);
    const {questions} = environment.account.play;
    await renderFeed(environment);
    questions.unshift(createReview(questions.pop()!));

    await returnToAppAt('2027-01-05T07:00:00Z');

    expect(screen.getByText('New left today: 10')).toBeOnTheScreen();
    expect(queryClosedCard(30)).toBeOnTheScreen();
  });

  it('ends when the player becomes a member', async () => {
    const environment = createLimitedEnvironment(0);
    await renderFeed(environment);
    environment.account.user.isMember = true;

    await returnToAppAt('2027-01-04T10:00:00Z');

    expect(queryClosedCard(1)).toBeOnTheScreen();
    expect(screen.queryByText(/New left today/)).toBeNull();
  });
});

it('shows a review that becomes due while the player waits', async () => {
  const environment = createLimitedEnvironment(0);
  const {questions} = environment.account.play;
  await renderFeed(environment);
  questions.unshift(createReview(questions.pop()!));

  await advanceTime(MINUTE_MS);
  await flushRequests();

  expect(queryClosedCard(30)).toBeOnTheScreen();
});

it('fetches the feed again when the time zone changes', async () => {
  const environment = createFeedEnvironment({user: {timezone: 'Asia/Tokyo'}});
  const restoreRoute = environment.api.stallRoute('PATCH /me');
  await renderFeed(environment);
  setNewRemainingCount(environment.account.play, 4);

  restoreRoute();
  await flushRequests();

  expect(screen.getByText('New left today: 4')).toBeOnTheScreen();
});

describe("the server's clock", () => {
  it('drives the countdown', async () => {
    const environment = createLimitedEnvironment(0);
    environment.account.play.clockOffsetMs = 3 * HOUR_MS;

    await renderFeed(environment);

    expect(screen.getByText('11 h 19 min')).toBeOnTheScreen();
  });

  it('dates an answer after an offline start', async () => {
    const environment = createFeedEnvironment();
    environment.account.play.clockOffsetMs = 3 * HOUR_MS;
    await renderFeed(environment);
    await setOnline(environment, false);
    await restartApp(environment);

    await answerCard();
    await setOnline(environment, true);

    expect(environment.account.play.attempts).toMatchObject([
      {answeredAt: expect.stringMatching(/T12:41/), timezone: 'UTC'},
    ]);
  });
});
