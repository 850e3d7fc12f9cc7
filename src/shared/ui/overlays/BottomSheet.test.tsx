import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  createProfileTabState,
  createTestEnvironment,
  pressControl,
  renderApp,
} from '../../../../dev/testing';
import {renderComponent} from '../../../../dev/testing/renderComponent';
import {Text} from '../content/Text';
import {BottomSheet} from './BottomSheet';

const ANIMATION_TIME_MS = 2000;

function createPage({
  isVisible = true,
  content = 'Sheet content',
  onDismiss = () => {},
}) {
  return (
    <>
      <Text>Page content</Text>
      <BottomSheet isVisible={isVisible} onDismiss={onDismiss}>
        <Text>{content}</Text>
      </BottomSheet>
    </>
  );
}

async function renderOpenSheet() {
  const onDismiss = jest.fn();
  renderComponent(createPage({onDismiss}));
  await advanceTime(ANIMATION_TIME_MS);
  return onDismiss;
}

it('hides the page from screen readers while it is open', async () => {
  await renderOpenSheet();

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Page content')).toBeNull();
});

it('returns the page to screen readers as soon as it starts to close', async () => {
  await renderOpenSheet();

  screen.rerender(createPage({isVisible: false}));

  expect(screen.getByText('Page content')).toBeOnTheScreen();
});

it('keeps its last content while it closes', async () => {
  await renderOpenSheet();

  screen.rerender(createPage({isVisible: false, content: ''}));

  expect(
    screen.getByText('Sheet content', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('unmounts its content once it has closed', async () => {
  await renderOpenSheet();

  screen.rerender(createPage({isVisible: false}));
  await advanceTime(ANIMATION_TIME_MS);

  expect(
    screen.queryByText('Sheet content', {includeHiddenElements: true}),
  ).toBeNull();
});

it('stays open when it is reopened while closing', async () => {
  await renderOpenSheet();
  screen.rerender(createPage({isVisible: false}));
  await advanceTime(50);

  screen.rerender(createPage({}));
  await advanceTime(ANIMATION_TIME_MS);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

it('is dismissed by its scrim', async () => {
  const onDismiss = await renderOpenSheet();

  await pressControl('Dismiss');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it.each([
  ['a long drag', 1, {translationY: 200, velocityY: 0}],
  ['a flick', 1, {translationY: 30, velocityY: 900}],
  ['a short drag', 0, {translationY: 30, velocityY: 0}],
])('%s dismisses it %d times', async (_, expectedCount, drag) => {
  const onDismiss = await renderOpenSheet();

  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    {state: State.ACTIVE},
    drag,
    {state: State.END, ...drag},
  ]);
  await advanceTime(ANIMATION_TIME_MS);

  expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
});

it('consumes Android’s back button to dismiss itself', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = await renderOpenSheet();
  platform.restore();

  const isConsumed = addListener.mock.lastCall?.[1]({
    type: 'hardwareBackPress',
    timeStamp: 0,
  });

  expect(isConsumed).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

describe('when a link opens another screen', () => {
  beforeEach(async () => {
    const environment = createTestEnvironment();
    await renderApp(environment, createProfileTabState());
    await pressControl(/Start a streak/);
    await act(async () =>
      environment.services.links.receiveUrl('witmark://join/K7QM4X'),
    );
    await advanceTime(ANIMATION_TIME_MS);
  });

  it('does not cover that screen', () => {
    expect(screen.getByLabelText('Guild code')).toBeOnTheScreen();
  });

  it('returns with its own screen', async () => {
    await pressControl('Close');

    expect(screen.getByText('Last 6 weeks')).toBeOnTheScreen();
  });
});
