import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {maxFontScales, radii, tones, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface PillProps {
  label: ReactNode;
  tone?: Tone;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** Shown before the label, for a graphic that is not a plain icon. */
  leading?: ReactNode;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

const iconSizes = {small: 12, medium: 18, large: 20};

export function Pill({
  label,
  tone = 'neutral',
  size = 'medium',
  icon,
  leading,
  maxFontScale = maxFontScales.regular,
  style,
}: PillProps): ReactElement {
  const {colors, shadows} = useTheme();
  const {foreground, background} = tones[tone];
  const hasGraphic = icon !== undefined || leading !== undefined;
  return (
    <View
      style={[
        styles.pill,
        styles[size],
        hasGraphic && size !== 'small' && styles.withGraphic,
        {backgroundColor: colors[background]},
        tone === 'surface' && {boxShadow: shadows.card},
        style,
      ]}>
      {leading}
      {icon && <Icon name={icon} size={iconSizes[size]} color={foreground} />}
      <Text
        variant={size === 'small' ? 'caption' : 'label'}
        font="bold"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    paddingVertical: 2,
  },
  small: {minHeight: 20, gap: 3, paddingLeft: 8, paddingRight: 8},
  medium: {minHeight: 30, gap: 6, paddingLeft: 12, paddingRight: 12},
  large: {minHeight: 36, gap: 6, paddingLeft: 14, paddingRight: 14},
  withGraphic: {paddingLeft: 9},
  label: {flexShrink: 1},
});
