import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {defineStyles, type Gradient} from '../../theme';
import {LinearFill} from '../graphics/LinearFill';
import {LeadingButton, type LeadingButtonProps} from './LeadingButton';

interface CollapsingBarProps extends LeadingButtonProps {
  gradient: Gradient;
  scrollOffset: SharedValue<number>;
  /** The titles. */
  children: ReactNode;
}

/** Scroll offsets. The fill is opaque before the titles appear, so no two texts overlap. */
const FILL_FADE_RANGE = [0, 24];
const TITLES_FADE_RANGE = [24, 48];

/** A bar pinned over a header. Its fill and titles fade in as the header scrolls away. */
export function CollapsingBar({
  gradient,
  scrollOffset,
  children,
  ...buttonProps
}: CollapsingBarProps): ReactElement {
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      FILL_FADE_RANGE,
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  const titlesStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      TITLES_FADE_RANGE,
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <LinearFill gradient={gradient} />
      </Animated.View>
      <View style={styles.row}>
        <LeadingButton {...buttonProps} isOnStage />
        {/* Screen readers get the same text from the header. */}
        <Animated.View
          aria-hidden
          testID="collapsed-titles"
          style={[styles.titles, titlesStyle]}>
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({gutter, sizes, spacing}) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingBottom: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: gutter,
  },
  titles: {flex: 1},
}));
