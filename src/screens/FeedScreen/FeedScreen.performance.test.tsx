import {screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from '../../../dev/testing';
import {
  createFeedEnvironment,
  openCard,
  playCards,
  queryClosedCard,
  renderFeed,
  swipeUp,
} from '../../../dev/testing/feed';
import * as closedCardModule from '../../entities/question/ui/closed/ClosedCard';
import * as openedCardModule from '../../entities/question/ui/opened/OpenedCard';

afterEach(() => jest.restoreAllMocks());

it.each([0, 4, 9])(
  'has five more cards ready when the network stalls after %i swipes',
  async swipeCount => {
    const environment = createFeedEnvironment();
    await renderFeed(environment);

    for (let index = 0; index < swipeCount + 5; index++) {
      if (index === swipeCount) {
        environment.api.stallRoute('GET /feed');
      }
      await swipeUp();
    }

    expect(queryClosedCard(swipeCount + 6)).toBeOnTheScreen();
  },
);

it('sends one request per answer once the day is complete', async () => {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  await playCards(1);
  await openCard();
  environment.api.requests.length = 0;

  await pressControl('Right');

  expect(screen.getByText('Explanation 2')).toBeOnTheScreen();
  expect(environment.api.requests).toMatchObject([{route: 'POST /attempts'}]);
});

it('refetches the ratings once when the player leaves the feed', async () => {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  environment.api.requests.length = 0;
  await playCards(3);

  await pressControl('Profile', 'tab');

  expect(environment.api.listRequests('GET /ratings')).toHaveLength(1);
});

it('mounts at most five cards', async () => {
  await renderFeed(createFeedEnvironment());

  await playCards(4);

  expect(
    screen.getAllByTestId('feed-page', {includeHiddenElements: true}).length,
  ).toBe(5);
});

it('renders no other card of the category while one is opened and answered', async () => {
  const renderSpies = [
    jest.spyOn(closedCardModule, 'ClosedCard'),
    jest.spyOn(openedCardModule, 'OpenedCard'),
  ];
  const environment = createFeedEnvironment();
  for (const {card} of environment.account.play.questions) {
    card.category = 'history';
  }
  await renderFeed(environment);
  await playCards(2);
  await advanceTime(2_000);
  renderSpies.forEach(spy => spy.mockClear());

  await openCard();
  await pressControl('Right');

  const renderedTopics = renderSpies.flatMap(spy =>
    spy.mock.calls.map(([{card}]) => card.topic),
  );
  expect(new Set(renderedTopics)).toEqual(new Set(['Topic 3']));
});
