import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  CategoryTile,
  describeCategoryRating,
  formatAnswered,
  formatRating,
  isRated,
  StatMeter,
  TierLabel,
} from '../../../entities/rating';
import type {CategoryRating} from '../../../shared/api';
import type {ProfileStackRoutes} from '../../../shared/navigation';
import {
  maxFontScales,
  useHasLargeText,
  useIsCompact,
} from '../../../shared/theme';
import {Icon, Text, Touchable} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

/** Memoized, because Profile stays mounted while each answer changes one rating. */
export const StatRow = memo(function StatRowContent({
  entry,
}: {
  entry: CategoryRating;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const navigation = useNavigation<NavigationProp<ProfileStackRoutes>>();
  const {category} = entry;
  return (
    <Touchable
      aria-label={describeCategoryRating(t, entry)}
      onPress={() => navigation.navigate('CategoryDetail', {category})}
      style={styles.row}>
      {!hasLargeText && (
        <CategoryTile category={category} isUnrated={!isRated(entry)} />
      )}
      <View style={styles.rowTexts}>
        <Text variant={hasLargeText ? 'label' : 'explanation'} font="bold">
          {t(`categories.${category}`)}
        </Text>
        <View style={styles.rowDetail}>
          {!isCompact && <StatMeter rating={entry.rating} />}
          <Text variant="caption" font="medium" color="textSecondary">
            {formatAnswered(t, entry.answered)}
          </Text>
        </View>
      </View>
      {isRated(entry) ? (
        <View style={styles.rowValue}>
          <Text
            variant="subheading"
            font="displayExtraBold"
            isTabular
            maxFontSizeMultiplier={maxFontScales.large}>
            {formatRating(t, entry)}
          </Text>
          <TierLabel tier={entry.tier} />
        </View>
      ) : (
        <Text
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.large}>
          {t('common.unrated')}
        </Text>
      )}
      <Icon
        name="chevron-right"
        size={18}
        color="borderStrong"
        style={styles.chevron}
      />
    </Touchable>
  );
});
