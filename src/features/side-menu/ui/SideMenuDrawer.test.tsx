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

const ANIMATION_TIME_MS = 1000;

async function dragDrawer(
  gesture: 'open' | 'close',
  translationX: number,
  velocityX = 0,
  finalState: State = State.END,
) {
  const drag = {translationX, velocityX};
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`side-menu-${gesture}`), [
      {state: State.ACTIVE, translationX: 0},
      drag,
      {state: finalState, ...drag},
    ]),
  );
}

async function isMenuMounted() {
  await advanceTime(ANIMATION_TIME_MS);
  return (
    screen.queryByLabelText('Close menu', {includeHiddenElements: true}) !==
    null
  );
}

beforeEach(async () => {
  await renderApp(createTestEnvironment(), createProfileTabState());
  await screen.findByLabelText('Open menu');
});

it('hides the app from screen readers while it is open', async () => {
  await pressControl('Open menu');

  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Feed'})).toBeNull();
});

it('closes on a press of the scrim', async () => {
  await pressControl('Open menu');

  await pressControl('Close menu');

  expect(await isMenuMounted()).toBe(false);
});

it('closes when a menu row opens a screen', async () => {
  await pressControl('Open menu');

  await pressControl('Settings');

  expect(await isMenuMounted()).toBe(false);
});

it('closes on Android’s back button', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Open menu');
  platform.restore();

  await act(async () =>
    addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0}),
  );

  expect(await isMenuMounted()).toBe(false);
});

it.each([
  [200, 0, true],
  [40, 900, true],
  [40, 0, false],
  [200, -900, false],
])(
  'after an edge swipe of %d pt at %d pt/s, isOpen=%s',
  async (translationX, velocityX, isOpen) => {
    await dragDrawer('open', translationX, velocityX);

    expect(await isMenuMounted()).toBe(isOpen);
  },
);

it.each([
  [-200, false],
  [-40, true],
])(
  'after a drag of %d pt on the open drawer, isOpen=%s',
  async (translationX, isOpen) => {
    await pressControl('Open menu');

    await dragDrawer('close', translationX);

    expect(await isMenuMounted()).toBe(isOpen);
  },
);

it('stays closed when the system cancels the edge swipe', async () => {
  await dragDrawer('open', 200, 900, State.CANCELLED);

  expect(await isMenuMounted()).toBe(false);
});

it('leaves the edge to the back swipe on a tab’s second screen', async () => {
  await pressControl(/^History/);

  await dragDrawer('open', 200);

  expect(await isMenuMounted()).toBe(false);
});

it('takes the edge swipe again on return to the first screen', async () => {
  await pressControl(/^History/);
  await pressControl('Back');

  await dragDrawer('open', 200);

  expect(await isMenuMounted()).toBe(true);
});
