import {screen} from '@testing-library/react-native';

import {createReview, setNewRemainingCount} from '../../../dev/api/play';
import {pressControl, setOnline} from '../../../dev/testing';
import {
  createFeedEnvironment,
  playCards,
  queryClosedCard,
  renderFeed,
  renderOfflineFeed,
  swipeDown,
} from '../../../dev/testing/feed';

describe('the subject filter', () => {
  async function chooseSubject(name: string) {
    await pressControl(/^Subject: /);
    await pressControl(name, 'radio');
  }

  it('shows only cards of the subject', async () => {
    await renderFeed(createFeedEnvironment());

    await chooseSubject('History');
    expect(queryClosedCard(7)).toBeOnTheScreen();
    await playCards(1);

    expect(queryClosedCard(29)).toBeOnTheScreen();
  });

  it('shows the new rating on the next card', async () => {
    await renderFeed(createFeedEnvironment());
    await chooseSubject('History');

    await playCards(1);

    expect(screen.getByText('1,214')).toBeOnTheScreen();
  });

  it('is cleared by one tap', async () => {
    await renderFeed(createFeedEnvironment());
    await chooseSubject('History');

    await pressControl('Clear the subject filter');

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });

  it('keeps answered cards as history', async () => {
    await renderFeed(createFeedEnvironment());
    await playCards(1);
    await chooseSubject('History');

    await swipeDown();

    expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
  });

  it('leads from an exhausted subject to all subjects', async () => {
    await renderFeed(createFeedEnvironment({questionCount: 3}));
    await chooseSubject('History');
    expect(screen.getByText(/every History question/)).toBeOnTheScreen();

    await pressControl('Play all subjects');

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });

  it('applies to the saved cards offline', async () => {
    await renderOfflineFeed();

    await chooseSubject('Mathematics');

    expect(queryClosedCard(4)).toBeOnTheScreen();
  });

  it('keeps a pending answer, which is revealed after a reconnect', async () => {
    const environment = await renderOfflineFeed();
    await playCards(1);
    await chooseSubject('Mathematics');

    await setOnline(environment, true);
    await swipeDown();

    expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
  });

  it('loses no saved card offline', async () => {
    await renderOfflineFeed();
    await chooseSubject('History');

    await pressControl('Play all subjects');

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });
});

describe('a review backlog', () => {
  function createBacklog(isMember = false) {
    const environment = createFeedEnvironment({user: {isMember}});
    const {play} = environment.account;
    play.questions = play.questions.map((question, index) =>
      index < 15 ? createReview(question) : question,
    );
    return environment;
  }

  it('is skipped by a tap on "New left today"', async () => {
    await renderFeed(createBacklog());

    await pressControl('New left today: 10');

    expect(queryClosedCard(16)).toBeOnTheScreen();
  });

  it('can be skipped by a member', async () => {
    await renderFeed(createBacklog(true));

    await pressControl('Skip to new');

    expect(queryClosedCard(16)).toBeOnTheScreen();
  });

  it('resumes on a tap on "Reviews due"', async () => {
    await renderFeed(createBacklog());
    await pressControl('New left today: 10');

    await pressControl('Reviews due: 15');

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });

  it('resumes after the last new card of the day', async () => {
    const environment = createBacklog();
    setNewRemainingCount(environment.account.play, 1);
    await renderFeed(environment);
    await pressControl('New left today: 1');

    await playCards(1);

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });
});
