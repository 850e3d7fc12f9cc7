import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PastAttempt} from '../../../shared/api';
import {formatDelta, joinSentences} from '../../../shared/format';
import {
  maxFontScales,
  sizes,
  spacing,
  useHasLargeText,
} from '../../../shared/theme';
import {IconTile, Text, Touchable} from '../../../shared/ui';
import {useAttemptDetail} from '../hooks/useAttemptDetail';

interface AttemptRowProps {
  attempt: PastAttempt;
  onPress: () => void;
}

export function AttemptRow({attempt, onPress}: AttemptRowProps): ReactElement {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const detail = useAttemptDetail(attempt);
  const tone = attempt.correct ? 'success' : 'danger';
  const outcome = t(
    attempt.correct ? 'profile.attempts.correct' : 'profile.attempts.wrong',
  );
  const delta = formatDelta(attempt.delta);
  return (
    <Touchable
      aria-label={joinSentences(outcome, delta, detail, attempt.stem)}
      accessibilityHint={t('profile.attempts.hint')}
      onPress={onPress}
      style={styles.row}>
      {!hasLargeText && (
        <IconTile
          icon={attempt.correct ? 'check-bold' : 'close-thick'}
          tone={tone}
          size={32}
        />
      )}
      <View style={styles.texts}>
        <Text variant="label" font="semiBold" numberOfLines={3}>
          {attempt.stem}
        </Text>
        <Text variant="caption" font="medium" color="textSecondary">
          {detail}
        </Text>
      </View>
      <Text
        variant="subheading"
        color={tone}
        isTabular
        maxFontSizeMultiplier={maxFontScales.large}>
        {delta}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  texts: {flex: 1, gap: spacing.xxs},
});
