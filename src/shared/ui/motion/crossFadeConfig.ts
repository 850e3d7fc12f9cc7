import {ReduceMotion, type WithTimingConfig} from 'react-native-reanimated';
import {motion} from '../../theme';

/** The timing of the fade that replaces a transition when motion is reduced. */
export const crossFadeConfig: WithTimingConfig = {
  duration: motion.durations.crossFade,
  reduceMotion: ReduceMotion.Never,
};
