import {type ReactElement, type ReactNode, useState} from 'react';
import {RefreshControl, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createFade, defineStyles, fixedColors} from '../../theme';
import {LinearFill} from '../graphics/LinearFill';
import {CollapsingBar, type CollapsingBarProps} from './CollapsingBar';
import {Screen} from './Screen';

interface CollapsingHeaderScreenProps {
  bar: CollapsingBarProps;
  /** The dark color of the header's top edge, and of the area that a pull reveals. */
  headerColor: string;
  /** Absolute fills behind the header. */
  backdrop: ReactNode;
  /** The header's first row, beside the bar's button. */
  heading: ReactNode;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
  /** True for a screen without a tab bar below it. */
  hasBottomInset?: boolean;
  /** Cards. The first one overlaps the header. */
  children: ReactNode;
}

/** A scrolling screen with pull to refresh, whose dark header collapses to a bar. */
export function CollapsingHeaderScreen({
  bar,
  headerColor,
  backdrop,
  heading,
  header,
  onRefresh,
  hasBottomInset = false,
  children,
}: CollapsingHeaderScreenProps): ReactElement {
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  function handleRefresh(): void {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen edges={[]} hasLightStatusBar>
      <CollapsingBar {...bar} scrollOffset={scrollOffset} />
      <View style={[styles.overscroll, {backgroundColor: headerColor}]} />
      <Animated.ScrollView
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
            tintColor={fixedColors.onStage}
            progressViewOffset={insets.top}
            style={styles.spinner}
          />
        }>
        <View
          style={[
            styles.header,
            {backgroundColor: headerColor, paddingTop: insets.top},
          ]}>
          {backdrop}
          <LinearFill
            gradient={createFade(headerColor, [1, 0])}
            style={styles.topFade}
          />
          <View style={styles.heading}>{heading}</View>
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
