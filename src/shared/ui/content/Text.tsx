import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  getMaxFontScale,
  useTheme,
  type ColorName,
  type FontName,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** A category or tier palette color, which replaces `color`. */
  tint?: string;
  /** Replaces the variant's font, to change its weight. */
  font?: FontName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for columns and counters. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tint,
  font,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors, fonts, typography} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        {color: tint ?? colors[color], textAlign: align},
        font && {fontFamily: fonts[font]},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
