import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {defineStyles, useTheme, withOpacity} from '../../../../shared/theme';
import {Icon, LinearFill, PopIn} from '../../../../shared/ui';
import {RatingMeter} from './RatingMeter';
import {ResultSummary, type ResultSummaryProps} from './ResultSummary';

interface ResultBandProps extends ResultSummaryProps {
  /** Shown after the summary, in place of a correct answer's sparkles. */
  trailing: ReactNode;
}

// Beside the sparkles, a longer name would wrap the rating.
const MAX_SHORT_CATEGORY_LENGTH = 11;

export function ResultBand({
  trailing,
  ...summaryProps
}: ResultBandProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {gradients, isCompact} = useTheme();
  const styles = useStyleSheet();
  const {result, isCondensed, isAnimated} = summaryProps;
  const hasSpareWidth =
    !isCompact &&
    fontScale <= 1 &&
    t(`categories.${result.category}`).length <= MAX_SHORT_CATEGORY_LENGTH;
  const hasSparkles =
    result.correct && !trailing && !isCondensed && hasSpareWidth;
  return (
    <View
      style={[
        styles.band,
        isCondensed && styles.condensedBand,
        !result.correct && (isCondensed ? styles.ruleAbove : styles.ruleBelow),
      ]}>
      {result.correct && <LinearFill gradient={gradients.correct} angle={92} />}
      <View style={styles.row}>
        <ResultSummary {...summaryProps} />
        {trailing}
        {hasSparkles && (
          <PopIn isAnimated={isAnimated} style={styles.sparkles}>
            <Icon
              name="star-four-points"
              size={26}
              color="gold"
              style={styles.largeSparkle}
            />
            <Icon
              name="star-four-points"
              size={15}
              color="white"
              style={styles.mediumSparkle}
            />
            <Icon
              name="star-four-points"
              size={10}
              color="stageSuccess"
              style={styles.smallSparkle}
            />
          </PopIn>
        )}
      </View>
      {!isCondensed && <RatingMeter result={result} />}
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, sizes, spacing}) => ({
  band: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderColor: withOpacity(colors.danger, 0.15),
  },
  condensedBand: {paddingVertical: 0},
  ruleAbove: {borderTopWidth: 1},
  ruleBelow: {borderBottomWidth: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  sparkles: {width: 40, height: 44},
  largeSparkle: {position: 'absolute', left: 0, top: -4},
  mediumSparkle: {position: 'absolute', left: 25, top: 18},
  smallSparkle: {position: 'absolute', left: 6, top: 30},
}));
