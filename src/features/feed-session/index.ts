export {useCardActions} from './hooks/useCardActions';
export {useFeedSelector} from './hooks/useFeedSelector';
export {type FeedFailures, useFeedSession} from './hooks/useFeedSession';
export {type Recap, type RecapAnswer, useRecap} from './hooks/useRecap';
export {
  feedSessionSlice,
  filterChanged,
  pageTurned,
  promotionSeen,
} from './model/feedSessionSlice';
export {getOptionOrder} from './model/optionOrder';
export {
  selectCounters,
  selectCurrentItem,
  selectEndReason,
  selectPlayableCardCount,
  selectPosition,
  selectVisibleItem,
  selectVisibleItemIds,
} from './model/selectors';
export type {CardProgress, Counters, Failure} from './model/types';
