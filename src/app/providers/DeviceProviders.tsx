import {focusManager, onlineManager} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {AppState} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {createI18n} from '../../shared/i18n';
import {type Services, ServicesContext} from '../../shared/services';

interface DeviceProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The providers that do not depend on who is signed in. */
export function DeviceProviders({
  services,
  children,
}: DeviceProvidersProps): ReactElement {
  const [i18n] = useState(createI18n);
  const {network} = services;

  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    // On iOS a system prompt makes the app "inactive", which is still the foreground.
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {children}
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
