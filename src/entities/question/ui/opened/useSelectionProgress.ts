import {
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {motion} from '../../../../shared/theme';

/**
 * Animates from 0 to 1 on selection. Colors are interpolated from it, so that a
 * change of color scheme reaches a control's fill and its text together.
 */
export function useSelectionProgress(
  isSelected: boolean,
): DerivedValue<number> {
  return useDerivedValue(() =>
    withTiming(Number(isSelected), {duration: motion.durations.select}),
  );
}
