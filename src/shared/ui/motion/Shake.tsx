import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';

interface ShakeProps extends ViewProps {
  /** The view shakes each time this becomes true, unless motion is reduced. */
  isActive: boolean;
}

const AMPLITUDE = 6;
const CYCLE_COUNT = 3;

export function Shake({
  isActive,
  style,
  ...viewProps
}: ShakeProps): ReactElement {
  const cycle = useSharedValue(0);

  useEffect(() => {
    cycle.set(
      isActive
        ? withTiming(CYCLE_COUNT, {
            duration: motion.durations.shake,
            easing: Easing.linear,
          })
        : 0,
    );
  }, [cycle, isActive]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: AMPLITUDE * Math.sin(2 * Math.PI * (cycle.get() % 1))},
    ],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
