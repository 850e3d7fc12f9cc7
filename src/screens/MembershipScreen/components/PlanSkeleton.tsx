import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radii} from '../../../shared/theme';
import {Skeleton, SkeletonBlock} from '../../../shared/ui';
import {useOfferStyles} from '../styles';
import {OfferLayout} from './OfferLayout';

export function PlanSkeleton(): ReactElement {
  const styles = useOfferStyles();
  return (
    <OfferLayout
      action={<SkeletonBlock height={56} radius={radii.button} />}
      footer={
        <View style={styles.skeletonTerms}>
          <SkeletonBlock width="80%" height={12} />
          <SkeletonBlock width="42%" height={12} />
        </View>
      }>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={68} radius={radii.button} />
        <SkeletonBlock height={68} radius={radii.button} />
      </Skeleton>
    </OfferLayout>
  );
}
