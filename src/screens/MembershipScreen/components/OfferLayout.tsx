import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsCompact} from '../../../shared/theme';
import {NavBar, Rays, Screen} from '../../../shared/ui';
import {useOfferStyles} from '../styles';
import {OfferHero} from './OfferHero';

interface OfferLayoutProps {
  /** False gives the benefits' space to a message in the panel. */
  hasBenefits?: boolean;
  /** The primary button. A compact screen pins it below the scrolling content. */
  action?: ReactNode;
  /** Follows `action`. A compact screen shows it in the navigation bar. */
  secondaryAction?: ReactNode;
  /** Shown last in the panel. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The membership's pitch above a panel that holds `children`. */
export function OfferLayout({
  hasBenefits = true,
  action,
  secondaryAction,
  footer,
  children,
}: OfferLayoutProps): ReactElement {
  const navigation = useNavigation();
  const styles = useOfferStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();

  return (
    <Screen background="stage" edges={['top']}>
      <View style={styles.rayOrigin}>
        <Rays radius={isCompact ? 150 : 230} />
      </View>
      <View style={styles.navBar}>
        <NavBar
          leading="close"
          onLeadingPress={navigation.goBack}
          trailing={isCompact && secondaryAction}
          isOnStage
        />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <OfferHero hasBenefits={hasBenefits} />
        <View style={styles.panel}>
          {children}
          <View style={styles.actions}>
            {!isCompact && action}
            {!isCompact && secondaryAction}
            {footer}
          </View>
        </View>
      </ScrollView>
      <View style={[styles.bottomBar, {paddingBottom: insets.bottom}]}>
        {isCompact && action ? (
          <View style={styles.pinnedAction}>{action}</View>
        ) : null}
      </View>
    </Screen>
  );
}
