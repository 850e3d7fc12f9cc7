import type {ReactElement} from 'react';
import {formatNumber} from '../../format';
import {Text, type TextProps} from '../content/Text';
import {useAnimatedCount} from './useAnimatedCount';

interface AnimatedNumberProps extends Omit<TextProps, 'children'> {
  value: number;
  /** The number shown at mount; `value` by default. */
  initialValue?: number;
  format?: (value: number) => string;
}

/** Counts to `value`. Screen readers get the final value at once. */
export function AnimatedNumber({
  value,
  initialValue,
  format = formatNumber,
  ...textProps
}: AnimatedNumberProps): ReactElement {
  const count = useAnimatedCount(value, initialValue);
  return (
    <Text aria-label={format(value)} isTabular {...textProps}>
      {format(count)}
    </Text>
  );
}
