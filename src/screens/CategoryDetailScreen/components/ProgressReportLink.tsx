import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Category} from '../../../shared/api';
import {defineStyles, useTheme} from '../../../shared/theme';
import {Icon, LinearFill, Sprite, Text, Touchable} from '../../../shared/ui';

export function ProgressReportLink({
  category,
}: {
  category: Category;
}): ReactElement {
  const {t} = useTranslation();
  const {gradients} = useTheme();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('progress.title')}
      accessibilityHint={t('progress.linkDetail')}
      onPress={() => navigation.navigate('ProgressReport', {category})}
      style={styles.link}>
      <LinearFill gradient={gradients.headerCard} angle={110} />
      <Sprite name="chart-increasing" size={44} rotation={-6} />
      <View style={styles.texts}>
        <Text variant="subheading" color="onStage">
          {t('progress.title')}
        </Text>
        <Text variant="small" color="onStageSecondary">
          {t('progress.linkDetail')}
        </Text>
      </View>
      <Icon name="chevron-right" color="onStage" />
    </Touchable>
  );
}

const useStyleSheet = defineStyles(({gutter, radii, shadows, spacing}) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: gutter,
    paddingRight: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  texts: {flex: 1, marginLeft: gutter},
}));
