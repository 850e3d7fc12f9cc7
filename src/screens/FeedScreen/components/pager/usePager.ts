import {useCallback, useLayoutEffect} from 'react';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {motion} from '../../../../shared/theme';
import {crossFadeConfig} from '../../../../shared/ui';
import {
  getReleaseStep,
  isScrollDrag,
  NO_SCROLL_RANGE,
  resistOverdrag,
  type ScrollRange,
} from './dragRules';

interface PagerOptions {
  position: number;
  previousPageCount: number;
  nextPageCount: number;
  onPositionChange: (position: number) => void;
}

export interface PagerController {
  panGesture: PanGesture;
  /** The position on screen, which is fractional while the pages move. */
  offset: SharedValue<number>;
  pageHeight: SharedValue<number>;
  /** Written by the current page's scroll view. */
  scrollRange: SharedValue<ScrollRange>;
  /** Moves one page forward (1) or back (-1). Its identity is stable. */
  turnPage: (step: number) => void;
}

/** In points. It lets a page pass behind the header and the footer before it is hidden. */
export const PAGE_GAP = 64;

const ACTIVATION_DISTANCE = 10;

/**
 * The UI thread owns the target position and reports it to React, never the
 * reverse. A second flick therefore counts from the page that is still
 * entering, and a late render cannot pull it back.
 */
export function usePager({
  position,
  previousPageCount,
  nextPageCount,
  onPositionChange,
}: PagerOptions): PagerController {
  const isMotionReduced = useReducedMotion();
  const target = useSharedValue(position);
  const offset = useSharedValue(position);
  const pageHeight = useSharedValue(0);
  const scrollRange = useSharedValue(NO_SCROLL_RANGE);
  /** The offset at which the drag began. Null while the drag scrolls a page's text. */
  const dragOrigin = useSharedValue<number | null>(null);
  /** Recorded when the finger lands. */
  const touch = useSharedValue({y: 0, timeMs: 0, scrollRange: NO_SCROLL_RANGE});

  const first = position - previousPageCount;
  const last = position + nextPageCount;
  const bounds = useSharedValue({first, last});
  useLayoutEffect(() => bounds.set({first, last}), [bounds, first, last]);

  const turnPage = useCallback(
    (step: number) => {
      'worklet';
      const nextTarget = clamp(
        target.get() + step,
        bounds.get().first,
        bounds.get().last,
      );
      if (nextTarget !== target.get()) {
        target.set(nextTarget);
        scrollRange.set(NO_SCROLL_RANGE);
        scheduleOnRN(onPositionChange, nextTarget);
      }
      offset.set(
        isMotionReduced
          ? withTiming(nextTarget, crossFadeConfig)
          : withSpring(nextTarget, motion.springs.page),
      );
    },
    [bounds, isMotionReduced, offset, onPositionChange, scrollRange, target],
  );

  // Distances are measured from the touch, because translationY restarts at activation.
  const panGesture = usePanGesture({
    testID: 'feed-pan',
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    maxPointers: 1,
    onBegin: event => {
      touch.set({
        y: event.absoluteY,
        timeMs: Date.now(),
        scrollRange: scrollRange.get(),
      });
    },
    onActivate: event => {
      const distance = event.absoluteY - touch.get().y;
      const isScrolling = isScrollDrag(distance, touch.get().scrollRange);
      dragOrigin.set(isScrolling ? null : offset.get());
    },
    onUpdate: event => {
      const origin = dragOrigin.get();
      if (origin !== null) {
        const stride = pageHeight.get() + PAGE_GAP;
        const draggedOffset = origin - event.translationY / stride;
        offset.set(resistOverdrag(draggedOffset, bounds.get()));
      }
    },
    onDeactivate: event => {
      if (dragOrigin.get() !== null) {
        const release = {
          distance: event.absoluteY - touch.get().y,
          velocity: event.velocityY,
          durationMs: Date.now() - touch.get().timeMs,
        };
        const step = getReleaseStep(release, pageHeight.get());
        turnPage(event.canceled ? 0 : step);
      }
    },
  });

  return {panGesture, offset, pageHeight, scrollRange, turnPage};
}
