import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defineStyles, maxFontScales} from '../../../../shared/theme';
import {Icon, Text} from '../../../../shared/ui';

/** A player has one guess, so must know that an option is out of view. */
export function ScrollHint(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <View style={styles.hint}>
      <Icon name="unfold-more-horizontal" size={16} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.large}>
        {t('question.scrollHint')}
      </Text>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, spacing}) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    backgroundColor: colors.surfaceMuted,
  },
}));
