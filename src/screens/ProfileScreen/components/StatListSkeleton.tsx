import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radii} from '../../../shared/theme';
import {Card, Skeleton, SkeletonBlock} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function StatListSkeleton({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const styles = useStyleSheet();
  return (
    <Card>
      <Skeleton>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.tile} />
            <View style={styles.rowTexts}>
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="40%" height={10} />
            </View>
          </View>
        ))}
      </Skeleton>
    </Card>
  );
}
