import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';
import {crossFadeConfig} from './crossFadeConfig';

interface EntranceProps extends ViewProps {
  fromScale?: number;
  fromOffsetY?: number;
  /** Without a spring, the view eases out over `motion.durations.open`. */
  spring?: keyof typeof motion.springs;
  delayMs?: number;
  /** False at mount shows the view at once. */
  isAnimated?: boolean;
}

/** Fades a view in when it mounts. With reduced motion it only fades. */
export function Entrance({
  fromScale = 1,
  fromOffsetY = 0,
  spring,
  delayMs = 0,
  isAnimated = true,
  style,
  ...viewProps
}: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    if (isMotionReduced) {
      progress.set(withTiming(1, crossFadeConfig));
      return;
    }
    const animation = spring
      ? withSpring(1, motion.springs[spring])
      : withTiming(1, {
          duration: motion.durations.open,
          easing: Easing.out(Easing.cubic),
        });
    progress.set(withDelay(delayMs, animation));
  }, [delayMs, isMotionReduced, progress, spring]);

  const animatedStyle = useAnimatedStyle(() => {
    const remainder = isMotionReduced ? 0 : 1 - progress.get();
    return {
      opacity: Math.min(1, progress.get() * 1.5),
      transform: [
        {translateY: remainder * fromOffsetY},
        {scale: 1 + remainder * (fromScale - 1)},
      ],
    };
  });

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}

/** The entrance of an emblem, a crest or a member card in a celebration. */
export function PopIn(props: EntranceProps): ReactElement {
  return <Entrance fromScale={0.4} spring="celebration" {...props} />;
}
