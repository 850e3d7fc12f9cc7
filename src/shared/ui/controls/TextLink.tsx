import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, type ColorName, type TextVariant} from '../../theme';
import {Text} from '../content/Text';
import {Touchable} from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  color?: ColorName;
}

/** Underlined text with a full touch target. It stands in a row, not inside a Text. */
export function TextLink({
  label,
  onPress,
  variant = 'caption',
  color = 'textSecondary',
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // The target may be wider than a short label without spreading the row.
    paddingHorizontal: 6,
    marginHorizontal: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {textDecorationLine: 'underline'},
});
