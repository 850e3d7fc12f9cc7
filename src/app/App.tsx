import type {InitialState} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Provider as ReduxProvider} from 'react-redux';

import {CrashScreen} from '../screens/CrashScreen';
import type {Services} from '../shared/services';
import {UiProvider} from '../shared/ui';
import {RootNavigator} from './navigation/RootNavigator';
import {DeviceProviders} from './providers/DeviceProviders';
import {SessionScope} from './providers/SessionScope';
import {createStore} from './store';

export interface AppProps {
  services: Services;
  /** The screens to show first, instead of the feed. */
  initialNavigationState?: InitialState;
}

export function App({
  services,
  initialNavigationState,
}: AppProps): ReactElement {
  const [store, setStore] = useState(createStore);
  return (
    <DeviceProviders services={services}>
      {/* A restart discards what is in memory. The answer queue is in storage. */}
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onReset={() => setStore(createStore())}>
        <ReduxProvider store={store}>
          <SessionScope>
            <UiProvider>
              <RootNavigator initialState={initialNavigationState} />
            </UiProvider>
          </SessionScope>
        </ReduxProvider>
      </ErrorBoundary>
    </DeviceProviders>
  );
}
