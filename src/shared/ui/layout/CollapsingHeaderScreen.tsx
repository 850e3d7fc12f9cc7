import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createFade, createGradient, defineStyles, useTheme} from '../../theme';
import {LinearFill} from '../graphics/LinearFill';
import {Stage} from '../graphics/Stage';
import {CollapsingBar} from './CollapsingBar';
import {HeaderTitles, type HeaderTitlesProps} from './HeaderTitles';
import type {LeadingButtonProps} from './LeadingButton';
import {Screen} from './Screen';

interface CollapsingHeaderScreenProps
  extends HeaderTitlesProps, LeadingButtonProps {
  /** A dark color that fills the header instead of the stage gradient. */
  headerColor?: string;
  /** Absolutely positioned art behind the header's content. */
  backdrop?: ReactNode;
  /** Replaces the titles while the header is expanded. */
  heading?: ReactNode;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
  /** True for a screen without a tab bar below it. */
  hasBottomInset?: boolean;
  /** Cards. The first one overlaps the header. */
  children: ReactNode;
}

/** A scrolling screen with pull to refresh, whose dark header collapses to a bar. */
export function CollapsingHeaderScreen({
  leading,
  onLeadingPress,
  headerColor,
  backdrop,
  heading,
  header,
  onRefresh,
  hasBottomInset = false,
  children,
  ...titleProps
}: CollapsingHeaderScreenProps): ReactElement {
  const {colors, gradients} = useTheme();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  // A press on the selected tab scrolls its first screen to the top.
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const topColor = headerColor ?? colors.stageDark;
  const barGradient = headerColor
    ? createGradient([headerColor, headerColor])
    : gradients.headerBar;
  const titles = <HeaderTitles {...titleProps} />;

  function handleRefresh(): void {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen edges={[]} hasLightStatusBar>
      <CollapsingBar
        leading={leading}
        onLeadingPress={onLeadingPress}
        gradient={barGradient}
        scrollOffset={scrollOffset}>
        {titles}
      </CollapsingBar>
      <View style={[styles.overscroll, {backgroundColor: topColor}]} />
      <Animated.ScrollView
        ref={scrollViewRef}
        testID="screen-scroll-view"
        onScroll={handleScroll}
        contentContainerStyle={[
          styles.content,
          hasBottomInset && {paddingBottom: insets.bottom},
        ]}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.onStage}
            progressViewOffset={insets.top}
            style={styles.spinner}
          />
        }>
        <View
          style={[
            styles.header,
            {backgroundColor: topColor, paddingTop: insets.top},
          ]}>
          {!headerColor && (
            <Stage centerY={0.55} style={StyleSheet.absoluteFill} />
          )}
          {backdrop}
          <LinearFill
            gradient={createFade(topColor, [1, 0])}
            style={styles.topFade}
          />
          <View style={styles.heading}>{heading ?? titles}</View>
          {header}
        </View>
        <View style={styles.cards}>{children}</View>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, sizes, spacing}) => ({
  overscroll: {position: 'absolute', top: 0, left: 0, right: 0, height: '50%'},
  // iOS draws the spinner behind the content unless it has a zIndex.
  spinner: {zIndex: 1},
  content: {flexGrow: 1, backgroundColor: colors.background},
  header: {
    overflow: 'hidden',
    paddingHorizontal: gutter,
    paddingBottom: spacing.xxl + spacing.lg,
  },
  topFade: {height: 80},
  heading: {
    justifyContent: 'center',
    minHeight: sizes.header,
    marginLeft: sizes.iconButton + spacing.md,
  },
  cards: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -spacing.xxl,
    paddingHorizontal: gutter,
    paddingBottom: spacing.lg,
  },
}));
