import type {ReactElement} from 'react';

import {radii} from '../../../shared/theme';
import {Card, Skeleton, SkeletonBlock} from '../../../shared/ui';
import {PLOT_HEIGHT} from '../model/graphGeometry';
import {useStyleSheet} from '../styles';

export function HistorySkeleton(): ReactElement {
  const styles = useStyleSheet();
  return (
    <Card>
      <Skeleton style={styles.card}>
        <SkeletonBlock width="40%" height={22} />
        <SkeletonBlock height={PLOT_HEIGHT} radius={radii.tile} />
        <SkeletonBlock width="90%" height={12} />
        <SkeletonBlock width="60%" height={12} />
      </Skeleton>
    </Card>
  );
}
