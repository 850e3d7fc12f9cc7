import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  CategoryTile,
  describeCategoryRating,
  formatRating,
  rankCategories,
  useRatingsQuery,
} from '../../../entities/rating';
import {maxFontScales, useHasLargeText} from '../../../shared/theme';
import {Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

const TILE_COUNT = 3;

export function StrongestCategories(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const hasLargeText = useHasLargeText();
  const {data: ratings} = useRatingsQuery();
  if (!ratings) {
    return null;
  }
  const strongest = rankCategories(ratings).slice(0, TILE_COUNT);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary">
        {t('sideMenu.strongest')}
      </Text>
      <View style={styles.tiles}>
        {strongest.length === 0 && (
          <Text variant="small" color="textSecondary" style={styles.texts}>
            {t('sideMenu.noStrongest')}
          </Text>
        )}
        {strongest.map(entry => (
          <View
            key={entry.category}
            accessible
            aria-label={describeCategoryRating(t, entry)}
            style={[styles.tile, hasLargeText && styles.fullWidthTile]}>
            <CategoryTile category={entry.category} size={36} />
            <Text
              variant="subheading"
              maxFontSizeMultiplier={maxFontScales.large}
              style={styles.tileRating}>
              {formatRating(t, entry)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.large}>
              {t(`profile.shortCategories.${entry.category}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
