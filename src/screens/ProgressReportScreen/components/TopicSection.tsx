import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTopicAccuracyQuery} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {ListGroup, Notice, RetryCard, Text} from '../../../shared/ui';
import {findRecommendedTopic} from '../model/recommendedTopic';
import {useStyleSheet} from '../styles';
import {CardSkeleton} from './CardSkeleton';
import {TopicRow} from './TopicRow';

export function TopicSection({category}: {category: Category}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="subheading">
          {t('progress.topics.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('progress.topics.order')}
        </Text>
      </View>
      <TopicList category={category} />
    </>
  );
}

function TopicList({category}: {category: Category}): ReactElement {
  const {t} = useTranslation();
  const {
    data: topics,
    isLoadingError,
    refetch,
  } = useTopicAccuracyQuery(category);
  if (isLoadingError) {
    return (
      <RetryCard title={t('progress.topics.loadFailed')} onRetry={refetch} />
    );
  }
  if (!topics) {
    return <CardSkeleton />;
  }
  if (topics.length === 0) {
    return <Notice tone="neutral" message={t('progress.topics.empty')} />;
  }
  const recommendedTopic = findRecommendedTopic(topics);
  return (
    <ListGroup>
      {topics.map(accuracy => (
        <TopicRow
          key={accuracy.topic}
          category={category}
          accuracy={accuracy}
          isRecommended={accuracy === recommendedTopic}
        />
      ))}
    </ListGroup>
  );
}
