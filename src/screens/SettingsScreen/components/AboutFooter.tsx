import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LegalLinkRow} from '../../../features/legal-links';
import {useServices} from '../../../shared/services';
import {Logo, Text, TextLink} from '../../../shared/ui';
import {useSettingsStyles} from '../styles';

export function AboutFooter(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {config} = useServices();
  const styles = useSettingsStyles();
  return (
    <View style={styles.footer}>
      <Logo size={32} />
      <Text variant="caption" color="textSecondary">
        {t('settings.version', {version: config.appVersion})}
      </Text>
      <LegalLinkRow>
        <TextLink
          label={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </LegalLinkRow>
    </View>
  );
}
