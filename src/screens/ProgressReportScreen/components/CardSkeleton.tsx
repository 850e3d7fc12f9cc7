import type {ReactElement} from 'react';

import {radii} from '../../../shared/theme';
import {Card, Skeleton, SkeletonBlock} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function CardSkeleton(): ReactElement {
  const styles = useStyleSheet();
  return (
    <Card>
      <Skeleton style={styles.card}>
        <SkeletonBlock width="50%" height={12} />
        <SkeletonBlock width="35%" height={32} radius={radii.tile} />
        <SkeletonBlock height={88} radius={radii.tile} />
        <SkeletonBlock width="80%" height={12} />
      </Skeleton>
    </Card>
  );
}
