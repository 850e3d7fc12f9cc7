import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatRating, rankCategories} from '../../../entities/rating';
import type {CategoryRating} from '../../../shared/api';
import {formatNumber, joinSentences} from '../../../shared/format';
import {defineStyles, maxFontScales} from '../../../shared/theme';
import {Text} from '../../../shared/ui';

interface ProfileSummaryProps {
  answered: number;
  /** Undefined while loading. */
  ratings: CategoryRating[] | undefined;
}

export function ProfileSummary({
  answered,
  ratings,
}: ProfileSummaryProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const ranking = rankCategories(ratings ?? []);
  const [best] = ranking;
  return (
    <View style={styles.summary}>
      <Figure
        label={t('profile.summary.answered')}
        value={formatNumber(answered)}
      />
      <View style={styles.divider} />
      <Figure
        label={t('profile.summary.rated')}
        value={
          ratings &&
          t('profile.summary.ratedCount', {
            rated: ranking.length,
            total: ratings.length,
          })
        }
      />
      <View style={styles.divider} />
      {best ? (
        <Figure
          label={t('profile.summary.best', {
            category: t(`profile.shortCategories.${best.category}`),
          })}
          value={formatRating(t, best)}
        />
      ) : (
        <Figure label={t('profile.summary.noBest')} />
      )}
    </View>
  );
}

function Figure({label, value}: {label: string; value?: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const textProps = {
    align: 'center',
    maxFontSizeMultiplier: maxFontScales.large,
  } as const;
  return (
    <View
      accessible
      aria-label={joinSentences(label, value)}
      style={styles.figure}>
      <Text variant="subheading" color="onStage" {...textProps}>
        {value ?? t('profile.summary.noValue')}
      </Text>
      <Text variant="caption" color="onStageSecondary" {...textProps}>
        {label}
      </Text>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, isCompact, spacing}) => ({
  summary: {
    flexDirection: 'row',
    marginTop: gutter - spacing.xxs,
  },
  // A third of a compact screen is too narrow for the best subject's label.
  figure: isCompact ? {flexGrow: 1, flexShrink: 1} : {flex: 1},
  divider: {width: 1, backgroundColor: colors.stageDivider},
}));
