import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tier} from '../../../../shared/api';
import {formatNumber} from '../../../../shared/format';
import {fixedColors, radii, spacing} from '../../../../shared/theme';
import {Text} from '../../../../shared/ui';
import {TierPips} from '../../../rating';

interface RatingPanelProps {
  tier: Tier;
  /** The user's rating in the card's category: null if unrated, undefined if not loaded. */
  rating: number | null | undefined;
}

const UNKNOWN_RATING = '–';

export function RatingPanel({tier, rating}: RatingPanelProps): ReactElement {
  const {t} = useTranslation();
  const missingRatingText =
    rating === null ? t('common.unrated') : UNKNOWN_RATING;
  return (
    <View style={styles.panel}>
      <View style={styles.column}>
        <Text variant="caption" color="onStage" style={styles.caption}>
          {t('question.difficulty')}
        </Text>
        <TierPips tier={tier} />
      </View>
      <View style={styles.divider} />
      <View style={styles.column}>
        <Text variant="caption" color="onStage" style={styles.caption}>
          {t('question.yourRating')}
        </Text>
        <Text variant="subheading" color="onStage">
          {typeof rating === 'number'
            ? formatNumber(rating)
            : missingRatingText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: fixedColors.stagePanel,
  },
  column: {flex: 1, alignItems: 'center', gap: spacing.xxs},
  divider: {width: 1, height: 34, backgroundColor: fixedColors.stageDivider},
  caption: {opacity: 0.78},
});
