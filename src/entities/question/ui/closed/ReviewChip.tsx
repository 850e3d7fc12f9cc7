import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {countCalendarDays, type DateInput} from '../../../../shared/format';
import {fixedColors, maxFontScales, spacing} from '../../../../shared/theme';
import {Pill} from '../../../../shared/ui';

interface ReviewChipProps {
  lastReview: string | null;
  now: DateInput;
}

export function ReviewChip({lastReview, now}: ReviewChipProps): ReactElement {
  const {t} = useTranslation();
  const dayCount = lastReview ? countCalendarDays(lastReview, now) : 0;
  return (
    <Pill
      tone="review"
      icon="history"
      label={
        dayCount > 0
          ? t('question.reviewLastSeen', {count: dayCount})
          : t('question.review')
      }
      maxFontScale={maxFontScales.large}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    zIndex: 1,
    minHeight: 28,
    maxWidth: '90%',
    marginBottom: spacing.md,
    boxShadow: `0 0 0 1.5px ${fixedColors.reviewBorder}`,
  },
});
