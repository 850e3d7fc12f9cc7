export type {AnswerQueue, QueueEvent} from './model/AnswerQueue';
export {
  type AttemptEntry,
  feedCardSchema,
  type QueueEntry,
  type Refusal,
} from './model/entries';
export {
  useAnswerQueue,
  usePendingAnswerCount,
  useQueueSelector,
} from './model/queueContext';
export {NewerFormatError} from './model/queueStorage';
export {useCurrentStreak, useIsDayComplete} from './model/useCurrentStreak';
export {AnswerQueueProvider} from './ui/AnswerQueueProvider';
