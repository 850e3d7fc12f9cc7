import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Logo, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function MenuFooter(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <View style={[styles.section, styles.footer]}>
      <Logo size={36} />
      <View style={styles.texts}>
        <Text variant="subheading" font="displayExtraBold">
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('common.tagline')}
        </Text>
      </View>
    </View>
  );
}
