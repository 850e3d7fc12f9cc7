import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TopicThumbnail} from '../../../entities/question';
import type {Category, TopicAccuracy} from '../../../shared/api';
import {formatPercent, joinSentences} from '../../../shared/format';
import {defineStyles} from '../../../shared/theme';
import {Pill, Text} from '../../../shared/ui';

interface TopicRowProps {
  category: Category;
  accuracy: TopicAccuracy;
  isRecommended: boolean;
}

export function TopicRow({
  category,
  accuracy,
  isRecommended,
}: TopicRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {topic, artKey, correct, answered} = accuracy;
  const correctRatio = correct / answered;
  const score = t('progress.correctCount', {correct, answered});
  const recommendation = isRecommended
    ? t('progress.topics.recommended')
    : undefined;
  return (
    <View
      accessible
      aria-label={joinSentences(topic, score, recommendation)}
      style={styles.row}>
      <TopicThumbnail
        artKey={artKey}
        category={category}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <View style={styles.line}>
          <Text variant="explanation" font="bold">
            {topic}
          </Text>
          <Text variant="subheading" isTabular>
            {formatPercent(correctRatio)}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, {width: `${100 * correctRatio}%`}]} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" font="medium" color="textSecondary">
            {score}
          </Text>
          {isRecommended && (
            <Pill
              tone="warning"
              size="small"
              icon="book-open-variant"
              label={recommendation}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, radii, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: gutter,
  },
  thumbnail: {width: 52, height: 52, borderRadius: radii.control},
  details: {flex: 1, gap: spacing.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  track: {height: 6, borderRadius: radii.pill, backgroundColor: colors.border},
  fill: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary},
}));
