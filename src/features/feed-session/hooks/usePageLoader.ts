import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';

import {useQueueSelector} from '../../../entities/answer-queue';
import {useIsOnline} from '../../../shared/lifecycle';
import {useFeedPageQuery} from '../api/feedQueries';
import {pageReceived, pageUnavailable} from '../model/feedSessionSlice';
import {
  selectNeedsPage,
  selectPageRequest,
  selectPosition,
} from '../model/selectors';
import type {Failure} from '../model/types';
import {useFeedSelector} from './useFeedSelector';

/** After this long without a page, play starts on the saved cards. */
const SLOW_PAGE_MS = 2_000;

/** Keeps cards loaded ahead of the user. */
export function usePageLoader(): Failure | null {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const request = useFeedSelector(selectPageRequest);
  const needsPage = useFeedSelector(selectNeedsPage);
  const {data, error, refetch} = useFeedPageQuery(
    request,
    needsPage && isOnline,
  );

  useEffect(() => {
    if (data) {
      dispatch(pageReceived(data));
    }
  }, [data, dispatch]);

  useEffect(() => {
    if (needsPage) {
      const delayMs = isOnline && !error ? SLOW_PAGE_MS : 0;
      const timer = setTimeout(() => dispatch(pageUnavailable()), delayMs);
      return () => clearTimeout(timer);
    }
  }, [dispatch, error, isOnline, needsPage, request]);

  // A failed page is tried again at each swipe, and once the queue gets through.
  const position = useFeedSelector(selectPosition);
  const isQueueEmpty = useQueueSelector(({entries}) => entries.length === 0);
  const retryFailedPage = useEffectEvent(() => {
    if (error && isOnline && isQueueEmpty) {
      refetch();
    }
  });
  useEffect(() => retryFailedPage(), [isQueueEmpty, position]);

  return error && {error, retry: refetch};
}
