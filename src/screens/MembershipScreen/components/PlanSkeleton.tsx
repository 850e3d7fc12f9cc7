import type {ReactElement} from 'react';

import {radii} from '../../../shared/theme';
import {Skeleton, SkeletonBlock} from '../../../shared/ui';
import {useOfferStyles} from '../styles';
import {OfferLayout} from './OfferLayout';

export function PlanSkeleton(): ReactElement {
  const styles = useOfferStyles();
  return (
    <OfferLayout>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={68} radius={radii.button} />
        <SkeletonBlock height={68} radius={radii.button} />
        <SkeletonBlock
          height={56}
          radius={radii.button}
          style={styles.skeletonButton}
        />
        <SkeletonBlock width="42%" height={18} style={styles.skeletonText} />
        <SkeletonBlock width="80%" height={30} style={styles.skeletonText} />
      </Skeleton>
    </OfferLayout>
  );
}
