import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatAnswered} from '../../../entities/rating';
import {PlayCategoryButton} from '../../../features/play-category';
import type {
  Category,
  CategoryRating,
  RatingHistory,
} from '../../../shared/api';
import {formatPercent, joinDetails} from '../../../shared/format';
import {Card, Notice, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {AttemptList} from './AttemptList';
import {GraphLegend} from './GraphLegend';
import {ProgressReportLink} from './ProgressReportLink';
import {RatingGraph} from './RatingGraph';
import {UnratedCard} from './UnratedCard';

interface HistoryCardsProps {
  category: Category;
  entry: CategoryRating | undefined;
  history: RatingHistory;
}

export function HistoryCards({
  category,
  entry,
  history,
}: HistoryCardsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const latestPoint = history.points.at(-1);
  if (!latestPoint) {
    return (
      <>
        <UnratedCard category={category} />
        <ProgressReportLink category={category} />
      </>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.cardHeader}>
          <Text role="heading" variant="subheading">
            {t('profile.history.title')}
          </Text>
          {entry && entry.answered > 0 && (
            <Text variant="caption" color="textSecondary">
              {joinDetails(
                formatAnswered(t, entry.answered),
                t('profile.history.accuracy', {
                  percent: formatPercent(entry.correct / entry.answered),
                }),
              )}
            </Text>
          )}
        </View>
        <RatingGraph
          points={history.points}
          currentRating={latestPoint.rating}
        />
        <GraphLegend latestPoint={latestPoint} />
        {entry?.isProvisional && (
          <Notice
            tone="neutral"
            icon="help-circle"
            message={t('profile.provisional.explanation')}
          />
        )}
      </Card>
      <ProgressReportLink category={category} />
      <PlayCategoryButton category={category} />
      <AttemptList category={category} attempts={history.recentAttempts} />
    </>
  );
}
