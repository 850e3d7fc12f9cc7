import type {InitialState} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {App} from '../../src/app';
import type {TestEnvironment} from './environment';

const STARTUP_TIME_MS = 100;

/** Renders the whole app on fake timers, and lets it restore its session. */
export async function renderApp(
  {services}: TestEnvironment,
  initialNavigationState?: InitialState,
): Promise<void> {
  render(
    <App services={services} initialNavigationState={initialNavigationState} />,
  );
  await advanceTime(STARTUP_TIME_MS);
}

/** Advances the fake timers and renders what they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the app to the background or the foreground. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(status)),
  );
}
