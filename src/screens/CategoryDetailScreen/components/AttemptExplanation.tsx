import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RevealedOption, TopicThumbnail} from '../../../entities/question';
import type {Category, PastAttempt} from '../../../shared/api';
import {formatDelta, formatNumber} from '../../../shared/format';
import {defineStyles} from '../../../shared/theme';
import {Text} from '../../../shared/ui';
import {useAttemptDetail} from '../hooks/useAttemptDetail';

interface AttemptExplanationProps {
  category: Category;
  attempt: PastAttempt;
}

function getMark(
  attempt: PastAttempt,
  optionIndex: number,
): 'correct' | 'wrong' | 'none' {
  if (optionIndex === attempt.correctIndex) {
    return 'correct';
  }
  return optionIndex === attempt.chosenIndex ? 'wrong' : 'none';
}

export function AttemptExplanation({
  category,
  attempt,
}: AttemptExplanationProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const detail = useAttemptDetail(attempt);
  const tone = attempt.correct ? 'success' : 'danger';
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <TopicThumbnail
          artKey={attempt.artKey}
          category={category}
          style={styles.thumbnail}
        />
        <Text variant="label" color="textSecondary" style={styles.rowText}>
          {detail}
        </Text>
      </View>
      <Text role="heading" variant="subheading">
        {attempt.stem}
      </Text>
      <View style={styles.options}>
        {attempt.options.map((option, index) => (
          <RevealedOption
            key={index}
            text={option}
            position={index}
            mark={getMark(attempt, index)}
            isChosen={index === attempt.chosenIndex}
          />
        ))}
      </View>
      {attempt.chosenIndex === null && (
        <Text variant="small" color="textSecondary">
          {t('profile.attempts.revised')}
        </Text>
      )}
      <View style={[styles.result, styles[tone]]}>
        <View accessible style={styles.row}>
          <Text variant="title" color={tone}>
            {formatDelta(attempt.delta)}
          </Text>
          <Text variant="label" style={styles.rowText}>
            {t('profile.attempts.ratingAfter', {
              rating: formatNumber(attempt.ratingAfter),
            })}
          </Text>
        </View>
        <Text variant="explanation">{attempt.explanation}</Text>
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, radii, spacing}) => ({
  content: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  rowText: {flex: 1},
  thumbnail: {width: 40, height: 40, borderRadius: radii.tile},
  options: {gap: 6},
  result: {gap: 6, padding: gutter, borderRadius: radii.button},
  success: {backgroundColor: colors.successSoft},
  danger: {backgroundColor: colors.dangerSoft},
}));
