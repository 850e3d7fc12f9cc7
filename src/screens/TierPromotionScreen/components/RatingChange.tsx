import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDelta, formatNumber} from '../../../shared/format';
import {AnimatedNumber, Icon, Pill, Text} from '../../../shared/ui';

interface RatingChangeProps {
  ratingAfter: number;
  delta: number;
}

export function RatingChange({
  ratingAfter,
  delta,
}: RatingChangeProps): ReactElement {
  const {t} = useTranslation();
  const ratingBefore = ratingAfter - delta;
  const label = t('feed.promotion.change', {
    ratingBefore: formatNumber(ratingBefore),
    ratingAfter: formatNumber(ratingAfter),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Text variant="heading" color="onStageSecondary">
        {formatNumber(ratingBefore)}
      </Text>
      <Icon name="arrow-right" size={20} color="onStageSecondary" />
      <AnimatedNumber
        value={ratingAfter}
        initialValue={ratingBefore}
        format={formatNumber}
        variant="displayLarge"
        color="onStage"
      />
      <Pill tone="stageSuccess" label={formatDelta(delta)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
});
