import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {motion, type Gradient} from '../../theme';
import {LinearFill} from '../graphics/LinearFill';

interface SheenProps {
  gradient: Gradient;
  durationMs: number;
  isLooping?: boolean;
}

/**
 * A band of light that crosses its parent, which must clip it. With reduced
 * motion Reanimated skips to the end, where the band is outside the parent.
 */
export function Sheen({
  gradient,
  durationMs,
  isLooping = false,
}: SheenProps): ReactElement {
  const offsetPercent = useSharedValue(-100);

  useEffect(() => {
    const crossing = withTiming(100, {duration: durationMs});
    offsetPercent.set(
      withDelay(
        motion.durations.shimmerDelay,
        withRepeat(crossing, isLooping ? -1 : 1),
      ),
    );
  }, [durationMs, isLooping, offsetPercent]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${offsetPercent.get()}%`}],
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.sheen, animatedStyle]}>
      <LinearFill gradient={gradient} angle={115} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheen: {pointerEvents: 'none'},
});
