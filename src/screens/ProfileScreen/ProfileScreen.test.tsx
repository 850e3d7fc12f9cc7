import {fireEvent, screen} from '@testing-library/react-native';

import {addSampleProfile} from '../../../dev/samples/profile';
import {
  createSampleRatings,
  createSampleStreak,
} from '../../../dev/samples/ratings';
import {
  advanceTime,
  createProfileTabState,
  createTestEnvironment,
  flushRequests,
  pressControl,
  pullToRefresh,
  renderApp,
  setOnline,
  type TestEnvironment,
} from '../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  renderFeed,
} from '../../../dev/testing/feed';

const HISTORY_ROW = 'History. 1,262. Medium. 46 answered';

let environment: TestEnvironment;

async function renderProfile() {
  await renderApp(environment, createProfileTabState());
  await screen.findByLabelText('Open menu');
  await flushRequests();
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-08T12:00:00Z'));
  environment = createTestEnvironment();
});

describe('a fresh account', () => {
  beforeEach(renderProfile);

  it('reads Unrated in all 22 rows', async () => {
    expect(await screen.findAllByText('Unrated')).toHaveLength(22);
  });

  it('leads from the blank radar to the feed', async () => {
    await pressControl(/A blank sheet/);

    expect(screen.getByRole('tab', {name: 'Feed'})).toBeSelected();
  });
});

it('shows an answer in its row when the connection drops right after it', async () => {
  environment = createFeedEnvironment();
  await renderFeed(environment);
  await answerCard();
  await setOnline(environment, false);

  await pressControl('Profile', 'tab');

  expect(
    screen.getByLabelText(/1,214\. Medium\. Provisional\. 1 answered/),
  ).toBeOnTheScreen();
});

describe('an account with ratings', () => {
  beforeEach(() => addSampleProfile(environment));

  it('summarizes the answers, the rated subjects and the best one', async () => {
    await renderProfile();

    expect(await screen.findByLabelText('Rated. 21 of 22')).toBeOnTheScreen();
    expect(screen.getByLabelText('Answered. 862')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: Technology. 1,846')).toBeOnTheScreen();
  });

  it.each([
    [35, 13, /13 answers to level 36/],
    [35, 1, /1 answer to level 36/],
    [99, null, /Top level/],
  ])(
    'at level %d with answersToNextLevel=%s shows %s',
    async (level, answersToNextLevel, expectedText) => {
      Object.assign(environment.account.user, {level, answersToNextLevel});

      await renderProfile();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('marks and explains a provisional rating', async () => {
    await renderProfile();

    expect(
      await screen.findByLabelText(
        'Medicine and Health. 1,164. Medium. Provisional. 18 answered',
      ),
    ).toHaveTextContent(/1,164\?/);
    expect(screen.getByText(/fewer than 20 answers/)).toBeOnTheScreen();
  });

  it('opens a subject from its row', async () => {
    await renderProfile();

    await pressControl(HISTORY_ROW);

    expect(await screen.findByText('Rating history')).toBeOnTheScreen();
  });

  it('shows the collapsed header only after scrolling', async () => {
    await renderProfile();
    const titles = screen.getByTestId('collapsed-titles', {
      includeHiddenElements: true,
    });
    expect(titles).toHaveAnimatedStyle({opacity: 0});

    fireEvent.scroll(screen.getByTestId('screen-scroll-view'), {
      nativeEvent: {contentOffset: {x: 0, y: 300}},
    });
    await advanceTime(100);

    expect(titles).toHaveAnimatedStyle({opacity: 1});
  });

  it('loads new ratings on a pull', async () => {
    await renderProfile();
    environment.account.ratings.categoryRatings = createSampleRatings({
      history: [1410, 47],
    });

    await pullToRefresh();

    expect(
      screen.getByLabelText('History. 1,410. Hard. 47 answered'),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton while the ratings load', async () => {
    environment.api.stallRoute('GET /ratings');

    await renderProfile();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('A blank sheet')).toBeNull();
  });

  it('recovers from a failed load with Retry', async () => {
    const restoreRoute = environment.api.refuseRoute(
      'GET /ratings',
      'internal_error',
    );
    await renderProfile();
    restoreRoute();

    await pressControl('Retry');

    expect(await screen.findByLabelText(HISTORY_ROW)).toBeOnTheScreen();
  });

  describe('after an offline restart on the next day', () => {
    beforeEach(async () => {
      await renderProfile();
      await screen.findByText('Today is done');
      await advanceTime(2000);
      screen.unmount();
      jest.setSystemTime(new Date('2027-01-09T12:00:00Z'));
      environment.services.network.setOnline(false);
      await renderProfile();
    });

    it('shows the stored ratings with a warning', async () => {
      expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
      expect(screen.getByLabelText(HISTORY_ROW)).toBeOnTheScreen();
    });

    it('asks for the new day’s answer', () => {
      expect(
        screen.getByLabelText('12-day streak. One answer today keeps it'),
      ).toBeOnTheScreen();
    });
  });

  it('opens the calendar from the streak', async () => {
    await renderProfile();

    await pressControl('12-day streak. Today is done');

    expect(
      screen.getByLabelText(
        'Week of Nov 29: played on Sunday, Monday, Wednesday, Thursday',
      ),
    ).toBeOnTheScreen();
  });

  it('leads from an incomplete day to the feed', async () => {
    environment.account.ratings.streak = createSampleStreak(false);
    await renderProfile();
    await pressControl(/11-day streak/);

    await pressControl('Play today’s challenge');

    expect(screen.getByRole('tab', {name: 'Feed'})).toBeSelected();
  });

  it('retries a failed streak on its own', async () => {
    const restoreRoute = environment.api.refuseRoute(
      'GET /streak',
      'internal_error',
    );
    await renderProfile();
    await screen.findByText('We couldn’t load your streak');
    restoreRoute();

    await pressControl('Retry');

    expect(await screen.findByText('12-day streak')).toBeOnTheScreen();
  });
});
