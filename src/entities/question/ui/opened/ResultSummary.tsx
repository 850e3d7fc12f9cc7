import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AttemptResult} from '../../../../shared/api';
import {formatDelta} from '../../../../shared/format';
import {maxFontScales, spacing, useIsCompact} from '../../../../shared/theme';
import {AnimatedNumber, Entrance, Text} from '../../../../shared/ui';
import {
  describeRating,
  describeResult,
  describeVerdict,
} from '../../model/describeResult';

export interface ResultSummaryProps {
  result: AttemptResult;
  /** One short line, for a result that is pinned below a scrolling body. */
  isCondensed: boolean;
  isAnimated: boolean;
}

/** The delta, verdict and new rating, as one accessibility element. */
export function ResultSummary({
  result,
  isCondensed,
  isAnimated,
}: ResultSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {category, correct, delta, ratingAfter} = result;
  const fullDeltaVariant = useIsCompact() ? 'display' : 'displayLarge';
  const accentColor = correct ? 'white' : 'danger';
  return (
    <View
      accessible
      aria-label={describeResult(t, result)}
      style={styles.summary}>
      <Entrance fromScale={0.6} spring="reveal" isAnimated={isAnimated}>
        <Text
          variant={isCondensed ? 'title' : fullDeltaVariant}
          color={accentColor}
          style={styles.delta}>
          {formatDelta(delta)}
        </Text>
      </Entrance>
      <View style={styles.texts}>
        {!isCondensed && (
          <Text
            variant="subheading"
            font="displayExtraBold"
            color={accentColor}>
            {describeVerdict(t, result)}
          </Text>
        )}
        <AnimatedNumber
          aria-label={undefined}
          variant={isCondensed ? 'label' : 'strong'}
          color={correct ? 'white' : 'text'}
          maxFontSizeMultiplier={maxFontScales.large}
          value={ratingAfter}
          initialValue={isAnimated ? ratingAfter - delta : ratingAfter}
          format={rating => describeRating(t, category, rating)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  delta: {letterSpacing: 0.5},
  texts: {flex: 1},
});
