import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createNumberedQuestions} from '../api/play';
import {
  createTestEnvironment,
  type TestEnvironment,
  type TestEnvironmentOptions,
} from './environment';
import {pressControl} from './interactions';
import {advanceTime, flushRequests, renderApp, setOnline} from './renderApp';

export const PAGE_HEIGHT = 600;

const OPENING_TIME_MS = 500;

/** A returning player whose feed holds numbered questions. */
export function createFeedEnvironment({
  questionCount = 30,
  user,
}: TestEnvironmentOptions & {questionCount?: number} = {}): TestEnvironment {
  const environment = createTestEnvironment({user: {answered: 1, ...user}});
  environment.account.play.questions = createNumberedQuestions(questionCount);
  return environment;
}

export async function renderFeed(environment: TestEnvironment): Promise<void> {
  await renderApp(environment);
  await flushRequests();
}

/** Loads the feed, then disconnects. */
export async function renderOfflineFeed(
  environment = createFeedEnvironment(),
): Promise<TestEnvironment> {
  await renderFeed(environment);
  await setOnline(environment, false);
  return environment;
}

/** `distance` and `velocity` are positive downward. */
export async function dragFeed(
  distance: number,
  velocity: number,
  durationMs = 0,
): Promise<void> {
  fireEvent(screen.getByTestId('feed-pager'), 'layout', {
    nativeEvent: {layout: {height: PAGE_HEIGHT}},
  });
  const pan = createGestureController('feed-pan');
  const end = {absoluteY: distance, translationY: distance};
  await act(async () => {
    pan.begin({absoluteY: 0});
    pan.activate({absoluteY: Math.sign(distance), translationY: 0});
    pan.update(end);
    jest.advanceTimersByTime(durationMs);
    pan.end({...end, velocityY: velocity});
  });
  await flushRequests();
}

export function swipeUp(): Promise<void> {
  return dragFeed(-PAGE_HEIGHT / 2, 0);
}

export function swipeDown(): Promise<void> {
  return dragFeed(PAGE_HEIGHT / 2, 0);
}

export async function doubleTapCard(): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('feed-double-tap')),
  );
  await flushRequests();
}

/** Opens the current card, and waits until its options accept a tap. */
export async function openCard(): Promise<void> {
  await doubleTapCard();
  await advanceTime(OPENING_TIME_MS);
}

export async function answerCard(option = 'Right'): Promise<void> {
  await openCard();
  await pressControl(option);
}

/** Answers `count` cards correctly, with a swipe after each. */
export async function playCards(count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await answerCard();
    await swipeUp();
  }
}

/** The current card, if it is the closed card of question `number`. */
export function queryClosedCard(
  number: number,
): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('button', {name: new RegExp(`Topic ${number}\\.`)});
}

export function listRatedTopics({account}: TestEnvironment): string[] {
  return account.play.attempts.map(({card}) => card.topic);
}
