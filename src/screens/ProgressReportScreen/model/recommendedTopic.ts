import type {TopicAccuracy} from '../../../shared/api';

/** One or two misses say too little about a topic. */
const MIN_ANSWER_COUNT = 3;

/** `topics` is ordered weakest first. */
export function findRecommendedTopic(
  topics: TopicAccuracy[],
): TopicAccuracy | undefined {
  return topics.find(
    ({answered, correct}) => answered >= MIN_ANSWER_COUNT && correct < answered,
  );
}
