import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {useCurrentUser} from '../../../entities/user';
import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {useCurrentMinute} from '../../../shared/time';
import {
  connectionLost,
  dayEnded,
  feedOutdated,
  newCardsFinished,
} from '../model/feedSessionSlice';
import {
  selectAreNewCardsFinished,
  selectCounters,
  selectHasRunOut,
} from '../model/selectors';
import {useFeedSelector} from './useFeedSelector';

/** How often a feed that has run out asks whether a review has become due. */
const REVIEW_POLL_INTERVAL_MS = 60_000;

/** Every reason to start a new cursor chain, other than the user's own actions. */
export function useFeedRefresh(isFocused: boolean): void {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const {isMember, timezone} = useCurrentUser();

  useEffect(() => {
    if (!isOnline) {
      dispatch(connectionLost());
    } else if (isForeground) {
      dispatch(feedOutdated());
    }
  }, [dispatch, isForeground, isMember, isOnline, timezone]);

  const nowMs = useCurrentMinute();
  const resetsAt = useFeedSelector(state => selectCounters(state)?.resetsAt);
  useEffect(() => {
    if (resetsAt !== undefined && nowMs >= Date.parse(resetsAt)) {
      dispatch(dayEnded(nowMs));
    }
  }, [dispatch, nowMs, resetsAt]);

  const hasRunOut = useFeedSelector(selectHasRunOut);
  const isPolling = hasRunOut && isFocused && isForeground && isOnline;
  useEffect(() => {
    if (isPolling) {
      const timer = setInterval(
        () => dispatch(feedOutdated()),
        REVIEW_POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, isPolling]);

  const areNewCardsFinished = useFeedSelector(selectAreNewCardsFinished);
  useEffect(() => {
    if (areNewCardsFinished) {
      dispatch(newCardsFinished());
    }
  }, [areNewCardsFinished, dispatch]);
}
