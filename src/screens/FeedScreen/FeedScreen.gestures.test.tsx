import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, flushRequests, pressControl} from '../../../dev/testing';
import {
  createFeedEnvironment,
  doubleTapCard,
  dragFeed,
  listRatedTopics,
  openCard,
  PAGE_HEIGHT,
  playCards,
  queryClosedCard,
  renderFeed,
  swipeDown,
  swipeUp,
} from '../../../dev/testing/feed';

describe('a half-second drag', () => {
  it.each([
    ['moves on at 20% of the card', -0.2 * PAGE_HEIGHT, 0, 2],
    ['springs back below 20% of the card', -0.19 * PAGE_HEIGHT, 0, 1],
    ['moves on at 500 points per second', -20, -500, 2],
    ['springs back below 500 points per second', -20, -499, 1],
    ['is cancelled by a flick in the other direction', -300, 800, 1],
    ['cannot go before the first card', 300, 800, 1],
  ])('%s', async (_, distance, velocity, expectedNumber) => {
    await renderFeed(createFeedEnvironment());

    await dragFeed(distance, velocity, 500);

    expect(queryClosedCard(expectedNumber)).toBeOnTheScreen();
  });
});

it('moves on after a flick whose velocity was not measured', async () => {
  await renderFeed(createFeedEnvironment());

  await dragFeed(-60, 0, 48);

  expect(queryClosedCard(2)).toBeOnTheScreen();
});

it('moves on when a card is flicked while it is still entering', async () => {
  await renderFeed(createFeedEnvironment());
  await dragFeed(-30, -900);

  await dragFeed(-30, -900);
  await advanceTime(2_000);

  expect(queryClosedCard(3)).toBeOnTheScreen();
  expect(screen.getByTestId('feed-page')).toHaveAnimatedStyle({
    opacity: 1,
    transform: [{translateY: 0}],
  });
});

it('returns to an earlier card in its revealed state', async () => {
  await renderFeed(createFeedEnvironment());
  await playCards(4);

  for (let count = 0; count < 4; count++) {
    await swipeDown();
  }

  expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Wrong'})).toBeNull();
});

it('ignores a third tap after the double-tap', async () => {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  await doubleTapCard();

  await pressControl('Wrong');

  expect(listRatedTopics(environment)).toEqual([]);
});

it('locks only the first of two simultaneous taps', async () => {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  await openCard();

  fireEvent.press(screen.getByRole('button', {name: 'Wrong'}));
  fireEvent.press(screen.getByRole('button', {name: 'Right'}));
  await flushRequests();

  expect(environment.api.listRequests('POST /attempts')).toMatchObject([
    {body: {chosenIndex: 1}},
  ]);
});

describe('long text', () => {
  async function renderScrolledCard(offset: number) {
    await renderFeed(createFeedEnvironment());
    await swipeUp();
    await openCard();
    const scrollView = screen.getByTestId('feed-page-scroll');
    fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height: 500}}});
    fireEvent(scrollView, 'contentSizeChange', 300, 800);
    fireEvent.scroll(scrollView, {nativeEvent: {contentOffset: {y: offset}}});
  }

  it.each([
    ['up', swipeUp],
    ['down', swipeDown],
  ])('scrolls %s without paging', async (_, swipe) => {
    await renderScrolledCard(100);

    await swipe();

    expect(screen.getByText('Stem 2')).toBeOnTheScreen();
  });

  it('pages forward from its end', async () => {
    await renderScrolledCard(300);

    await swipeUp();

    expect(queryClosedCard(3)).toBeOnTheScreen();
  });

  it('pages back from its start', async () => {
    await renderScrolledCard(0);

    await swipeDown();

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  async function performAction(name: string | RegExp, actionName: string) {
    fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
    await flushRequests();
  }

  beforeEach(() => renderFeed(createFeedEnvironment()));

  it('opens a card with TalkBack', async () => {
    await performAction(/Topic 1/, 'activate');

    expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  });

  it('opens a card with VoiceOver', async () => {
    fireEvent(queryClosedCard(1)!, 'accessibilityTap');
    await flushRequests();

    expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  });

  it('pages forward from a closed card', async () => {
    await performAction(/Topic 1/, 'next');

    expect(queryClosedCard(2)).toBeOnTheScreen();
  });

  it('pages forward from an opened card', async () => {
    await openCard();

    await pressControl('Next card');

    expect(queryClosedCard(2)).toBeOnTheScreen();
  });

  it('pages back from an opened card', async () => {
    await swipeUp();
    await openCard();

    await performAction('Next card', 'previous');

    expect(queryClosedCard(1)).toBeOnTheScreen();
  });
});
