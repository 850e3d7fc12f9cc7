import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {DeviceProviders} from '../../src/app/providers/DeviceProviders';
import type {Services} from '../../src/shared/services';
import {defineStyles} from '../../src/shared/theme';
import {UiProvider} from '../../src/shared/ui';

interface Props {
  services: Services;
  children: ReactNode;
}

/** What a component from src/shared/ui needs outside the app. */
export function ComponentProviders({services, children}: Props): ReactElement {
  const styles = useStyleSheet();
  return (
    <DeviceProviders services={services}>
      <UiProvider>
        <View style={styles.page}>{children}</View>
      </UiProvider>
    </DeviceProviders>
  );
}

const useStyleSheet = defineStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
}));
