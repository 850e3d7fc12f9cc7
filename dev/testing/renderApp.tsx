import type {InitialState} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {App} from '../../src/app';
import type {TestEnvironment} from './environment';

const STARTUP_TIME_MS = 100;
/** Long enough for the in-memory API and storage to respond. */
const RESPONSE_TIME_MS = 20;
/** The query cache is persisted at most once a second. */
const PERSIST_TIME_MS = 1_100;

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

export async function returnFromBackground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
  await flushRequests();
}

/** Lets requests, and the requests that their renders start, complete. */
export async function flushRequests(): Promise<void> {
  for (let roundTrip = 0; roundTrip < 3; roundTrip++) {
    await advanceTime(RESPONSE_TIME_MS);
  }
}

export async function restartApp(environment: TestEnvironment): Promise<void> {
  await advanceTime(PERSIST_TIME_MS);
  screen.unmount();
  await renderApp(environment);
  await flushRequests();
}

export async function setOnline(
  {services}: TestEnvironment,
  isOnline: boolean,
): Promise<void> {
  await act(async () => services.network.setOnline(isOnline));
  await flushRequests();
}
