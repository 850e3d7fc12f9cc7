import {useSyncExternalStore} from 'react';

import {createRequiredContext} from '../../../shared/context';
import type {AnswerQueue} from './AnswerQueue';
import type {QueueState} from './queueStorage';

export const [AnswerQueueContext, useAnswerQueue] =
  createRequiredContext<AnswerQueue>('AnswerQueueContext');

/** `select` must return a primitive or a part of the state, not a new object. */
export function useQueueSelector<Value>(
  select: (state: QueueState) => Value,
): Value {
  const queue = useAnswerQueue();
  return useSyncExternalStore(queue.subscribe, () => select(queue.getState()));
}

/** The number of locked answers that the server has not rated yet. */
export function usePendingAnswerCount(): number {
  return useQueueSelector(
    ({entries}) => entries.filter(entry => entry.kind === 'attempt').length,
  );
}
