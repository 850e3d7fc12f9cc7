import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {defineStyles, useHasLargeText, useTheme} from '../../theme';
import {Icon, type IconName} from '../content/Icon';
import {Text} from '../content/Text';
import {LinearFill} from '../graphics/LinearFill';
import {edgeHeights, getButtonAppearance, type ButtonKind} from './buttonKinds';
import {RaisedPressable} from './RaisedPressable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const {colors, gradients, radii, sizes, isCompact} = useTheme();
  const styles = useStyleSheet();
  const hasLargeText = useHasLargeText();
  const {shape, face, edge, content} = getButtonAppearance(kind, isDisabled);
  const isSmall = size === 'small' || shape === 'ghost';
  const totalHeight = isSmall
    ? sizes.touchTarget + edgeHeights.ghost
    : sizes.button + edgeHeights.filled;
  return (
    <RaisedPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      edgeColor={colors[edge]}
      edgeHeight={edgeHeights[shape]}
      radius={radii.button}
      style={style}
      faceStyle={[
        styles.face,
        shape === 'outlined' && styles.outlined,
        {
          minHeight: totalHeight - edgeHeights[shape],
          backgroundColor: colors[face],
        },
      ]}>
      {face === 'gold' && <LinearFill gradient={gradients.gold} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && !hasLargeText && (
        <Icon name={icon} size={22} color={content} />
      )}
      <Text
        variant={isSmall || isCompact ? 'strong' : 'button'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </RaisedPressable>
  );
}

const useStyleSheet = defineStyles(({colors, spacing}) => ({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
  },
  outlined: {borderWidth: 1.5, borderColor: colors.border},
  label: {flexShrink: 1},
}));
