import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Path} from 'react-native-svg';

import type {ProgressPeriod, ProgressReport} from '../../../shared/api';
import {formatNumber, joinSentences} from '../../../shared/format';
import {
  createGradient,
  defineStyles,
  fixedColors,
  maxFontScales,
  mixColors,
  motion,
  podiumColors,
} from '../../../shared/theme';
import {Entrance, LinearFill, SvgCanvas, Text} from '../../../shared/ui';
import {
  computeExtraHeights,
  type PeriodName,
  periodNames,
} from '../model/chartGeometry';

interface PerformanceColumnsProps {
  report: ProgressReport;
  estimate: number;
}

/** Before and after as two podium columns, which stand on the first card. */
export function PerformanceColumns({
  report,
  estimate,
}: PerformanceColumnsProps): ReactElement {
  const styles = useStyleSheet();
  const extraHeights = computeExtraHeights(estimate);
  return (
    <View style={styles.columns}>
      {periodNames.map((name, index) => (
        <Entrance
          key={name}
          fromOffsetY={96}
          delayMs={index * motion.durations.open}
          style={styles.column}>
          <Column
            name={name}
            period={report[name]}
            extraHeight={extraHeights[name]}
            isGold={name === 'after' && report.verdict === 'improved'}
          />
        </Entrance>
      ))}
    </View>
  );
}

interface ColumnProps {
  name: PeriodName;
  period: ProgressPeriod;
  extraHeight: number;
  isGold: boolean;
}

const textProps = {
  color: 'onBright',
  align: 'center',
  maxFontSizeMultiplier: maxFontScales.large,
} as const;

function Column({
  name,
  period,
  extraHeight,
  isGold,
}: ColumnProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {top, bottom} = podiumColors[isGold ? 1 : 2];
  const title = t(`progress.periods.${name}`);
  const rating = formatNumber(period.performanceRating ?? 0);
  const score = t('progress.correctCount', {
    correct: period.correct,
    answered: period.answered,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={joinSentences(
        title,
        t('progress.periods.performance', {rating}),
        score,
      )}>
      <SvgCanvas viewBox="0 0 100 10" style={styles.topFace}>
        <Path
          d="M8 0H92L100 10H0Z"
          fill={mixColors(top, fixedColors.white, 0.6)}
        />
      </SvgCanvas>
      <View style={styles.frontFace}>
        <LinearFill gradient={createGradient([top, bottom])} />
        <Text variant="overline" {...textProps}>
          {title}
        </Text>
        <Text variant="title" {...textProps}>
          {rating}
        </Text>
        <Text
          variant="caption"
          {...textProps}
          style={{marginBottom: extraHeight}}>
          {score}
        </Text>
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({formGutter, spacing}) => ({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginHorizontal: formGutter + spacing.sm,
    marginBottom: -spacing.lg,
  },
  column: {flex: 1},
  topFace: {height: 10},
  frontFace: {paddingVertical: 10},
}));
