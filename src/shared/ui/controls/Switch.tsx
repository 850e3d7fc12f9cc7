import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {defineStyles, motion} from '../../theme';
import {Icon} from '../content/Icon';
import {Touchable} from './Touchable';

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 20;

export function Switch({
  label,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchProps): ReactElement {
  const styles = useStyleSheet();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: motion.durations.select,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          isDisabled && styles.trackDisabled,
        ]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isDisabled && <Icon name="lock" size={14} color="borderStrong" />}
          {isOn && !isDisabled && (
            <Icon name="check-bold" size={14} color="primary" />
          )}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(({colors, radii, shadows, sizes}) => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: {backgroundColor: colors.primary},
  trackDisabled: {backgroundColor: colors.border},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
}));
