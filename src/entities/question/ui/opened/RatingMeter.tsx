import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AttemptResult} from '../../../../shared/api';
import {
  spacing,
  tierPalettes,
  useTheme,
  withOpacity,
} from '../../../../shared/theme';
import {Text} from '../../../../shared/ui';
import {
  describeNextTier,
  getTierFillRatio,
  getTierForRating,
  TierEmblem,
} from '../../../rating';

/** The rating's position in its tier, with this attempt's change as a second segment. */
export function RatingMeter({result}: {result: AttemptResult}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {correct, delta, ratingAfter} = result;
  const tier = getTierForRating(ratingAfter);
  const percentBefore = 100 * getTierFillRatio(tier, ratingAfter - delta);
  const percentAfter = 100 * getTierFillRatio(tier, ratingAfter);
  const fills = correct
    ? {
        track: withOpacity(colors.black, 0.25),
        kept: tierPalettes[tier].light,
        change: colors.white,
      }
    : {
        track: withOpacity(colors.borderStrong, 0.25),
        kept: tierPalettes[tier].fill,
        change: colors.danger,
      };
  return (
    <View style={styles.meter}>
      <TierEmblem tier={tier} size={20} />
      <View style={[styles.track, {backgroundColor: fills.track}]}>
        <View
          style={{
            width: `${Math.min(percentBefore, percentAfter)}%`,
            backgroundColor: fills.kept,
          }}
        />
        <View
          style={[
            styles.change,
            {
              width: `${Math.abs(percentAfter - percentBefore)}%`,
              backgroundColor: fills.change,
            },
          ]}
        />
      </View>
      <Text variant="caption" color={correct ? 'white' : 'textSecondary'}>
        {describeNextTier(t, ratingAfter)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
  },
  change: {
    minWidth: 5,
    marginLeft: 1.5,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
});
