import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CategoryTile} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {useOpenFeed} from '../../../shared/navigation';
import {Card, Text, Touchable} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

/** The categories in which nobody is rated. Each opens the feed on its questions. */
export function UncoveredCard({
  categories,
}: {
  categories: Category[];
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const openFeed = useOpenFeed();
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
              style={styles.chip}>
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
