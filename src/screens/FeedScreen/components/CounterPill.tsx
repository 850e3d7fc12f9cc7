import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {formatNumber} from '../../../shared/format';
import {defineStyles, maxFontScales} from '../../../shared/theme';
import {Text, Touchable} from '../../../shared/ui';

interface CounterPillProps {
  label: string;
  count?: number;
  /** Omitted when the text needs the room. */
  graphic: ReactElement;
  /** Tells a screen reader what `onPress` does. */
  hint: string;
  onPress: (() => void) | undefined;
}

/** In unscaled text points. */
const MIN_WIDTH_FOR_GRAPHIC = 384;

export function CounterPill({
  label,
  count,
  graphic,
  hint,
  onPress,
}: CounterPillProps): ReactElement {
  const styles = useStyleSheet();
  const {width, fontScale} = useWindowDimensions();
  const textProps = {
    variant: 'caption',
    maxFontSizeMultiplier: maxFontScales.large,
  } as const;
  const pill = (
    <View style={styles.pill}>
      {width / fontScale >= MIN_WIDTH_FOR_GRAPHIC && graphic}
      <Text
        {...textProps}
        align="center"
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
    target: {
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: isCompact ? 32 : 36,
      paddingHorizontal: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    label: {flexShrink: 1, fontSize: isCompact ? 12 : 13},
    count: {fontSize: isCompact ? 12 : 14},
  }),
);
