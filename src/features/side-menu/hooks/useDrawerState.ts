import {useMemo, useState} from 'react';
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {motion} from '../../../shared/theme';
import {crossFadeConfig} from '../../../shared/ui';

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
          ? withTiming(target, crossFadeConfig, handleEnd)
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
