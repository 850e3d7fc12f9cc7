import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Category} from '../../../shared/api';
import {useOpenFeed} from '../../../shared/navigation';
import {maxFontScales} from '../../../shared/theme';
import {Button, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function UnratedBar({category}: {category: Category}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const openFeed = useOpenFeed();
  return (
    <View style={styles.unratedBar}>
      <Text
        variant="explanation"
        font="bold"
        maxFontSizeMultiplier={maxFontScales.large}
        style={styles.fill}>
        {t('guilds.leaderboard.unrated')}
      </Text>
      <Button
        size="small"
        label={t('profile.playCategory')}
        onPress={() => openFeed(category)}
        style={styles.unratedButton}
      />
    </View>
  );
}
