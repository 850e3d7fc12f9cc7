import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {confettiColors, motion} from '../../theme';
import {Icon} from '../content/Icon';

interface ConfettiProps {
  /** Distance of the origin from the parent's top; its middle by default. */
  centerY?: DimensionValue;
  /** The radius that stays clear for the emblem. */
  innerRadius?: number;
}

interface PieceProps {
  index: number;
  innerRadius: number;
  progress: SharedValue<number>;
}

const PIECE_COUNT = 25;
const RING_WIDTH = 70;
/** The arc leaves out the bottom, where a celebration has its title. */
const ARC_RADIANS = 1.36 * Math.PI;

function Piece({index, innerRadius, progress}: PieceProps): ReactElement {
  const angle = (index / (PIECE_COUNT - 1) - 0.5) * ARC_RADIANS;
  const distance = innerRadius + ((index * 29) % RING_WIDTH);
  const color = confettiColors[index % confettiColors.length];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      {translateX: Math.sin(angle) * distance * progress.get()},
      {translateY: -Math.cos(angle) * distance * 0.9 * progress.get()},
      {rotate: `${index * 47 + 360 * progress.get()}deg`},
    ],
  }));
  return (
    <Animated.View style={[styles.piece, animatedStyle]}>
      {index % 3 === 0 && (
        <View style={[styles.strip, {backgroundColor: color}]} />
      )}
      {index % 3 === 1 && (
        <View style={[styles.dot, {backgroundColor: color}]} />
      )}
      {index % 3 === 2 && (
        <Icon name="star-four-points" size={15} tint={color} />
      )}
    </Animated.View>
  );
}

/** Bursts once and comes to rest around an emblem. It takes no space. */
export function Confetti({
  centerY = '50%',
  innerRadius = 128,
}: ConfettiProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: motion.durations.confetti,
        easing: Easing.out(Easing.exp),
      }),
    );
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.origin, {top: centerY}]}>
      {Array.from({length: PIECE_COUNT}, (_, index) => (
        <Piece
          key={index}
          index={index}
          innerRadius={innerRadius}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    left: '50%',
    width: 16,
    height: 16,
    margin: -8,
    pointerEvents: 'none',
  },
  piece: {
    position: 'absolute',
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  strip: {width: 11, height: 5, borderRadius: 1.5},
  dot: {width: 5, height: 5, borderRadius: 2.5},
});
