import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {CategoryTile} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {useOpenFeed} from '../../../shared/navigation';
import {maxFontScales} from '../../../shared/theme';
import {Card, Text, Touchable} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

/** Fits the longest word of a category name at the default text size. */
const MIN_CHIP_WIDTH = 144;

/** The categories in which nobody is rated. Each opens the feed on its questions. */
export function UncoveredCard({
  categories,
}: {
  categories: Category[];
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const openFeed = useOpenFeed();
  const chipWidth =
    MIN_CHIP_WIDTH *
    Math.min(useWindowDimensions().fontScale, maxFontScales.large);
  return (
    <Card style={styles.gapsCard}>
      <Text role="heading" variant="subheading">
        {t('guilds.coverage.gapsTitle')}
      </Text>
      <Text variant="small" color="textSecondary">
        {t('guilds.coverage.gapsMessage')}
      </Text>
      <View style={styles.chips}>
        {categories.map(category => {
          const name = t(`categories.${category}`);
          return (
            <Touchable
              key={category}
              aria-label={t('guilds.coverage.play', {category: name})}
              onPress={() => openFeed(category)}
              style={[styles.chip, {flexBasis: chipWidth}]}>
              <CategoryTile category={category} size={30} isUnrated />
              <Text variant="label" font="semiBold" style={styles.chipLabel}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
