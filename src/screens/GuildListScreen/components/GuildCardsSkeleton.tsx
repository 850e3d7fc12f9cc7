import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radii} from '../../../shared/theme';
import {Skeleton, SkeletonBlock} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

const nameWidths = ['70%', '55%', '62%'] as const;

export function GuildCardsSkeleton(): ReactElement {
  const styles = useStyleSheet();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={96} height={14} style={styles.sectionHeader} />
      {nameWidths.map(width => (
        <View key={width} style={styles.skeletonCard}>
          <View style={styles.identity}>
            <SkeletonBlock width={56} height={56} radius={radii.button} />
            <View style={styles.titles}>
              <SkeletonBlock width={width} height={16} />
              <SkeletonBlock
                width="40%"
                height={12}
                style={styles.skeletonLine}
              />
            </View>
          </View>
          <View style={styles.rankLine}>
            <SkeletonBlock
              width="30%"
              height={12}
              style={styles.skeletonLine}
            />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
