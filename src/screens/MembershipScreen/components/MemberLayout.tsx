import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCurrentUser} from '../../../entities/user';
import {MemberCard} from '../../../features/membership';
import {useTheme} from '../../../shared/theme';
import {Confetti, NavBar, PopIn, Rays, Screen, Text} from '../../../shared/ui';
import {useMemberStyles} from '../styles';
import {BenefitList} from './BenefitList';

interface MemberLayoutProps {
  title: string;
  message: string;
  /** A button, pinned below the scrolling content. */
  action: ReactNode;
  isCelebrating?: boolean;
}

/** A longer title holds a display name that the largest font would break mid-word. */
const MAX_DISPLAY_TITLE_LENGTH = 24;

/** A member's card and benefits. */
export function MemberLayout({
  title,
  message,
  action,
  isCelebrating = false,
}: MemberLayoutProps): ReactElement {
  const navigation = useNavigation();
  const styles = useMemberStyles();
  const insets = useSafeAreaInsets();
  const {isCompact, sizes} = useTheme();
  const user = useCurrentUser();
  const titleVariant =
    title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';

  return (
    <Screen background="stage" edges={['bottom']}>
      <View style={[styles.navBar, {top: insets.top}]}>
        <NavBar leading="close" onLeadingPress={navigation.goBack} isOnStage />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          {paddingTop: insets.top + sizes.header},
        ]}>
        <View style={styles.summary}>
          <View style={styles.card}>
            <Rays radius={isCompact ? 260 : 340} />
            {isCelebrating && <Confetti innerRadius={isCompact ? 96 : 136} />}
            <PopIn isAnimated={isCelebrating}>
              <MemberCard user={user} scale={isCompact ? 0.72 : 1} />
            </PopIn>
          </View>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={isCompact ? 'heading' : titleVariant}
              font="displayExtraBold"
              color="onStage"
              align="center">
              {title}
            </Text>
            <Text
              variant={isCompact ? 'small' : 'body'}
              color="onStageSecondary"
              align="center">
              {message}
            </Text>
          </View>
        </View>
        <View style={styles.benefits}>
          <BenefitList />
        </View>
      </ScrollView>
      <View style={styles.action}>{action}</View>
    </Screen>
  );
}
