import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {Text} from '../content/Text';

interface SectionHeaderProps {
  title: string;
  /** A short note at the end of the line, such as "4 of 20". */
  detail?: string;
  isOnStage?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  detail,
  isOnStage = false,
  style,
}: SectionHeaderProps): ReactElement {
  const color = isOnStage ? 'onStageSecondary' : 'textSecondary';
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="overline" color={color}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color={color}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    marginBottom: spacing.sm,
  },
});
