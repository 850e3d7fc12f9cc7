import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import {useTheme, type ColorName} from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category or tier palette color, which replaces `color`. */
  tint?: string;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the text or control around it carries the accessibility label. */
export function Icon({
  name,
  size = 24,
  color = 'text',
  tint,
  style,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      style={style}
    />
  );
}
