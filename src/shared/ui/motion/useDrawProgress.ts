import {useEffect} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';

/** Runs from 0 to 1 at mount, to draw a chart. With reduced motion it jumps to 1. */
export function useDrawProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: motion.durations.draw,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);
  return progress;
}
