import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ProgressReport, ProgressVerdict} from '../../../shared/api';
import {spacing, type Tone, useIsCompact} from '../../../shared/theme';
import {
  Entrance,
  type IconName,
  IconTile,
  Text,
  useAnnouncement,
} from '../../../shared/ui';
import {AnswerCountRings} from './AnswerCountRings';
import {PerformanceColumns} from './PerformanceColumns';

const verdictIcons: Record<ProgressVerdict, {icon: IconName; tone: Tone}> = {
  improved: {icon: 'arrow-up-bold', tone: 'stageSuccess'},
  no_clear_change: {icon: 'approximately-equal', tone: 'white'},
  dropped: {icon: 'arrow-down-bold', tone: 'stageDanger'},
  too_early: {icon: 'timer-sand', tone: 'gold'},
};

export function Verdict({report}: {report: ProgressReport}): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const title = t(`progress.verdicts.${report.verdict}.title`);
  useAnnouncement(title);
  return (
    <>
      <Entrance fromScale={0.9} style={styles.verdict}>
        <View style={styles.titleRow}>
          <IconTile
            {...verdictIcons[report.verdict]}
            size={isCompact ? 30 : 36}
          />
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="onStage"
            style={styles.title}>
            {title}
          </Text>
        </View>
        <Text
          variant={isCompact ? 'small' : 'body'}
          color="onStageSecondary"
          align="center">
          {t(`progress.verdicts.${report.verdict}.message`)}
        </Text>
      </Entrance>
      {report.change ? (
        <PerformanceColumns report={report} estimate={report.change.estimate} />
      ) : (
        <AnswerCountRings report={report} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: {
    gap: 6,
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  title: {flexShrink: 1},
});
