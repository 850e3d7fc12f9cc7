import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {TextLink, useOpenUrl} from '../../../shared/ui';

interface LegalLinkRowProps {
  /** Further links, after the terms and the privacy policy. */
  children?: ReactNode;
}

export function LegalLinkRow({children}: LegalLinkRowProps): ReactElement {
  const {t} = useTranslation();
  const {config} = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.row}>
      <TextLink
        label={t('settings.terms')}
        onPress={() => openUrl(config.termsUrl)}
      />
      <TextLink
        label={t('settings.privacy')}
        onPress={() => openUrl(config.privacyUrl)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    // The links' touch targets are taller than their text.
    marginVertical: -10,
  },
});
