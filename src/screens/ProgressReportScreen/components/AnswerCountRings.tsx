import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProgressPeriod, ProgressReport} from '../../../shared/api';
import {joinSentences} from '../../../shared/format';
import {defineStyles} from '../../../shared/theme';
import {Icon, ProgressRing, Text} from '../../../shared/ui';
import {type PeriodName, periodNames} from '../model/chartGeometry';

/** How close each period is to the number of answers that a verdict needs. */
export function AnswerCountRings({
  report,
}: {
  report: ProgressReport;
}): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={styles.panels}>
      {periodNames.map(name => (
        <PeriodPanel key={name} name={name} period={report[name]} />
      ))}
    </View>
  );
}

function PeriodPanel({
  name,
  period,
}: {
  name: PeriodName;
  period: ProgressPeriod;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {answered, neededAnswerCount} = period;
  const required = answered + neededAnswerCount;
  const isComplete = neededAnswerCount === 0;
  const title = t(`progress.periods.${name}`);
  const status = t('progress.periods.needed', {count: neededAnswerCount});
  return (
    <View
      accessible
      role="img"
      aria-label={joinSentences(title, status)}
      style={styles.panel}>
      <Text variant="overline" color="onStageSecondary">
        {title}
      </Text>
      <ProgressRing
        size={76}
        strokeWidth={6}
        progress={answered / required}
        color={isComplete ? 'stageSuccess' : 'gold'}
        trackColor="stageTrack">
        {isComplete ? (
          <Icon name="check-bold" size={30} color="stageSuccess" />
        ) : (
          <Text variant="label" color="onStage" allowFontScaling={false}>
            {t('progress.periods.countedAnswers', {answered, required})}
          </Text>
        )}
      </ProgressRing>
      <Text variant="label" color="onStage" align="center">
        {status}
      </Text>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, radii, spacing}) => ({
  panels: {flexDirection: 'row', gap: spacing.md},
  panel: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.stagePanel,
  },
}));
