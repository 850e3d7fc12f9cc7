import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, useHasLargeText, type Tone} from '../../theme';
import {Icon, type IconName} from '../content/Icon';
import {IconTile} from '../content/IconTile';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Colors the icon tile. "danger" also colors the title. */
  tone?: Tone;
  /** Shown first, for a graphic that is not an icon tile. */
  leading?: ReactNode;
  /** The current value, shown before the chevron, or below the title with large text. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const enabledTitleColor = tone === 'danger' ? 'danger' : 'text';
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && (
        <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
      )}
      <View style={styles.texts}>
        <Text
          font="semiBold"
          color={isDisabled ? 'textSecondary' : enabledTitleColor}>
          {title}
        </Text>
        {value && hasLargeText ? (
          <Text color="textSecondary" numberOfLines={1}>
            {value}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="caption" font="medium" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {value && !hasLargeText ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon
          name="chevron-right"
          size={20}
          color="borderStrong"
          style={styles.chevron}
        />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  value: {maxWidth: '35%'},
  chevron: {marginLeft: -spacing.sm},
});
