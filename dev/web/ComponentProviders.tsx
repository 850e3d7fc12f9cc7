import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createI18n} from '../../src/shared/i18n';
import {createPaperTheme, defineStyles, useTheme} from '../../src/shared/theme';

const i18n = createI18n();

/** What a component from src/shared/ui needs outside the app. */
export function ComponentProviders({
  children,
}: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const styles = useRootStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={createPaperTheme(theme)}>
            {children}
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useRootStyles = defineStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
