import {useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {motion} from '../../theme';

/** Counts from `initialValue` to `value`, and on to each later `value`. */
export function useAnimatedCount(value: number, initialValue = value): number {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState(initialValue);
  const countRef = useRef(initialValue);

  useEffect(() => {
    const startValue = countRef.current;
    if (isMotionReduced || startValue === value) {
      return;
    }
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function advanceCount(time) {
      startTime ??= time;
      const progress = Math.min(1, (time - startTime) / motion.durations.count);
      const easedProgress = 1 - (1 - progress) ** 3;
      countRef.current = Math.round(
        startValue + (value - startValue) * easedProgress,
      );
      setCount(countRef.current);
      if (progress < 1) {
        frameId = requestAnimationFrame(advanceCount);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, value]);

  return isMotionReduced ? value : count;
}
