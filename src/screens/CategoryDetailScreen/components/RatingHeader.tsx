import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  describeNextTier,
  formatRating,
  isRated,
  type RatedCategory,
  TierEmblem,
} from '../../../entities/rating';
import type {Category, CategoryRating} from '../../../shared/api';
import {
  categoryPalettes,
  defineStyles,
  maxFontScales,
} from '../../../shared/theme';
import {Text} from '../../../shared/ui';

/** Keeps its height while `entry` loads. */
export function RatingHeader({
  entry,
}: {
  entry: CategoryRating | undefined;
}): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={styles.header}>
      {entry &&
        (isRated(entry) ? (
          <Rated entry={entry} />
        ) : (
          <Unrated category={entry.category} />
        ))}
    </View>
  );
}

function Rated({entry}: {entry: RatedCategory}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <>
      <Text variant="displayLarge" color="onStage">
        {formatRating(t, entry)}
      </Text>
      <View style={styles.tier}>
        <TierEmblem tier={entry.tier} size={24} />
        <Text
          variant="strong"
          maxFontSizeMultiplier={maxFontScales.large}
          color="onStage">
          {t(`tiers.${entry.tier}`)}
        </Text>
      </View>
      <Text
        variant="small"
        maxFontSizeMultiplier={maxFontScales.large}
        tint={categoryPalettes[entry.category].light}>
        {describeNextTier(t, entry.rating)}
      </Text>
    </>
  );
}

function Unrated({category}: {category: Category}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Text variant="display" color="onStage">
        {t('common.unrated')}
      </Text>
      <Text
        variant="small"
        maxFontSizeMultiplier={maxFontScales.large}
        tint={categoryPalettes[category].light}>
        {t('profile.unrated.hint')}
      </Text>
    </>
  );
}

const useStyleSheet = defineStyles(({gutter, isCompact, spacing}) => ({
  header: {
    justifyContent: 'center',
    gap: 6,
    minHeight: isCompact ? 104 : 120,
    marginTop: gutter - spacing.xs,
    marginLeft: spacing.xs,
  },
  tier: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));
