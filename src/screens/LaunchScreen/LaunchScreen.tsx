import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Logo, Screen} from '../../shared/ui';

/** Continues the native launch screen while the session and the user load. */
export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      edges={[]}
      style={styles.screen}>
      <Logo size={96} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: {alignItems: 'center', justifyContent: 'center'},
});
