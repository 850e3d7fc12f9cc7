import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenFeed} from '../../../shared/navigation';
import {defineStyles, maxFontScales, mixColors} from '../../../shared/theme';
import {Text, Touchable} from '../../../shared/ui';

/** Fills the radar of an account without a rating, and leads to the feed. */
export function BlankRadarPrompt(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const openFeed = useOpenFeed();
  const textProps = {
    align: 'center',
    maxFontSizeMultiplier: maxFontScales.large,
  } as const;
  return (
    <Touchable onPress={() => openFeed()} style={styles.prompt}>
      <Text variant="subheading" color="onStage" {...textProps}>
        {t('profile.blank.title')}
      </Text>
      <Text
        variant="small"
        color="onStageSecondary"
        style={styles.message}
        {...textProps}>
        {t('profile.blank.message')}
      </Text>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(({colors, isDark, radii, spacing}) => ({
  prompt: {
    width: 174,
    height: 174,
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: mixColors(
      colors.stage,
      colors.stageDark,
      isDark ? 0.6 : 0.2,
    ),
  },
  message: {paddingHorizontal: spacing.xxl},
}));
