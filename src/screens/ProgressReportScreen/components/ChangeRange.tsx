import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, View} from 'react-native';

import type {RatingChange} from '../../../shared/api';
import {formatDelta} from '../../../shared/format';
import {
  type ColorName,
  defineStyles,
  useTheme,
  withOpacity,
} from '../../../shared/theme';
import {Text} from '../../../shared/ui';
import {
  boundNames,
  computeLabelPositions,
  computeRangePositions,
} from '../model/chartGeometry';

const BAR_CENTER_Y = 40;
const BAR_HEIGHT = 12;
const MARKER_SIZE = 22;
const LABEL_WIDTH = 64;

interface ChangeRangeProps {
  change: RatingChange;
  color: ColorName;
}

function toPercentage(ratio: number): DimensionValue {
  return `${100 * ratio}%`;
}

/** The range on an axis from worse to better. The sentence below it serves screen readers. */
export function ChangeRange({change, color}: ChangeRangeProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyleSheet();
  const positions = computeRangePositions(change);
  const labelPositions = computeLabelPositions(positions);
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot}>
        <View style={styles.worseSide} />
        <View style={styles.betterSide} />
        <View style={styles.zeroLine} />
        <View
          style={[
            styles.bar,
            {
              left: toPercentage(positions.lowerBound),
              right: toPercentage(1 - positions.upperBound),
              backgroundColor: withOpacity(colors[color], 0.55),
            },
          ]}
        />
        <View
          style={[
            styles.marker,
            {
              left: toPercentage(positions.estimate),
              backgroundColor: colors[color],
            },
          ]}
        />
        {boundNames.map(bound => (
          <Text
            key={bound}
            variant="label"
            color={color}
            align="center"
            allowFontScaling={false}
            style={[
              styles.boundLabel,
              {left: toPercentage(labelPositions[bound])},
            ]}>
            {formatDelta(change[bound])}
          </Text>
        ))}
      </View>
      <View style={styles.axis}>
        {axisLabels.map(({name, align}) => (
          <Text
            key={name}
            variant="caption"
            color="textSecondary"
            align={align}
            style={styles.axisLabel}>
            {t(`progress.change.${name}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const axisLabels = [
  {name: 'worse', align: 'left'},
  {name: 'none', align: 'center'},
  {name: 'better', align: 'right'},
] as const;

const useStyleSheet = defineStyles(({colors, radii, spacing}) => ({
  chart: {gap: spacing.xs},
  plot: {
    flexDirection: 'row',
    height: 62,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  worseSide: {flex: 1, backgroundColor: colors.dangerSoft},
  betterSide: {flex: 1, backgroundColor: colors.successSoft},
  // It starts below the bounds' labels, which may lie on the center.
  zeroLine: {
    position: 'absolute',
    top: BAR_CENTER_Y - BAR_HEIGHT,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.borderStrong,
  },
  bar: {
    position: 'absolute',
    top: BAR_CENTER_Y - BAR_HEIGHT / 2,
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
  },
  marker: {
    position: 'absolute',
    top: BAR_CENTER_Y - MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  boundLabel: {
    position: 'absolute',
    top: spacing.sm,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
  axis: {flexDirection: 'row', paddingHorizontal: spacing.xxs},
  axisLabel: {flex: 1},
}));
