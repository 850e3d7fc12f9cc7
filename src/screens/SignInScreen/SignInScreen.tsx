import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {SignInOptions} from '../../features/sign-in';
import {useIsCompact} from '../../shared/theme';
import {Logo, Screen, Text} from '../../shared/ui';
import {Hero} from './components/Hero';
import {LegalLinks} from './components/LegalLinks';
import {useStyleSheet} from './styles';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  return (
    <Screen edges={['bottom']} background="surface" hasLightStatusBar>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Hero />
        <View style={styles.body}>
          <View style={styles.pitch}>
            <View style={styles.brand}>
              <Logo size={isCompact ? 40 : 52} />
              <Text
                role="heading"
                variant={isCompact ? 'display' : 'displayLarge'}>
                {t('common.appName')}
              </Text>
            </View>
            <Text variant={isCompact ? 'subheading' : 'heading'} align="center">
              {t('common.tagline')}
            </Text>
            <Text
              variant={isCompact ? 'small' : 'body'}
              color="textSecondary"
              align="center">
              {t('signIn.pitch')}
            </Text>
          </View>
          <SignInOptions onChooseEmail={() => navigation.navigate('Email')} />
          <LegalLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}
