import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatNumber} from '../../../shared/format';
import {defineStyles, maxFontScales, useIsCompact} from '../../../shared/theme';
import {Text, Touchable} from '../../../shared/ui';

interface CounterPillProps {
  label: string;
  count?: number;
  /** Omitted in the compact layout. */
  graphic: ReactElement;
  /** Tells a screen reader what `onPress` does. */
  hint: string;
  onPress: (() => void) | undefined;
}

export function CounterPill({
  label,
  count,
  graphic,
  hint,
  onPress,
}: CounterPillProps): ReactElement {
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const textProps = {
    variant: 'caption',
    maxFontSizeMultiplier: maxFontScales.large,
  } as const;
  const pill = (
    <View style={styles.pill}>
      {!isCompact && graphic}
      <Text
        {...textProps}
        color={onPress ? 'primaryText' : 'textSecondary'}
        style={styles.label}>
        {label}
        {count !== undefined && (
          <Text {...textProps} font="bold" isTabular style={styles.count}>
            {` ${formatNumber(count)}`}
          </Text>
        )}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable accessibilityHint={hint} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    <View style={styles.target}>{pill}</View>
  );
}

const useStyleSheet = defineStyles(
  ({colors, isCompact, radii, shadows, sizes}) => ({
    target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: isCompact ? 32 : 36,
      paddingLeft: isCompact ? 10 : 9,
      paddingRight: isCompact ? 10 : 12,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    label: {fontSize: isCompact ? 12 : 13},
    count: {fontSize: isCompact ? 12 : 14},
  }),
);
