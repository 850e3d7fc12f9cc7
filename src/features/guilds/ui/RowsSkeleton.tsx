import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {sizes, spacing} from '../../../shared/theme';
import {Card, Skeleton, SkeletonBlock} from '../../../shared/ui';

const nameWidths = ['45%', '30%', '52%', '38%', '44%', '28%'] as const;

/** A card of loading rows, each with an avatar and a name. */
export function RowsSkeleton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <Card style={style}>
      <Skeleton>
        {nameWidths.map(width => (
          <View key={width} style={styles.row}>
            <SkeletonBlock width={36} height={36} />
            <SkeletonBlock width={width} height={14} />
            <SkeletonBlock width={44} height={14} style={styles.value} />
          </View>
        ))}
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  value: {marginLeft: 'auto'},
});
