import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAccount} from '../../../entities/session';
import type {CategoryCoverage} from '../../../shared/api';
import {joinSentences} from '../../../shared/format';
import {maxFontScales, useIsCompact} from '../../../shared/theme';
import {AnimatedNumber, Text} from '../../../shared/ui';
import {countLedCategories, partitionCoverage} from '../model/coverageSummary';
import {useStyleSheet} from '../styles';
import {CoverageRing} from './CoverageRing';

/** While `coverage` is loading, an empty ring keeps the header's height. */
export function CoverageHeader({
  coverage,
}: {
  coverage: CategoryCoverage[] | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const {userId} = useAccount();
  if (!coverage) {
    return (
      <View style={styles.header}>
        <CoverageRing coveredCategories={[]} />
      </View>
    );
  }

  const {covered, uncovered} = partitionCoverage(coverage);
  const total = coverage.length;
  const summary = t('guilds.coverage.summary', {
    coveredCount: covered.length,
    total,
  });
  const title =
    uncovered.length === 0
      ? t('guilds.coverage.complete')
      : t('guilds.coverage.gapCount', {count: uncovered.length});
  const message = t('guilds.coverage.ledCount', {
    count: countLedCategories(coverage, userId),
  });
  return (
    <View
      accessible
      aria-label={joinSentences(summary, title, message)}
      style={styles.header}>
      <CoverageRing coveredCategories={covered.map(({category}) => category)}>
        <AnimatedNumber
          value={covered.length}
          variant={isCompact ? 'display' : 'displayLarge'}
          color="onStage"
        />
        <Text
          variant="caption"
          color="onStageSecondary"
          maxFontSizeMultiplier={maxFontScales.large}>
          {t('guilds.coverage.total', {total})}
        </Text>
      </CoverageRing>
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'heading' : 'title'}
          color="onStage"
          maxFontSizeMultiplier={maxFontScales.large}>
          {title}
        </Text>
        <Text
          variant="explanation"
          color="onStageSecondary"
          maxFontSizeMultiplier={maxFontScales.large}>
          {message}
        </Text>
      </View>
    </View>
  );
}
