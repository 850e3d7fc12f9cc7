import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../../shared/services';
import {Text, TextLink, useOpenUrl} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function LegalLinks(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {config} = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={[styles.legalRow, styles.legal]}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('signIn.legal.intro')}
      </Text>
      <View style={[styles.legalRow, styles.legalLinks]}>
        <TextLink
          label={t('signIn.legal.terms')}
          onPress={() => openUrl(config.termsUrl)}
        />
        <Text variant="caption" color="textSecondary">
          {t('signIn.legal.and')}
        </Text>
        <TextLink
          label={t('signIn.legal.privacy')}
          onPress={() => openUrl(config.privacyUrl)}
        />
      </View>
    </View>
  );
}
