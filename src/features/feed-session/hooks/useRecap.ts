import {useQueueSelector} from '../../../entities/answer-queue';
import type {RecapAttempt} from '../../../shared/api';
import {useRecapQuery} from '../api/feedQueries';
import type {Failure} from '../model/types';

export interface RecapAnswer {
  card: Pick<RecapAttempt, 'category' | 'topic' | 'artKey'>;
  /** Null while the answer is in the queue. */
  result: Pick<RecapAttempt, 'correct' | 'delta'> | null;
}

export interface Recap {
  /** Undefined until the server's part has loaded. */
  answers: RecapAnswer[] | undefined;
  failure: Failure | null;
}

/** The day's answers to new questions: the rated ones, then those still queued. */
export function useRecap(resetsAt: string): Recap {
  const {data: attempts, error, refetch} = useRecapQuery(resetsAt);
  const entries = useQueueSelector(state => state.entries);
  if (!attempts) {
    return {answers: undefined, failure: error && {error, retry: refetch}};
  }
  const ratedIds = attempts.map(attempt => attempt.questionId);
  const queuedAnswers = entries
    .filter(({kind, card}) => kind === 'attempt' && !card.isReview)
    .filter(({card}) => !ratedIds.includes(card.questionId))
    .map(({card}) => ({card, result: null}));
  const ratedAnswers = attempts.map(attempt => ({
    card: attempt,
    result: attempt,
  }));
  return {answers: [...ratedAnswers, ...queuedAnswers], failure: null};
}
