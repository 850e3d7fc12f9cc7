import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';

import type {RatingPoint} from '../../../shared/api';
import {formatNumber} from '../../../shared/format';
import {spacing} from '../../../shared/theme';
import {SvgCanvas, Text} from '../../../shared/ui';
import {lineNames, useLineStrokes} from '../hooks/useLineStrokes';

export function GraphLegend({
  latestPoint,
}: {
  latestPoint: RatingPoint;
}): ReactElement {
  const {t} = useTranslation();
  const strokes = useLineStrokes();
  return (
    <View style={styles.legend}>
      <View style={styles.entries}>
        {lineNames.map(lineName => (
          <View key={lineName} accessible style={styles.entry}>
            <SvgCanvas viewBox="0 0 20 4" style={styles.swatch}>
              <Path d="M2 2H18" {...strokes[lineName]} />
            </SvgCanvas>
            <Text variant="label" font="medium">
              {t(`profile.history.${lineName}`)}
            </Text>
            <Text variant="label">{formatNumber(latestPoint[lineName])}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" font="medium" color="textSecondary">
        {t('profile.history.firstAttemptExplanation')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {gap: 6},
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  swatch: {width: 20, height: 4},
});
