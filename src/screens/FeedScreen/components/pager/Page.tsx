import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import {createRequiredContext} from '../../../../shared/context';
import {defineStyles} from '../../../../shared/theme';
import {PAGE_GAP, type PagerController} from './usePager';

interface PageState {
  controller: PagerController;
  isActive: boolean;
}

interface PageProps extends PageState {
  position: number;
  children: ReactNode;
}

export const [PageContext, usePage] =
  createRequiredContext<PageState>('PageContext');

/** Only the active page receives touches and is visible to a screen reader. */
export function Page({
  controller,
  position,
  isActive,
  children,
}: PageProps): ReactElement {
  const styles = useStyleSheet();
  const isMotionReduced = useReducedMotion();
  const {offset, pageHeight} = controller;

  const motionStyle = useAnimatedStyle(() => {
    const distance = position - offset.get();
    const visibleFraction = Math.max(0, 1 - Math.abs(distance));
    // A page out of view is hidden, or its shadow would reach the screen.
    if (isMotionReduced || visibleFraction === 0) {
      return {opacity: visibleFraction, transform: [{translateY: 0}]};
    }
    return {
      opacity: 1,
      transform: [{translateY: distance * (pageHeight.get() + PAGE_GAP)}],
    };
  });

  return (
    <Animated.View
      testID="feed-page"
      aria-hidden={!isActive}
      style={[
        StyleSheet.absoluteFill,
        styles.page,
        !isActive && styles.inactive,
        motionStyle,
      ]}>
      <PageContext value={{controller, isActive}}>{children}</PageContext>
    </Animated.View>
  );
}

const useStyleSheet = defineStyles(({gutter}) => ({
  page: {paddingHorizontal: gutter},
  inactive: {pointerEvents: 'none'},
}));
