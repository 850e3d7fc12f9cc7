import {useMemo, useState} from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {motion} from '../../../shared/theme';

export interface DrawerState {
  /** 0 when closed, 1 when open. */
  progress: SharedValue<number>;
  isOpen: boolean;
  /** Also true while the drawer is dragged in or animates out. */
  isVisible: boolean;
  openMenu: () => void;
  closeMenu: () => void;
  startDrag: () => void;
}

const CROSS_FADE = {
  duration: motion.durations.crossFade,
  reduceMotion: ReduceMotion.Never,
};

export function useDrawerState(): DrawerState {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const [isOpen, setIsOpen] = useState(false);
  const [isMoving, setIsMoving] = useState(false);

  const controls = useMemo(() => {
    const handleEnd = (isFinished?: boolean): void => {
      'worklet';
      if (isFinished) {
        scheduleOnRN(setIsMoving, false);
      }
    };

    function animateDrawer(target: 0 | 1): void {
      setIsOpen(target === 1);
      setIsMoving(true);
      progress.set(
        isMotionReduced
          ? withTiming(target, CROSS_FADE, handleEnd)
          : withSpring(target, motion.springs.sheet, handleEnd),
      );
    }

    return {
      openMenu: () => animateDrawer(1),
      closeMenu: () => animateDrawer(0),
      startDrag: () => setIsMoving(true),
    };
  }, [isMotionReduced, progress]);

  return {progress, isOpen, isVisible: isOpen || isMoving, ...controls};
}
