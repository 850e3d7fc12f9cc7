import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {INITIAL_RATING} from '../../../entities/rating';
import type {RatingPoint} from '../../../shared/api';
import {formatNumber} from '../../../shared/format';
import {spacing} from '../../../shared/theme';
import {useServerClock} from '../../../shared/time';
import {Text} from '../../../shared/ui';
import {listDateLabels} from '../model/dateLabels';
import {computeGraphGeometry, PLOT_HEIGHT} from '../model/graphGeometry';
import {RatingLines} from './RatingLines';
import {TierBands} from './TierBands';

const AXIS_WIDTH = 38;
const axisLabelProps = {
  variant: 'caption',
  color: 'textSecondary',
  allowFontScaling: false,
} as const;
const dateAlignments = ['left', 'center', 'right'] as const;

interface RatingGraphProps {
  points: RatingPoint[];
  currentRating: number;
}

export function RatingGraph({
  points,
  currentRating,
}: RatingGraphProps): ReactElement {
  const {t} = useTranslation();
  const now = useServerClock().now();
  const [plotWidth, setPlotWidth] = useState(0);
  const geometry = computeGraphGeometry(points, plotWidth);
  return (
    <View
      accessible
      role="img"
      aria-label={t('profile.history.graphLabel', {
        initial: formatNumber(INITIAL_RATING),
        current: formatNumber(currentRating),
      })}
      style={styles.graph}>
      {geometry.ticks.map(({rating, y}) => (
        <Text key={rating} {...axisLabelProps} style={[styles.tick, {top: y}]}>
          {formatNumber(rating)}
        </Text>
      ))}
      <View
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        style={styles.plot}>
        {plotWidth > 0 && (
          <>
            <TierBands bands={geometry.bands} />
            <RatingLines geometry={geometry} width={plotWidth} />
          </>
        )}
      </View>
      <View style={styles.dates}>
        {listDateLabels(t, points, now).map((label, index) => (
          <Text
            key={index}
            {...axisLabelProps}
            align={dateAlignments[index]}
            style={styles.date}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: {gap: 6},
  tick: {position: 'absolute', marginTop: -spacing.sm},
  plot: {height: PLOT_HEIGHT, marginLeft: AXIS_WIDTH},
  dates: {
    flexDirection: 'row',
    marginLeft: AXIS_WIDTH,
    paddingHorizontal: spacing.xxs,
  },
  date: {flex: 1},
});
